import {useIntl, type IntlShape} from 'react-intl';

import CallButtons from '@calls/components/call_buttons';
import Avatar from '@components/avatar';
import EncryptionMark from '@components/encryption_mark';
import Header from '@components/header';
import RoomTags from '@components/room_tags';
import {ROOM_MESSAGES} from '@i18n/room_messages';
import {formatMemberCount, formatRoomName} from '@i18n/room_text';
import SearchButton from '@search/components/search_button';

import type {Room} from '@typings/rooms';

type Props = {
    room: Room;
    canCall: boolean;
    onBack?: () => void;
    onOpenDetails: () => void;
};

function formatSubtitle(intl: IntlShape, {membership, isDirect, joinedMemberCount, invitedMemberCount, topic}: Room): string {
    if (membership !== 'join') {
        return '';
    }
    if (isDirect && joinedMemberCount === 1 && invitedMemberCount === 1) {
        return intl.formatMessage({id: 'room.header.invitation_pending', defaultMessage: 'Invited, has not joined yet'});
    }
    if (isDirect && joinedMemberCount === 2 && invitedMemberCount === 0) {
        return intl.formatMessage({id: 'room.header.direct', defaultMessage: 'Direct message'});
    }

    const members = formatMemberCount(intl, joinedMemberCount, invitedMemberCount);
    return topic ? `${members} · ${topic}` : members;
}

export default function RoomHeader({room, canCall, onBack, onOpenDetails}: Props) {
    const intl = useIntl();
    const detailsAction = {label: intl.formatMessage(ROOM_MESSAGES.details), onPress: onOpenDetails};
    return (
        <Header
            title={formatRoomName(intl, room)}
            subtitle={formatSubtitle(intl, room)}
            titleAccessory={(
                <>
                    {room.isEncrypted && <EncryptionMark />}
                    <RoomTags room={room} />
                </>
            )}
            leading={(
                <Avatar
                    name={room.name}
                    avatarUrl={room.avatarUrl}
                    size={36}
                />
            )}
            titleAction={room.membership === 'join' ? detailsAction : undefined}
            actions={room.membership === 'join' && (
                <>
                    <SearchButton roomId={room.roomId} />
                    {canCall && <CallButtons roomId={room.roomId} />}
                </>
            )}
            onBack={onBack}
        />
    );
}
