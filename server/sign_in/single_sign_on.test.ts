import {afterAll, beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {UserEntity} from '#database/entities/accounts';
import {IS_ADMIN_FIELD} from '@chancery/protocol/account_api';
import {LoginType, REDIRECT_ERRORS_PARAMETER, SIGN_IN_CODE_PATH, SignInErrcode} from '@chancery/protocol/sign_in_api';
import {matchError, V3} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';
import {CookieBrowser, readFirstLink, readQueryParameters} from '@test/sign_in/cookie_browser';
import {startMailbox} from '@test/sign_in/mailbox';
import {buildLoginUrl, redeemLoginToken, startSensitiveOperation} from '@test/sign_in/requests';
import {authenticateAtProvider, startTestProvider} from '@test/sign_in/test_provider';

import type {ProviderUser} from '../../dev/server/identity_provider.ts';
import type {TestServer} from '@test/server/test_server';
import type {Mailbox} from '@test/sign_in/mailbox';
import type {TestProvider} from '@test/sign_in/test_provider';

let server: TestServer;
let staff: TestProvider;
let partner: TestProvider;
let mailbox: Mailbox;

beforeAll(async () => {
    [staff, mailbox] = await Promise.all([startTestProvider(), startMailbox()]);
    partner = await startTestProvider({id: 'partner', name: '<b>Partner</b>', homeserverPort: staff.environment.PORT});
    server = await startTestServer({
        environment: {
            ...staff.environment,
            ...partner.environment,
            ...mailbox.environment,
            CHANCERY_PROVIDERS: 'staff,partner',
            CHANCERY_PROVIDER_STAFF_ALLOWED_GROUPS: 'staff; interns',
            CHANCERY_PROVIDER_STAFF_ADMIN_GROUPS: 'admins',
            CHANCERY_PASSWORD_LOGIN: 'false',
        },
    });
});

afterAll(() => Promise.all([server.stop(), staff.stop(), partner.stop(), mailbox.stop()]));

function runFlow(user: ProviderUser, providerId = 'staff', query = {}) {
    return authenticateAtProvider(new CookieBrowser(), buildLoginUrl(server, providerId, query), user);
}

async function signIn(user: ProviderUser, providerId?: string) {
    return redeemLoginToken(server, await runFlow(user, providerId));
}

async function signInAndReadAccount(user: ProviderUser) {
    return server.services.database.manager.findOneBy(UserEntity, {userId: (await signIn(user)).userId});
}

/** Stops before the browser delivers the provider's response. */
async function runUntilCallback() {
    const browser = new CookieBrowser();
    browser.shouldLoad = (url) => url.startsWith('http://localhost');
    const {url} = await authenticateAtProvider(browser, buildLoginUrl(server, 'staff'), staff.addUser());
    return {browser, callbackUrl: url};
}

async function stopProvider(): Promise<void> {
    await staff.stop();
    onTestFinished(staff.start);
}

describe('login options', () => {
    it('list each provider and omit the disabled password login', async () => {
        expect((await server.get(`${V3}/login`)).flows).toEqual([
            {type: LoginType.Sso, identity_providers: [{id: 'staff', name: 'Staff account'}, {id: 'partner', name: '<b>Partner</b>'}]},
            {type: LoginType.Code},
            {type: LoginType.Token},
        ]);
    });

    it('refuse a correct password while password login is disabled', async () => {
        await expect(server.logIn(await server.createUser())).rejects.toThrow('M_FORBIDDEN');
    });

    it('are offered on a page to a client that names no provider', async () => {
        const browser = new CookieBrowser();
        const page = await browser.visit(buildLoginUrl(server, ''));

        expect((await authenticateAtProvider(browser, readFirstLink(page), staff.addUser())).url).toContain('loginToken=');
    });

    it('are escaped on that page', async () => {
        expect((await new CookieBrowser().visit(buildLoginUrl(server, ''))).text).toContain('Continue with &lt;b&gt;Partner&lt;/b&gt;');
    });
});

describe('the account', () => {
    it('is created with the name and address from the provider', async () => {
        const user = staff.addUser({username: 'Ольга', claims: {name: 'Ольга Смирнова', email: 'Olga@Example.org'}});

        expect(await signInAndReadAccount(user)).
            toMatchObject({userId: '@olga:chancery.test', displayName: 'Ольга Смирнова', email: 'olga@example.org', isAdmin: false});
    });

    it('is created once by concurrent first sign-ins', async () => {
        const user = staff.addUser();
        const devices = await Promise.all([signIn(user), signIn(user), signIn(user)]);

        expect(new Set(devices.map(({userId}) => userId)).size).toBe(1);
    });

    it('stays with a renamed subject', async () => {
        const user = staff.addUser({claims: {email: 'before@example.org'}});
        const {userId} = await signIn(user);
        user.username = 'renamed';
        user.claims.email = 'renamed@example.org';

        expect(await signInAndReadAccount(user)).toMatchObject({userId, email: 'renamed@example.org'});
    });

    it('is not given to a new subject with its username and address', async () => {
        await server.createUser({username: 'taken', email: 'taken@example.org'});

        expect(await signInAndReadAccount(staff.addUser({username: 'Taken', claims: {email: 'taken@example.org'}}))).
            toMatchObject({userId: '@taken2:chancery.test', email: null});
    });

    it('is not given to the same subject of another issuer', async () => {
        const user = staff.addUser();

        expect((await signIn(partner.addUser(user), 'partner')).userId).not.toBe((await signIn(user)).userId);
    });

    it('does not take an unverified address', async () => {
        const user = staff.addUser({claims: {email: 'unverified@example.org', email_verified: false}});

        expect(await signInAndReadAccount(user)).toMatchObject({email: null});
    });

    it('cannot sign in once deactivated', async () => {
        const user = staff.addUser();
        await server.services.accountLifecycle.deactivateUser({source: 'scim'}, (await signIn(user)).userId);

        await expect(signIn(user)).rejects.toThrow('M_USER_DEACTIVATED');
    });

    it('cannot sign in while locked', async () => {
        const user = staff.addUser();
        await server.services.accountLifecycle.setUserLocked({source: 'scim'}, (await signIn(user)).userId, true);

        await expect(signIn(user)).rejects.toThrow('M_USER_LOCKED');
    });

    it('gets no sign-in code, even after a reset', async () => {
        const email = 'reset@example.org';
        const [admin, {userId}] = await Promise.all([server.createUser({admin: true}), signIn(staff.addUser({claims: {email}}))]);

        expect(await admin.post(`/admin/users/${userId}/reset-login`)).toEqual({codeDelivery: 'not_applicable'});
        await server.post(SIGN_IN_CODE_PATH, {email});

        await server.services.codeAuthenticator.waitForPendingRequests();
        expect(mailbox.findMail(email)).toBeUndefined();
    });

    it('cannot set a password', async () => {
        const device = await signIn(staff.addUser());

        expect(await device.request('POST', `${V3}/account/password`, {body: {new_password: 'long enough'}})).
            toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });
});

describe('groups', () => {
    it('refuse a person outside the allowed ones', async () => {
        const user = staff.addUser({claims: {groups: ['visitors']}});

        expect(readQueryParameters(await runFlow(user))).toEqual({errcode: SignInErrcode.Denied});
    });

    it('set the admin flag of all devices at each sign-in', async () => {
        await server.createUser({admin: true});
        const user = staff.addUser({claims: {groups: ['admins']}});
        const device = await signIn(user);
        expect(await device.get(`${V3}/account/whoami`)).toMatchObject({[IS_ADMIN_FIELD]: true});

        user.claims.groups = 'interns';
        await signIn(user);

        expect(await device.get(`${V3}/account/whoami`)).toMatchObject({[IS_ADMIN_FIELD]: false});
    });

    it('do not remove the last administrator', async () => {
        await server.services.database.query('UPDATE users SET is_admin = false');
        const user = staff.addUser({claims: {groups: ['admins']}});
        await signIn(user);

        user.claims.groups = 'interns';

        expect(await signInAndReadAccount(user)).toMatchObject({isAdmin: true});
    });
});

describe('a flow', () => {
    it('completes on a server instance that did not start it', async () => {
        const {browser, callbackUrl} = await runUntilCallback();
        await server.restart();

        expect((await browser.visit(callbackUrl)).url).toMatch(/^chancery:\/\/sign-in\?loginToken=/);
    });

    it('does not complete in another browser', async () => {
        const [{callbackUrl}, {browser: otherBrowser}] = await Promise.all([runUntilCallback(), runUntilCallback()]);

        expect(await otherBrowser.visit(callbackUrl)).toMatchObject({status: 400, text: expect.stringContaining('another browser')});
    });

    it('is bound over HTTPS by a cookie that a cross-site POST carries', async () => {
        const secureServer = await startTestServer({environment: {CHANCERY_PUBLIC_URL: 'https://chancery.test'}});
        onTestFinished(() => secureServer.stop());

        const {headers} = await fetch(buildLoginUrl(secureServer, 'staff'), {redirect: 'manual'});

        expect(headers.get('set-cookie')).toMatch(/^__Host-chancery_sso=.+; Path=\/; .+; HttpOnly; Secure; SameSite=None$/);
    });

    it('completes only once', async () => {
        const {browser, callbackUrl} = await runUntilCallback();
        await browser.visit(callbackUrl);

        expect((await browser.visit(callbackUrl)).status).toBe(400);
    });

    it('expires', async () => {
        const {browser, callbackUrl} = await runUntilCallback();
        await server.services.database.query('UPDATE sso_flows SET expires_ts = 0');

        expect((await browser.visit(callbackUrl)).status).toBe(400);
    });

    it.each(['nonce', 'code_verifier'])('fails if its %s does not match', async (column) => {
        const {browser, callbackUrl} = await runUntilCallback();
        await server.services.database.query(`UPDATE sso_flows SET ${column} = reverse(${column})`);

        expect(readQueryParameters(await browser.visit(callbackUrl))).toEqual({errcode: SignInErrcode.SsoFailed});
    });

    it('does not start for an app outside the allow-list', async () => {
        expect(await new CookieBrowser().visit(buildLoginUrl(server, 'staff', {redirectUrl: 'other://sign-in'}))).
            toMatchObject({status: 403, text: expect.stringContaining('does not allow signing in from this app')});
    });

    it('replaces a login token that the redirect URL already has', async () => {
        const {url} = await runFlow(staff.addUser(), 'staff', {redirectUrl: 'chancery://sign-in?loginToken=planted'});

        expect(new URL(url).searchParams.getAll('loginToken')).toEqual([expect.not.stringContaining('planted')]);
    });

    it('reports a provider that was already down when the server started', async () => {
        await stopProvider();
        await server.restart();

        expect(readQueryParameters(await new CookieBrowser().visit(buildLoginUrl(server, 'staff')))).
            toEqual({errcode: SignInErrcode.ProviderUnavailable});
    });

    it('shows another Matrix app a failure page that links back to it', async () => {
        const page = await runFlow(staff.addUser({claims: {groups: []}}), 'staff', {[REDIRECT_ERRORS_PARAMETER]: 'false'});

        expect(page.text).toContain('Your account is not allowed');
        expect(readFirstLink(page)).toBe('chancery://sign-in');
    });

    it('caps the size of a posted response', async () => {
        expect((await new CookieBrowser().visit(`${server.url}/sso/staff/callback`, {SAMLResponse: 'a'.repeat(600_000)})).status).toBe(413);
    });
});

describe('a login token', () => {
    it('works once', async () => {
        const appVisit = await runFlow(staff.addUser());
        const results = await Promise.allSettled([redeemLoginToken(server, appVisit), redeemLoginToken(server, appVisit)]);

        expect(results.map(({status}) => status).sort()).toEqual(['fulfilled', 'rejected']);
    });

    it('expires', async () => {
        const appVisit = await runFlow(staff.addUser());
        await server.services.database.query('UPDATE login_tokens SET expires_ts = 0');

        await expect(redeemLoginToken(server, appVisit)).rejects.toThrow('M_FORBIDDEN');
    });
});

describe('a sensitive operation', () => {
    async function openConfirmation(query = '') {
        const user = staff.addUser();
        const operation = await startSensitiveOperation(await signIn(user));
        const browser = new CookieBrowser();
        const page = await browser.visit(operation.fallbackUrl + query);
        return {user, operation, page, confirmAs: (person: ProviderUser) => authenticateAtProvider(browser, readFirstLink(page), person)};
    }

    it('offers only the SSO stage', async () => {
        expect((await openConfirmation()).operation.flows).toEqual([{stages: [LoginType.Sso]}]);
    });

    it('is named on the confirmation page', async () => {
        expect((await openConfirmation()).page.text).toContain('wants to sign out one or more of your devices');
    });

    it('asks the provider to authenticate again', async () => {
        const {page} = await openConfirmation();

        expect(readQueryParameters({url: readFirstLink(page)})).toMatchObject({prompt: 'login', max_age: '0'});
    });

    it('runs once after the same person has authenticated', async () => {
        const {user, operation, confirmAs} = await openConfirmation();
        expect((await operation.retry()).status).toBe(401);

        expect((await confirmAs(user)).text).toContain('onAuthDone');

        expect([(await operation.retry()).status, (await operation.retry()).status]).toEqual([200, 401]);
    });

    it('returns the browser to an app that asks for it', async () => {
        const {user, confirmAs} = await openConfirmation('&redirectUrl=chancery://sign-in');

        expect(await confirmAs(user)).toEqual({url: 'chancery://sign-in'});
    });

    it('stays refused after someone else has authenticated', async () => {
        const {operation, confirmAs} = await openConfirmation();

        expect((await confirmAs(staff.addUser())).text).toContain('You signed in as someone else');
        expect((await operation.retry()).status).toBe(401);
    });

    it('stays refused if the provider reports an earlier authentication', async () => {
        const {user, operation, confirmAs} = await openConfirmation();
        user.authTime = Math.floor(Date.now() / 1_000) - 600;

        expect((await confirmAs(user)).status).toBe(403);
        expect((await operation.retry()).status).toBe(401);
    });
});
