// `rows.ts` documents the columns.
export default `
    CREATE TABLE sync_state (
        id INTEGER PRIMARY KEY CHECK (id = 1),
        token TEXT NOT NULL
    );

    CREATE TABLE key_inbox (
        sequence INTEGER PRIMARY KEY AUTOINCREMENT,
        changes TEXT NOT NULL
    );

    CREATE TABLE account_data (
        room_id TEXT NOT NULL,
        type TEXT NOT NULL,
        content TEXT NOT NULL,
        PRIMARY KEY (room_id, type)
    );

    CREATE TABLE rooms (
        room_id TEXT NOT NULL PRIMARY KEY,
        membership TEXT NOT NULL,
        membership_ts INTEGER NOT NULL,
        inviter_id TEXT,
        hero_ids TEXT NOT NULL,
        joined_member_count INTEGER NOT NULL,
        invited_member_count INTEGER NOT NULL,
        external_member_count INTEGER NOT NULL,
        guest_member_count INTEGER NOT NULL,
        next_position INTEGER NOT NULL,
        has_all_members INTEGER NOT NULL DEFAULT 0,
        members_version INTEGER NOT NULL DEFAULT 0,
        name TEXT NOT NULL DEFAULT '',
        unnamed_member_count INTEGER NOT NULL DEFAULT 0,
        topic TEXT,
        avatar_url TEXT,
        preview_event_id TEXT,
        last_event_ts INTEGER
    ) WITHOUT ROWID;

    CREATE TABLE encrypted_rooms (
        room_id TEXT NOT NULL PRIMARY KEY,
        content TEXT NOT NULL,
        pending_rotation_count INTEGER NOT NULL DEFAULT 0
    ) WITHOUT ROWID;

    CREATE TABLE changed_identities (
        user_id TEXT NOT NULL PRIMARY KEY
    ) WITHOUT ROWID;

    CREATE TABLE unreachable_servers (
        room_id TEXT NOT NULL,
        server_name TEXT NOT NULL,
        is_skipped INTEGER NOT NULL DEFAULT 0,
        PRIMARY KEY (room_id, server_name)
    ) WITHOUT ROWID;

    CREATE TABLE direct_rooms (
        room_id TEXT NOT NULL,
        user_id TEXT NOT NULL,
        is_published INTEGER NOT NULL,
        PRIMARY KEY (room_id, user_id)
    ) WITHOUT ROWID;
    CREATE INDEX direct_rooms_unpublished ON direct_rooms (room_id) WHERE is_published = 0;

    CREATE TABLE room_state (
        room_id TEXT NOT NULL,
        type TEXT NOT NULL,
        state_key TEXT NOT NULL,
        event_id TEXT,
        sender TEXT NOT NULL,
        content TEXT NOT NULL,
        PRIMARY KEY (room_id, type, state_key)
    );

    CREATE TABLE members (
        room_id TEXT NOT NULL,
        user_id TEXT NOT NULL,
        event_id TEXT,
        membership TEXT,
        display_name TEXT,
        name_key TEXT,
        avatar_url TEXT,
        PRIMARY KEY (room_id, user_id)
    ) WITHOUT ROWID;
    CREATE INDEX members_by_name ON members (room_id, name_key);

    CREATE TABLE events (
        room_id TEXT NOT NULL,
        event_id TEXT NOT NULL,
        position INTEGER,
        relations_position INTEGER,
        category TEXT NOT NULL,
        txn_id TEXT,
        sender TEXT NOT NULL,
        origin_ts INTEGER NOT NULL,
        type TEXT NOT NULL,
        state_key TEXT,
        relation_type TEXT,
        related_event_id TEXT,
        is_redacted INTEGER NOT NULL,
        is_encrypted INTEGER NOT NULL,
        needs_decryption INTEGER NOT NULL,
        session_id TEXT,
        decryption_failure TEXT,
        sender_trust TEXT,
        key_supplier_id TEXT,
        previous_membership TEXT,
        role_changes TEXT,
        content TEXT NOT NULL,
        encrypted_content TEXT,
        PRIMARY KEY (room_id, event_id)
    );
    CREATE INDEX events_visible ON events (room_id, position) WHERE category != 'hidden';
    CREATE INDEX events_by_relation ON events (room_id, related_event_id) WHERE related_event_id IS NOT NULL;
    CREATE INDEX events_by_txn_id ON events (room_id, txn_id) WHERE txn_id IS NOT NULL;
    CREATE INDEX events_by_state_key ON events (room_id, state_key) WHERE state_key IS NOT NULL;
    CREATE INDEX events_to_decrypt ON events (origin_ts) WHERE needs_decryption = 1;
    CREATE INDEX events_to_decrypt_by_room ON events (room_id, position) WHERE needs_decryption = 1;
    CREATE INDEX events_undecryptable ON events (session_id) WHERE decryption_failure IS NOT NULL;
    CREATE INDEX events_verification ON events (origin_ts)
        WHERE type GLOB 'm.key.verification.*' OR instr(content, '"msgtype":"m.key.verification.request"');
    CREATE INDEX events_untrusted ON events (sender, origin_ts) WHERE sender_trust != 'cross_signed';

    CREATE TABLE gaps (
        room_id TEXT NOT NULL,
        position INTEGER NOT NULL,
        token TEXT NOT NULL,
        PRIMARY KEY (room_id, position)
    ) WITHOUT ROWID;

    CREATE TABLE send_queue (
        sequence INTEGER PRIMARY KEY AUTOINCREMENT,
        room_id TEXT NOT NULL,
        txn_id TEXT NOT NULL UNIQUE,
        type TEXT NOT NULL,
        content TEXT NOT NULL,
        category TEXT NOT NULL,
        relation_type TEXT,
        related_event_id TEXT,
        created_ts INTEGER NOT NULL,
        state TEXT NOT NULL DEFAULT 'queued',
        error_count INTEGER NOT NULL DEFAULT 0,
        error_code TEXT,
        is_refused INTEGER NOT NULL DEFAULT 0,
        changed_user_ids TEXT NOT NULL DEFAULT '[]',
        event_id TEXT,
        sent_at_token TEXT
    );
    CREATE INDEX send_queue_by_relation ON send_queue (related_event_id);
    CREATE INDEX send_queue_by_room ON send_queue (room_id, sequence)
`;
