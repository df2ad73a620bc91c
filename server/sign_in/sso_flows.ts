import {MoreThan} from 'typeorm';

import {SsoFlowEntity} from '#database/entities/sign_in';
import {generateToken, hashToken} from '#utils/tokens';
import {MatrixError} from '@chancery/protocol/errors';
import {SignInErrcode} from '@chancery/protocol/sign_in_api';

import type {Database} from '#database/database';
import type {SsoFlow, SsoPurpose} from '#database/entities/sign_in';
import type {AuthorizationRequest, SsoProvider} from './providers/types.ts';

export const SSO_FLOW_LIFETIME_MS = 900_000;

export type FlowKey = {
    providerId: string;
    state: string;

    /** The secret in the cookie of the browser. */
    browserToken: string;
};

function buildAuthorizationRequest(state: string, {nonce, codeVerifier, purpose, startedTs}: SsoFlow): AuthorizationRequest {
    return {state, nonce, codeVerifier, minAuthenticationTs: purpose.type === 'confirmation' ? startedTs : undefined};
}

function hashFlowKey({providerId, state, browserToken}: FlowKey) {
    return {providerId, stateHash: hashToken(state), browserHash: hashToken(browserToken)};
}

/** Stores a new flow and resolves to the provider URL at which it continues. */
export async function startFlow(database: Database, provider: SsoProvider, browserToken: string, purpose: SsoPurpose): Promise<string> {
    const state = generateToken();
    const startedTs = Date.now();
    const flow = {
        ...hashFlowKey({providerId: provider.id, state, browserToken}),
        nonce: generateToken(),
        codeVerifier: generateToken(),
        purpose,
        startedTs,
        expiresTs: startedTs + SSO_FLOW_LIFETIME_MS,
    };

    const url = await provider.buildAuthorizationUrl(buildAuthorizationRequest(state, flow));
    await database.manager.insert(SsoFlowEntity, flow);
    return url;
}

/** Succeeds once per flow, and only for the browser that started it. */
export async function consumeFlow({manager}: Database, key: FlowKey): Promise<{purpose: SsoPurpose; request: AuthorizationRequest}> {
    const criteria = {...hashFlowKey(key), expiresTs: MoreThan(Date.now())};
    const flow = await manager.findOneBy(SsoFlowEntity, criteria);
    if (!flow || (await manager.delete(SsoFlowEntity, criteria)).affected !== 1) {
        throw new MatrixError(400, SignInErrcode.SsoExpired, 'The SSO flow is unknown, used, expired or belongs to another browser');
    }
    return {purpose: flow.purpose, request: buildAuthorizationRequest(key.state, flow)};
}
