import {z} from 'zod';

import {identifyOpenIdUser} from '#accounts/openid_tokens';
import {defineRoute} from '#api/route';
import {FEDERATION_V1} from '#federation/transport/client';

export const OPENID_ROUTES = [

    // The caller is a service that the user gave the token to. It is not a homeserver, so its request has no signature.
    defineRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/openid/userinfo`,
        auth: 'none',
        rateLimit: 'anonymous',
        query: z.object({access_token: z.string()}),
        handler: async ({services, query}) => ({sub: await identifyOpenIdUser(services.database, query.access_token)}),
    }),
];
