import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import Banner from '@components/banner';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {useOpenScreen} from '@hooks/open_screen';
import {observeRoomPredecessorId} from '@queries/room_successor';

import type {StyleProp, ViewStyle} from 'react-native';

type Props = {
    roomId: string;
    style: StyleProp<ViewStyle>;
};

/** Leads to the room that this one replaced, which the room list omits. */
export default function PredecessorBanner({roomId, style}: Props) {
    const intl = useIntl();
    const session = useSession();
    const openScreen = useOpenScreen();
    const {data: predecessorId} = useLiveQuery(useMemo(() => observeRoomPredecessorId(session, roomId), [session, roomId]));
    return predecessorId !== undefined && (
        <Banner
            icon='history'
            message={intl.formatMessage({id: 'room.predecessor', defaultMessage: 'Earlier messages are in the previous room.'})}
            action={{
                label: intl.formatMessage({id: 'room.predecessor.open', defaultMessage: 'Open'}),
                onPress: () => openScreen('Room', {roomId: predecessorId}),
            }}
            style={style}
        />
    );
}
