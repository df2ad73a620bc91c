import {z} from 'zod';

import {CLIENT_V3, defineRoute} from '#api/route';
import {MatrixError} from '@chancery/protocol/errors';
import {userIdSchema} from '@chancery/protocol/room_api';

import {assertOwnUser} from './own_user.ts';

import type {AuthLevel, HttpMethod, Route} from '#api/route';

type Refusal = {status: number; errcode: string; message: string};

const PRESENCE_PATH = `${CLIENT_V3}/presence/:userId/status`;

const NO_REGISTRATION = {status: 403, errcode: 'M_FORBIDDEN', message: 'Registration is disabled: the organisation provides accounts'};
const NO_DEACTIVATION = {status: 403, errcode: 'M_FORBIDDEN', message: 'Only an administrator can deactivate an account'};
const NO_ADDRESS_CHANGES = {status: 403, errcode: 'M_FORBIDDEN', message: 'The organisation manages email addresses and phone numbers'};
const NO_ADDRESS_VALIDATION = {...NO_ADDRESS_CHANGES, errcode: 'M_THREEPID_DENIED'};
const NO_BRIDGES = {status: 404, errcode: 'M_NOT_FOUND', message: 'The server has no third-party protocols'};

function defineRefusal(method: HttpMethod, path: string, auth: AuthLevel, {status, errcode, message}: Refusal): Route {
    return defineRoute({
        method,
        path,
        auth,
        rateLimit: auth === 'none' ? 'anonymous' : 'read',
        handler() {
            throw new MatrixError(status, errcode, message);
        },
    });
}

/** The answers for what is left out on purpose: open registration, identity servers, application services and presence. */
export const DISABLED_FEATURE_ROUTES = [
    defineRefusal('POST', `${CLIENT_V3}/register`, 'none', NO_REGISTRATION),
    defineRefusal('GET', `${CLIENT_V3}/register/available`, 'none', NO_REGISTRATION),
    defineRefusal('GET', '/_matrix/client/v1/register/m.login.registration_token/validity', 'none', NO_REGISTRATION),
    defineRefusal('POST', `${CLIENT_V3}/account/deactivate`, 'user', NO_DEACTIVATION),
    ...['register', 'account/password', 'account/3pid'].flatMap((purpose) => ['email', 'msisdn'].map((medium) => {
        return defineRefusal('POST', `${CLIENT_V3}/${purpose}/${medium}/requestToken`, 'none', NO_ADDRESS_VALIDATION);
    })),
    ...['3pid', '3pid/add', '3pid/bind', '3pid/delete', '3pid/unbind'].map((suffix) => {
        return defineRefusal('POST', `${CLIENT_V3}/account/${suffix}`, 'user', NO_ADDRESS_CHANGES);
    }),
    ...['protocol/:protocol', 'location{/:protocol}', 'user{/:protocol}'].map((suffix) => {
        return defineRefusal('GET', `${CLIENT_V3}/thirdparty/${suffix}`, 'user', NO_BRIDGES);
    }),
    defineRoute({method: 'GET', path: `${CLIENT_V3}/account/3pid`, auth: 'user', rateLimit: 'read', handler: () => ({threepids: []})}),
    defineRoute({method: 'GET', path: `${CLIENT_V3}/thirdparty/protocols`, auth: 'user', rateLimit: 'read', handler: () => ({})}),
    defineRoute({method: 'GET', path: PRESENCE_PATH, auth: 'user', rateLimit: 'read', handler: () => ({presence: 'offline'})}),
    defineRoute({
        method: 'PUT',
        path: PRESENCE_PATH,
        auth: 'user',
        rateLimit: 'write',
        params: z.object({userId: userIdSchema}),
        handler({session, params}) {
            assertOwnUser(session, params.userId);
            return {};
        },
    }),
];
