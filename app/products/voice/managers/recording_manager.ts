// Owns the device's one recording and the drafts of all rooms. A draft is stored as `interrupted` before the microphone opens, and is
// corrected when the recording ends. So a kill needs no handling: the next start finds the draft and measures its file.

import {createStore} from 'zustand/vanilla';

import {BINARY_MIME_TYPE} from '@files/utils/media_types';
import {logBackgroundFailure} from '@managers/session_task';
import {AppError, toAppError} from '@utils/errors';
import {MAX_RECORDING_MS, MIN_RECORDING_MS} from '@voice/constants';
import {deleteVoiceDraft, readVoiceDrafts, storeVoiceDraft} from '@voice/database/voice_drafts';
import {normalizeWaveform, resampleWaveform, toLevel, WAVEFORM_LENGTH} from '@voice/utils/waveform';

import type {FileSession} from '@files/types';
import type {StoragePath} from '@typings/platform/file_storage';
import type {PlayableFile, Recorder} from '@typings/platform/voice';
import type {StoredVoiceDraft} from '@voice/database/voice_drafts';
import type {ActiveRecording, StopReason, VoiceDraft, Waveform} from '@voice/types';

type RecordingState = {
    active?: ActiveRecording;

    /** By room ID. */
    drafts: ReadonlyMap<string, VoiceDraft | undefined>;
};

const LEVEL_INTERVAL_MS = 100;
const RECENT_LEVEL_COUNT = 300;
const WAVEFORM_SAVE_INTERVAL_MS = 2_000;

/** A phone times the limit by its clock, so its file can be slightly shorter. */
const LIMIT_TOLERANCE_MS = 2_000;

function getPath({fileName}: StoredVoiceDraft): StoragePath {
    return {directory: 'recordings', name: fileName};
}

function summarizeLevels(levels: Waveform): Waveform {
    return normalizeWaveform(resampleWaveform(levels, WAVEFORM_LENGTH));
}

function getStopReason(durationMs: number, isRequested: boolean, error: AppError | undefined): StopReason {
    if (error) {
        return error.code === 'storage_full' ? 'storage_full' : 'interrupted';
    }
    if (isRequested) {
        return 'requested';
    }
    return durationMs >= MAX_RECORDING_MS - LIMIT_TOLERANCE_MS ? 'limit_reached' : 'interrupted';
}

export class RecordingManager {
    readonly store = createStore<RecordingState>(() => ({drafts: new Map()}));
    private readonly session: FileSession;
    private readonly recorder: Recorder;
    private readonly restoration: Promise<void>;
    private capture?: {controller: AbortController; completion: Promise<void>};

    constructor(session: FileSession, recorder: Recorder) {
        this.session = session;
        this.recorder = recorder;
        this.restoration = this.restoreDrafts().catch((error: unknown) => logBackgroundFailure('Restoring voice drafts', error));
    }

    /** Resolves once the recording has ended. Rejects only if a failure left nothing to keep. Does nothing if the room has a draft. */
    async recordDraft(roomId: string): Promise<void> {
        await this.restoration;
        if (this.capture || this.getDraft(roomId)) {
            return;
        }

        const controller = new AbortController();
        this.store.setState({active: {roomId, durationMs: 0, recentLevels: []}});
        const completion = this.captureDraft(roomId, controller.signal).finally(() => {
            this.capture = undefined;
            this.store.setState({active: undefined});
        });
        this.capture = {controller, completion};
        await completion;
    }

    /** Resolves once the recording in progress, if any, has become a draft. `recordDraft` reports its failure. */
    async stopRecording(): Promise<void> {
        this.capture?.controller.abort();
        await Promise.allSettled([this.capture?.completion]);
    }

    getDraft(roomId: string): VoiceDraft | undefined {
        return this.store.getState().drafts.get(roomId);
    }

