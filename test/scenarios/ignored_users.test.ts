import {beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {createPlaintextRoom, sendText} from '../rooms/plaintext_requests.ts';
import {buildRoomPath, buildV1RoomPath, createRoom, getSyncToken, readHistory, requestSync, setState} from '../rooms/room_requests.ts';
import {V3} from '../server/http_client.ts';

import {setUpHomeserver} from './homeserver.ts';

import type {TestUser} from '../server/test_user.ts';

const homeserver = setUpHomeserver();
let alice: TestUser;
let bob: TestUser;
let ignored: TestUser;
let roomId: string;

beforeAll(async () => {
    [bob, ignored] = await Promise.all([homeserver.createUser(), homeserver.createUser()]);
});

// Each test syncs as a new user, because a homeserver may answer a repeated sync request from a cache.
beforeEach(async () => {
    alice = await homeserver.createUser();
    await alice.put(`${V3}/user/${alice.userId}/account_data/m.ignored_user_list`, {ignored_users: {[ignored.userId]: {}}});
    roomId = await createPlaintextRoom(ignored, [alice, bob]);
});

function sendReply(sender: TestUser, rootId: string): Promise<string> {
    return sendText(sender, roomId, 'Reply', {'m.relates_to': {rel_type: 'm.thread', event_id: rootId}});
}

describe('an ignored user', () => {
    it.for([
        ['the history', () => readHistory(alice, roomId)],
        ['a sync', async (since) => (await requestSync(alice, {since})).rooms.join[roomId].timeline.events],
    ])('has only state events in %s', async ([, listEvents]) => {
        const since = await getSyncToken(alice);
        const topicId = await setState(ignored, roomId, 'm.room.topic', {topic: 'Budget'});
        await sendText(ignored, roomId, 'Hidden');
        const messageId = await sendText(bob, roomId, 'Visible');

        expect((await listEvents(since)).slice(-2)).toMatchObject([{event_id: topicId}, {event_id: messageId}]);
    });

    it('has their invites withheld', async () => {
        const since = await getSyncToken(alice);
        await createRoom(ignored, [], {invite: [alice.userId]});
        const expectedId = await createRoom(bob, [], {invite: [alice.userId]});

        expect(Object.keys((await requestSync(alice, {since})).rooms.invite)).toEqual([expectedId]);
    });

    it('does not count in the summary of a thread', async () => {
        const rootId = await sendText(bob, roomId, 'Root');
        const replyId = await sendReply(bob, rootId);
        await sendReply(ignored, rootId);

        expect((await alice.get(buildRoomPath(roomId, 'event', rootId))).unsigned['m.relations']['m.thread']).
            toMatchObject({count: 1, latest_event: {event_id: replyId}});
    });

    it('is absent from the relations of an event', async () => {
        const rootId = await sendText(bob, roomId, 'Root');
        const [replyId] = await Promise.all([sendReply(bob, rootId), sendReply(ignored, rootId)]);

        expect((await alice.get(buildV1RoomPath(roomId, 'relations', rootId))).chunk).toMatchObject([{event_id: replyId}]);
    });
});
