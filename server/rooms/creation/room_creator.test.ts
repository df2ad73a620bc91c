import {describe, expect, it} from 'vitest';

import {setUpRoomTests} from '@test/rooms/room_fixture';
import {createRoom, getState, listLabels, readHistory, sendMessage} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';

setUpRoomTests();

async function listJoinedRooms(user): Promise<string[]> {
    return (await user.get(`${V3}/joined_rooms`)).joined_rooms;
}

async function listEventTypes(user, roomId: string): Promise<string[]> {
    return (await readHistory(user, roomId)).map(({type}) => type.replace('m.room.', ''));
}

describe('POST /createRoom', () => {
    it('creates a version 12 room whose ID is the hash of its create event', async ({alice}) => {
        const roomId = await createRoom(alice);
        const [createEvent] = await readHistory(alice, roomId);
        expect(createEvent).toMatchObject({event_id: `$${roomId.slice(1)}`, room_id: roomId, content: {room_version: '12'}});
    });

    it('sends the initial events in the order that Matrix specifies', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [], {name: 'Plans', topic: 'Q3', room_alias_name: alice.username, invite: [bob.userId]});
        expect(await listEventTypes(alice, roomId)).toEqual([
            'create',
            'member',
            'power_levels',
            'canonical_alias',
            'join_rules',
            'history_visibility',
            'guest_access',
            'encryption',
            'name',
            'topic',
            'member',
        ]);
    });

    it.for(['6', '7', '8', '9', '10', '11'])('creates a working room of version %s', async (version, {alice, bob}) => {
        const roomId = await createRoom(alice, [bob], {room_version: version});
        await sendMessage(bob, roomId, 'hello');

        expect(listLabels(await readHistory(alice, roomId))).toEqual(['hello']);
        expect((await getState(alice, roomId, 'm.room.power_levels')).users).toEqual({[alice.userId]: 100});
    });

    it('lets members invite, moderators change state and administrators change roles', async ({alice}) => {
        const levels = await getState(alice, await createRoom(alice), 'm.room.power_levels');
        expect(levels).toMatchObject({invite: 0, state_default: 50, kick: 50, ban: 50, redact: 50, events: {'m.room.power_levels': 100}});
    });

    it('makes the invitees of a trusted private chat creators', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [bob], {preset: 'trusted_private_chat'});
        expect((await getState(bob, roomId, 'm.room.create')).additional_creators).toEqual([bob.userId]);
    });

    it('leaves a public room unencrypted', async ({alice}) => {
        expect(await listEventTypes(alice, await createRoom(alice, [], {preset: 'public_chat'}))).not.toContain('encryption');
    });

    it('encrypts a room that initial_state makes private', async ({alice}) => {
        const options = {preset: 'public_chat', initial_state: [{type: 'm.room.join_rules', content: {join_rule: 'knock'}}]};
        expect(await listEventTypes(alice, await createRoom(alice, [], options))).toContain('encryption');
    });

    it('gives identical concurrent requests distinct rooms', async ({alice}) => {
        await Promise.all(Array.from({length: 20}, () => createRoom(alice)));
        expect(await listJoinedRooms(alice)).toHaveLength(20);
    });

    it.for([
        ['an unsupported version', {room_version: '5'}, 400, 'M_UNSUPPORTED_ROOM_VERSION'],
        ['an unknown local invitee', {invite: ['@nobody:chancery.test']}, 404, 'M_NOT_FOUND'],
        ['an invitee outside the allow-list', {invite: ['@rita:remote.invalid']}, 403, 'M_FORBIDDEN'],
        ['an alias with a space', {room_alias_name: 'a b'}, 400, 'M_INVALID_PARAM'],
        ['invalid power levels', {power_level_content_override: {ban: 'high'}}, 400, 'M_INVALID_ROOM_STATE'],
        ['disabled encryption', {initial_state: [{type: 'm.room.encryption', content: {}}]}, 400, 'M_INVALID_ROOM_STATE'],
        ['an oversize event', {initial_state: [{type: 'org.example', content: {text: 'x'.repeat(70_000)}}]}, 413, 'M_TOO_LARGE'],
    ])('creates nothing for %s', async ([, body, status, errcode], {alice}) => {
        expect(await alice.request('POST', `${V3}/createRoom`, {body})).toMatchObject({status, body: {errcode}});
        expect(await listJoinedRooms(alice)).toEqual([]);
    });

    it('creates nothing when the alias is taken', async ({alice, bob}) => {
        const body = {room_alias_name: alice.username};
        await alice.post(`${V3}/createRoom`, body);

        expect(await bob.request('POST', `${V3}/createRoom`, {body})).toMatchObject({status: 400, body: {errcode: 'M_ROOM_IN_USE'}});
        expect(await listJoinedRooms(bob)).toEqual([]);
    });
});

describe('POST /rooms', () => {
    it.for([['public', false], ['private', true]])('sets m.federate of a %s room to %s', async ([visibility, expected], {alice}) => {
        const {roomId} = await alice.post('/rooms', {visibility});
        expect((await getState(alice, roomId, 'm.room.create'))['m.federate']).toBe(expected);
    });

    it('encrypts a public room by default', async ({alice}) => {
        const {roomId} = await alice.post('/rooms', {visibility: 'public'});
        expect(await listEventTypes(alice, roomId)).toContain('encryption');
    });

    it('refuses an unencrypted private room', async ({alice}) => {
        expect((await alice.request('POST', '/rooms', {body: {encrypted: false}})).status).toBe(400);
    });
});
