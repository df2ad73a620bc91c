import {describe, expect, it} from 'vitest';

import {setUpRoomTests} from '@test/rooms/room_fixture';
import {buildRoomPath, changeMembership, createRoom, ENCRYPTED, sendMessage, setState} from '@test/rooms/room_requests';

setUpRoomTests();

describe('GET /rooms', () => {
    it('describes a room to its members and its invitees', async ({alice, bob}) => {
        const {roomId} = await alice.post('/rooms', {name: 'Plans', topic: 'Q3', invitees: [bob.userId]});
        const expected = {roomId, name: 'Plans', topic: 'Q3', joinRule: 'invite', historyVisibility: 'shared', encrypted: true};

        expect((await alice.get('/rooms')).rooms).toMatchObject([{...expected, membership: 'join', isDirect: false}]);
        expect((await bob.get('/rooms')).rooms).toMatchObject([{...expected, membership: 'invite'}]);
    });

    it('marks a direct room', async ({alice, bob}) => {
        await alice.post('/rooms', {isDirect: true, invitees: [bob.userId]});
        expect((await alice.get('/rooms')).rooms).toMatchObject([{isDirect: true}]);
    });

    it('lists invites first and omits rooms that were left', async ({alice, bob}) => {
        const invitedRoomId = await createRoom(bob, [], {invite: [alice.userId]});
        const joinedRoomId = await createRoom(alice);
        await changeMembership(alice, await createRoom(alice), 'leave');
        expect((await alice.get('/rooms')).rooms.map(({roomId}) => roomId)).toEqual([invitedRoomId, joinedRoomId]);
    });

    it('takes lastEventTs from messages, not from state or edits', async ({alice}) => {
        const roomId = await createRoom(alice);
        const message = await alice.get(buildRoomPath(roomId, 'event', await sendMessage(alice, roomId, 'a')));
        await setState(alice, roomId, 'm.room.name', {name: 'Renamed'});
        await alice.put(buildRoomPath(roomId, 'send', ENCRYPTED, 'edit'), {'m.relates_to': {rel_type: 'm.replace'}});
        expect((await alice.get('/rooms')).rooms).toMatchObject([{lastEventTs: message.origin_server_ts}]);
    });
});
