import {defineMessages, type MessageDescriptor} from 'react-intl';

import {ROOM_MESSAGES} from '@i18n/room_messages';

import type {Membership} from '@chancery/protocol/events';

export type MemberScreenName = 'RoomMembers' | 'RoomRequests' | 'RoomBans';

export type MemberGroup = {
    memberships: Membership[];
    title: MessageDescriptor;
    emptyState: Record<'title' | 'description', MessageDescriptor>;
};

export const NO_MATCH_MESSAGES: MemberGroup['emptyState'] = defineMessages({
    title: {id: 'room_members.no_match.title', defaultMessage: 'Nobody found'},
    description: {id: 'room_members.no_match.description', defaultMessage: 'Check the spelling, or search for a part of their user ID.'},
});

export const MEMBER_GROUPS: Record<MemberScreenName, MemberGroup> = {
    RoomMembers: {memberships: ['join', 'invite'], title: ROOM_MESSAGES.members, emptyState: NO_MATCH_MESSAGES},
    RoomRequests: {
        memberships: ['knock'],
        title: ROOM_MESSAGES.requests,
        emptyState: defineMessages({
            title: {id: 'room_members.no_requests.title', defaultMessage: 'No requests'},
            description: {id: 'room_members.no_requests.description', defaultMessage: 'People who ask to join this room appear here.'},
        }),
    },
    RoomBans: {
        memberships: ['ban'],
        title: ROOM_MESSAGES.bans,
        emptyState: defineMessages({
            title: {id: 'room_members.no_bans.title', defaultMessage: 'Nobody is banned'},
            description: {id: 'room_members.no_bans.description', defaultMessage: 'People who are banned from this room appear here.'},
        }),
    },
};
