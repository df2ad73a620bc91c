import {defineMessages} from 'react-intl';

export const ACTION_MESSAGES = defineMessages({
    menu: {id: 'message_actions.menu', defaultMessage: 'Message options'},
    react: {id: 'message_actions.react', defaultMessage: 'React'},
    reply: {id: 'message_actions.reply', defaultMessage: 'Reply'},
    edit: {id: 'message_actions.edit', defaultMessage: 'Edit'},
    copy: {id: 'message_actions.copy', defaultMessage: 'Copy'},
    pin: {id: 'message_actions.pin', defaultMessage: 'Pin'},
    unpin: {id: 'message_actions.unpin', defaultMessage: 'Unpin'},
    reactions: {id: 'message_actions.reactions', defaultMessage: 'Who reacted'},
    redact: {id: 'message_actions.redact', defaultMessage: 'Redact'},
});
