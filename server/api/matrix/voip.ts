import {defineRoute} from '#api/route';
import {createTurnCredentials} from '#calls/turn_credentials';
import {TURN_SERVER_PATH} from '@chancery/protocol/calls';

export const VOIP_ROUTES = [
    defineRoute({
        method: 'GET',
        path: TURN_SERVER_PATH,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        handler: ({services, session}) => createTurnCredentials(services.settings.turn, session.userId),
    }),
];