    /** The caller releases the file. */
    async openDraft(draft: VoiceDraft): Promise<PlayableFile> {
        const file = await this.session.files.storage.openFile(getPath(draft), BINARY_MIME_TYPE);
        if (!file) {
            throw new AppError('file_unreadable', `The recording ${draft.fileName} does not exist`);
        }
        return this.recorder.createPlayableFile(file).finally(file.release);
    }

    /** The file goes first, because the next start deletes a row without a file. */
    async deleteDraft(draft: StoredVoiceDraft): Promise<void> {
        await this.session.files.storage.deleteFile(getPath(draft));
        this.publishDraft(draft.roomId, undefined);
        await this.session.database.write((transaction) => deleteVoiceDraft(transaction, draft.fileName));
    }

    private async restoreDrafts(): Promise<void> {
        for (const draft of await this.session.database.read(readVoiceDrafts)) {
            const durationMs = await this.measureDraft(draft);
            if (durationMs < MIN_RECORDING_MS) {
                await this.deleteDraft(draft);
            } else {
                this.publishDraft(draft.roomId, {...draft, durationMs});
            }
        }
    }

    private async captureDraft(roomId: string, signal: AbortSignal): Promise<void> {
        const fileName = this.session.device.createUuid() + this.recorder.extension;
        const initialDraft: StoredVoiceDraft = {roomId, fileName, waveform: summarizeLevels([]), stopReason: 'interrupted'};
        await this.saveDraft(initialDraft);

        const levels: Waveform = [];
        const options = {maxDurationMs: MAX_RECORDING_MS, signal, onProgress: this.createProgressHandler(initialDraft, levels)};
        const error = await this.recorder.recordAudio(getPath(initialDraft), options).then(() => undefined, toAppError);

        const durationMs = await this.measureDraft(initialDraft);
        if (durationMs >= MIN_RECORDING_MS) {
            const stopReason = getStopReason(durationMs, signal.aborted, error);
            const draft = {...initialDraft, durationMs, waveform: summarizeLevels(levels), stopReason};
            await this.updateDraft(draft);
            this.publishDraft(roomId, draft);
            return;
        }

        await this.deleteDraft(initialDraft);
        if (error) {
            throw error.code === 'unknown' ? new AppError('recording_failed', error.message, error) : error;
        }
    }

    /** The handler appends to `levels`. One skipped interval is timer drift and gets the current level. Longer gaps are silent. */
    private createProgressHandler(draft: StoredVoiceDraft, levels: Waveform) {
        let savedDurationMs = 0;
        return (durationMs: number, decibels: number) => {
            const index = Math.floor(durationMs / LEVEL_INTERVAL_MS);
            const level = toLevel(decibels);
            while (levels.length < index) {
                levels.push(levels.length === index - 1 ? level : 0);
            }
            levels[index] = Math.max(levels[index] ?? 0, level);
            this.store.setState({active: {roomId: draft.roomId, durationMs, recentLevels: levels.slice(-RECENT_LEVEL_COUNT)}});

            if (durationMs - savedDurationMs >= WAVEFORM_SAVE_INTERVAL_MS) {
                savedDurationMs = durationMs;
                void this.updateDraft({...draft, waveform: summarizeLevels(levels)});
            }
        };
    }

    private async measureDraft(draft: StoredVoiceDraft): Promise<number> {
        const file = await this.session.files.storage.openFile(getPath(draft), BINARY_MIME_TYPE);
        return file ? this.recorder.measureDuration(file).finally(file.release) : 0;
    }

    private saveDraft(draft: StoredVoiceDraft): Promise<void> {
        return this.session.database.write((transaction) => storeVoiceDraft(transaction, draft));
    }

    /** A failure loses only the waveform and the stop reason, so the draft stays usable. */
    private updateDraft(draft: StoredVoiceDraft): Promise<void> {
        return this.saveDraft(draft).catch((error: unknown) => logBackgroundFailure('Updating a voice draft', error));
    }

    private publishDraft(roomId: string, draft: VoiceDraft | undefined): void {
        this.store.setState(({drafts}) => ({drafts: new Map(drafts).set(roomId, draft)}));
    }
}
