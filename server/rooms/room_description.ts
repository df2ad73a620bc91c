import {findSuppliedStrippedState} from '#rooms/membership/membership_queries';
import {EventType} from '@chancery/protocol/events';
import {parseJoinRule} from '@chancery/protocol/room_settings';

import {loadStrippedStateEvents, stripStateEvent} from './room_state.ts';

import type {SqlExecutor} from '#database/sql';
import type {MembershipChange} from '#rooms/membership/membership_queries';
import type {EventStore} from './store/event_store.ts';
import type {Room} from './store/room.ts';
import type {JoinRule, JsonObject, StrippedStateEvent} from '@chancery/protocol/events';

export type RoomDescription = {
    name?: string;
    topic?: string;
    avatarUrl?: string;
    canonicalAlias?: string;
    roomType?: string;
    joinRule: JoinRule;
    isEncrypted: boolean;
    createContent: JsonObject;
};

export function describeRoom(state: Array<{type: string; state_key?: string; content: JsonObject}>): RoomDescription {
    const contents = new Map(state.filter((event) => event.state_key === '').map(({type, content}) => [type, content]));
    const getText = (type: string, field: string) => {
        const value = contents.get(type)?.[field];
        return typeof value === 'string' && value !== '' ? value : undefined;
    };
    return {
        name: getText(EventType.Name, 'name'),
        topic: getText(EventType.Topic, 'topic'),
        avatarUrl: getText(EventType.Avatar, 'url'),
        canonicalAlias: getText(EventType.CanonicalAlias, 'alias'),
        roomType: getText(EventType.Create, 'type'),
        joinRule: parseJoinRule(getText(EventType.JoinRules, 'join_rule')),
        isEncrypted: contents.has(EventType.Encryption),
        createContent: contents.get(EventType.Create) ?? {},
    };
}

/** Returns what an invited or knocking user knows of a room: its stripped state at that time, and their own member event. */
export async function loadStrippedState(
    {database, events}: {database: SqlExecutor; events: EventStore},
    room: Room,
    userId: string,
    {position, eventId}: MembershipChange,
): Promise<StrippedStateEvent[]> {
    const memberEvent = eventId === null ? undefined : await events.findEvent(eventId);
    if (!memberEvent) {
        return [];
    }

    const {pdu, order} = memberEvent;
    const suppliedState = order?.position === position ? undefined : await findSuppliedStrippedState(database, userId, position);
    const state = suppliedState ??
        (await loadStrippedStateEvents(events, room, pdu.sender, room.getStateIdAt(position))).map((event) => event.pdu);

    // The timestamp lets every device show when the user was invited.
    const ownEvent = {...stripStateEvent(pdu), origin_server_ts: pdu.origin_server_ts};
    return [...state.filter((event) => event.type !== EventType.Member || event.state_key !== userId).map(stripStateEvent), ownEvent];
}
