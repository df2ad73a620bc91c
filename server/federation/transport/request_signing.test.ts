import {expect, test} from 'vitest';

import {parseAuthorizationHeader} from './request_signing.ts';

test.each([
    'X-Matrix origin="a.test:8448",key="ed25519:1",sig="AB+/"',
    'X-Matrix origin=a.test:8448,key=ed25519:1,sig="AB+/"',
    'x-matrix  SIG="A\\B+/" ,\tunknown="origin=b.test,", Key="ed25519:1", Origin="a.test:8448"',
])('parses %s', (header) => {
    expect(parseAuthorizationHeader(header)).toEqual({origin: 'a.test:8448', keyId: 'ed25519:1', signature: 'AB+/'});
});

test.each([
    '',
    'Bearer token',
    'X-Matrix origin="a.test",key="ed25519:1"',
    'X-Matrix origin="a.test,key=k,sig=s',
])('refuses "%s"', (header) => {
    expect(parseAuthorizationHeader(header)).toBeUndefined();
});
