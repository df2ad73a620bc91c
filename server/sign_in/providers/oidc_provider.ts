import * as oidc from 'openid-client';

import {buildProfile} from './attributes.ts';
import {createDeclinedError, createUnavailableError} from './errors.ts';

import type {OidcSettings} from '#settings/provider_schema';
import type {AuthorizationRequest, ExternalProfile, SsoProvider} from './types.ts';

const REQUEST_TIMEOUT_SECONDS = 10;
const CLIENT_AUTH_METHODS = {basic: oidc.ClientSecretBasic, post: oidc.ClientSecretPost};

/** OpenID Connect's authorization code flow, with PKCE, state and nonce. */
export class OidcProvider implements SsoProvider {
    readonly id: string;
    readonly name: string;
    readonly issuer: string;
    readonly #settings: OidcSettings;
    readonly #callbackUrl: string;
    #pendingDiscovery?: Promise<oidc.Configuration>;

    constructor(settings: OidcSettings, endpointUrl: string) {
        this.id = settings.id;
        this.name = settings.NAME;
        this.issuer = `oidc:${new URL(settings.ISSUER).href}`;
        this.#settings = settings;
        this.#callbackUrl = `${endpointUrl}/callback`;
    }

    async buildAuthorizationUrl({state, nonce, codeVerifier, minAuthenticationTs}: AuthorizationRequest): Promise<string> {
        return oidc.buildAuthorizationUrl(await this.#getConfiguration(), {
            redirect_uri: this.#callbackUrl,
            scope: this.#settings.SCOPES,
            state,
            nonce,
            code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
            code_challenge_method: 'S256',
            ...minAuthenticationTs !== undefined && {prompt: 'login', max_age: '0'},
        }).href;
    }

    async verifyResponse(parameters: Record<string, string>, request: AuthorizationRequest): Promise<ExternalProfile> {
        const configuration = await this.#getConfiguration();
        const tokens = await this.#redeemCode(configuration, parameters, request);
        const idToken = tokens.claims();
        if (!idToken) {
            throw new Error('The token response has no ID token');
        }

        const hasUserInfo = configuration.serverMetadata().userinfo_endpoint !== undefined;
        const claims = {...hasUserInfo && await oidc.fetchUserInfo(configuration, tokens.access_token, idToken.sub), ...idToken};
        const profile = buildProfile(this.#settings, claims[this.#settings.SUBJECT_ATTRIBUTE], (name) => claims[name]);
        return claims.email_verified === false ? {...profile, email: undefined} : profile;
    }

    async #redeemCode(configuration: oidc.Configuration, parameters: Record<string, string>, request: AuthorizationRequest) {
        const responseUrl = new URL(`${this.#callbackUrl}?${new URLSearchParams(parameters)}`);
        try {
            return await oidc.authorizationCodeGrant(configuration, responseUrl, {
                expectedState: request.state,
                expectedNonce: request.nonce,
                pkceCodeVerifier: request.codeVerifier,
                maxAge: request.minAuthenticationTs && Math.max(0, Math.ceil((Date.now() - request.minAuthenticationTs) / 1_000)),
            });
        } catch (error) {
            const isDeclined = error instanceof oidc.AuthorizationResponseError && error.error === 'access_denied';
            throw isDeclined ? createDeclinedError(this.id, error) : error;
        }
    }

    /** Discovery is repeated, so that a browser is never sent to a provider that is down. Concurrent callers share one request. */
    #getConfiguration(): Promise<oidc.Configuration> {
        this.#pendingDiscovery ??= this.#discoverConfiguration().finally(() => {
            this.#pendingDiscovery = undefined;
        });
        return this.#pendingDiscovery;
    }

    async #discoverConfiguration(): Promise<oidc.Configuration> {
        const {ISSUER, CLIENT_ID, CLIENT_SECRET, CLIENT_AUTH} = this.#settings;
        const issuerUrl = new URL(ISSUER);
        try {
            return await oidc.discovery(issuerUrl, CLIENT_ID, undefined, CLIENT_AUTH_METHODS[CLIENT_AUTH](CLIENT_SECRET), {
                timeout: REQUEST_TIMEOUT_SECONDS,

                // The settings accept HTTP only on loopback.
                execute: issuerUrl.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
            });
        } catch (error) {
            throw createUnavailableError(this.id, error);
        }
    }
}
