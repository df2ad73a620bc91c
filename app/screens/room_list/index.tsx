import {useCallback, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import Header from '@components/header';
import LoadingState from '@components/loading_state';
import StatusBanners from '@components/status_banners';
import {useSession} from '@context/session';
import RecoveryBanner from '@encryption/recovery/components/recovery_banner';
import {useLiveQuery} from '@hooks/live_query';
import {useOpenScreen} from '@hooks/open_screen';
import {observeRoomList} from '@queries/rooms';

import NewConversationButton from './new_conversation_button';
import RoomRows from './room_rows';

type Props = {
    openRoomId?: string;
};

const styles = StyleSheet.create({
    screen: {flex: 1},
});

export default function RoomList({openRoomId}: Props) {
    const intl = useIntl();
    const session = useSession();
    const openScreen = useOpenScreen();
    const {data: rooms} = useLiveQuery(useMemo(() => observeRoomList(session), [session]));
    const isInitialSyncDone = useStore(session.store, (state) => state.isInitialSyncDone);

    const openRoom = useCallback((roomId: string) => {
        if (roomId !== openRoomId) {
            openScreen('Room', {roomId});
        }
    }, [openScreen, openRoomId]);

    return (
        <View
            style={styles.screen}
            testID='room_list.screen'
        >
            <Header
                title={intl.formatMessage({id: 'room_list.title', defaultMessage: 'Chats'})}
                actions={<NewConversationButton />}
            />
            <StatusBanners />
            <RecoveryBanner />
            {rooms && (rooms.length > 0 || isInitialSyncDone) ? (
                <RoomRows
                    rooms={rooms}
                    openRoomId={openRoomId}
                    onOpenRoom={openRoom}
                    onStartChat={() => openScreen('NewDirectMessage')}
                />
            ) : <LoadingState />}
        </View>
    );
}
