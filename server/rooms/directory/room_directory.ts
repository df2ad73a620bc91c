import {splitSearchWords} from '#accounts/search_terms';
import {recordAudit} from '#organisation/audit_log';
import {EMPTY_STATE_ID} from '#rooms/store/state_history';
import {MatrixError} from '@chancery/protocol/errors';

import {authorizeListingChange} from './room_aliases.ts';
import {isRoomListable} from './room_listing.ts';
import {loadDirectoryEntry} from './room_preview.ts';

import type {Session} from '#accounts/session';
import type {Database} from '#database/database';
import type {PublicRoomsQuery, RoomFederation} from '#rooms/room_federation';
import type {RoomGraph} from '#rooms/room_graph';
import type {RoomView} from '#rooms/store/room_draft';
import type {Settings} from '#settings/schema';
import type {Stream} from '#stream/stream';
import type {PublicRoom, PublicRoomsResponse} from '@chancery/protocol/room_api';

const MAX_PAGE_SIZE = 500;
const PAGE_TOKEN_PATTERN = /^p(\d{1,9})$/;

type RoomDirectoryDependencies = {database: Database; graph: RoomGraph; roomFederation: RoomFederation; settings: Settings; stream: Stream};

function assertRoomExists(room: RoomView): void {
    if (room.currentStateId === EMPTY_STATE_ID) {
        throw new MatrixError(404, 'M_NOT_FOUND', 'The room is unknown');
    }
}

function parsePageToken(token = 'p0'): number {
    const [, offset] = PAGE_TOKEN_PATTERN.exec(token) ?? [];
    if (offset === undefined) {
        throw new MatrixError(400, 'M_INVALID_PARAM', 'since was not issued by this server');
    }
    return Number(offset);
}

function matchesQuery(room: PublicRoom, {searchTerm = '', roomTypes}: PublicRoomsQuery): boolean {
    const text = splitSearchWords([room.name, room.topic, room.canonical_alias].join(' ')).join(' ');
    return splitSearchWords(searchTerm).every((word) => text.includes(word)) && (roomTypes?.includes(room.room_type ?? null) ?? true);
}

/** The list of rooms that this server publishes. */
export class RoomDirectory {
    readonly #dependencies: RoomDirectoryDependencies;

    constructor(dependencies: RoomDirectoryDependencies) {
        this.#dependencies = dependencies;
    }

    async isPublished(roomId: string): Promise<boolean> {
        const room = await this.#dependencies.graph.getLatestRoom(roomId);
        assertRoomExists(room);
        return room.head.isPublished;
    }

    async setPublished(session: Session, roomId: string, isPublished: boolean): Promise<void> {
        const {graph} = this.#dependencies;
        assertRoomExists(await graph.getLatestRoom(roomId));
        const actor = await authorizeListingChange(graph, session, roomId);
        await graph.write(async (batch) => {
            const room = await batch.getRoom(roomId);
            if (isPublished && !await isRoomListable(batch, room)) {
                throw new MatrixError(403, 'M_FORBIDDEN', 'Listing a room requires the join rule public, knock or knock_restricted');
            }
            if (actor && isPublished !== room.head.isPublished) {
                await recordAudit(batch.transaction, actor, {action: isPublished ? 'room_published' : 'room_unpublished', roomId});
            }
            room.updateHead({isPublished});
        });
    }

    /** Lists the directory of `serverName`, by default this server's, for a local user. */
    listRooms(query: PublicRoomsQuery, serverName?: string): Promise<object> {
        const {roomFederation, settings} = this.#dependencies;
        const isRemote = serverName !== undefined && serverName !== settings.serverName;
        return isRemote ? roomFederation.listPublicRooms(serverName, query) : this.listLocalRooms(query, {isFederatedOnly: false});
    }

    /** Lists the largest rooms first. Rooms that every local user has left are omitted. */
    async listLocalRooms(query: PublicRoomsQuery, {isFederatedOnly}: {isFederatedOnly: boolean}): Promise<PublicRoomsResponse> {
        const {database, graph, stream} = this.#dependencies;
        const offset = parsePageToken(query.since);
        const limit = Math.min(query.limit || MAX_PAGE_SIZE, MAX_PAGE_SIZE);

        await stream.refresh();
        const rows = await database.query<{room_id: string}>('SELECT room_id FROM rooms WHERE is_published ORDER BY room_id');
        const rooms = (await graph.rooms.getRooms(rows.map((row) => row.room_id))).filter(({isResident}) => isResident);
        const matches = (await Promise.all(rooms.map((room) => loadDirectoryEntry(graph.events, room)))).
            filter(({entry, isFederated}) => (isFederated || !isFederatedOnly) && matchesQuery(entry, query)).
            map(({entry}) => entry).
            sort((left, right) => right.num_joined_members - left.num_joined_members);
        return {
            chunk: matches.slice(offset, offset + limit),
            next_batch: offset + limit < matches.length ? `p${offset + limit}` : undefined,
            prev_batch: offset > 0 ? `p${Math.max(offset - limit, 0)}` : undefined,
            total_room_count_estimate: matches.length,
        };
    }
}
