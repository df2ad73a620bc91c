import sharp from 'sharp';

import {MatrixError} from '@chancery/protocol/errors';

import {ImageTooLargeError} from './image_too_large_error.ts';

import type {MediaFile} from './media_file.ts';
import type {ThumbnailSize} from '@chancery/protocol/media_api';
import type {Metadata} from 'sharp';

export type ThumbnailRequest = ThumbnailSize & {animated: boolean};

const MAX_SOURCE_PIXELS = 32_000_000;
const RENDER_TIMEOUT_SECONDS = 15;

// libvips selects a decoder by content, whatever the declared type, so every other decoder is disabled for the whole process.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`)});
sharp.cache(false);

function rejectUndecodableImage(): never {
    throw new MatrixError(400, 'M_UNKNOWN', 'Cannot make a thumbnail: expected a valid JPEG, PNG, WebP or GIF image');
}

function selectOutputFormat(sourceFormat: string, isAnimated: boolean): 'webp' | 'jpeg' | 'png' {
    if (isAnimated) {
        return 'webp';
    }
    return sourceFormat === 'jpeg' ? 'jpeg' : 'png';
}

/** Decodes no pixels. */
async function readHeader(image: Buffer): Promise<Metadata> {
    try {
        return await sharp(image, {limitInputPixels: false}).metadata();
    } catch {
        return rejectUndecodableImage();
    }
}

/** The thumbnail is upright, has no metadata and is never larger than the image. */
export async function renderThumbnail(image: Buffer, {width, height, method, animated}: ThumbnailRequest): Promise<MediaFile> {
    const source = await readHeader(image);
    const framePixels = source.width * source.height;
    if (framePixels > MAX_SOURCE_PIXELS) {
        throw new ImageTooLargeError(`${MAX_SOURCE_PIXELS} pixels`);
    }

    const frameCount = source.pages ?? 1;
    const isAnimated = animated && frameCount > 1 && framePixels * frameCount <= MAX_SOURCE_PIXELS;
    const format = selectOutputFormat(source.format, isAnimated);
    const thumbnail = await sharp(image, {animated: isAnimated, autoOrient: true, limitInputPixels: MAX_SOURCE_PIXELS}).
        resize({width, height, fit: method === 'crop' ? 'cover' : 'inside', withoutEnlargement: true}).
        toFormat(format).
        timeout({seconds: RENDER_TIMEOUT_SECONDS}).
        toBuffer().
        catch(rejectUndecodableImage);
    return {contentType: `image/${format}`, fileName: `thumbnail.${format}`, content: [thumbnail]};
}
