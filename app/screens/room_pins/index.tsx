import {useIntl} from 'react-intl';

import {jumpToMessage} from '@actions/local/timeline';
import {useSession} from '@context/session';
import {ROOM_MESSAGES} from '@i18n/room_messages';
import RoomDetailsFrame from '@screens/room_details/frame';
import {canPinMessages} from '@utils/message_permissions';

import PinList from './pin_list';

import type {MainScreenProps} from '@typings/navigation';

export default function RoomPins({navigation, route}: MainScreenProps<'RoomPins'>) {
    const {roomId} = route.params;
    const intl = useIntl();
    const session = useSession();

    const showMessage = (messageId: string) => {
        jumpToMessage(session, roomId, messageId);
        navigation.popTo('Room', {roomId});
    };

    return (
        <RoomDetailsFrame
            roomId={roomId}
            title={intl.formatMessage(ROOM_MESSAGES.pins)}
            testID='room_pins.screen'
        >
            {({settings}) => (
                <PinList
                    roomId={roomId}
                    canUnpin={canPinMessages(settings.powerLevels, session.account.userId)}
                    onSelect={showMessage}
                />
            )}
        </RoomDetailsFrame>
    );
}
