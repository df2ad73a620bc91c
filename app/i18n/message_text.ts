import type {MessageContent, Person} from '@typings/timeline';
import type {IntlShape} from 'react-intl';

/** Returns a message as plain text, or the placeholder for content that cannot be shown. */
export function formatMessageContent(intl: IntlShape, content: MessageContent, sender: Person): string {
    switch (content.kind) {
        case 'text':
        case 'notice':
            return content.body;
        case 'emote':
            return `* ${sender.displayName} ${content.body}`;
        case 'decrypting':
            return intl.formatMessage({id: 'message.decrypting', defaultMessage: 'Decrypting…'});
        case 'undecryptable':
            return intl.formatMessage({id: 'message.undecryptable', defaultMessage: 'Unable to decrypt — verify this device'});
        case 'redacted':
            return intl.formatMessage({id: 'message.redacted', defaultMessage: 'Message deleted'});
        case 'unsupported':
            return intl.formatMessage({id: 'message.unsupported', defaultMessage: 'Unsupported message'});
    }
}
