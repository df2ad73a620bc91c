import {z} from 'zod';

import {createTranslator} from '#i18n/translator';
import {createAccount} from '#organisation/account_creation';
import {getAccountDetails, listAccounts} from '#organisation/account_queries';
import {listRooms} from '#organisation/room_queries';
import {createUserBodySchema} from '@chancery/protocol/account_api';
import {adminFlagBodySchema} from '@chancery/protocol/admin_api';
import {identifierSchema, userIdSchema} from '@chancery/protocol/room_api';

import {defineAdminRoute, pageQuerySchema} from './admin_route.ts';

const userParamsSchema = z.object({userId: userIdSchema});

export const ADMIN_USER_ROUTES = [
    defineAdminRoute({
        method: 'GET',
        path: '/admin/sign-in-methods',
        handler: ({services: {mailer, settings}}) => ({code: mailer.isConfigured, password: settings.isPasswordLoginEnabled}),
    }),
    defineAdminRoute({
        method: 'GET',
        path: '/admin/users',
        query: pageQuerySchema,
        handler: ({services, query}) => listAccounts(services, query),
    }),
    defineAdminRoute({
        method: 'POST',
        path: '/admin/users',
        body: createUserBodySchema,
        async handler({services, actor, body, request}) {
            const userId = await createAccount(services.users, actor, body);
            if (body.password !== undefined || body.email === undefined) {
                return {userId};
            }
            const translator = createTranslator(request.acceptsLanguages());
            return {userId, codeDelivery: await services.credentialChanges.deliverCode(userId, 'welcome', translator)};
        },
    }),
    defineAdminRoute({
        method: 'GET',
        path: '/admin/users/:userId',
        params: userParamsSchema,
        handler: ({services, params}) => getAccountDetails(services, params.userId),
    }),
    defineAdminRoute({
        method: 'GET',
        path: '/admin/users/:userId/rooms',
        params: userParamsSchema,
        query: pageQuerySchema,
        handler: ({services, params, query}) => listRooms(services, query, params.userId),
    }),
    defineAdminRoute({
        method: 'POST',
        path: '/admin/users/:userId/deactivate',
        params: userParamsSchema,
        handler: ({services, actor, params}) => services.accountLifecycle.deactivateUser(actor, params.userId),
    }),
    defineAdminRoute({
        method: 'POST',
        path: '/admin/users/:userId/reactivate',
        params: userParamsSchema,
        handler: ({services, actor, params}) => services.accountLifecycle.reactivateUser(actor, params.userId),
    }),
    defineAdminRoute({
        method: 'POST',
        path: '/admin/users/:userId/reset-login',
        params: userParamsSchema,
        handler({services, actor, params, request}) {
            return services.credentialChanges.resetLogin(actor, params.userId, createTranslator(request.acceptsLanguages()));
        },
    }),
    defineAdminRoute({
        method: 'PUT',
        path: '/admin/users/:userId/admin',
        params: userParamsSchema,
        body: adminFlagBodySchema,
        handler: ({services, actor, params, body}) => services.accountLifecycle.setAdminFlag(actor, params.userId, body.admin),
    }),
    defineAdminRoute({
        method: 'DELETE',
        path: '/admin/users/:userId/devices/:deviceId',
        params: userParamsSchema.extend({deviceId: identifierSchema}),
        handler: ({services, actor, params}) => services.accountLifecycle.signOutDevice(actor, params),
    }),
];
