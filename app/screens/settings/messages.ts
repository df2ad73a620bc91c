import {defineMessages} from 'react-intl';

export const SETTINGS_MESSAGES = defineMessages({
    title: {id: 'settings.title', defaultMessage: 'Settings'},
    general: {id: 'settings.general', defaultMessage: 'General'},
});
