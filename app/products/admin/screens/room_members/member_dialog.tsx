import {defineMessages, useIntl} from 'react-intl';

import {assignRole, removeMember} from '@admin/actions/rooms';
import {useAdminChange} from '@admin/hooks/admin_change';
import {getPersonName} from '@admin/utils/names';
import ConfirmationDialog from '@components/confirmation_dialog';
import {useSession} from '@context/session';

import type {AdminMember} from '@chancery/protocol/admin_api';
import type {Role} from '@typings/room_details';

export type MemberChange = {member: AdminMember; action: Role | 'remove'};

type Props = {
    roomId: string;
    change: MemberChange;
    onClose: () => void;
};

const TITLES = defineMessages<MemberChange['action']>({
    admin: {id: 'admin.member_change.admin.title', defaultMessage: 'Make {name} an admin of this room?'},
    moderator: {id: 'admin.member_change.moderator.title', defaultMessage: 'Make {name} a moderator?'},
    member: {id: 'admin.member_change.member.title', defaultMessage: 'Make {name} an ordinary member?'},
    remove: {id: 'admin.member_change.remove.title', defaultMessage: 'Remove {name}?'},
});

const EFFECTS = defineMessages({
    admin: {id: 'admin.member_change.admin', defaultMessage: 'They will be able to assign roles, change settings, and remove people and messages.'},
    moderator: {id: 'admin.member_change.moderator', defaultMessage: 'They will be able to change settings and remove people and messages, but not to assign roles.'},
    member: {id: 'admin.member_change.member', defaultMessage: 'They stay in the room, but can no longer moderate it.'},
    remove: {id: 'admin.member_change.remove', defaultMessage: 'They leave the room and get no new messages. They can come back if they are invited or the room is public.'},
    removeCreator: {id: 'admin.member_change.remove_creator', defaultMessage: "They created this room and would always outrank everyone in it, so they can never come back. If it has no other admin, another member takes over. This can't be undone."},
});

export default function MemberDialog({roomId, change: {member, action}, onClose}: Props) {
    const intl = useIntl();
    const session = useSession();
    const applyChange = useAdminChange();
    const {userId, isCreator} = member;
    const isRemoval = action === 'remove';

    return (
        <ConfirmationDialog
            title={intl.formatMessage(TITLES[action], {name: getPersonName(member)})}
            message={intl.formatMessage(EFFECTS[isRemoval && isCreator ? 'removeCreator' : action])}
            confirmLabel={isRemoval ?
                    intl.formatMessage({id: 'admin.member_change.remove.confirm', defaultMessage: 'Remove'}) :
                    intl.formatMessage({id: 'admin.member_change.confirm', defaultMessage: 'Change role'})}
            isDestructive={isRemoval}
            onConfirm={() => applyChange(isRemoval ? removeMember(session, roomId, userId) : assignRole(session, roomId, userId, action))}
            onClose={onClose}
        />
    );
}
