import {signJson} from '@chancery/server/rooms/protocol/json_signing';
import {startSignedInApp} from '@test/app/app_fixture';
import {V3} from '@test/server/http_client';
import {publishIdentity, queryKeys} from '@test/server/test_keys';

import type {HeadlessApp} from '@test/app/headless_app';
import type {TestServer} from '@test/server/test_server';

/** The test holds the account's private cross-signing keys, so it can sign each device without an interactive verification. */
export async function createCrossSignedAccount(server: TestServer) {
    const user = await server.createUser();
    const {selfSigningKey} = await publishIdentity(user);

    async function startDevice(): Promise<HeadlessApp> {
        const app = await startSignedInApp(server, user);
        const {userId, deviceId} = app.session.account;
        const deviceKeys = (await queryKeys(user, user)).device_keys[userId][deviceId];
        await user.post(`${V3}/keys/signatures/upload`, {[userId]: {[deviceId]: signJson(deviceKeys, selfSigningKey)}});
        return app;
    }

    return {user, startDevice};
}
