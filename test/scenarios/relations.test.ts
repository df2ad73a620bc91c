import {beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {createPlaintextRoom, sendText} from '../rooms/plaintext_requests.ts';
import {buildRoomPath, buildV1RoomPath, requestSync} from '../rooms/room_requests.ts';

import {setUpHomeserver} from './homeserver.ts';

import type {TestUser} from '../server/test_user.ts';

const LIMITED_FILTER = {room: {timeline: {limit: 2}}};

const homeserver = setUpHomeserver();
let alice: TestUser;
let bob: TestUser;
let roomId: string;
let rootId: string;

beforeAll(async () => {
    [alice, bob] = await Promise.all([homeserver.createUser(), homeserver.createUser()]);
});

beforeEach(async () => {
    roomId = await createPlaintextRoom(alice, [bob]);
    rootId = await sendText(alice, roomId, 'Root');
});

function sendChild(sender: TestUser, relType: string, parentId = rootId, fields: object = {}): Promise<string> {
    return sendText(sender, roomId, 'Child', {'m.relates_to': {rel_type: relType, event_id: parentId}, ...fields});
}

function sendEdit(sender: TestUser, originalId = rootId): Promise<string> {
    return sendChild(sender, 'm.replace', originalId, {'m.new_content': {msgtype: 'm.text', body: 'Edited'}});
}

async function getAggregations(user: TestUser) {
    return (await user.get(buildRoomPath(roomId, 'event', rootId))).unsigned['m.relations'];
}

describe('bundled aggregations', () => {
    it('summarise a thread', async () => {
        await sendChild(bob, 'm.thread');
        const latestId = await sendChild(alice, 'm.thread');

        expect((await getAggregations(bob))['m.thread']).
            toMatchObject({count: 2, current_user_participated: true, latest_event: {event_id: latestId}});
    });

    it('include the edit of the latest reply of a thread', async () => {
        const editId = await sendEdit(bob, await sendChild(bob, 'm.thread'));
        expect((await getAggregations(bob))['m.thread'].latest_event.unsigned['m.relations']['m.replace'].event_id).toBe(editId);
    });

    it('do not count a redacted reply', async () => {
        const firstId = await sendChild(bob, 'm.thread');
        await bob.put(buildRoomPath(roomId, 'redact', await sendChild(bob, 'm.thread'), 'redaction'), {});

        expect((await getAggregations(bob))['m.thread']).toMatchObject({count: 1, latest_event: {event_id: firstId}});
    });

    it("hold the latest edit by the original's sender", async () => {
        await sendEdit(alice);
        await sendEdit(bob);
        const editId = await sendEdit(alice);
        await sendEdit(bob);

        expect((await getAggregations(bob))['m.replace'].event_id).toBe(editId);
    });

    it('list references', async () => {
        const referenceId = await sendChild(bob, 'm.reference');
        expect(await getAggregations(alice)).toEqual({'m.reference': {chunk: [{event_id: referenceId}]}});
    });

    it('are absent from an event without children', async () => {
        expect(await getAggregations(alice)).toBeUndefined();
    });

    it.for([
        ['history', async () => (await bob.get(buildRoomPath(roomId, 'messages'), {dir: 'b'})).chunk],
        ['a context', async () => [(await bob.get(buildRoomPath(roomId, 'context', rootId))).event]],
        ['a limited sync', async () => (await requestSync(bob, {filter: LIMITED_FILTER})).rooms.join[roomId].timeline.events],
    ])('are part of %s', async ([, listEvents]) => {
        await sendChild(bob, 'm.thread');
        expect((await listEvents()).find((event) => event.event_id === rootId).unsigned['m.relations']['m.thread'].count).toBe(1);
    });
});

describe('the thread list', () => {
    let secondRootId: string;

    beforeEach(async () => {
        secondRootId = await sendText(alice, roomId, 'Second root');
        await sendChild(alice, 'm.thread');
        await sendChild(bob, 'm.thread', secondRootId);
        await sendChild(alice, 'm.thread');
    });

    it('pages through the threads by their latest reply', async () => {
        const firstPage = await bob.get(buildV1RoomPath(roomId, 'threads'), {limit: 1});
        const secondPage = await bob.get(buildV1RoomPath(roomId, 'threads'), {limit: 1, from: firstPage.next_batch});

        expect([...firstPage.chunk, ...secondPage.chunk]).toMatchObject([{event_id: rootId}, {event_id: secondRootId}]);
        expect(secondPage.next_batch).toBeUndefined();
    });

    it('selects the threads in which the user participated', async () => {
        expect((await bob.get(buildV1RoomPath(roomId, 'threads'), {include: 'participated'})).chunk).
            toMatchObject([{event_id: secondRootId}]);
    });
});
