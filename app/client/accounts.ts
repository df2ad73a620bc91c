import {z} from 'zod';

import {LoginType, RESUME_DEVICE_FIELD, SIGN_IN_CODE_PATH} from '@chancery/protocol/sign_in_api';
import {AppError, toAppError} from '@utils/errors';
import {parseHttpUrl} from '@utils/server_address';

import {CLIENT_API_PATH, parseResponse, requestJson} from './http';
import {createLenientArraySchema} from './schemas';

import type {JsonObject} from '@chancery/protocol/events';
import type {AccountsApi, Credentials, LoginDevice, LoginOptions, ServerLocation} from '@typings/accounts';
import type {Fetch} from '@typings/runtime';

const DISCOVERY_TIMEOUT_MS = 8_000;

const wellKnownSchema = z.object({'m.homeserver': z.object({base_url: z.string()})});
const versionsSchema = z.object({versions: z.array(z.string())});
const loginFlowsSchema = z.object({
    flows: createLenientArraySchema(z.object({
        type: z.string(),
        identity_providers: createLenientArraySchema(z.object({id: z.string(), name: z.string()})),
    })),
});
const loginSchema = z.object({user_id: z.string(), device_id: z.string(), access_token: z.string()});

async function fetchDocument<Document>(fetch: Fetch, url: string, schema: z.ZodType<Document>): Promise<Document> {
    return parseResponse(schema, await requestJson(fetch, {method: 'GET', url, timeoutMs: DISCOVERY_TIMEOUT_MS}));
}

async function resolveBaseUrl(fetch: Fetch, origin: string): Promise<string> {
    // The document is optional, and a browser reports a 404 without CORS headers as a network error.
    const wellKnown = await fetchDocument(fetch, `${origin}/.well-known/matrix/client`, wellKnownSchema).catch(() => undefined);
    if (!wellKnown) {
        return origin;
    }

    const url = parseHttpUrl(wellKnown['m.homeserver'].base_url);
    if (!url || (url.protocol === 'http:' && origin.startsWith('https:'))) {
        throw new AppError('not_a_homeserver', `The well-known base_url of ${origin} is invalid or downgrades HTTPS to HTTP`);
    }
    return url.origin + url.pathname.replace(/\/+$/, '');
}

async function discoverServer(fetch: Fetch, location: ServerLocation): Promise<ServerLocation> {
    const baseUrl = await resolveBaseUrl(fetch, location.baseUrl);
    try {
        await fetchDocument(fetch, `${baseUrl}/_matrix/client/versions`, versionsSchema);
    } catch (error) {
        const isTemporary = ['unreachable', 'rate_limited'].includes(toAppError(error).code);
        throw isTemporary ? error : new AppError('not_a_homeserver', `No homeserver answers at ${baseUrl}`, error);
    }
    return {name: location.name, baseUrl};
}

async function getLoginOptions(fetch: Fetch, baseUrl: string): Promise<LoginOptions> {
    const {flows} = await fetchDocument(fetch, `${baseUrl}${CLIENT_API_PATH}/login`, loginFlowsSchema);
    return {
        supportsPassword: flows.some((flow) => flow.type === LoginType.Password),
        supportsCode: flows.some((flow) => flow.type === LoginType.Code),
        providers: flows.find((flow) => flow.type === LoginType.Sso)?.identity_providers ?? [],
    };
}

async function requestLogin(fetch: Fetch, baseUrl: string, device: LoginDevice, fields: JsonObject): Promise<Credentials> {
    const body = {...fields, device_id: device.deviceId, [RESUME_DEVICE_FIELD]: true, initial_device_display_name: device.displayName};
    const login = parseResponse(loginSchema, await requestJson(fetch, {method: 'POST', url: `${baseUrl}${CLIENT_API_PATH}/login`, body}));
    return {userId: login.user_id, deviceId: login.device_id, accessToken: login.access_token};
}

export function createAccountsApi(fetch: Fetch): AccountsApi {
    return {
        discoverServer: (location) => discoverServer(fetch, location),
        getLoginOptions: (baseUrl) => getLoginOptions(fetch, baseUrl),
        loginWithPassword: (baseUrl, user, password, device) => {
            return requestLogin(fetch, baseUrl, device, {type: LoginType.Password, identifier: {type: 'm.id.user', user}, password});
        },
        requestSignInCode: async (baseUrl, email) => {
            await requestJson(fetch, {method: 'POST', url: baseUrl + SIGN_IN_CODE_PATH, body: {email}});
        },
        loginWithCode: (baseUrl, login, device) => requestLogin(fetch, baseUrl, device, {type: LoginType.Code, ...login}),
        exchangeLoginToken: (baseUrl, token, device) => requestLogin(fetch, baseUrl, device, {type: LoginType.Token, token}),
    };
}
