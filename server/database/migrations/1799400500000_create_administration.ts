import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateAdministration1799400500000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE audit_entries (
                id bigserial PRIMARY KEY,
                ts bigint NOT NULL,
                source text NOT NULL,
                actor_id text,
                action text NOT NULL,
                user_id text,
                room_id text,
                room_name text,
                detail text
            );
            CREATE FUNCTION refuse_audit_change() RETURNS trigger LANGUAGE plpgsql AS $$
                BEGIN RAISE EXCEPTION 'audit_entries is append-only'; END
            $$;
            CREATE TRIGGER audit_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
                EXECUTE FUNCTION refuse_audit_change();

            CREATE TABLE room_summaries (
                room_id text PRIMARY KEY,
                name text,
                name_words text COLLATE "C",
                join_rule text NOT NULL,
                is_encrypted boolean NOT NULL,
                joined_count integer NOT NULL,
                external_count integer NOT NULL
            );
            CREATE INDEX room_summaries_name_idx ON room_summaries (name_words, room_id);

            CREATE TABLE room_shutdowns (
                room_id text PRIMARY KEY
            );

            CREATE TABLE removed_creators (
                room_id text,
                user_id text,
                PRIMARY KEY (room_id, user_id)
            );

            CREATE TABLE pending_departures (
                subject_id text PRIMARY KEY
            );

            CREATE TABLE federation_contacts (
                server_name text PRIMARY KEY,
                last_contact_ts bigint,
                last_error_ts bigint,
                last_error text
            );
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            DROP TABLE federation_contacts, pending_departures, removed_creators, room_shutdowns, room_summaries, audit_entries;
            DROP FUNCTION refuse_audit_change;
        `);
    }
}
