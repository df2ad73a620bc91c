import {describe, expect, it} from 'vitest';

import {markRoomRead} from '@actions/local/receipts';
import {joinSuccessor} from '@actions/remote/rooms';
import {observeRoomSuccessor} from '@queries/room_successor';
import {setUpRoomTests} from '@test/rooms/room_fixture';
import {buildRoomPath, createRoom, setState} from '@test/rooms/room_requests';

import {startSignedInApp} from './app_fixture';
import {readQuery, unwrapResult, waitForQuery} from './results';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

const PUBLIC_ROOM = {preset: 'public_chat'};

setUpRoomTests();

async function startAppInRoom(server: TestServer, creator: TestUser) {
    const user = await server.createUser();
    const roomId = await createRoom(creator, [user], PUBLIC_ROOM);
    return {app: await startSignedInApp(server, user), roomId};
}

describe('a space', () => {
    it('leaves the room list once its invite is accepted', async ({server, alice}) => {
        const {app, roomId} = await startAppInRoom(server, alice);
        const spaceId = await createRoom(alice, [], {invite: [app.userId], creation_content: {type: 'm.space'}});
        await expect.poll(() => app.readRoomList()).toMatchObject([{roomId: spaceId}, {roomId}]);

        await app.joinRoom(spaceId);

        expect(await app.readRoomList()).toMatchObject([{roomId}]);
    });
});

describe('an upgraded room', () => {
    it('leads to its successor', async ({server, alice}) => {
        const {app, roomId} = await startAppInRoom(server, alice);
        const successorId = await createRoom(alice, [], PUBLIC_ROOM);
        await setState(alice, roomId, 'm.room.tombstone', {body: 'Upgraded', replacement_room: successorId});

        unwrapResult(await joinSuccessor(app.session, await waitForQuery(observeRoomSuccessor(app.session, roomId), Boolean)));

        expect(await app.readRoom(successorId)).toMatchObject({membership: 'join'});
    });

    it('has no successor if the tombstone names no room', async ({server, alice}) => {
        const {app, roomId} = await startAppInRoom(server, alice);
        await setState(alice, roomId, 'm.room.tombstone', {body: 'Closed', replacement_room: 'invalid'});
        await setState(alice, roomId, 'm.room.name', {name: 'Closed'});
        await expect.poll(() => app.readRoom(roomId)).toMatchObject({name: 'Closed'});

        expect(await readQuery(observeRoomSuccessor(app.session, roomId))).toBeUndefined();
    });
});

describe('a thread message', () => {
    async function receiveThread(server: TestServer, sender: TestUser) {
        const {app, roomId} = await startAppInRoom(server, sender);
        const sendPath = buildRoomPath(roomId, 'send', 'm.room.message');
        const root = await sender.put(`${sendPath}/root`, {msgtype: 'm.text', body: 'Question'});
        await sender.put(`${sendPath}/reply`, {msgtype: 'm.text', body: 'Answer', 'm.relates_to': {rel_type: 'm.thread', ...root}});
        await expect.poll(() => app.readRoomList()).toMatchObject([{unreadCount: 2}]);
        return {app, roomId};
    }

    it('quotes the root of its thread', async ({server, alice}) => {
        const {app, roomId} = await receiveThread(server, alice);

        expect(JSON.stringify((await app.readMessages(roomId)).at(-1).quote)).toContain('Question');
    });

    it('stops counting as unread once the room is read', async ({server, alice}) => {
        const {app, roomId} = await receiveThread(server, alice);

        unwrapResult(await markRoomRead(app.session, roomId));

        await expect.poll(() => app.readRoomList()).toMatchObject([{unreadCount: 0}]);
    });
});
