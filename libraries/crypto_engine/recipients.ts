import type {EncryptedRoom} from './types.ts';

/** Returns the users who may read a new event in `room`. Invitees may, unless history is visible only after joining. */
export function getRecipientIds(room: EncryptedRoom, ownUserId: string): string[] {
    const invitedUserIds = room.historyVisibility === 'joined' ? [] : room.invitedUserIds;
    return [...new Set([ownUserId, ...room.joinedUserIds, ...invitedUserIds])];
}
