import {deflateRawSync, inflateRawSync} from 'node:zlib';

import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {SignInErrcode} from '@chancery/protocol/sign_in_api';
import {UserEntity} from '@chancery/server/database/entities/accounts';
import {SsoFlowEntity} from '@chancery/server/database/entities/sign_in';
import {createLogger} from '@chancery/server/utils/logger';
import {startTestServer} from '@test/server/test_server';
import {CookieBrowser, readFirstLink, readQueryParameters} from '@test/sign_in/cookie_browser';
import {buildLoginUrl, redeemLoginToken, startSensitiveOperation} from '@test/sign_in/requests';

import {buildProviderEnvironment} from '../../../dev/server/provider_environment.ts';

import {startSimpleSamlPhp} from './simplesamlphp';

import type {SimpleSamlPhp} from './simplesamlphp';
import type {TestServer} from '@test/server/test_server';
import type {Visit} from '@test/sign_in/cookie_browser';

const OTHER_ENTITY_ID = 'urn:example:other-service';

const resources = new AsyncDisposableStack();
const logLines: string[] = [];
let provider: SimpleSamlPhp;
let server: TestServer;

function getEndpointUrl(providerId: string, endpoint: 'metadata' | 'callback'): string {
    return `${server.url}/sso/${providerId}/${endpoint}`;
}

beforeAll(async () => {
    provider = await startSimpleSamlPhp(resources, {
        ada: {employeeNumber: '1', groups: 'staff'},
        ольга: {employeeNumber: '2', displayName: 'Ольга Müller', mail: 'olga@example.org', groups: ['staff', 'admins']},
        visitor: {employeeNumber: '3'},
    });
    const variables = {...provider.variables, SUBJECT_ATTRIBUTE: 'employeeNumber', ALLOWED_GROUPS: 'staff', ADMIN_GROUPS: 'admins'};
    server = await startTestServer({
        logger: createLogger('warn', {write: (line) => logLines.push(line)}),
        environment: {
            CHANCERY_PROVIDERS: 'staff,unsigned,untrusted,transient,persistent',
            ...buildProviderEnvironment('staff', variables),
            ...buildProviderEnvironment('unsigned', variables),
            ...buildProviderEnvironment('untrusted', {...variables, CERT: provider.unrelatedCertificatePath}),
            ...buildProviderEnvironment('transient', provider.variables),
            ...buildProviderEnvironment('persistent', provider.variables),
        },
    });
    resources.defer(() => server.stop());

    const describeService = (providerId: string, options = {}) => (
        {[getEndpointUrl(providerId, 'metadata')]: {AssertionConsumerService: getEndpointUrl(providerId, 'callback'), ...options}}
    );
    await provider.registerServiceProviders(await (await fetch(getEndpointUrl('staff', 'metadata'))).text(), {
        ...describeService('unsigned', {'saml20.sign.assertion': false}),
        ...describeService('untrusted'),
        ...describeService('transient'),
        ...describeService('persistent', {
            NameIDFormat: 'urn:oasis:names:tc:SAML:2.0:nameid-format:persistent',
            'simplesaml.nameidattribute': 'uid',
            'saml20.sign.response': false,
        }),
        [OTHER_ENTITY_ID]: {AssertionConsumerService: getEndpointUrl('staff', 'callback')},
    });
});

afterAll(() => resources.disposeAsync());

function editAuthnRequest(providerUrl: string, editXml: (xml: string) => string): string {
    const url = new URL(providerUrl);
    const xml = inflateRawSync(Buffer.from(url.searchParams.get('SAMLRequest'), 'base64')).toString();
    url.searchParams.set('SAMLRequest', deflateRawSync(editXml(xml)).toString('base64'));
    return url.href;
}

/** Runs a login up to the provider's response. `postResponse` delivers it, with any fields replaced. */
async function startLogin({providerId = 'staff', username = 'ada', editRequest = (xml: string) => xml} = {}) {
    const browser = new CookieBrowser();
    browser.shouldLoad = (url) => url.startsWith('http://') && !url.includes('?SAMLRequest=');
    const providerUrl = editAuthnRequest((await browser.visit(buildLoginUrl(server, providerId))).url, editRequest);
    const {form} = await provider.requestResponse(browser, providerUrl, username);
    return {browser, form, postResponse: (fields = {}) => browser.visit(getEndpointUrl(providerId, 'callback'), {...form, ...fields})};
}

