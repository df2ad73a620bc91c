import {EventType, type BasicEvent} from './events.ts';

export const VERIFICATION_TYPE_PREFIX = 'm.key.verification.';

/** The type of a to-device request, and the `msgtype` of a request in a room. */
export const VERIFICATION_REQUEST_TYPE = 'm.key.verification.request';
export const VERIFICATION_READY_TYPE = 'm.key.verification.ready';

export function isRoomVerificationRequest({type, content}: BasicEvent): boolean {
    return type === EventType.Message && content.msgtype === VERIFICATION_REQUEST_TYPE;
}
