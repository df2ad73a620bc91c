import {expect, it, onTestFinished, vi} from 'vitest';

import {MAX_CHILDREN_PER_GROUP} from '#rooms/store/aggregation_queries';
import {createPlaintextRoom, sendEvent, sendText} from '@test/rooms/plaintext_requests';
import {setUpRoomTests} from '@test/rooms/room_fixture';
import {
    buildRoomPath,
    buildV1RoomPath,
    changeMembership,
    createRoom,
    ENCRYPTED,
    requestSync,
    sendMessage,
    setState,
} from '@test/rooms/room_requests';
import {connectSocket} from '@test/rooms/socket_client';
import {V3} from '@test/server/http_client';

setUpRoomTests();

function buildRelation(relType: string, eventId: string) {
    return {'m.relates_to': {rel_type: relType, event_id: eventId}};
}

async function getAggregations(user, roomId: string, eventId: string) {
    return (await user.get(buildRoomPath(roomId, 'event', eventId))).unsigned['m.relations'];
}

it('summarises only the replies that the user may see', async ({alice, bob}) => {
    const roomId = await createPlaintextRoom(alice, [bob]);
    await setState(alice, roomId, 'm.room.history_visibility', {history_visibility: 'joined'});
    const rootId = await sendText(alice, roomId, 'Root');
    for (const action of ['leave', 'join', 'leave']) {
        await changeMembership(bob, roomId, action);
        await sendText(alice, roomId, `After ${action}`, buildRelation('m.thread', rootId));
    }

    expect((await getAggregations(bob, roomId, rootId))['m.thread']).
        toMatchObject({count: 1, latest_event: {content: {body: 'After join'}}});
});

it('summarises a thread whose hidden replies outnumber the children that are loaded', async ({alice, bob}) => {
    const roomId = await createPlaintextRoom(alice, [bob]);
    await setState(alice, roomId, 'm.room.history_visibility', {history_visibility: 'joined'});
    const rootId = await sendText(alice, roomId, 'Root');
    await sendText(alice, roomId, 'Visible', buildRelation('m.thread', rootId));
    await changeMembership(bob, roomId, 'leave');
    for (let index = 0; index <= MAX_CHILDREN_PER_GROUP; index++) {
        await sendText(alice, roomId, 'Hidden', buildRelation('m.thread', rootId));
    }
    await changeMembership(bob, roomId, 'join');

    expect((await getAggregations(bob, roomId, rootId))['m.thread']).toMatchObject({count: 1, latest_event: {content: {body: 'Visible'}}});
});

it('counts for a former member only those later replies that anybody may read', async ({alice, bob}) => {
    const roomId = await createPlaintextRoom(alice, [bob]);
    const rootId = await sendText(alice, roomId, 'Root');
    await changeMembership(bob, roomId, 'leave');
    await sendText(alice, roomId, 'Hidden', buildRelation('m.thread', rootId));
    await setState(alice, roomId, 'm.room.history_visibility', {history_visibility: 'world_readable'});
    for (let index = 0; index < MAX_CHILDREN_PER_GROUP; index++) {
        await sendText(alice, roomId, 'Visible', buildRelation('m.thread', rootId));
    }

    expect((await getAggregations(bob, roomId, rootId))['m.thread'].count).toBe(MAX_CHILDREN_PER_GROUP);
});

it('bundles an encrypted edit, whose new content it cannot read', async ({alice}) => {
    const roomId = await createRoom(alice);
    const originalId = await sendMessage(alice, roomId, 'original');
    const editId = await sendEvent(alice, roomId, ENCRYPTED, {ciphertext: 'edit \0', ...buildRelation('m.replace', originalId)});

    expect(await getAggregations(alice, roomId, originalId)).toMatchObject({'m.replace': {event_id: editId}});
});

it.for([
    ['of another type', 'm.sticker', {'m.new_content': {}}],
    ['without new content', 'm.room.message', {}],
])('does not bundle an edit %s', async ([, type, fields], {alice}) => {
    const roomId = await createPlaintextRoom(alice, []);
    const originalId = await sendText(alice, roomId, 'Original');
    await sendEvent(alice, roomId, type, {...fields, ...buildRelation('m.replace', originalId)});

    expect(await getAggregations(alice, roomId, originalId)).toBeUndefined();
});

it("lists an ignored user's thread without the content of its root", async ({alice, bob}) => {
    const roomId = await createPlaintextRoom(alice, [bob]);
    await sendText(alice, roomId, 'Reply', buildRelation('m.thread', await sendText(bob, roomId, 'Root')));
    await alice.put(`${V3}/user/${alice.userId}/account_data/m.ignored_user_list`, {ignored_users: {[bob.userId]: {}}});

    expect((await alice.get(buildV1RoomPath(roomId, 'threads'))).chunk.map(({content}) => content)).toEqual([{}]);
});

it('bundles no reply into a sync during which the user was removed', async ({server, alice, bob}) => {
    const roomId = await createPlaintextRoom(alice, [bob]);
    const rootId = await sendText(alice, roomId, 'Root');
    await sendText(alice, roomId, 'Before the removal', buildRelation('m.thread', rootId));
    const {events: store} = server.services.graph;
    const listEvents = vi.spyOn(store, 'listEvents').mockImplementationOnce(async (eventIds) => {
        await alice.post(buildRoomPath(roomId, 'kick'), {user_id: bob.userId});
        await sendText(alice, roomId, 'After the removal', buildRelation('m.thread', rootId));
        return store.listEvents(eventIds);
    });
    onTestFinished(() => listEvents.mockRestore());

    const {rooms} = await requestSync(bob);

    expect(rooms.join[roomId].timeline.events.find((event) => event.event_id === rootId).unsigned['m.relations']['m.thread']).
        toMatchObject({count: 1, latest_event: {content: {body: 'Before the removal'}}});
});

it('bundles nothing on the socket', async ({alice}) => {
    const roomId = await createPlaintextRoom(alice, []);
    const rootId = await sendText(alice, roomId, 'Root');
    await sendText(alice, roomId, 'Reply', buildRelation('m.thread', rootId));
    const {rooms} = await (await connectSocket(alice)).emitWithAck('sync', {timeoutMs: 0});

    expect(rooms.join[roomId].timeline.events.find((event) => event.event_id === rootId).unsigned['m.relations']).toBeUndefined();
});
