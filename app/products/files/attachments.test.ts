import {randomBytes} from 'node:crypto';
import {once} from 'node:events';

import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';

import {redactMessage} from '@actions/local/message_changes';
import {deleteUnsentMessage, retryMessage} from '@actions/local/messages';
import {changeProfileAvatar, changeRoomAvatar} from '@files/actions/avatars';
import {openMedia} from '@files/actions/download';
import {sendFile} from '@files/actions/send_file';
import {readSendStatuses, startAppConversation, startSignedInApp} from '@test/app/app_fixture';
import {unwrapResult} from '@test/app/results';
import {createPickedFile, queueFile, readMedia, waitForAttachments} from '@test/files/attachments';
import {createRotatedPhoto, inspectPhoto} from '@test/files/photo';
import {createImage} from '@test/media/images';
import {computeDigest, downloadFile, uploadFile} from '@test/media/media_requests';
import {startTestServer, type TestServer} from '@test/server/test_server';

import type {CreateRoomBody} from '@chancery/protocol/room_api';
import type {Fetch} from '@typings/runtime';

const UPLOAD_LIMIT = 3_000_000;
const REPORT = {bytes: Buffer.from('Quarterly figures')};

let server: TestServer;

beforeAll(async () => {
    vi.spyOn(console, 'warn').mockReturnValue();
    server = await startTestServer({environment: {CHANCERY_MAX_UPLOAD_BYTES: String(UPLOAD_LIMIT)}});
});
afterAll(() => server.stop());

/** `postUpload` receives the device's uploads, and passes them on to the server unless a test replaces it. */
async function startSender(roomBody?: CreateRoomBody) {
    const postUpload = vi.fn<Fetch>(fetch);
    const user = await server.createUser();
    const routeRequest: Fetch = (url, options) => (url.endsWith('/media') ? postUpload : fetch)(url, options);
    const app = await startSignedInApp(server, user, {fetch: routeRequest});
    const listQueuedFiles = () => app.session.files.storage.listFileNames('uploads');
    return {app, user, postUpload, listQueuedFiles, roomId: await app.createRoom(roomBody)};
}

async function startStalledUpload() {
    const fixture = await startSender();
    fixture.postUpload.mockImplementationOnce(async (_url, {signal}) => {
        await once(signal, 'abort');
        throw signal.reason;
    });
    const txnId = await queueFile(fixture.app, fixture.roomId, REPORT);
    await expect.poll(() => fixture.postUpload.mock.calls).toHaveLength(1);
    return {...fixture, txnId, uploadSignal: fixture.postUpload.mock.calls[0][1].signal};
}

describe('in an encrypted room', () => {
    test('several files arrive in order, byte for byte and under their names', async () => {
        const {ada, ben, roomId} = await startAppConversation(server);
        const files = [
            {name: 'ميزانية ٢٠٢٧.pdf', bytes: randomBytes(UPLOAD_LIMIT)},
            {name: '議事録\u3000📎.txt', bytes: Buffer.alloc(0)},
            {name: 'Отчёт #1 100%.bin', bytes: randomBytes(1)},
        ];

        for (const file of files) {
            await queueFile(ada, roomId, file);
        }

        const attachments = await waitForAttachments(ben, roomId, files.length);
        const received = attachments.map(async ({name, source}) => [name, computeDigest(await readMedia(ben, source))]);
        expect(await Promise.all(received)).toEqual(files.map(({name, bytes}) => [name, computeDigest(bytes)]));
    });

    test('a redaction deletes a picture and its thumbnail from the caches of sender and recipient', async () => {
        const {ada, ben, roomId} = await startAppConversation(server);
        const countCachedFiles = () => Promise.all([ada, ben].map(async ({session}) => (
            (await session.files.storage.listFileNames('cache')).length
        )));
        const picture = {name: 'plan.png', mimeType: 'image/png', bytes: await createImage(8, 8).png().toBuffer()};
        const txnId = await queueFile(ada, roomId, picture);
        const [{source, thumbnail}] = await waitForAttachments(ben, roomId);
        await Promise.all([readMedia(ben, source), readMedia(ben, thumbnail)]);
        expect(await countCachedFiles()).toEqual([2, 2]);

        unwrapResult(await redactMessage(ada.session, roomId, txnId));

        await expect.poll(countCachedFiles).toEqual([0, 0]);
    });

    test('the server learns neither the content nor the type of a picture and its thumbnail', async () => {
        const {app, user, roomId} = await startSender();

        await queueFile(app, roomId, {name: 'plan.png', mimeType: 'image/png', bytes: await createImage(8, 8).png().toBuffer()});

        const [{source, thumbnail}] = await waitForAttachments(app, roomId);
        for (const {url} of [source, thumbnail]) {
            const {bytes, headers} = await downloadFile(user, url);
            expect([bytes.includes('IHDR'), headers['content-type']]).toEqual([false, 'application/octet-stream']);
        }
    });

    test('a download with a wrong hash is refused and leaves no file, although its URI is cached', async () => {
        const {app, roomId} = await startSender();
        await queueFile(app, roomId, REPORT);
        const [{source}] = await waitForAttachments(app, roomId);
        const cachedNames = await app.session.files.storage.listFileNames('cache');

        const {error} = await openMedia(app.session, {...source, fileKey: {...source.fileKey, sha256: 'A'.repeat(43)}});

        expect(error.code).toBe('file_corrupted');
        expect(await app.session.files.storage.listFileNames('cache')).toEqual(cachedNames);
    });
});

