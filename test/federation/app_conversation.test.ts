import {afterAll, beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {skipUnreachableServers} from '@actions/local/messages';
import {openRoom} from '@actions/local/timeline';
import {joinRoomByAddress, startDirectChat} from '@actions/remote/rooms';
import {searchUsers} from '@actions/remote/users';
import {readSendStatuses, startSignedInApp} from '@test/app/app_fixture';
import {unwrapResult} from '@test/app/results';
import {changeMembership, createRoom, getSyncToken, requestSync} from '@test/rooms/room_requests';
import {generateName} from '@test/server/names';
import {findFreePort} from '@test/server/ports';
import {publishDeviceKeys, queryKeys} from '@test/server/test_keys';

import {createCrossSignedAccount} from './cross_signed_account.ts';
import {runDisconnected, setAllowList, startTestNetwork, type TestNetwork} from './network.ts';
import {V1, type TestPeer} from './test_peer.ts';

import type {TestServer} from '@test/server/test_server';

const DENIED_SERVER_NAME = 'denied.test';

let network: TestNetwork;
let home: TestServer;
let partner: TestServer;
let peer: TestPeer;
let deadServerName: string;

beforeAll(async () => {
    network = await startTestNetwork();
    [home, partner] = await network.startFederatedServers();
    peer = await network.startPeer();
    deadServerName = `localhost:${await findFreePort()}`;
    await setAllowList(home, [partner, peer, {serverName: deadServerName}]);
});
afterAll(() => network.stop());

async function startHomeApp() {
    return startSignedInApp(home, await home.createUser());
}

async function startConversation() {
    const benAccount = await createCrossSignedAccount(partner);
    const [ada, ben] = await Promise.all([startHomeApp(), benAccount.startDevice()]);
    const roomId = await ada.createRoom({invitees: [ben.userId]});
    await ben.joinRoom(roomId);
    await expect.poll(() => ada.readRoom(roomId)).toMatchObject({joinedMemberCount: 2});
    return {ada, ben, benAccount, roomId};
}

async function startActiveConversation() {
    const conversation = await startConversation();
    const {ada, ben, roomId} = conversation;
    await ada.sendText(roomId, 'question');
    await expect.poll(() => ben.readTexts(roomId)).toEqual(['question']);
    await ben.sendText(roomId, 'answer');
    await expect.poll(() => ada.readTexts(roomId)).toEqual(['question', 'answer']);
    return conversation;
}

describe('an encrypted message to another server', () => {
    it('is read there as coming from a cross-signed device', async () => {
        const {ada, ben, roomId} = await startActiveConversation();

        await expect.poll(() => ben.readMessages(roomId)).toMatchObject([{senderTrust: 'cross_signed', isUnencrypted: false}, {}]);
        await expect.poll(() => ada.readMessages(roomId)).toMatchObject([{}, {senderTrust: 'cross_signed', isUnencrypted: false}]);
    });

    it('is read by an invitee who joins afterwards', async () => {
        const [ada, ben] = await Promise.all([startHomeApp(), startSignedInApp(partner, await partner.createUser())]);
        const {roomId} = unwrapResult(await startDirectChat(ada.session, ben.userId));
        await ada.sendText(roomId, 'early');
        await expect.poll(() => readSendStatuses(ada, roomId)).toEqual([{state: 'sent'}]);

        await ben.joinRoom(roomId);
        await openRoom(ben.session, roomId);

        await expect.poll(() => ben.readTexts(roomId)).toEqual(['early']);
    });

    it('is read on a device that was added later', async () => {
        const {ada, benAccount, roomId} = await startActiveConversation();
        const tablet = await benAccount.startDevice();
        await tablet.sendText(roomId, 'new tablet');
        await expect.poll(() => ada.readTexts(roomId)).toContain('new tablet');

        await ada.sendText(roomId, 'welcome');

        await expect.poll(() => tablet.readTexts(roomId)).toContain('welcome');
    });

    it('is sent while the link is cut, and read after it is restored', async () => {
        const {ada, ben, roomId} = await startActiveConversation();

        await runDisconnected(partner, async () => {
            await ada.sendText(roomId, 'during the outage');
            await expect.poll(async () => (await readSendStatuses(ada, roomId))[2]).toEqual({state: 'sent'});
        });
        ben.session.syncManager.ensureConnected();

        await expect.poll(() => ben.readTexts(roomId)).toEqual(['question', 'answer', 'during the outage']);
    });

    it('waits for the link if its key cannot be encrypted for the partner yet', async () => {
        const {ada, ben, roomId} = await startConversation();

        await runDisconnected(partner, async () => {
            await ada.sendText(roomId, 'first');
            await ada.sendText(roomId, 'second');
            await expect.poll(() => readSendStatuses(ada, roomId)).toMatchObject([
                {waitReason: 'remote_server'},
                {waitReason: 'earlier_remote_server'},
            ]);
        });
        ben.session.syncManager.ensureConnected();

        await expect.poll(() => ben.readTexts(roomId)).toEqual(['first', 'second']);
    });

    it('waits for the link if a known device has no Olm session yet', async () => {
        const {ada, ben, benAccount, roomId} = await startActiveConversation();
        const tablet = await benAccount.startDevice();
        await ben.sendText(roomId, 'I have a tablet');
        await expect.poll(() => ada.readTexts(roomId)).toContain('I have a tablet');
        await queryKeys(await home.createUser(), ben);

        await runDisconnected(partner, async () => {
            await ada.sendText(roomId, 'welcome');
            await expect.poll(() => readSendStatuses(ada, roomId)).toContainEqual({state: 'queued', waitReason: 'remote_server'});
        });
        tablet.session.syncManager.ensureConnected();

        await expect.poll(() => tablet.readTexts(roomId)).toContain('welcome');
    });

    it('stops waiting once the sender skips the server', async () => {
        const {ada, roomId} = await startConversation();

        await runDisconnected(partner, async () => {
            await ada.sendText(roomId, 'urgent');
            await expect.poll(() => readSendStatuses(ada, roomId)).toMatchObject([{waitReason: 'remote_server'}]);

            await skipUnreachableServers(ada.session, roomId, [partner.serverName]);
            await ada.restart();
            await ada.sendText(roomId, 'later');

            await expect.poll(() => readSendStatuses(ada, roomId)).toEqual([{state: 'sent'}, {state: 'sent'}]);
        });
    });

    it('does not wait for a server outside the allow-list', async () => {
        const {ben, roomId} = await startConversation();
        await setAllowList(partner, []);
        onTestFinished(() => setAllowList(partner, [home]));

        await ben.sendText(roomId, 'internal');

        await expect.poll(() => readSendStatuses(ben, roomId)).toEqual([{state: 'sent'}]);
    });
});

it("announces an invitee's new device to the inviter on another server", async () => {
    const [inviter, invitee] = await Promise.all([home.createUser(), partner.createUser()]);
    await inviter.post('/rooms', {invitees: [invitee.userId]});
    const since = await getSyncToken(inviter);

    await publishDeviceKeys(invitee);

    await expect.poll(() => requestSync(inviter, {since})).toMatchObject({device_lists: {changed: [invitee.userId]}});
});

describe('a room', () => {
    it('has external members from the first external invite until the last one leaves', async () => {
        const [user, supplier] = await Promise.all([home.createUser(), partner.createUser()]);
        const ada = await startSignedInApp(home, user);
        const roomId = await ada.createRoom();
        expect(await ada.readRoom(roomId)).toMatchObject({hasExternalMembers: false});

        await changeMembership(user, roomId, 'invite', supplier);
        await expect.poll(() => ada.readRoom(roomId)).toMatchObject({hasExternalMembers: true});

        await changeMembership(supplier, roomId, 'leave');
        await expect.poll(() => ada.readRoom(roomId)).toMatchObject({hasExternalMembers: false});
    });

    it.each(['alias', 'link'])('on another server is joined by its %s', async (addressKind) => {
        const ada = await startHomeApp();
        const aliasName = generateName('tender');
        const roomId = await createRoom(await partner.createUser(), [], {preset: 'public_chat', room_alias_name: aliasName});
        const address = addressKind === 'alias' ? `#${aliasName}:${partner.serverName}` : `https://matrix.to/#/${roomId}?via=${partner.serverName}`;

        expect(await joinRoomByAddress(ada.session, address)).toEqual({data: {roomId}});
        expect(await ada.readRoom(roomId)).toMatchObject({membership: 'join', hasExternalMembers: true});
    });

    it('that cannot be joined reports the cause', async () => {
        const ada = await startHomeApp();
        const privateRoomId = await createRoom(await partner.createUser());
        peer.setHandler(`${V1}/make_join/`, () => ({body: {room_version: '5', event: {}}}));
        const readErrorCode = async (address: string) => (await joinRoomByAddress(ada.session, address)).error?.code;

        expect(await readErrorCode(`#tender:${DENIED_SERVER_NAME}`)).toBe('federation_denied');
        expect(await readErrorCode(`!room:${DENIED_SERVER_NAME}`)).toBe('federation_denied');
        expect(await readErrorCode(`#tender:${deadServerName}`)).toBe('remote_unreachable');
        expect(await readErrorCode(`#unknown:${partner.serverName}`)).toBe('not_found');
        expect(await readErrorCode(`!old:${peer.serverName}`)).toBe('unsupported_room_version');
        expect(await readErrorCode(`https://matrix.to/#/${privateRoomId}?via=${partner.serverName}`)).toBe('forbidden');
    });
});

describe('a full user ID', () => {
    it('finds the profile on another server', async () => {
        const [ada, {userId}] = await Promise.all([startHomeApp(), partner.createUser({displayName: 'Ben'})]);

        expect(await searchUsers(ada.session, `https://matrix.to/#/${userId}`)).toEqual({data: [{userId, displayName: 'Ben'}]});
    });

    it('on an unreachable server is offered as unconfirmed, and the invite reports the cause', async () => {
        const ada = await startHomeApp();
        const userId = `@ben:${deadServerName}`;

        expect(await searchUsers(ada.session, userId)).toEqual({data: [{userId, displayName: userId, isUnconfirmed: true}]});
        expect(await startDirectChat(ada.session, userId)).toMatchObject({error: {code: 'remote_unreachable'}});
    });

    it('outside the allow-list is refused in the search and in the invite', async () => {
        const ada = await startHomeApp();
        const userId = `@ben:${DENIED_SERVER_NAME}`;

        expect(await searchUsers(ada.session, userId)).toMatchObject({error: {code: 'federation_denied'}});
        expect(await startDirectChat(ada.session, userId)).toMatchObject({error: {code: 'federation_denied'}});
    });
});
