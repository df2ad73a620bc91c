import {describe, expect, it} from 'vitest';

import {setUpRoomTests} from '@test/rooms/room_fixture';
import {buildRoomPath, changeMembership, createRoom, getState, readHistory, requestMembership, setState} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';

setUpRoomTests();

function createRoomWithJoinRules(creator, content: object): Promise<string> {
    return createRoom(creator, [], {initial_state: [{type: 'm.room.join_rules', content}]});
}

function getMemberContent(reader, roomId: string, {userId}) {
    return getState(reader, roomId, 'm.room.member', userId);
}

describe('joining', () => {
    it('needs an invite in a private room', async ({alice, bob}) => {
        const roomId = await createRoom(alice);
        expect((await requestMembership(bob, roomId, 'join')).status).toBe(403);

        await changeMembership(alice, roomId, 'invite', bob);
        expect(await requestMembership(bob, roomId, 'join')).toMatchObject({status: 200, body: {room_id: roomId}});
    });

    it('works by alias in a public room, with the profile', async ({server, alice, bob}) => {
        const roomId = await createRoom(alice, [], {preset: 'public_chat', room_alias_name: alice.username});
        await bob.post(`${V3}/join/${encodeURIComponent(`#${alice.username}:${server.serverName}`)}`);
        expect(await getMemberContent(alice, roomId, bob)).toEqual({membership: 'join', displayname: 'Bob'});
    });

    it('adds no event when repeated', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        const {length} = await readHistory(alice, roomId);
        await changeMembership(bob, roomId, 'join');
        expect(await readHistory(alice, roomId)).toHaveLength(length);
    });

    it('works for an invitee after everybody else has left', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [], {invite: [bob.userId]});
        await changeMembership(alice, roomId, 'leave');
        expect((await requestMembership(bob, roomId, 'join')).status).toBe(200);
    });

    it('answers 404 for an unknown room', async ({alice}) => {
        expect((await requestMembership(alice, '!unknown', 'join')).status).toBe(404);
    });
});

describe('a restricted room', () => {
    async function createRestrictedRoom(creator, allowedMember): Promise<string> {
        const allow = [{type: 'm.room_membership', room_id: await createRoom(creator, [allowedMember])}];
        return createRoomWithJoinRules(creator, {join_rule: 'restricted', allow});
    }

    it('admits a member of an allowed room', async ({alice, bob}) => {
        const roomId = await createRestrictedRoom(alice, bob);
        await changeMembership(bob, roomId, 'join');
        expect((await getMemberContent(alice, roomId, bob)).join_authorised_via_users_server).toBe(alice.userId);
    });

    it('refuses anybody else, even one who names an authoriser', async ({alice, bob, carol}) => {
        const roomId = await createRestrictedRoom(alice, bob);
        const content = {membership: 'join', join_authorised_via_users_server: alice.userId};
        await expect(setState(carol, roomId, 'm.room.member', content, carol.userId)).rejects.toThrow('403');
    });
});

describe('leaving', () => {
    it('can be repeated by a former member, and is refused for a stranger', async ({alice, bob, carol}) => {
        const roomId = await createRoom(alice, [bob]);
        await changeMembership(bob, roomId, 'leave');

        expect((await requestMembership(bob, roomId, 'leave')).status).toBe(200);
        expect((await requestMembership(carol, roomId, 'leave')).status).toBe(403);
    });
});

describe('knocking', () => {
    it.for([['knock', 200], ['invite', 403]])('under the join rule %s answers %i', async ([joinRule, status], {alice, bob}) => {
        const roomId = await createRoomWithJoinRules(alice, {join_rule: joinRule});
        expect((await requestMembership(bob, roomId, 'knock')).status).toBe(status);
    });
});

describe('inviting', () => {
    it('names an unknown local user in the error', async ({server, alice}) => {
        const userId = `@nobody:${server.serverName}`;
        const response = await requestMembership(alice, await createRoom(alice), 'invite', {userId});
        expect(response).toMatchObject({status: 404, body: {errcode: 'M_NOT_FOUND', error: expect.stringContaining(userId)}});
    });

    it('is open to members and closed to others', async ({alice, bob, carol}) => {
        const roomId = await createRoom(alice, [], {preset: 'public_chat'});
        expect((await requestMembership(bob, roomId, 'invite', carol)).status).toBe(403);

        await changeMembership(bob, roomId, 'join');
        expect((await requestMembership(bob, roomId, 'invite', carol)).status).toBe(200);
    });
});

describe('moderation', () => {
    it.for(['kick', 'ban'])('lets a moderator %s a member, and not the reverse', async (action, {alice, bob, carol}) => {
        const roomId = await createRoom(alice, [bob, carol], {power_level_content_override: {users: {[bob.userId]: 50}}});
        expect((await requestMembership(carol, roomId, action, bob)).status).toBe(403);
        expect((await requestMembership(bob, roomId, action, carol)).status).toBe(200);
    });

    it('keeps a banned user out until the ban is lifted', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [bob], {preset: 'public_chat'});
        await changeMembership(alice, roomId, 'ban', bob);
        expect((await requestMembership(bob, roomId, 'join')).status).toBe(403);

        await changeMembership(alice, roomId, 'unban', bob);
        expect((await requestMembership(bob, roomId, 'join')).status).toBe(200);
    });

    it('does not lift a ban by a kick', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [bob]);
        await changeMembership(alice, roomId, 'ban', bob);
        expect((await requestMembership(alice, roomId, 'kick', bob)).status).toBe(403);
    });

    it('does not remove a member by an unban', async ({alice, bob}) => {
        expect((await requestMembership(alice, await createRoom(alice, [bob]), 'unban', bob)).status).toBe(403);
    });
});

describe('member lists', () => {
    it('select by membership', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [], {invite: [bob.userId]});
        const {chunk} = await alice.get(buildRoomPath(roomId, 'members'), {membership: 'invite'});
        expect(chunk.map((event) => event.state_key)).toEqual([bob.userId]);
    });

    it('show a changed profile in every joined room', async ({alice, bob}) => {
        const roomIds = [await createRoom(alice, [bob]), await createRoom(alice, [bob])];
        await bob.put(`${V3}/profile/${bob.userId}/displayname`, {displayname: 'Robert'});

        const lists = await Promise.all(roomIds.map((roomId) => alice.get(buildRoomPath(roomId, 'joined_members'))));
        expect(lists.map(({joined}) => joined[bob.userId].display_name)).toEqual(['Robert', 'Robert']);
    });
});
