import {afterAll, beforeAll, describe} from 'vitest';

import {getServerName} from '@chancery/protocol/identifiers';
import {defineOwnRoomTests, definePartnerRoomTests} from '@test/administration/federation_contract';
import {setAllowList, startTestNetwork, type TestNetwork} from '@test/federation/network';
import {createUser} from '@test/rooms/room_fixture';

import {readCertificateSettings, registerSynapseUser} from './synapse.ts';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let network: TestNetwork;
let server: TestServer;
let admin: TestUser;

async function createParticipants() {
    return {server, admin, alice: await createUser(server), bob: await createUser(server), remote: await registerSynapseUser()};
}

beforeAll(async () => {
    network = await startTestNetwork(readCertificateSettings());
    server = await network.startServer();
    admin = await server.createUser({admin: true});
    await setAllowList(server, [{serverName: getServerName((await registerSynapseUser()).userId)}]);
});
afterAll(() => network.stop());

describe.each(['10', '12'])('Synapse in our room of version %s', (versionId) => defineOwnRoomTests(createParticipants, versionId));
describe('in a room of Synapse', () => definePartnerRoomTests(createParticipants));
