import {defineMessages, useIntl, type MessageDescriptor} from 'react-intl';

import {linkGroup, unlinkGroup} from '@admin/actions/groups';
import ConfirmedRow from '@admin/components/confirmed_row';
import {useSession} from '@context/session';

import type {GroupSummary} from '@chancery/protocol/group_api';

type Props = {
    roomId: string;
    group: GroupSummary;
    isLinked: boolean;
};

type DialogMessages = Record<'title' | 'message' | 'confirm', MessageDescriptor>;

const LINK_MESSAGES: DialogMessages = defineMessages({
    title: {id: 'admin.groups.link.title', defaultMessage: 'Link {displayName} to this room?'},
    message: {id: 'admin.groups.link.message', defaultMessage: '{memberCount, plural, =0 {} one {Its # member is invited now. } other {Its # members are invited now. }}People who join the group later are invited, and people who leave it are removed from the room.'},
    confirm: {id: 'admin.groups.link.confirm', defaultMessage: 'Link group'},
});

const UNLINK_MESSAGES: DialogMessages = defineMessages({
    title: {id: 'admin.groups.unlink.title', defaultMessage: 'Unlink {displayName}?'},
    message: {id: 'admin.groups.unlink.message', defaultMessage: 'Everyone stays in the room. Joining or leaving the group no longer invites or removes anyone.'},
    confirm: {id: 'admin.groups.unlink.confirm', defaultMessage: 'Unlink group'},
});

export default function GroupRow({roomId, group: {groupId, displayName, distinguishedName, memberCount}, isLinked}: Props) {
    const intl = useIntl();
    const session = useSession();
    const messages = isLinked ? UNLINK_MESSAGES : LINK_MESSAGES;
    const sizeText = intl.formatMessage({id: 'admin.groups.member_count', defaultMessage: '{memberCount, plural, one {# person} other {# people}}'}, {memberCount});
    const linkText = isLinked && intl.formatMessage({id: 'admin.groups.linked', defaultMessage: 'Linked'});

    return (
        <ConfirmedRow
            icon={isLinked ? 'link-variant' : 'plus'}
            label={displayName}
            description={[linkText, sizeText, distinguishedName].filter(Boolean).join(' · ')}
            title={intl.formatMessage(messages.title, {displayName})}
            message={intl.formatMessage(messages.message, {memberCount})}
            confirmLabel={intl.formatMessage(messages.confirm)}
            onConfirm={() => (isLinked ? unlinkGroup(session, roomId, groupId) : linkGroup(session, roomId, groupId))}
        />
    );
}
