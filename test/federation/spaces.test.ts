import {afterAll, beforeAll, expect, test} from 'vitest';

import {createPlaintextRoom} from '../rooms/plaintext_requests.ts';
import {createUser} from '../rooms/room_fixture.ts';
import {setState} from '../rooms/room_requests.ts';
import {requestSummary} from '../rooms/space_requests.ts';

import {setAllowList, startTestNetwork, type TestNetwork} from './network.ts';
import {defineSpaceTests} from './space_contract.ts';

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

test('a server outside the allow-list supplies no summary', async ({onTestFinished}) => {
    const {getSummaryStatus} = await createPreviewedRoom();
    await setAllowList(server, []);
    onTestFinished(() => setAllowList(server, [partner]));

    expect(await getSummaryStatus()).toBe(404);
});
