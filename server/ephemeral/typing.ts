/**
 * Who is typing is one row per room, overwritten in place and announced on the stream, so all processes agree on it. Any
 * process removes expired entries, including those of a process that has died.
 */
import {prepareStatement} from '#database/sql';
import {assertJoined} from '#rooms/room_state';
import {EventType} from '@chancery/protocol/events';
import {getServerName} from '@chancery/protocol/identifiers';

import type {Room} from '#rooms/store/room';
import type {StreamTransaction} from '#stream/types';
import type {EphemeralDependencies} from './types.ts';

/** Also the duration of another server's notification, which carries no timeout. */
const MAX_TIMEOUT_MS = 60_000;

const SELECT_TYPING = prepareStatement('SELECT typists, position FROM room_typing WHERE room_id = $1');
const SELECT_EXPIRED_ROOMS = prepareStatement('SELECT room_id FROM room_typing WHERE next_expiry_ts <= $1 LIMIT 1000');
const UPSERT_TYPING = prepareStatement(`
    INSERT INTO room_typing (room_id, typists, next_expiry_ts, position) VALUES ($1, $2, $3, $4)
    ON CONFLICT (room_id) DO UPDATE SET typists = excluded.typists, next_expiry_ts = excluded.next_expiry_ts, position = excluded.position
`);

export type TypingRow = {typists: string; position: number};
type TypingUpdate = {roomId: string; userId: string; isTyping: boolean; timeoutMs?: number};

/** The time at which each user stops typing, by user ID. */
type ExpiryTimes = Record<string, number>;

export function parseTypists(row: TypingRow | undefined): ExpiryTimes {
    return row ? JSON.parse(row.typists) as ExpiryTimes : {};
}

export class Typing {
    readonly #dependencies: EphemeralDependencies;

    constructor(dependencies: EphemeralDependencies) {
        this.#dependencies = dependencies;
    }

    /** `userId` may be local or remote. */
    async setTyping({roomId, userId, isTyping, timeoutMs = MAX_TIMEOUT_MS}: TypingUpdate): Promise<void> {
        const room = await this.#dependencies.graph.getLatestRoom(roomId);
        assertJoined(room, userId);
        await this.#updateRoom(room, {[userId]: isTyping ? Date.now() + Math.min(timeoutMs, MAX_TIMEOUT_MS) : 0});
    }

    async removeExpiredTypists(): Promise<void> {
        const {database, graph} = this.#dependencies;
        const rows = await database.query<{room_id: string}>(SELECT_EXPIRED_ROOMS, [Date.now()]);
        await Promise.all(rows.map(async (row) => this.#updateRoom(await graph.rooms.getRoom(row.room_id), {})));
    }

    #updateRoom(room: Room, changes: ExpiryTimes): Promise<void> {
        return this.#dependencies.stream.write(async (transaction) => {
            const [row] = await transaction.query<TypingRow>(SELECT_TYPING, [room.roomId]);
            const previous = parseTypists(row);
            const current = new Map(Object.entries({...previous, ...changes}).filter(([, expiryTs]) => expiryTs > Date.now()));
            const renewedIds = Object.keys(changes).filter((userId) => current.has(userId));
            const stoppedIds = Object.keys(previous).filter((userId) => !current.has(userId));
            if (renewedIds.length + stoppedIds.length === 0) {
                return;
            }

            const hasChanged = stoppedIds.length > 0 || renewedIds.some((userId) => !(userId in previous));
            const position = row && !hasChanged ? row.position : transaction.allocatePosition();
            const nextExpiryTs = current.size > 0 ? Math.min(...current.values()) : null;
            await transaction.query(UPSERT_TYPING, [room.roomId, JSON.stringify(Object.fromEntries(current)), nextExpiryTs, position]);
            if (hasChanged) {
                transaction.notify('ephemeral', room.roomId);
            }
            [...renewedIds, ...stoppedIds].forEach((userId) => this.#notifyOtherServers(transaction, room, userId, current.has(userId)));
        });
    }

    #notifyOtherServers(transaction: StreamTransaction, room: Room, userId: string, isTyping: boolean): void {
        const {outbox, settings} = this.#dependencies;
        if (getServerName(userId) === settings.serverName) {
            const edu = {edu_type: EventType.Typing, content: {room_id: room.roomId, user_id: userId, typing: isTyping}};
            outbox.enqueueEdu(transaction, edu, room.states.listJoinedServers(room.currentStateId), [room.roomId, userId]);
        }
    }
}
