import {GUEST_USERNAME_PREFIX} from '@chancery/protocol/guest_api';
import {generateName} from '@test/server/names';
import {TestUser} from '@test/server/test_user';

import type {TestServer} from '@test/server/test_server';

/** Signs a device of an existing account in, without its credentials. */
export async function signInAs(server: TestServer, userId: string): Promise<TestUser> {
    return new TestUser(server.url, await server.services.logins.issueCredentials({userId, clientAddress: '127.0.0.1'}));
}

/** Turns guest access on, and signs in a new guest who is in no room. */
export async function createGuest(server: TestServer): Promise<TestUser> {
    const {database, policy, users} = server.services;
    await policy.updatePolicy({guestAccess: true});
    return signInAs(server, await users.insertUser(database, {username: generateName(GUEST_USERNAME_PREFIX)}));
}
