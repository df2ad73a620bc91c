import {useIntl} from 'react-intl';

import RoomDetailsFrame from '@screens/room_details/frame';

import PollForm from './form';

import type {MainScreenProps} from '@typings/navigation';

export default function NewPoll({route}: MainScreenProps<'NewPoll'>) {
    const {roomId} = route.params;
    const intl = useIntl();
    return (
        <RoomDetailsFrame
            roomId={roomId}
            title={intl.formatMessage({id: 'new_poll.title', defaultMessage: 'New poll'})}
            hasBottomBar={true}
            testID='new_poll.screen'
        >
            {() => <PollForm roomId={roomId} />}
        </RoomDetailsFrame>
    );
}
