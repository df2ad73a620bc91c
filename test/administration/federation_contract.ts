/** Another server, whichever implementation it is, must accept the events of room administration. */
import {expect, test} from 'vitest';

import {AdminErrcode} from '@chancery/protocol/admin_api';
import {getServerName} from '@chancery/protocol/identifiers';

import {createSharedRoom, requestEntry, waitForSameState, waitForSyncSection} from '../federation/room_assertions.ts';
import {createRoom, getState, requestMembership} from '../rooms/room_requests.ts';
import {matchError} from '../server/http_client.ts';

import {buildAdminRoomPath, deactivateUser, readMemberLevels, requestPowerLevel, requestRemoval} from './admin_requests.ts';

import type {TestServer} from '../server/test_server.ts';
import type {TestUser} from '../server/test_user.ts';

export type CreateParticipants = () => Promise<{server: TestServer} & Record<'admin' | 'alice' | 'bob' | 'remote', TestUser>>;

async function waitForMembership(observer: TestUser, roomId: string, {userId}: TestUser, membership: string): Promise<void> {
    await expect.poll(() => getState(observer, roomId, 'm.room.member', userId)).toMatchObject({membership});
}

async function waitForLevel(observer: TestUser, roomId: string, {userId}: TestUser, level: number): Promise<void> {
    await expect.poll(() => getState(observer, roomId, 'm.room.power_levels')).toMatchObject({users: {[userId]: level}});
}

export function defineOwnRoomTests(createParticipants: CreateParticipants, versionId: string): void {
    async function createJoinedRoom() {
        const participants = await createParticipants();
        const {alice, bob, remote} = participants;
        return {...participants, roomId: await createSharedRoom(alice, [remote, bob], {room_version: versionId})};
    }

    test('accepts an assigned power level', async () => {
        const {admin, bob, remote, roomId} = await createJoinedRoom();
        await requestPowerLevel(admin, roomId, bob, 50);
        await waitForLevel(remote, roomId, bob, 50);
    });

    test('accepts the removal of its own user', async () => {
        const {admin, remote, roomId} = await createJoinedRoom();
        await requestRemoval(admin, roomId, remote);
        await waitForSyncSection(remote, roomId, 'leave');
    });

    test('accepts an invite', async () => {
        const {server, admin, remote, roomId} = await createJoinedRoom();
        await server.services.roomAdministration.inviteMember({source: 'scim'}, {roomId, userId: admin.userId});
        await waitForMembership(remote, roomId, admin, 'invite');
    });

    test('accepts the removal of the creator and the promotion of a successor', async () => {
        const {admin, alice, bob, remote, roomId} = await createJoinedRoom();
        await requestRemoval(admin, roomId, alice);
        await waitForMembership(remote, roomId, alice, 'leave');
        await waitForLevel(remote, roomId, bob, 100);
        await waitForSameState(bob, remote, roomId);
    });

    test('accepts its own user as the successor of a deactivated admin', async () => {
        const {admin, alice, bob, remote, roomId} = await createJoinedRoom();
        await Promise.all([deactivateUser(admin, alice), deactivateUser(admin, bob)]);
        await waitForMembership(remote, roomId, alice, 'leave');
        await waitForLevel(remote, roomId, remote, 100);
    });

    test('accepts the leaves of a shutdown', async () => {
        const {admin, alice, bob, remote, roomId} = await createJoinedRoom();
        await admin.post(buildAdminRoomPath(roomId, 'shutdown'));
        await waitForMembership(remote, roomId, alice, 'leave');
        await waitForMembership(remote, roomId, bob, 'leave');
    });
}

export function definePartnerRoomTests(createParticipants: CreateParticipants): void {
    async function createJoinedRoom() {
        const participants = await createParticipants();
        return {...participants, roomId: await createSharedRoom(participants.remote, [participants.alice])};
    }

    test('a power level is refused for lack of local power', async () => {
        const {admin, alice, roomId} = await createJoinedRoom();
        expect(await requestPowerLevel(admin, roomId, alice, 50)).toMatchObject(matchError(400, AdminErrcode.NoLocalPower));
    });

    test('the removal of a remote member is refused for lack of local power', async () => {
        const {admin, remote, roomId} = await createJoinedRoom();
        expect(await requestRemoval(admin, roomId, remote)).toMatchObject(matchError(400, AdminErrcode.NoLocalPower));
    });

    test('a local member is removed without any power', async () => {
        const {admin, alice, remote, roomId} = await createJoinedRoom();
        await requestRemoval(admin, roomId, alice);
        await waitForMembership(remote, roomId, alice, 'leave');
    });

    test('a shutdown refuses later joins and invites', async () => {
        const {admin, alice, bob, remote, roomId} = await createJoinedRoom();
        await admin.post(buildAdminRoomPath(roomId, 'shutdown'));
        await waitForMembership(remote, roomId, alice, 'leave');

        expect(await requestEntry(alice, roomId, remote)).toMatchObject(matchError(403, 'M_FORBIDDEN'));
        expect(await requestMembership(remote, roomId, 'invite', bob)).toMatchObject(matchError(403, 'M_FORBIDDEN'));
        expect(Object.keys(await readMemberLevels(admin, roomId))).toEqual([remote.userId]);
    });

    test('a deactivation rejects a pending invite', async () => {
        const {admin, alice, remote} = await createParticipants();
        const roomId = await createRoom(remote, [], {invite: [alice.userId]});
        await waitForSyncSection(alice, roomId, 'invite');
        await deactivateUser(admin, alice);
        await waitForMembership(remote, roomId, alice, 'leave');
    });

    test('the last contact is recorded', async () => {
        const {admin, remote} = await createJoinedRoom();
        expect((await admin.get('/admin/policy/partners')).partners).
            toMatchObject([{serverName: getServerName(remote.userId), lastContactTs: expect.any(Number)}]);
    });
}
