import {describe, expect, it} from 'vitest';

import {setUpRoomTests} from '@test/rooms/room_fixture';
import {buildRoomPath, changeMembership, createRoom, setState} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';

setUpRoomTests();

describe('aliases', () => {
    async function createAlias({server}, user, roomId: string) {
        const alias = `#${user.username}:${server.serverName}`;
        const path = `${V3}/directory/room/${encodeURIComponent(alias)}`;
        await user.put(path, {room_id: roomId});
        return {alias, path};
    }

    it('resolve to their room', async (context) => {
        const {server, alice, bob} = context;
        const roomId = await createRoom(alice);
        const {alias, path} = await createAlias(context, alice, roomId);

        expect(await bob.get(path)).toEqual({room_id: roomId, servers: [server.serverName]});
        expect(await alice.get(buildRoomPath(roomId, 'aliases'))).toEqual({aliases: [alias]});
    });

    it('cannot be taken twice', async (context) => {
        const {path} = await createAlias(context, context.alice, await createRoom(context.alice));
        expect((await context.bob.request('PUT', path, {body: {room_id: await createRoom(context.bob)}})).status).toBe(409);
    });

    it('cannot be created by a non-member', async (context) => {
        await expect(createAlias(context, context.bob, await createRoom(context.alice))).rejects.toThrow('403');
    });

    it('can be deleted by a moderator and not by another member', async (context) => {
        const {alice, bob, carol} = context;
        const {path} = await createAlias(context, bob, await createRoom(alice, [bob, carol]));

        expect((await carol.request('DELETE', path)).status).toBe(403);
        expect((await alice.request('DELETE', path)).status).toBe(200);
        expect((await alice.request('GET', path)).status).toBe(404);
    });

    it('can be canonical only in their own room', async (context) => {
        const {alice} = context;
        const roomId = await createRoom(alice);
        const {alias} = await createAlias(context, alice, roomId);

        await setState(alice, roomId, 'm.room.canonical_alias', {alias});
        await expect(setState(alice, await createRoom(alice), 'm.room.canonical_alias', {alias})).rejects.toThrow('M_BAD_ALIAS');
    });
});

describe('the public directory', () => {
    async function searchDirectory(user, searchTerm: string, paging = {}) {
        const page = await user.post(`${V3}/publicRooms`, {filter: {generic_search_term: searchTerm}, ...paging});
        return {roomIds: page.chunk.map((room) => room.room_id), nextBatch: page.next_batch};
    }

    it('finds published rooms, ignoring case and accents', async ({alice, bob}) => {
        const {roomId} = await alice.post('/rooms', {name: 'Café Zürich', visibility: 'public'});
        await alice.post('/rooms', {name: 'Café Zürich', visibility: 'private'});
        expect((await searchDirectory(bob, 'ZURICH cafe')).roomIds).toEqual([roomId]);
    });

    it('pages from the largest room to the smallest', async ({alice, bob}) => {
        const smallRoomId = await createRoom(alice, [], {visibility: 'public', topic: 'paged'});
        const largeRoomId = await createRoom(alice, [bob], {visibility: 'public', topic: 'paged'});
        const firstPage = await searchDirectory(bob, 'paged', {limit: 1});

        expect(firstPage.roomIds).toEqual([largeRoomId]);
        expect(await searchDirectory(bob, 'paged', {limit: 1, since: firstPage.nextBatch})).toEqual({roomIds: [smallRoomId]});
    });

    it('omits a room that everybody has left', async ({alice}) => {
        await changeMembership(alice, await createRoom(alice, [], {visibility: 'public', name: 'abandoned'}), 'leave');
        expect((await searchDirectory(alice, 'abandoned')).roomIds).toEqual([]);
    });

    it('can be changed by a moderator and not by a member', async ({alice, bob}) => {
        const path = `${V3}/directory/list/room/${await createRoom(alice, [bob], {preset: 'public_chat'})}`;
        expect((await bob.request('PUT', path, {body: {visibility: 'public'}})).status).toBe(403);

        await alice.put(path, {visibility: 'public'});
        expect(await bob.get(path)).toEqual({visibility: 'public'});
    });

    it.for([
        ['invite', 'public', true],
        ['invite', 'knock', true],
        ['public', 'knock', true],
        ['public', 'invite', false],
        ['knock', 'invite', false],
        ['public', 'restricted', false],
    ])('follows a change of the join rule from %s to %s', async ([previousRule, joinRule, isListed], {alice, bob}) => {
        const initialState = [{type: 'm.room.join_rules', content: {join_rule: previousRule}}];
        const roomId = await createRoom(alice, [], {visibility: 'public', name: alice.username, initial_state: initialState});
        await setState(alice, roomId, 'm.room.join_rules', {join_rule: joinRule});
        expect((await searchDirectory(bob, alice.username)).roomIds).toEqual(isListed ? [roomId] : []);
    });

    it('keeps an unlisted public room unlisted when it changes to knock', async ({alice, bob}) => {
        const roomId = await createRoom(alice, [], {preset: 'public_chat', name: alice.username});
        await setState(alice, roomId, 'm.room.join_rules', {join_rule: 'knock'});
        expect((await searchDirectory(bob, alice.username)).roomIds).toEqual([]);
    });

    it('does not list a room that is created as invite-only', async ({alice, bob}) => {
        await createRoom(alice, [], {visibility: 'public', preset: 'private_chat', name: alice.username});
        expect((await searchDirectory(bob, alice.username)).roomIds).toEqual([]);
    });

    it('refuses a request to list an invite-only room', async ({alice}) => {
        const path = `${V3}/directory/list/room/${await createRoom(alice)}`;
        expect((await alice.request('PUT', path, {body: {visibility: 'public'}})).status).toBe(403);
    });
});
