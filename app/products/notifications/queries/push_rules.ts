import {EventType} from '@chancery/protocol/events';
import {evaluatePushRules} from '@chancery/protocol/push_evaluator';
import {parsePushRuleset} from '@client/rest/notification_levels';
import {readPowerLevels} from '@database/room_state';
import {readAccountData} from '@queries/account_data';

import type {PushDecision, PushEvent} from '@chancery/protocol/push_evaluator';
import type {Reader} from '@database/transaction';

export type RuleEvaluator = (event: PushEvent) => PushDecision;

/** Returns a function that applies the account's push rules, and thereby the room's notification level, to events of `roomId`. */
export async function readRuleEvaluator(reader: Reader, userId: string, roomId: string): Promise<RuleEvaluator> {
    const ruleset = parsePushRuleset(await readAccountData(reader, EventType.PushRules) ?? {});
    const powerLevels = await readPowerLevels(reader, roomId);
    const row = await reader.queryFirst<{joined_member_count: number; display_name: string | null}>(`
        SELECT joined_member_count, (SELECT display_name FROM members WHERE room_id = ?1 AND user_id = ?2) AS display_name
        FROM rooms WHERE room_id = ?1
    `, roomId, userId);

    const context = {userId, powerLevels, displayName: row?.display_name ?? undefined, joinedMemberCount: row?.joined_member_count ?? 0};
    return (event) => evaluatePushRules(ruleset, event, context);
}
