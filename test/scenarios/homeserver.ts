/**
 * The files of this directory run twice: against our server in the `node` project, and against Synapse in the `interop` project.
 * They use only the Client-Server API, and never ask which homeserver answers.
 */
import {afterAll, beforeAll, inject} from 'vitest';

import {registerSynapseUser} from '../interop/federation/synapse.ts';
import {startTestServer} from '../server/test_server.ts';

import type {TestServer} from '../server/test_server.ts';
import type {TestUser} from '../server/test_user.ts';

export type Homeserver = {createUser: () => Promise<TestUser>};

/** Call once, at the top level of a test file. */
export function setUpHomeserver(): Homeserver {
    if (inject('homeserver') === 'synapse') {
        return {createUser: () => registerSynapseUser()};
    }

    let server: TestServer;
    beforeAll(async () => {
        server = await startTestServer();
    });
    afterAll(() => server.stop());
    return {createUser: () => server.createUser()};
}
