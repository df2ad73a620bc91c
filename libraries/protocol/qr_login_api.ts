// The rendezvous through which two devices exchange the encrypted messages of a QR login.
//
// The devices open an ECIES channel, and the person enters the new device's check code on the signed-in one. That device obtains a
// login token, and sends it with the cross-signing keys and the backup key. The approval is signed with the master key, so that a
// stolen access token is not enough. The new session inherits the approver's expiry, so that a chain of approvals extends nothing.

import * as z from 'zod';

export const QR_LOGIN_PATH = '/qr-logins';

/** Applies to the codes of verifications too. */
export const QR_CODE_LIFETIME_MS = 300_000;

export const MAX_RENDEZVOUS_MESSAGES = 3;
export const MAX_RENDEZVOUS_MESSAGE_LENGTH = 4_096;
export const CHECK_CODE_LENGTH = 2;

export const rendezvousIdSchema = z.uuid();
export const rendezvousMessageSchema = z.string().max(MAX_RENDEZVOUS_MESSAGE_LENGTH).regex(/^[!-~]+$/);
export const checkCodeSchema = z.string().trim().length(CHECK_CODE_LENGTH).regex(/^\d+$/);

/** What the approving device signs with the account's master key. The keys are in canonical order. */
export function buildApprovalStatement(rendezvousId: string, deviceId: string) {
    return {device_id: deviceId, purpose: 'app.chancery.qr_login', rendezvous_id: rendezvousId};
}
