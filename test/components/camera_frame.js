import {create as createQrCode} from 'qrcode';

// Each access to a global is slow in Jest's sandbox.
const {floor} = Math;

const DARK_LUMINANCE = 40;
const LIGHT_LUMINANCE = 210;

/** Returns the luminance at each offset from the code's centre. `codeSize` is in pixels. */
function createCodeSampler({segments, codeSize, angleDegrees = 0, isMirrored = false}) {
    const {modules} = createQrCode(segments, {errorCorrectionLevel: 'L'});
    const cosine = Math.cos(angleDegrees * Math.PI / 180);
    const sine = Math.sin(angleDegrees * Math.PI / 180);
    const toIndex = (offset) => floor(((offset / codeSize) + 0.5) * modules.size);
    return (x, y) => {
        const column = toIndex(((x * cosine) + (y * sine)) * (isMirrored ? -1 : 1));
        const row = toIndex((y * cosine) - (x * sine));
        const isInside = column >= 0 && column < modules.size && row >= 0 && row < modules.size;
        return isInside && modules.get(row, column) ? DARK_LUMINANCE : LIGHT_LUMINANCE;
    };
}

/**
 * Draws the code of `scene.segments` in the centre of a YUV frame with the members of react-native-vision-camera's `Frame`.
 * The camera reuses the buffer of a disposed frame, so `dispose` overwrites it.
 */
export function renderCameraFrame({width, height, bytesPerRow, padsLastRow}, scene) {
    const sampleCode = scene ? createCodeSampler(scene) : () => LIGHT_LUMINANCE;
    const luminance = new Uint8Array((bytesPerRow * (height - 1)) + (padsLastRow ? bytesPerRow : width));
    for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
            luminance[(y * bytesPerRow) + x] = sampleCode(x - (width / 2), y - (height / 2));
        }
    }
    const frame = {
        width,
        height,
        isValid: true,
        getPlanes: () => [{bytesPerRow, getPixelBuffer: () => luminance.buffer}],
        dispose: () => {
            frame.isValid = false;
            luminance.fill(0);
        },
    };
    return frame;
}
