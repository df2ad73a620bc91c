import {getServerName} from '@chancery/protocol/identifiers';

import {invalidateLists} from './device_list_store.ts';
import {listActiveMembers, listRemoteMembers, listSharingServers} from './shared_rooms.ts';

import type {DeviceLists} from '#keys/device_lists';
import type {Settings} from '#settings/schema';
import type {StreamTransaction} from '#stream/types';
import type {DeviceAnnouncer} from './device_announcer.ts';

type Dependencies = {announcer: DeviceAnnouncer; deviceLists: DeviceLists; settings: Settings};

export type ServerPredicate = (serverName: string) => boolean;

/**
 * No device list update or room key passes while a server is outside the allow-list. So when it is listed again, the cached
 * lists on both sides are corrected, and local clients are told that the devices of its users may have changed.
 */
export async function resynchroniseDeviceLists(
    {announcer, deviceLists, settings}: Dependencies,
    transaction: StreamTransaction,
    isNewlyListed: ServerPredicate,
): Promise<void> {
    const isLocal = (userId: string) => getServerName(userId) === settings.serverName;
    const members = (await listRemoteMembers(transaction, settings.serverName)).filter(({userId}) => isNewlyListed(getServerName(userId)));
    const remoteIds = [...new Set(members.map(({userId}) => userId))];
    if (remoteIds.length === 0) {
        return;
    }

    await invalidateLists(transaction, remoteIds);
    for (const userId of remoteIds) {
        await deviceLists.recordChange(transaction, {userId});
    }

    const localIds = (await listActiveMembers(transaction, members.map(({roomId}) => roomId))).filter(isLocal);
    const listedServers = new Set(remoteIds.map(getServerName));
    const serversByUser = await listSharingServers(transaction, localIds, ['join', 'invite']);
    const sharings = localIds.map((userId) => ({userId, serverNames: listedServers.intersection(serversByUser.get(userId))}));
    await announcer.repeatLatestUpdates(transaction, sharings.filter(({serverNames}) => serverNames.size > 0));
}
