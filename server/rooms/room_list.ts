import {listMembershipChanges} from '#rooms/membership/membership_queries';
import {EventType} from '@chancery/protocol/events';

import {describeRoom, loadStrippedState} from './room_description.ts';
import {loadStrippedStateEvents} from './room_state.ts';
import {getHistoryVisibility} from './visibility.ts';

import type {Database} from '#database/database';
import type {MembershipChange} from '#rooms/membership/membership_queries';
import type {Stream} from '#stream/stream';
import type {RoomGraph} from './room_graph.ts';
import type {Room} from './store/room.ts';
import type {BasicEvent} from '@chancery/protocol/events';
import type {RoomSummary} from '@chancery/protocol/room_api';

/** In the create event of a direct room made with `POST /rooms`, which is direct before any client has updated `m.direct`. */
export const DIRECT_ROOM_FIELD = 'app.chancery.is_direct';

export type RoomListDependencies = {
    accountData: {listAccountData: (userId: string, after: undefined) => Promise<Array<BasicEvent & {roomId?: string}>>};
    database: Database;
    graph: RoomGraph;
    stream: Stream;
};

function compareRooms(left: RoomSummary, right: RoomSummary): number {
    return Number(right.membership === 'invite') - Number(left.membership === 'invite') || right.lastEventTs - left.lastEventTs;
}

export class RoomList {
    readonly #dependencies: RoomListDependencies;

    constructor(dependencies: RoomListDependencies) {
        this.#dependencies = dependencies;
    }

    /** Returns the user's invites, and then the rooms that they have joined or knocked on, most recently active first. */
    async listRooms(userId: string): Promise<RoomSummary[]> {
        const {database, graph, stream} = this.#dependencies;
        const latestChanges = new Map((await listMembershipChanges(database, userId, 0)).map((change) => [change.roomId, change]));
        const changes = [...latestChanges.values()].filter(({membership}) => membership !== 'leave' && membership !== 'ban');
        const [directRoomIds] = await Promise.all([this.#loadDirectRoomIds(userId), stream.refresh()]);

        const rooms = await graph.rooms.getRooms(changes.map(({roomId}) => roomId));
        const summaries = await Promise.all(changes.map((change, index) => this.#summariseRoom(rooms[index] as Room, userId, change)));
        return summaries.map((room) => ({...room, isDirect: room.isDirect || directRoomIds.has(room.roomId)})).sort(compareRooms);
    }

    async #loadDirectRoomIds(userId: string): Promise<Set<unknown>> {
        const entries = await this.#dependencies.accountData.listAccountData(userId, undefined);
        const direct = entries.find(({type, roomId}) => type === EventType.Direct && roomId === undefined);
        return new Set(Object.values(direct?.content ?? {}).flat());
    }

    async #summariseRoom(room: Room, userId: string, change: MembershipChange): Promise<RoomSummary> {
        const {database, graph: {events}} = this.#dependencies;
        const {membership, position, eventId} = change;
        const isJoined = membership === 'join';
        const state = isJoined ?
                (await loadStrippedStateEvents(events, room, userId)).map(({pdu}) => pdu) :
                await loadStrippedState({database, events}, room, userId, change);
        const memberEvent = eventId === null ? undefined : (await events.findEvent(eventId))?.pdu;

        const {name, topic, avatarUrl, joinRule, isEncrypted, createContent} = describeRoom(state);
        return {
            roomId: room.roomId,
            name,
            topic,
            avatarUrl,
            joinRule,
            historyVisibility: getHistoryVisibility(room, isJoined ? room.currentStateId : room.getStateIdAt(position)),
            encrypted: isEncrypted,
            isDirect: createContent[DIRECT_ROOM_FIELD] === true || memberEvent?.content.is_direct === true,
            membership,
            lastEventTs: isJoined ? room.head.activityTs : memberEvent?.origin_server_ts ?? 0,
        };
    }
}
