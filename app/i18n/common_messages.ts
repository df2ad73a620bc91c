import {defineMessages} from 'react-intl';

export const COMMON_MESSAGES = defineMessages({
    appName: {id: 'common.app_name', defaultMessage: 'Chancery'},
    cancel: {id: 'common.cancel', defaultMessage: 'Cancel'},
    close: {id: 'common.close', defaultMessage: 'Close'},
    retry: {id: 'common.retry', defaultMessage: 'Retry'},
    signOut: {id: 'common.sign_out', defaultMessage: 'Sign out'},
});
