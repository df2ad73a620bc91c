import {Mutex} from 'async-mutex';

import {logWarning} from '@utils/log';

import type {LocalMediaState} from '@calls/types';
import type {Capture, CaptureRefusal, VideoSize, WebRtc} from '@typings/platform/webrtc';

type LocalMediaOptions = {
    webRtc: WebRtc;
    videoSize: VideoSize;

    /** Releases every device, also one whose permission prompt is still open. */
    signal: AbortSignal;
    onChange: () => void;
};

/** The microphone and the one video source, camera or screen, that a call sends to all of its peers. */
export class LocalMedia {
    microphone?: Capture;
    video?: Capture;

    private readonly options: LocalMediaOptions;
    private readonly videoMutex = new Mutex();
    private isMuted = false;
    private isCameraEnabled = false;
    private cameraId?: string;
    private cameraIds: string[] = [];
    private cameraRefusal?: CaptureRefusal;

    constructor(options: LocalMediaOptions) {
        this.options = options;
        options.signal.addEventListener('abort', () => {
            this.microphone?.release();
            this.setVideo(undefined);
        });
    }

    getState(): LocalMediaState {
        const {isMuted, cameraRefusal, video} = this;
        const isMirrored = video?.camera?.isFrontFacing ?? false;
        return {
            isMuted,
            cameraRefusal,
            video: video && {stream: video.stream, source: video.camera ? 'camera' : 'screen', isMirrored},
            canSwitchCamera: video?.camera !== undefined && this.cameraIds.length > 1,
        };
    }

    async startMicrophone(): Promise<CaptureRefusal | undefined> {
        const capture = await this.options.webRtc.captureMicrophone();
        if (typeof capture === 'string') {
            return capture;
        }
        this.microphone = this.retainCapture(capture);
        this.setMuted(this.isMuted);
        return undefined;
    }

    setMuted(isMuted: boolean): void {
        this.isMuted = isMuted;
        if (this.microphone) {
            this.microphone.track.enabled = !isMuted;
        }
        this.options.onChange();
    }

    setCameraEnabled(isEnabled: boolean): Promise<void> {
        return this.changeVideo(() => {
            this.isCameraEnabled = isEnabled;
            return this.restoreCamera();
        });
    }

    switchCamera(): Promise<void> {
        return this.changeVideo(() => {
            const index = this.cameraIds.findIndex((id) => id === this.cameraId);
            this.cameraId = this.cameraIds[(index + 1) % this.cameraIds.length];
            return this.restoreCamera();
        });
    }

    /** The screen replaces the camera, which resumes afterwards. */
    setScreenShared(isShared: boolean): Promise<void> {
        return this.changeVideo(() => (isShared ? this.startScreen() : this.restoreCamera()));
    }

    private async changeVideo(operation: () => Promise<void>): Promise<void> {
        await this.videoMutex.runExclusive(() => (this.options.signal.aborted ? undefined : operation()));
        this.options.onChange();
    }

    private async startScreen(): Promise<void> {
        const capture = await this.options.webRtc.captureScreen?.();
        if (typeof capture === 'object') {
            this.setVideo(capture);
        }
    }

    /** Releases the current source first, because most phones cannot open two cameras at once. */
    private async restoreCamera(): Promise<void> {
        const {webRtc, videoSize} = this.options;
        this.setVideo(undefined);
        this.cameraRefusal = undefined;
        if (!this.isCameraEnabled) {
            return;
        }

        const capture = await webRtc.captureCamera(videoSize, this.cameraId);
        if (typeof capture === 'string') {
            this.cameraRefusal = capture;
            this.isCameraEnabled = false;
            this.cameraId = undefined;
        } else {
            this.setVideo(capture);
            this.cameraId = capture.camera?.id;
            this.cameraIds = await webRtc.listCameraIds();
        }
    }

    private setVideo(capture: Capture | undefined): void {
        this.video?.release();
        this.video = capture && this.retainCapture(capture);

        // The browser's own "Stop sharing" button, or an unplugged camera.
        this.video?.track.addEventListener('ended', () => {
            this.changeVideo(() => this.restoreCamera()).catch((error: unknown) => logWarning('Restoring the camera failed', error));
        });
    }

    private retainCapture(capture: Capture): Capture | undefined {
        if (this.options.signal.aborted) {
            capture.release();
            return undefined;
        }
        return capture;
    }
}
