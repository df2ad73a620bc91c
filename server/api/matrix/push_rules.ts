import {CLIENT_V3, defineRoute} from '#api/route';
import {buildDefaultPushRules} from '#push/default_rules';

export const PUSH_RULE_ROUTES = [
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/pushrules`,
        auth: 'user',
        rateLimit: 'read',
        handler: ({session}) => buildDefaultPushRules(session.userId),
    }),
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/pushrules/global`,
        auth: 'user',
        rateLimit: 'read',
        handler: ({session}) => buildDefaultPushRules(session.userId).global,
    }),
];
