import {afterAll, beforeAll, beforeEach} from 'vitest';

import {generateName} from '../server/names.ts';
import {startTestServer} from '../server/test_server.ts';
import {TestUser} from '../server/test_user.ts';

import type {TestServer, TestServerOptions} from '../server/test_server.ts';

export type RoomTestContext = {server: TestServer; alice: TestUser; bob: TestUser; carol: TestUser};

export async function addDevice(server: TestServer, {userId, username}: Pick<TestUser, 'userId' | 'username'>): Promise<TestUser> {
    const credentials = await server.services.logins.issueCredentials({userId, clientAddress: '127.0.0.1'});
    return new TestUser(server.url, {...credentials, username, password: ''});
}

/** The account has no password. */
export async function createUser(server: TestServer, displayName?: string): Promise<TestUser> {
    const username = generateName('user');
    return addDevice(server, {userId: await server.services.users.createUser({username, displayName}), username});
}

/** Starts one server for the test file, and adds it and three new users to the context of each test. */
export function setUpRoomTests(options?: TestServerOptions): void {
    let server: TestServer;
    beforeAll(async () => {
        server = await startTestServer(options);
    });
    beforeEach(async (context) => {
        const [alice, bob, carol] = await Promise.all(['Alice', 'Bob', 'Carol'].map((displayName) => createUser(server, displayName)));
        Object.assign(context, {server, alice, bob, carol} satisfies RoomTestContext);
    });
    afterAll(() => server.stop());
}
