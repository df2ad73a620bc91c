import {expect, it} from 'vitest';

import {setUpAdminTests} from '@test/administration/admin_fixture';
import {deactivateUser} from '@test/administration/admin_requests';
import {matchError, V3} from '@test/server/http_client';

import type {TestUser} from '@test/server/test_user';

const USERINFO_PATH = '/_matrix/federation/v1/openid/userinfo';

setUpAdminTests();

async function createTokenQuery(user: TestUser) {
    return {access_token: (await user.post(`${V3}/user/${user.userId}/openid/request_token`)).access_token};
}

it('identifies its user to a third party', async ({server, alice}) => {
    expect(await server.get(USERINFO_PATH, await createTokenQuery(alice))).toEqual({sub: alice.userId});
});

it('is not an access token', async ({server, alice}) => {
    const query = await createTokenQuery(alice);

    expect(await server.request('GET', `${V3}/account/whoami`, {query})).toMatchObject(matchError(401, 'M_UNKNOWN_TOKEN'));
});

it.for([
    ['a logout', ({alice}) => alice.post(`${V3}/logout`)],
    ['a deactivation', ({admin, alice}) => deactivateUser(admin, alice)],
    ['a lock', ({server, alice}) => server.services.database.query('UPDATE users SET locked_ts = 1 WHERE user_id = $1', [alice.userId])],
    ['its expiry', ({server}) => server.services.database.query('UPDATE openid_tokens SET expires_ts = expires_ts - 3600000')],
])('is refused after %s', async ([, invalidateToken], {server, admin, alice}) => {
    const query = await createTokenQuery(alice);
    await invalidateToken({server, admin, alice});

    expect(await server.request('GET', USERINFO_PATH, {query})).toMatchObject(matchError(401, 'M_UNKNOWN_TOKEN'));
});