function expectRefusal(appVisit: Visit, loggedReason: RegExp): void {
    expect(readQueryParameters(appVisit)).toEqual({errcode: SignInErrcode.SsoFailed});
    expect(JSON.parse(logLines.at(-1)).err.message).toMatch(loggedReason);
}

describe('a login through SimpleSAMLphp', () => {
    it('works from the published metadata and creates the account', async () => {
        const {userId} = await redeemLoginToken(server, await (await startLogin({username: 'ольга'})).postResponse());

        expect(await server.services.database.manager.findOneBy(UserEntity, {userId})).
            toMatchObject({userId: '@olga:chancery.test', displayName: 'Ольга Müller', email: 'olga@example.org', isAdmin: true});
    });

    it.each(['staff', 'persistent'])('finds the same account again through the provider %s', async (providerId) => {
        const signIn = async () => redeemLoginToken(server, await (await startLogin({providerId})).postResponse());

        expect((await signIn()).userId).toBe((await signIn()).userId);
    });

    it('refuses a person outside the allowed groups', async () => {
        const {postResponse} = await startLogin({username: 'visitor'});

        expect(readQueryParameters(await postResponse())).toEqual({errcode: SignInErrcode.Denied});
    });

    it.each([
        ['an unsigned assertion', 'unsigned', /Invalid signature/],
        ['a signature by another key', 'untrusted', /Invalid signature/],
        ['a transient NameID as the subject', 'transient', /SUBJECT_ATTRIBUTE must be set/],
    ])('refuses %s', async (_description, providerId, reason) => {
        expectRefusal(await (await startLogin({providerId})).postResponse(), reason);
    });

    it('refuses an altered assertion', async () => {
        const {form, postResponse} = await startLogin();

        expectRefusal(await postResponse({SAMLResponse: btoa(atob(form.SAMLResponse).replace('>staff<', '>admins<'))}), /Invalid signature/);
    });

    it('refuses an assertion for another audience', async () => {
        const {postResponse} = await startLogin({editRequest: (xml) => xml.replace(getEndpointUrl('staff', 'metadata'), OTHER_ENTITY_ID)});

        expectRefusal(await postResponse(), /audience/);
    });

    it('refuses the response to another request', async () => {
        const [{form}, {postResponse}] = [await startLogin(), await startLogin()];

        expectRefusal(await postResponse({SAMLResponse: form.SAMLResponse}), /InResponseTo/);
    });

    it('refuses a replayed response', async () => {
        const {postResponse} = await startLogin();
        await redeemLoginToken(server, await postResponse());

        expect((await postResponse()).status).toBe(400);
    });

    it('remembers a used assertion across a restart, independently of its flow', async () => {
        const {postResponse} = await startLogin();
        const flows = await server.services.database.manager.find(SsoFlowEntity);
        await redeemLoginToken(server, await postResponse());
        await server.restart();
        await server.services.database.manager.save(SsoFlowEntity, flows);

        expectRefusal(await postResponse(), /already|replay/i);
    });
});

describe('a sensitive operation', () => {
    async function confirmOperation({editRequest = (xml: string) => xml, sessionAgeMs = 0} = {}) {
        const {browser, postResponse} = await startLogin();
        const operation = await startSensitiveOperation(await redeemLoginToken(server, await postResponse()));
        const providerUrl = editAuthnRequest(readFirstLink(await browser.visit(operation.fallbackUrl)), editRequest);
        await server.services.database.query('UPDATE sso_flows SET started_ts = started_ts + $1', [sessionAgeMs]);

        const {form, wasPrompted} = await provider.requestResponse(browser, providerUrl, 'ada');
        await postResponse(form);
        return {wasPrompted, status: (await operation.retry()).status};
    }

    it('runs after the provider has asked for the password again', async () => {
        expect(await confirmOperation()).toEqual({wasPrompted: true, status: 200});
    });

    it('stays refused if an older session at the provider answered', async () => {
        const editRequest = (xml: string) => xml.replace(' ForceAuthn="true"', '');

        expect(await confirmOperation({editRequest, sessionAgeMs: 600_000})).toEqual({wasPrompted: false, status: 401});
    });
});
