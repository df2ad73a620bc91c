import {EventType, isJsonObject} from '@chancery/protocol/events';
import {RelationType} from '@chancery/protocol/relations';
import {parseContent} from '@database/rows';
import {parseMessageContent} from '@utils/message_content';

import type {EventRow} from '@database/rows';
import type {MessageContent, RelatedEvent} from '@typings/timeline';

export type ContentColumns = Pick<
    EventRow,
    'sender' | 'type' | 'content' | 'is_encrypted' | 'is_redacted' | 'needs_decryption' | 'decryption_failure'
>;

type EffectiveContent = {
    content: MessageContent;

    /** The edit that supplied `content`. */
    edit?: RelatedEvent;
};

export function isQueuedRedaction(event: RelatedEvent): boolean {
    return event.isQueued && event.type === EventType.Redaction;
}

/** An edit counts only from the original's sender, and for an encrypted original only if it is encrypted too. */
function isAuthorisedEdit(original: ContentColumns, event: RelatedEvent): boolean {
    return event.relationType === RelationType.Replace &&
        event.type === original.type &&
        event.sender.userId === original.sender &&
        (event.isEncrypted || !original.is_encrypted);
}

function findLatestEdit(original: ContentColumns, relatedEvents: RelatedEvent[]): EffectiveContent | undefined {
    for (const edit of relatedEvents.filter((event) => isAuthorisedEdit(original, event)).reverse()) {
        const newContent = edit.content['m.new_content'];
        const content = parseMessageContent(edit.type, isJsonObject(newContent) ? newContent : {});
        if (content.kind !== 'unsupported') {
            return {content, edit};
        }
    }
    return undefined;
}

/** Decides what a message says, for the timeline, quotes, pins, previews and search. `relatedEvents` are from `readRelatedEvents`. */
export function getEffectiveContent(row: ContentColumns, relatedEvents: RelatedEvent[] = []): EffectiveContent {
    if (row.is_redacted || relatedEvents.some(isQueuedRedaction)) {
        return {content: {kind: 'redacted'}};
    }
    if (row.decryption_failure) {
        return {content: {kind: 'undecryptable', cause: row.decryption_failure}};
    }
    if (row.type === EventType.Encrypted && row.needs_decryption) {
        return {content: {kind: 'decrypting'}};
    }
    return findLatestEdit(row, relatedEvents) ?? {content: parseMessageContent(row.type, parseContent(row.content))};
}
