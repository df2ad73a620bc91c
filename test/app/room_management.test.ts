import {afterAll, beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {unmuteRoom} from '@actions/local/preferences';
import {changeRole, inviteMembers, moderateMember} from '@actions/remote/moderation';
import {findUsersWithoutIdentity} from '@actions/remote/published_keys';
import {searchRoomDirectory} from '@actions/remote/room_directory';
import {changeJoinRule} from '@actions/remote/room_settings';
import {askToJoin} from '@actions/remote/rooms';
import {putNotificationLevel} from '@client/rest/notification_levels';
import {observeOwnMembershipChange} from '@queries/own_memberships';
import {observePreference} from '@queries/preferences';
import {observeMembers, observeMemberSummary} from '@queries/room_members';
import {observeRoomPredecessorId} from '@queries/room_successor';
import {observeRoomList} from '@queries/rooms';
import {createUser} from '@test/rooms/room_fixture';
import {changeMembership, createRoom, getState, requestUpgrade} from '@test/rooms/room_requests';
import {publishDeviceKeys} from '@test/server/test_keys';
import {startTestServer} from '@test/server/test_server';

import {startHeadlessApp} from './headless_app';
import {readQuery, unwrapResult} from './results';

let server;
let account;
let app;

beforeAll(async () => {
    server = await startTestServer();
    account = await server.createUser({displayName: 'Mona'});
    app = await startHeadlessApp();
    await app.signIn(server.url, account);
});

afterAll(async () => {
    await app.dispose();
    await server.stop();
});

function createUsers(...displayNames: string[]) {
    return Promise.all(displayNames.map((displayName) => createUser(server, displayName)));
}

/** Resolves once the app has the room with all of `members` joined. */
async function createSyncedRoom(creator, members, options?: object): Promise<string> {
    const roomId = await createRoom(creator, members, options);
    await expect.poll(() => app.readRoom(roomId)).toMatchObject({membership: 'join', joinedMemberCount: members.length + 1});
    return roomId;
}

it('lists members by role and by name without accents, and invitees last', async () => {
    const [zoe, emile, fred, anna] = await createUsers('Zoe', 'Émile', 'fred', 'Anna');
    const roomId = await createSyncedRoom(account, [fred, zoe, emile]);
    unwrapResult(await changeRole(app.session, roomId, zoe.userId, 'moderator'));
    unwrapResult(await moderateMember(app.session, roomId, anna.userId, 'invite'));

    const members = await readQuery(observeMembers(app.session, roomId, ['join', 'invite']));
    expect(members.map(({displayName}) => displayName)).toEqual(['Mona', 'Zoe', 'Émile', 'fred', 'Anna']);
});

it('keeps the name of a banned member', async () => {
    const [ben] = await createUsers('Ben');
    const roomId = await createSyncedRoom(account, [ben]);
    unwrapResult(await moderateMember(app.session, roomId, ben.userId, 'ban'));
    expect(await readQuery(observeMembers(app.session, roomId, ['ban']))).toMatchObject([{displayName: 'Ben'}]);
});

it('counts only joined admins as successors of the last admin', async () => {
    const [ben] = await createUsers('Ben');
    const roomId = await createSyncedRoom(account, [ben]);
    const readIsLastAdmin = async () => (await readQuery(observeMemberSummary(app.session, roomId))).isLastAdmin;
    unwrapResult(await changeRole(app.session, roomId, ben.userId, 'admin'));
    expect(await readIsLastAdmin()).toBe(false);

    await changeMembership(ben, roomId, 'leave');
    await expect.poll(readIsLastAdmin).toBe(true);
});

it('keeps every other level when a role changes', async () => {
    const [ben, carl] = await createUsers('Ben', 'Carl');
    const levels = {users: {[ben.userId]: 50, [carl.userId]: 75}, invite: 25};
    const roomId = await createSyncedRoom(account, [ben], {power_level_content_override: levels});
    const previousContent = await getState(account, roomId, 'm.room.power_levels');

    unwrapResult(await changeRole(app.session, roomId, ben.userId, 'member'));
    expect(await getState(account, roomId, 'm.room.power_levels')).toEqual({...previousContent, users: {[carl.userId]: 75}});
});

it('gives the cause of each refused invite and sends the others', async () => {
    await server.services.policy.updatePolicy({federationAllow: ['partner.invalid']});
    const [member, banned, colleague] = await createUsers('Ben', 'Carl', 'Dora');
    const roomId = await createSyncedRoom(account, [member], {creation_content: {'m.federate': false}});
    unwrapResult(await moderateMember(app.session, roomId, banned.userId, 'ban'));

    const expectedCodes = {
        [member.userId]: 'invitee_joined',
        [banned.userId]: 'invitee_banned',
        [`@nobody:${server.serverName}`]: 'not_found',
        '@erin:partner.invalid': 'room_not_federated',
        '@erin:other.invalid': 'federation_denied',
    };
    const failures = await inviteMembers(app.session, roomId, [...Object.keys(expectedCodes), colleague.userId]);
    expect(Object.fromEntries(failures.map(({userId, error}) => [userId, error.code]))).toEqual(expectedCodes);
    expect(await getState(account, roomId, 'm.room.member', colleague.userId)).toMatchObject({membership: 'invite'});
});

describe('making a public room private', () => {
    async function createPublicRoom(encryptionLevel: number): Promise<string> {
        const [owner] = await createUsers('Olga');
        const levels = {users: {[account.userId]: 50}, events: {'m.room.encryption': encryptionLevel}};
        return createSyncedRoom(owner, [account], {preset: 'public_chat', power_level_content_override: levels});
    }

    it.for(['invite', 'knock'])('with the join rule %s turns encryption on', async (joinRule) => {
        const roomId = await createPublicRoom(50);
        unwrapResult(await changeJoinRule(app.session, roomId, joinRule));
        expect(await app.readRoom(roomId)).toMatchObject({isEncrypted: true});
    });

    it('leaves the room public if encryption is refused', async () => {
        const roomId = await createPublicRoom(100);
        expect(await changeJoinRule(app.session, roomId, 'invite')).toMatchObject({error: {code: 'forbidden'}});
        expect(await getState(account, roomId, 'm.room.join_rules')).toEqual({join_rule: 'public'});
    });
});

it('tells a refused request to join from a removal', async () => {
    const [owner] = await createUsers('Olga');
    const roomId = await createRoom(owner, [], {initial_state: [{type: 'm.room.join_rules', content: {join_rule: 'knock'}}]});
    unwrapResult(await askToJoin(app.session, roomId));
    await changeMembership(owner, roomId, 'kick', account);
    await expect.poll(() => readQuery(observeOwnMembershipChange(app.session, roomId))).toBe('knock_refused');
});

it('pages through the directory', async () => {
    const [owner] = await createUsers('Olga');
    const roomIds = await Promise.all(Array.from({length: 51}, () => createRoom(owner, [], {visibility: 'public', name: 'Archive'})));

    const firstPage = unwrapResult(await searchRoomDirectory(app.session, 'archive'));
    const lastPage = unwrapResult(await searchRoomDirectory(app.session, 'archive', firstPage.nextToken));
    expect([...firstPage.items, ...lastPage.items].map(({roomId}) => roomId).sort()).toEqual(roomIds.sort());
});

it('finds the people who have devices but no identity', async () => {
    const [olderAppUser, userWithoutKeys] = await createUsers('Ben', 'Carl');
    await publishDeviceKeys(olderAppUser);
    const userIds = [account.userId, olderAppUser.userId, userWithoutKeys.userId];
    expect(unwrapResult(await findUsersWithoutIdentity(app.session, userIds))).toEqual([olderAppUser.userId]);
});

it('replaces an upgraded room in an open list by its successor, which leads back to it', async () => {
    const roomId = await createSyncedRoom(account, [], {name: 'Upgraded'});
    const query = observeRoomList(app.session);
    const listRoomIds = () => query.getSnapshot().data?.filter(({name}) => name === 'Upgraded').map((room) => room.roomId);
    onTestFinished(query.subscribe(() => undefined));
    await expect.poll(listRoomIds).toEqual([roomId]);

    const successorId = (await requestUpgrade(account, roomId)).body.replacement_room;

    await expect.poll(listRoomIds).toEqual([successorId]);
    expect(await readQuery(observeRoomPredecessorId(app.session, successorId))).toBe(roomId);
});

it.each(['all', 'mentions'])('returns to the level %s when a room is unmuted', async (expectedLevel) => {
    const roomId = await createSyncedRoom(account, []);
    for (const level of [expectedLevel, 'muted']) {
        await putNotificationLevel(app.session.client, roomId, level);
    }
    const readLevel = () => readQuery(observePreference(app.session, 'notificationLevel', roomId));
    await expect.poll(readLevel).toBe('muted');

    unwrapResult(await unmuteRoom(app.session, roomId));

    expect(await readLevel()).toBe(expectedLevel);
});
