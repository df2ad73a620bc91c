/**
 * Matrix returns a whole backup as one JSON document, which for 100,000 keys is about 80 MB. It is therefore produced in
 * fragments, one query per page, so that neither the document nor a database connection is held while the client reads.
 */
import type {Database} from '#database/database';

type KeyRow = {roomId: string; sessionId: string; keyJson: string};

export const EXPORT_PAGE_SIZE = 2_000;

const SELECT_KEYS = 'SELECT room_id AS "roomId", session_id AS "sessionId", key_json AS "keyJson" FROM backup_keys';

/** With `backup_id = $1`, PostgreSQL underestimates a backup that is newer than its statistics, and sorts all of it for each page. */
const SELECT_BACKUP_PAGE = `
    ${SELECT_KEYS} WHERE (backup_id, room_id, session_id) > ($1, $2, $3) AND backup_id <= $1
    ORDER BY backup_id, room_id, session_id LIMIT ${EXPORT_PAGE_SIZE}`;

const SELECT_ROOM_PAGE = `
    ${SELECT_KEYS} WHERE backup_id = $1 AND room_id = $2 AND session_id > $3
    ORDER BY session_id LIMIT ${EXPORT_PAGE_SIZE}`;

async function* readPages(database: Database, backupId: number, roomId?: string): AsyncGenerator<KeyRow[]> {
    const statement = roomId ? SELECT_ROOM_PAGE : SELECT_BACKUP_PAGE;
    let cursor: Omit<KeyRow, 'keyJson'> | undefined = {roomId: roomId ?? '', sessionId: ''};
    while (cursor) {
        const page: KeyRow[] = await database.query<KeyRow>(statement, [backupId, cursor.roomId, cursor.sessionId]);
        if (page.length > 0) {
            yield page;
        }
        cursor = page[EXPORT_PAGE_SIZE - 1];
    }
}

function formatKey({sessionId, keyJson}: KeyRow): string {
    return `${JSON.stringify(sessionId)}:${keyJson}`;
}

/** Returns the JSON text between a key of `previousRoomId` and the next key, which belongs to `roomId`. */
function formatSeparator(previousRoomId: string | undefined, roomId: string): string {
    if (roomId === previousRoomId) {
        return ',';
    }
    return `${previousRoomId ? '}},' : ''}${JSON.stringify(roomId)}:{"sessions":{`;
}

export async function* streamRoomJson(database: Database, backupId: number, roomId: string): AsyncGenerator<string> {
    let separator = '';
    yield '{"sessions":{';
    for await (const page of readPages(database, backupId, roomId)) {
        yield separator + page.map(formatKey).join(',');
        separator = ',';
    }
    yield '}}';
}

export async function* streamBackupJson(database: Database, backupId: number): AsyncGenerator<string> {
    let previousRoomId: string | undefined;
    yield '{"rooms":{';
    for await (const page of readPages(database, backupId)) {
        let fragment = '';
        for (const row of page) {
            fragment += formatSeparator(previousRoomId, row.roomId) + formatKey(row);
            previousRoomId = row.roomId;
        }
        yield fragment;
    }
    yield previousRoomId ? '}}}}' : '}}';
}
