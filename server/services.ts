import {createAccountServices} from '#accounts/account_services';
import {Profiles} from '#accounts/profiles';
import {pinServerName} from '#accounts/server_identity';
import {openDatabase} from '#database/database';
import {scheduleExpiredRowDeletion} from '#database/expired_rows';
import {createEphemeralServices} from '#ephemeral/ephemeral_services';
import {createFederatedDevices, createRemoteKeys} from '#federation/devices/device_services';
import {loadSigningKey} from '#federation/keys/signing_key_store';
import {fetchRemoteProfile} from '#federation/remote_queries';
import {createFederatedRooms} from '#federation/room_services';
import {createFederationTransport} from '#federation/transport_services';
import {DeviceLists} from '#keys/device_lists';
import {createKeyServices} from '#keys/key_services';
import {createMediaServices} from '#media/media_services';
import {createAdministrationServices} from '#organisation/administration_services';
import {createDirectoryServices} from '#organisation/directory_sync/directory_services';
import {GuestInvitations} from '#organisation/guests/guest_invitations';
import {Policy} from '#organisation/policy';
import {PushRules} from '#push/push_rules';
import {PushSender} from '#push/push_sender';
import {Pushers} from '#push/pushers';
import {MemoryBudgets} from '#rate_limits/memory_budgets';
import {RateLimiter} from '#rate_limits/rate_limiter';
import {RoomGraph} from '#rooms/room_graph';
import {createRoomServices} from '#rooms/room_services';
import {scheduleSearchIndexing} from '#rooms/store/search_index';
import {Stream} from '#stream/stream';
import {SyncFilters} from '#sync/filters';
import {SyncEngine} from '#sync/sync_engine';
import {Shutdown} from '#utils/shutdown';

import type {MediaStore} from '#media/stores/media_store';
import type {Settings} from '#settings/schema';
import type {Logger} from 'pino';

/** What an entry point passes in. */
export type ServerDependencies = {
    settings: Settings;
    logger: Logger;

    /** Replaces the store that the settings select. */
    mediaStore?: MediaStore;
};

async function createInfrastructure(dependencies: ServerDependencies, resources: AsyncDisposableStack) {
    const {settings, logger} = dependencies;
    const database = await openDatabase(settings, logger);
    resources.defer(() => database.close());
    await pinServerName(database, settings.serverName);

    const metrics = settings.metricsPort === undefined ? undefined : (await import('#metrics/metrics')).createMetrics();
    const stream = new Stream({database, logger, metrics});
    resources.defer(() => stream.stop());
    await stream.start();

    const signingKey = await loadSigningKey(database, settings.serverName);
    const rateLimiter = new RateLimiter({database, logger, metrics, settings});
    const policy = new Policy({database, settings});
    return {...dependencies, database, metrics, stream, signingKey, rateLimiter, policy, shutdown: new Shutdown()};
}

export type Infrastructure = Awaited<ReturnType<typeof createInfrastructure>>;

/** Constructs the services in dependency order. Disposing of `resources` stops them in reverse order. */
export async function createServices(dependencies: ServerDependencies, resources: AsyncDisposableStack) {
    const infrastructure = await createInfrastructure(dependencies, resources);
    resources.use(scheduleExpiredRowDeletion(infrastructure));
    resources.use(scheduleSearchIndexing(infrastructure));

    const federation = createFederationTransport(infrastructure);
    const media = await createMediaServices({...infrastructure, ...federation}, resources);
    const deviceLists = new DeviceLists(infrastructure);
    const accountServices = await createAccountServices({...infrastructure, deviceLists}, resources);
    const {deviceListCache, getRemoteKeySource} = createRemoteKeys({...infrastructure, ...federation, deviceLists});
    const keyServices = createKeyServices({...infrastructure, ...accountServices, deviceLists, getRemoteKeySource});

    const graph = new RoomGraph({...infrastructure, outbox: federation.outbox});
    const federatedRooms = createFederatedRooms({...infrastructure, ...accountServices, ...federation, graph});
    const federatedDevices = createFederatedDevices({
        ...infrastructure,
        ...federation,
        ...keyServices,
        deviceListCache,
        deviceLists,
        graph,
    });
    const pushServices = {pushRules: new PushRules(accountServices), pushers: new Pushers(infrastructure)};
    const pushSender = new PushSender({...infrastructure, ...federation, ...pushServices, graph});
    const rooms = createRoomServices({...infrastructure, ...accountServices, graph, roomFederation: federatedRooms.outbound});
    const administration = createAdministrationServices({...infrastructure, ...accountServices, graph, membership: rooms.membership});
    const workers = [federatedRooms.inbox, deviceListCache, pushSender, administration.departures];
    resources.defer(async () => {
        // Stopping the transport aborts the requests for which the workers may be waiting.
        await Promise.all([...workers.map((worker) => worker.stop()), federation.stop()]);
    });

    const ephemeralServices = createEphemeralServices({...infrastructure, ...accountServices, ...federation, graph}, resources);
    const syncSources = {...accountServices, ...keyServices, ...ephemeralServices, ...pushServices, deviceLists, graph};
    const sync = new SyncEngine({...infrastructure, ...syncSources});
    const roomServices = {graph, rooms, sync, syncFilters: new SyncFilters(infrastructure)};

    const updateMemberEvents = (userId: string) => rooms.membership.updateProfile(userId);
    const profiles = new Profiles({
        ...infrastructure,
        ...accountServices,
        fetchRemoteProfile: (userId) => fetchRemoteProfile(federation.client, userId),
        updateMemberEvents,
    });

    return {
        ...infrastructure,
        ...accountServices,
        ...keyServices,
        ...roomServices,
        ...ephemeralServices,
        ...pushServices,
        ...administration,
        ...createDirectoryServices({...infrastructure, ...accountServices, ...administration, graph, profiles}, resources),
        guestInvitations: new GuestInvitations({...infrastructure, ...accountServices, graph, rooms}),
        federation,
        federatedRooms,
        federatedDevices,
        deviceLists,
        profiles,
        pushSender,
        media,
        memoryBudgets: new MemoryBudgets(infrastructure.settings),
    };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
