// `json_valid` is false for content nested beyond SQLite's limit, on which `->>` would fail the whole transaction.
export default `
    CREATE INDEX events_ringing ON events (origin_ts) WHERE type GLOB 'm.call.*' OR instr(encrypted_content, '"app.chancery.ring"');
    CREATE INDEX events_by_call ON events (room_id, content ->> 'call_id') WHERE type GLOB '*.call.*' AND json_valid(content)
`;
