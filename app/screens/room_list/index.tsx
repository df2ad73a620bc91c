import {useCallback, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import Header from '@components/header';
import LoadingState from '@components/loading_state';
import StatusBanners from '@components/status_banners';
import {useSession} from '@context/session';
import RecoveryBanner from '@encryption/recovery/components/recovery_banner';
import {useIsGuest} from '@hooks/is_guest';
import {useLiveQuery} from '@hooks/live_query';
import {useOpenScreen} from '@hooks/open_screen';
import {observeRoomList} from '@queries/rooms';

import NewConversationButton from './new_conversation_button';
import NoConversations from './no_conversations';
import RoomBrowser from './room_browser';
import SortButton from './sort_button';
import {useSortOrder} from './sort_order';

type Props = {
    openRoomId?: string;
};

const styles = StyleSheet.create({
    screen: {flex: 1},
});

export default function RoomList({openRoomId}: Props) {
    const intl = useIntl();
    const session = useSession();
    const isGuest = useIsGuest();
    const openScreen = useOpenScreen();
    const {sortOrder, selectSortOrder} = useSortOrder();
    const {data: rooms} = useLiveQuery(useMemo(() => observeRoomList(session), [session]));
    const isInitialSyncDone = useStore(session.store, (state) => state.isInitialSyncDone);

    const openRoom = useCallback((roomId: string) => openScreen('Room', {roomId}), [openScreen]);

    const renderContent = () => {
        if (!rooms?.length || !sortOrder) {
            return rooms?.length === 0 && isInitialSyncDone ? <NoConversations /> : <LoadingState />;
        }
        return (
            <RoomBrowser
                rooms={rooms}
                sortOrder={sortOrder}
                openRoomId={openRoomId}
                onOpenRoom={openRoom}
            />
        );
    };

    return (
        <View
            style={styles.screen}
            testID='room_list.screen'
        >
            <Header
                title={intl.formatMessage({id: 'room_list.title', defaultMessage: 'Chats'})}
                actions={(
                    <>
                        {sortOrder && Boolean(rooms?.length) && (
                            <SortButton
                                sortOrder={sortOrder}
                                onSelect={selectSortOrder}
                            />
                        )}
                        {!isGuest && <NewConversationButton />}
                    </>
                )}
            />
            <StatusBanners />
            <RecoveryBanner />
            {renderContent()}
        </View>
    );
}
