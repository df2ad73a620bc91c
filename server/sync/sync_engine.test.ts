import {describe, expect, it} from 'vitest';

import {addDevice, createUser, setUpRoomTests} from '@test/rooms/room_fixture';
import {
    changeMembership,
    createRoom,
    getSyncToken,
    listLabels,
    readHistory,
    requestSync,
    sendMessage,
    sendMessages,
    setState,
} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';

setUpRoomTests();

const LONG_TIMEOUT_MS = 300_000;
const LAZY_FILTER = {room: {state: {lazy_load_members: true}, timeline: {limit: 1}}};

function listMemberIds({events}): string[] {
    return events.filter(({type}) => type === 'm.room.member').map((event) => event.state_key).sort();
}

describe('the long poll', () => {
    it('answers when an event arrives', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        const response = requestSync(bob, {since: await getSyncToken(bob), timeout: LONG_TIMEOUT_MS});
        await sendMessage(alice, await createRoom(alice), 'unrelated');
        await sendMessage(alice, roomId, 'hello');
        expect(listLabels((await response).rooms.join[roomId].timeline.events)).toEqual(['hello']);
    });

    it('answers without updates at its timeout', async ({alice}) => {
        await createRoom(alice);
        expect((await requestSync(alice, {since: await getSyncToken(alice), timeout: 20})).rooms).toBeUndefined();
    });

    it('resumes from its token after a restart', async ({server, alice}) => {
        const [roomId] = [await createRoom(alice), await createRoom(alice)];
        const since = await getSyncToken(alice);
        await sendMessage(alice, roomId, 'missed');
        await server.restart();

        const {join} = (await requestSync(alice, {since})).rooms;
        expect(Object.values(join).map(({timeline}) => listLabels(timeline.events))).toEqual([['missed']]);
    });

    it('misses no room when more changes happened than a process remembers', async ({alice}) => {
        const [quietRoomId, ...busyRoomIds] = [await createRoom(alice), await createRoom(alice), await createRoom(alice)];
        const since = await getSyncToken(alice);
        await sendMessage(alice, quietRoomId, 'early');
        for (let index = 0; index < 130; index++) {
            await sendMessage(alice, busyRoomIds[index % 2], 'later');
        }
        expect(listLabels((await requestSync(alice, {since})).rooms.join[quietRoomId].timeline.events)).toEqual(['early']);
    });

    it('refuses a token that it did not issue', async ({alice}) => {
        await expect(requestSync(alice, {since: 'nonsense'})).rejects.toThrow('M_INVALID_PARAM');
    });
});

describe('a timeline', () => {
    it.for([3, 40])('of %i events continues in the history at prev_batch', async (limit, {alice}) => {
        const roomId = await createRoom(alice);
        const since = await getSyncToken(alice);
        const labels = await sendMessages(alice, roomId, limit + 2);
        const {timeline} = (await requestSync(alice, {since, filter: {room: {timeline: {limit}}}})).rooms.join[roomId];

        expect([timeline.limited, timeline.events.length]).toEqual([true, limit]);
        expect(listLabels([...await readHistory(alice, roomId, {from: timeline.prev_batch}), ...timeline.events])).toEqual(labels);
    });

    it('echoes the txnId to the sending device only', async ({server, alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        await sendMessage(alice, roomId, 'hello', 'txn');

        const responses = await Promise.all([alice, await addDevice(server, alice), bob].map((user) => requestSync(user)));
        const txnIds = responses.map(({rooms}) => rooms.join[roomId].timeline.events.at(-1).unsigned.transaction_id);
        expect(txnIds).toEqual(['txn', undefined, undefined]);
    });
});

describe('state', () => {
    async function renameTwice(user, query: object) {
        const roomId = await createRoom(user);
        const since = await getSyncToken(user);
        await setState(user, roomId, 'm.room.name', {name: 'In the gap'});
        await setState(user, roomId, 'm.room.name', {name: 'In the timeline'});
        return (await requestSync(user, {since, filter: {room: {timeline: {limit: 1}}}, ...query})).rooms.join[roomId];
    }

    it('holds the changes up to the start of the timeline', async ({alice}) => {
        expect((await renameTwice(alice, {})).state.events).toMatchObject([{content: {name: 'In the gap'}}]);
    });

    it('is replaced by state_after on request', async ({alice}) => {
        const update = await renameTwice(alice, {use_state_after: true});
        expect(update.state_after.events).toMatchObject([{content: {name: 'In the timeline'}}]);
        expect(update.state).toBeUndefined();
    });

    it('holds only the user, the heroes and the senders when members load lazily', async ({server, alice, bob, carol}) => {
        const heroes = await Promise.all(Array.from({length: 5}, () => createUser(server)));
        const roomId = await createRoom(alice, [...heroes, bob, carol]);
        await sendMessage(carol, roomId, 'hello');
        const {state, summary} = (await requestSync(alice, {filter: LAZY_FILTER})).rooms.join[roomId];

        expect(listMemberIds(state)).toEqual([alice, ...heroes, carol].map(({userId}) => userId).sort());
        expect(summary).toEqual({
            'm.heroes': heroes.map(({userId}) => userId),
            'm.joined_member_count': 8,
            'm.invited_member_count': 0,
            'app.chancery.external_member_count': 0,
            'app.chancery.guest_member_count': 0,
        });
    });

    it('names a departed member as the hero of a room in which the user is alone', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        await changeMembership(bob, roomId, 'leave');
        expect((await requestSync(alice)).rooms.join[roomId].summary['m.heroes']).toEqual([bob.userId]);
    });

    it('is complete with full_state although nothing changed', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        const {rooms} = await requestSync(alice, {since: await getSyncToken(alice), full_state: true, timeout: LONG_TIMEOUT_MS});
        expect(listMemberIds(rooms.join[roomId].state)).toEqual([alice.userId, bob.userId].sort());
    });
});

