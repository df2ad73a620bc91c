import {describe, expect, it, onTestFinished, vi} from 'vitest';

import {setUpAdminTests} from '@test/administration/admin_fixture';
import {deactivateUser} from '@test/administration/admin_requests';
import {createGuest} from '@test/organisation/guests';
import {findTablesContaining} from '@test/server/database_search';
import {HttpClient, matchError, V3} from '@test/server/http_client';

import type {TestServer} from '@test/server/test_server';

const MINUTE_MS = 60_000;
const SOFT_LOGOUT = {status: 401, body: {errcode: 'M_UNKNOWN_TOKEN', soft_logout: true}};
const HARD_LOGOUT = {status: 401, body: {errcode: 'M_UNKNOWN_TOKEN', soft_logout: false}};

setUpAdminTests({environment: {CHANCERY_SESSION_LIFETIME_HOURS: '1'}});

async function signIn(server: TestServer, {userId}: {userId: string}) {
    const {renewal, ...credentials} = await server.services.logins.issueCredentials({userId, clientAddress: '', isRefreshable: true});
    return {...credentials, refreshToken: renewal.refreshToken};
}

function requestRefresh(server: TestServer, refreshToken: string) {
    return server.request('POST', `${V3}/refresh`, {body: {refresh_token: refreshToken}});
}

function requestIdentity(server: TestServer, accessToken: string) {
    return new HttpClient(server.url, accessToken).request('GET', `${V3}/account/whoami`);
}

function advanceClock(minuteCount: number): void {
    vi.setSystemTime(Date.now() + (minuteCount * MINUTE_MS));
    onTestFinished(() => void vi.useRealTimers());
}

describe('a refreshable access token', () => {
    it('expires after 15 minutes', async ({server, alice}) => {
        const {accessToken} = await signIn(server, alice);
        advanceClock(15);

        expect(await requestIdentity(server, accessToken)).toMatchObject(SOFT_LOGOUT);
    });

    it('is renewed for the same device after its expiry', async ({server, alice}) => {
        const {refreshToken, deviceId} = await signIn(server, alice);
        advanceClock(20);
        const {body} = await requestRefresh(server, refreshToken);

        expect((await requestIdentity(server, body.access_token)).body.device_id).toBe(deviceId);
    });

    it('keeps its own expiry after a refresh', async ({server, alice}) => {
        const {accessToken, refreshToken} = await signIn(server, alice);
        advanceClock(10);
        await requestRefresh(server, refreshToken);
        expect((await requestIdentity(server, accessToken)).status).toBe(200);

        advanceClock(5);
        expect(await requestIdentity(server, accessToken)).toMatchObject(SOFT_LOGOUT);
    });

    it('is revoked together with its replacement by another login of its device', async ({server, alice}) => {
        const {userId, deviceId, accessToken, refreshToken} = await signIn(server, alice);
        await requestRefresh(server, refreshToken);
        await server.services.logins.issueCredentials({userId, deviceId, clientAddress: ''});

        expect(await requestIdentity(server, accessToken)).toMatchObject(HARD_LOGOUT);
    });

    it('expires no later than the session', async ({server, alice}) => {
        const {refreshToken} = await signIn(server, alice);
        advanceClock(58);

        expect((await requestRefresh(server, refreshToken)).body.expires_in_ms).toBeLessThanOrEqual(2 * MINUTE_MS);
    });
});

describe('a refresh token', () => {
    it('can be used again after a lost response', async ({server, alice}) => {
        const {refreshToken} = await signIn(server, alice);
        await requestRefresh(server, refreshToken);

        expect((await requestRefresh(server, refreshToken)).status).toBe(200);
    });

    it.for([['access_token', requestIdentity], ['refresh_token', requestRefresh]])(
        'is revoked by the use of the new %s',
        async ([field, sendToken], {server, alice}) => {
            const {refreshToken} = await signIn(server, alice);
            await sendToken(server, (await requestRefresh(server, refreshToken)).body[field]);

            expect(await requestRefresh(server, refreshToken)).toMatchObject(HARD_LOGOUT);
        },
    );

    it('does not extend the session lifetime', async ({server, alice}) => {
        const {refreshToken} = await signIn(server, alice);
        advanceClock(50);
        const {body} = await requestRefresh(server, refreshToken);
        advanceClock(10);

        expect(await requestRefresh(server, body.refresh_token)).toMatchObject(SOFT_LOGOUT);
    });

    it('is refused after a logout', async ({server, alice}) => {
        const {accessToken, refreshToken} = await signIn(server, alice);
        await new HttpClient(server.url, accessToken).post(`${V3}/logout`);

        expect(await requestRefresh(server, refreshToken)).toMatchObject(HARD_LOGOUT);
    });

    it('is refused after another login of its device', async ({server, alice}) => {
        const {userId, deviceId, refreshToken} = await signIn(server, alice);
        await server.services.logins.issueCredentials({userId, deviceId, clientAddress: ''});

        expect(await requestRefresh(server, refreshToken)).toMatchObject(HARD_LOGOUT);
    });

    it('is refused after a deactivation', async ({server, admin, alice}) => {
        const {refreshToken} = await signIn(server, alice);
        await deactivateUser(admin, alice);

        expect(await requestRefresh(server, refreshToken)).toMatchObject(HARD_LOGOUT);
    });

    it('is refused while the account is locked', async ({server, admin}) => {
        const {refreshToken} = await signIn(server, await createGuest(server));
        await admin.put('/admin/policy', {guestAccess: false});

        expect(await requestRefresh(server, refreshToken)).toMatchObject(matchError(401, 'M_USER_LOCKED'));
    });

    it('is stored only as a hash', async ({server, alice}) => {
        const {refreshToken} = await signIn(server, alice);

        expect(await findTablesContaining(server.databaseUrl, refreshToken)).toEqual([]);
    });
});
