import {once} from 'node:events';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';

import {describe, expect, it} from 'vitest';

import {setUpAdminTests} from '@test/administration/admin_fixture';
import {deactivateUser} from '@test/administration/admin_requests';
import {createGuest} from '@test/organisation/guests';
import {buildRoomPath, changeMembership, createRoom} from '@test/rooms/room_requests';
import {matchError, V3} from '@test/server/http_client';
import {generateName} from '@test/server/names';

import type {TestUser} from '@test/server/test_user';

setUpAdminTests();

/** Sends the headers of a POST. Resolves to a function that sends `body` and resolves to the response. */
async function startDelayedPost(user: TestUser, path: string, body: object) {
    const headers = {authorization: `Bearer ${user.accessToken}`, expect: '100-continue'};
    const pendingRequest = request(user.baseUrl + path, {method: 'POST', headers, agent: false});
    const responseEvent = once(pendingRequest, 'response');
    await once(pendingRequest, 'continue');
    await user.get(`${V3}/joined_rooms`);

    return async () => {
        pendingRequest.end(JSON.stringify(body));
        const [response] = await responseEvent;
        return {status: response.statusCode, body: await json(response)};
    };
}

async function startAccountCreation(admin: TestUser, sender: TestUser) {
    await admin.put(`/admin/users/${sender.userId}/admin`, {admin: true});
    return startDelayedPost(sender, '/admin/users', {username: generateName('user'), password: generateName('password'), admin: true});
}

describe('a request with a delayed body', () => {
    it('succeeds while its sender keeps their access', async ({admin, alice}) => {
        const sendBody = await startAccountCreation(admin, alice);

        expect(await sendBody()).toMatchObject({status: 200});
    });

    it('is refused once its sender is deactivated', async ({admin, alice}) => {
        const sendBody = await startAccountCreation(admin, alice);
        await deactivateUser(admin, alice);

        expect(await sendBody()).toMatchObject(matchError(401, 'M_UNKNOWN_TOKEN'));
    });

    it('is refused once its sender has lost the admin flag', async ({admin, alice}) => {
        const sendBody = await startAccountCreation(admin, alice);
        await admin.put(`/admin/users/${alice.userId}/admin`, {admin: false});

        expect(await sendBody()).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });

    it('does not return a removed guest to a public room', async ({server, admin, alice}) => {
        await admin.put('/admin/policy', {guestAccess: true});
        const guest = await createGuest(server);
        const roomId = await createRoom(alice, [guest], {preset: 'public_chat'});
        const sendBody = await startDelayedPost(guest, buildRoomPath(roomId, 'join'), {});
        await changeMembership(alice, roomId, 'kick', guest);

        expect(await sendBody()).toMatchObject(matchError(403, 'M_GUEST_ACCESS_FORBIDDEN'));
    });
});
