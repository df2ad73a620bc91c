import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateSearchIndex1799530000000 implements MigrationInterface {
    async up(queryRunner: QueryRunner): Promise<void> {
        // Every scan of a GIN index reads its whole pending list, so that list is kept short.
        await queryRunner.query(`
            CREATE TABLE search_documents (
                event_id text PRIMARY KEY,
                history_position bigint NOT NULL,
                history_offset bigint NOT NULL,
                key text NOT NULL,
                scopes text[] NOT NULL,
                words tsvector NOT NULL
            );
            CREATE INDEX search_documents_words_idx ON search_documents USING gin (scopes, words) WITH (gin_pending_list_limit = 256);

            CREATE TABLE search_backlog (
                id bigserial PRIMARY KEY,
                event_id text NOT NULL
            );
            INSERT INTO search_backlog (event_id)
            SELECT event_id FROM events
            WHERE room_id IN (SELECT room_id FROM room_summaries WHERE NOT is_encrypted) AND history_position IS NOT NULL
            ORDER BY history_position DESC;
        `);
    }

    async down(queryRunner: QueryRunner): Promise<void> {
        await queryRunner.query('DROP TABLE search_backlog, search_documents');
    }
}
