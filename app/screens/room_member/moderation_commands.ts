import {defineMessages, type MessageDescriptor} from 'react-intl';

import type {Membership} from '@chancery/protocol/events';
import type {IconName} from '@components/icon';
import type {MemberAction, MemberPermissions} from '@typings/room_details';

export type ModerationCommand = Record<'label' | 'title' | 'message', MessageDescriptor> & {
    action: MemberAction;
    icon: IconName;

    /** The memberships to which the command applies. */
    memberships: Membership[];
};

const COMMANDS: ModerationCommand[] = [
    {
        action: 'invite',
        icon: 'account-plus-outline',
        memberships: ['leave'],
        ...defineMessages({
            label: {id: 'moderation.invite', defaultMessage: 'Invite to room'},
            title: {id: 'moderation.invite.title', defaultMessage: 'Invite {displayName}?'},
            message: {id: 'moderation.invite.message', defaultMessage: 'They become a member once they accept.'},
        }),
    },
    {
        action: 'invite',
        icon: 'account-check-outline',
        memberships: ['knock'],
        ...defineMessages({
            label: {id: 'moderation.approve', defaultMessage: 'Approve request'},
            title: {id: 'moderation.approve.title', defaultMessage: 'Let {displayName} join?'},
            message: {id: 'moderation.approve.message', defaultMessage: 'They receive an invitation to this room.'},
        }),
    },
    {
        action: 'kick',
        icon: 'account-remove-outline',
        memberships: ['knock'],
        ...defineMessages({
            label: {id: 'moderation.refuse', defaultMessage: 'Refuse request'},
            title: {id: 'moderation.refuse.title', defaultMessage: 'Refuse the request from {displayName}?'},
            message: {id: 'moderation.refuse.message', defaultMessage: 'They can ask again unless you ban them.'},
        }),
    },
    {
        action: 'kick',
        icon: 'account-remove-outline',
        memberships: ['invite'],
        ...defineMessages({
            label: {id: 'moderation.uninvite', defaultMessage: 'Withdraw invitation'},
            title: {id: 'moderation.uninvite.title', defaultMessage: 'Withdraw the invitation for {displayName}?'},
            message: {id: 'moderation.uninvite.message', defaultMessage: 'You can invite them again later.'},
        }),
    },
    {
        action: 'kick',
        icon: 'account-remove-outline',
        memberships: ['join'],
        ...defineMessages({
            label: {id: 'moderation.remove', defaultMessage: 'Remove from room'},
            title: {id: 'moderation.remove.title', defaultMessage: 'Remove {displayName}?'},
            message: {id: 'moderation.remove.message', defaultMessage: "They won't receive new messages. They can come back if they are invited, or if the room is public."},
        }),
    },
    {
        action: 'ban',
        icon: 'account-cancel-outline',
        memberships: ['join', 'invite', 'knock', 'leave'],
        ...defineMessages({
            label: {id: 'moderation.ban', defaultMessage: 'Ban from room'},
            title: {id: 'moderation.ban.title', defaultMessage: 'Ban {displayName}?'},
            message: {id: 'moderation.ban.message', defaultMessage: "They won't receive new messages, and can't join or be invited until they are unbanned."},
        }),
    },
    {
        action: 'unban',
        icon: 'account-check-outline',
        memberships: ['ban'],
        ...defineMessages({
            label: {id: 'moderation.unban', defaultMessage: 'Unban'},
            title: {id: 'moderation.unban.title', defaultMessage: 'Unban {displayName}?'},
            message: {id: 'moderation.unban.message', defaultMessage: "They can then join or be invited like anyone else. They aren't added to the room."},
        }),
    },
];

export function listModerationCommands(membership: Membership, {allowedActions}: MemberPermissions): ModerationCommand[] {
    return COMMANDS.filter(({action, memberships}) => allowedActions[action] && memberships.includes(membership));
}
