import {loadRoomRanges} from '#sync/room_ranges';

import {createStateSelector, WILDCARD} from './required_state.ts';
import {createListFilter, listAvailableRooms} from './room_list.ts';
import {ROOM_SECTIONS} from './types.ts';

import type {RoomRange} from '#sync/types';
import type {RoomConfig} from './request.ts';
import type {ListedRoom} from './sorted_rooms.ts';
import type {CombinedConfig, ROOM_EXTENSIONS, RoomSection, RoomSelection, SentRooms, SlidingContext} from './types.ts';

const MAX_TIMELINE_LIMIT = 100;
const UNSENT_POSITIONS = {events: 0, account_data: 0, receipts: 0, typing: 0};

async function buildLists(context: SlidingContext, rooms: ListedRoom[]): Promise<RoomSelection['lists']> {
    const lists = [...context.request.body.lists ?? []];
    const applyFilter = await createListFilter(context, lists.flatMap(([, {filters}]) => filters ?? []), rooms);
    return new Map(lists.map(([name, {filters, ranges}]) => {
        const matchingRooms = applyFilter(filters ?? {});
        const listRoomIds = ([start, end]: [number, number]) => matchingRooms.slice(start, end + 1).map(({change}) => change.roomId);
        const fullRange: [number, number] = [0, Math.max(matchingRooms.length - 1, 0)];
        const ops = (ranges ?? [fullRange]).map((range) => ({op: 'SYNC' as const, range, room_ids: listRoomIds(range)}));
        return [name, {count: matchingRooms.length, ops}];
    }));
}

/** `scope` is an extension's `lists` or `rooms`, each of which defaults to all. */
function filterByScope(names: string[], scope: string[] | null | undefined): string[] {
    return !scope || scope.includes(WILDCARD) ? names : [...new Set(names).intersection(new Set(scope))];
}

/** Resolves the request's lists and subscriptions to rooms. A subscription to a room that the user may not see is ignored. */
export async function selectRooms(context: SlidingContext): Promise<RoomSelection> {
    const {body, requester} = context.request;
    const rooms = body.lists?.size || body.room_subscriptions?.size ? await listAvailableRooms(context) : [];
    const lists = await buildLists(context, rooms);
    const listRoomIds = (name: string) => [...new Set(lists.get(name)?.ops.flatMap((operation) => operation.room_ids))];

    const configs = new Map<string, CombinedConfig>();
    const addConfig = (config: RoomConfig, roomIds: string[]) => {
        const selector = createStateSelector(config, requester.userId);
        const requestedLimit = Math.min(config.timeline_limit, MAX_TIMELINE_LIMIT);
        for (const roomId of roomIds) {
            const {timelineLimit = 0, selectors = []} = configs.get(roomId) ?? {};
            configs.set(roomId, {timelineLimit: Math.max(timelineLimit, requestedLimit), selectors: [...selectors, selector]});
        }
    };
    body.lists?.forEach((list, name) => addConfig(list, listRoomIds(name)));
    for (const {change: {roomId}} of rooms) {
        const subscription = body.room_subscriptions?.get(roomId);
        if (subscription) {
            addConfig(subscription, [roomId]);
        }
    }

    const listExtensionRoomIds = (name: typeof ROOM_EXTENSIONS[number]) => {
        const extension = body.extensions?.[name];
        if (!extension?.enabled) {
            return [];
        }

        const listedIds = filterByScope([...lists.keys()], extension.lists).flatMap(listRoomIds);
        return [...new Set([...listedIds, ...filterByScope([...configs.keys()], extension.rooms)])];
    };
    const roomIds = {
        events: [...configs.keys()],
        account_data: listExtensionRoomIds('account_data'),
        receipts: listExtensionRoomIds('receipts'),
        typing: listExtensionRoomIds('typing'),
    };
    return {lists, configs, roomIds};
}

function getSentPosition({sentRooms}: SlidingContext, section: RoomSection, roomId: string): number {
    return sentRooms.get(roomId)?.positions[section] ?? 0;
}

/** True if the client had the section up to the request's `pos`. */
export function wasUpToDate(context: SlidingContext, section: RoomSection, roomId: string): boolean {
    const position = getSentPosition(context, section, roomId);
    return position > 0 && position === context.range.since?.position;
}

export function mayHaveUpdates(context: SlidingContext, section: RoomSection, roomId: string): boolean {
    return context.changedRoomIds.has(roomId) || !wasUpToDate(context, section, roomId);
}

/** Each range starts where the connection last received the section of that room. */
export function loadSectionRanges(context: SlidingContext, section: RoomSection, roomIds: string[]): Promise<RoomRange[]> {
    return loadRoomRanges(context.dependencies, context.range, roomIds, (roomId) => getSentPosition(context, section, roomId));
}

/** Returns what the connection has once it has received the response for `selection`. */
export function advanceSentRooms({sentRooms, range}: SlidingContext, {configs, roomIds}: RoomSelection): SentRooms {
    const nextRooms = new Map(sentRooms);
    const scopes = ROOM_SECTIONS.map((section) => ({section, scope: new Set(roomIds[section])}));
    for (const [roomId, {timelineLimit, selectors}] of configs) {
        const positions = {...sentRooms.get(roomId)?.positions ?? UNSENT_POSITIONS};
        for (const {section} of scopes.filter(({scope}) => scope.has(roomId))) {
            positions[section] = range.upTo;
        }
        nextRooms.set(roomId, {timelineLimit, selectorHashes: [...new Set(selectors.map(({hash}) => hash))], positions});
    }
    return nextRooms;
}
