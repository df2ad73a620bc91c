import {EventType} from '@chancery/protocol/events';
import {RelationType} from '@chancery/protocol/relations';

import {buildEvent} from './sync_fixtures';

import type {ClientEvent} from '@chancery/protocol/events';

export function buildEditContent(eventId: string, body: string) {
    const relation = {rel_type: RelationType.Replace, event_id: eventId};
    return {msgtype: 'm.text', body: `* ${body}`, 'm.new_content': {msgtype: 'm.text', body}, 'm.relates_to': relation};
}

export function buildReplyContent(eventId: string, body: string) {
    return {msgtype: 'm.text', body, 'm.relates_to': {'m.in_reply_to': {event_id: eventId}}};
}

export function buildReactionContent(eventId: string, key: string) {
    return {'m.relates_to': {rel_type: RelationType.Annotation, event_id: eventId, key}};
}

export function buildEdit(target: ClientEvent, body: string, fields?: Partial<ClientEvent>): ClientEvent {
    return buildEvent(EventType.Message, buildEditContent(target.event_id, body), fields);
}

export function buildReply(target: ClientEvent, body: string, fields?: Partial<ClientEvent>): ClientEvent {
    return buildEvent(EventType.Message, buildReplyContent(target.event_id, body), fields);
}

export function buildReaction(target: ClientEvent, key: string, fields?: Partial<ClientEvent>): ClientEvent {
    return buildEvent(EventType.Reaction, buildReactionContent(target.event_id, key), fields);
}

export function buildRedaction(target: ClientEvent): ClientEvent {
    return buildEvent(EventType.Redaction, {redacts: target.event_id});
}
