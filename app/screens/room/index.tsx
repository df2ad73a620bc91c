import {useEffect, useMemo} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';

import GroupCallBanner from '@calls/components/group_call_banner';
import Header from '@components/header';
import LoadingState from '@components/loading_state';
import StatusBanners from '@components/status_banners';
import {useSession} from '@context/session';
import {createStylesHook} from '@context/theme';
import {useLiveQuery} from '@hooks/live_query';
import {useIsWideLayout} from '@hooks/wide_layout';
import {formatRoomName} from '@i18n/room_text';
import {observeRoom} from '@queries/rooms';

import Conversation from './conversation';
import InvitePreview from './invite_preview';
import PendingRequest from './pending_request';
import RequestsBanner from './requests_banner';
import RoomHeader from './room_header';
import UnavailableRoom from './unavailable_room';
import {useWriteAccess} from './write_access';

import type {MainScreenProps} from '@typings/navigation';

const useStyles = createStylesHook((theme) => ({
    screen: {flex: 1, backgroundColor: theme.timeline},
}));

export default function Room({navigation, route}: MainScreenProps<'Room'>) {
    const {roomId} = route.params;
    const intl = useIntl();
    const styles = useStyles();
    const session = useSession();
    const isWide = useIsWideLayout();
    const {data: room, isLoading} = useLiveQuery(useMemo(() => observeRoom(session, roomId), [session, roomId]));
    const writeAccess = useWriteAccess(roomId, room?.isEncrypted ?? true);
    const title = room && formatRoomName(intl, room);
    const closeScreen = () => {
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    };
    const onBack = isWide ? undefined : closeScreen;

    useEffect(() => navigation.setOptions({title}), [navigation, title]);

    const renderContent = () => {
        switch (room?.membership) {
            case 'join':
                return (
                    <Conversation
                        room={room}
                        writeAccess={writeAccess}
                    />
                );
            case 'invite':
                return (
                    <InvitePreview
                        room={room}
                        onDeclined={closeScreen}
                    />
                );
            case 'knock':
                return (
                    <PendingRequest
                        roomId={roomId}
                        onWithdrawn={closeScreen}
                    />
                );
            default:
                return isLoading ? <LoadingState /> : (
                    <UnavailableRoom
                        roomId={roomId}
                        onClose={closeScreen}
                    />
                );
        }
    };

    return (
        <View
            key={roomId}
            style={styles.screen}
            testID='room.screen'
        >
            {room ? (
                <RoomHeader
                    room={room}
                    canCall={writeAccess.canWrite}
                    onBack={onBack}
                    onOpenDetails={() => navigation.navigate('RoomDetails', {roomId})}
                />
            ) : (
                <Header
                    title={isLoading ? '' : intl.formatMessage({id: 'room.unknown_title', defaultMessage: 'Conversation'})}
                    onBack={onBack}
                />
            )}
            {!isWide && <StatusBanners />}
            {room?.membership === 'join' && <GroupCallBanner roomId={roomId} />}
            {room?.membership === 'join' && <RequestsBanner roomId={roomId} />}
            {renderContent()}
        </View>
    );
}
