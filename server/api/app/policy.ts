import {changePolicy} from '#organisation/policy_changes';
import {policyUpdateSchema} from '@chancery/protocol/policy_api';

import {defineAdminRoute} from './admin_route.ts';

export const POLICY_ROUTES = [
    defineAdminRoute({
        method: 'GET',
        path: '/admin/policy',
        handler: ({services}) => services.policy.getPolicy(),
    }),
    defineAdminRoute({
        method: 'PUT',
        path: '/admin/policy',
        body: policyUpdateSchema,
        handler: ({services, actor, body}) => changePolicy(services, actor, body),
    }),
    defineAdminRoute({
        method: 'GET',
        path: '/admin/policy/partners',
        handler: async ({services}) => ({partners: await services.federation.contacts.listPartners()}),
    }),
];
