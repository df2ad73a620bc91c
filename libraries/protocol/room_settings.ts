import type {HistoryVisibility, JoinRule, JsonObject} from './events.ts';

const JOIN_RULES: JoinRule[] = ['invite', 'public', 'knock', 'restricted', 'knock_restricted', 'private'];
const HISTORY_VISIBILITIES: HistoryVisibility[] = ['world_readable', 'shared', 'invited', 'joined'];

export function parseJoinRule(value: unknown): JoinRule {
    return JOIN_RULES.find((joinRule) => joinRule === value) ?? 'invite';
}

export function parseHistoryVisibility(value: unknown): HistoryVisibility {
    return HISTORY_VISIBILITIES.find((visibility) => visibility === value) ?? 'shared';
}

/** True if anybody may join or ask to join. The room directory lists no other rooms. */
export function isListableJoinRule(joinRule: JoinRule): boolean {
    return joinRule === 'public' || joinRule === 'knock' || joinRule === 'knock_restricted';
}

export function buildTopicContent(topic: string): JsonObject {
    return {topic, 'm.topic': {'m.text': [{body: topic, mimetype: 'text/plain'}]}};
}
