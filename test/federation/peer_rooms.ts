import {randomUUID} from 'node:crypto';

import {parseRemoteEvent} from '@chancery/server/rooms/protocol/event_format';
import {buildEvent} from '@chancery/server/rooms/protocol/event_signing';
import {getStateTuple, type RoomEvent} from '@chancery/server/rooms/protocol/pdu';
import {getRoomVersion} from '@chancery/server/rooms/protocol/room_versions';

import {createRoomBranch, draftMember, RoomBranch} from './room_graph.ts';
import {V1, V2, type PeerRequest, type TestPeer} from './test_peer.ts';

import type {TestServer} from '../server/test_server.ts';

export function generatePeerUser(peer: TestPeer): {userId: string} {
    return {userId: `@${randomUUID()}:${peer.serverName}`};
}

/** Requests a join template and signs it with `overrides` applied. */
export async function prepareJoin(peer: TestPeer, server: TestServer, roomId: string, userId: string, overrides: object = {}) {
    const {body} = await peer.sendRequest(server, 'GET', `${V1}/make_join/${roomId}/${userId}?ver=12`);
    return buildEvent({...body.event, ...overrides}, getRoomVersion('12'), peer.signingKey);
}

/** Joins a version 12 room of `server`, and returns the peer's copy of it. */
export async function joinAsPeer(peer: TestPeer, server: TestServer, roomId: string, userId: string): Promise<RoomBranch> {
    const join = await prepareJoin(peer, server, roomId, userId);
    const {body} = await peer.sendRequest(server, 'PUT', `${V2}/send_join/${roomId}/${join.eventId}`, join.pdu);
    const branch = new RoomBranch('12', peer.signingKey);
    [...body.state, join.pdu].forEach((pdu) => branch.adopt(parseRemoteEvent(pdu, branch.version).event));
    return branch;
}

/** Returns an event of a branch without forks and all its ancestors, newest first. */
function listAncestry(branch: RoomBranch, eventId: string): RoomEvent[] {
    const ancestry = [];
    for (let event = branch.events.get(eventId); event; event = branch.events.get(event.pdu.prev_events[0])) {
        ancestry.push(event);
    }
    return ancestry;
}

function readQuery({url}: PeerRequest, name: string): string {
    return new URLSearchParams(url.split('?')[1]).get(name);
}

function readLastSegment({url}: PeerRequest): string {
    return decodeURIComponent(url.split('?')[0].split('/').at(-1));
}

/** Creates a public room on `peer`, and makes the peer answer joins and history requests for it. */
export function hostRoom(peer: TestPeer, creator: string, versionId = '12'): RoomBranch {
    const branch = createRoomBranch(creator, {versionId, signingKey: peer.signingKey});
    const listPdus = (eventIds: Iterable<string>) => Array.from(eventIds, (eventId) => branch.events.get(eventId).pdu);
    const listHistory = (eventId: string) => listAncestry(branch, eventId).slice(0, 100).map(({pdu}) => pdu);
    const listStateIds = (request: PeerRequest) => {
        const stateEvents = listAncestry(branch, readQuery(request, 'event_id')).slice(1).filter(({pdu}) => getStateTuple(pdu));
        return [...new Map(stateEvents.reverse().map(({eventId, pdu}) => [getStateTuple(pdu), eventId])).values()];
    };

    peer.setHandler(`${V1}/make_join/`, (request) => (
        {body: {room_version: versionId, event: branch.buildTemplate(draftMember(readLastSegment(request), 'join'))}}
    ));
    peer.setHandler(`${V2}/send_join/`, async ({body}) => {
        const stateIds = [...branch.state.values()];
        branch.adopt(parseRemoteEvent(body, branch.version).event);
        return {body: {state: listPdus(stateIds), auth_chain: listPdus(await branch.getAuthChain(stateIds))}};
    });
    peer.setHandler(`${V1}/backfill/`, (request) => ({body: {pdus: listHistory(readQuery(request, 'v'))}}));
    peer.setHandler(`${V1}/get_missing_events/`, ({body}) => ({body: {events: listHistory(body.latest_events[0]).slice(1)}}));
    peer.setHandler(`${V1}/event/`, (request) => ({body: {pdus: listPdus([readLastSegment(request)])}}));
    peer.setHandler(`${V1}/state_ids/`, (request) => ({body: {pdu_ids: listStateIds(request), auth_chain_ids: []}}));
    peer.setHandler(`${V1}/state/`, (request) => ({body: {pdus: listPdus(listStateIds(request)), auth_chain: []}}));
    return branch;
}
