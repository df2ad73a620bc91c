/**
 * Summarises a room, or the tree of rooms under a space, for a local user.
 *
 * A room that this server is not in is described by another server. A page token is an index in the depth-first walk, which
 * each page repeats, so any process can serve it. Other servers' responses are cached briefly for that purpose.
 */
import {LRUCache} from 'lru-cache';

import {listMembershipChanges, listMembershipChangesInRoom} from '#rooms/membership/membership_queries';
import {createNotInRoomError} from '#rooms/room_state';
import {MatrixError} from '@chancery/protocol/errors';
import {parseServerName} from '@chancery/protocol/identifiers';

import {canPreviewRoom, loadChildEvents, loadRoomPreview, selectChildren, SPACE_ROOM_TYPE} from './room_preview.ts';

import type {Database} from '#database/database';
import type {RoomFederation} from '#rooms/room_federation';
import type {RoomGraph} from '#rooms/room_graph';
import type {Room} from '#rooms/store/room';
import type {FederatedHierarchy, HierarchyRoom, RoomPreview} from './room_preview.ts';
import type {Membership} from '@chancery/protocol/events';

const MAX_PAGE_SIZE = 100;
const MAX_VISITED_ROOMS = 1_000;
const MAX_CACHED_RESPONSES = 100;
const CACHE_TTL_MS = 60_000;

/** A walk that has taken this long asks no further servers. */
const REMOTE_LOOKUP_TIMEOUT_MS = 15_000;
const PAGE_TOKEN_PATTERN = /^(\d{1,9})_/;

type HierarchyQuery = {isSuggestedOnly: boolean; maxDepth?: number; limit?: number; from?: string};
type SpaceHierarchyDependencies = {database: Database; graph: RoomGraph; roomFederation: RoomFederation};

type WalkEntry = {
    roomId: string;
    via: string[];
    depth: number;

    /** How the server that described the parent describes this room. */
    remotePreview?: RoomPreview;
};

function formatPageToken(index: number, {isSuggestedOnly, maxDepth}: HierarchyQuery): string {
    return [index, isSuggestedOnly, maxDepth].join('_');
}

function parseStartIndex(query: HierarchyQuery): number {
    const index = Number(PAGE_TOKEN_PATTERN.exec(query.from ?? '')?.[1] ?? 0);
    if (query.from !== undefined && query.from !== formatPageToken(index, query)) {
        throw new MatrixError(400, 'M_INVALID_PARAM', 'from was not issued for these values of suggested_only and max_depth');
    }
    return index;
}

export class SpaceHierarchy {
    readonly #dependencies: SpaceHierarchyDependencies;
    readonly #remoteResponses = new LRUCache<string, {hierarchy?: FederatedHierarchy}>({max: MAX_CACHED_RESPONSES, ttl: CACHE_TTL_MS});

    constructor(dependencies: SpaceHierarchyDependencies) {
        this.#dependencies = dependencies;
    }

