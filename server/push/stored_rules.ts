// The `m.push_rules` row holds only the user's own rules and the default rules that they have changed. The other default
// rules are added on reading, so that a new release can change them for everyone.

import {PUSH_RULE_KINDS} from '@chancery/protocol/push_rules';

import {buildDefaultRuleset} from './default_rules.ts';

import type {PushRule, PushRuleset} from '@chancery/protocol/push_rules';

/** The only default rule that precedes the user's own. */
const MASTER_RULE_ID = '.m.rule.master';

export type StoredRules = Partial<PushRuleset>;

function mergeRules(defaultRules: PushRule[], storedRules: PushRule[] = []): PushRule[] {
    const currentDefaults = defaultRules.map((rule) => {
        const {enabled, actions} = storedRules.find((storedRule) => storedRule.rule_id === rule.rule_id) ?? rule;
        return {...rule, enabled, actions};
    });
    return [
        ...currentDefaults.filter((rule) => rule.rule_id === MASTER_RULE_ID),
        ...storedRules.filter((rule) => !rule.default),
        ...currentDefaults.filter((rule) => rule.rule_id !== MASTER_RULE_ID),
    ];
}

export function buildRuleset(userId: string, storedRules: StoredRules = {}): PushRuleset {
    const ruleset = buildDefaultRuleset(userId);
    for (const kind of PUSH_RULE_KINDS) {
        ruleset[kind] = mergeRules(ruleset[kind], storedRules[kind]);
    }
    return ruleset;
}
