import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateKeyBackups1799400040000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE key_backups (
                backup_id bigserial PRIMARY KEY,
                user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
                version text NOT NULL,
                algorithm text NOT NULL,
                auth_data_json text NOT NULL,
                key_count bigint NOT NULL,
                revision bigint NOT NULL,
                is_deleted boolean NOT NULL
            );
            CREATE UNIQUE INDEX key_backups_version_idx ON key_backups (user_id, version);

            CREATE TABLE backup_keys (
                backup_id bigint REFERENCES key_backups ON DELETE CASCADE,
                room_id text COLLATE "C",
                session_id text COLLATE "C",
                is_verified boolean NOT NULL,
                first_message_index bigint NOT NULL,
                forwarded_count bigint NOT NULL,
                key_json text NOT NULL,
                PRIMARY KEY (backup_id, room_id, session_id)
            );
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE backup_keys, key_backups');
    }
}