    async getSummary(userId: string, roomId: string, via: string[]): Promise<RoomPreview & {membership: Membership}> {
        const {database, graph} = this.#dependencies;
        const room = await graph.getLatestRoom(roomId);
        const membership = (await listMembershipChangesInRoom(database, userId, roomId)).at(-1)?.membership ?? 'leave';
        const hierarchy = await (room.isResident ? this.#loadLocalRoom(room) : this.#fetchRemoteRoom(roomId, via));
        if (!hierarchy || !await this.#canPreview(userId, hierarchy.room, membership)) {
            throw new MatrixError(404, 'M_NOT_FOUND', 'The room does not exist or is not visible to the user');
        }

        const {children_state: childEvents, ...preview} = hierarchy.room;
        return {...preview, membership};
    }

    async getPage(userId: string, roomId: string, query: HierarchyQuery): Promise<{rooms: HierarchyRoom[]; nextToken?: string}> {
        const startIndex = parseStartIndex(query);
        const endIndex = startIndex + Math.min(query.limit ?? MAX_PAGE_SIZE, MAX_PAGE_SIZE);
        const rooms: HierarchyRoom[] = [];
        for await (const room of this.#walkTree(userId, roomId, query)) {
            if (rooms.length === endIndex) {
                return {rooms: rooms.slice(startIndex), nextToken: formatPageToken(endIndex, query)};
            }
            rooms.push(room);
        }
        if (rooms.length === 0) {
            throw createNotInRoomError(userId);
        }
        return {rooms: rooms.slice(startIndex)};
    }

    /** Yields each room that the user may preview once. It does not descend into any other. */
    async* #walkTree(userId: string, rootId: string, {isSuggestedOnly, maxDepth = Infinity}: HierarchyQuery): AsyncIterable<HierarchyRoom> {
        const changes = await listMembershipChanges(this.#dependencies.database, userId, 0);
        const memberships = new Map(changes.map(({roomId, membership}) => [roomId, membership]));
        const deadline = Date.now() + REMOTE_LOOKUP_TIMEOUT_MS;
        const visitedIds = new Set<string>();
        const stack: WalkEntry[] = [{roomId: rootId, via: [], depth: 0}];
        for (let entry = stack.pop(); entry && visitedIds.size < MAX_VISITED_ROOMS; entry = stack.pop()) {
            const hierarchy = visitedIds.has(entry.roomId) ? undefined : await this.#loadEntry(entry, deadline);
            visitedIds.add(entry.roomId);
            if (!hierarchy || !await this.#canPreview(userId, hierarchy.room, memberships.get(entry.roomId))) {
                continue;
            }

            const children = selectChildren(hierarchy.room.children_state, isSuggestedOnly);
            yield {...hierarchy.room, children_state: children.map(({event}) => event)};

            const previews = new Map(hierarchy.children.map((preview) => [preview.room_id, preview]));
            for (const {event: {state_key: roomId}, via} of entry.depth < maxDepth ? children.reverse() : []) {
                const isRefused = hierarchy.inaccessible_children.includes(roomId);
                stack.push({roomId, via: isRefused ? [] : via, depth: entry.depth + 1, remotePreview: previews.get(roomId)});
            }
        }
    }

    /** `recordedMembership` may come from an invite that was never authorised, so the state of a resident room overrides it. */
    async #canPreview(userId: string, preview: RoomPreview, recordedMembership: Membership | undefined): Promise<boolean> {
        const {graph} = this.#dependencies;
        const getMembership = (room: Room) => room.states.getMembership(room.currentStateId, userId);
        const previewedRoom = await graph.rooms.getRoom(preview.room_id);
        const membership = previewedRoom.isResident ? getMembership(previewedRoom) : recordedMembership;
        return canPreviewRoom(graph, preview, membership, (room) => getMembership(room) === 'join');
    }

    async #loadEntry({roomId, via, remotePreview}: WalkEntry, deadline: number): Promise<FederatedHierarchy | undefined> {
        const room = await this.#dependencies.graph.getLatestRoom(roomId);
        if (room.isResident) {
            return this.#loadLocalRoom(room);
        }
        if (remotePreview && remotePreview.room_type !== SPACE_ROOM_TYPE) {
            return {room: {...remotePreview, children_state: []}, children: [], inaccessible_children: []};
        }

        const key = JSON.stringify([roomId, via]);
        if (!this.#remoteResponses.has(key) && Date.now() < deadline) {
            this.#remoteResponses.set(key, {hierarchy: await this.#fetchRemoteRoom(roomId, via)});
        }
        return this.#remoteResponses.get(key)?.hierarchy;
    }

    async #loadLocalRoom(room: Room): Promise<FederatedHierarchy> {
        const {events} = this.#dependencies.graph;
        const {preview} = await loadRoomPreview(events, room);
        return {room: {...preview, children_state: await loadChildEvents(events, room, preview)}, children: [], inaccessible_children: []};
    }

    /** Resolves to undefined if no allowed server describes the room. */
    async #fetchRemoteRoom(roomId: string, via: string[]): Promise<FederatedHierarchy | undefined> {
        try {
            return await this.#dependencies.roomFederation.fetchHierarchy(roomId, via.filter(parseServerName));
        } catch (error) {
            if (error instanceof MatrixError) {
                return undefined;
            }
            throw error;
        }
    }
}
