/**
 * A bounded cache of rooms that is never older than the stream's head.
 *
 * A local commit updates its rooms in memory. Another process's commit marks them stale, and the next reader loads only
 * the rows that were added since.
 */
import {LRUCache} from 'lru-cache';

import {prepareStatement} from '#database/sql';
import {getRoomVersion} from '#rooms/protocol/room_versions';

import {RECENT_TIMELINE_LENGTH, Room} from './room.ts';

import type {Database} from '#database/database';
import type {Settings} from '#settings/schema';
import type {Stream} from '#stream/stream';
import type {Extremity, HistoryGap, RoomHead, TimelineEntry} from './room.ts';
import type {StateChange} from './state_history.ts';

/** Counted in state changes, of about 700 bytes each. */
const MAX_CACHE_SIZE = 400_000;
const ROOM_OVERHEAD_SIZE = 8;

const SELECT_ROOMS = prepareStatement(`
    SELECT
        room_id AS "roomId", version, revision, extremities, gaps, last_position AS "lastPosition",
        activity_position AS "activityPosition", activity_ts AS "activityTs", is_published AS "isPublished",
        (
            SELECT coalesce(json_agg(json_build_array(state_id, parent_id, position, changes) ORDER BY state_id), '[]')
            FROM room_states
            WHERE room_id = cached.id AND state_id >= cached.next_state_id
        ) AS states,
        (
            SELECT coalesce(json_agg(entry ORDER BY position), '[]')
            FROM (
                SELECT history_position AS position, event_id AS "eventId" FROM events
                WHERE room_id = cached.id AND history_position > cached.position AND history_offset = 0
                ORDER BY history_position DESC LIMIT ${RECENT_TIMELINE_LENGTH}
            ) entry
        ) AS timeline
    FROM json_to_recordset($1) AS cached (id text, next_state_id integer, position bigint),
        LATERAL (SELECT * FROM rooms WHERE room_id = cached.id LIMIT 1) room
`);

type RoomRow = Omit<RoomHead, 'version' | 'extremities' | 'gaps'> & {
    roomId: string;
    version: string;
    extremities: string;
    gaps: string;
    states: Array<[id: number, parentId: number, position: number | null, changes: string]>;
    timeline: TimelineEntry[];
};

type CacheEntry = {
    room: Room;
    isStale: boolean;
    activeLoad?: Promise<void>;
};

function applyRoomRow(room: Room, {roomId, states, timeline, ...row}: RoomRow): void {
    const head = {
        ...row,
        version: getRoomVersion(row.version),
        extremities: JSON.parse(row.extremities) as Extremity[],
        gaps: JSON.parse(row.gaps) as HistoryGap[],
    };
    const deltas = states.map(([id, parentId, position, changes]) => (
        {id, parentId, position: position ?? undefined, changes: JSON.parse(changes) as StateChange[]}
    ));
    room.applyStoredRows(head, deltas, timeline);
}

export class RoomStore {
    readonly #database: Database;
    readonly #serverName: string;
    readonly #cache = new LRUCache<string, CacheEntry>({
        maxSize: MAX_CACHE_SIZE,
        sizeCalculation: ({room}) => Math.min(room.states.changeCount + ROOM_OVERHEAD_SIZE, MAX_CACHE_SIZE / 2),
    });

    constructor({database, settings, stream}: {database: Database; settings: Settings; stream: Stream}) {
        this.#database = database;
        this.#serverName = settings.serverName;
        stream.subscribe({
            onUpdate: ({changes, isLocal}) => {
                if (!isLocal) {
                    changes.filter(({kind}) => kind === 'room').forEach(({key}) => this.markStale(key));
                }
            },
            onReset: () => this.#cache.clear(),
        });
    }

    /** An unknown room is returned as an empty one, with revision 0 and no members. */
    async getRoom(roomId: string): Promise<Room> {
        const entry = this.#cache.get(roomId);
        if (entry && !entry.isStale && !entry.activeLoad) {
            return entry.room;
        }
        const [room] = await this.getRooms([roomId]) as [Room];
        return room;
    }

    async getRooms(roomIds: string[]): Promise<Room[]> {
        const entries = roomIds.map((roomId) => this.#cache.get(roomId) ?? this.#addEmptyRoom(roomId));
        const staleEntries = entries.filter(({isStale}) => isStale);
        if (staleEntries.length > 0) {
            this.#startLoad(staleEntries);
        }
        await Promise.all(new Set(entries.flatMap(({activeLoad}) => activeLoad ?? [])));
        return entries.map(({room}) => room);
    }

    /** Replaces whatever is cached, because `room` may have been evicted and loaded again during its batch. */
    cacheCommittedRoom(room: Room): void {
        this.#cache.set(room.roomId, {room, isStale: false});
    }

    markStale(roomId: string): void {
        const entry = this.#cache.peek(roomId);
        if (entry) {
            entry.isStale = true;
        }
    }

    #addEmptyRoom(roomId: string): CacheEntry {
        const entry = {room: new Room(roomId, this.#serverName), isStale: true};
        this.#cache.set(roomId, entry);
        return entry;
    }

    #startLoad(entries: CacheEntry[]): void {
        const finishLoad = (hasFailed: boolean) => {
            for (const {room} of entries) {
                // Setting a new entry makes the cache measure the room again.
                const entry = this.#cache.peek(room.roomId);
                if (entry?.activeLoad === load) {
                    this.#cache.set(room.roomId, {room, isStale: entry.isStale || hasFailed});
                }
            }
        };
        const load: Promise<void> = this.#loadRooms(entries.map(({room}) => room)).then(() => finishLoad(false), (error: unknown) => {
            finishLoad(true);
            throw error;
        });
        for (const entry of entries) {
            entry.isStale = false;
            entry.activeLoad = load;
        }
    }

    async #loadRooms(rooms: Room[]): Promise<void> {
        const cached = rooms.map((room) => (
            {id: room.roomId, next_state_id: room.firstUncommittedStateId, position: room.head.lastPosition}
        ));
        const rows = await this.#database.query<RoomRow>(SELECT_ROOMS, [JSON.stringify(cached)]);
        const rowsByRoomId = new Map(rows.map((row) => [row.roomId, row]));
        for (const room of rooms) {
            const row = rowsByRoomId.get(room.roomId);
            if (row) {
                applyRoomRow(room, row);
            }
        }
    }
}
