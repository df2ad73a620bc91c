import {expect, it} from 'vitest';

import {V3} from '@test/server/http_client';

import {findViolation} from './response_validator.ts';

const WHOAMI = {method: 'GET', path: `${V3}/account/whoami`, status: 200};

it('accepts a conforming response', () => {
    expect(findViolation({...WHOAMI, body: {user_id: '@ada:chancery.test'}})).toBeUndefined();
});

it.each([
    ['a missing field', {body: {}}, 'user_id'],
    ['an error without a code', {status: 403, body: {error: 'Forbidden'}}, 'errcode'],
    ['an unspecified success status', {status: 201, body: {}}, 'status'],
    ['a fault behind a reference', {path: `${V3}/rooms/!room/messages`, body: {start: 's', chunk: [{}]}}, 'chunk/0'],
    ['a federation response', {path: '/_matrix/federation/v1/openid/userinfo', body: {}}, 'sub'],
])('reports %s', (_description, response, expected) => {
    expect(findViolation({...WHOAMI, ...response})).toContain(expected);
});
