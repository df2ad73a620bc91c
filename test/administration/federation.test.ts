import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {setAllowList, startTestNetwork, type TestNetwork} from '../federation/network.ts';
import {createSharedRoom} from '../federation/room_assertions.ts';
import {createUser} from '../rooms/room_fixture.ts';
import {V3} from '../server/http_client.ts';
import {findFreePort} from '../server/ports.ts';

import {deactivateUser, readMemberLevels, requestPowerLevel} from './admin_requests.ts';
import {defineOwnRoomTests, definePartnerRoomTests} from './federation_contract.ts';

import type {TestServer} from '../server/test_server.ts';
import type {TestUser} from '../server/test_user.ts';

let network: TestNetwork;
let server: TestServer;
let partner: TestServer;
let admin: TestUser;

async function createParticipants() {
    return {server, admin, alice: await createUser(server), bob: await createUser(server), remote: await createUser(partner)};
}

async function readStatusAfterRequest(serverName: string) {
    await admin.request('GET', `${V3}/profile/@nobody:${serverName}`);
    return (await admin.get('/admin/policy/partners')).partners.find((status) => status.serverName === serverName);
}

beforeAll(async () => {
    network = await startTestNetwork();
    [server, partner] = await network.startFederatedServers();
    admin = await server.createUser({admin: true});
});
afterAll(() => network.stop());

describe('the other server in our room', () => defineOwnRoomTests(createParticipants, '12'));
describe("in the other server's room", () => definePartnerRoomTests(createParticipants));

test('our room gets a local successor although a remote admin remains', async () => {
    const {alice, bob, remote} = await createParticipants();
    const roomId = await createSharedRoom(alice, [remote, bob]);
    await requestPowerLevel(admin, roomId, remote, 100);
    await deactivateUser(admin, alice);

    expect(await readMemberLevels(admin, roomId)).toEqual({[bob.userId]: 100, [remote.userId]: 100});
});

test('the last error says that the partner does not allow contact', async ({onTestFinished}) => {
    await setAllowList(partner, []);
    onTestFinished(() => setAllowList(partner, [server]));

    expect(await readStatusAfterRequest(partner.serverName)).
        toMatchObject({lastErrorKind: 'forbidden', lastError: expect.stringContaining('does not allow contact')});
});

test('the last error says that a partner is unreachable', async ({onTestFinished}) => {
    const serverName = `localhost:${await findFreePort()}`;
    await setAllowList(server, [{serverName}]);
    onTestFinished(() => setAllowList(server, [partner]));

    expect(await readStatusAfterRequest(serverName)).
        toMatchObject({lastContactTs: null, lastErrorKind: 'unreachable', lastError: expect.stringMatching(/^Cannot reach/)});
});
