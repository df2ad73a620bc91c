import {describe, expect, it} from 'vitest';

import {setUpRoomTests} from '@test/rooms/room_fixture';
import {
    buildRoomPath,
    changeMembership,
    createRoom,
    getState,
    getSyncToken,
    listLabels,
    readHistory,
    requestSync,
    sendMessage,
    setState,
} from '@test/rooms/room_requests';

setUpRoomTests();

const READ_ROUTES = ['messages?dir=b', 'state', 'state/m.room.create', 'members'];

function createRoomWithVisibility(creator, visibility: string): Promise<string> {
    return createRoom(creator, [], {initial_state: [{type: 'm.room.history_visibility', content: {history_visibility: visibility}}]});
}

/** Sends one message at each stage of the membership of `member`. */
async function sendAtEachStage(creator, member, roomId: string, removal: string): Promise<string[]> {
    const eventIds = [await sendMessage(creator, roomId, 'before')];
    await changeMembership(creator, roomId, 'invite', member);
    eventIds.push(await sendMessage(creator, roomId, 'invited'));
    await changeMembership(member, roomId, 'join');
    eventIds.push(await sendMessage(creator, roomId, 'joined'));
    await changeMembership(removal === 'leave' ? member : creator, roomId, removal, member);
    return [...eventIds, await sendMessage(creator, roomId, 'after')];
}

describe.for([
    ['world_readable', ['before', 'invited', 'joined', 'after']],
    ['shared', ['before', 'invited', 'joined']],
    ['invited', ['invited', 'joined']],
    ['joined', ['joined']],
])('the history visibility %s', ([visibility, expectedLabels]) => {
    it.for(['leave', 'ban'])('gives every read route the same messages after a %s', async (removal, {alice, bob}) => {
        const roomId = await createRoomWithVisibility(alice, visibility);
        const since = await getSyncToken(bob);
        const eventIds = await sendAtEachStage(alice, bob, roomId, removal);

        const singleEvents = await Promise.all(eventIds.map((eventId) => bob.request('GET', buildRoomPath(roomId, 'event', eventId))));
        expect(listLabels(singleEvents.map(({body}) => body))).toEqual(expectedLabels);
        expect(listLabels(await readHistory(bob, roomId, {limit: 2}))).toEqual(expectedLabels);
        expect(listLabels((await bob.get(buildRoomPath(roomId, 'messages'), {dir: 'f', limit: 50})).chunk)).toEqual(expectedLabels);
        expect(listLabels((await bob.get(`/rooms/${roomId}/history`)).events.reverse())).toEqual(expectedLabels);

        const {rooms} = await requestSync(bob, {since, filter: {room: {timeline: {limit: 50}}}});
        expect(listLabels(rooms.leave[roomId].timeline.events)).toEqual(expectedLabels.filter((label) => label !== 'after'));
    });

    it('decides whether an invitee or a stranger may read the room', async ({alice, bob, carol}) => {
        const roomId = await createRoomWithVisibility(alice, visibility);
        await changeMembership(alice, roomId, 'invite', bob);

        const paths = READ_ROUTES.map((route) => `${buildRoomPath(roomId)}/${route}`);
        const requests = paths.flatMap((path) => [bob.request('GET', path), carol.request('GET', path)]);
        const statuses = new Set((await Promise.all(requests)).map(({status}) => status));
        expect([...statuses]).toEqual([visibility === 'world_readable' ? 200 : 403]);
    });
});

it('applies the visibility that held when an event was sent', async ({alice, bob}) => {
    const roomId = await createRoomWithVisibility(alice, 'joined');
    await sendMessage(alice, roomId, 'hidden');
    await setState(alice, roomId, 'm.room.history_visibility', {history_visibility: 'shared'});
    await sendAtEachStage(alice, bob, roomId, 'leave');
    expect(listLabels(await readHistory(bob, roomId))).toEqual(['before', 'invited', 'joined']);
});

it('hides the members of a time that the user may not see', async ({alice, bob, carol}) => {
    const roomId = await createRoomWithVisibility(alice, 'joined');
    await changeMembership(alice, roomId, 'invite', carol);
    const at = await getSyncToken(bob);
    await changeMembership(carol, roomId, 'leave');
    await sendAtEachStage(alice, bob, roomId, 'leave');

    const listInvitees = async (user) => (await user.get(buildRoomPath(roomId, 'members'), {at, membership: 'invite'})).chunk;
    expect(await listInvitees(alice)).toHaveLength(1);
    expect(await listInvitees(bob)).toEqual([]);
});

describe('someone who left', () => {
    it('reads the state as it was when they left', async ({alice, bob, carol}) => {
        const roomId = await createRoom(alice, [bob], {name: 'Old'});
        await changeMembership(bob, roomId, 'leave');
        await setState(alice, roomId, 'm.room.name', {name: 'New'});
        await changeMembership(alice, roomId, 'invite', carol);

        expect(await getState(bob, roomId, 'm.room.name')).toEqual({name: 'Old'});
        expect((await bob.get(buildRoomPath(roomId, 'members'))).chunk).toHaveLength(2);
    });

    it('learns of a later ban and of nothing else', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        await changeMembership(bob, roomId, 'leave');
        const since = await getSyncToken(bob);
        await setState(alice, roomId, 'm.room.name', {name: 'New'});
        await changeMembership(alice, roomId, 'ban', bob);

        const {rooms} = await requestSync(bob, {since});
        expect(rooms.leave[roomId]).toMatchObject({state: {events: []}, timeline: {events: [{content: {membership: 'ban'}}]}});
    });
});

it('does not serve an event through another room', async ({alice, bob}) => {
    const eventId = await sendMessage(alice, await createRoom(alice), 'private');
    expect((await bob.request('GET', buildRoomPath(await createRoom(bob), 'event', eventId))).status).toBe(404);
});
