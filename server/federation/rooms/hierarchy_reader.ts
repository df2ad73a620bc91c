import {canPreviewRoom, loadChildEvents, loadRoomPreview, selectChildren} from '#rooms/directory/room_preview';
import {createServerViewer} from '#rooms/visibility';
import {MatrixError} from '@chancery/protocol/errors';

import {isServerAllowedInRoom} from './server_acl.ts';

import type {FederatedHierarchy, HierarchyRoom} from '#rooms/directory/room_preview';
import type {RoomGraph} from '#rooms/room_graph';
import type {Room} from '#rooms/store/room';

type HierarchyRequest = {origin: string; isSuggestedOnly: boolean};

/** Resolves to undefined unless a user of `origin` could join, knock on or read the room. */
async function describeForServer(graph: RoomGraph, room: Room, request: HierarchyRequest): Promise<HierarchyRoom | undefined> {
    const {origin, isSuggestedOnly} = request;
    const {preview, isFederated} = await loadRoomPreview(graph.events, room);
    const getMembership = (target: Room) => createServerViewer(target, origin).getMembership(target.currentStateId);
    const isAccessible = isFederated && await isServerAllowedInRoom(graph, room, origin) &&
        await canPreviewRoom(graph, preview, getMembership(room), (allowedRoom) => getMembership(allowedRoom) === 'join');
    if (!isAccessible) {
        return undefined;
    }

    const children = selectChildren(await loadChildEvents(graph.events, room, preview), isSuggestedOnly);
    return {...preview, children_state: children.map(({event}) => event)};
}

/** Describes a room and those of its direct children that this server is in. */
export async function readHierarchy(graph: RoomGraph, roomId: string, request: HierarchyRequest): Promise<FederatedHierarchy> {
    const parent = await graph.getLatestRoom(roomId);
    const room = parent.isResident ? await describeForServer(graph, parent, request) : undefined;
    if (!room) {
        throw new MatrixError(404, 'M_NOT_FOUND', `The room does not exist or is not visible to ${request.origin}`);
    }

    const childIds = room.children_state.map((event) => event.state_key);
    const childRooms = (await graph.rooms.getRooms(childIds)).filter(({isResident}) => isResident);
    const children = await Promise.all(childRooms.map((child) => describeForServer(graph, child, request)));
    return {
        room,
        children: children.filter((child) => child !== undefined),
        inaccessible_children: childRooms.filter((_child, index) => !children[index]).map((child) => child.roomId),
    };
}
