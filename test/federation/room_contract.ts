/** What two federating servers must do, whichever implementations they are. The host's server creates each room. */
import {expect, test} from 'vitest';

import {getServerName} from '@chancery/protocol/identifiers';

import {
    buildRoomPath,
    changeMembership,
    createRoom,
    getState,
    readHistory,
    sendMessage,
    sendMessages,
    setState,
} from '../rooms/room_requests.ts';
import {V3} from '../server/http_client.ts';
import {generateName} from '../server/names.ts';

import {
    createSharedRoom,
    joinThrough,
    readLabels,
    readSyncedRoom,
    requestEntry,
    waitForSameState,
    waitForSyncSection,
} from './room_assertions.ts';

import type {TestUser} from '../server/test_user.ts';

export type CreateParticipants = () => Promise<{host: TestUser; guest: TestUser}>;

async function setUserLevel(sender: TestUser, roomId: string, {userId}: {userId: string}, level: number): Promise<void> {
    const content = await getState(sender, roomId, 'm.room.power_levels');
    await setState(sender, roomId, 'm.room.power_levels', {...content, users: {...content.users, [userId]: level}});
}

/** The behaviour that depends on the room version. */
export function defineRoomVersionTests(createParticipants: CreateParticipants, versionId: string): void {
    const options = {room_version: versionId, name: 'Procurement'};
    const nameEvent = expect.objectContaining({type: 'm.room.name', content: {name: options.name}});

    async function createJoinedRoom() {
        const {host, guest} = await createParticipants();
        return {host, guest, roomId: await createSharedRoom(host, [guest], options)};
    }

    test('an invited user sees a preview, joins and exchanges messages', async () => {
        const {host, guest} = await createParticipants();
        const roomId = await createRoom(host, [], {...options, invite: [guest.userId]});
        await expect.poll(async () => (await readSyncedRoom(guest, roomId)).invite_state?.events).toContainEqual(nameEvent);

        await changeMembership(guest, roomId, 'join');
        await sendMessage(host, roomId, 'question');
        await expect.poll(() => readLabels(guest, roomId)).toEqual(['question']);
        await sendMessage(guest, roomId, 'answer');
        await expect.poll(() => readLabels(host, roomId)).toEqual(['question', 'answer']);
        await waitForSameState(host, guest, roomId);
    });

    test('earlier history is paged in, in order, back to the create event', async () => {
        const {host, guest} = await createParticipants();
        const roomId = await createSharedRoom(host, [], options);
        const labels = await sendMessages(host, roomId, 5);
        await joinThrough(guest, roomId, host);
        await expect.poll(() => readLabels(guest, roomId)).toEqual(labels);
        expect((await readHistory(guest, roomId))[0].type).toBe('m.room.create');
    });

    test('a promotion lets the remote user change state', async () => {
        const {host, guest, roomId} = await createJoinedRoom();
        await expect(setState(guest, roomId, 'm.room.name', {name: 'Renamed'})).rejects.toThrow('403');
        await setUserLevel(host, roomId, guest, 50);
        await waitForSameState(host, guest, roomId);
        await setState(guest, roomId, 'm.room.name', {name: 'Renamed'});
        await expect.poll(() => getState(host, roomId, 'm.room.name')).toEqual({name: 'Renamed'});
    });

    test('a kicked user can rejoin and reads what was sent meanwhile', async () => {
        const {host, guest, roomId} = await createJoinedRoom();
        await changeMembership(host, roomId, 'kick', guest);
        await waitForSyncSection(guest, roomId, 'leave');
        await sendMessage(host, roomId, 'while away');
        await joinThrough(guest, roomId, host);
        await expect.poll(() => readLabels(guest, roomId)).toEqual(['while away']);
    });

    test('a banned user cannot rejoin until the ban is lifted', async () => {
        const {host, guest, roomId} = await createJoinedRoom();
        await changeMembership(host, roomId, 'ban', guest);
        await waitForSyncSection(guest, roomId, 'leave');
        expect(await requestEntry(guest, roomId, host)).toMatchObject({status: 403});
        await changeMembership(host, roomId, 'unban', guest);
        await joinThrough(guest, roomId, host);
    });

    test('a knock is answered with an invite', async () => {
        const {host, guest} = await createParticipants();
        const roomId = await createRoom(host, [], options);
        await setState(host, roomId, 'm.room.join_rules', {join_rule: 'knock'});
        expect(await requestEntry(guest, roomId, host, 'knock')).toMatchObject({status: 200});
        await expect.poll(async () => (await readSyncedRoom(guest, roomId)).knock_state?.events).toContainEqual(nameEvent);
        expect(await getState(host, roomId, 'm.room.member', guest.userId)).toMatchObject({membership: 'knock'});

        await changeMembership(host, roomId, 'invite', guest);
        await changeMembership(guest, roomId, 'join');
        await waitForSameState(host, guest, roomId);
    });

    test('redactions by the author and by a moderator apply on both servers', async () => {
        const {host, guest, roomId} = await createJoinedRoom();
        const eventIds = [await sendMessage(guest, roomId, 'first'), await sendMessage(guest, roomId, 'second')];
        await expect.poll(() => readLabels(host, roomId)).toEqual(['first', 'second']);
        await guest.put(buildRoomPath(roomId, 'redact', eventIds[0], 'own'));
        await host.put(buildRoomPath(roomId, 'redact', eventIds[1], 'moderated'));
        for (const user of [host, guest]) {
            await expect.poll(() => readLabels(user, roomId)).toEqual([undefined, undefined]);
        }
    });

    test('a restricted room admits only members of the allowed room', async () => {
        const {host, guest} = await createParticipants();
        const [allowedRoomId, roomId] = [await createSharedRoom(host), await createRoom(host, [], options)];
        const allow = [{type: 'm.room_membership', room_id: allowedRoomId}];
        await setState(host, roomId, 'm.room.join_rules', {join_rule: 'restricted', allow});
        expect(await requestEntry(guest, roomId, host)).toMatchObject({status: 403});
        await joinThrough(guest, allowedRoomId, host);
        await joinThrough(guest, roomId, host);
        await waitForSameState(host, guest, roomId);
    });
}

