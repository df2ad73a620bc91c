import {UserId, type DeviceId, type RoomId} from '@matrix-org/matrix-sdk-crypto-wasm';

/** Other servers choose their users' IDs, and one that the wasm module rejects must not fail a whole batch. */
export function isSupportedUserId(userId: string): boolean {
    try {
        new UserId(userId).free();
        return true;
    } catch {
        return false;
    }
}

/** Omits unsupported IDs. The method that receives the array frees its items. */
export function createUserIds(userIds: string[]): UserId[] {
    return userIds.filter(isSupportedUserId).map((userId) => new UserId(userId));
}

/** Returns the string form of `identifier` and frees it. */
export function consumeIdentifier(identifier: DeviceId | RoomId | UserId): string {
    const value = identifier.toString();
    identifier.free();
    return value;
}
