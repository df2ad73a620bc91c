import type {AccountDataChange} from './sources.ts';
import type {SyncDependencies, SyncRange} from './types.ts';

/** An incremental sync has the entries that changed, and all entries of `newRoomIds`. */
export async function readAccountData(
    {accountData}: SyncDependencies,
    {feed, since}: SyncRange,
    newRoomIds: ReadonlySet<string | undefined>,
): Promise<AccountDataChange[]> {
    if (!since) {
        return accountData.listAccountData(feed.userId, undefined);
    }

    const mayHaveChanged = feed.mayHaveChanged('account_data', since.position);
    const changes = mayHaveChanged ? await accountData.listAccountData(feed.userId, since.position) : [];
    if (newRoomIds.size === 0) {
        return changes;
    }

    const allEntries = await accountData.listAccountData(feed.userId, undefined);
    return [...changes.filter(({roomId}) => !newRoomIds.has(roomId)), ...allEntries.filter(({roomId}) => newRoomIds.has(roomId))];
}
