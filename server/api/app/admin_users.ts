import {z} from 'zod';

import {defineRoute} from '#api/route';
import {createTranslator} from '#i18n/translator';
import {createAccount} from '#organisation/account_creation';
import {toConsoleActor} from '#organisation/audit_log';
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
        async handler({services, session, body, request}) {
            const userId = await createAccount(services.users, toConsoleActor(session), body);
            if (body.password !== undefined || body.email === undefined) {
                return {userId};
            }
            const translator = createTranslator(request.acceptsLanguages());
            return {userId, codeDelivery: await services.credentialChanges.deliverCode(userId, 'welcome', translator)};
        },
    }),
    defineRoute({
        method: 'POST',
        path: '/admin/users/:userId/deactivate',
        auth: 'admin',
        rateLimit: 'admin',
        params: userParamsSchema,
        async handler({services, session, params}) {
            await services.accountLifecycle.deactivateUser(toConsoleActor(session), params.userId);
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: '/admin/users/:userId/reset-login',
        auth: 'admin',
        rateLimit: 'admin',
        params: userParamsSchema,
        handler({services, session, params, request}) {
            const translator = createTranslator(request.acceptsLanguages());
            return services.credentialChanges.resetLogin(toConsoleActor(session), params.userId, translator);
        },
    }),
];
