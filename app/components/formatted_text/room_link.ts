import {useNavigation} from '@react-navigation/native';

import {findJoinedRoomId} from '@actions/remote/room_links';
import {useSession} from '@context/session';
import {useOpenScreen} from '@hooks/open_screen';

import type {MainNavigation} from '@typings/navigation';

/** Returns a function that opens a link to a room or a message. A room is never joined without confirmation. */
export function useOpenRoomLink(currentRoomId: string) {
    const session = useSession();
    const navigation = useNavigation<MainNavigation>();
    const openScreen = useOpenScreen();

    return async (url: string) => {
        const {data: roomId} = await findJoinedRoomId(session, url);
        if (roomId === undefined) {
            navigation.navigate('JoinRoom', {address: url});
        } else if (roomId !== currentRoomId) {
            openScreen('Room', {roomId});
        }
    };
}
