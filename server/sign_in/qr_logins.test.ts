import {afterAll, beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {signJson} from '#rooms/protocol/json_signing';
import {buildApprovalStatement, MAX_RENDEZVOUS_MESSAGE_LENGTH, QR_CODE_LIFETIME_MS, QR_LOGIN_PATH} from '@chancery/protocol/qr_login_api';
import {HttpClient, matchError, V3} from '@test/server/http_client';
import {publishIdentity} from '@test/server/test_keys';
import {startTestServer} from '@test/server/test_server';

import {MAX_RENDEZVOUS_COUNT} from './qr_logins.ts';

import type {TestServer} from '@test/server/test_server';

let server: TestServer;
let client: HttpClient;

beforeAll(async () => {
    server = await startTestServer();
    client = new HttpClient(server.url);
});
afterAll(() => server.stop());

async function createRendezvous() {
    const {rendezvousId} = await client.post(QR_LOGIN_PATH, {});
    const path = `${QR_LOGIN_PATH}/${rendezvousId}`;
    const putMessage = (index: number, message: string) => client.request('PUT', `${path}/messages/${index}`, {body: {message}});
    return {rendezvousId, path, putMessage};
}

describe('rendezvous', () => {
    it('relays messages in order', async () => {
        const {path, putMessage} = await createRendezvous();
        await putMessage(0, 'first');
        await putMessage(1, 'second');

        expect(await client.get(path)).toEqual({messages: ['first', 'second']});
    });

    it('accepts one of two concurrent first messages', async () => {
        const {putMessage} = await createRendezvous();

        const responses = await Promise.all([putMessage(0, 'first'), putMessage(0, 'second')]);

        expect(responses.map(({status}) => status).toSorted()).toEqual([200, 409]);
    });

    it('accepts a repeated write', async () => {
        const {putMessage} = await createRendezvous();
        await putMessage(0, 'first');

        expect((await putMessage(0, 'first')).status).toBe(200);
    });

    it.each([
        ['a skipped index', 1, 'text', 409],
        ['a fourth message', 3, 'text', 400],
        ['an oversized message', 0, 'x'.repeat(MAX_RENDEZVOUS_MESSAGE_LENGTH + 1), 400],
    ])('refuses %s', async (_name, index, message, expectedStatus) => {
        const {putMessage} = await createRendezvous();

        expect((await putMessage(index, message)).status).toBe(expectedStatus);
    });

    it('expires after five minutes', async () => {
        const {path} = await createRendezvous();
        await server.services.database.query('UPDATE login_rendezvous SET expires_ts = expires_ts - $1', [QR_CODE_LIFETIME_MS]);

        expect(await client.request('GET', path)).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });

    it('is refused once the maximum count is live', async () => {
        const {database} = server.services;
        onTestFinished(() => database.query('DELETE FROM login_rendezvous'));
        await database.query(
            "INSERT INTO login_rendezvous SELECT id, '{}', false, $2 FROM generate_series(1, $1) id",
            [MAX_RENDEZVOUS_COUNT, Date.now() + QR_CODE_LIFETIME_MS],
        );

        expect(await client.request('POST', QR_LOGIN_PATH)).toMatchObject(matchError(429, 'M_LIMIT_EXCEEDED'));
    });
});

describe('approval', () => {
    async function prepareApproval() {
        const user = await server.createUser();
        const identity = await publishIdentity(user);
        const {rendezvousId, path} = await createRendezvous();
        const approveLogin = (signingKey = identity.masterKey, signedId = rendezvousId) => {
            const {signatures} = signJson(buildApprovalStatement(signedId, user.deviceId), signingKey);
            return user.request('POST', `${path}/approval`, {body: {signatures}});
        };
        return {user, identity, approveLogin};
    }

    async function issueLoginToken() {
        const {user, approveLogin} = await prepareApproval();
        const {body} = await approveLogin();
        return {user, logIn: () => client.request('POST', `${V3}/login`, {body: {type: 'm.login.token', token: body.loginToken}})};
    }

    it('issues a token that signs in once', async () => {
        const {user, logIn} = await issueLoginToken();

        expect([await logIn(), await logIn()]).toMatchObject([{body: {user_id: user.userId}}, matchError(403, 'M_FORBIDDEN')]);
    });

    it('issues one token per rendezvous', async () => {
        const {approveLogin} = await prepareApproval();

        expect([await approveLogin(), await approveLogin()]).toMatchObject([{status: 200}, {status: 404}]);
    });

    it('requires the signature of the master key', async () => {
        const {identity, approveLogin} = await prepareApproval();

        expect(await approveLogin(identity.selfSigningKey)).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });

    it('refuses the signature for another rendezvous', async () => {
        const {identity, approveLogin} = await prepareApproval();

        expect(await approveLogin(identity.masterKey, crypto.randomUUID())).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });

    it("gives the new session the remaining lifetime of the approver's", async () => {
        const {user, logIn} = await issueLoginToken();
        const {sessions} = server.services;

        const newSession = await sessions.authenticate((await logIn()).body.access_token);

        expect(newSession.issuedTs).toBe((await sessions.authenticate(user.accessToken)).issuedTs);
    });

    it('is void once the approving device is signed out', async () => {
        const {user, logIn} = await issueLoginToken();
        await user.post(`${V3}/logout`, {});

        expect(await logIn()).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });

    it('does not bypass a lock', async () => {
        const {user, logIn} = await issueLoginToken();
        await server.services.accountLifecycle.setUserLocked({source: 'scim'}, user.userId, true);

        expect(await logIn()).toMatchObject(matchError(401, 'M_USER_LOCKED'));
    });
});
