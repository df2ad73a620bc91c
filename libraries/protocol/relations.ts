import {isJsonObject, type JsonObject} from './events.ts';
import {parseOpaqueId} from './identifiers.ts';

export const RelationType = {
    Annotation: 'm.annotation',
    Reference: 'm.reference',
    Replace: 'm.replace',
    Thread: 'm.thread',
} as const;

export type Relation = {
    type: string;
    eventId: string;

    /** The emoji of an annotation. */
    key?: string;
};

export function parseRelation(content: JsonObject): Relation | undefined {
    const relatesTo = content['m.relates_to'];
    if (!isJsonObject(relatesTo)) {
        return undefined;
    }

    const type = parseOpaqueId(relatesTo.rel_type);
    const eventId = parseOpaqueId(relatesTo.event_id);
    return type && eventId ? {type, eventId, key: typeof relatesTo.key === 'string' ? relatesTo.key : undefined} : undefined;
}

/** Returns the event that `content` replies to. A thread message that names none replies to the root of its thread. */
export function parseReplyTargetId(content: JsonObject): string | undefined {
    const relatesTo = content['m.relates_to'];
    const inReplyTo = isJsonObject(relatesTo) ? relatesTo['m.in_reply_to'] : undefined;
    if (isJsonObject(inReplyTo)) {
        return parseOpaqueId(inReplyTo.event_id);
    }

    const relation = parseRelation(content);
    return relation?.type === RelationType.Thread ? relation.eventId : undefined;
}
