import {useIntl} from 'react-intl';

import Tag from '@components/tag';
import {TAG_MESSAGES} from '@i18n/tag_messages';

import type {Room} from '@typings/rooms';

type Props = {
    room: Pick<Room, 'hasExternalMembers' | 'hasGuests'>;
};

/** Shows that people from outside the organisation are in the room or invited to it. */
export default function RoomTags({room}: Props) {
    const intl = useIntl();
    return (
        <>
            {room.hasExternalMembers && <Tag label={intl.formatMessage(TAG_MESSAGES.external)} />}
            {room.hasGuests && <Tag label={intl.formatMessage(TAG_MESSAGES.guest)} />}
        </>
    );
}
