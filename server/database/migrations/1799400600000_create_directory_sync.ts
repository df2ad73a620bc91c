import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateDirectorySync1799400600000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE scim_users (
                scim_id text PRIMARY KEY,
                issuer text NOT NULL,
                user_id text NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
                folded_user_name text NOT NULL,
                external_id text,
                attributes jsonb NOT NULL,
                created_ts bigint NOT NULL,
                UNIQUE (issuer, folded_user_name)
            );
            CREATE INDEX scim_users_external_id_idx ON scim_users (external_id);

            CREATE TABLE directory_groups (
                group_id text PRIMARY KEY,
                issuer text NOT NULL,
                external_id text,
                display_name text NOT NULL,
                created_ts bigint NOT NULL,
                UNIQUE (issuer, external_id)
            );

            CREATE TABLE directory_group_members (
                group_id text REFERENCES directory_groups ON DELETE CASCADE,
                user_id text REFERENCES users ON DELETE CASCADE,
                PRIMARY KEY (group_id, user_id)
            );
            CREATE INDEX directory_group_members_user_idx ON directory_group_members (user_id);

            CREATE TABLE room_groups (
                room_id text,
                group_id text REFERENCES directory_groups ON DELETE CASCADE,
                PRIMARY KEY (room_id, group_id)
            );

            CREATE TABLE room_group_changes (
                room_id text,
                user_id text,
                revision integer NOT NULL,
                due_ts bigint NOT NULL,
                PRIMARY KEY (room_id, user_id)
            );

            CREATE TABLE directory_checks (
                issuer text PRIMARY KEY,
                due_ts bigint NOT NULL
            );
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            DROP TABLE directory_checks, room_group_changes, room_groups, directory_group_members, directory_groups, scim_users
        `);
    }
}
