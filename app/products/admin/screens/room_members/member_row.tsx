import {defineMessage, useIntl} from 'react-intl';

import ListRow from '@admin/components/list_row';
import {getPersonName} from '@admin/utils/names';
import MenuButton from '@components/menu_button';
import PersonTag from '@components/person_tag';
import Tag from '@components/tag';
import {NON_MEMBER_MESSAGES, ROLE_MESSAGES} from '@i18n/room_messages';
import {getLevelRole} from '@utils/room_permissions';

import type {MemberChange} from './member_dialog';
import type {AdminMember} from '@chancery/protocol/admin_api';
import type {MenuItem} from '@components/menu/menu_items';

type Props = {
    member: AdminMember;
    onChange: (change: MemberChange) => void;
};

const ROLE_OPTIONS = [
    {role: 'admin', icon: 'account-star-outline', label: defineMessage({id: 'admin.members.make_admin', defaultMessage: 'Make room admin'})},
    {role: 'moderator', icon: 'account-wrench-outline', label: defineMessage({id: 'admin.members.make_moderator', defaultMessage: 'Make moderator'})},
    {role: 'member', icon: 'account-outline', label: defineMessage({id: 'admin.members.make_member', defaultMessage: 'Make member'})},
] as const;

const CREATOR_MESSAGE = defineMessage({id: 'admin.members.creator', defaultMessage: 'Creator'});

export default function MemberRow({member, onChange}: Props) {
    const intl = useIntl();
    const {userId, membership, isCreator} = member;
    const name = getPersonName(member);
    const currentRole = getLevelRole(member.powerLevel);

    const roleItems = ROLE_OPTIONS.filter(({role}) => role !== currentRole && !isCreator).map(({role, icon, label}) => (
        {icon, label: intl.formatMessage(label), onPress: () => onChange({member, action: role})}
    ));
    const removeItem: MenuItem = {
        icon: 'account-remove-outline',
        label: intl.formatMessage({id: 'admin.members.remove', defaultMessage: 'Remove from room'}),
        isDestructive: true,
        onPress: () => onChange({member, action: 'remove'}),
    };

    return (
        <ListRow
            title={name}
            subtitle={userId}
            avatarUrl={member.avatarUrl}
            tags={(
                <>
                    <PersonTag userId={userId} />
                    {currentRole !== 'member' && <Tag label={intl.formatMessage(ROLE_MESSAGES[currentRole])} />}
                    {isCreator && <Tag label={intl.formatMessage(CREATOR_MESSAGE)} />}
                    {membership !== 'join' && <Tag label={intl.formatMessage(NON_MEMBER_MESSAGES[membership])} />}
                </>
            )}
            action={(
                <MenuButton
                    icon='dots-vertical'
                    label={intl.formatMessage({id: 'admin.members.manage', defaultMessage: 'Manage {name}'}, {name})}
                    items={[...roleItems, removeItem]}
                />
            )}
        />
    );
}