test('a file in an unencrypted room is uploaded as it is', async () => {
    const {app, user, roomId} = await startSender({name: 'Notices', visibility: 'public', encrypted: false});

    await queueFile(app, roomId, REPORT);

    const [{source}] = await waitForAttachments(app, roomId);
    expect((await downloadFile(user, source.url)).bytes).toEqual(REPORT.bytes);
});

test('a file one byte over the limit is refused without being stored', async () => {
    const {app, roomId, listQueuedFiles} = await startSender();

    const {error} = await sendFile(app.session, roomId, await createPickedFile(app, {bytes: Buffer.alloc(UPLOAD_LIMIT + 1)}));

    expect(error).toMatchObject({code: 'file_too_large', size: UPLOAD_LIMIT + 1, limit: UPLOAD_LIMIT});
    expect(await listQueuedFiles()).toEqual([]);
});

test('a file that is cancelled while it is being copied is not queued', async () => {
    const {app, roomId, listQueuedFiles} = await startSender();

    const {error} = await sendFile(app.session, roomId, await createPickedFile(app, REPORT), {signal: AbortSignal.abort()});

    expect([error.code, await app.readMessages(roomId), await listQueuedFiles()]).toEqual(['cancelled', [], []]);
});

test('a download stops at the size limit of its source', async () => {
    const {app, user} = await startSender();
    const source = {url: await uploadFile(user, REPORT.bytes), mimeType: 'image/png'};

    const {error} = await openMedia(app.session, {...source, maxBytes: REPORT.bytes.length - 1});

    expect(error.code).toBe('file_too_large');
    expect(await readMedia(app, {...source, maxBytes: REPORT.bytes.length})).toEqual(REPORT.bytes);
});

test('a picture that cannot be decoded is refused, so that its metadata does not leave unasked', async () => {
    const {app, roomId} = await startSender();

    const {error} = await sendFile(app.session, roomId, await createPickedFile(app, {...REPORT, mimeType: 'image/heic'}));

    expect(error.code).toBe('image_unreadable');
});

test('a picture that is sent as a file is unchanged', async () => {
    const {app, roomId} = await startSender();
    const bytes = await createRotatedPhoto();

    await queueFile(app, roomId, {name: 'site.jpg', mimeType: 'image/jpeg', bytes}, {asFile: true});

    const [{kind, source}] = await waitForAttachments(app, roomId);
    expect([kind, computeDigest(await readMedia(app, source))]).toEqual(['file', computeDigest(bytes)]);
});

