import {afterAll, beforeAll, describe, expect, it, vi} from 'vitest';

import {LoginTokens} from '#sign_in/login_tokens';
import {openRoom} from '@actions/local/timeline';
import {joinRoomByAddress} from '@actions/remote/rooms';
import {getServerName} from '@chancery/protocol/identifiers';
import {finishBackup} from '@encryption/recovery/actions';
import {startSignedInApp} from '@test/app/app_fixture';
import {startHeadlessApp, type HeadlessApp} from '@test/app/headless_app';
import {unwrapResult} from '@test/app/results';
import {startTestNetwork} from '@test/federation/network';
import {queueFile, readMedia, waitForAttachments} from '@test/files/attachments';
import {downloadFile, uploadFile} from '@test/media/media_requests';
import {setUpRecoveryKey, startRecoveredApp} from '@test/recovery/fixture';
import {SLIDING_SYNC_PATH} from '@test/rooms/sliding_sync';
import {dumpDatabase, finishRestoreAndStart, restoreDump} from '@test/server/backups';
import {matchError, V3} from '@test/server/http_client';
import {claimKey, queryKeys} from '@test/server/test_keys';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

const FILE_BYTES = Buffer.from('The minutes of the finance committee');

/** For `vi.waitFor`, which unlike `expect.poll` works in a hook. */
const WAIT_OPTIONS = {interval: 20, timeout: 30_000};

const resources = new AsyncDisposableStack();
let organisation: Awaited<ReturnType<typeof setUpOrganisation>>;
let lost: Awaited<ReturnType<typeof workAfterBackup>>;
let earlyStartError: unknown;
let firstClaimedKey: unknown;

async function startApp(server: TestServer, user: TestUser): Promise<HeadlessApp> {
    const app = await startHeadlessApp();
    resources.defer(() => app.dispose());
    await app.signIn(server.url, user);
    return app;
}

async function createSharedRoom(creator: HeadlessApp, invitee: HeadlessApp): Promise<string> {
    const roomId = await creator.createRoom({invitees: [invitee.userId]});
    await invitee.joinRoom(roomId);
    await vi.waitFor(async () => expect(await creator.readRoom(roomId)).toMatchObject({joinedMemberCount: 2}), WAIT_OPTIONS);
    return roomId;
}

async function expectText(app: HeadlessApp, roomId: string, text: string): Promise<void> {
    await vi.waitFor(async () => expect(await app.readTexts(roomId)).toContain(text), WAIT_OPTIONS);
}

async function transmitText(sender: HeadlessApp, recipient: HeadlessApp, roomId: string, text: string): Promise<void> {
    await sender.sendText(roomId, text);
    await expectText(recipient, roomId, text);
}

async function claimPreKey(claimant: TestUser, app: HeadlessApp): Promise<unknown> {
    return Object.values(await claimKey(claimant, app.session.account))[0];
}

async function listDeviceIds(requester: TestUser, owner: HeadlessApp): Promise<string[]> {
    return Object.keys((await queryKeys(requester, owner)).device_keys[owner.userId]);
}

/** Ada shares one room with her colleague Ben, and one with Priya of another organisation. */
async function setUpOrganisation() {
    const network = await startTestNetwork();
    resources.defer(() => network.stop());
    const [home, partner] = await network.startFederatedServers();
    const [adaUser, benUser, priyaUser] = await Promise.all([home.createUser({admin: true}), home.createUser(), partner.createUser()]);
    const [ada, ben, priya] = await Promise.all([startApp(home, adaUser), startApp(home, benUser), startApp(partner, priyaUser)]);
    const recoveryKey = await setUpRecoveryKey(ada);
    const [localRoomId, federatedRoomId] = await Promise.all([createSharedRoom(ada, ben), createSharedRoom(ada, priya)]);

    await queueFile(ben, localRoomId, {bytes: FILE_BYTES});
    await waitForAttachments(ada, localRoomId);
    await transmitText(ben, ada, localRoomId, 'local, in the backup');
    await transmitText(priya, ada, federatedRoomId, 'federated, in the backup');
    unwrapResult(await finishBackup(ada.session));
    const remoteFileUri = await uploadFile(priyaUser, FILE_BYTES);
    await downloadFile(adaUser, remoteFileUri);
    const loginToken = await new LoginTokens(home.services).issueToken(ada.userId);
    return {home, adaUser, priyaUser, ada, ben, priya, recoveryKey, remoteFileUri, loginToken, localRoomId, federatedRoomId};
}

async function workAfterBackup() {
    const {home, adaUser, priyaUser, ada, ben, priya, loginToken, localRoomId, federatedRoomId} = organisation;
    await transmitText(ada, ben, localRoomId, 'local, lost');
    await transmitText(ada, priya, federatedRoomId, 'ours, held by the partner');
    await transmitText(priya, ada, federatedRoomId, 'theirs, held by the partner');
    unwrapResult(await finishBackup(ada.session));
    await home.post(`${V3}/login`, {type: 'm.login.token', token: loginToken});

    const tablet = await startApp(home, adaUser);
    await vi.waitFor(async () => expect(await listDeviceIds(priyaUser, ada)).toHaveLength(2), WAIT_OPTIONS);
    const {pos} = await adaUser.post(SLIDING_SYNC_PATH, {});
    return {tablet, pos, partnerRoomId: await createSharedRoom(priya, ada)};
}

afterAll(() => resources.disposeAsync());

