import {AppError} from '@utils/errors';

import type {EncodedImage, ImageEncoding, MediaEncoder} from '@typings/platform/files';

export const JPEG_QUALITY = 0.8;

/** The formats that may be transparent. Every other one becomes JPEG. */
const OUTPUT_TYPES_BY_INPUT_TYPE = new Map<string, ImageEncoding['mimeType']>([
    ['image/gif', 'image/png'],
    ['image/png', 'image/png'],
    ['image/webp', 'image/webp'],
]);

/** Returns an upright copy without metadata, whose longer side has at most `maxSide` pixels. */
export async function compressImage(encoder: MediaEncoder, image: {uri: string; mimeType: string}, maxSide: number): Promise<EncodedImage> {
    const mimeType = OUTPUT_TYPES_BY_INPUT_TYPE.get(image.mimeType) ?? 'image/jpeg';
    try {
        return await encoder.encodeImage(image.uri, {mimeType, maxSide, quality: JPEG_QUALITY});
    } catch (error) {
        throw new AppError('image_unreadable', `Cannot convert ${image.mimeType} to ${mimeType}`, error);
    }
}
