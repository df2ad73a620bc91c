import {useStore} from 'zustand';

import {completeMessage} from '@actions/remote/relations';
import {useSession} from '@context/session';

import {useRemoteQuery} from './remote_query';

import type {MessageItem} from '@typings/timeline';
import type {ErrorCode} from '@utils/errors';

const FINAL_ERROR_CODES = new Set<ErrorCode>(['forbidden', 'invalid_input', 'not_found']);

/** Fetches a message that is on screen and its related events, where the device lacks them. Returns true while it does. */
export function useMessageCompletion(roomId: string, eventId: string, message: Pick<MessageItem, 'hasAllRelations'> | undefined): boolean {
    const session = useSession();
    const isOnline = useStore(session.store, (state) => state.connectionState === 'online');
    const {isFetching} = useRemoteQuery(['message_completion', roomId, eventId], () => completeMessage(session, roomId, eventId), {
        enabled: isOnline && !message?.hasAllRelations,
        gcTime: 0,
        retry: (_failureCount, error) => !FINAL_ERROR_CODES.has(error.code),
    });
    return isFetching;
}
