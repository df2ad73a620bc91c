import type {CameraImage} from './qr_decoder';
import type {Frame} from 'react-native-vision-camera';

/** The scanner's window covers at most this fraction of the frame's shorter side. */
const CROP_FRACTION = 0.75;

/** The size of the crop of a 720p frame. Other frames are resampled, which bounds the decoding time. */
const IMAGE_SIZE = 540;

/** Copies the central square of a YUV frame's luminance into an image that stays valid after `frame` is disposed. */
export function cropFrame(frame: Frame): CameraImage {
    'worklet';

    // On Android, a plane's own width includes its row padding.
    const {width, height} = frame;
    const [plane] = frame.getPlanes();
    if (!plane) {
        throw new Error(`The camera frame has no planes (pixelFormat ${frame.pixelFormat})`);
    }
    const {bytesPerRow} = plane;
    const luminance = new Uint8Array(plane.getPixelBuffer());
    const cropSize = Math.min(width, height) * CROP_FRACTION;
    const left = (width - cropSize) / 2;
    const top = (height - cropSize) / 2;
    const step = cropSize / IMAGE_SIZE;

    const columns = Array.from({length: IMAGE_SIZE}, (_value, x) => Math.floor(left + (x * step)));
    const pixels = new Uint8Array(IMAGE_SIZE * IMAGE_SIZE);
    for (let y = 0; y < IMAGE_SIZE; y++) {
        const rowOffset = Math.floor(top + (y * step)) * bytesPerRow;
        for (let x = 0; x < IMAGE_SIZE; x++) {
            pixels[(y * IMAGE_SIZE) + x] = luminance[rowOffset + (columns[x] ?? 0)] ?? 0;
        }
    }
    return {format: 'I420', data: pixels, width: IMAGE_SIZE, height: IMAGE_SIZE};
}
