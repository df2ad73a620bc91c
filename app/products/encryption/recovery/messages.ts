import {defineMessages} from 'react-intl';

export const RECOVERY_MESSAGES = defineMessages({
    recoveryKey: {id: 'recovery.recovery_key', defaultMessage: 'Recovery key'},
    enterKey: {id: 'recovery.enter_key', defaultMessage: 'Enter recovery key'},
    setUpKey: {id: 'recovery.set_up_key', defaultMessage: 'Set up recovery key'},
    changeKey: {id: 'recovery.change_key', defaultMessage: 'Change recovery key'},
    resetIdentity: {id: 'recovery.reset_identity', defaultMessage: 'Reset identity'},
});
