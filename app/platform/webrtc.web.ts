import {toCaptureRefusal} from './permissions.web';

import type {Capture, CaptureRefusal, WebRtc} from '@typings/platform/webrtc';

async function startCapture(openStream: () => Promise<MediaStream>, isCamera = false): Promise<Capture | CaptureRefusal> {
    try {
        const stream = await openStream();
        const [track] = stream.getTracks();
        if (!track) {
            return 'unavailable';
        }

        const {deviceId = '', facingMode} = track.getSettings();
        const camera = isCamera ? {id: deviceId, isFrontFacing: facingMode !== 'environment'} : undefined;
        return {stream, track, camera, release: () => track.stop()};
    } catch (error) {
        return toCaptureRefusal(error);
    }
}

// Browsers on phones lack `getDisplayMedia`.
const canCaptureScreen = 'mediaDevices' in navigator && 'getDisplayMedia' in navigator.mediaDevices;

export const webRtc: WebRtc = {
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    captureMicrophone: () => startCapture(() => navigator.mediaDevices.getUserMedia({audio: true})),
    captureCamera: (size, cameraId) => {
        const selection = cameraId ? {deviceId: {exact: cameraId}} : {facingMode: 'user'};
        return startCapture(() => navigator.mediaDevices.getUserMedia({video: {...size, ...selection}}), true);
    },
    listCameraIds: async () => {
        const devices = await navigator.mediaDevices.enumerateDevices();
        return devices.filter((device) => device.kind === 'videoinput').map((device) => device.deviceId);
    },
    captureScreen: canCaptureScreen ? () => startCapture(() => navigator.mediaDevices.getDisplayMedia()) : undefined,
};
