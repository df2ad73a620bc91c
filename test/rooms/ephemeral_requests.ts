import {buildRoomPath} from './room_requests.ts';

import type {TestUser} from '../server/test_user.ts';
import type {JoinedRoomUpdate} from '@chancery/protocol/sync';

export function sendReceipt(user: TestUser, roomId: string, eventId: string, {type = 'm.read', threadId = undefined} = {}) {
    return user.post(buildRoomPath(roomId, 'receipt', type, eventId), {thread_id: threadId});
}

export function setTyping(user: TestUser, roomId: string, isTyping: boolean, timeoutMs = 60_000) {
    return user.put(buildRoomPath(roomId, 'typing', user.userId), {typing: isTyping, timeout: timeoutMs});
}

export function listReceipts(room: JoinedRoomUpdate | undefined) {
    const events = room?.ephemeral?.events.filter(({type}) => type === 'm.receipt') ?? [];
    return events.flatMap(({content}) => Object.entries(content)).flatMap(([eventId, receiptsByType]) => (
        Object.entries(receiptsByType).flatMap(([type, users]) => (
            Object.entries(users).map(([userId, data]) => ({userId, type, eventId, threadId: data.thread_id}))
        ))
    ));
}

export function getTypingUserIds(room: JoinedRoomUpdate | undefined) {
    return room?.ephemeral?.events.find(({type}) => type === 'm.typing')?.content.user_ids;
}
