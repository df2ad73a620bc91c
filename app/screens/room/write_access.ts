import {useMemo} from 'react';

import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observeRoomSettings} from '@queries/room_settings';
import {observeRoomSuccessor, type RoomSuccessor} from '@queries/room_successor';
import {canSendMessages} from '@utils/message_permissions';

export type WriteAccess = {

    /** False if the room has a successor, or if its power levels do not let the account send messages. */
    canWrite: boolean;
    successor: RoomSuccessor | undefined;
};

export function useWriteAccess(roomId: string, isEncrypted: boolean): WriteAccess {
    const session = useSession();
    const {data: successor} = useLiveQuery(useMemo(() => observeRoomSuccessor(session, roomId), [session, roomId]));
    const {data: settings} = useLiveQuery(useMemo(() => observeRoomSettings(session, roomId), [session, roomId]));
    const isPermitted = !settings || canSendMessages(settings.powerLevels, session.account.userId, isEncrypted);
    return {canWrite: isPermitted && !successor, successor};
}
