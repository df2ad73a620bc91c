import {randomUUID} from 'node:crypto';

import {expect} from 'vitest';

import {createRoom} from '../rooms/room_requests.ts';
import {V3} from '../server/http_client.ts';

import {generatePeerUser, joinAsPeer} from './peer_rooms.ts';
import {V1, type TestPeer} from './test_peer.ts';

import type {TestServer} from '../server/test_server.ts';
import type {TestUser} from '../server/test_user.ts';
import type {TestNetwork} from './network.ts';

/** A new peer on the allow-list of `server`, a user on each, and a public room that only the local user has joined. */
export async function startUnsharedRoom(network: TestNetwork, server: TestServer) {
    const [peer, localUser] = await Promise.all([network.startPeer(), server.createUser()]);
    const {federationAllow} = await server.services.policy.getPolicy();
    await server.services.policy.updatePolicy({federationAllow: [...federationAllow, peer.serverName]});
    const roomId = await createRoom(localUser, [], {preset: 'public_chat'});
    return {peer, localUser, remoteUser: {...generatePeerUser(peer), deviceId: 'REMOTE'}, roomId};
}

export async function startSharedRoom(network: TestNetwork, server: TestServer) {
    const fixture = await startUnsharedRoom(network, server);
    await joinAsPeer(fixture.peer, server, fixture.roomId, fixture.remoteUser.userId);
    return fixture;
}

export function sendToDevice(sender: TestUser, type: string, messages: object, txnId = randomUUID()) {
    return sender.put(`${V3}/sendToDevice/${type}/${txnId}`, {messages});
}

/** Returns the contents of all EDUs of `eduType` queued for `peer` so far. A marker sent after them shows that they have arrived. */
export async function collectEdus(peer: TestPeer, sender: TestUser, eduType: string) {
    const markerType = `marker.${randomUUID()}`;
    const listEdus = () => [...new Map(peer.listRequests(`${V1}/send/`).map(({url, body}) => [url, body.edus])).values()].flat();
    await sendToDevice(sender, markerType, {[generatePeerUser(peer).userId]: {'*': {}}});
    await expect.poll(() => listEdus().some(({content}) => content.type === markerType)).toBe(true);
    return listEdus().filter((edu) => edu.edu_type === eduType && !edu.content.type?.startsWith('marker.')).map(({content}) => content);
}
