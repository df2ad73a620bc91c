import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';

import {buildRuleset} from './stored_rules.ts';

import type {AccountData} from '#accounts/account_data';
import type {StoredRules} from './stored_rules.ts';
import type {PushRule, PushRuleBody, PushRuleKind, PushRuleset} from '@chancery/protocol/push_rules';

/** The IDs of default rules start with a dot. */
const INVALID_RULE_ID_PATTERN = /^\.|[/\\]/;

type RuleKey = {kind: PushRuleKind; ruleId: string};

/** The ID of one of the user's own rules. `before` takes precedence. */
type RuleAnchor = {before?: string; after?: string};

function findRule(rules: PushRule[], ruleId: string): PushRule {
    const rule = rules.find((candidate) => candidate.rule_id === ruleId);
    if (!rule) {
        throw new MatrixError(404, 'M_NOT_FOUND', `There is no push rule ${ruleId}`);
    }
    return rule;
}

function omitRule(rules: PushRule[], ruleId: string): PushRule[] {
    return rules.filter((rule) => rule.rule_id !== ruleId);
}

function assertUserRuleId(ruleId: string): void {
    if (INVALID_RULE_ID_PATTERN.test(ruleId)) {
        throw new MatrixError(400, 'M_INVALID_PARAM', 'ruleId must not start with a dot, or contain a slash or a backslash');
    }
}

function selectRuleFields(kind: PushRuleKind, {actions, conditions = [], pattern}: PushRuleBody): PushRuleBody {
    if (kind === 'content' && pattern === undefined) {
        throw new MatrixError(400, 'M_MISSING_PARAM', 'A content rule requires pattern');
    }
    if (kind === 'room' || kind === 'sender') {
        return {actions};
    }
    return kind === 'content' ? {actions, pattern} : {actions, conditions};
}

/** Without an anchor, an existing rule keeps its index and a new one comes first. */
function findInsertionIndex(rules: PushRule[], ruleId: string, {before, after}: RuleAnchor): number {
    const anchorId = before ?? after;
    if (anchorId === undefined) {
        return Math.max(rules.findIndex((rule) => rule.rule_id === ruleId), 0);
    }

    const anchorIndex = omitRule(rules, ruleId).findIndex((rule) => rule.rule_id === anchorId && !rule.default);
    if (anchorIndex === -1) {
        throw new MatrixError(400, 'M_UNKNOWN', `before and after must name another user-defined rule of the same kind, not ${anchorId}`);
    }
    return before === undefined ? anchorIndex + 1 : anchorIndex;
}

export class PushRules {
    readonly #accountData: AccountData;

    constructor({accountData}: {accountData: AccountData}) {
        this.#accountData = accountData;
    }

    async getRuleset(userId: string): Promise<PushRuleset> {
        return (await this.#accountData.getContent({userId, type: EventType.PushRules}) as {global: PushRuleset}).global;
    }

    async getRule(userId: string, {kind, ruleId}: RuleKey): Promise<PushRule> {
        return findRule((await this.getRuleset(userId))[kind], ruleId);
    }

    async putRule(userId: string, {kind, ruleId}: RuleKey, body: PushRuleBody, anchor: RuleAnchor): Promise<void> {
        assertUserRuleId(ruleId);
        const fields = selectRuleFields(kind, body);
        await this.#updateStoredRules(userId, kind, (rules) => {
            const enabled = rules.find((rule) => rule.rule_id === ruleId)?.enabled ?? true;
            const index = findInsertionIndex(rules, ruleId, anchor);
            return omitRule(rules, ruleId).toSpliced(index, 0, {rule_id: ruleId, default: false, enabled, ...fields});
        });
    }

    /** Applies to default rules too. */
    updateRule(userId: string, {kind, ruleId}: RuleKey, fields: Partial<Pick<PushRule, 'actions' | 'enabled'>>): Promise<void> {
        return this.#updateStoredRules(userId, kind, (rules) => {
            const rule = findRule(buildRuleset(userId, {[kind]: rules})[kind], ruleId);
            return omitRule(rules, ruleId).toSpliced(findInsertionIndex(rules, ruleId, {}), 0, {...rule, ...fields});
        });
    }

    async deleteRule(userId: string, key: RuleKey): Promise<void> {
        // Clients routinely delete absent rules, and a refusal inside a stream write would roll back its whole batch.
        await this.getRule(userId, key);
        assertUserRuleId(key.ruleId);
        await this.#updateStoredRules(userId, key.kind, (rules) => omitRule(rules, key.ruleId));
    }

    #updateStoredRules(userId: string, kind: PushRuleKind, update: (rules: PushRule[]) => PushRule[]): Promise<void> {
        return this.#accountData.updateContent({userId, type: EventType.PushRules}, (stored: StoredRules = {}) => (
            {...stored, [kind]: update(stored[kind] ?? [])}
        ));
    }
}
