import {readFile} from 'node:fs/promises';

import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';

import {startCall} from '@calls/actions';
import {startAppConversation, startSignedInApp} from '@test/app/app_fixture';
import {unwrapResult} from '@test/app/results';
import {readMedia} from '@test/files/attachments';
import {startSdkConversation} from '@test/matrix_js_sdk/sdk_client';
import {uploadFile} from '@test/media/media_requests';
import {startTestServer, type TestServer} from '@test/server/test_server';
import {buildOggOpusStream} from '@test/voice/audio_files';
import {AppError} from '@utils/errors';

import {discardVoiceDraft, recordVoiceDraft, sendVoiceDraft} from './actions/drafts';
import {createDraftTrack, createMessageTrack} from './actions/tracks';
import {buildWavHeader, BYTES_PER_SECOND} from './utils/wav';

import type {HeadlessApp} from '@test/app/headless_app';

const UPLOAD_LIMIT = 10 * BYTES_PER_SECOND;
const ROOM_ID = '!drafts:example.org';

let server: TestServer;

beforeAll(async () => {
    vi.spyOn(console, 'warn').mockReturnValue();
    server = await startTestServer({environment: {CHANCERY_MAX_UPLOAD_BYTES: String(UPLOAD_LIMIT)}});
});
afterAll(() => server.stop());

async function startApp(): Promise<HeadlessApp> {
    return startSignedInApp(server, await server.createUser());
}

async function startRecording(app: HeadlessApp, seconds: number, roomId = ROOM_ID) {
    const result = recordVoiceDraft(app.session, roomId);
    await expect.poll(() => app.voice.capture).toBeDefined();
    app.voice.deliverTone(seconds);
    return {result};
}

async function recordDraft(app: HeadlessApp, seconds: number, roomId = ROOM_ID) {
    await startRecording(app, seconds, roomId);
    await app.session.voice.recording.stopRecording();
    return getDraft(app, roomId);
}

function getDraft(app: HeadlessApp, roomId = ROOM_ID) {
    return app.session.voice.recording.getDraft(roomId);
}

async function readStoredSeconds({session: {files: {storage}}}: HeadlessApp): Promise<number[]> {
    const names = await storage.listFileNames('recordings');
    return Promise.all(names.map(async (name) => (await storage.openFile({directory: 'recordings', name}, '')).size / BYTES_PER_SECOND));
}

describe('recording', () => {
    test('stops at 30:00 and keeps everything', async () => {
        const app = await startApp();
        const {result} = await startRecording(app, 0.5);

        app.voice.deliverTone(1_810);
        await result;

        expect(getDraft(app)).toMatchObject({durationMs: 1_800_000, stopReason: 'limit_reached'});
        expect(await readStoredSeconds(app)).toEqual([1_800]);
    });

    test('offers a draft after a kill at minute 10', async () => {
        const app = await startApp();
        await startRecording(app, 600);
        await expect.poll(() => readStoredSeconds(app)).toEqual([600]);

        await app.restart();

        await expect.poll(() => getDraft(app)).toMatchObject({durationMs: 600_000, stopReason: 'interrupted'});
        expect(getDraft(app).waveform).toContain(1_024);
    });

    test('keeps a finished draft across a restart', async () => {
        const app = await startApp();
        const draft = await recordDraft(app, 1.5);

        await app.restart();

        await expect.poll(() => getDraft(app)).toEqual({...draft, durationMs: 1_500, stopReason: 'requested'});
    });

    test('keeps a draft when the microphone is disconnected', async () => {
        const app = await startApp();
        const {result} = await startRecording(app, 2);

        app.voice.capture.disconnect();
        await result;

        expect(getDraft(app)).toMatchObject({durationMs: 2_000, stopReason: 'interrupted'});
    });

    test('keeps what was stored before the storage became full', async () => {
        const app = await startApp();
        const {result} = await startRecording(app, 2);
        await expect.poll(() => readStoredSeconds(app)).toEqual([2]);
        app.session.files.storage.appendBytes = () => Promise.reject(new AppError('storage_full', 'No quota'));

        app.voice.deliverTone(3);
        await result;

        expect(getDraft(app)).toMatchObject({durationMs: 2_000, stopReason: 'storage_full'});
    });

    test('reports a microphone that does not start', async () => {
        const app = await startApp();
        const {result} = await startRecording(app, 0);

        app.voice.capture.fail(new Error('Device in use'));

        expect((await result).error.code).toBe('recording_failed');
    });

    test('keeps nothing of an accidental touch', async () => {
        const app = await startApp();

        expect(await recordDraft(app, 0.25)).toBeUndefined();
        expect(await readStoredSeconds(app)).toEqual([]);
    });

    test('keeps nothing of a discarded recording', async () => {
        const app = await startApp();
        await startRecording(app, 2);

        unwrapResult(await discardVoiceDraft(app.session, ROOM_ID));

        expect([app.voice.capture, getDraft(app), await readStoredSeconds(app)]).toEqual([undefined, undefined, []]);
    });

    test('yields the microphone to a call', async () => {
        const {ada, roomId} = await startAppConversation(server);
        const {result} = await startRecording(ada, 2);

        unwrapResult(await startCall(ada.session, roomId, 'voice'));
        await result;

        expect(getDraft(ada).durationMs).toBe(2_000);
        expect((await recordVoiceDraft(ada.session, roomId)).error.code).toBe('audio_in_use');
    });
});

