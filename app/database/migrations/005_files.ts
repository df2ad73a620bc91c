// `products/files/managers` describes the cache, and how uploads use the send queue.
export default `
    ALTER TABLE send_queue ADD COLUMN needs_upload INTEGER AS (coalesce(content ->> 'url' GLOB 'upload://*', 0));

    CREATE TABLE cached_files (
        name TEXT NOT NULL PRIMARY KEY,
        source_key TEXT UNIQUE,
        url TEXT NOT NULL,
        size INTEGER NOT NULL,
        last_used_ts INTEGER NOT NULL
    );

    CREATE TABLE media_config (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        max_upload_bytes INTEGER NOT NULL
    )
`;
