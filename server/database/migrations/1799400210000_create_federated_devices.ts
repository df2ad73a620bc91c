import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateFederatedDevices1799400210000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE latest_device_updates (
                user_id text PRIMARY KEY,
                content_json text NOT NULL
            );

            CREATE TABLE remote_device_lists (
                user_id text PRIMARY KEY,
                server_name text NOT NULL,
                revision uuid NOT NULL,
                keys_json text,
                failure_count integer NOT NULL DEFAULT 0,
                refresh_ts bigint NOT NULL DEFAULT 0
            );
            CREATE INDEX remote_device_lists_refresh_idx ON remote_device_lists (refresh_ts);

            CREATE TABLE received_to_device_edus (
                origin text,
                message_id text,
                created_ts bigint NOT NULL,
                PRIMARY KEY (origin, message_id)
            );
            CREATE INDEX received_to_device_edus_created_idx ON received_to_device_edus (created_ts);
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE received_to_device_edus, remote_device_lists, latest_device_updates');
    }
}
