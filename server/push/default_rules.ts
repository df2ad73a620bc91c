import {EventType} from '@chancery/protocol/events';

import type {PushCondition, PushRule, PushRuleset} from '@chancery/protocol/push_rules';

const NOTIFY = 'notify';
const HIGHLIGHT = {set_tweak: 'highlight'};
const DEFAULT_SOUND = {set_tweak: 'sound', value: 'default'};
const RING_SOUND = {set_tweak: 'sound', value: 'ring'};
const HAS_TWO_MEMBERS = {kind: 'room_member_count', is: '2'};

function createRule(name: string, conditions: PushCondition[], actions: PushRule['actions'] = []): PushRule {
    return {rule_id: `.m.rule.${name}`, default: true, enabled: true, conditions, actions};
}

function matchField(key: string, pattern: string) {
    return {kind: 'event_match', key, pattern};
}

function matchType(eventType: string) {
    return matchField('type', eventType);
}

function buildOverrideRules(userId: string) {
    return [
        {...createRule('master', []), enabled: false},
        createRule('suppress_notices', [matchField('content.msgtype', 'm.notice')]),
        createRule('invite_for_me', [
            matchType(EventType.Member),
            matchField('content.membership', 'invite'),
            matchField('state_key', userId),
        ], [NOTIFY, DEFAULT_SOUND]),
        createRule('member_event', [matchType(EventType.Member)]),
        createRule('is_user_mention', [
            {kind: 'event_property_contains', key: 'content.m\\.mentions.user_ids', value: userId},
        ], [NOTIFY, DEFAULT_SOUND, HIGHLIGHT]),
        createRule('is_room_mention', [
            {kind: 'event_property_is', key: 'content.m\\.mentions.room', value: true},
            {kind: 'sender_notification_permission', key: 'room'},
        ], [NOTIFY, HIGHLIGHT]),
        createRule('tombstone', [matchType(EventType.Tombstone), matchField('state_key', '')], [NOTIFY, HIGHLIGHT]),
        createRule('reaction', [matchType('m.reaction')]),
        createRule('room.server_acl', [matchType(EventType.ServerAcl), matchField('state_key', '')]),
        createRule('suppress_edits', [{kind: 'event_property_is', key: 'content.m\\.relates_to.rel_type', value: 'm.replace'}]),
    ];
}

const UNDERRIDE_RULES = [
    createRule('call', [matchType('m.call.invite')], [NOTIFY, RING_SOUND]),
    createRule('encrypted_room_one_to_one', [HAS_TWO_MEMBERS, matchType(EventType.Encrypted)], [NOTIFY, DEFAULT_SOUND]),
    createRule('room_one_to_one', [HAS_TWO_MEMBERS, matchType(EventType.Message)], [NOTIFY, DEFAULT_SOUND]),
    createRule('message', [matchType(EventType.Message)], [NOTIFY]),
    createRule('encrypted', [matchType(EventType.Encrypted)], [NOTIFY]),
];

/** Builds the "Predefined Rules" of the Matrix Client-Server API. */
export function buildDefaultRuleset(userId: string): PushRuleset {
    return {override: buildOverrideRules(userId), content: [], room: [], sender: [], underride: UNDERRIDE_RULES};
}
