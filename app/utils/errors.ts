import {CryptoHostError} from '@chancery/crypto-engine/port';
import {AdminErrcode} from '@chancery/protocol/admin_api';
import {DENIED_SERVER_FIELD, MatrixError} from '@chancery/protocol/errors';
import {GuestErrcode} from '@chancery/protocol/guest_api';
import {SignInErrcode} from '@chancery/protocol/sign_in_api';
import {IdentityChangedError} from '@encryption/errors';

/** The cause of a failure. Views translate it. */
export type ErrorCode =
    | 'unreachable'
    | 'invalid_server_address'
    | 'not_a_homeserver'
    | 'invalid_credentials'
    | 'invalid_password'
    | 'invalid_code'
    | 'new_password_required'
    | 'mail_unavailable'
    | 'provider_unavailable'
    | 'sso_cancelled'
    | 'sso_failed'
    | 'sign_in_denied'
    | 'cancelled'
    | 'different_account'
    | 'account_deactivated'
    | 'account_locked'
    | 'signed_out'
    | 'forbidden'
    | 'guest_access_disabled'
    | 'invitee_joined'
    | 'invitee_banned'
    | 'room_not_federated'
    | 'federation_denied'
    | 'remote_unreachable'
    | 'unsupported_room_version'
    | 'not_found'
    | 'invalid_input'
    | 'too_large'
    | 'rate_limited'
    | 'server_error'
    | 'encryption_unavailable'
    | 'encryption_failed'
    | 'identity_changed'
    | 'not_verifiable'
    | 'invalid_qr_code'
    | 'qr_code_used'
    | 'qr_code_other_server'
    | 'qr_login_ended'
    | 'check_code_mismatch'
    | 'malformed_recovery_key'
    | 'wrong_recovery_key'
    | 'recovery_not_set_up'
    | 'missing_secrets'
    | 'missing_backup_key'
    | 'missing_identity_keys'
    | 'file_too_large'
    | 'file_corrupted'
    | 'file_unreadable'
    | 'image_unreadable'
    | 'upload_interrupted'
    | 'storage_full'
    | 'no_camera'
    | 'share_refused'
    | 'recording_failed'
    | 'audio_in_use'
    | 'audio_unplayable'
    | 'username_taken'
    | 'email_taken'
    | 'last_administrator'
    | 'last_room_admin'
    | 'no_local_power'
    | 'unknown';

export class AppError extends Error {
    readonly code: ErrorCode;

    constructor(code: ErrorCode, message: string, cause?: unknown) {
        super(message, {cause});
        this.name = 'AppError';
        this.code = code;
    }
}

export type ActionResult<Data = void> = {data: Data; error?: undefined} | {data?: undefined; error: AppError};

const CODES_BY_ERRCODE = new Map<string, ErrorCode>([
    ['M_CONNECTION_FAILED', 'remote_unreachable'],
    ['M_FORBIDDEN', 'forbidden'],
    ['M_INCOMPATIBLE_ROOM_VERSION', 'unsupported_room_version'],
    ['M_NOT_FOUND', 'not_found'],
    ['M_THREEPID_IN_USE', 'email_taken'],
    ['M_TOO_LARGE', 'too_large'],
    ['M_UNSUPPORTED_ROOM_VERSION', 'unsupported_room_version'],
    ['M_USER_DEACTIVATED', 'account_deactivated'],
    ['M_USER_IN_USE', 'username_taken'],
    ['M_USER_LOCKED', 'account_locked'],
    [AdminErrcode.LastAdministrator, 'last_administrator'],
    [AdminErrcode.LastRoomAdmin, 'last_room_admin'],
    [AdminErrcode.NoLocalPower, 'no_local_power'],
    [GuestErrcode.AccessDisabled, 'guest_access_disabled'],
    [GuestErrcode.InviteeBanned, 'invitee_banned'],
    [GuestErrcode.InviteeJoined, 'invitee_joined'],
    [SignInErrcode.Denied, 'sign_in_denied'],
    [SignInErrcode.InvalidCode, 'invalid_code'],
    [SignInErrcode.MailUnavailable, 'mail_unavailable'],
    [SignInErrcode.NewPasswordRequired, 'new_password_required'],
    [SignInErrcode.ProviderUnavailable, 'provider_unavailable'],
    [SignInErrcode.SsoCancelled, 'sso_cancelled'],
    [SignInErrcode.SsoFailed, 'sso_failed'],
]);

const CODES_BY_STATUS = new Map<number, ErrorCode>([
    [400, 'invalid_input'],
    [401, 'signed_out'],
    [403, 'forbidden'],
    [404, 'not_found'],
    [413, 'too_large'],
    [429, 'rate_limited'],
]);

function getMatrixErrorCode(error: MatrixError): ErrorCode {
    if (DENIED_SERVER_FIELD in error.fields) {
        return 'federation_denied';
    }
    if ('flows' in error.fields) {
        return 'invalid_credentials';
    }
    return CODES_BY_ERRCODE.get(error.errcode) ?? CODES_BY_STATUS.get(error.status) ?? 'server_error';
}

export function toAppError(error: unknown): AppError {
    if (error instanceof AppError) {
        return error;
    }
    if (error instanceof MatrixError) {
        return new AppError(getMatrixErrorCode(error), error.message, error);
    }
    if (error instanceof IdentityChangedError) {
        return new AppError('identity_changed', error.message, error);
    }
    if (error instanceof CryptoHostError) {
        const code = error.code === 'webassembly_unavailable' ? 'encryption_unavailable' : 'encryption_failed';
        return new AppError(code, error.message, error);
    }
    return new AppError('unknown', error instanceof Error ? error.message : String(error), error);
}
