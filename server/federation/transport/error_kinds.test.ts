import {expect, test} from 'vitest';

import {BlockedAddressError} from '#network/http_client';

import {classifyConnectionError, classifyRefusal} from './error_kinds.ts';

test.each([
    ['ENOTFOUND', 'unknown_host'],
    ['CERT_HAS_EXPIRED', 'certificate'],
    ['ERR_TLS_CERT_ALTNAME_INVALID', 'certificate'],
    ['UNABLE_TO_VERIFY_LEAF_SIGNATURE', 'certificate'],
    ['ECONNREFUSED', 'unreachable'],
])('classifies the error code %s as %s', (code, expected) => {
    expect(classifyConnectionError(Object.assign(new Error(code), {code}))).toBe(expected);
});

test('classifies a refusal by the address guard', () => {
    expect(classifyConnectionError(new BlockedAddressError('partner.test'))).toBe('blocked_address');
});

test.each([
    [400, 'refused'],
    [401, 'unauthorized'],
    [403, 'forbidden'],
    [429, 'outage'],
    [502, 'outage'],
])('classifies HTTP %i as %s', (status, expected) => {
    expect(classifyRefusal(status)).toBe(expected);
});
