/**
 * Matrix's `m.login.sso`, for logins and for user-interactive authentication.
 *
 * A flow sends a browser to a provider and resumes, in any process, when the provider sends it back. A login ends in a
 * redirect that carries a login token to an allowed app. A confirmation marks the challenge of one operation as completed.
 */
import {MatrixError} from '@chancery/protocol/errors';
import {SignInErrcode} from '@chancery/protocol/sign_in_api';

import {assertProfileIsAllowed} from './external_accounts.ts';
import {resolveRedirectUrl} from './redirect_urls.ts';
import {consumeFlow, startFlow} from './sso_flows.ts';

import type {InteractiveAuth} from '#accounts/interactive_auth';
import type {Database} from '#database/database';
import type {SsoPurpose} from '#database/entities/sign_in';
import type {Settings} from '#settings/schema';
import type {ExternalAccounts} from './external_accounts.ts';
import type {LoginTokens} from './login_tokens.ts';
import type {ExternalProfile, SsoProvider} from './providers/types.ts';
import type {FlowKey} from './sso_flows.ts';
import type {Logger} from 'pino';

type Dependencies = {
    database: Database;
    settings: Settings;
    logger: Logger;
    ssoProviders: SsoProvider[];
    externalAccounts: ExternalAccounts;
    loginTokens: LoginTokens;
    interactiveAuth: InteractiveAuth;
};

type LoginStart = {
    providerId: string;
    browserToken: string;
    redirectUrl: string;
    redirectsErrors: boolean;
};

type ConfirmationStart = {
    challengeId: string;
    browserToken: string;
    redirectUrl?: string;
};

export type PendingConfirmation = {
    userId: string;
    operationName: string;
    providerName: string;
    providerUrl: string;
};

/** The failure of a known flow. `returnUrl` leads back to the app that started it, if that app gave one. */
export class SsoFlowError extends MatrixError {
    readonly returnUrl?: string;

    constructor({status, errcode, message}: MatrixError, returnUrl?: string) {
        super(status, errcode, message);
        this.returnUrl = returnUrl;
    }
}

function addQueryParameter(redirectUrl: string, name: string, value: string): string {
    const url = new URL(redirectUrl);
    url.searchParams.set(name, value);
    return url.href;
}

function createChallengeExpiredError(): MatrixError {
    return new MatrixError(400, SignInErrcode.SsoExpired, 'The authentication session is unknown, expired or has no SSO stage');
}

export class SingleSignOn {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    getProvider(providerId: string): SsoProvider {
        const provider = this.#dependencies.ssoProviders.find(({id}) => id === providerId);
        if (!provider) {
            throw new MatrixError(404, 'M_NOT_FOUND', `There is no SSO provider ${providerId}`);
        }
        return provider;
    }

    /** Resolves to the URL to which the browser goes next. */
    async startLogin({providerId, browserToken, redirectUrl, redirectsErrors}: LoginStart): Promise<string> {
        const {database, settings} = this.#dependencies;
        const purpose = {type: 'login', redirectUrl: resolveRedirectUrl(redirectUrl, settings), redirectsErrors} as const;
        try {
            return await startFlow(database, this.getProvider(providerId), browserToken, purpose);
        } catch (error) {
            return this.#handleFailure(error, providerId, purpose);
        }
    }

    async startConfirmation({challengeId, browserToken, redirectUrl}: ConfirmationStart): Promise<PendingConfirmation> {
        const {database, settings, interactiveAuth, externalAccounts, ssoProviders} = this.#dependencies;
        const challenge = await interactiveAuth.findChallenge(challengeId);
        const identity = challenge && await externalAccounts.findIdentity(challenge.userId, ssoProviders);
        if (!identity) {
            throw createChallengeExpiredError();
        }

        const {userId, operationName} = challenge;
        const {provider} = identity;
        const allowedUrl = redirectUrl === undefined ? undefined : resolveRedirectUrl(redirectUrl, settings);
        const purpose = {type: 'confirmation', challengeId, userId, redirectUrl: allowedUrl} as const;
        const providerUrl = await startFlow(database, provider, browserToken, purpose).
            catch((error: unknown) => this.#handleFailure(error, provider.id, purpose));
        return {userId, operationName, providerName: provider.name, providerUrl};
    }

    /** Resolves to the app URL to which the browser returns, or to undefined after a confirmation that has none. */
    async completeFlow(key: FlowKey, responseParameters: Record<string, string>): Promise<string | undefined> {
        const {database, externalAccounts, loginTokens} = this.#dependencies;
        const provider = this.getProvider(key.providerId);
        const {purpose, request} = await consumeFlow(database, key);
        try {
            const profile = await provider.verifyResponse(responseParameters, request);
            if (purpose.type === 'confirmation') {
                await this.#completeChallenge(purpose, provider, profile);
                return purpose.redirectUrl;
            }

            const userId = await externalAccounts.resolveAccount(provider, profile);
            return addQueryParameter(purpose.redirectUrl, 'loginToken', await loginTokens.issueToken(userId));
        } catch (error) {
            return this.#handleFailure(error, provider.id, purpose);
        }
    }

    async #completeChallenge(challenge: {challengeId: string; userId: string}, provider: SsoProvider, profile: ExternalProfile) {
        const {externalAccounts, interactiveAuth} = this.#dependencies;
        const identity = await externalAccounts.findIdentity(challenge.userId, [provider]);
        if (identity?.subject !== profile.subject) {
            throw new MatrixError(403, SignInErrcode.SubjectMismatch, `The provider authenticated someone other than ${challenge.userId}`);
        }

        assertProfileIsAllowed(profile);
        if (!await interactiveAuth.completeChallenge(challenge.challengeId)) {
            throw createChallengeExpiredError();
        }
    }

    /** Returns the URL that reports `cause` to the app if the app asked for that, and throws otherwise. */
    #handleFailure(cause: unknown, providerId: string, purpose: SsoPurpose): string {
        this.#dependencies.logger.warn({err: cause, providerId}, 'Single sign-on failed');
        const error = cause instanceof MatrixError ? cause : new MatrixError(403, SignInErrcode.SsoFailed, 'The SSO response is not valid');
        if (purpose.type === 'login' && purpose.redirectsErrors) {
            return addQueryParameter(purpose.redirectUrl, 'errcode', error.errcode);
        }
        throw new SsoFlowError(error, purpose.redirectUrl);
    }
}