/** The behaviour that is the same in every room version. */
export function defineCommonTests(createParticipants: CreateParticipants): void {
    test('a rejected invite ends on both servers', async () => {
        const {host, guest} = await createParticipants();
        const roomId = await createRoom(host, [], {invite: [guest.userId]});
        await changeMembership(guest, roomId, 'leave');
        expect(await getState(host, roomId, 'm.room.member', guest.userId)).toMatchObject({membership: 'leave'});
        expect((await readSyncedRoom(guest, roomId)).section).not.toBe('invite');
    });

    test('a withdrawn invite ends on both servers', async () => {
        const {host, guest} = await createParticipants();
        const roomId = await createRoom(host, [], {invite: [guest.userId]});
        await waitForSyncSection(guest, roomId, 'invite');
        await changeMembership(host, roomId, 'kick', guest);
        await expect.poll(async () => (await readSyncedRoom(guest, roomId)).section).not.toBe('invite');
    });

    test('a leave reaches the other server', async () => {
        const {host, guest} = await createParticipants();
        const roomId = await createSharedRoom(host, [guest]);
        await changeMembership(guest, roomId, 'leave');
        await expect.poll(() => getState(host, roomId, 'm.room.member', guest.userId)).toMatchObject({membership: 'leave'});
    });

    test('a history longer than one backfill is paged in', async () => {
        const {host, guest} = await createParticipants();
        const roomId = await createSharedRoom(host);
        const labels = await sendMessages(host, roomId, 120);
        await joinThrough(guest, roomId, host);
        await expect.poll(() => readLabels(guest, roomId)).toEqual(labels);
    });

    test('paging into hidden history neither reveals it nor erases the state that it set', async () => {
        const {host, guest} = await createParticipants();
        const roomId = await createSharedRoom(host);
        await setState(host, roomId, 'm.room.history_visibility', {history_visibility: 'joined'});
        await setState(host, roomId, 'm.room.topic', {topic: 'Tenders'});
        const hiddenId = await sendMessage(host, roomId, 'hidden');
        await joinThrough(guest, roomId, host);
        await waitForSameState(host, guest, roomId);
        expect(await readHistory(guest, roomId)).not.toContainEqual(expect.objectContaining({event_id: hiddenId}));
        expect(await getState(guest, roomId, 'm.room.topic')).toMatchObject({topic: 'Tenders'});
    });

    test('a room with m.federate: false refuses remote users', async () => {
        const {host, guest} = await createParticipants();
        const roomId = await createSharedRoom(host, [], {creation_content: {'m.federate': false}});
        expect(await requestEntry(guest, roomId, host)).toMatchObject({status: 403, body: {errcode: 'M_FORBIDDEN'}});
    });

    test('a room is joined by its alias', async () => {
        const {host, guest} = await createParticipants();
        const aliasName = generateName('alias');
        const roomId = await createSharedRoom(host, [], {room_alias_name: aliasName});
        const alias = `#${aliasName}:${getServerName(host.userId)}`;
        expect(await guest.post(`${V3}/join/${encodeURIComponent(alias)}`)).toMatchObject({room_id: roomId});
    });

    test('a remote profile is read', async () => {
        const {host, guest} = await createParticipants();
        const profilePath = `${V3}/profile/${encodeURIComponent(host.userId)}`;
        await host.put(`${profilePath}/displayname`, {displayname: 'Zoë Host'});
        expect(await guest.get(profilePath)).toMatchObject({displayname: 'Zoë Host'});
    });
}
