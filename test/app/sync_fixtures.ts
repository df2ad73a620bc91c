import {EventType} from '@chancery/protocol/events';

import type {ScriptedUpdate} from './scripted_socket_server';
import type {ClientEvent, JsonObject} from '@chancery/protocol/events';
import type {JoinedRoomUpdate} from '@chancery/protocol/sync';

export const OWN_USER_ID = '@ada:example.test';
export const OTHER_USER_ID = '@ben:example.test';
export const ROOM_ID = '!room';

let eventCount = 0;

/** Each event gets a new ID and a later timestamp than the one before. */
export function buildEvent(type: string, content: JsonObject, fields: Partial<ClientEvent> = {}): ClientEvent {
    eventCount += 1;
    return {type, content, event_id: `$event${eventCount}`, sender: OTHER_USER_ID, origin_server_ts: eventCount, ...fields};
}

export function buildText(body: string, fields?: Partial<ClientEvent>): ClientEvent {
    return buildEvent(EventType.Message, {msgtype: 'm.text', body}, fields);
}

export function buildState(type: string, content: JsonObject): ClientEvent {
    return buildEvent(type, content, {state_key: ''});
}

export function buildMember(userId: string, displayname: unknown, membership = 'join'): ClientEvent {
    return buildEvent(EventType.Member, {membership, displayname}, {sender: userId, state_key: userId});
}

export function buildRoomUpdate(events: ClientEvent[], room: JoinedRoomUpdate = {}, roomId = ROOM_ID): ScriptedUpdate {
    const stateEvents = events.filter((event) => event?.state_key !== undefined);
    return {rooms: {join: {[roomId]: {timeline: {events}, state_after: {events: stateEvents}, ...room}}}};
}

export function buildLimitedUpdate(events: ClientEvent[], historyToken: string): ScriptedUpdate {
    return buildRoomUpdate(events, {timeline: {events, limited: true, prev_batch: historyToken}});
}
