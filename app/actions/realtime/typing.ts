import type {SyncBatch} from '@client/sync_batch';
import type {SessionContext} from '@typings/session';

export function storeTypingUsers({store}: SessionContext, {isReset, rooms}: SyncBatch): void {
    const changes = rooms.flatMap(({roomId, membership, typingUserIds}): Array<[string, string[]]> => {
        const userIds = membership === 'join' ? typingUserIds : [];
        return userIds ? [[roomId, userIds]] : [];
    });
    if (isReset || changes.length > 0) {
        const previous = isReset ? [] : store.getState().typingUserIds ?? [];
        const entries = [...new Map([...previous, ...changes])].filter(([, userIds]) => userIds.length > 0);
        store.setState({typingUserIds: new Map(entries)});
    }
}
