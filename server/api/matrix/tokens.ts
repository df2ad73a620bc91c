import {z} from 'zod';

import {issueOpenIdToken, OPENID_TOKEN_LIFETIME_SECONDS} from '#accounts/openid_tokens';
import {refreshSession} from '#accounts/refresh_tokens';
import {CLIENT_V3, defineRoute} from '#api/route';
import {userIdSchema} from '@chancery/protocol/room_api';

import {assertOwnUser} from './own_user.ts';

import type {Renewal} from '#accounts/refresh_tokens';

export function formatTokens({accessToken, renewal}: {accessToken: string; renewal?: Renewal}): object {
    return {
        access_token: accessToken,
        ...renewal && {refresh_token: renewal.refreshToken, expires_in_ms: Math.max(renewal.expiresTs - Date.now(), 0)},
    };
}

export const TOKEN_ROUTES = [
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/refresh`,
        auth: 'none',
        rateLimit: 'login',
        body: z.object({refresh_token: z.string()}),
        handler: async ({services, body}) => formatTokens(await refreshSession(services, body.refresh_token)),
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/user/:userId/openid/request_token`,
        auth: 'user',
        rateLimit: 'openId',
        params: z.object({userId: userIdSchema}),
        async handler({services, session, params}) {
            assertOwnUser(session, params.userId);
            return {
                access_token: await issueOpenIdToken(services.database, session),
                token_type: 'Bearer',
                matrix_server_name: services.settings.serverName,
                expires_in: OPENID_TOKEN_LIFETIME_SECONDS,
            };
        },
    }),
];
