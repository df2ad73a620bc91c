import {useNavigation} from '@react-navigation/native';

import {jumpToMessage} from '@actions/local/timeline';
import {findJoinedRoomId} from '@actions/remote/room_links';
import {useSession} from '@context/session';
import {useOpenScreen} from '@hooks/open_screen';
import {parseLinkedEventId} from '@utils/matrix_address';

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
            return;
        }

        const eventId = parseLinkedEventId(url);
        if (eventId !== undefined) {
            jumpToMessage(session, roomId, eventId);
        }
        if (roomId === currentRoomId) {
            navigation.popTo('Room', {roomId});
        } else {
            openScreen('Room', {roomId});
        }
    };
}
