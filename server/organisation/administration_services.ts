import {AccountLifecycle} from './account_lifecycle.ts';
import {Departures} from './departures.ts';
import {RoomAdministration} from './room_administration.ts';
import {updateRoomSummary} from './room_summaries.ts';

import type {Devices} from '#accounts/devices';
import type {RoomMembership} from '#rooms/membership/room_membership';
import type {RoomGraph} from '#rooms/room_graph';
import type {Infrastructure} from '#services';

type Dependencies = Infrastructure & {devices: Devices; graph: RoomGraph; membership: RoomMembership};

export function createAdministrationServices(dependencies: Dependencies) {
    dependencies.graph.addStateObserver(updateRoomSummary);
    const departures = new Departures(dependencies);
    return {
        departures,
        accountLifecycle: new AccountLifecycle({...dependencies, departures}),
        roomAdministration: new RoomAdministration({...dependencies, departures}),
    };
}
