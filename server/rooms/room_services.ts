import {RoomAliases} from './room_aliases.ts';
import {RoomContext} from './room_context.ts';
import {RoomCreator} from './room_creator.ts';
import {RoomDirectory} from './room_directory.ts';
import {RoomHistory} from './room_history.ts';
import {RoomList} from './room_list.ts';
import {RoomMembership} from './room_membership.ts';
import {RoomReader} from './room_reader.ts';
import {RoomRelations} from './room_relations.ts';
import {RoomSearch} from './room_search.ts';
import {RoomSender} from './room_sender.ts';
import {RoomThreads} from './room_threads.ts';
import {RoomUpgrades} from './room_upgrades.ts';
import {SpaceHierarchy} from './space_hierarchy.ts';
import {TimestampLookup} from './timestamp_lookup.ts';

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
