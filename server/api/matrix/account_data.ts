import {z} from 'zod';

import {MAX_ACCOUNT_DATA_BYTES} from '#accounts/account_data';
import {CLIENT_V3, defineRoute} from '#api/route';
import {MatrixError} from '@chancery/protocol/errors';
import {identifierSchema, jsonObjectSchema, roomIdSchema, userIdSchema} from '@chancery/protocol/room_api';

import {assertOwnUser} from './own_user.ts';

const ACCOUNT_DATA_PATHS = [`${CLIENT_V3}/user/:userId/account_data/:type`, `${CLIENT_V3}/user/:userId/rooms/:roomId/account_data/:type`];

const paramsSchema = z.object({userId: userIdSchema, roomId: roomIdSchema.optional(), type: identifierSchema});

export const ACCOUNT_DATA_ROUTES = ACCOUNT_DATA_PATHS.flatMap((path) => [
    defineRoute({
        method: 'GET',
        path,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        params: paramsSchema,
        async handler({services, session, params}) {
            assertOwnUser(session, params.userId);
            const content = await services.accountData.getContent(params);
            if (!content) {
                throw new MatrixError(404, 'M_NOT_FOUND', `There is no account data of type ${params.type}`);
            }
            return content;
        },
    }),
    defineRoute({
        method: 'PUT',
        path,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        maxBodyBytes: MAX_ACCOUNT_DATA_BYTES,
        params: paramsSchema,
        body: jsonObjectSchema,
        async handler({services, session, params, body}) {
            assertOwnUser(session, params.userId);
            await services.accountData.setContent(params, body);
            return {};
        },
    }),
]);
