/**
 * Stores what each sliding sync connection has received, so that any process can continue it.
 *
 * A `pos` is the hash of a snapshot and a sync token. A snapshot writes null for "up to the token", so it stays the same, and
 * nothing is stored, until a room enters or leaves the client's selection. Snapshots are immutable, so a request can be repeated.
 */
import {hash} from 'node:crypto';

import {prepareStatement} from '#database/sql';
import {formatSyncToken, parseSyncToken} from '#stream/sync_token';
import {MatrixError} from '@chancery/protocol/errors';

import {ROOM_SECTIONS} from './types.ts';

import type {SqlExecutor} from '#database/sql';
import type {SyncToken} from '#stream/sync_token';
import type {StreamHead} from '#stream/types';
import type {SentRoom, SentRooms, SlidingSyncRequest} from './types.ts';

export const MAX_SNAPSHOTS_PER_CONNECTION = 4;
export const MAX_SNAPSHOTS_PER_DEVICE = 32;

const ID_LENGTH = 24;
const POS_PATTERN = /^([0-9a-f]+)\/(s[0-9a-z]{1,32}_\d{1,15})$/;

const SELECT_SNAPSHOT = prepareStatement(`
    SELECT json FROM sliding_sync_snapshots WHERE user_id = $1 AND device_id = $2 AND connection_hash = $3 AND snapshot_id = $4
`);

/**
 * Stores nothing for a device that signed out during the request. The deletion leaves room for the new snapshot, and keeps the
 * previous one, $7. The limit of the device applies to those that are within the limit of their connection.
 */
const STORE_SNAPSHOT = prepareStatement(`
    WITH stored AS (
        INSERT INTO sliding_sync_snapshots (user_id, device_id, connection_hash, snapshot_id, json, stored_ts)
        SELECT user_id, device_id, $3, $4, $5, $6 FROM devices WHERE user_id = $1 AND device_id = $2 FOR KEY SHARE
        ON CONFLICT (user_id, device_id, snapshot_id) DO UPDATE SET stored_ts = excluded.stored_ts
    )
    DELETE FROM sliding_sync_snapshots WHERE user_id = $1 AND device_id = $2 AND snapshot_id <> $4 AND snapshot_id NOT IN (
        SELECT snapshot_id FROM (
            SELECT connection_hash, snapshot_id, stored_ts,
                row_number() OVER (PARTITION BY connection_hash ORDER BY snapshot_id = $7 DESC, stored_ts DESC) AS rank
            FROM sliding_sync_snapshots WHERE user_id = $1 AND device_id = $2 AND snapshot_id <> $4
        ) ranked
        WHERE rank + (connection_hash = $3)::integer <= ${MAX_SNAPSHOTS_PER_CONNECTION}
        ORDER BY snapshot_id = $7 DESC, stored_ts DESC LIMIT ${MAX_SNAPSHOTS_PER_DEVICE - 1}
    )
`);

export type Connection = {snapshotId: string; since: SyncToken; sentRooms: SentRooms};

/** `positions` is in the order of `ROOM_SECTIONS`. */
type SnapshotEntry = [roomId: string, timelineLimit: number, selectorHashes: string[], positions: Array<number | null>];

export function createUnknownPosError(): MatrixError {
    return new MatrixError(400, 'M_UNKNOWN_POS', 'pos has expired, or was not issued to this device and conn_id');
}

export function formatPositionToken({epoch, position}: StreamHead): string {
    return formatSyncToken({epoch, position, toDevicePosition: position, roomOffset: 0});
}

function hashConnection({requester: {userId, deviceId}, body}: SlidingSyncRequest): string {
    return hash('sha256', JSON.stringify([userId, deviceId, body.conn_id ?? '']), 'hex').slice(0, ID_LENGTH);
}

function serialiseSnapshot(sentRooms: SentRooms, tokenPosition: number): string {
    return JSON.stringify([...sentRooms].map(([roomId, {timelineLimit, selectorHashes, positions}]): SnapshotEntry => {
        const storedPositions = ROOM_SECTIONS.map((section) => (positions[section] === tokenPosition ? null : positions[section]));
        return [roomId, timelineLimit, selectorHashes, storedPositions];
    }));
}

function parseSnapshot(json: string, tokenPosition: number): SentRooms {
    return new Map((JSON.parse(json) as SnapshotEntry[]).map(([roomId, timelineLimit, selectorHashes, storedPositions]) => {
        const positions = Object.fromEntries(ROOM_SECTIONS.map((section, index) => [section, storedPositions[index] ?? tokenPosition]));
        return [roomId, {timelineLimit, selectorHashes, positions: positions as SentRoom['positions']}];
    }));
}

/** Returns undefined for a request without `pos`, which starts a connection. */
export async function loadConnection(database: SqlExecutor, request: SlidingSyncRequest): Promise<Connection | undefined> {
    if (request.pos === undefined) {
        return undefined;
    }

    const {userId, deviceId} = request.requester;
    const [, snapshotId = '', token = ''] = POS_PATTERN.exec(request.pos) ?? [];
    const [row] = await database.query<{json: string}>(SELECT_SNAPSHOT, [userId, deviceId, hashConnection(request), snapshotId]);
    if (!row) {
        throw createUnknownPosError();
    }

    const since = parseSyncToken(token);
    return {snapshotId, since, sentRooms: parseSnapshot(row.json, since.position)};
}

/** Resolves to the `pos` of a response that takes the client from `previous` to `sentRooms` at `head`. */
export async function saveConnection(
    database: SqlExecutor,
    request: SlidingSyncRequest,
    {previous, sentRooms, head}: {previous?: Connection; sentRooms: SentRooms; head: StreamHead},
): Promise<string> {
    const {userId, deviceId} = request.requester;
    const connectionHash = hashConnection(request);
    const json = serialiseSnapshot(sentRooms, head.position);
    const snapshotId = hash('sha256', connectionHash + json, 'hex').slice(0, ID_LENGTH);
    if (snapshotId !== previous?.snapshotId) {
        await database.query(STORE_SNAPSHOT, [userId, deviceId, connectionHash, snapshotId, json, Date.now(), previous?.snapshotId ?? '']);
    }
    return `${snapshotId}/${formatPositionToken(head)}`;
}
