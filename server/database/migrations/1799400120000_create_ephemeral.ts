import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateEphemeral1799400120000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE receipts (
                room_id text,
                user_id text,
                type text,
                thread_id text,
                event_id text NOT NULL,
                ts bigint NOT NULL,
                position bigint NOT NULL,
                PRIMARY KEY (room_id, user_id, type, thread_id)
            );
            CREATE INDEX receipts_position_idx ON receipts (room_id, position);

            CREATE TABLE room_typing (
                room_id text PRIMARY KEY,
                typists text NOT NULL,
                next_expiry_ts bigint,
                position bigint NOT NULL
            );
            CREATE INDEX room_typing_expiry_idx ON room_typing (next_expiry_ts) WHERE next_expiry_ts IS NOT NULL;
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE room_typing, receipts');
    }
}