describe('sending', () => {
    test('delivers the recording as an encrypted reply', async () => {
        const {ada, ben, roomId} = await startAppConversation(server);
        await ben.sendText(roomId, 'Any news?');
        await expect.poll(() => ada.readTexts(roomId)).toEqual(['Any news?']);
        const [question] = await ada.readMessages(roomId);

        unwrapResult(await sendVoiceDraft(ada.session, await recordDraft(ada, 2, roomId), question));

        await expect.poll(() => ben.readTexts(roomId)).toEqual(['Any news?', '[voice]']);
        const [, {content, quote}] = await ben.readMessages(roomId);
        expect(quote.message.content.body).toBe('Any news?');
        expect(await readMedia(ben, content.source)).toHaveLength(44 + (2 * BYTES_PER_SECOND));
        expect(await readStoredSeconds(ada)).toEqual([]);
    });

    test('gives matrix-js-sdk the fields that Element reads', async () => {
        const {app, sdk, roomId} = await startSdkConversation(server);
        const draft = await recordDraft(app, 2, roomId);

        unwrapResult(await sendVoiceDraft(app.session, draft));

        await expect.poll(() => sdk.getRoom(roomId).getLastLiveEvent().getContent()).toEqual({
            msgtype: 'm.audio',
            body: 'Voice message.wav',
            filename: 'Voice message.wav',
            file: expect.objectContaining({v: 'v2', url: expect.stringMatching(/^mxc:/)}),
            info: {duration: 2_000, mimetype: 'audio/wav', size: 64_044},
            'm.mentions': {},
            'org.matrix.msc1767.audio': {duration: 2_000, waveform: draft.waveform},
            'org.matrix.msc3245.voice': {},
        });
        expect(draft.waveform.filter((level) => Number.isInteger(level) && level >= 0 && level <= 1_024)).toHaveLength(100);
    });

    test('keeps a draft that exceeds the upload limit', async () => {
        const app = await startApp();
        const draft = await recordDraft(app, 11);

        const {error} = await sendVoiceDraft(app.session, draft);

        expect([error.code, getDraft(app), await readStoredSeconds(app)]).toEqual(['file_too_large', draft, [11]]);
    });
});

describe('playback', () => {
    async function prepareTrack() {
        const app = await startApp();
        const track = createDraftTrack(app.session, await recordDraft(app, 4));
        return {app, track, playback: app.session.voice.playback, players: app.voice.players};
    }

    test('starts at the position and speed that were chosen beforehand', async () => {
        const {track, playback, players} = await prepareTrack();
        playback.seekTrack(track, 3_000);
        playback.selectNextRate();

        await playback.playTrack(track);

        expect(players).toMatchObject([{positionMs: 3_000, rate: 1.5}]);
    });

    test('plays one track at a time', async () => {
        const {track, playback, players} = await prepareTrack();
        await playback.playTrack(track);

        await Promise.all([playback.playTrack({...track, key: 'second'}), playback.playTrack({...track, key: 'third'})]);

        expect(players.map((player) => player.status)).toEqual(['released', 'playing']);
    });

    test('is refused during a recording', async () => {
        const {app, track, playback} = await prepareTrack();
        await startRecording(app, 1, '!other:example.org');

        await playback.playTrack(track);

        expect(playback.store.getState().current).toMatchObject({status: 'paused', errorCode: 'audio_in_use'});
    });

    test('decodes Ogg to WAV once where the player cannot read it', async () => {
        const user = await server.createUser();
        const app = await startSignedInApp(server, user);
        app.voice.decodeOgg = vi.fn(() => Promise.resolve(Float32Array.of(0, 1)));
        await app.restart();
        const source = {url: await uploadFile(user, buildOggOpusStream(1)), mimeType: 'audio/ogg; codecs=opus'};
        const track = createMessageTrack(app.session, 'message', {kind: 'voice', source, durationMs: 1_000, waveform: []});
        const {playback} = app.session.voice;

        await playback.playTrack(track);
        playback.stopPlayback();
        await playback.playTrack(track);

        expect([...await readFile(app.voice.players[1].uri)]).toEqual([...buildWavHeader(4), 0, 0, 0xff, 0x7f]);
        expect(app.voice.decodeOgg).toHaveBeenCalledOnce();
    });
});
