import {EventType} from '@chancery/protocol/events';
import {canSendState, getRequiredLevel, getUserLevel, MODERATOR_LEVEL} from '@chancery/protocol/power_levels';

import {isPlaceholderContent, isTextContent} from './message_content';

import type {PowerLevels} from '@chancery/protocol/power_levels';
import type {MessageItem} from '@typings/timeline';

/** A deleted message, and one that failed to send, can no longer be the target of another event. */
export function canTargetMessage({content, sendStatus}: MessageItem): boolean {
    return content.kind !== 'redacted' && sendStatus.state !== 'failed';
}

export function canSendMessages(levels: PowerLevels, userId: string, isEncrypted: boolean): boolean {
    return getUserLevel(levels, userId) >= getRequiredLevel(levels, isEncrypted ? EventType.Encrypted : EventType.Message, false);
}

export function canPinMessages(levels: PowerLevels, userId: string): boolean {
    return getUserLevel(levels, userId) >= MODERATOR_LEVEL && canSendState(levels, userId, EventType.PinnedEvents);
}

export function getMessagePermissions(levels: PowerLevels, userId: string, message: MessageItem) {
    const {content, isOwn} = message;
    const level = getUserLevel(levels, userId);
    const canSend = (type: string) => level >= getRequiredLevel(levels, type, false);
    const canTarget = canTargetMessage(message);
    return {
        canReact: canTarget && canSend(EventType.Reaction),
        canReply: canTarget,
        canEdit: canTarget && isOwn && isTextContent(content),
        canCopy: !isPlaceholderContent(content),
        canPin: canTarget && canPinMessages(levels, userId),
        canRedact: content.kind !== 'redacted' && canSend(EventType.Redaction) && (isOwn || level >= levels.redact),
    };
}
