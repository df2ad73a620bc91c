import {defineMessages} from 'react-intl';

export const SIGN_IN_MESSAGES = defineMessages({
    password: {id: 'sign_in.password', defaultMessage: 'Password'},
    missingPassword: {id: 'sign_in.password.invalid', defaultMessage: 'Enter your password.'},
    submit: {id: 'sign_in.submit', defaultMessage: 'Sign in'},
    back: {id: 'sign_in.back', defaultMessage: 'Back to sign-in'},
    sendCode: {id: 'sign_in.send_code', defaultMessage: 'Send me a code'},
    sendNewCode: {id: 'sign_in.send_new_code', defaultMessage: 'Send a new code'},
    useQrCode: {id: 'sign_in.use_qr_code', defaultMessage: 'Sign in with a QR code'},
    changePassword: {id: 'change_password.title', defaultMessage: 'Change password'},
});
