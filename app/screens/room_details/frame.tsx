import {useNavigation} from '@react-navigation/native';
import {useEffect, useMemo, type ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import Header from '@components/header';
import LoadingState from '@components/loading_state';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {formatRoomName} from '@i18n/room_text';
import {observeRoomSettings} from '@queries/room_settings';
import {observeRoom} from '@queries/rooms';
import UnavailableRoom from '@screens/room/unavailable_room';
import {getRoomPermissions} from '@utils/room_permissions';

import type {MainNavigation} from '@typings/navigation';
import type {RoomDetails} from '@typings/room_details';

type Props = {
    roomId: string;
    title: string;

    /** A bottom bar covers the safe area inset itself. */
    hasBottomBar?: boolean;
    testID: string;
    children: (details: RoomDetails) => ReactNode;
};

const styles = StyleSheet.create({
    screen: {flex: 1},
});

/** The header of a screen about a room. It renders `children` for as long as the account is joined. */
export default function RoomDetailsFrame({roomId, title, hasBottomBar = false, testID, children}: Props) {
    const intl = useIntl();
    const session = useSession();
    const navigation = useNavigation<MainNavigation>();
    const {data: room, isLoading} = useLiveQuery(useMemo(() => observeRoom(session, roomId), [session, roomId]));
    const {data: settings} = useLiveQuery(useMemo(() => observeRoomSettings(session, roomId), [session, roomId]));

    useEffect(() => navigation.setOptions({title}), [navigation, title]);

    const renderContent = () => {
        if (isLoading || !settings) {
            return <LoadingState />;
        }
        if (room?.membership !== 'join') {
            return (
                <UnavailableRoom
                    roomId={roomId}
                    onClose={() => navigation.popToTop()}
                />
            );
        }
        return children({room, settings, permissions: getRoomPermissions(settings.powerLevels, session.account.userId)});
    };

    return (
        <SafeAreaView
            edges={hasBottomBar ? [] : ['bottom']}
            style={styles.screen}
            testID={testID}
        >
            <Header
                title={title}
                subtitle={room && formatRoomName(intl, room)}
                onBack={() => navigation.goBack()}
            />
            {renderContent()}
        </SafeAreaView>
    );
}
