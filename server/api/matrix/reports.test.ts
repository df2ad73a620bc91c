import {expect, it} from 'vitest';

import {setUpAdminTests} from '@test/administration/admin_fixture';
import {buildRoomPath, createRoom, sendMessage} from '@test/rooms/room_requests';
import {matchError, V3} from '@test/server/http_client';

import type {TestUser} from '@test/server/test_user';

setUpAdminTests();

async function listReports(admin: TestUser, reporter: TestUser) {
    return (await admin.get('/admin/audit', {search: `reported ${reporter.userId}`})).items;
}

it('shows administrators a reported event with its sender', async ({admin, alice, bob}) => {
    const roomId = await createRoom(alice, [bob], {name: 'Budget'});
    const eventId = await sendMessage(bob, roomId, 'offer');
    await alice.post(buildRoomPath(roomId, 'report', eventId), {reason: 'Spam'});

    expect(await listReports(admin, alice)).toMatchObject([
        {action: 'message_reported', actorId: alice.userId, userId: bob.userId, roomName: 'Budget', detail: `Spam (${eventId})`},
    ]);
});

it('shows administrators a reported room', async ({admin, alice, bob}) => {
    const roomId = await createRoom(bob);
    await alice.post(buildRoomPath(roomId, 'report'), {reason: 'Spam'});

    expect(await listReports(admin, alice)).toMatchObject([{source: 'report', action: 'room_reported', roomId, detail: 'Spam'}]);
});

it('shows administrators a reported user', async ({admin, alice, bob}) => {
    await alice.post(`${V3}/users/${bob.userId}/report`, {reason: 'Spam'});

    expect(await listReports(admin, alice)).toMatchObject([{action: 'user_reported', userId: bob.userId, detail: 'Spam'}]);
});

it('refuses a report of an event that the reporter cannot see', async ({alice, bob}) => {
    const roomId = await createRoom(bob);
    const path = buildRoomPath(roomId, 'report', await sendMessage(bob, roomId, 'secret'));

    expect(await alice.request('POST', path, {body: {}})).toMatchObject(matchError(404, 'M_NOT_FOUND'));
});

it('refuses a reason of more than 2,000 characters', async ({alice, bob}) => {
    const body = {reason: 'a'.repeat(2_001)};

    expect(await alice.request('POST', `${V3}/users/${bob.userId}/report`, {body})).toMatchObject(matchError(400, 'M_BAD_JSON'));
});
