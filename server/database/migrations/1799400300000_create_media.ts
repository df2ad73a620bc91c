import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateMedia1799400300000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query(`
            CREATE TABLE media_blobs (
                blob_id uuid PRIMARY KEY,
                expires_ts bigint
            );
            CREATE INDEX media_blobs_expires_idx ON media_blobs (expires_ts) WHERE expires_ts IS NOT NULL;

            CREATE TABLE media_chunks (
                blob_id uuid,
                chunk_index integer,
                bytes bytea NOT NULL,
                PRIMARY KEY (blob_id, chunk_index)
            );
            -- Most media is ciphertext, which does not compress.
            ALTER TABLE media_chunks ALTER COLUMN bytes SET STORAGE EXTERNAL;

            CREATE TABLE media (
                blob_id uuid PRIMARY KEY REFERENCES media_blobs,
                server_name text NOT NULL,
                media_id text NOT NULL,
                variant text NOT NULL,
                content_type text NOT NULL,
                file_name text,
                byte_count bigint NOT NULL,
                uploader_id text,
                created_ts bigint NOT NULL,
                cache_access_ts bigint
            );
            CREATE UNIQUE INDEX media_address_idx ON media (server_name, media_id, variant);
            CREATE INDEX media_cache_access_idx ON media (cache_access_ts) WHERE cache_access_ts IS NOT NULL;

            CREATE TABLE media_reservations (
                media_id text PRIMARY KEY,
                user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
                expires_ts bigint NOT NULL
            );
            CREATE INDEX media_reservations_user_idx ON media_reservations (user_id);
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE media_reservations, media, media_chunks, media_blobs');
    }
}
