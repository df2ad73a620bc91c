import {CLIENT_V3, defineRoute} from '#api/route';
import {setPusherBodySchema} from '@chancery/protocol/push_api';

export const PUSHER_ROUTES = [
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/pushers`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        handler: async ({services, session}) => ({pushers: await services.pushers.listPushers(session.userId)}),
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/pushers/set`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        body: setPusherBodySchema,
        async handler({services, session, body}) {
            if (body.kind === null) {
                await services.pushers.deletePusher(session.userId, body);
            } else {
                const {append = false, ...pusher} = body;
                await services.pushers.setPusher(session, pusher, append);
            }
            return {};
        },
    }),
];
