import {z} from 'zod';

import {authDataSchema} from '#accounts/interactive_auth';
import {getClientAddress} from '#api/http/authentication';
import {CLIENT_V3, defineRoute} from '#api/route';
import {createTranslator} from '#i18n/translator';
import {emailSchema, newPasswordSchema} from '@chancery/protocol/account_api';
import {CONFIRMATION_CODE_PATH, SIGN_IN_CODE_PATH} from '@chancery/protocol/sign_in_api';

export const CREDENTIAL_ROUTES = [
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/account/password`,
        auth: 'user',
        rateLimit: 'profile',
        body: z.object({auth: authDataSchema, new_password: newPasswordSchema, logout_devices: z.boolean().default(true)}),
        async handler({services, session, body, request}) {
            const authRequest = {session, auth: body.auth, clientAddress: getClientAddress(request)};
            await services.credentialChanges.changePassword(authRequest, body.new_password, body.logout_devices);
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: SIGN_IN_CODE_PATH,
        auth: 'none',
        rateLimit: 'login',
        body: z.object({email: emailSchema}),
        async handler({services, body, request}) {
            await services.codeAuthenticator.requestLoginCode(body.email, createTranslator(request.acceptsLanguages()));
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: CONFIRMATION_CODE_PATH,
        auth: 'user',
        guests: 'open',
        rateLimit: 'codeRequest',
        async handler({services, session, request}) {
            await services.codeAuthenticator.sendCode(session.userId, 'confirmation', createTranslator(request.acceptsLanguages()));
            return {};
        },
    }),
];
