import {BlockedAddressError} from '#network/http_client';

import type {PartnerErrorKind} from '@chancery/protocol/policy_api';

/** Matches Node's codes for a failed certificate check, such as `CERT_HAS_EXPIRED` and `UNABLE_TO_VERIFY_LEAF_SIGNATURE`. */
const CERTIFICATE_CODE_PATTERN = /CERT|LEAF_SIGNATURE/;

export function classifyConnectionError(error: unknown): PartnerErrorKind {
    if (error instanceof BlockedAddressError) {
        return 'blocked_address';
    }
    const code = error instanceof Error && 'code' in error ? String(error.code) : '';
    if (code === 'ENOTFOUND') {
        return 'unknown_host';
    }
    return CERTIFICATE_CODE_PATTERN.test(code) ? 'certificate' : 'unreachable';
}

export function classifyRefusal(status: number): PartnerErrorKind {
    if (status === 401) {
        return 'unauthorized';
    }
    if (status === 403) {
        return 'forbidden';
    }
    return status >= 500 || status === 429 ? 'outage' : 'refused';
}
