import {act, render} from '@testing-library/react-native';
import {useFrameOutput} from 'react-native-vision-camera';

import {renderCameraFrame} from '@test/components/camera_frame';

import QrCamera from './qr_camera';

// The package publishes no test double, and throws at import without its native module.
jest.mock('react-native-vision-camera', () => ({
    Camera: () => null,
    CommonResolutions: {},
    useCameraDevice: () => ({hasTorch: false}),
    useFrameOutput: jest.fn(),
}));

// Like a sign-in code, it is 160 bytes long and not valid UTF-8.
const CODE = Array.from({length: 160}, (_value, index) => (index * 151) % 256);
const SCENE = {segments: [{mode: 'byte', data: CODE}], codeSize: 300};
const LAYOUT = {width: 1280, height: 720, bytesPerRow: 1280, padsLastRow: true};

async function renderCamera() {
    const onScan = jest.fn();
    const onError = jest.fn();
    await render(
        <QrCamera
            isTorchOn={false}
            onError={onError}
            onScan={onScan}
            onTorchAvailable={jest.fn()}
        />,
    );
    const deliverFrame = (frame) => act(async () => useFrameOutput.mock.lastCall[0].onFrame(frame));
    return {onScan, onError, deliverFrame};
}

beforeEach(() => {
    jest.useFakeTimers({doNotFake: ['queueMicrotask']});
});
afterEach(() => {
    jest.useRealTimers();
});

it('requests the format whose first plane is 8-bit luminance on both platforms', async () => {
    await renderCamera();

    expect(useFrameOutput.mock.lastCall[0].pixelFormat).toBe('yuv');
});

it.each([
    ['no row padding', LAYOUT, 300],
    ['padded rows, as on iOS', {width: 1440, height: 1080, bytesPerRow: 1472, padsLastRow: true}, 450],
    ['padding in all rows but the last, as on Android', {width: 1280, height: 720, bytesPerRow: 1536, padsLastRow: false}, 300],
    ['a portrait shape', {width: 720, height: 1280, bytesPerRow: 768, padsLastRow: true}, 300],
    ['a low resolution', {width: 640, height: 480, bytesPerRow: 640, padsLastRow: true}, 240],
])('reads the bytes of a code from a frame with %s', async (_description, layout, codeSize) => {
    const {onScan, deliverFrame} = await renderCamera();

    await deliverFrame(renderCameraFrame(layout, {...SCENE, codeSize}));

    expect(onScan.mock.calls).toEqual([[CODE]]);
});

it.each([
    ['is upright on a sensor that is rotated by 90°', {angleDegrees: 90}],
    ['is upside down', {angleDegrees: 180}],
    ['is tilted', {angleDegrees: 20}],
    ['is mirrored', {isMirrored: true}],
    ["fills the scanner's window", {codeSize: 510}],
    ["spans half of the scanner's window", {codeSize: 220}],
])('reads a code that %s', async (_description, variation) => {
    const {onScan, deliverFrame} = await renderCamera();

    await deliverFrame(renderCameraFrame(LAYOUT, {...SCENE, ...variation}));

    expect(onScan.mock.calls).toEqual([[CODE]]);
});

it('joins the segments of a code whose encoder mixed modes', async () => {
    const {onScan, deliverFrame} = await renderCamera();
    const segments = [{mode: 'alphanumeric', data: 'MATRIX'}, {mode: 'byte', data: CODE}];

    await deliverFrame(renderCameraFrame(LAYOUT, {...SCENE, segments}));

    expect(onScan.mock.calls).toEqual([[[...Buffer.from('MATRIX'), ...CODE]]]);
});

it('continues after a frame without a code', async () => {
    const {onScan, deliverFrame} = await renderCamera();
    await deliverFrame(renderCameraFrame(LAYOUT));
    await jest.advanceTimersByTimeAsync(150);

    await deliverFrame(renderCameraFrame(LAYOUT, SCENE));

    expect(onScan.mock.calls).toEqual([[CODE]]);
});

it('skips frames until the scan interval has passed', async () => {
    const {onScan, deliverFrame} = await renderCamera();
    await deliverFrame(renderCameraFrame(LAYOUT));
    await jest.advanceTimersByTimeAsync(149);

    await deliverFrame(renderCameraFrame(LAYOUT, SCENE));

    expect(onScan).not.toHaveBeenCalled();
});

it('disposes of decoded and skipped frames', async () => {
    const {deliverFrame} = await renderCamera();
    const frames = [renderCameraFrame(LAYOUT), renderCameraFrame(LAYOUT)];

    await deliverFrame(frames[0]);
    await deliverFrame(frames[1]);

    expect(frames.map(({isValid}) => isValid)).toEqual([false, false]);
});

it('reports a frame that has no planes', async () => {
    const {onError, deliverFrame} = await renderCamera();

    await deliverFrame({...renderCameraFrame(LAYOUT), pixelFormat: 'private', getPlanes: () => []});

    expect(onError.mock.calls).toEqual([[new Error('The camera frame has no planes (pixelFormat private)')]]);
});
