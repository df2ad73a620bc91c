// `file_name` is in the storage directory `recordings`, and `waveform` is a JSON array of levels.
export default `
    CREATE TABLE voice_drafts (
        file_name TEXT NOT NULL PRIMARY KEY,
        room_id TEXT NOT NULL,
        waveform TEXT NOT NULL,
        stop_reason TEXT NOT NULL
    )
`;
