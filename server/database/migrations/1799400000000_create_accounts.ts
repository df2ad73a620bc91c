import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateAccounts1799400000000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE server_identity (
                id smallint PRIMARY KEY,
                server_name text NOT NULL
            );

            CREATE TABLE users (
                user_id text PRIMARY KEY,
                display_name text,
                avatar_url text,
                email text COLLATE "C" UNIQUE,
                password_hash text,
                requires_new_password boolean NOT NULL DEFAULT false,
                is_admin boolean NOT NULL,
                created_ts bigint NOT NULL,
                locked_ts bigint,
                deactivated_ts bigint
            );

            CREATE TABLE user_search_terms (
                user_id text REFERENCES users ON DELETE CASCADE,
                term text COLLATE "C",
                PRIMARY KEY (user_id, term)
            );
            CREATE INDEX user_search_terms_term_idx ON user_search_terms (term, user_id);

            CREATE TABLE devices (
                user_id text REFERENCES users ON DELETE CASCADE,
                device_id text,
                display_name text,
                last_seen_ts bigint NOT NULL,
                last_seen_ip text NOT NULL,
                PRIMARY KEY (user_id, device_id)
            );

            CREATE TABLE access_tokens (
                user_id text REFERENCES users ON DELETE CASCADE,
                device_id text,
                token_hash text NOT NULL UNIQUE,
                issued_ts bigint NOT NULL,
                expires_ts bigint,
                refresh_token_hash text UNIQUE,
                previous_token_hash text UNIQUE,
                previous_expires_ts bigint,
                previous_refresh_token_hash text UNIQUE,
                PRIMARY KEY (user_id, device_id)
            );

            CREATE TABLE openid_tokens (
                token_hash text PRIMARY KEY,
                user_id text NOT NULL,
                device_id text NOT NULL,
                expires_ts bigint NOT NULL,
                FOREIGN KEY (user_id, device_id) REFERENCES devices ON DELETE CASCADE
            );

            CREATE TABLE auth_challenges (
                challenge_id text PRIMARY KEY,
                user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
                device_id text NOT NULL,
                operation_name text NOT NULL,
                operation_hash text NOT NULL,
                is_completed boolean NOT NULL,
                expires_ts bigint NOT NULL
            );

            CREATE TABLE account_data (
                user_id text REFERENCES users ON DELETE CASCADE,
                room_id text,
                type text,
                content_json text NOT NULL,
                position bigint NOT NULL,
                PRIMARY KEY (user_id, room_id, type)
            );
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            DROP TABLE account_data, auth_challenges, openid_tokens, access_tokens, devices, user_search_terms, users, server_identity
        `);
    }
}
