import {EventType} from '@chancery/protocol/events';

import {getStateTuple} from './protocol/pdu.ts';
import {getRedactedEventId} from './protocol/redaction.ts';
import {canSeeEvent} from './visibility.ts';

import type {EventReader, EventsById} from './store/event_store.ts';
import type {Room} from './store/room.ts';
import type {StoredEvent} from './store/stored_event.ts';
import type {Viewer} from './visibility.ts';
import type {ClientEvent, Membership, UnsignedData} from '@chancery/protocol/events';

export type EventAudience = {
    viewer: Viewer;
    deviceId: string;

    /** Sync responses group events by room, and omit `room_id`. */
    includesRoomId: boolean;
};

function getReplacedEventId(room: Room, {pdu, state}: StoredEvent): string | undefined {
    const tuple = getStateTuple(pdu);
    return tuple === undefined || !state ? undefined : room.states.getEntry(state.before, tuple)?.eventId;
}

function toClientEvent({viewer, includesRoomId}: EventAudience, {eventId, roomId, pdu}: StoredEvent, unsigned: UnsignedData): ClientEvent {
    // Clients read the target of a redaction from either field, so both hold the one that the room version authorises.
    const redacts = getRedactedEventId(pdu, viewer.room.head.version);
    return {
        event_id: eventId,
        room_id: includesRoomId ? roomId : undefined,
        type: pdu.type,
        state_key: pdu.state_key,
        sender: pdu.sender,
        origin_server_ts: pdu.origin_server_ts,
        content: pdu.type === EventType.Redaction ? {...pdu.content, redacts} : pdu.content,
        redacts,
        unsigned,
    };
}

/** Clients require a whole event, so a redaction that the viewer may not see takes the sender and timestamp of `target`. */
function formatRedaction(audience: EventAudience, redaction: StoredEvent, target: StoredEvent): ClientEvent {
    if (canSeeEvent(audience.viewer, redaction)) {
        return toClientEvent(audience, redaction, {});
    }

    const redacts = target.eventId;
    const pdu = {...target.pdu, type: EventType.Redaction, state_key: undefined, content: {redacts}, redacts};
    return toClientEvent(audience, {...redaction, pdu}, {});
}

function buildUnsignedData(audience: EventAudience, event: StoredEvent, relatedEvents: EventsById): UnsignedData {
    const redaction = event.redactedBy === undefined ? undefined : relatedEvents.get(event.redactedBy);
    return {age: Date.now() - event.pdu.origin_server_ts, redacted_because: redaction && formatRedaction(audience, redaction, event)};
}

function toTimelineEvent(audience: EventAudience, event: StoredEvent, relatedEvents: EventsById): ClientEvent {
    const {viewer, deviceId} = audience;
    const {pdu, state, transaction} = event;
    const unsigned = buildUnsignedData(audience, event, relatedEvents);
    unsigned['app.chancery.redacted_rel_type'] = event.redactedRelType;
    unsigned.membership = ((state && viewer.getMembership(state.after)) ?? 'leave') as Membership;
    unsigned.transaction_id = transaction?.deviceId === deviceId && pdu.sender === viewer.userId ? transaction.txnId : undefined;

    const replacedId = getReplacedEventId(viewer.room, event);
    if (replacedId !== undefined) {
        unsigned.replaces_state = replacedId;
        unsigned.prev_content = relatedEvents.get(replacedId)?.pdu.content;
    }
    return toClientEvent(audience, event, unsigned);
}

/** Omits `prev_content`, because a viewer may read the state without being allowed to see the history behind it. */
export async function formatStateEvents(reader: EventReader, audience: EventAudience, events: StoredEvent[]): Promise<ClientEvent[]> {
    const redactions = await reader.getEvents(events.map(({redactedBy}) => redactedBy).filter((eventId) => eventId !== undefined));
    return events.map((event) => toClientEvent(audience, event, buildUnsignedData(audience, event, redactions)));
}

/** `events` must be visible to the audience. Redactions that have had no effect are left out, because clients would apply them. */
export async function formatTimelineEvents(reader: EventReader, audience: EventAudience, events: StoredEvent[]): Promise<ClientEvent[]> {
    const {room} = audience.viewer;
    const relatedIds = [];
    for (const event of events) {
        relatedIds.push(event.redactedBy, getReplacedEventId(room, event), getRedactedEventId(event.pdu, room.head.version));
    }
    const relatedEvents = await reader.getEvents(relatedIds.filter((eventId) => eventId !== undefined));

    const isDeliverable = ({pdu}: StoredEvent) => {
        const targetId = getRedactedEventId(pdu, room.head.version);
        return targetId === undefined || relatedEvents.get(targetId)?.redactedBy !== undefined;
    };
    return events.filter(isDeliverable).map((event) => toTimelineEvent(audience, event, relatedEvents));
}
