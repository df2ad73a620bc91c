import {fitDimensions} from '@files/utils/dimensions';

import {createLocalFile, getBlob} from './blob_uris';

import type {EncodedImage, ImageEncoding, MediaEncoder} from '@typings/platform/files';

/** A browser may defer loading a video for as long as its page is hidden. */
const VIDEO_TIMEOUT_MS = 10_000;
const POSTER_TIME_SECONDS = 0.1;

async function encodeBitmap(bitmap: ImageBitmap, {mimeType, maxSide, quality}: ImageEncoding): Promise<EncodedImage> {
    const {width, height} = fitDimensions(bitmap, {width: maxSide, height: maxSide});
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) {
        throw new Error(`Cannot create a canvas of ${width} by ${height} pixels`);
    }

    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const blob = await canvas.convertToBlob({type: mimeType, quality});
    return {...createLocalFile(blob), width, height, mimeType: blob.type};
}

function loadPosterFrame(video: HTMLVideoElement, uri: string): Promise<void> {
    return new Promise((resolve, reject) => {
        video.addEventListener('loadedmetadata', () => {
            video.currentTime = POSTER_TIME_SECONDS;
        });
        video.addEventListener('seeked', () => resolve());
        video.addEventListener('error', () => reject(new Error(`Cannot decode ${uri}: ${video.error?.message}`)));
        setTimeout(() => reject(new Error(`${uri} did not load within ${VIDEO_TIMEOUT_MS} ms`)), VIDEO_TIMEOUT_MS);
        video.src = uri;
    });
}

/** `createImageBitmap` applies the EXIF orientation, and a canvas holds only pixels. */
export const mediaEncoder: MediaEncoder = {
    encodeImage: async (uri, encoding) => encodeBitmap(await createImageBitmap(getBlob(uri)), encoding),
    describeVideo: async (uri, encoding) => {
        const video = document.createElement('video');
        try {
            await loadPosterFrame(video, uri);
            return {poster: await encodeBitmap(await createImageBitmap(video), encoding), durationMs: video.duration * 1000};
        } finally {
            video.removeAttribute('src');
            video.load();
        }
    },
};
