import {z} from 'zod';

import {defineRoute} from '#api/route';
import {MAX_RENDEZVOUS_MESSAGES, QR_LOGIN_PATH, rendezvousIdSchema, rendezvousMessageSchema} from '@chancery/protocol/qr_login_api';
import {jsonObjectSchema} from '@chancery/protocol/room_api';

const RENDEZVOUS_PATH = `${QR_LOGIN_PATH}/:rendezvousId`;

const paramsSchema = z.object({rendezvousId: rendezvousIdSchema});

export const QR_LOGIN_ROUTES = [
    defineRoute({
        method: 'POST',
        path: QR_LOGIN_PATH,
        auth: 'none',
        rateLimit: 'rendezvous',
        handler: async ({services}) => ({rendezvousId: await services.qrLogins.createRendezvous()}),
    }),
    defineRoute({
        method: 'GET',
        path: RENDEZVOUS_PATH,
        auth: 'none',
        rateLimit: 'anonymous',
        params: paramsSchema,
        handler: async ({services, params}) => ({messages: await services.qrLogins.listMessages(params.rendezvousId)}),
    }),
    defineRoute({
        method: 'PUT',
        path: `${RENDEZVOUS_PATH}/messages/:index`,
        auth: 'none',
        rateLimit: 'anonymous',
        params: paramsSchema.extend({index: z.coerce.number().int().min(0).lt(MAX_RENDEZVOUS_MESSAGES)}),
        body: z.object({message: rendezvousMessageSchema}),
        async handler({services, params, body}) {
            await services.qrLogins.putMessage(params.rendezvousId, params.index, body.message);
            return {};
        },
    }),
    defineRoute({
        method: 'DELETE',
        path: RENDEZVOUS_PATH,
        auth: 'none',
        rateLimit: 'anonymous',
        params: paramsSchema,
        async handler({services, params}) {
            await services.qrLogins.deleteRendezvous(params.rendezvousId);
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: `${RENDEZVOUS_PATH}/approval`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'crossSigning',
        params: paramsSchema,
        body: z.object({signatures: jsonObjectSchema}),
        async handler({services, session, params, body}) {
            return {loginToken: await services.qrLogins.approveLogin(session, params.rendezvousId, body.signatures)};
        },
    }),
];
