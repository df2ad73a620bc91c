import {useNavigation} from '@react-navigation/native';
import {useIntl} from 'react-intl';

import {shutDownRoom} from '@admin/actions/rooms';
import ConfirmedRow from '@admin/components/confirmed_row';
import RoomGroups from '@admin/components/room_groups';
import RoomStatusTags from '@admin/components/room_status_tags';
import {formatRoomTitle} from '@admin/utils/names';
import Avatar from '@components/avatar';
import Banner from '@components/banner';
import Card from '@components/card';
import FormScrollView from '@components/form_scroll_view';
import Hero, {HERO_AVATAR_SIZE} from '@components/hero';
import LinkRow from '@components/link_row';
import OptionRow from '@components/option_row';
import Tag from '@components/tag';
import {useSession} from '@context/session';
import {JOIN_RULE_MESSAGES, ROOM_MESSAGES} from '@i18n/room_messages';
import {formatMemberCount} from '@i18n/room_text';

import type {AdminRoomDetails} from '@chancery/protocol/admin_api';
import type {MainNavigation} from '@typings/navigation';
import type {IntlShape} from 'react-intl';

function formatPowerNote(intl: IntlShape, {isShutDown, senderId, canChangePowerLevels}: AdminRoomDetails): string {
    if (isShutDown) {
        return intl.formatMessage({id: 'admin.room.note.shut_down', defaultMessage: 'This room was shut down. Nobody in your organisation can join it again.'});
    }
    if (senderId === undefined) {
        return intl.formatMessage({id: 'admin.room.note.no_member', defaultMessage: "Nobody in your organisation is in this room, so you can't change its members or roles."});
    }
    if (!canChangePowerLevels) {
        return intl.formatMessage({id: 'admin.room.note.no_power', defaultMessage: "Nobody in your organisation is an admin of this room, so you can't assign roles. You can still remove your own people."});
    }
    return intl.formatMessage({id: 'admin.room.note.sender', defaultMessage: 'Your changes appear in the room under the name of {senderId}, and in the audit record under yours.'}, {senderId});
}

export default function RoomOverview({room}: {room: AdminRoomDetails}) {
    const intl = useIntl();
    const session = useSession();
    const navigation = useNavigation<MainNavigation>();
    const {roomId} = room;
    const name = formatRoomTitle(intl, room);

    return (
        <FormScrollView>
            <Hero
                avatar={(
                    <Avatar
                        name={name}
                        avatarUrl={undefined}
                        size={HERO_AVATAR_SIZE}
                    />
                )}
                title={name}
            >
                <Tag label={intl.formatMessage(JOIN_RULE_MESSAGES[room.joinRule])} />
                <RoomStatusTags room={room} />
            </Hero>
            <Banner message={formatPowerNote(intl, room)} />
            <Card>
                <LinkRow
                    icon='account-multiple-outline'
                    label={intl.formatMessage(ROOM_MESSAGES.members)}
                    description={formatMemberCount(intl, room.joinedCount)}
                    onPress={() => navigation.navigate('AdminRoomMembers', {roomId})}
                />
                <OptionRow
                    icon='pound'
                    label={intl.formatMessage({id: 'admin.room.id', defaultMessage: 'Room ID'})}
                    description={roomId}
                />
            </Card>
            {!room.isShutDown && <RoomGroups roomId={roomId} />}
            {!room.isShutDown && (
                <Card>
                    <ConfirmedRow
                        icon='close-octagon-outline'
                        label={intl.formatMessage({id: 'admin.shutdown.label', defaultMessage: 'Shut down room'})}
                        title={intl.formatMessage({id: 'admin.shutdown.title', defaultMessage: 'Shut down {name}?'}, {name})}
                        message={intl.formatMessage({id: 'admin.shutdown.message', defaultMessage: "Everyone in your organisation leaves the room, and none of them can join it again. {externalCount, plural, =0 {} other {People from other organisations keep the room on their own servers. }}This can't be undone."}, {externalCount: room.externalCount})}
                        confirmLabel={intl.formatMessage({id: 'admin.shutdown.confirm', defaultMessage: 'Shut down'})}
                        isDestructive={true}
                        onConfirm={() => shutDownRoom(session, roomId)}
                    />
                </Card>
            )}
        </FormScrollView>
    );
}
