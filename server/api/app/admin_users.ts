import {z} from 'zod';

import {deactivateUser} from '#accounts/deactivation';
import {defineRoute} from '#api/route';
import {createTranslator} from '#i18n/translator';
import {createUserBodySchema} from '@chancery/protocol/account_api';
import {userIdSchema} from '@chancery/protocol/room_api';

const userParamsSchema = z.object({userId: userIdSchema});

export const ADMIN_USER_ROUTES = [
    defineRoute({
        method: 'POST',
        path: '/admin/users',
        auth: 'admin',
        rateLimit: 'admin',
        body: createUserBodySchema,
        handler: async ({services, body}) => ({userId: await services.users.createUser(body)}),
    }),
    defineRoute({
        method: 'POST',
        path: '/admin/users/:userId/deactivate',
        auth: 'admin',
        rateLimit: 'admin',
        params: userParamsSchema,
        async handler({services, params}) {
            await deactivateUser(services, params.userId);
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: '/admin/users/:userId/reset-login',
        auth: 'admin',
        rateLimit: 'admin',
        params: userParamsSchema,
        handler({services, params, request}) {
            return services.credentialChanges.resetLogin(params.userId, createTranslator(request.acceptsLanguages()));
        },
    }),
];
