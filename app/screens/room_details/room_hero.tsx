import {defineMessages, useIntl} from 'react-intl';

import Avatar from '@components/avatar';
import Hero, {HERO_AVATAR_SIZE} from '@components/hero';
import RoomTags from '@components/room_tags';
import Tag from '@components/tag';
import {useSession} from '@context/session';
import {changeRoomAvatar} from '@files/actions/avatars';
import AvatarEditor from '@files/components/avatar_editor';
import {JOIN_RULE_MESSAGES} from '@i18n/room_messages';
import {formatRoomName} from '@i18n/room_text';

import type {RoomDetails} from '@typings/room_details';

type Props = {
    details: RoomDetails;
};

const MESSAGES = defineMessages({
    encrypted: {id: 'room_details.encrypted', defaultMessage: 'Encrypted'},
    unencrypted: {id: 'room_details.unencrypted', defaultMessage: 'Not encrypted'},
});

export default function RoomHero({details: {room, settings, permissions}}: Props) {
    const intl = useIntl();
    const session = useSession();
    const avatarProps = {name: room.name, avatarUrl: room.avatarUrl, size: HERO_AVATAR_SIZE};
    return (
        <Hero
            avatar={permissions.canChangeAvatar ? (
                <AvatarEditor
                    {...avatarProps}
                    label={intl.formatMessage({id: 'room_details.change_avatar', defaultMessage: 'Change room picture'})}
                    changeAvatar={(picture) => changeRoomAvatar(session, room.roomId, picture)}
                />
            ) : <Avatar {...avatarProps} />}
            title={formatRoomName(intl, room)}
            description={settings.topic}
        >
            <Tag label={intl.formatMessage(JOIN_RULE_MESSAGES[settings.joinRule])} />
            <Tag label={intl.formatMessage(room.isEncrypted ? MESSAGES.encrypted : MESSAGES.unencrypted)} />
            <RoomTags room={room} />
        </Hero>
    );
}
