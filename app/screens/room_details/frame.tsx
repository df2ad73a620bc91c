import {useNavigation} from '@react-navigation/native';
import {useMemo, type ReactNode} from 'react';
import {useIntl} from 'react-intl';

import LoadingState from '@components/loading_state';
import ScreenFrame, {type ScreenFrameProps} from '@components/screen_frame';
import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {formatRoomName} from '@i18n/room_text';
import {observeRoomSettings} from '@queries/room_settings';
import {observeRoom} from '@queries/rooms';
import UnavailableRoom from '@screens/room/unavailable_room';
import {getRoomPermissions} from '@utils/room_permissions';

import type {MainNavigation} from '@typings/navigation';
import type {RoomDetails} from '@typings/room_details';

type Props = Omit<ScreenFrameProps, 'children' | 'subtitle'> & {
    roomId: string;
    children: (details: RoomDetails) => ReactNode;
};

/** The header of a screen about a room. It renders `children` for as long as the account is joined. */
export default function RoomDetailsFrame({roomId, children, ...frameProps}: Props) {
    const intl = useIntl();
    const session = useSession();
    const navigation = useNavigation<MainNavigation>();
    const {data: room, isLoading} = useLiveQuery(useMemo(() => observeRoom(session, roomId), [session, roomId]));
    const {data: settings} = useLiveQuery(useMemo(() => observeRoomSettings(session, roomId), [session, roomId]));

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
        <ScreenFrame
            {...frameProps}
            subtitle={room && formatRoomName(intl, room)}
        >
            {renderContent()}
        </ScreenFrame>
    );
}
