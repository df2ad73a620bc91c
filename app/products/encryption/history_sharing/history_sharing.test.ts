import {toByteArray} from 'base64-js';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {openRoom} from '@actions/local/timeline';
import {inviteToRoom} from '@actions/remote/rooms';
import {signOut} from '@actions/remote/session';
import {uploadBytes} from '@client/rest/media';
import {finishBackup} from '@encryption/recovery/actions';
import {startSignedInApp} from '@test/app/app_fixture';
import {unwrapResult} from '@test/app/results';
import {createExternalIdentity} from '@test/crypto/external_identity';
import {startTestNetwork, type TestNetwork} from '@test/federation/network';
import {decryptTexts, deliverText, fetchCiphertexts, startAccountWithHistory, startRecoveredApp} from '@test/recovery/fixture';
import {buildRoomPath} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';

import {KEY_GRANTS_TYPE} from './bundle_sender';

import type {EncryptedEvent} from '@chancery/crypto-engine/types';
import type {HeadlessApp} from '@test/app/headless_app';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

type KeyOffer = {owner: HeadlessApp; sender?: HeadlessApp; ben: HeadlessApp; ciphertexts: EncryptedEvent[]};

let network: TestNetwork;
let home: TestServer;
let partner: TestServer;

beforeAll(async () => {
    network = await startTestNetwork();
    [home, partner] = await network.startFederatedServers();
});
afterAll(() => network.stop());

/** Makes `user` a member without any action in the app of `inviter`, as a dishonest server can. */
async function addMemberByServer(inviter: TestUser, roomId: string, user: TestUser): Promise<void> {
    await inviter.post(buildRoomPath(roomId, 'invite'), {user_id: user.userId});
    await user.post(buildRoomPath(roomId, 'join'));
}

function fetchGrants(user: TestUser, roomId: string) {
    return user.get(`${V3}/user/${user.userId}/rooms/${encodeURIComponent(roomId)}/account_data/${KEY_GRANTS_TYPE}`);
}

describe.each(['the same server', 'another server'])('a colleague on %s', (location) => {
    const getServer = () => (location === 'another server' ? partner : home);

    it('reads the history from before the invite, and sees who supplied it', async () => {
        const {app: ada, roomId} = await startAccountWithHistory(home);
        const ben = await startSignedInApp(getServer(), await getServer().createUser());

        unwrapResult(await inviteToRoom(ada.session, roomId, ben.userId));
        await expect.poll(() => ben.session.encryption.services.engine.call('listBundleOffers', null)).toHaveLength(1);
        await ada.goOffline();
        await ben.joinRoom(roomId);
        await openRoom(ben.session, roomId);

        await expect.poll(() => ben.readMessages(roomId)).toMatchObject([{content: {body: 'Minutes'}, keySupplier: {displayName: 'Ada'}}]);
    });

    it("who was invited before their first sign-in gets the history from the inviter's next device", async () => {
        const {user: adaUser, app: ada, roomId, recoveryKey} = await startAccountWithHistory(home);
        const benUser = await getServer().createUser();
        unwrapResult(await inviteToRoom(ada.session, roomId, benUser.userId));
        await deliverText(ada, roomId, 'Welcome');
        unwrapResult(await finishBackup(ada.session));
        unwrapResult(await signOut(ada.runtime));
        const ben = await startSignedInApp(getServer(), benUser);
        await ben.joinRoom(roomId);
        await openRoom(ben.session, roomId);
        const waitingMessage = {content: {reason: {kind: 'awaiting_person', person: {displayName: 'Ada'}}}};
        await expect.poll(() => ben.readMessages(roomId)).toMatchObject([waitingMessage, waitingMessage]);
        await ben.restart();

        await startRecoveredApp(home, adaUser, recoveryKey);

        await expect.poll(() => ben.readTexts(roomId)).toEqual(['Minutes', 'Welcome']);
    });

    it('whom only the server added reads what was sent to them before their first sign-in, and nothing earlier', async () => {
        const {user: adaUser, app: ada, roomId} = await startAccountWithHistory(home);
        const benUser = await getServer().createUser();
        await addMemberByServer(adaUser, roomId, benUser);
        await expect.poll(() => ada.readRoom(roomId)).toMatchObject({joinedMemberCount: 2});
        await deliverText(ada, roomId, 'Welcome');

        const ben = await startSignedInApp(getServer(), benUser);

        const ciphertexts = await fetchCiphertexts(adaUser, roomId);
        await expect.poll(() => decryptTexts(ben, ciphertexts)).toEqual(['Welcome']);
    });
});

