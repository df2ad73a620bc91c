import {defineMessages, useIntl} from 'react-intl';

import Avatar from '@components/avatar';
import ExternalTag from '@components/external_tag';
import Hero, {HERO_AVATAR_SIZE} from '@components/hero';
import Tag from '@components/tag';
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

export default function RoomHero({details: {room, settings}}: Props) {
    const intl = useIntl();
    return (
        <Hero
            avatar={(
                <Avatar
                    name={room.name}
                    size={HERO_AVATAR_SIZE}
                />
            )}
            title={formatRoomName(intl, room)}
            description={settings.topic}
        >
            <Tag label={intl.formatMessage(JOIN_RULE_MESSAGES[settings.joinRule])} />
            <Tag label={intl.formatMessage(room.isEncrypted ? MESSAGES.encrypted : MESSAGES.unencrypted)} />
            {room.hasExternalMembers && <ExternalTag />}
        </Hero>
    );
}
