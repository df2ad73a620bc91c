import {COMMON_MESSAGES} from '@i18n/common_messages';
import {getCurrentIntl} from '@i18n/current_intl';
import {formatExcerpt} from '@i18n/message_text';
import {formatInvitation, formatRoomName} from '@i18n/room_text';
import {isPlaceholderContent} from '@utils/message_content';

import {KIND_LABELS} from './messages';

import type {CallAddress} from '@calls/types';
import type {NotificationKind, NotificationLabels, SystemNotification} from '@typings/platform/notifications';
import type {Room} from '@typings/rooms';
import type {MessageContent, Person} from '@typings/timeline';

type NotifiedMessage = {
    eventId: string;
    sender: Person;
    content: MessageContent;
    isMention: boolean;
};

export const RING_ID_PREFIX = 'ring/';

/** A room has at most one notification of each kind. */
export function buildNotificationId(kind: NotificationKind, roomId: string): string {
    return `${kind}/${roomId}`;
}

export function buildRingId({roomId, callId}: CallAddress): string {
    return `${RING_ID_PREFIX}${roomId}/${callId}`;
}

export function buildLabels(): NotificationLabels {
    const intl = getCurrentIntl();
    return {
        message: intl.formatMessage(KIND_LABELS.message),
        mention: intl.formatMessage(KIND_LABELS.mention),
        invite: intl.formatMessage(KIND_LABELS.invite),
        ring: intl.formatMessage(KIND_LABELS.ring),
        answer: intl.formatMessage({id: 'notifications.answer', defaultMessage: 'Answer'}),
        decline: intl.formatMessage({id: 'notifications.decline', defaultMessage: 'Decline'}),
    };
}

function formatMessageText(message: NotifiedMessage, showsMessageText: boolean): string {
    const intl = getCurrentIntl();
    if (message.content.kind === 'call' && message.content.callKind !== 'group') {
        return intl.formatMessage({id: 'notifications.missed_call', defaultMessage: 'Missed call'});
    }
    if (showsMessageText && !isPlaceholderContent(message.content)) {
        return formatExcerpt(intl, message);
    }
    return message.isMention ?
            intl.formatMessage({id: 'notifications.new_mention', defaultMessage: 'Mentioned you'}) :
            intl.formatMessage({id: 'notifications.new_message', defaultMessage: 'New message'});
}

export function buildMessageNotification(room: Room, message: NotifiedMessage, showsMessageText: boolean): SystemNotification {
    const intl = getCurrentIntl();
    const {roomId} = room;
    const kind = message.isMention ? 'mention' : 'message';
    const title = formatRoomName(intl, room);
    const name = message.sender.displayName;
    const text = formatMessageText(message, showsMessageText);
    return {
        id: buildNotificationId(kind, roomId),
        kind,
        title,
        body: title === name ? text : intl.formatMessage({id: 'notifications.message', defaultMessage: '{name}: {text}'}, {name, text}),
        target: message.isMention ? {roomId, eventId: message.eventId} : {roomId},
    };
}

export function buildInviteNotification(room: Room): SystemNotification {
    const intl = getCurrentIntl();
    return {
        id: buildNotificationId('invite', room.roomId),
        kind: 'invite',
        title: formatRoomName(intl, room),
        body: formatInvitation(intl, room),
        target: {roomId: room.roomId},
    };
}

export function buildRingNotification({roomId, callId}: CallAddress, caller: Person | undefined): SystemNotification {
    const intl = getCurrentIntl();
    return {
        id: buildRingId({roomId, callId}),
        kind: 'ring',
        title: caller?.displayName ?? intl.formatMessage(COMMON_MESSAGES.appName),
        body: intl.formatMessage({id: 'notifications.incoming_call', defaultMessage: 'Incoming call'}),
        target: {roomId, callId},
    };
}
