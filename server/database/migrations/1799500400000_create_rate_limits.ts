import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateRateLimits1799500400000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        // An unlogged table is written without waiting for the disk. A crash of PostgreSQL empties it, which only ends the windows early.
        await queryRunner.query(`
            CREATE UNLOGGED TABLE rate_limits (key text PRIMARY KEY, points integer NOT NULL, expire bigint NOT NULL)
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE rate_limits');
    }
}
