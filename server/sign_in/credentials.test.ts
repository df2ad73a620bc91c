import {afterAll, beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {LANGUAGE_EVENT_TYPE} from '@chancery/protocol/languages';
import {CONFIRMATION_CODE_PATH, LoginType, SIGN_IN_CODE_PATH, SignInErrcode} from '@chancery/protocol/sign_in_api';
import {matchError, V3} from '@test/server/http_client';
import {generateName} from '@test/server/names';
import {findFreePort} from '@test/server/ports';
import {startTestServer} from '@test/server/test_server';
import {startMailbox} from '@test/sign_in/mailbox';
import {logInWithBody, startSensitiveOperation} from '@test/sign_in/requests';

import {buildProviderEnvironment} from '../../dev/server/provider_environment.ts';

import {issueCode, MAX_CODE_ATTEMPTS} from './code_store.ts';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';
import type {Mailbox} from '@test/sign_in/mailbox';

const INVALID_CODE = matchError(403, SignInErrcode.InvalidCode);
const NEW_PASSWORD = generateName('password');

let server: TestServer;
let mailbox: Mailbox;
let admin: TestUser;

beforeAll(async () => {
    mailbox = await startMailbox();
    server = await startTestServer({environment: mailbox.environment});
    admin = await server.createUser({admin: true});
});

afterAll(() => Promise.all([server.stop(), mailbox.stop()]));

function generateAddress(): string {
    return `${generateName('person')}@example.org`;
}

async function requestCode(email: string): Promise<string> {
    await server.post(SIGN_IN_CODE_PATH, {email});
    return mailbox.takeCode(email);
}

async function createCodeAccount() {
    const email = generateAddress();
    const userId = await server.services.users.createUser({username: generateName('user'), email});
    return {userId, email, code: await requestCode(email)};
}

function submitCode(fields: object) {
    return server.request('POST', `${V3}/login`, {body: {type: LoginType.Code, ...fields}});
}

function requestWhoami(device: TestUser) {
    return device.request('GET', `${V3}/account/whoami`);
}

describe('a sign-in code', () => {
    it('signs in with any letter case in the address', async () => {
        const {userId, email, code} = await createCodeAccount();

        expect(await submitCode({email: ` ${email.toUpperCase()}`, code})).toMatchObject({status: 200, body: {user_id: userId}});
    });

    it('works once', async () => {
        const account = await createCodeAccount();
        const responses = await Promise.all([submitCode(account), submitCode(account)]);

        expect(responses.map(({status}) => status).sort()).toEqual([200, 403]);
    });

    it('expires', async () => {
        const account = await createCodeAccount();
        await server.services.database.query('UPDATE mailed_codes SET expires_ts = 0');

        expect(await submitCode(account)).toMatchObject(INVALID_CODE);
    });

    it('is replaced by a newer one', async () => {
        const account = await createCodeAccount();
        await requestCode(account.email);

        expect(await submitCode(account)).toMatchObject(INVALID_CODE);
    });

    it.each([[MAX_CODE_ATTEMPTS - 1, 200], [MAX_CODE_ATTEMPTS, 403]])('after %i wrong attempts gives %i', async (length, status) => {
        const {email, code} = await createCodeAccount();
        const wrongCode = code.replace(/\d/, (digit) => String((Number(digit) + 1) % 10));
        await Promise.all(Array.from({length}, () => submitCode({email, code: wrongCode})));

        expect((await submitCode({email, code})).status).toBe(status);
    });

    it('is stored as an Argon2id hash', async () => {
        const {userId} = await createCodeAccount();

        expect(await server.services.database.query('SELECT code_hash FROM mailed_codes WHERE user_id = $1', [userId])).
            toEqual([{code_hash: expect.stringMatching(/^\$argon2id\$/)}]);
    });

    it('does not sign a deactivated account in', async () => {
        const account = await createCodeAccount();
        await server.services.accountLifecycle.deactivateUser({source: 'scim'}, account.userId);
        const code = await issueCode(server.services.database, account.userId, 'login');

        expect(await submitCode({...account, code})).toMatchObject(matchError(403, 'M_USER_DEACTIVATED'));
    });

    it('is not sent to an account that has a password', async () => {
        const email = generateAddress();
        await server.createUser({email});

        await server.post(SIGN_IN_CODE_PATH, {email});

        await server.services.codeAuthenticator.waitForPendingRequests();
        expect(mailbox.findMail(email)).toBeUndefined();
    });

    it('gives an unknown address the usual responses', async () => {
        const email = generateAddress();

        expect(await server.post(SIGN_IN_CODE_PATH, {email})).toEqual({});
        expect(await submitCode({email, code: '00000000'})).toMatchObject(INVALID_CODE);
    });
});

describe('a sensitive operation of an account without a password', () => {
    async function startOperation() {
        const account = await createCodeAccount();
        const device = await logInWithBody(server, {type: LoginType.Code, ...account});
        return {email: account.email, device, operation: await startSensitiveOperation(device)};
    }

    it('is confirmed by a confirmation code', async () => {
        const {email, device, operation} = await startOperation();
        await device.post(CONFIRMATION_CODE_PATH);

        expect((await operation.retry({type: LoginType.Code, code: await mailbox.takeCode(email)})).status).toBe(200);
    });

    it('is not confirmed by a sign-in code', async () => {
        const {email, operation} = await startOperation();

        expect((await operation.retry({type: LoginType.Code, code: await requestCode(email)})).status).toBe(401);
    });
});

describe('reset-login', () => {
    async function resetNewUser(displayName?: string) {
        const email = generateAddress();
        const user = await server.createUser({email, displayName});
        const loginToken = await server.services.loginTokens.issueToken(user.userId);
        expect(await admin.post(`/admin/users/${user.userId}/reset-login`)).toEqual({codeDelivery: 'sent'});
        return {user, email, loginToken};
    }

    it('ends every session', async () => {
        expect(await requestWhoami((await resetNewUser()).user)).toMatchObject({status: 401, body: {soft_logout: false}});
    });

    it('voids the password', async () => {
        await expect(server.logIn((await resetNewUser()).user)).rejects.toThrow('M_FORBIDDEN');
    });

    it('voids unused login tokens', async () => {
        const {loginToken} = await resetNewUser();

        await expect(logInWithBody(server, {type: LoginType.Token, token: loginToken})).rejects.toThrow('M_FORBIDDEN');
    });

    it('mails a code that signs in only together with a new password', async () => {
        const {user, email} = await resetNewUser();
        const code = await mailbox.takeCode(email);

        expect(await submitCode({email, code})).toMatchObject(matchError(403, SignInErrcode.NewPasswordRequired));
        expect((await submitCode({email, code, new_password: NEW_PASSWORD})).status).toBe(200);
        expect((await server.logIn({username: user.username, password: NEW_PASSWORD})).userId).toBe(user.userId);
    });

    it.each([
        {source: "the recipient's", content: {language: 'de'}, subject: 'Ihre Anmeldung bei Chancery wurde zurückgesetzt'},
        {source: "else the requester's", content: {language: 'tlh'}, subject: 'Votre connexion à Chancery a été réinitialisée'},
    ])('writes the mail in $source language', async ({content, subject}) => {
        const email = generateAddress();
        const user = await server.createUser({email});
        await user.put(`${V3}/user/${user.userId}/account_data/${LANGUAGE_EVENT_TYPE}`, content);

        await admin.request('POST', `/admin/users/${user.userId}/reset-login`, {headers: {'accept-language': 'nl, fr-BE;q=0.8, en;q=0.5'}});

        expect((await mailbox.takeMail(email)).subject).toBe(subject);
    });

    it('escapes the display name in the mail', async () => {
        const {email} = await resetNewUser('<i>Ада</i>');

        expect((await mailbox.takeMail(email)).html).toContain('Hello &lt;i&gt;Ада&lt;/i&gt;,');
    });

    it('changes nothing for an account without an address', async () => {
        const user = await server.createUser();

        expect(await admin.request('POST', `/admin/users/${user.userId}/reset-login`)).
            toMatchObject(matchError(400, SignInErrcode.MailUnavailable));
        expect((await requestWhoami(user)).status).toBe(200);
    });

    it('reports that the code was withheld from an SMTP server without TLS', async () => {
        const strictServer = await startTestServer({environment: {CHANCERY_SMTP_URL: mailbox.environment.CHANCERY_SMTP_URL}});
        onTestFinished(() => strictServer.stop());
        const user = await strictServer.createUser({admin: true, email: generateAddress()});

        expect(await user.post(`/admin/users/${user.userId}/reset-login`)).toEqual({codeDelivery: 'failed'});
    });
});

describe('a password change', () => {
    async function changePassword(fields: object = {}) {
        const user = await server.createUser();
        const otherDevice = await server.logIn(user);
        const body = {new_password: NEW_PASSWORD, auth: user.buildPasswordAuth(), ...fields};
        const {status} = await user.request('POST', `${V3}/account/password`, {body});
        return {user, otherDevice, status};
    }

    it('replaces the password', async () => {
        const {user} = await changePassword();

        await expect(server.logIn(user)).rejects.toThrow('M_FORBIDDEN');
        expect((await server.logIn({username: user.username, password: NEW_PASSWORD})).userId).toBe(user.userId);
    });

    it('needs the current password', async () => {
        expect((await changePassword({auth: {type: LoginType.Password, password: 'incorrect'}})).status).toBe(401);
    });

    it('refuses a short password', async () => {
        expect((await changePassword({new_password: 'short'})).status).toBe(400);
    });

    it('signs only the other devices out by default', async () => {
        const {user, otherDevice} = await changePassword();

        expect([(await requestWhoami(user)).status, (await requestWhoami(otherDevice)).status]).toEqual([200, 401]);
    });

    it('keeps the other devices on request', async () => {
        expect((await requestWhoami((await changePassword({logout_devices: false})).otherDevice)).status).toBe(200);
    });
});

describe('a locked account', () => {
    async function lockNewUser(): Promise<TestUser> {
        const user = await server.createUser();
        await requestWhoami(user);
        await server.services.accountLifecycle.setUserLocked({source: 'scim'}, user.userId, true);
        return user;
    }

    it('has its cached token refused', async () => {
        expect(await requestWhoami(await lockNewUser())).toMatchObject({status: 401, body: {errcode: 'M_USER_LOCKED', soft_logout: true}});
    });

    it('cannot log in', async () => {
        await expect(server.logIn(await lockNewUser())).rejects.toThrow('M_USER_LOCKED');
    });

    it('can log out', async () => {
        expect((await (await lockNewUser()).request('POST', `${V3}/logout`)).status).toBe(200);
    });

    it('has its token back once unlocked', async () => {
        const user = await lockNewUser();
        await server.services.accountLifecycle.setUserLocked({source: 'scim'}, user.userId, false);

        expect((await requestWhoami(user)).status).toBe(200);
    });
});

it('ends an open connection with a soft logout when the sign-in lifetime runs out', async () => {
    const expiringServer = await startTestServer({environment: {CHANCERY_SESSION_LIFETIME_HOURS: '0.0001'}});
    onTestFinished(() => expiringServer.stop());
    const {sessions} = expiringServer.services;
    const session = await sessions.authenticateLogout((await expiringServer.createUser()).accessToken);

    const error = await new Promise((resolve) => sessions.watchRevocation(session, resolve));

    expect(error).toMatchObject({status: 401, errcode: 'M_UNKNOWN_TOKEN', fields: {soft_logout: true}});
});

it.each([['logout', 200], ['logout/all', 401]])('/%s with an expired token gives %i', async (path, status) => {
    const expiringServer = await startTestServer({environment: {CHANCERY_SESSION_LIFETIME_HOURS: '1'}});
    onTestFinished(() => expiringServer.stop());
    const {userId} = await expiringServer.createUser();
    const {accessToken} = await expiringServer.services.logins.issueCredentials({userId, clientAddress: '', authenticatedTs: 0});

    const response = await expiringServer.request('POST', `${V3}/${path}`, {headers: {authorization: `Bearer ${accessToken}`}});

    expect(response.status).toBe(status);
});

it.each([
    ['nothing', 'fulfilled', () => undefined],
    ['a reset', 'rejected', ({userId}: TestUser) => admin.post(`/admin/users/${userId}/reset-login`)],
    ['a password change', 'rejected', (user: TestUser) => (
        user.post(`${V3}/account/password`, {new_password: NEW_PASSWORD, auth: {type: LoginType.Password, password: user.password}})
    )],
])('a login with %s between its password check and its token is %s', async (_description, status, changeCredentials) => {
    const {logins, passwordAuthenticator} = server.services;
    const user = await server.createUser({email: generateAddress()});
    const authentication = await passwordAuthenticator.identifyUser({user: user.userId, password: user.password}, '');

    await changeCredentials(user);

    expect(await Promise.allSettled([logins.issueCredentials({...authentication, clientAddress: ''})])).toMatchObject([{status}]);
});

describe('while the LDAP directory is down', () => {
    let directoryServer: TestServer;

    beforeAll(async () => {
        const url = `ldap://127.0.0.1:${await findFreePort()}`;
        const variables = {TYPE: 'ldap', URL: url, BIND_DN: 'cn=chancery', BIND_PASSWORD: NEW_PASSWORD, BASE_DN: 'dc=example'};
        const environment = {CHANCERY_PROVIDERS: 'ad', CHANCERY_RATE_LIMIT_FACTOR: '0.1', ...buildProviderEnvironment('ad', variables)};
        directoryServer = await startTestServer({environment});
    });

    afterAll(() => directoryServer.stop());

    it('a local account signs in', async () => {
        const user = await directoryServer.createUser();

        expect((await directoryServer.logIn(user)).userId).toBe(user.userId);
    });

    it('any other login reports the outage', async () => {
        await expect(directoryServer.logIn({username: 'ada', password: NEW_PASSWORD})).rejects.toThrow(SignInErrcode.ProviderUnavailable);
    });

    it('wrong passwords still count toward the limit', async () => {
        const credentials = {username: (await directoryServer.createUser()).username, password: 'incorrect'};

        await expect(directoryServer.logIn(credentials)).rejects.toThrow(SignInErrcode.ProviderUnavailable);
        await expect(directoryServer.logIn(credentials)).rejects.toThrow('M_LIMIT_EXCEEDED');
    });
});
