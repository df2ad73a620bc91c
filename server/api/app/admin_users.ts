import {z} from 'zod';

import {deactivateUser} from '#accounts/deactivation';
import {defineRoute} from '#api/route';
import {createUserBodySchema} from '@chancery/protocol/account_api';
import {userIdSchema} from '@chancery/protocol/room_api';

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
        params: z.object({userId: userIdSchema}),
        async handler({services, params}) {
            await deactivateUser(services, params.userId);
            return {};
        },
    }),
];
