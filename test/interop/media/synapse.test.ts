import {afterAll, beforeAll, describe} from 'vitest';

import {getServerName} from '@chancery/protocol/identifiers';
import {setAllowList, startTestNetwork} from '@test/federation/network';
import {defineFederatedMediaTests} from '@test/media/federation_contract';

import {readCertificateSettings, registerSynapseUser} from '../federation/synapse.ts';

import type {TestNetwork} from '@test/federation/network';
import type {TestUser} from '@test/server/test_user';

let network: TestNetwork;
let chanceryUser: TestUser;
let synapseUser: TestUser;

beforeAll(async () => {
    network = await startTestNetwork(readCertificateSettings());
    const server = await network.startServer();
    [chanceryUser, synapseUser] = await Promise.all([server.createUser(), registerSynapseUser()]);
    await setAllowList(server, [{serverName: getServerName(synapseUser.userId)}]);
});

afterAll(() => network.stop());

describe('from Chancery to Synapse', () => defineFederatedMediaTests(() => ({sender: chanceryUser, recipient: synapseUser})));
describe('from Synapse to Chancery', () => defineFederatedMediaTests(() => ({sender: synapseUser, recipient: chanceryUser})));
