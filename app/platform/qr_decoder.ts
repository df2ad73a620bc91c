import decodeQR, {type Image} from 'qr/decode.js';

/** `data` has no row padding. Of an `I420` image, it needs only the luminance plane. */
export type CameraImage = Image & {format: 'I420' | 'RGBA'};

/** Returns the payload as bytes, because Matrix codes are not text. */
export function decodeQrCode(image: CameraImage): number[] | undefined {
    try {
        const payload = decodeQR(image, {format: image.format, textDecoder: (bytes) => String.fromCharCode(...bytes)});
        return payload === '' ? undefined : Array.from(payload, (character) => character.charCodeAt(0));
    } catch {
        // The library throws when the image holds no readable code.
        return undefined;
    }
}
