import {defineMessages} from 'react-intl';

export const SESSION_MESSAGES = defineMessages({
    linkDevice: {id: 'sessions.link_device', defaultMessage: 'Add a device'},
    thisDevice: {id: 'sessions.this_device', defaultMessage: 'This device'},
    title: {id: 'sessions.title', defaultMessage: 'Sessions'},
});
