import {afterAll, beforeAll, test} from 'vitest';

import {getServerName} from '@chancery/protocol/identifiers';
import {setAllowList, startTestNetwork, type TestNetwork} from '@test/federation/network';
import {runPartitionScenario} from '@test/federation/partition_scenario';

import {readCertificateSettings, registerSynapseUser} from './synapse.ts';

import type {TestServer} from '@test/server/test_server';

const SEEDS = Array.from({length: Number(process.env.INTEROP_PARTITION_COUNT ?? 3)}, (_, index) => index + 1);

let network: TestNetwork;
let server: TestServer;

beforeAll(async () => {
    network = await startTestNetwork(readCertificateSettings());
    server = await network.startServer();
    await setAllowList(server, [{serverName: getServerName((await registerSynapseUser()).userId)}]);
});
afterAll(() => network.stop());

test.each(SEEDS)('Chancery and Synapse converge after partition %i', (seed) => {
    return runPartitionScenario(server, () => registerSynapseUser(), seed);
});
