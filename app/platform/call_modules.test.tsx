import {AppRegistry, NativeModules, PermissionsAndroid, Platform} from 'react-native';
import {PERMISSIONS, RESULTS, request} from 'react-native-permissions';

// The libraries run unchanged on stubs of their native modules, which they read when they are imported.
function createNativeStub(): Record<string, jest.Mock> {
    return new Proxy({}, {get: (methods, name) => (methods[name] ??= jest.fn())});
}

const nativeWebRtc = createNativeStub();
const nativeCallManager = createNativeStub();
Object.assign(NativeModules, {WebRTCModule: nativeWebRtc, InCallManager: nativeCallManager});
const nativeCallService = {startService: jest.fn(async () => undefined)};
globalThis.expo.modules.CallService = nativeCallService;
const headlessTasks = new Map();
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, getTask) => headlessTasks.set(name, getTask()));
const {callAudio} = require('./call_audio');
const {webRtc} = require('./webrtc');

const SIZE = {width: 640, height: 360};

beforeEach(() => {
    jest.clearAllMocks();
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    nativeWebRtc.requestPermission.mockResolvedValue(true);
    nativeWebRtc.getUserMedia.mockImplementation((_constraints, onSuccess) => onSuccess('stream', [{id: 'track', kind: 'video'}]));
});

it('opens the back camera by its facing mode', async () => {
    const [, backCameraId] = await webRtc.listCameraIds();

    const capture = await webRtc.captureCamera(SIZE, backCameraId);

    expect(capture.camera.isFrontFacing).toBe(false);
    expect(nativeWebRtc.getUserMedia.mock.lastCall[0]).toMatchObject({video: {...SIZE, facingMode: 'environment'}});
});

it('frees the native track of a released capture', async () => {
    (await webRtc.captureCamera(SIZE)).release();

    expect(nativeWebRtc.mediaStreamTrackRelease).toHaveBeenCalledWith('track');
});

it('reports a blocked permission without starting a capture', async () => {
    request.mockResolvedValueOnce(RESULTS.BLOCKED);

    expect(await webRtc.captureMicrophone()).toBe('denied');
    expect(nativeWebRtc.getUserMedia).not.toHaveBeenCalled();
});

it('routes sound to the loudspeaker', () => {
    callAudio.routing.setEnabled(true);

    const [method, expectedArgument] = Platform.OS === 'ios' ? ['setForceSpeakerphoneOn', 1] : ['setSpeakerphoneOn', true];
    expect(nativeCallManager[method]).toHaveBeenCalledWith(expectedArgument);
});

if (Platform.OS === 'android') {
    it('asks for Bluetooth headsets before a call on Android 12', async () => {
        jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);

        await webRtc.captureMicrophone();

        expect(request).toHaveBeenCalledWith(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
    });

    it("runs the call service's task until the microphone is released", async () => {
        const capture = await webRtc.captureMicrophone();
        const [taskName] = nativeCallService.startService.mock.lastCall;
        const task = headlessTasks.get(taskName)();
        expect(await Promise.race([task, 'pending'])).toBe('pending');

        capture.release();

        await expect(task).resolves.toBeUndefined();
    });
}
