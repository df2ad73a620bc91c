import {z} from 'zod';

import {CLIENT_V3, defineRoute} from '#api/route';
import {PUSH_RULE_KINDS, pushRuleBodySchema, pushRuleSchema} from '@chancery/protocol/push_rules';
import {identifierSchema} from '@chancery/protocol/room_api';

import type {PushRule} from '@chancery/protocol/push_rules';

const RULE_PATH = `${CLIENT_V3}/pushrules/global/:kind/:ruleId`;

const ruleParamsSchema = z.object({kind: z.enum(PUSH_RULE_KINDS), ruleId: identifierSchema});

function defineFieldRoutes(field: 'actions' | 'enabled', bodySchema: z.ZodType<Partial<PushRule>>) {
    return [
        defineRoute({
            method: 'GET',
            path: `${RULE_PATH}/${field}`,
            auth: 'user',
            guests: 'open',
            rateLimit: 'read',
            params: ruleParamsSchema,
            handler: async ({services, session, params}) => ({[field]: (await services.pushRules.getRule(session.userId, params))[field]}),
        }),
        defineRoute({
            method: 'PUT',
            path: `${RULE_PATH}/${field}`,
            auth: 'user',
            guests: 'open',
            rateLimit: 'write',
            params: ruleParamsSchema,
            body: bodySchema,
            async handler({services, session, params, body}) {
                await services.pushRules.updateRule(session.userId, params, body);
                return {};
            },
        }),
    ];
}

export const PUSH_RULE_ROUTES = [
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/pushrules`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        handler: async ({services, session}) => ({global: await services.pushRules.getRuleset(session.userId)}),
    }),
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/pushrules/global`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        handler: ({services, session}) => services.pushRules.getRuleset(session.userId),
    }),
    defineRoute({
        method: 'GET',
        path: RULE_PATH,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        params: ruleParamsSchema,
        handler: ({services, session, params}) => services.pushRules.getRule(session.userId, params),
    }),
    defineRoute({
        method: 'PUT',
        path: RULE_PATH,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        params: ruleParamsSchema,
        query: z.object({before: identifierSchema.optional(), after: identifierSchema.optional()}),
        body: pushRuleBodySchema,
        async handler({services, session, params, query, body}) {
            await services.pushRules.putRule(session.userId, params, body, query);
            return {};
        },
    }),
    defineRoute({
        method: 'DELETE',
        path: RULE_PATH,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        params: ruleParamsSchema,
        async handler({services, session, params}) {
            await services.pushRules.deleteRule(session.userId, params);
            return {};
        },
    }),
    ...defineFieldRoutes('actions', pushRuleSchema.pick({actions: true})),
    ...defineFieldRoutes('enabled', pushRuleSchema.pick({enabled: true})),
];
