import {useMemo} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {useSession} from '@context/session';
import {useLiveQuery} from '@hooks/live_query';
import {observeTimeline} from '@queries/timeline';

import type {MessageItem, Timeline, UnsavedMessage} from '@typings/timeline';

function toMessageItem(userId: string, {key, timestamp, content}: UnsavedMessage): MessageItem {
    return {
        kind: 'message',
        key,
        txnId: key,
        sender: {userId, displayName: userId},
        isOwn: true,
        timestamp,
        content,
        isEdited: false,
        reactions: [],
        references: [],
        hasAllRelations: true,
        sendStatus: {state: 'sending'},
        hasQueuedChange: false,
        isUnencrypted: false,
    };
}

/** The room's stored timeline, followed by the messages that are still being written to the send queue. */
export function useLiveTimeline(roomId: string): Timeline | undefined {
    const session = useSession();
    const {userId} = session.account;
    const {data: timeline} = useLiveQuery(useMemo(() => observeTimeline(session, roomId), [session, roomId]));
    const messages = useStore(session.store, useShallow(({unsavedMessages = []}) => unsavedMessages.filter((message) => (
        message.roomId === roomId && !timeline?.items.some((item) => item.key === message.key)
    ))));

    return useMemo(() => {
        if (!timeline || timeline.hasNewer || messages.length === 0) {
            return timeline;
        }
        return {...timeline, items: [...timeline.items, ...messages.map((message) => toMessageItem(userId, message))]};
    }, [timeline, messages, userId]);
}