describe('a bundle that a later one from the same person replaces before its import', () => {
    /** Uploads the keys of `ciphertexts` from `owner`, and offers them to `ben` from `sender`, whether or not it is verified. */
    async function offerKeys({owner, sender = owner, ben, ciphertexts}: KeyOffer): Promise<void> {
        const [{roomId}] = ciphertexts;
        const sessionIds = ciphertexts.map(({event}) => String(event.content.session_id));
        const delivery = {roomId, userId: ben.userId, isJoined: false, inviteGrantIds: [], sessionIds};
        const bundle = await owner.session.encryption.services.engine.call('buildBundle', delivery);
        const file = {...JSON.parse(bundle.encryptionInfo), url: await uploadBytes(owner.session.client, toByteArray(bundle.ciphertext))};

        const {engine, keyExchange, sender: requestSender} = sender.session.encryption.services;
        const {userId, deviceId} = ben.session.account;
        await keyExchange.prepareRecipients([userId]);
        const event = {type: 'm.room_key_bundle', content: {room_id: roomId, file}};
        const content = await engine.call('encryptDeviceEvent', {address: {userId, deviceId}, event});
        const path = `${V3}/sendToDevice/m.room.encrypted/${crypto.randomUUID()}`;
        await requestSender.sendRequest({method: 'PUT', path, body: {messages: {[userId]: {[deviceId]: content}}}});
    }

    /** "Minutes" and "Agenda" have a room key each. Ben is invited without a grant, so he gets only what a test offers. */
    async function inviteWithoutKeys() {
        const {user: adaUser, app: ada, roomId} = await startAccountWithHistory(home);
        await ada.session.encryption.discardRoomKey(roomId);
        await deliverText(ada, roomId, 'Agenda');
        const [minutes, agenda] = await fetchCiphertexts(adaUser, roomId);
        const ben = await startSignedInApp(home, await home.createUser());
        await adaUser.post(buildRoomPath(roomId, 'invite'), {user_id: ben.userId});
        return {adaUser, ada, ben, roomId, minutes, agenda};
    }

    async function joinAndImport(app: HeadlessApp, roomId: string): Promise<void> {
        await app.joinRoom(roomId);
        await app.session.recovery.finishBackup();
    }

    it('is still imported after a restart', async () => {
        const {ada, ben, roomId, minutes, agenda} = await inviteWithoutKeys();
        await offerKeys({owner: ada, ben, ciphertexts: [minutes]});
        await offerKeys({owner: ada, ben, ciphertexts: [agenda]});
        await expect.poll(() => ben.session.encryption.services.engine.call('listBundleOffers', null)).toHaveLength(1);
        await ben.restart();

        await ben.joinRoom(roomId);
        await openRoom(ben.session, roomId);

        await expect.poll(() => ben.readTexts(roomId)).toEqual(['Minutes', 'Agenda']);
    });

    it('has its keys passed on with the next invite', async () => {
        const {ada, ben, roomId, minutes, agenda} = await inviteWithoutKeys();
        await offerKeys({owner: ada, ben, ciphertexts: [minutes]});
        await offerKeys({owner: ada, ben, ciphertexts: [agenda]});
        await joinAndImport(ben, roomId);
        const cara = await startSignedInApp(home, await home.createUser());

        unwrapResult(await inviteToRoom(ben.session, roomId, cara.userId));
        await cara.joinRoom(roomId);

        await expect.poll(() => decryptTexts(cara, [minutes, agenda])).toEqual(['Minutes', 'Agenda']);
    });

    it('does not erase the supplier of a key that both bundles contain', async () => {
        const {ada, ben, roomId, minutes, agenda} = await inviteWithoutKeys();
        await offerKeys({owner: ada, ben, ciphertexts: [minutes, agenda]});
        await offerKeys({owner: ada, ben, ciphertexts: [agenda]});

        await joinAndImport(ben, roomId);

        expect(await ben.session.encryption.decryptEvents([agenda])).toMatchObject([{keySupplierId: ada.userId}]);
    });

    it('is ignored if an unverified device sent it', async () => {
        const {adaUser, ada, ben, roomId, minutes, agenda} = await inviteWithoutKeys();
        await offerKeys({owner: ada, sender: await startSignedInApp(home, adaUser), ben, ciphertexts: [minutes]});
        await offerKeys({owner: ada, ben, ciphertexts: [agenda]});

        await joinAndImport(ben, roomId);

        expect(await decryptTexts(ben, [minutes, agenda])).toEqual(['Agenda']);
    });
});

