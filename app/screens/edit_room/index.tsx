import {useIntl} from 'react-intl';

import {ROOM_MESSAGES} from '@i18n/room_messages';
import RoomDetailsFrame from '@screens/room_details/frame';

import EditRoomForm from './form';

import type {MainScreenProps} from '@typings/navigation';

export default function EditRoom({route}: MainScreenProps<'EditRoom'>) {
    const intl = useIntl();
    return (
        <RoomDetailsFrame
            roomId={route.params.roomId}
            title={intl.formatMessage(ROOM_MESSAGES.edit)}
            hasBottomBar={true}
            testID='edit_room.screen'
        >
            {(details) => <EditRoomForm details={details} />}
        </RoomDetailsFrame>
    );
}
