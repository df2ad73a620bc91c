/** An OpenID Connect provider for development and tests. Its state is kept in memory. */
import {generateKeyPairSync} from 'node:crypto';
import {createServer} from 'node:http';
import {text} from 'node:stream/consumers';

import Provider from 'oidc-provider';

import {startListening, stopListening} from '@chancery/server/api/http/listener';
import {SSO_PATH} from '@chancery/server/sign_in/providers/create_providers';
import {loadHtmlTemplate} from '@chancery/server/utils/templates';
import {generateToken} from '@chancery/server/utils/tokens';

import {buildProviderEnvironment} from './provider_environment.ts';
import {createProviderStore} from './provider_store.ts';

import type {IncomingMessage, ServerResponse} from 'node:http';
import type {Configuration} from 'oidc-provider';

const CLIENT_ID = 'chancery';
const SCOPES = 'openid profile email groups';
const LIFETIME_SECONDS = 3_600;

export type ProviderUser = {
    subject: string;
    username: string;
    password: string;

    /** Any of `name`, `email`, `email_verified` and `groups`. */
    claims: Record<string, unknown>;

    /** Replaces the `auth_time` of each login, in seconds. */
    authTime?: number;
};

type IdentityProviderOptions = {
    id: string;
    name: string;
    port: number;
    homeserverUrl: string;

    /** Read at each request, so the caller may change it. */
    users: ProviderUser[];
};

const renderLoginPage = loadHtmlTemplate<{name: string; hasFailed: boolean}>(new URL('identity_provider.hbs', import.meta.url));

function buildConfiguration({id, homeserverUrl, users}: IdentityProviderOptions, clientSecret: string): Configuration {
    const modelNames = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];
    return {
        adapter: createProviderStore,
        clients: [{client_id: CLIENT_ID, client_secret: clientSecret, redirect_uris: [`${homeserverUrl}${SSO_PATH}/${id}/callback`]}],
        claims: {profile: ['name', 'preferred_username'], email: ['email', 'email_verified'], groups: ['groups']},
        cookies: {keys: [generateToken()]},
        features: {devInteractions: {enabled: false}},
        jwks: {keys: [generateKeyPairSync('rsa', {modulusLength: 2_048}).privateKey.export({format: 'jwk'})]},
        pkce: {required: () => true},
        ttl: Object.fromEntries(modelNames.map((modelName) => [modelName, LIFETIME_SECONDS])),
        findAccount(_context, subject) {
            const user = users.find((candidate) => candidate.subject === subject);
            return user && {accountId: subject, claims: () => ({...user.claims, sub: subject, preferred_username: user.username})};
        },

        // The homeserver is a first-party client, so there is no consent step.
        async loadExistingGrant({oidc}) {
            const grant = new oidc.provider.Grant({clientId: CLIENT_ID, accountId: oidc.session?.accountId});
            grant.addOIDCScope(SCOPES);
            await grant.save();
            return grant;
        },
    };
}

/** Resolves to the URL at which the authorization resumes, or to undefined if the credentials are wrong. */
async function submitLoginForm(provider: Provider, users: ProviderUser[], request: IncomingMessage, response: ServerResponse) {
    const form = new URLSearchParams(await text(request));
    if (form.has('cancel')) {
        return provider.interactionResult(request, response, {error: 'access_denied'});
    }

    const user = users.find(({username, password}) => username === form.get('username') && password === form.get('password'));
    return user && provider.interactionResult(request, response, {login: {accountId: user.subject, ts: user.authTime}});
}

function createProvider(issuer: string, options: IdentityProviderOptions, clientSecret: string): Provider {
    const provider = new Provider(issuer, buildConfiguration(options, clientSecret));
    provider.use(async (context, next) => {
        // Hiding the session makes every authorization ask who is there, so that one browser can try several people.
        context.req.headers.cookie = context.req.headers.cookie?.split('; ').filter((cookie) => !cookie.startsWith('_session')).join('; ');
        if (!context.path.startsWith('/interaction/')) {
            await next();
            return;
        }

        const isSubmission = context.method === 'POST';
        const resumeUrl = isSubmission && await submitLoginForm(provider, options.users, context.req, context.res);
        if (resumeUrl) {
            context.redirect(resumeUrl);
        } else {
            context.body = renderLoginPage({name: options.name, hasFailed: isSubmission});
        }
    });
    return provider;
}

export async function startIdentityProvider(options: IdentityProviderOptions) {
    const issuer = `http://localhost:${options.port}`;
    const clientSecret = generateToken();
    const handleRequest = createProvider(issuer, options, clientSecret).callback();
    const server = createServer((request, response) => void handleRequest(request, response));
    const start = () => startListening(server, {host: '127.0.0.1', port: options.port, portSetting: 'PORT'});
    await start();

    const variables = {TYPE: 'oidc', NAME: options.name, ISSUER: issuer, CLIENT_ID, CLIENT_SECRET: clientSecret, SCOPES};
    return {environment: buildProviderEnvironment(options.id, variables), start, stop: () => stopListening(server)};
}
