// `content` is a `Draft` as JSON.
export default `
    CREATE TABLE drafts (
        room_id TEXT NOT NULL PRIMARY KEY,
        content TEXT NOT NULL
    )
`;
