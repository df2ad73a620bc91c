import {z} from 'zod';

import {CLIENT_API_PATH, parseResponse} from '@client/http';
import {createLenientArraySchema, stateEventSchema, timelineEventSchema} from '@client/schemas';

import {getRoomPath} from './rooms';

import type {RestClient} from './client';
import type {HistoryPage} from './rooms';
import type {ContextPage} from '@typings/timeline';

/** `events` are oldest first. */
export type EventSequence = Pick<HistoryPage, 'events' | 'members'> & Omit<ContextPage, 'eventIds'>;
export type PagingDirection = 'older' | 'newer';

const RELATIONS_PAGE_SIZE = 500;
const MEMBERS_FILTER = encodeURIComponent(JSON.stringify({lazy_load_members: true}));

const eventsSchema = createLenientArraySchema(timelineEventSchema);
const stateSchema = createLenientArraySchema(stateEventSchema);
const tokenSchema = z.string().optional();
const relationsSchema = z.object({chunk: eventsSchema, next_batch: tokenSchema});
const messagesSchema = z.object({chunk: eventsSchema, state: stateSchema, end: tokenSchema});
const contextSchema = z.object({
    event: timelineEventSchema,
    events_before: eventsSchema,
    events_after: eventsSchema,
    state: stateSchema,
    start: tokenSchema,
    end: tokenSchema,
});

/** Fetches an event, up to `limit` events around it, and their senders. */
export async function getEventContext(client: RestClient, roomId: string, eventId: string, limit: number): Promise<EventSequence> {
    const path = `${CLIENT_API_PATH}${getRoomPath(roomId)}/context/${encodeURIComponent(eventId)}?limit=${limit}&filter=${MEMBERS_FILTER}`;
    const context = parseResponse(contextSchema, await client.request('GET', path));
    return {
        events: [...context.events_before.reverse(), context.event, ...context.events_after],
        members: context.state,
        olderToken: context.start,
        newerToken: context.end,
    };
}

export async function getAdjacentEvents(client: RestClient, roomId: string, token: string, direction: PagingDirection, limit: number) {
    const query = `dir=${direction === 'older' ? 'b' : 'f'}&from=${encodeURIComponent(token)}&limit=${limit}&filter=${MEMBERS_FILTER}`;
    const body = await client.request('GET', `${CLIENT_API_PATH}${getRoomPath(roomId)}/messages?${query}`);
    const {chunk, state: members, end} = parseResponse(messagesSchema, body);
    const nextToken = end === token ? undefined : end;
    return direction === 'older' ?
            {events: chunk.reverse(), members, olderToken: nextToken, newerToken: token} :
            {events: chunk, members, olderToken: token, newerToken: nextToken};
}

export async function getRelationsPage(client: RestClient, roomId: string, eventId: string, token?: string) {
    const query = `limit=${RELATIONS_PAGE_SIZE}${token === undefined ? '' : `&from=${encodeURIComponent(token)}`}`;
    const body = await client.request('GET', `/_matrix/client/v1${getRoomPath(roomId)}/relations/${encodeURIComponent(eventId)}?${query}`);
    const {chunk, next_batch: nextToken} = parseResponse(relationsSchema, body);
    return {events: chunk, nextToken: nextToken === token ? undefined : nextToken};
}
