import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {joinRoomByAddress} from '@actions/remote/rooms';
import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {getServerName} from '@chancery/protocol/identifiers';
import {readSendStatuses, startSignedInApp} from '@test/app/app_fixture';
import {unwrapResult} from '@test/app/results';
import {createCrossSignedAccount} from '@test/federation/cross_signed_account';
import {runDisconnected, setAllowList, startTestNetwork, type TestNetwork} from '@test/federation/network';
import {readSdkTexts, startSdkClient} from '@test/matrix_js_sdk/sdk_client';
import {changeMembership, createRoom, getState} from '@test/rooms/room_requests';
import {dumpDatabase, finishRestoreAndStart, restoreDump} from '@test/server/backups';
import {V3} from '@test/server/http_client';
import {generateName} from '@test/server/names';
import {publishDeviceKeys, publishIdentity, queryKeys} from '@test/server/test_keys';

import {readCertificateSettings, readSetting, registerSynapseUser} from './synapse.ts';

import type {HeadlessApp} from '@test/app/headless_app';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

type HostName = 'Chancery' | 'Synapse';

const HOST_NAMES: HostName[] = ['Chancery', 'Synapse'];
const ENCRYPTION_EVENT = {type: EventType.Encryption, state_key: '', content: {algorithm: MEGOLM_ALGORITHM}};

let network: TestNetwork;
let server: TestServer;

beforeAll(async () => {
    network = await startTestNetwork(readCertificateSettings());
    server = await network.startServer();
    await setAllowList(server, [{serverName: getServerName((await registerSynapseUser()).userId)}]);
});
afterAll(() => network.stop());

/** `app`, a device of `appUser`, and matrix-js-sdk on Synapse each send one message and read the other's. */
async function startConversation(app: HeadlessApp, appUser: TestUser, hostName: HostName = 'Chancery', versionId = '12') {
    const sdkUser = await registerSynapseUser();
    const sdk = await startSdkClient(readSetting('SYNAPSE_URL'), sdkUser);
    const [host, guest] = hostName === 'Chancery' ? [appUser, sdkUser] : [sdkUser, appUser];
    const roomId = await createRoom(host, [], {room_version: versionId, initial_state: [ENCRYPTION_EVENT], invite: [guest.userId]});
    await (hostName === 'Chancery' ? sdk : app).joinRoom(roomId);
    await expect.poll(() => sdk.getRoom(roomId)?.getJoinedMemberCount()).toBe(2);
    await expect.poll(() => app.readRoom(roomId)).toMatchObject({joinedMemberCount: 2});

    await app.sendText(roomId, 'question');
    await expect.poll(() => readSdkTexts(sdk, roomId)).toEqual(['question']);
    await sdk.sendTextMessage(roomId, 'answer');
    await expect.poll(() => app.readTexts(roomId)).toEqual(['question', 'answer']);
    return {sdk, roomId};
}

describe('the app on Chancery and matrix-js-sdk on Synapse', () => {
    describe.each(HOST_NAMES)('in a room created on %s', (hostName) => {
        it.each(['10', '11', '12'])("read each other's encrypted messages in room version %s", async (versionId) => {
            const user = await server.createUser();
            const app = await startSignedInApp(server, user);

            const {roomId} = await startConversation(app, user, hostName, versionId);

            await expect.poll(() => app.readMessages(roomId)).toMatchObject([{}, {senderTrust: 'cross_signed', isUnencrypted: false}]);
        });
    });

    it('exchange messages with a device that was added later', async () => {
        const {user, startDevice} = await createCrossSignedAccount(server);
        const {sdk, roomId} = await startConversation(await startDevice(), user);
        const tablet = await startDevice();
        const {userId, deviceId} = tablet.session.account;
        await tablet.sendText(roomId, 'new tablet');
        await expect.poll(() => readSdkTexts(sdk, roomId)).toContain('new tablet');
        await expect.poll(() => sdk.getCrypto().getDeviceVerificationStatus(userId, deviceId)).toMatchObject({signedByOwner: true});

        await sdk.sendTextMessage(roomId, 'welcome');

        await expect.poll(() => tablet.readTexts(roomId)).toContain('welcome');
    });

    it('read the messages that both sent under new room keys while the link was cut', async () => {
        const user = await server.createUser();
        const app = await startSignedInApp(server, user);
        const {sdk, roomId} = await startConversation(app, user);
        await Promise.all([app.session.encryption.discardRoomKey(roomId), sdk.getCrypto().forceDiscardSession(roomId)]);

        await runDisconnected(server, async () => {
            app.session.syncManager.ensureConnected();
            await Promise.all([app.sendText(roomId, 'from Chancery'), sdk.sendTextMessage(roomId, 'from Synapse')]);
            await expect.poll(async () => (await readSendStatuses(app, roomId))[2]).toEqual({state: 'sent'});
        });
        app.session.syncManager.ensureConnected();

        const expectedTexts = ['answer', 'from Chancery', 'from Synapse', 'question'];
        await expect.poll(async () => (await app.readTexts(roomId)).sort()).toEqual(expectedTexts);
        await expect.poll(async () => (await readSdkTexts(sdk, roomId)).sort()).toEqual(expectedTexts);
    });
});

