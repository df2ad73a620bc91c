import {RoomAliases} from './room_aliases.ts';
import {RoomCreator} from './room_creator.ts';
import {RoomDirectory} from './room_directory.ts';
import {RoomHistory} from './room_history.ts';
import {RoomList} from './room_list.ts';
import {RoomMembership} from './room_membership.ts';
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
    return {
        aliases,
        membership,
        reader,
        creator: new RoomCreator({...dependencies, membership}),
        directory: new RoomDirectory(dependencies),
        history: new RoomHistory({...dependencies, reader}),
        list: new RoomList(dependencies),
        sender: new RoomSender({...dependencies, aliases, membership}),
    };
}

export type RoomServices = ReturnType<typeof createRoomServices>;
