import {afterAll, beforeAll, expect, test} from 'vitest';

import {buildEvent} from '@chancery/server/rooms/protocol/event_signing';
import {DEFAULT_ROOM_VERSION} from '@chancery/server/rooms/protocol/room_versions';

import {createPlaintextRoom} from '../rooms/plaintext_requests.ts';
import {createUser} from '../rooms/room_fixture.ts';
import {changeMembership, createRoom, setState} from '../rooms/room_requests.ts';
import {requestSummary} from '../rooms/space_requests.ts';

import {setAllowList, startTestNetwork, type TestNetwork} from './network.ts';
import {defineSpaceTests} from './space_contract.ts';
import {V2} from './test_peer.ts';

import type {TestServer} from '../server/test_server.ts';

let network: TestNetwork;
let server: TestServer;
let partner: TestServer;

beforeAll(async () => {
    network = await startTestNetwork();
    [server, partner] = await network.startFederatedServers();
});
afterAll(() => network.stop());

defineSpaceTests(() => createUser(partner), () => createUser(server));

async function createPreviewedRoom() {
    const [owner, viewer] = await Promise.all([createUser(partner), createUser(server)]);
    const roomId = await createPlaintextRoom(owner, []);
    const getSummaryStatus = async () => (await requestSummary(viewer, roomId, partner.serverName)).status;
    expect(await getSummaryStatus()).toBe(200);
    return {owner, viewer, roomId, getSummaryStatus};
}

test('a server ACL withholds the summary of a public room', async () => {
    const {owner, roomId, getSummaryStatus} = await createPreviewedRoom();
    await setState(owner, roomId, 'm.room.server_acl', {allow: []});

    expect(await getSummaryStatus()).toBe(404);
});

test('a room that does not federate has no summary for another server', async () => {
    const {owner, viewer} = await createPreviewedRoom();
    const roomId = await createPlaintextRoom(owner, [], {creation_content: {'m.federate': false}});

    expect((await requestSummary(viewer, roomId, partner.serverName)).status).toBe(404);
});

test('an invite from a server that is not in a private room does not reveal its summary', async ({onTestFinished}) => {
    const [owner, member, viewer] = await Promise.all([createUser(partner), createUser(server), createUser(server)]);
    const peer = await network.startPeer();
    await setAllowList(server, [partner, peer]);
    onTestFinished(() => setAllowList(server, [partner]));
    const roomId = await createRoom(owner);
    const {eventId, pdu} = buildEvent({
        room_id: roomId,
        type: 'm.room.member',
        sender: `@outsider:${peer.serverName}`,
        state_key: viewer.userId,
        content: {membership: 'invite'},
        origin_server_ts: Date.now(),
        depth: 2,
        prev_events: [`$${'a'.repeat(43)}`],
        auth_events: [],
    }, DEFAULT_ROOM_VERSION, peer.signingKey);
    const body = {room_version: DEFAULT_ROOM_VERSION.id, event: pdu, invite_room_state: []};
    expect((await peer.sendRequest(server, 'PUT', `${V2}/invite/${roomId}/${eventId}`, body)).status).toBe(200);
    await changeMembership(owner, roomId, 'invite', member);
    await changeMembership(member, roomId, 'join');

    expect((await requestSummary(member, roomId, partner.serverName)).status).toBe(200);
    expect((await requestSummary(viewer, roomId, partner.serverName)).status).toBe(404);
});

test('a server outside the allow-list supplies no summary', async ({onTestFinished}) => {
    const {getSummaryStatus} = await createPreviewedRoom();
    await setAllowList(server, []);
    onTestFinished(() => setAllowList(server, [partner]));

    expect(await getSummaryStatus()).toBe(404);
});
