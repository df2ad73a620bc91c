import {isIP} from 'node:net';

import {toStateTuple} from '#rooms/protocol/pdu';
import {loadStateEvents} from '#rooms/room_state';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType, type JsonObject} from '@chancery/protocol/events';
import {parseServerName} from '@chancery/protocol/identifiers';

import type {RoomGraph} from '#rooms/room_graph';
import type {Room} from '#rooms/store/room';

const SERVER_ACL_TUPLE = toStateTuple(EventType.ServerAcl, '');

/** Backtracks only to the last `*`, so the time is at most quadratic in `text.length`. A regular expression could be exponential. */
function matchesGlob(text: string, pattern: string): boolean {
    let textIndex = 0;
    let patternIndex = 0;
    let lastStar: {textIndex: number; patternIndex: number} | undefined;
    while (textIndex < text.length) {
        if (pattern[patternIndex] === '*') {
            lastStar = {textIndex, patternIndex: ++patternIndex};
        } else if (pattern[patternIndex] === '?' || pattern[patternIndex] === text[textIndex]) {
            textIndex++;
            patternIndex++;
        } else if (lastStar) {
            textIndex = ++lastStar.textIndex;
            patternIndex = lastStar.patternIndex;
        } else {
            return false;
        }
    }
    return /^\**$/.test(pattern.slice(patternIndex));
}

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

export async function assertAllowedByAcl(graph: RoomGraph, room: Room, serverName: string): Promise<void> {
    const aclEvent = (await loadStateEvents(graph.events, room, [SERVER_ACL_TUPLE])).get(SERVER_ACL_TUPLE);
    if (aclEvent && !isAllowedByAcl(aclEvent.pdu.content, serverName)) {
        throw new MatrixError(403, 'M_FORBIDDEN', `The server ACL of the room denies ${serverName}`);
    }
}
