import {RoomCreator} from '#rooms/creation/room_creator';
import {RoomUpgrades} from '#rooms/creation/room_upgrades';
import {RoomAliases} from '#rooms/directory/room_aliases';
import {RoomDirectory} from '#rooms/directory/room_directory';
import {SpaceHierarchy} from '#rooms/directory/space_hierarchy';
import {RoomContext} from '#rooms/history/room_context';
import {RoomHistory} from '#rooms/history/room_history';
import {RoomRelations} from '#rooms/history/room_relations';
import {RoomSearch} from '#rooms/history/room_search';
import {RoomThreads} from '#rooms/history/room_threads';
import {TimestampLookup} from '#rooms/history/timestamp_lookup';
import {RoomMembership} from '#rooms/membership/room_membership';

import {RoomList} from './room_list.ts';
import {RoomReader} from './room_reader.ts';
import {RoomSender} from './room_sender.ts';

import type {Users} from '#accounts/users';
import type {Infrastructure} from '#services';
import type {RoomFederation} from './room_federation.ts';
import type {RoomListDependencies} from './room_list.ts';

/** The room operations of local users, which every transport calls. */
export function createRoomServices(dependencies: Infrastructure & RoomListDependencies & {roomFederation: RoomFederation; users: Users}) {
    const aliases = new RoomAliases(dependencies);
    const membership = new RoomMembership(dependencies);
    const reader = new RoomReader(dependencies);
    const history = new RoomHistory({...dependencies, reader});
    return {
        aliases,
        history,
        membership,
        reader,
        context: new RoomContext({...dependencies, history, reader}),
        creator: new RoomCreator({...dependencies, membership}),
        directory: new RoomDirectory(dependencies),
        hierarchy: new SpaceHierarchy(dependencies),
        list: new RoomList(dependencies),
        relations: new RoomRelations({...dependencies, reader}),
        search: new RoomSearch({...dependencies, reader}),
        sender: new RoomSender({...dependencies, aliases, membership}),
        threads: new RoomThreads({...dependencies, reader}),
        timestamps: new TimestampLookup({...dependencies, history, reader}),
        upgrades: new RoomUpgrades(dependencies),
    };
}

export type RoomServices = ReturnType<typeof createRoomServices>;
