import {afterAll, beforeAll, describe} from 'vitest';

import {getServerName} from '@chancery/protocol/identifiers';
import {setAllowList, startTestNetwork, type TestNetwork} from '@test/federation/network';
import {defineSpaceTests} from '@test/federation/space_contract';
import {createUser} from '@test/rooms/room_fixture';

import {readCertificateSettings, registerSynapseUser} from './synapse.ts';

import type {TestServer} from '@test/server/test_server';

let network: TestNetwork;
let server: TestServer;

beforeAll(async () => {
    network = await startTestNetwork(readCertificateSettings());
    server = await network.startServer();
    await setAllowList(server, [{serverName: getServerName((await registerSynapseUser()).userId)}]);
});
afterAll(() => network.stop());

describe('rooms of Synapse', () => defineSpaceTests(registerSynapseUser, () => createUser(server)));
describe('our rooms on Synapse', () => defineSpaceTests(() => createUser(server), registerSynapseUser));
