import {z} from 'zod';

import {createWrongPasswordError} from '#accounts/logins';
import {getClientAddress} from '#api/http/authentication';
import {CLIENT_V3, defineRoute} from '#api/route';
import {parseInput} from '#api/validation';
import {passwordCredentialsSchema} from '#sign_in/password_authenticator';
import {displayNameSchema, IS_ADMIN_FIELD} from '@chancery/protocol/account_api';
import {MatrixError} from '@chancery/protocol/errors';
import {identifierSchema} from '@chancery/protocol/room_api';
import {codeLoginSchema, LoginType, RESUME_DEVICE_FIELD} from '@chancery/protocol/sign_in_api';

import {buildClientDiscovery} from './discovery.ts';
import {formatTokens} from './tokens.ts';

import type {Authentication} from '#accounts/logins';
import type {Services} from '#services';

const loginBodySchema = z.looseObject({
    type: identifierSchema,
    device_id: identifierSchema.refine((deviceId) => deviceId !== '*', 'Expected a device ID other than "*"').nullish(),
    initial_device_display_name: displayNameSchema.nullish(),
    refresh_token: z.boolean().optional(),
    [RESUME_DEVICE_FIELD]: z.boolean().optional(),
});

const tokenLoginSchema = z.object({token: z.string()});

function listLoginFlows({ssoProviders, passwordAuthenticator, mailer}: Services): Array<{type: string}> {
    const ssoFlow = {type: LoginType.Sso, identity_providers: ssoProviders.map(({id, name}) => ({id, name}))};
    return [
        ssoProviders.length > 0 && ssoFlow,
        passwordAuthenticator.isEnabled && {type: LoginType.Password},
        mailer.isConfigured && {type: LoginType.Code},
        {type: LoginType.Token},
    ].filter((flow) => flow !== false);
}

async function identifyByPassword({passwordAuthenticator}: Services, body: unknown, clientAddress: string): Promise<Authentication> {
    const credentials = parseInput(passwordCredentialsSchema, body, 'M_BAD_JSON');
    const authentication = await passwordAuthenticator.identifyUser(credentials, clientAddress);
    if (!authentication) {
        throw createWrongPasswordError();
    }
    return authentication;
}

async function identifyUser(services: Services, body: z.output<typeof loginBodySchema>, clientAddress: string): Promise<Authentication> {
    switch (body.type) {
        case LoginType.Password:
            return identifyByPassword(services, body, clientAddress);
        case LoginType.Token:
            return services.loginTokens.consumeToken(parseInput(tokenLoginSchema, body, 'M_BAD_JSON').token);
        case LoginType.Code:
            return {userId: await services.codeAuthenticator.identifyUser(parseInput(codeLoginSchema, body, 'M_BAD_JSON'))};
        default:
            throw new MatrixError(400, 'M_UNKNOWN', `The login type ${body.type} is not supported`);
    }
}

export const LOGIN_ROUTES = [
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/login`,
        auth: 'none',
        rateLimit: 'anonymous',
        handler: ({services}) => ({flows: listLoginFlows(services)}),
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/login`,
        auth: 'none',
        rateLimit: 'login',
        body: loginBodySchema,
        async handler({services, body, request}) {
            const clientAddress = getClientAddress(request);
            const credentials = await services.logins.issueCredentials({
                ...await identifyUser(services, body, clientAddress),
                clientAddress,
                deviceId: body.device_id ?? undefined,
                deviceName: body.initial_device_display_name ?? undefined,
                resumesDevice: body[RESUME_DEVICE_FIELD],
                isRefreshable: body.refresh_token,
            });
            return {
                user_id: credentials.userId,
                device_id: credentials.deviceId,
                ...formatTokens(credentials),
                well_known: buildClientDiscovery(services.settings),
                [IS_ADMIN_FIELD]: credentials.isAdmin,
            };
        },
    }),
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/account/whoami`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        handler: ({session}) => ({user_id: session.userId, device_id: session.deviceId, [IS_ADMIN_FIELD]: session.isAdmin}),
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/logout`,
        auth: 'user',
        guests: 'open',
        isLogout: true,
        rateLimit: 'write',
        async handler({services, session}) {
            await services.devices.signOut(session.userId, [session.deviceId]);
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/logout/all`,
        auth: 'user',
        guests: 'open',
        isLogout: true,
        rateLimit: 'write',
        async handler({services, session}) {
            // Expired tokens stay stored, and a leaked one must not wipe the account's other devices.
            services.sessions.assertNotExpired(session);
            await services.devices.signOut(session.userId);
            return {};
        },
    }),
];