describe('memberships', () => {
    it('delivers an invite once, with stripped state and the inviter', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [], {name: 'Plans', invite: [bob.userId], is_direct: true});
        const {rooms, next_batch: since} = await requestSync(bob);
        await sendMessage(alice, roomId, 'hidden');

        expect(rooms.invite[roomId].invite_state.events).toEqual(expect.arrayContaining([
            {type: 'm.room.name', state_key: '', sender: alice.userId, content: {name: 'Plans'}},
            expect.objectContaining({state_key: alice.userId, content: {membership: 'join', displayname: 'Alice'}}),
            expect.objectContaining({state_key: bob.userId, content: {membership: 'invite', displayname: 'Bob', is_direct: true}}),
        ]));
        expect((await requestSync(bob, {since})).rooms).toBeUndefined();
    });

    it('delivers a knock', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [], {initial_state: [{type: 'm.room.join_rules', content: {join_rule: 'knock'}}]});
        await changeMembership(bob, roomId, 'knock');
        expect((await requestSync(bob)).rooms.knock[roomId].knock_state.events.at(-1).content.membership).toBe('knock');
    });

    it('lists left rooms in an initial sync only with include_leave', async ({alice}) => {
        const roomId = await createRoom(alice);
        await changeMembership(alice, roomId, 'leave');

        expect((await requestSync(alice)).rooms).toBeUndefined();
        expect(Object.keys((await requestSync(alice, {filter: {room: {include_leave: true}}})).rooms.leave)).toEqual([roomId]);
    });
});

describe('account data', () => {
    it('includes the push rules in an initial sync', async ({alice}) => {
        expect((await requestSync(alice)).account_data.events).toMatchObject([{type: 'm.push_rules'}]);
    });

    it('wakes a waiting sync', async ({alice}) => {
        const response = requestSync(alice, {since: await getSyncToken(alice), timeout: LONG_TIMEOUT_MS});
        await alice.put(`${V3}/user/${alice.userId}/account_data/org.example`, {value: 1});
        expect((await response).account_data.events).toEqual([{type: 'org.example', content: {value: 1}}]);
    });

    it('that was set before joining a room arrives with the room', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [], {invite: [bob.userId]});
        await bob.put(`${V3}/user/${bob.userId}/rooms/${roomId}/account_data/org.example`, {value: 1});
        const since = await getSyncToken(bob);
        await changeMembership(bob, roomId, 'join');
        expect((await requestSync(bob, {since})).rooms.join[roomId].account_data.events).toMatchObject([{type: 'org.example'}]);
    });
});

describe('a stored filter', () => {
    it('applies by its ID', async ({alice}) => {
        const [roomId] = [await createRoom(alice), await createRoom(alice)];
        const {filter_id: filter} = await alice.post(`${V3}/user/${alice.userId}/filter`, {room: {rooms: [roomId]}});
        expect(Object.keys((await requestSync(alice, {filter})).rooms.join)).toEqual([roomId]);
    });

    it('is returned to its owner only', async ({alice, bob}) => {
        const path = `${V3}/user/${alice.userId}/filter`;
        const {filter_id: filterId} = await alice.post(path, LAZY_FILTER);

        expect(await alice.get(`${path}/${filterId}`)).toEqual(LAZY_FILTER);
        expect((await bob.request('GET', `${path}/${filterId}`)).status).toBe(403);
    });
});
