import {afterAll, beforeAll, describe} from 'vitest';

import {defineEphemeralTests} from './ephemeral_contract.ts';
import {startTestNetwork, type TestNetwork} from './network.ts';
import {defineCommonTests, defineRoomVersionTests} from './room_contract.ts';

import type {TestServer} from '../server/test_server.ts';

let network: TestNetwork;
let servers: TestServer[];

async function createParticipants() {
    return {host: await servers[0].createUser(), guest: await servers[1].createUser()};
}

beforeAll(async () => {
    network = await startTestNetwork();
    servers = await network.startFederatedServers();
});
afterAll(() => network.stop());

describe.each(['10', '12'])('room version %s', (versionId) => defineRoomVersionTests(createParticipants, versionId));
describe('any room version', () => defineCommonTests(createParticipants));
describe('receipts and typing', () => defineEphemeralTests(createParticipants));