it('shares no history with a member whom the organisation invited in the name of the room admin', async () => {
    const {user: adaUser, app: ada, roomId} = await startAccountWithHistory(home);
    const ben = await startSignedInApp(home, await home.createUser({admin: true}));
    await home.services.roomAdministration.inviteMember({source: 'scim'}, {roomId, userId: ben.userId});
    await ben.joinRoom(roomId);
    await expect.poll(() => ada.readRoom(roomId)).toMatchObject({joinedMemberCount: 2});
    await deliverText(ada, roomId, 'Welcome');

    const ciphertexts = await fetchCiphertexts(adaUser, roomId);
    await expect.poll(() => decryptTexts(ben, ciphertexts)).toEqual(['Welcome']);
});

it('leaves out the keys of messages that were sent while history was not shared', async () => {
    const {user: adaUser, app: ada, roomId} = await startAccountWithHistory(home);
    await adaUser.put(buildRoomPath(roomId, 'state', 'm.room.history_visibility'), {history_visibility: 'joined'});
    await adaUser.put(buildRoomPath(roomId, 'state', 'm.room.name'), {name: 'Closed session'});
    await expect.poll(() => ada.readRoom(roomId)).toMatchObject({name: 'Closed session'});
    await deliverText(ada, roomId, 'Confidential');
    const ben = await startSignedInApp(home, await home.createUser());

    unwrapResult(await inviteToRoom(ada.session, roomId, ben.userId));
    await ben.joinRoom(roomId);

    const ciphertexts = await fetchCiphertexts(adaUser, roomId);
    await expect.poll(() => decryptTexts(ben, ciphertexts)).toEqual(['Minutes']);
});

it('sends no bundle to a changed identity until the inviter acknowledges it', async () => {
    const {app: ada, roomId} = await startAccountWithHistory(home);
    const {engine, keyExchange} = ada.session.encryption.services;
    const benUser = await home.createUser();
    await createExternalIdentity(benUser);
    await keyExchange.queryKeys([benUser.userId]);
    await createExternalIdentity(await home.logIn(benUser));
    await keyExchange.queryKeys([benUser.userId]);
    await engine.call('grantHistory', {roomId, userIds: [benUser.userId]});
    const room = {roomId, joinedUserIds: [benUser.userId], invitedUserIds: []};

    expect(await engine.call('planBundles', room)).toEqual([]);
    await ada.session.encryption.acknowledgeIdentityChange(benUser.userId);
    expect(await engine.call('planBundles', room)).toMatchObject([{userId: benUser.userId}]);
});

it('accepts published grants only as the account signed them, and only for their room', async () => {
    const {user, app, roomId, recoveryKey} = await startAccountWithHistory(home);
    const [benUser, eveUser] = await Promise.all([home.createUser(), home.createUser()]);
    const {engine} = (await startRecoveredApp(home, user, recoveryKey)).session.encryption.services;
    unwrapResult(await inviteToRoom(app.session, roomId, benUser.userId));
    unwrapResult(await finishBackup(app.session));
    const published = await fetchGrants(user, roomId);
    const forged = {...published, payload: published.payload.replace(benUser.userId, eveUser.userId).replace('"id":"', '"id":"forged')};

    expect(await engine.call('mergeGrants', {roomId: await app.createRoom(), published})).toEqual([]);
    expect(await engine.call('mergeGrants', {roomId, published: forged})).not.toContain(eveUser.userId);
    expect(await engine.call('mergeGrants', {roomId, published})).toEqual([benUser.userId]);
});
