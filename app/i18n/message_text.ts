import {CALL_KINDS} from '@calls/messages';
import {formatAttachmentSummary} from '@files/messages';
import {getPlainText} from '@utils/markup/plain_text';

import type {MessageContent, MissingKeyReason, Person} from '@typings/timeline';
import type {IntlShape} from 'react-intl';

function formatUndecryptable(intl: IntlShape, reason: MissingKeyReason | undefined): string {
    switch (reason?.kind) {
        case 'awaiting_backup':
            return intl.formatMessage({id: 'message.awaiting_backup', defaultMessage: 'Waiting for your message backup…'});
        case 'awaiting_own_device':
            return intl.formatMessage({id: 'message.awaiting_own_device', defaultMessage: 'Waiting for your other device to back up this message'});
        case 'awaiting_person':
            return intl.formatMessage({id: 'message.awaiting_person', defaultMessage: 'Waiting for {name} to come online and share this message'}, {name: reason.person.displayName});
        case 'before_join':
            return intl.formatMessage({id: 'message.before_join', defaultMessage: 'Sent before you joined, and not shared with you'});
        case 'before_identity_reset':
            return intl.formatMessage({id: 'message.before_identity_reset', defaultMessage: 'Sent before you reset your identity'});
        case undefined:
            return intl.formatMessage({id: 'message.undecryptable', defaultMessage: 'Unable to decrypt — verify this device'});
    }
}

/** Returns a message as plain text, or the placeholder for content that cannot be shown. */
export function formatMessageContent(intl: IntlShape, content: MessageContent, sender: Person): string {
    switch (content.kind) {
        case 'text':
        case 'notice':
            return getPlainText(content.body, content.html);
        case 'emote':
            return `* ${sender.displayName} ${getPlainText(content.body, content.html)}`;
        case 'poll':
            return intl.formatMessage({id: 'message.poll', defaultMessage: 'Poll: {question}'}, {question: content.poll.question});
        case 'call':
            return intl.formatMessage(CALL_KINDS[content.callKind]);
        case 'attachment':
            return formatAttachmentSummary(intl, content.attachment);
        case 'voice':
            return intl.formatMessage({id: 'message.voice', defaultMessage: 'Voice message'});
        case 'sticker':
            return intl.formatMessage({id: 'message.sticker', defaultMessage: 'Sticker: {description}'}, {description: content.description});
        case 'location':
            return intl.formatMessage({id: 'message.location', defaultMessage: 'Location: {coordinates}'}, {coordinates: `${content.latitude.toFixed(5)}, ${content.longitude.toFixed(5)}`});
        case 'decrypting':
            return intl.formatMessage({id: 'message.decrypting', defaultMessage: 'Decrypting…'});
        case 'undecryptable':
            return formatUndecryptable(intl, content.reason);
        case 'redacted':
            return intl.formatMessage({id: 'message.redacted', defaultMessage: 'Message deleted'});
        case 'unsupported':
            return intl.formatMessage({id: 'message.unsupported', defaultMessage: 'Unsupported message'});
    }
}

const MAX_EXCERPT_LENGTH = 300;

/** Returns the start of a quoted or pinned message as one line, or says why there is none. */
export function formatExcerpt(intl: IntlShape, message: {content: MessageContent; sender: Person} | undefined, isLoading = false): string {
    if (message) {
        return formatMessageContent(intl, message.content, message.sender).slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
    }
    return isLoading ?
            intl.formatMessage({id: 'message.loading', defaultMessage: 'Loading message…'}) :
            intl.formatMessage({id: 'message.unavailable', defaultMessage: 'Message not available'});
}
