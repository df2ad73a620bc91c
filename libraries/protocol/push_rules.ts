import * as z from 'zod';

import {MAX_IDENTIFIER_BYTES} from './limits.ts';
import {identifierSchema} from './room_api.ts';

/** In order of priority. */
export const PUSH_RULE_KINDS = ['override', 'content', 'room', 'sender', 'underride'] as const;

const MAX_RULE_ITEMS = 20;

const parameterSchema = z.string().max(MAX_IDENTIFIER_BYTES);

const pushConditionSchema = z.looseObject({
    kind: parameterSchema,
    key: parameterSchema.optional(),
    pattern: parameterSchema.optional(),
    is: parameterSchema.optional(),
    value: z.union([parameterSchema, z.int(), z.boolean(), z.null()]).optional(),
});

const pushActionsSchema = z.
    array(z.union([parameterSchema, z.looseObject({set_tweak: parameterSchema, value: z.unknown().optional()})])).
    max(MAX_RULE_ITEMS);

/** Body of `PUT /pushrules/global/:kind/:ruleId`. */
export const pushRuleBodySchema = z.object({
    actions: pushActionsSchema,
    conditions: z.array(pushConditionSchema).max(MAX_RULE_ITEMS).optional(),
    pattern: parameterSchema.optional(),
});

export const pushRuleSchema = pushRuleBodySchema.extend({rule_id: identifierSchema, default: z.boolean(), enabled: z.boolean()});

export type PushRuleKind = typeof PUSH_RULE_KINDS[number];
export type PushCondition = z.infer<typeof pushConditionSchema>;
export type PushRuleBody = z.infer<typeof pushRuleBodySchema>;
export type PushRule = z.infer<typeof pushRuleSchema>;

/** The `global` field of `m.push_rules`. The rules of each kind are in order of priority. */
export type PushRuleset = Record<PushRuleKind, PushRule[]>;