beforeAll(async () => {
    organisation = await setUpOrganisation();
    const {home, adaUser, ada, ben, localRoomId} = organisation;
    await adaUser.post(SLIDING_SYNC_PATH, {});
    const dump = await dumpDatabase(home);
    lost = await workAfterBackup();
    await Promise.all([ada.goOffline(), ben.goOffline(), lost.tablet.goOffline()]);
    await ben.sendText(localRoomId, 'queued');

    await restoreDump(home, dump);
    earlyStartError = await home.start().catch((error: unknown) => error);
    await finishRestoreAndStart(home);
    firstClaimedKey = await claimPreKey(adaUser, ben);

    // Only the epoch tells a device about the restore once the stream has passed the position of its token again.
    await home.services.stream.write(async (transaction) => Array.from({length: 1_000}, () => transaction.allocatePosition()));
    lost.tablet.network.goOnline();
    await Promise.all([ada.goOnline(), ben.goOnline()]);
});

describe('the restored server', () => {
    it('refuses to start before finish-restore', () => {
        expect(earlyStartError).toMatchObject({message: expect.stringContaining('npm run admin -- finish-restore')});
    });

    it('records the restore in the audit log', async () => {
        const {items} = await organisation.adaUser.get('/admin/audit');

        expect(items).toMatchObject([{action: 'backup_restored', source: 'command_line'}]);
    });

    it('hands out only the fallback key of a device that has not synced', () => {
        expect(firstClaimedKey).toMatchObject({fallback: true});
    });

    it('hands out new one-time keys once the device has synced', async () => {
        await expect.poll(() => claimPreKey(organisation.adaUser, organisation.ben)).not.toHaveProperty('fallback');
    });

    it('refuses a login token that was used after the backup', async () => {
        const {home, loginToken} = organisation;

        expect(await home.request('POST', `${V3}/login`, {body: {type: 'm.login.token', token: loginToken}})).toMatchObject({status: 403});
    });

    it('fetches a remote file again instead of trusting its cache', async () => {
        const {home, adaUser, remoteFileUri} = organisation;

        expect(await home.services.database.query('SELECT FROM media WHERE cache_access_ts IS NOT NULL')).toEqual([]);
        expect((await downloadFile(adaUser, remoteFileUri)).bytes).toEqual(FILE_BYTES);
    });

    it('ends a sliding sync connection', async () => {
        const response = await organisation.adaUser.request('POST', SLIDING_SYNC_PATH, {body: {}, query: {pos: lost.pos}});

        expect(response).toMatchObject(matchError(400, 'M_UNKNOWN_POS'));
    });
});

describe('a device from before the backup', () => {
    it('shows the restored and the queued messages, and not the lost ones', async () => {
        const {ada, ben, localRoomId} = organisation;

        await expect.poll(() => ada.readTexts(localRoomId)).toEqual([expect.anything(), 'local, in the backup', 'queued']);
        await expect.poll(() => ben.readTexts(localRoomId)).toEqual([expect.anything(), 'local, in the backup', 'queued']);
    });

    it('downloads a restored file', async () => {
        const [attachment] = await waitForAttachments(organisation.ada, organisation.localRoomId);

        expect(await readMedia(organisation.ada, attachment.source)).toEqual(FILE_BYTES);
    });

    it('exchanges encrypted messages with a colleague', async () => {
        const {ada, ben, localRoomId} = organisation;

        await transmitText(ada, ben, localRoomId, 'question');
        await transmitText(ben, ada, localRoomId, 'answer');
    });

    it('reads a first message from a new account', async () => {
        const {home, ben} = organisation;
        const newcomer = await startSignedInApp(home, await home.createUser());

        await transmitText(newcomer, ben, await createSharedRoom(newcomer, ben), 'hello');
    });
});

describe('a partner', () => {
    beforeAll(async () => {
        const {ada, priya, federatedRoomId} = organisation;
        await Promise.all([ada.sendText(federatedRoomId, 'ours, new'), priya.sendText(federatedRoomId, 'theirs, new')]);
    });

    it('exchanges encrypted messages in both directions', async () => {
        const {ada, priya, federatedRoomId} = organisation;

        await expectText(priya, federatedRoomId, 'ours, new');
        await expectText(ada, federatedRoomId, 'theirs, new');
    });

    it.each(['ours, held by the partner', 'theirs, held by the partner'])('returns the message "%s"', async (text) => {
        await expectText(organisation.ada, organisation.federatedRoomId, text);
    });

    it('forgets a device from after the backup', async () => {
        const {priyaUser, ada} = organisation;

        await expect.poll(() => listDeviceIds(priyaUser, ada)).toEqual([ada.session.account.deviceId]);
    });

    it('admits a member again who joined its private room after the backup', async () => {
        const {ada, priya} = organisation;
        const serverName = getServerName(priya.userId);

        unwrapResult(await joinRoomByAddress(ada.session, `https://matrix.to/#/${lost.partnerRoomId}?via=${serverName}`));

        await transmitText(priya, ada, lost.partnerRoomId, 'welcome back');
    });
});

it('a device from after the backup is signed out', async () => {
    await expect.poll(() => lost.tablet.state.status).toBe('sign_in');
});

describe('a new device with the recovery key', () => {
    async function startNewDevice(roomId: string): Promise<HeadlessApp> {
        const app = await startRecoveredApp(organisation.home, organisation.adaUser, organisation.recoveryKey);
        await openRoom(app.session, roomId);
        return app;
    }

    it('reads the restored messages and files', async () => {
        const {localRoomId} = organisation;
        const laptop = await startNewDevice(localRoomId);

        await expectText(laptop, localRoomId, 'local, in the backup');
        const [attachment] = await waitForAttachments(laptop, localRoomId);
        expect(await readMedia(laptop, attachment.source)).toEqual(FILE_BYTES);
    });

    it('reads a returned message whose key the backup had lost', async () => {
        const {priya, federatedRoomId} = organisation;
        await priya.sendText(federatedRoomId, 'any later message');

        await expectText(await startNewDevice(federatedRoomId), federatedRoomId, 'ours, held by the partner');
    });
});
