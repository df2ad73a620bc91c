import {useIntl} from 'react-intl';

import RoomDetailsFrame from '@screens/room_details/frame';
import {SEARCH_TITLE_MESSAGE} from '@search/messages';

import SearchPanel from './search_panel';

import type {MainScreenProps} from '@typings/navigation';

export default function RoomSearch({navigation, route}: MainScreenProps<'RoomSearch'>) {
    const {roomId} = route.params;
    const intl = useIntl();
    return (
        <RoomDetailsFrame
            roomId={roomId}
            title={intl.formatMessage(SEARCH_TITLE_MESSAGE)}
            testID='search.screen'
        >
            {() => (
                <SearchPanel
                    roomId={roomId}
                    onOpenRoom={() => navigation.popTo('Room', {roomId})}
                />
            )}
        </RoomDetailsFrame>
    );
}
