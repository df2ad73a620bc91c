import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateStream1799400100000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE stream_counter (
                id smallint PRIMARY KEY,
                epoch text NOT NULL,
                position bigint NOT NULL
            );
            INSERT INTO stream_counter (id, epoch, position) VALUES (1, left(gen_random_uuid()::text, 8), 0);

            CREATE TABLE stream_log (
                position bigint PRIMARY KEY,
                previous_position bigint NOT NULL,
                changes text NOT NULL
            );
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE stream_log, stream_counter');
    }
}
