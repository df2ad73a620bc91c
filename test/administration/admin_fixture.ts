import {beforeEach} from 'vitest';

import {createUser, setUpRoomTests} from '../rooms/room_fixture.ts';

import type {RoomTestContext} from '../rooms/room_fixture.ts';
import type {TestServer, TestServerOptions} from '../server/test_server.ts';
import type {TestUser} from '../server/test_user.ts';

type AdminTestContext = RoomTestContext & {admin: TestUser};

/** Creates an account and makes it the server's only administrator. */
async function createOnlyAdministrator(server: TestServer): Promise<TestUser> {
    const admin = await createUser(server);
    await server.services.database.query('UPDATE users SET is_admin = (user_id = $1)', [admin.userId]);
    return admin;
}

/** Like `setUpRoomTests`, and adds `admin` to the context. */
export function setUpAdminTests(options?: TestServerOptions): void {
    setUpRoomTests(options);
    beforeEach<AdminTestContext>(async (context) => {
        Object.assign(context, {admin: await createOnlyAdministrator(context.server)});
    });
}
