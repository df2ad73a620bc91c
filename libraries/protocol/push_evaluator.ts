// Evaluates Matrix push rules. The receiver chooses the patterns and the sender chooses the text, so each evaluation has
// a budget for searching. A search that exceeds what is left does not match. Comparisons without a wildcard are free, so
// that a long message cannot disable the default rules or a room's notification level.

import {isJsonObject} from './events.ts';
import {matchesGlob, matchesGlobInWords} from './glob.ts';
import {canTriggerNotification} from './power_levels.ts';
import {PUSH_RULE_KINDS} from './push_rules.ts';

import type {BasicEvent} from './events.ts';
import type {PowerLevels} from './power_levels.ts';
import type {PushCondition, PushRule, PushRuleKind, PushRuleset} from './push_rules.ts';

/** A search costs the length of its text times the length of its pattern. */
const MAX_SEARCH_COST = 4_000_000;
const BODY_KEY = 'content.body';
const MEMBER_COUNT_PATTERN = /^(==|<=|>=|<|>)?(\d+)$/;
const PATH_SEGMENT_PATTERN = /(?:\\[\\.]|[^.])+/g;

export type PushEvent = BasicEvent & {room_id: string; sender: string; state_key?: string};

export type PushContext = {

    /** The owner of the rules. */
    userId: string;
    displayName?: string;
    joinedMemberCount: number;
    powerLevels: PowerLevels;
};

export type PushDecision = {
    shouldNotify: boolean;
    isHighlight: boolean;
    sound?: string;
};

type Evaluation = PushContext & {event: PushEvent; remainingCost: number};

/** `path` is separated by dots. A backslash escapes a dot or a backslash. */
export function splitPropertyPath(path: string): string[] {
    return (path.match(PATH_SEGMENT_PATTERN) ?? []).map((segment) => segment.replace(/\\([\\.])/g, '$1'));
}

function readProperty(event: PushEvent, path: string): unknown {
    const names = splitPropertyPath(path);
    return names.reduce<unknown>((value, name) => (isJsonObject(value) && Object.hasOwn(value, name) ? value[name] : undefined), event);
}

function matchesPattern(evaluation: Evaluation, key: string, pattern: string | undefined): boolean {
    const text = readProperty(evaluation.event, key);
    if (typeof text !== 'string' || pattern === undefined) {
        return false;
    }
    if (key !== BODY_KEY && !/[*?]/.test(pattern)) {
        return text.length === pattern.length && text.toLowerCase() === pattern.toLowerCase();
    }

    const cost = text.length * Math.max(pattern.length, 1);
    if (cost > evaluation.remainingCost) {
        return false;
    }
    evaluation.remainingCost -= cost;
    return (key === BODY_KEY ? matchesGlobInWords : matchesGlob)(text.toLowerCase(), pattern.toLowerCase());
}

/** The name must also occur literally, because its `*` and `?` are not wildcards. */
function containsDisplayName(evaluation: Evaluation): boolean {
    const {displayName = '', event} = evaluation;
    return displayName !== '' && matchesPattern(evaluation, BODY_KEY, displayName) &&
        String(event.content.body).toLowerCase().includes(displayName.toLowerCase());
}

function matchesMemberCount(memberCount: number, comparison = ''): boolean {
    const [, operator = '==', operand] = MEMBER_COUNT_PATTERN.exec(comparison) ?? [];
    const limit = Number(operand);
    return (operator.includes('=') && memberCount === limit) ||
        (operator.includes('<') && memberCount < limit) ||
        (operator.includes('>') && memberCount > limit);
}

function matchesCondition(evaluation: Evaluation, {kind, key = '', pattern, is, value}: PushCondition): boolean {
    const {event, joinedMemberCount, powerLevels} = evaluation;
    switch (kind) {
        case 'event_match':
            return matchesPattern(evaluation, key, pattern);
        case 'event_property_is':
            return value !== undefined && readProperty(event, key) === value;
        case 'event_property_contains': {
            const items = readProperty(event, key);
            return Array.isArray(items) && items.includes(value);
        }
        case 'contains_display_name':
            return containsDisplayName(evaluation);
        case 'room_member_count':
            return matchesMemberCount(joinedMemberCount, is);
        case 'sender_notification_permission':
            return canTriggerNotification(powerLevels, event.sender, key);
        default:
            return false;
    }
}

function matchesRule(evaluation: Evaluation, kind: PushRuleKind, {rule_id: ruleId, pattern, conditions = []}: PushRule): boolean {
    switch (kind) {
        case 'content':
            return matchesPattern(evaluation, BODY_KEY, pattern);
        case 'room':
            return ruleId === evaluation.event.room_id;
        case 'sender':
            return ruleId === evaluation.event.sender;
        default:
            return conditions.every((condition) => matchesCondition(evaluation, condition));
    }
}

function findMatchingRule(ruleset: PushRuleset, evaluation: Evaluation): PushRule | undefined {
    for (const kind of PUSH_RULE_KINDS) {
        const rule = ruleset[kind].find((candidate) => candidate.enabled && matchesRule(evaluation, kind, candidate));
        if (rule) {
            return rule;
        }
    }
    return undefined;
}

/** Returns the actions of the first enabled rule that matches. The user's own events match no rule. */
export function findPushActions(ruleset: PushRuleset, event: PushEvent, context: PushContext): PushRule['actions'] {
    const evaluation = {...context, event, remainingCost: MAX_SEARCH_COST};
    return event.sender === context.userId ? [] : findMatchingRule(ruleset, evaluation)?.actions ?? [];
}

export function parsePushActions(actions: PushRule['actions']): PushDecision {
    const tweaks = new Map(actions.filter((action) => typeof action !== 'string').map((tweak) => [tweak.set_tweak, tweak.value ?? true]));
    const sound = tweaks.get('sound');
    return {
        shouldNotify: actions.includes('notify'),
        isHighlight: tweaks.get('highlight') === true,
        sound: typeof sound === 'string' ? sound : undefined,
    };
}

export function evaluatePushRules(ruleset: PushRuleset, event: PushEvent, context: PushContext): PushDecision {
    return parsePushActions(findPushActions(ruleset, event, context));
}
