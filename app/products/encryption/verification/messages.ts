import {defineMessages} from 'react-intl';

export const VERIFICATION_MESSAGES = defineMessages({
    compareEmoji: {id: 'verification.compare_emoji', defaultMessage: 'Compare emoji'},
    done: {id: 'verification.done', defaultMessage: 'Done'},
    enterRecoveryKey: {id: 'verification.enter_recovery_key', defaultMessage: 'Enter recovery key'},
    scanCode: {id: 'verification.scan_code', defaultMessage: 'Scan a QR code'},
    scanInstruction: {id: 'verification.scan_instruction', defaultMessage: 'Point the camera at the QR code on the other device.'},
    showCode: {id: 'verification.show_code', defaultMessage: 'Show a QR code'},
    unverified: {id: 'verification.unverified', defaultMessage: 'Unverified'},
    verified: {id: 'verification.verified', defaultMessage: 'Verified'},
    verify: {id: 'verification.verify', defaultMessage: 'Verify'},
});
