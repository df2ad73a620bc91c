import {defineMessages, useIntl} from 'react-intl';

import {changeRole} from '@actions/remote/moderation';
import ChoiceCard from '@components/choice_card';
import {useSession} from '@context/session';
import {ROLE_MESSAGES} from '@i18n/room_messages';
import {isIrreversibleRoleChange} from '@utils/room_permissions';

import type {PowerLevels} from '@chancery/protocol/power_levels';
import type {Confirmation} from '@components/confirmation_dialog';
import type {IconName} from '@components/icon';
import type {Role, RoomMember} from '@typings/room_details';

type Props = {
    roomId: string;
    member: RoomMember;
    powerLevels: PowerLevels;
    assignableRoles: Role[];
};

const ICONS: Record<Role, IconName> = {admin: 'account-star-outline', moderator: 'account-wrench-outline', member: 'account-outline'};

const DESCRIPTIONS = defineMessages<Role>({
    admin: {id: 'room_member.role.admin', defaultMessage: 'Moderates the room and assigns roles'},
    moderator: {id: 'room_member.role.moderator', defaultMessage: 'Changes settings, and removes people and messages'},
    member: {id: 'room_member.role.member', defaultMessage: 'Takes part in the conversation'},
});

export default function RoleCard({roomId, member: {userId, displayName, role}, powerLevels, assignableRoles}: Props) {
    const intl = useIntl();
    const session = useSession();
    const ownUserId = session.account.userId;
    const isCreator = powerLevels.privilegedCreators.includes(userId);
    if (assignableRoles.length === 0 && !isCreator) {
        return null;
    }

    const confirmation: Confirmation = userId === ownUserId ? {
        title: intl.formatMessage({id: 'room_member.demote_self.title', defaultMessage: 'Lower your own role?'}),
        message: intl.formatMessage({id: 'room_member.demote_self.message', defaultMessage: "Only another admin can give it back. If you're the last admin, nobody will be able to change roles in this room again."}),
        confirmLabel: intl.formatMessage({id: 'room_member.demote_self.confirm', defaultMessage: 'Lower my role'}),
        isDestructive: true,
    } : {
        title: intl.formatMessage({id: 'room_member.promote.title', defaultMessage: 'Give {displayName} the same role as you?'}, {displayName}),
        message: intl.formatMessage({id: 'room_member.promote.message', defaultMessage: "You won't be able to take the role back or remove them afterwards."}),
        confirmLabel: intl.formatMessage({id: 'room_member.promote.confirm', defaultMessage: 'Change role'}),
    };
    const choices = (isCreator ? [role] : assignableRoles).map((value) => ({
        value,
        icon: ICONS[value],
        label: intl.formatMessage(ROLE_MESSAGES[value]),
        description: intl.formatMessage(DESCRIPTIONS[value]),
        confirmation: isIrreversibleRoleChange(powerLevels, ownUserId, userId, value) ? confirmation : undefined,
    }));
    const creatorNote = intl.formatMessage({id: 'room_member.role.creator', defaultMessage: "A room's creator is always an admin, and can't be removed or banned."});

    return (
        <ChoiceCard
            title={intl.formatMessage({id: 'room_member.role', defaultMessage: 'Role'})}
            choices={choices}
            value={role}
            isReadOnly={isCreator}
            note={isCreator ? creatorNote : undefined}
            onChange={(value) => changeRole(session, roomId, userId, value)}
        />
    );
}
