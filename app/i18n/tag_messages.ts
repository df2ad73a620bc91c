import {defineMessages} from 'react-intl';

export const TAG_MESSAGES = defineMessages({
    external: {id: 'external_tag.label', defaultMessage: 'External'},
    guest: {id: 'guest_tag.label', defaultMessage: 'Guest'},
});
