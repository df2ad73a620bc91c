import {z} from 'zod';

import {tokenParameterSchema} from '#api/query_schemas';
import {CLIENT_V3, defineRoute} from '#api/route';
import {searchCriteriaSchema} from '#rooms/history/room_search';
import {EventType} from '@chancery/protocol/events';

import {readText} from './room_membership.ts';

import type {DeviceAddress} from '#accounts/session';
import type {SearchMatch} from '#rooms/history/room_search';
import type {RoomServices} from '#rooms/room_services';
import type {ClientEvent} from '@chancery/protocol/events';

const DEFAULT_CONTEXT_SIZE = 5;
const MAX_CONTEXT_SIZE = 20;

const contextSizeSchema = z.int().min(0).transform((size) => Math.min(size, MAX_CONTEXT_SIZE)).default(DEFAULT_CONTEXT_SIZE);

const roomEventsSchema = searchCriteriaSchema.extend({
    event_context: z.object({
        before_limit: contextSizeSchema,
        after_limit: contextSizeSchema,
        include_profile: z.boolean().optional(),
    }).optional(),
    include_state: z.boolean().optional(),
    groupings: z.object({group_by: z.array(z.object({key: z.enum(['room_id', 'sender'])})).default([])}).optional(),
});

type RoomEventsRequest = z.infer<typeof roomEventsSchema>;

function formatProfiles(state: ClientEvent[]) {
    return Object.fromEntries(state.filter(({type}) => type === EventType.Member).map(({state_key: userId = '', content}) => (
        [userId, {displayname: readText(content.displayname), avatar_url: readText(content.avatar_url)}]
    )));
}

function groupEvents(events: ClientEvent[], key: 'room_id' | 'sender') {
    return Object.fromEntries([...Map.groupBy(events, (event) => event[key] ?? '')].map(([value, group], order) => (
        [value, {order, results: group.map((event) => event.event_id)}]
    )));
}

async function loadResult(rooms: RoomServices, requester: DeviceAddress, match: SearchMatch, options: RoomEventsRequest['event_context']) {
    const {roomId, eventId, rank} = match;
    if (!options) {
        return {rank, result: await rooms.reader.getEvent(requester, roomId, eventId)};
    }

    const query = {roomId, eventId, beforeLimit: options.before_limit, afterLimit: options.after_limit, filter: {lazy_load_members: true}};
    const {event, state, ...context} = await rooms.context.getContext(requester, query);
    return {rank, result: event, context: {...context, profile_info: options.include_profile ? formatProfiles(state) : undefined}};
}

async function loadRoomStates({reader}: RoomServices, requester: DeviceAddress, matches: SearchMatch[]) {
    const states = new Map<string, ClientEvent[]>();
    for (const roomId of new Set(matches.map((match) => match.roomId))) {
        states.set(roomId, await reader.listState(requester, roomId));
    }
    return Object.fromEntries(states);
}

async function searchRoomEvents(rooms: RoomServices, requester: DeviceAddress, request: RoomEventsRequest, token: string | undefined) {
    const {matches, count, nextToken} = await rooms.search.getPage(requester, request, token);
    const results = [];
    for (const match of matches) {
        results.push(await loadResult(rooms, requester, match, request.event_context));
    }

    const events = results.map(({result}) => result);
    return {
        count,
        results,
        highlights: request.search_term.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [],
        state: request.include_state ? await loadRoomStates(rooms, requester, matches) : undefined,
        groups: request.groupings && Object.fromEntries(request.groupings.group_by.map(({key}) => [key, groupEvents(events, key)])),
        next_batch: nextToken,
    };
}

export const ROOM_SEARCH_ROUTES = [
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/search`,
        auth: 'user',
        rateLimit: 'historyScan',
        query: z.object({next_batch: tokenParameterSchema}),
        body: z.object({search_categories: z.object({room_events: roomEventsSchema.optional()})}),
        async handler({services, session, query, body: {search_categories: {room_events: request}}}) {
            const roomEvents = request && await searchRoomEvents(services.rooms, session, request, query.next_batch);
            return {search_categories: {room_events: roomEvents}};
        },
    }),
];
