import {isIP} from 'node:net';

import {toStateTuple} from '#rooms/protocol/pdu';
import {loadStateEvents} from '#rooms/room_state';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType, type JsonObject} from '@chancery/protocol/events';
import {matchesGlob} from '@chancery/protocol/glob';
import {parseServerName} from '@chancery/protocol/identifiers';

import type {RoomGraph} from '#rooms/room_graph';
import type {Room} from '#rooms/store/room';

const SERVER_ACL_TUPLE = toStateTuple(EventType.ServerAcl, '');

/** `acl` is the content of an `m.room.server_acl` event. */
export function isAllowedByAcl(acl: JsonObject, serverName: string): boolean {
    const host = parseServerName(serverName)?.host.toLowerCase();
    if (host === undefined || (acl.allow_ip_literals === false && (host.startsWith('[') || isIP(host) !== 0))) {
        return false;
    }

    const matchesHost = (pattern: unknown) => typeof pattern === 'string' && matchesGlob(host, pattern.toLowerCase());
    const isListed = (patterns: unknown) => Array.isArray(patterns) && patterns.some(matchesHost);
    return !isListed(acl.deny) && isListed(acl.allow);
}

export async function isServerAllowedInRoom(graph: RoomGraph, room: Room, serverName: string): Promise<boolean> {
    const aclEvent = (await loadStateEvents(graph.events, room, [SERVER_ACL_TUPLE])).get(SERVER_ACL_TUPLE);
    return !aclEvent || isAllowedByAcl(aclEvent.pdu.content, serverName);
}

export async function assertAllowedByAcl(graph: RoomGraph, room: Room, serverName: string): Promise<void> {
    if (!await isServerAllowedInRoom(graph, room, serverName)) {
        throw new MatrixError(403, 'M_FORBIDDEN', `The server ACL of the room denies ${serverName}`);
    }
}
