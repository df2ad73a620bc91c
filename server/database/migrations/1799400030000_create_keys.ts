import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateKeys1799400030000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE device_keys (
                user_id text,
                device_id text,
                key_json text NOT NULL,
                PRIMARY KEY (user_id, device_id),
                FOREIGN KEY (user_id, device_id) REFERENCES devices ON DELETE CASCADE
            );

            CREATE TABLE one_time_keys (
                user_id text,
                device_id text,
                key_id text,
                algorithm text NOT NULL,
                key_json text NOT NULL,
                upload_order bigserial,
                claimed_ts bigint,
                PRIMARY KEY (user_id, device_id, key_id),
                FOREIGN KEY (user_id, device_id) REFERENCES devices ON DELETE CASCADE
            );
            CREATE INDEX one_time_keys_unclaimed_idx ON one_time_keys (user_id, device_id, algorithm, upload_order)
                WHERE claimed_ts IS NULL;
            CREATE INDEX one_time_keys_claimed_idx ON one_time_keys (claimed_ts) WHERE claimed_ts IS NOT NULL;

            CREATE TABLE fallback_keys (
                user_id text,
                device_id text,
                algorithm text,
                key_id text NOT NULL,
                key_json text NOT NULL,
                is_used boolean NOT NULL,
                PRIMARY KEY (user_id, device_id, algorithm),
                FOREIGN KEY (user_id, device_id) REFERENCES devices ON DELETE CASCADE
            );

            CREATE TABLE cross_signing_keys (
                user_id text REFERENCES users ON DELETE CASCADE,
                usage text,
                key_json text NOT NULL,
                PRIMARY KEY (user_id, usage)
            );

            CREATE TABLE user_signatures (
                user_id text REFERENCES users ON DELETE CASCADE,
                target_user_id text,
                target_key_id text NOT NULL,
                signing_key_id text NOT NULL,
                signature text NOT NULL,
                PRIMARY KEY (user_id, target_user_id)
            );

            CREATE TABLE device_list_changes (
                user_id text PRIMARY KEY,
                position bigint NOT NULL
            );
            CREATE INDEX device_list_changes_position_idx ON device_list_changes (position);

            CREATE TABLE to_device_messages (
                user_id text,
                device_id text,
                position bigint,
                event_json text NOT NULL,
                PRIMARY KEY (user_id, device_id, position),
                FOREIGN KEY (user_id, device_id) REFERENCES devices ON DELETE CASCADE
            );

            CREATE TABLE to_device_transactions (
                user_id text,
                device_id text,
                event_type text,
                txn_id text,
                created_ts bigint NOT NULL,
                PRIMARY KEY (user_id, device_id, event_type, txn_id),
                FOREIGN KEY (user_id, device_id) REFERENCES devices ON DELETE CASCADE
            );
            CREATE INDEX to_device_transactions_created_idx ON to_device_transactions (created_ts);
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            DROP TABLE to_device_transactions, to_device_messages, device_list_changes, user_signatures, cross_signing_keys,
                fallback_keys, one_time_keys, device_keys
        `);
    }
}
