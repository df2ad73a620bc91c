import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {createLogger} from '#utils/logger';
import {QR_LOGIN_PATH} from '@chancery/protocol/qr_login_api';
import {LoginType, SIGN_IN_CODE_PATH} from '@chancery/protocol/sign_in_api';
import {createRoom, ENCRYPTED} from '@test/rooms/room_requests';
import {connectSocket} from '@test/rooms/socket_client';
import {V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';
import {CookieBrowser, readQueryParameters} from '@test/sign_in/cookie_browser';
import {startMailbox} from '@test/sign_in/mailbox';
import {buildLoginUrl, logInWithBody, redeemLoginToken} from '@test/sign_in/requests';
import {authenticateAtProvider, startTestProvider} from '@test/sign_in/test_provider';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';
import type {Mailbox} from '@test/sign_in/mailbox';
import type {TestProvider} from '@test/sign_in/test_provider';

const logLines: string[] = [];
let server: TestServer;
let user: TestUser;
let mailbox: Mailbox;
let provider: TestProvider;

beforeAll(async () => {
    [mailbox, provider] = await Promise.all([startMailbox(), startTestProvider()]);
    server = await startTestServer({
        environment: {...mailbox.environment, ...provider.environment},
        logger: createLogger('debug', {write: (line) => logLines.push(line)}),
    });
    user = await server.logIn(await server.createUser({admin: true}));
});

afterAll(() => Promise.all([server.stop(), mailbox.stop(), provider.stop()]));

describe('the database', () => {
    it('holds no password and no access token', async () => {
        const [{dump}] = await server.services.database.query("SELECT schema_to_xml(current_schema(), false, false, '') AS dump");

        expect(dump).toContain(user.deviceId);
        expect(dump).not.toContain(user.password);
        expect(dump).not.toContain(user.accessToken);
    });

    it('holds passwords as Argon2id hashes', async () => {
        const {userId} = await user.post('/admin/users', {username: 'hashed', password: user.password});
        const [row] = await server.services.database.query('SELECT password_hash FROM users WHERE user_id = $1', [userId]);

        expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    });
});

describe('the debug log', () => {
    /** A request is logged after its response, so this waits for the entry of a later one. */
    async function findInLog(secrets: string[]): Promise<string[]> {
        const lineCount = logLines.length;
        await server.get('/health');
        await expect.poll(() => logLines.slice(lineCount).join()).toContain('/health');
        return secrets.filter((secret) => logLines.join().includes(secret));
    }

    it('holds no password and no access token', async () => {
        await server.request('POST', `${V3}/login`, {rawBody: `{"password": ${user.password}`});
        await user.get(`${V3}/devices`);
        await server.get(`${V3}/account/whoami`, {access_token: user.accessToken});

        expect(await findInLog([user.password, user.accessToken])).toEqual([]);
    });

    it('holds no refresh token', async () => {
        const credentials = {type: LoginType.Password, user: user.username, password: user.password};
        const login = await server.post(`${V3}/login`, {...credentials, refresh_token: true});
        const renewal = await server.post(`${V3}/refresh`, {refresh_token: login.refresh_token});

        expect(await findInLog([login.refresh_token, renewal.refresh_token, renewal.access_token])).toEqual([]);
    });

    it('holds no mailed code', async () => {
        const email = 'reader@chancery.test';
        await server.services.users.createUser({username: 'reader', email});
        await server.post(SIGN_IN_CODE_PATH, {email});
        const code = await mailbox.takeCode(email);
        await logInWithBody(server, {type: LoginType.Code, email, code});

        expect(await findInLog([code, code.replace(' ', '')])).toEqual([]);
    });

    it('holds no client secret and no login token of a single sign-on', async () => {
        const visit = await authenticateAtProvider(new CookieBrowser(), buildLoginUrl(server, 'staff'), provider.addUser());
        await redeemLoginToken(server, visit);

        const clientSecret = provider.environment.CHANCERY_PROVIDER_STAFF_CLIENT_SECRET;
        expect(await findInLog([clientSecret, readQueryParameters(visit).loginToken])).toEqual([]);
    });

    it('holds no ID of a QR sign-in', async () => {
        const {rendezvousId} = await server.post(QR_LOGIN_PATH);
        await server.get(`${QR_LOGIN_PATH}/${rendezvousId}`);

        expect(await findInLog([rendezvousId])).toEqual([]);
    });

    it('holds no token and no content from a socket', async () => {
        const request = {roomId: await createRoom(user), txnId: 'txn', type: ENCRYPTED, content: {ciphertext: 'confidential'}};
        await (await connectSocket(user)).emitWithAck('send', request);

        expect(await findInLog([user.accessToken, 'confidential'])).toEqual([]);
    });

    it('reports a database error without the values of the row', async () => {
        await server.services.database.query("ALTER TABLE users ADD CONSTRAINT test_failure CHECK (display_name <> 'failure')");
        const {status, body} = await user.request('POST', '/admin/users', {body: {username: 'failure', password: user.password}});

        expect({status, body}).toEqual({status: 500, body: {errcode: 'M_UNKNOWN', error: 'Internal server error'}});
        expect(logLines.join()).toContain('test_failure');
        expect(logLines.join()).not.toContain('$argon2id$');
    });
});
