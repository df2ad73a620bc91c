import {defineMessages, type IntlShape} from 'react-intl';

import {JOIN_RULE_MESSAGES} from './room_messages';

import type {HistoryVisibility} from '@chancery/protocol/events';
import type {Role} from '@typings/room_details';
import type {MembershipChange, StateItem} from '@typings/timeline';

const MEMBERSHIP_MESSAGES = defineMessages<MembershipChange>({
    joined: {id: 'state.joined', defaultMessage: '{target} joined'},
    left: {id: 'state.left', defaultMessage: '{target} left'},
    invited: {id: 'state.invited', defaultMessage: '{sender} invited {target}'},
    declined: {id: 'state.declined', defaultMessage: '{target} declined the invitation'},
    uninvited: {id: 'state.uninvited', defaultMessage: '{sender} withdrew the invitation for {target}'},
    removed: {id: 'state.removed', defaultMessage: '{sender} removed {target}'},
    banned: {id: 'state.banned', defaultMessage: '{sender} banned {target}'},
    unbanned: {id: 'state.unbanned', defaultMessage: '{sender} lifted the ban on {target}'},
    knocked: {id: 'state.knocked', defaultMessage: '{target} asked to join'},
    knock_withdrawn: {id: 'state.knock_withdrawn', defaultMessage: '{target} withdrew their request to join'},
    knock_refused: {id: 'state.knock_refused', defaultMessage: '{sender} refused the request from {target}'},
});

const ROLE_CHANGE_MESSAGES = defineMessages<Role>({
    admin: {id: 'state.role.admin', defaultMessage: '{sender} made {target} an admin'},
    moderator: {id: 'state.role.moderator', defaultMessage: '{sender} made {target} a moderator'},
    member: {id: 'state.role.member', defaultMessage: '{sender} made {target} a member'},
});

const VISIBILITY_MESSAGES = defineMessages<HistoryVisibility>({
    joined: {id: 'state.history.joined', defaultMessage: '{sender} made new messages visible to members from when they join'},
    invited: {id: 'state.history.invited', defaultMessage: '{sender} made new messages visible to members from when they are invited'},
    shared: {id: 'state.history.shared', defaultMessage: '{sender} made new messages visible to all members, including future ones'},
    world_readable: {id: 'state.history.world_readable', defaultMessage: '{sender} made new messages visible to anyone, without joining'},
});

export function formatStateChange(intl: IntlShape, {change, sender: {displayName: sender}}: StateItem): string {
    switch (change.kind) {
        case 'membership':
            return intl.formatMessage(MEMBERSHIP_MESSAGES[change.change], {sender, target: change.target.displayName});
        case 'role_changed':
            return intl.formatMessage(ROLE_CHANGE_MESSAGES[change.role], {sender, target: change.target.displayName});
        case 'roles_changed':
            return intl.formatMessage({id: 'state.roles_changed', defaultMessage: '{sender} changed the roles of {userCount, plural, one {# person} other {# people}}'}, {sender, userCount: change.userCount});
        case 'join_rule_changed':
            return intl.formatMessage({id: 'state.join_rule_changed', defaultMessage: '{sender} changed who can join to “{joinRule}”'}, {sender, joinRule: intl.formatMessage(JOIN_RULE_MESSAGES[change.joinRule])});
        case 'history_visibility_changed':
            return intl.formatMessage(VISIBILITY_MESSAGES[change.visibility], {sender});
        case 'room_created':
            return intl.formatMessage({id: 'state.room_created', defaultMessage: '{sender} started this conversation'}, {sender});
        case 'encryption_enabled':
            return intl.formatMessage({id: 'state.encryption_enabled', defaultMessage: 'Messages from here on are end-to-end encrypted'});
        case 'name_changed':
            return change.name ?
                    intl.formatMessage({id: 'state.name_changed', defaultMessage: '{sender} named the room “{name}”'}, {sender, name: change.name}) :
                    intl.formatMessage({id: 'state.name_removed', defaultMessage: "{sender} removed the room's name"}, {sender});
        case 'topic_changed':
            return change.topic ?
                    intl.formatMessage({id: 'state.topic_changed', defaultMessage: '{sender} set the topic to “{topic}”'}, {sender, topic: change.topic}) :
                    intl.formatMessage({id: 'state.topic_removed', defaultMessage: '{sender} removed the topic'}, {sender});
    }
}
