import {mediaDevices, RTCPeerConnection} from 'react-native-webrtc';

import {logWarning} from '@utils/log';

import {startCallService, stopCallService} from './call_service';
import {permissions, requestHeadsetPermission} from './permissions';

import type {Capture, CaptureRefusal, WebRtc} from '@typings/platform/webrtc';

type Constraints = Parameters<typeof mediaDevices.getUserMedia>[0];

const FRONT_CAMERA_ID = 'user';
const BACK_CAMERA_ID = 'environment';

async function startCapture(constraints: Constraints, camera?: Capture['camera']): Promise<Capture | CaptureRefusal> {
    const status = await permissions.request(camera ? 'camera' : 'microphone');
    if (status !== 'granted') {
        return status;
    }

    try {
        const stream = await mediaDevices.getUserMedia(constraints);
        const [track] = stream.getTracks();

        // `track.stop()` only disables the track. `release` frees the device.
        return track ? {stream, track, camera, release: () => stream.release()} : 'unavailable';
    } catch (error) {
        logWarning('Starting a capture failed', error);
        return 'unavailable';
    }
}

/** The call service needs the microphone permission, so it runs for as long as the capture does. */
async function captureMicrophone(): Promise<Capture | CaptureRefusal> {
    await requestHeadsetPermission();
    const capture = await startCapture({audio: true});
    if (typeof capture === 'string') {
        return capture;
    }

    startCallService();
    const release = () => {
        stopCallService();
        capture.release();
    };
    return {...capture, release};
}

export const webRtc: WebRtc = {
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    captureMicrophone,
    captureCamera: (size, id = FRONT_CAMERA_ID) => {
        return startCapture({video: {...size, facingMode: id}}, {id, isFrontFacing: id === FRONT_CAMERA_ID});
    },
    listCameraIds: () => Promise.resolve([FRONT_CAMERA_ID, BACK_CAMERA_ID]),
};
