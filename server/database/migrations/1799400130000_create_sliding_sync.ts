import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateSlidingSync1799400130000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE sliding_sync_snapshots (
                user_id text,
                device_id text,
                snapshot_id text,
                connection_hash text NOT NULL,
                json text NOT NULL,
                stored_ts bigint NOT NULL,
                PRIMARY KEY (user_id, device_id, snapshot_id),
                FOREIGN KEY (user_id, device_id) REFERENCES devices ON DELETE CASCADE
            );
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE sliding_sync_snapshots');
    }
}
