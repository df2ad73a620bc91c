import {z} from 'zod';

import {assertUserOfOrigin} from '#federation/transport/authenticator';
import {getServerName} from '@chancery/protocol/identifiers';
import {userIdSchema} from '@chancery/protocol/room_api';

import {DEVICE_LIST_UPDATE_EDU, DeviceAnnouncer, SIGNING_KEY_UPDATE_EDU} from './device_announcer.ts';
import {DeviceListCache} from './device_list_cache.ts';
import {deleteLists} from './device_list_store.ts';
import {InboundKeyRequests} from './inbound_key_requests.ts';
import {OutboundKeyRequests} from './outbound_key_requests.ts';
import {resynchroniseDeviceLists} from './resumed_contact.ts';
import {listNewSharings} from './shared_rooms.ts';
import {buildToDeviceEdus, deliverToDeviceEdu, TO_DEVICE_EDU, toDeviceEduSchema} from './to_device_relay.ts';

import type {FederationTransport} from '#federation/transport_services';
import type {DeviceLists} from '#keys/device_lists';
import type {KeySource, LocalKeys} from '#keys/local_keys';
import type {ToDevice} from '#keys/to_device';
import type {RoomGraph} from '#rooms/room_graph';
import type {Infrastructure} from '#services';
import type {StreamTransaction} from '#stream/types';
import type {ServerPredicate} from './resumed_contact.ts';

type RemoteKeyDependencies = Infrastructure & FederationTransport & {deviceLists: DeviceLists};
type Dependencies = RemoteKeyDependencies & {deviceListCache: DeviceListCache; graph: RoomGraph; localKeys: LocalKeys; toDevice: ToDevice};

const keyUpdateSchema = z.object({user_id: userIdSchema});

function registerEduHandlers({deviceListCache, edus, stream}: Dependencies): void {
    for (const eduType of [DEVICE_LIST_UPDATE_EDU, SIGNING_KEY_UPDATE_EDU]) {
        edus.registerHandler(eduType, keyUpdateSchema, async (origin, content) => {
            assertUserOfOrigin(content.user_id, origin);
            await deviceListCache.invalidateUser(content.user_id);
        });
    }
    edus.registerHandler(TO_DEVICE_EDU, toDeviceEduSchema, async (origin, content) => {
        assertUserOfOrigin(content.sender, origin);
        await stream.write((transaction) => deliverToDeviceEdu(transaction, origin, content));
    });
}

function observeLocalChanges({deviceLists, graph, outbox, settings: {serverName}, toDevice}: Dependencies, announcer: DeviceAnnouncer) {
    deviceLists.addObserver((transaction, change) => announcer.announceChange(transaction, change));
    toDevice.setForwarder((transaction, destination, batch) => {
        buildToDeviceEdus(batch).forEach((edu) => outbox.enqueueEdu(transaction, edu, [destination]));
    });

    // Updates flow only while a room is shared, so a copy from before that may be outdated, on either side.
    graph.addStateObserver(async (transaction, room, previousStateId) => {
        const sharings = await listNewSharings(transaction, room, previousStateId);
        if (sharings.length > 0) {
            await announcer.repeatLatestUpdates(transaction, sharings.filter(({userId}) => getServerName(userId) === serverName));
            await deleteLists(transaction, sharings.filter(({serverNames}) => serverNames.has(serverName)).map(({userId}) => userId));
        }
    });
}

/** The sources of remote users' keys, on which the key services build. */
export function createRemoteKeys(dependencies: RemoteKeyDependencies) {
    const outboundRequests = new OutboundKeyRequests(dependencies);
    const deviceListCache = new DeviceListCache({...dependencies, outboundRequests});
    const getRemoteKeySource = (serverName: string): KeySource => ({
        getPublishedKeys: (userIds, timeoutMs) => deviceListCache.getPublishedKeys(serverName, userIds, timeoutMs),
        claimKeys: (claims, timeoutMs) => outboundRequests.claimKeys(serverName, claims, timeoutMs),
    });
    return {deviceListCache, getRemoteKeySource};
}

/** Connects the key services and the room graph to the federation transport. */
export function createFederatedDevices(dependencies: Dependencies) {
    const announcer = new DeviceAnnouncer(dependencies);
    registerEduHandlers(dependencies);
    observeLocalChanges(dependencies, announcer);
    return {
        deviceListCache: dependencies.deviceListCache,
        inboundRequests: new InboundKeyRequests(dependencies),
        resumeContact: (transaction: StreamTransaction, isNewlyListed: ServerPredicate) => (
            resynchroniseDeviceLists({...dependencies, announcer}, transaction, isNewlyListed)
        ),
    };
}

export type FederatedDevices = ReturnType<typeof createFederatedDevices>;