describe('an upload in progress', () => {
    test('does not delay a later text', async () => {
        const {app, roomId} = await startStalledUpload();

        await app.sendText(roomId, 'See the report');

        await expect.poll(() => readSendStatuses(app, roomId)).toMatchObject([{state: 'sent'}, {state: 'queued'}]);
    });

    test('is aborted and its files are deleted when its message is deleted', async () => {
        const {app, roomId, txnId, uploadSignal, listQueuedFiles} = await startStalledUpload();

        unwrapResult(await deleteUnsentMessage(app.session, roomId, txnId));

        await expect.poll(listQueuedFiles).toEqual([]);
        expect(uploadSignal.aborted).toBe(true);
    });

    test('is repeated after a kill, and leaves no queued file', async () => {
        const {app, roomId, listQueuedFiles} = await startStalledUpload();

        await app.restart();

        const [{source}] = await waitForAttachments(app, roomId);
        expect(await readMedia(app, source)).toEqual(REPORT.bytes);
        await expect.poll(listQueuedFiles).toEqual([]);
    });
});

test('an upload that breaks three times fails without blocking the room, and goes on Retry', async () => {
    const {app, roomId, postUpload} = await startSender();
    postUpload.mockRejectedValue(new TypeError('Connection reset'));
    const txnId = await queueFile(app, roomId, REPORT);
    await expect.poll(() => readSendStatuses(app, roomId)).toEqual([{state: 'failed', errorCode: 'upload_interrupted'}]);
    await app.sendText(roomId, 'See the report');
    await expect.poll(() => readSendStatuses(app, roomId)).toMatchObject([{state: 'sent'}, {state: 'failed'}]);

    postUpload.mockImplementation(fetch);
    unwrapResult(await retryMessage(app.session, roomId, txnId));

    expect(await waitForAttachments(app, roomId)).toMatchObject([{name: 'report.pdf'}]);
});

test('a file can reply to a message that is sent during its upload', async () => {
    const {app, roomId} = await startSender();
    await app.goOffline();
    await app.sendText(roomId, 'Any figures?');
    const [quotedMessage] = await app.readMessages(roomId);
    await queueFile(app, roomId, REPORT, {quotedMessage});

    await app.goOnline();

    await expect.poll(async () => (await app.readMessages(roomId))[1]).toMatchObject({
        sendStatus: {state: 'sent'},
        quote: {message: {content: {body: 'Any figures?'}}},
    });
});

test('a sent file opens offline after a restart', async () => {
    const {app, roomId} = await startSender();
    await queueFile(app, roomId, REPORT);
    const [{source}] = await waitForAttachments(app, roomId);

    await app.goOffline();
    await app.restart();

    expect(await readMedia(app, source)).toEqual(REPORT.bytes);
});

test('signing out deletes cached and queued files', async () => {
    const {app, roomId} = await startSender();
    const {storage} = app.session.files;
    const listFiles = async () => [...await storage.listFileNames('cache'), ...await storage.listFileNames('uploads')];
    await queueFile(app, roomId, REPORT);
    await waitForAttachments(app, roomId);
    await app.goOffline();
    await queueFile(app, roomId, REPORT);
    await expect.poll(listFiles).toHaveLength(2);

    await app.runtime.sessionManager.signOut();

    expect(await listFiles()).toEqual([]);
});

test("a chat without a name has the other person's avatar until it gets its own", async () => {
    const [ada, ben] = await Promise.all([1, 2].map(async () => startSignedInApp(server, await server.createUser())));
    const roomId = await ada.createRoom({invitees: [ben.userId]});
    await ben.joinRoom(roomId);
    const readAvatarUrl = async () => (await ben.readRoom(roomId)).avatarUrl;
    const picture = await createPickedFile(ada, {mimeType: 'image/jpeg', bytes: await createRotatedPhoto()});
    unwrapResult(await changeProfileAvatar(ada.session, picture));
    await expect.poll(readAvatarUrl).toBeDefined();
    const profileAvatarUrl = await readAvatarUrl();

    unwrapResult(await changeRoomAvatar(ada.session, roomId, picture));

    await expect.poll(readAvatarUrl).not.toBe(profileAvatarUrl);
    expect(await inspectPhoto(await readMedia(ben, {url: await readAvatarUrl(), mimeType: 'image/jpeg'}))).toMatchObject({height: 768});
});
