import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreatePushers1799400400000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE pushers (
                pusher_id text PRIMARY KEY,
                user_id text NOT NULL,
                device_id text NOT NULL,
                app_id text NOT NULL,
                pushkey text NOT NULL,
                pushkey_ts bigint NOT NULL,
                json text NOT NULL,
                position bigint NOT NULL,
                unread_count integer NOT NULL,
                ringing_call_ids text[] NOT NULL,
                failure_count integer NOT NULL,
                due_ts bigint,
                FOREIGN KEY (user_id, device_id) REFERENCES devices ON DELETE CASCADE
            );
            CREATE UNIQUE INDEX pushers_key_idx ON pushers (app_id, pushkey, user_id);
            CREATE INDEX pushers_device_idx ON pushers (user_id, device_id);
            CREATE INDEX pushers_due_idx ON pushers (due_ts) WHERE due_ts IS NOT NULL;
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE pushers');
    }
}
