import {beforeAll, describe, expect, it} from 'vitest';

import {getServerName} from '@chancery/protocol/identifiers';

import {buildRoomPath, changeMembership, createRoom, getState, requestMembership, requestUpgrade} from '../rooms/room_requests.ts';
import {matchError, V3} from '../server/http_client.ts';
import {generateName} from '../server/names.ts';

import {setUpHomeserver} from './homeserver.ts';

import type {TestUser} from '../server/test_user.ts';

const ENCRYPTION = {algorithm: 'm.megolm.v1.aes-sha2', rotation_period_msgs: 10};

const homeserver = setUpHomeserver();
let alice: TestUser;
let bob: TestUser;
let banned: TestUser;

beforeAll(async () => {
    [alice, bob, banned] = await Promise.all([homeserver.createUser(), homeserver.createUser(), homeserver.createUser()]);
});

describe.each([['10', '11'], ['11', '12'], ['12', '12']])('an upgrade from version %s to %s', (oldVersion, newVersion) => {
    let alias: string;
    let oldId: string;
    let newId: string;

    beforeAll(async () => {
        const localpart = generateName('budget');
        alias = `#${localpart}:${getServerName(alice.userId)}`;
        oldId = await createRoom(alice, [bob], {
            preset: 'public_chat',
            name: 'Budget',
            room_version: oldVersion,
            room_alias_name: localpart,
            creation_content: {'m.federate': false},
            initial_state: [{type: 'm.room.encryption', content: ENCRYPTION}],
            power_level_content_override: {kick: 75},
        });
        await changeMembership(alice, oldId, 'ban', banned);
        newId = (await requestUpgrade(alice, oldId, newVersion)).body.replacement_room;
    });

    it('links the two rooms', async () => {
        expect(await getState(bob, oldId, 'm.room.tombstone')).toMatchObject({replacement_room: newId});
        expect(await getState(alice, newId, 'm.room.create')).toMatchObject({room_version: newVersion, predecessor: {room_id: oldId}});
    });

    it.for([
        ['m.room.create', {'m.federate': false}],
        ['m.room.encryption', ENCRYPTION],
        ['m.room.join_rules', {join_rule: 'public'}],
        ['m.room.name', {name: 'Budget'}],
        ['m.room.power_levels', {kick: 75, events_default: 0}],
    ])('copies %s', async ([type, content]) => {
        expect(await getState(alice, newId, type)).toMatchObject(content);
    });

    it('copies the bans', async () => {
        expect((await requestMembership(banned, newId, 'join')).status).toBe(403);
        expect((await requestMembership(bob, newId, 'join')).status).toBe(200);
    });

    it('moves the alias', async () => {
        expect(await bob.get(`${V3}/directory/room/${encodeURIComponent(alias)}`)).toMatchObject({room_id: newId});
        expect(await getState(alice, newId, 'm.room.canonical_alias')).toEqual({alias});
    });

    it('stops ordinary members from sending to the old room', async () => {
        const response = await bob.request('PUT', buildRoomPath(oldId, 'send', 'org.example.test', 'txn'), {body: {}});
        expect(response).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });
});

it('refuses an upgrade by an ordinary member', async () => {
    expect(await requestUpgrade(bob, await createRoom(alice, [bob]))).toMatchObject(matchError(403, 'M_FORBIDDEN'));
});

it('refuses an upgrade to an unknown version', async () => {
    expect(await requestUpgrade(alice, await createRoom(alice), 'unknown')).toMatchObject(matchError(400, 'M_UNSUPPORTED_ROOM_VERSION'));
});
