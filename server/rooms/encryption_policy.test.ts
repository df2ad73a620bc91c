import {randomUUID} from 'node:crypto';

import {afterAll, beforeAll, expect, it} from 'vitest';

import {buildRoomPath, createRoom} from '@test/rooms/room_requests';
import {startTestServer, type TestServer} from '@test/server/test_server';

import type {JsonObject} from '@chancery/protocol/events';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

async function sendVerificationRequest(overrides: JsonObject = {}) {
    const user = await server.createUser();
    const body = {
        msgtype: 'm.key.verification.request',
        body: `${user.userId} is requesting to verify your key, but your client does not support in-chat key verification. ` +
            'You will need to use legacy key verification to verify keys.',
        from_device: user.deviceId,
        methods: ['m.sas.v1'],
        to: '@bob:partner.example',
        ...overrides,
    };
    return user.request('PUT', buildRoomPath(await createRoom(user), 'send', 'm.room.message', randomUUID()), {body});
}

it('accepts the unencrypted verification request of matrix-js-sdk in an encrypted room', async () => {
    expect(await sendVerificationRequest()).toMatchObject({status: 200});
});

it.each([
    {body: 'The password is 1234'},
    {format: 'org.matrix.custom.html', formatted_body: 'The password is 1234'},
    {'m.new_content': {msgtype: 'm.text', body: 'The password is 1234'}},
])('refuses an unencrypted verification request with %j', async (overrides) => {
    expect(await sendVerificationRequest(overrides)).toMatchObject({status: 403, body: {errcode: 'M_FORBIDDEN'}});
});
