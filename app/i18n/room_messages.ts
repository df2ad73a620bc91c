import {defineMessages} from 'react-intl';

import type {JoinRule, Membership} from '@chancery/protocol/events';
import type {NotificationLevel} from '@typings/preferences';
import type {Role} from '@typings/room_details';

export const ROOM_MESSAGES = defineMessages({
    details: {id: 'room_details.title', defaultMessage: 'Room details'},
    edit: {id: 'room_details.edit', defaultMessage: 'Edit name and topic'},
    members: {id: 'room_details.members', defaultMessage: 'Members'},
    requests: {id: 'room_details.requests', defaultMessage: 'Requests to join'},
    bans: {id: 'room_details.bans', defaultMessage: 'Banned people'},
    invite: {id: 'room_details.invite', defaultMessage: 'Invite'},
    invitePeople: {id: 'room_details.invite_people', defaultMessage: 'Invite people'},
    notifications: {id: 'room_details.notifications', defaultMessage: 'Notifications'},
    pins: {id: 'pins.title', defaultMessage: 'Pinned messages'},
    security: {id: 'room_details.security', defaultMessage: 'Security and privacy'},
    directory: {id: 'room_directory.title', defaultMessage: 'Browse rooms'},
    roleTooLow: {id: 'room.role_too_low', defaultMessage: "Your role doesn't allow changing this. Ask an admin of the room."},
    unverifiedDevices: {id: 'room.unverified_devices', defaultMessage: 'Unverified devices'},
});

export const ROLE_MESSAGES = defineMessages<Role>({
    admin: {id: 'role.admin', defaultMessage: 'Admin'},
    moderator: {id: 'role.moderator', defaultMessage: 'Moderator'},
    member: {id: 'role.member', defaultMessage: 'Member'},
});

export const NON_MEMBER_MESSAGES = defineMessages<Exclude<Membership, 'join'>>({
    invite: {id: 'membership.invite', defaultMessage: 'Invited'},
    knock: {id: 'membership.knock', defaultMessage: 'Asked to join'},
    ban: {id: 'membership.ban', defaultMessage: 'Banned'},
    leave: {id: 'membership.leave', defaultMessage: 'Not in this room'},
});

export const JOIN_RULE_MESSAGES = defineMessages<JoinRule>({
    invite: {id: 'join_rule.invite', defaultMessage: 'Private'},
    knock: {id: 'join_rule.knock', defaultMessage: 'Ask to join'},
    public: {id: 'join_rule.public', defaultMessage: 'Public'},
    restricted: {id: 'join_rule.restricted', defaultMessage: 'Members of linked rooms'},
    knock_restricted: {id: 'join_rule.knock_restricted', defaultMessage: 'Linked rooms, or ask to join'},
    private: {id: 'join_rule.private', defaultMessage: 'Closed'},
});

export const NOTIFICATION_LEVEL_MESSAGES = defineMessages<NotificationLevel>({
    all: {id: 'notification_level.all', defaultMessage: 'All messages'},
    mentions: {id: 'notification_level.mentions', defaultMessage: 'Mentions only'},
    muted: {id: 'notification_level.muted', defaultMessage: 'Muted'},
});