it('the app joins a Synapse room by its alias', async () => {
    const [app, host] = await Promise.all([startSignedInApp(server, await server.createUser()), registerSynapseUser()]);
    const aliasName = generateName('tender');
    const roomId = await createRoom(host, [], {preset: 'public_chat', room_alias_name: aliasName});

    unwrapResult(await joinRoomByAddress(app.session, `#${aliasName}:${getServerName(host.userId)}`));

    expect(await app.readRoom(roomId)).toMatchObject({membership: 'join', hasExternalMembers: true});
});

describe.each(HOST_NAMES)("%s's cache of a remote device list", (hostName) => {
    async function startCachedList() {
        const users = await Promise.all([server.createUser(), registerSynapseUser()]);
        const [reader, owner] = hostName === 'Chancery' ? users : users.reverse();
        const {deviceKeys} = await publishDeviceKeys(owner);
        const roomId = await createRoom(reader, [owner], {initial_state: [ENCRYPTION_EVENT]});
        const readDevices = async () => Object.values((await queryKeys(reader, owner)).device_keys[owner.userId] ?? {});
        await expect.poll(readDevices).toMatchObject([deviceKeys]);
        return {reader, owner, roomId, readDevices};
    }

    it('follows a changed and then a deleted device', async () => {
        const {owner, readDevices} = await startCachedList();

        const {deviceKeys} = await publishDeviceKeys(owner);
        await expect.poll(readDevices).toMatchObject([deviceKeys]);

        await owner.post(`${V3}/logout`, {});
        await expect.poll(readDevices).toEqual([]);
    });

    it('follows a new identity', async () => {
        const {reader, owner} = await startCachedList();

        const {body} = await publishIdentity(owner);

        await expect.poll(() => queryKeys(reader, owner)).toMatchObject({
            master_keys: {[owner.userId]: body.master_key},
            self_signing_keys: {[owner.userId]: body.self_signing_key},
        });
    });

    it('follows a change made while no room was shared', async () => {
        const {reader, owner, roomId, readDevices} = await startCachedList();
        await changeMembership(owner, roomId, 'leave');
        await expect.poll(() => getState(reader, roomId, EventType.Member, owner.userId)).toMatchObject({membership: 'leave'});

        const {deviceKeys} = await publishDeviceKeys(owner);
        await createRoom(reader, [owner]);

        await expect.poll(readDevices).toMatchObject([deviceKeys]);
    });
});

describe('after Chancery is restored from a backup, Synapse', () => {
    it('exchanges encrypted messages and returns the lost ones', async () => {
        const user = await server.createUser();
        const app = await startSignedInApp(server, user);
        const {sdk, roomId} = await startConversation(app, user);
        const dump = await dumpDatabase(server);
        await app.sendText(roomId, 'lost');
        await expect.poll(() => readSdkTexts(sdk, roomId)).toContain('lost');
        await app.goOffline();
        await restoreDump(server, dump);
        await finishRestoreAndStart(server);
        await app.goOnline();

        await app.sendText(roomId, 'restored');
        await expect.poll(() => readSdkTexts(sdk, roomId)).toContain('restored');
        await sdk.sendTextMessage(roomId, 'welcome');

        await expect.poll(() => app.readTexts(roomId)).toEqual(expect.arrayContaining(['lost', 'welcome']));
    });

    it('forgets a device from after the backup', async () => {
        const [user, synapseUser] = await Promise.all([server.createUser(), registerSynapseUser()]);
        const listDeviceIds = async () => Object.keys((await queryKeys(synapseUser, user)).device_keys[user.userId] ?? {});
        await publishDeviceKeys(user);
        await changeMembership(synapseUser, await createRoom(user, [], {invite: [synapseUser.userId]}), 'join');
        const dump = await dumpDatabase(server);
        await publishDeviceKeys(await server.logIn(user));
        await expect.poll(listDeviceIds).toHaveLength(2);

        await restoreDump(server, dump);
        await finishRestoreAndStart(server);

        await expect.poll(listDeviceIds).toEqual([user.deviceId]);
    });
});
