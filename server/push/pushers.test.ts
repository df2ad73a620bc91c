import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {MAX_PUSHERS_PER_USER} from '@chancery/protocol/push_api';
import {listPushers, TestGateway} from '@test/notifications/test_gateway';
import {createRoom} from '@test/rooms/room_requests';
import {matchError, V3} from '@test/server/http_client';
import {startTestServer, type TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

async function createUserWithPusher() {
    const [user, gateway] = await Promise.all([server.createUser(), new TestGateway().start()]);
    await gateway.setPusher(user);
    return {user, gateway};
}

describe('pushers', () => {
    it('replaces a pusher that has the same key', async () => {
        const {user, gateway} = await createUserWithPusher();

        await gateway.setPusher(user, {lang: 'cy'});

        expect(await listPushers(user)).toEqual([{...gateway.buildPusher(), lang: 'cy'}]);
    });

    it('deletes a pusher whose kind is set to null', async () => {
        const {user, gateway} = await createUserWithPusher();

        await gateway.setPusher(user, {kind: null});

        expect(await listPushers(user)).toEqual([]);
    });

    it("does not delete another user's pusher", async () => {
        const {user, gateway} = await createUserWithPusher();

        await gateway.setPusher(await server.createUser(), {kind: null});

        expect(await listPushers(user)).toHaveLength(1);
    });

    it('deletes only the pusher of the device that signs out', async () => {
        const {user, gateway} = await createUserWithPusher();
        const otherDevice = await server.logIn(user);
        await gateway.setPusher(otherDevice, {pushkey: 'other'});

        await user.post(`${V3}/logout`);

        expect(await listPushers(otherDevice)).toMatchObject([{pushkey: 'other'}]);
    });

    it.each([[false, 0], [true, 1]])('with append %s leaves the previous owner of a key %i pushers', async (append, expectedCount) => {
        const {user, gateway} = await createUserWithPusher();

        await gateway.setPusher(await server.createUser(), {append});

        expect(await listPushers(user)).toHaveLength(expectedCount);
    });

    it.each([
        ['an e-mail pusher', () => ({kind: 'email'})],
        ['a missing URL', () => ({data: {}})],
        ['a malformed URL', () => ({data: {url: 'gateway'}})],
        ['another path', (url) => ({data: {url: new URL('/other', url).href}})],
        ['oversized data', (url) => ({data: {url, padding: 'x'.repeat(5_000)}})],
        ['an oversized pushkey', () => ({pushkey: 'x'.repeat(513)})],
    ])('refuses %s', async (_description, buildFields) => {
        const {user, gateway} = await createUserWithPusher();

        expect(await gateway.setPusher(user, buildFields(gateway.url))).toMatchObject({status: 400});
    });

    it('at the limit refuses a new pusher and still updates an existing one', async () => {
        const {user, gateway} = await createUserWithPusher();
        const pushkeys = Array.from({length: MAX_PUSHERS_PER_USER - 1}, (_value, index) => `key${index}`);
        await Promise.all(pushkeys.map((pushkey) => gateway.setPusher(user, {pushkey})));

        expect(await gateway.setPusher(user, {pushkey: 'excess'})).toMatchObject(matchError(403, 'M_FORBIDDEN'));
        expect(await gateway.setPusher(user)).toMatchObject({status: 200});
    });

    it('does not contact a gateway outside CHANCERY_PRIVATE_NETWORKS', async () => {
        const {user, gateway} = await createUserWithPusher();

        await createRoom(await server.createUser(), [], {invite: [user.userId]});

        const failedPushersSql = 'SELECT pusher_id FROM pushers WHERE user_id = $1 AND failure_count > 0';
        await expect.poll(() => server.services.database.query(failedPushersSql, [user.userId])).toHaveLength(1);
        expect(gateway.requestCount).toBe(0);
    });
});
