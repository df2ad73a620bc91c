import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateRooms1799400110000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        // Ciphertext does not compress, so toast_tuple_target keeps ordinary events inline and uncompressed.
        await queryRunner.query(`
            CREATE TABLE rooms (
                room_id text PRIMARY KEY,
                version text NOT NULL,
                revision bigint NOT NULL,
                extremities text NOT NULL,
                gaps text NOT NULL,
                last_position bigint NOT NULL,
                activity_position bigint NOT NULL,
                activity_ts bigint NOT NULL,
                is_published boolean NOT NULL
            ) WITH (fillfactor = 70);
            CREATE INDEX rooms_published_idx ON rooms (room_id) WHERE is_published;

            CREATE TABLE events (
                event_id text PRIMARY KEY,
                room_id text NOT NULL,
                status text NOT NULL,
                history_position bigint,
                history_offset bigint,
                state_before integer,
                state_after integer,
                follows_gap boolean NOT NULL,
                is_activity boolean NOT NULL,
                auth_event_ids text[] NOT NULL,
                redacts text,
                redacted_by text,
                relates_to text,
                rel_type text,
                rel_event_type text,
                annotation_hash text,
                transaction_key text,
                device_id text,
                txn_id text,
                json text NOT NULL
            ) WITH (toast_tuple_target = 8160);
            CREATE UNIQUE INDEX events_history_idx ON events (room_id, history_position, history_offset);
            CREATE UNIQUE INDEX events_transaction_idx ON events (transaction_key) WHERE transaction_key IS NOT NULL;
            CREATE INDEX events_redacts_idx ON events (redacts) WHERE redacts IS NOT NULL;
            CREATE INDEX events_relations_idx ON events (relates_to, history_position, history_offset) WHERE relates_to IS NOT NULL;
            CREATE INDEX events_threads_idx ON events (room_id, history_position, history_offset) WHERE rel_type = 'm.thread';

            CREATE TABLE room_states (
                room_id text,
                state_id integer,
                parent_id integer NOT NULL,
                position bigint,
                changes text NOT NULL,
                PRIMARY KEY (room_id, state_id)
            );

            CREATE TABLE room_members (
                room_id text,
                user_id text,
                membership text NOT NULL,
                PRIMARY KEY (room_id, user_id)
            );
            CREATE INDEX room_members_user_idx ON room_members (user_id, room_id);

            CREATE TABLE membership_changes (
                user_id text,
                position bigint,
                room_id text NOT NULL,
                membership text NOT NULL,
                event_id text,
                stripped_state text,
                is_forgotten boolean,
                PRIMARY KEY (user_id, position)
            );
            CREATE INDEX membership_changes_room_idx ON membership_changes (user_id, room_id, position);

            CREATE TABLE room_aliases (
                alias text PRIMARY KEY,
                room_id text NOT NULL,
                creator text NOT NULL
            );
            CREATE INDEX room_aliases_room_idx ON room_aliases (room_id);

            CREATE TABLE sync_filters (
                user_id text,
                filter_id text,
                json text NOT NULL,
                PRIMARY KEY (user_id, filter_id)
            );
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE sync_filters, room_aliases, membership_changes, room_members, room_states, events, rooms');
    }
}
