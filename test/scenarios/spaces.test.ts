import {beforeAll, describe, expect, it} from 'vitest';

import {getServerName} from '@chancery/protocol/identifiers';

import {createPlaintextRoom} from '../rooms/plaintext_requests.ts';
import {buildV1RoomPath, changeMembership, createRoom} from '../rooms/room_requests.ts';
import {addSpaceChild, createSpace, listHierarchyIds, requestSummary} from '../rooms/space_requests.ts';
import {matchError} from '../server/http_client.ts';
import {generateName} from '../server/names.ts';

import {setUpHomeserver} from './homeserver.ts';

import type {TestUser} from '../server/test_user.ts';

const homeserver = setUpHomeserver();
let alice: TestUser;
let bob: TestUser;

beforeAll(async () => {
    [alice, bob] = await Promise.all([homeserver.createUser(), homeserver.createUser()]);
});

describe('the summary of a room', () => {
    it('describes a public room by its alias', async () => {
        const localpart = generateName('canteen');
        const roomId = await createPlaintextRoom(alice, [], {name: 'Canteen', room_alias_name: localpart});

        expect((await requestSummary(bob, `#${localpart}:${getServerName(alice.userId)}`)).body).
            toMatchObject({room_id: roomId, name: 'Canteen', join_rule: 'public', num_joined_members: 1, membership: 'leave'});
    });

    it('describes a private room only after an invite', async () => {
        const roomId = await createRoom(alice, [], {name: 'Budget'});
        expect(await requestSummary(bob, roomId)).toMatchObject(matchError(404, 'M_NOT_FOUND'));

        await changeMembership(alice, roomId, 'invite', bob);
        expect((await requestSummary(bob, roomId)).body).toMatchObject({name: 'Budget', membership: 'invite'});
    });
});

describe('the hierarchy of a space', () => {
    let spaceId: string;
    let subspaceId: string;
    let nestedId: string;
    let suggestedId: string;

    beforeAll(async () => {
        nestedId = await createPlaintextRoom(alice, []);
        suggestedId = await createPlaintextRoom(alice, []);
        subspaceId = await createSpace(alice, [nestedId]);
        spaceId = await createSpace(alice);
        await addSpaceChild(alice, spaceId, suggestedId, {suggested: true});
        await addSpaceChild(alice, spaceId, subspaceId, {order: 'a'});
        await addSpaceChild(alice, subspaceId, spaceId);
    });

    it('lists each room once, depth first, with ordered children first', async () => {
        expect(await listHierarchyIds(bob, spaceId)).toEqual([spaceId, subspaceId, nestedId, suggestedId]);
    });

    it('stops at max_depth', async () => {
        expect(await listHierarchyIds(bob, spaceId, {max_depth: 1})).toEqual([spaceId, subspaceId, suggestedId]);
    });

    it('selects the suggested rooms', async () => {
        expect(await listHierarchyIds(bob, spaceId, {suggested_only: true})).toEqual([spaceId, suggestedId]);
    });

    it('continues from a page token', async () => {
        const {next_batch: from} = await bob.get(buildV1RoomPath(spaceId, 'hierarchy'), {limit: 2});
        expect(await listHierarchyIds(bob, spaceId, {from})).toEqual([nestedId, suggestedId]);
    });

    it('refuses a page token of another query', async () => {
        const path = buildV1RoomPath(spaceId, 'hierarchy');
        const {next_batch: from} = await bob.get(path, {limit: 2});

        expect(await bob.request('GET', path, {query: {from, max_depth: 1}})).toMatchObject(matchError(400, 'M_INVALID_PARAM'));
    });

    it('omits a child that has no via', async () => {
        const parentId = await createSpace(alice, [nestedId, suggestedId]);
        await addSpaceChild(alice, parentId, nestedId, {via: undefined});

        expect(await listHierarchyIds(bob, parentId)).toEqual([parentId, suggestedId]);
    });

    it('includes a restricted room only for the members of the space', async () => {
        const parentId = await createSpace(alice);
        const content = {join_rule: 'restricted', allow: [{type: 'm.room_membership', room_id: parentId}]};
        const restrictedId = await createRoom(alice, [], {initial_state: [{type: 'm.room.join_rules', content}]});
        await addSpaceChild(alice, parentId, restrictedId);
        expect(await listHierarchyIds(bob, parentId)).toEqual([parentId]);

        await changeMembership(bob, parentId, 'join');
        expect(await listHierarchyIds(bob, parentId)).toEqual([parentId, restrictedId]);
    });

    it('is refused for a private room of others', async () => {
        expect(await bob.request('GET', buildV1RoomPath(await createRoom(alice), 'hierarchy'))).
            toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });
});
