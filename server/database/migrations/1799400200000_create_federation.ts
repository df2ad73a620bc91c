import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateFederation1799400200000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE organisation_policy (
                id smallint PRIMARY KEY,
                federation_allow text[] NOT NULL,
                guest_access boolean NOT NULL
            );
            INSERT INTO organisation_policy VALUES (1, '{}', false);

            CREATE TABLE signing_key (
                id smallint PRIMARY KEY,
                key_id text NOT NULL,
                seed bytea NOT NULL
            );

            CREATE TABLE remote_server_keys (
                server_name text,
                provider_name text,
                key_id text,
                public_key text NOT NULL,
                valid_until_ts bigint NOT NULL,
                document text,
                PRIMARY KEY (server_name, provider_name, key_id)
            );

            CREATE TABLE federation_destinations (
                server_name text PRIMARY KEY,
                failure_count integer NOT NULL DEFAULT 0,
                next_attempt_ts bigint NOT NULL DEFAULT 0,
                lease_expires_ts bigint NOT NULL DEFAULT 0,
                last_item_id bigint NOT NULL DEFAULT 0
            );

            CREATE TABLE federation_outbox (
                destination text,
                id bigserial,
                event_id text,
                edu text,
                replacement_key text,
                created_ts bigint NOT NULL,
                PRIMARY KEY (destination, id)
            );
            CREATE INDEX federation_outbox_replacement_idx ON federation_outbox (replacement_key) WHERE replacement_key IS NOT NULL;

            CREATE TABLE federation_inbox (
                origin text,
                room_id text,
                id bigserial,
                pdu text NOT NULL,
                invite_state text,
                attempt_count integer NOT NULL DEFAULT 0,
                next_attempt_ts bigint NOT NULL DEFAULT 0,
                PRIMARY KEY (origin, room_id, id)
            );
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(
            'DROP TABLE federation_inbox, federation_outbox, federation_destinations, remote_server_keys, signing_key, organisation_policy',
        );
    }
}
