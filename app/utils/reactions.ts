import {EventType} from '@chancery/protocol/events';
import {parseRelation, RelationType} from '@chancery/protocol/relations';

import {replaceLoneSurrogates} from './untrusted_text';

import type {Reaction, RelatedEvent} from '@typings/timeline';

const MAX_KEY_LENGTH = 64;

/** Apps differ in whether they append the emoji variation selector. */
export function normalizeEmoji(emoji: string): string {
    return emoji.replaceAll('\ufe0f', '');
}

export function parseReactionKey({type, content}: RelatedEvent): string | undefined {
    const relation = parseRelation(content);
    const key = type === EventType.Reaction && relation?.type === RelationType.Annotation ? relation.key : undefined;
    return key && key.length <= MAX_KEY_LENGTH ? replaceLoneSurrogates(key) : undefined;
}

/** Counts each person once for each emoji. The emojis are in the order of their first use. */
export function aggregateReactions(userId: string, relatedEvents: RelatedEvent[]): Reaction[] {
    const reactions = new Map<string, Reaction>();
    for (const event of relatedEvents) {
        const emoji = parseReactionKey(event);
        if (emoji !== undefined) {
            const reaction = reactions.get(normalizeEmoji(emoji)) ?? {emoji, senders: [], isOwn: false};
            if (!reaction.senders.some((sender) => sender.userId === event.sender.userId)) {
                reaction.senders.push(event.sender);
            }
            reaction.isOwn ||= event.sender.userId === userId;
            reactions.set(normalizeEmoji(emoji), reaction);
        }
    }
    return [...reactions.values()];
}
