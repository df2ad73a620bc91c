import {useEffect, useEffectEvent, useRef, type CSSProperties} from 'react';

import {waitForTimeout} from '@utils/timing';

import type {QrCameraProps} from '@typings/platform/qr_camera';

const SCAN_INTERVAL_MS = 200;
const CONSTRAINTS: MediaStreamConstraints = {video: {facingMode: 'environment', width: {ideal: 1280}}};
const VIDEO_STYLE: CSSProperties = {position: 'absolute', width: '100%', height: '100%', objectFit: 'cover'};

/** Returns the central square of the current frame. */
function captureFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement): ImageData | undefined {
    const size = Math.min(video.videoWidth, video.videoHeight);
    canvas.width = size;
    canvas.height = size;
    const context = canvas.getContext('2d', {willReadFrequently: true});
    context?.drawImage(video, (size - video.videoWidth) / 2, (size - video.videoHeight) / 2);
    return size > 0 ? context?.getImageData(0, 0, size, size) : undefined;
}

async function scanUntilAborted(video: HTMLVideoElement, signal: AbortSignal, onScan: QrCameraProps['onScan']): Promise<void> {
    const {decodeQrCode} = await import('./qr_decoder');
    const canvas = document.createElement('canvas');
    const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    try {
        video.srcObject = stream;
        await video.play();
        while (!signal.aborted) {
            const frame = captureFrame(video, canvas);
            const code = frame && decodeQrCode({format: 'RGBA', data: frame.data, width: frame.width, height: frame.height});
            if (code) {
                onScan(code);
            }
            await waitForTimeout(SCAN_INTERVAL_MS, signal);
        }
    } finally {
        stream.getTracks().forEach((track) => track.stop());
    }
}

export default function QrCamera({onScan, onError}: QrCameraProps) {
    const videoRef = useRef<HTMLVideoElement>(null);
    const reportScan = useEffectEvent(onScan);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
        const controller = new AbortController();
        if (videoRef.current) {
            scanUntilAborted(videoRef.current, controller.signal, (code) => reportScan(code)).catch((error: unknown) => {
                if (!controller.signal.aborted) {
                    reportError(error);
                }
            });
        }
        return () => controller.abort();
    }, []);

    return (
        <video
            ref={videoRef}
            aria-hidden={true}
            muted={true}
            playsInline={true}
            style={VIDEO_STYLE}
        />
    );
}
