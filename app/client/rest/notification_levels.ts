// As in other Matrix apps, a muted room has an override rule without actions, which precedes the rules for mentions.
// A room that notifies only of mentions has a room rule without actions, which follows them.

import {z} from 'zod';

import {isRoomId} from '@chancery/protocol/identifiers';
import {pushRuleSchema} from '@chancery/protocol/push_rules';
import {CLIENT_API_PATH} from '@client/http';
import {createLenientArraySchema} from '@client/schemas';
import {toAppError} from '@utils/errors';

import type {RestClient} from './client';
import type {JsonObject} from '@chancery/protocol/events';
import type {PushRule, PushRuleBody, PushRuleset} from '@chancery/protocol/push_rules';
import type {NotificationLevel} from '@typings/preferences';

const rulesSchema = createLenientArraySchema(pushRuleSchema);
const rulesetSchema = z.
    object({override: rulesSchema, content: rulesSchema, room: rulesSchema, sender: rulesSchema, underride: rulesSchema}).
    catch({override: [], content: [], room: [], sender: [], underride: []});

/** Omits malformed rules. `content` is that of `m.push_rules`. */
export function parsePushRuleset(content: JsonObject): PushRuleset {
    return rulesetSchema.parse(content.global);
}

function isSilentRule({enabled, actions}: PushRule): boolean {
    return enabled && !actions.includes('notify');
}

function getMatchedRoomId({conditions = []}: PushRule): unknown {
    const [condition] = conditions;
    return conditions.length === 1 && condition?.key === 'room_id' ? condition.pattern ?? condition.value : undefined;
}

/** Returns the level of each room whose level is not `all`. `content` is that of `m.push_rules`. */
export function parseNotificationLevels(content: JsonObject): Map<string, NotificationLevel> {
    const {override, room} = parsePushRuleset(content);
    return new Map<string, NotificationLevel>([
        ...room.filter(isSilentRule).map((rule) => [rule.rule_id, 'mentions'] as const),
        ...override.filter(isSilentRule).map(getMatchedRoomId).filter(isRoomId).map((roomId) => [roomId, 'muted'] as const),
    ]);
}

/** Muting leaves the room rule in place, so it tells the level from before. `content` is that of `m.push_rules`. */
export function parseUnmutedLevel(content: JsonObject, roomId: string): NotificationLevel {
    return parsePushRuleset(content).room.some((rule) => rule.rule_id === roomId && isSilentRule(rule)) ? 'mentions' : 'all';
}

/** Replacing a rule that another app has disabled would leave it disabled. */
async function putEnabledRule(client: RestClient, path: string, rule: PushRuleBody): Promise<void> {
    await client.request('PUT', path, rule);
    await client.request('PUT', `${path}/enabled`, {enabled: true});
}

async function deleteRuleIfPresent(client: RestClient, path: string): Promise<void> {
    try {
        await client.request('DELETE', path);
    } catch (error) {
        if (toAppError(error).code !== 'not_found') {
            throw error;
        }
    }
}

/** After each of the requests, the room has either its previous level or `level`. */
export async function putNotificationLevel(client: RestClient, roomId: string, level: NotificationLevel): Promise<void> {
    const overridePath = `${CLIENT_API_PATH}/pushrules/global/override/${encodeURIComponent(roomId)}`;
    const roomPath = `${CLIENT_API_PATH}/pushrules/global/room/${encodeURIComponent(roomId)}`;
    if (level === 'muted') {
        await putEnabledRule(client, overridePath, {actions: [], conditions: [{kind: 'event_match', key: 'room_id', pattern: roomId}]});
        return;
    }

    await (level === 'mentions' ? putEnabledRule(client, roomPath, {actions: []}) : deleteRuleIfPresent(client, roomPath));
    await deleteRuleIfPresent(client, overridePath);
}
