import {defineRoute} from '#api/route';
import {toConsoleActor} from '#organisation/audit_log';
import {changePolicy} from '#organisation/policy_changes';
import {policyUpdateSchema} from '@chancery/protocol/policy_api';

export const POLICY_ROUTES = [
    defineRoute({
        method: 'GET',
        path: '/admin/policy',
        auth: 'admin',
        rateLimit: 'admin',
        handler: ({services}) => services.policy.getPolicy(),
    }),
    defineRoute({
        method: 'PUT',
        path: '/admin/policy',
        auth: 'admin',
        rateLimit: 'admin',
        body: policyUpdateSchema,
        handler: ({services, session, body}) => changePolicy(services, toConsoleActor(session), body),
    }),
];
