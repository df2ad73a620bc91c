import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {createVideoPlayer} from 'expo-video';

import {adoptTemporaryFile} from './temporary_file';

import type {EncodedImage, ImageEncoding, MediaEncoder} from '@typings/platform/files';
import type {ImageManipulatorContext} from 'expo-image-manipulator';
import type {VideoPlayer} from 'expo-video';

const FORMATS_BY_MIME_TYPE = {'image/jpeg': SaveFormat.JPEG, 'image/png': SaveFormat.PNG, 'image/webp': SaveFormat.WEBP};

async function saveImage(context: ImageManipulatorContext, {mimeType, quality}: ImageEncoding): Promise<EncodedImage> {
    const image = await context.renderAsync().finally(() => context.release());
    const options = {format: FORMATS_BY_MIME_TYPE[mimeType], compress: quality};
    const {uri, width, height} = await image.saveAsync(options).finally(() => image.release());
    return {...adoptTemporaryFile(uri), width, height, mimeType};
}

function loadVideo(player: VideoPlayer, uri: string): Promise<void> {
    return new Promise((resolve, reject) => {
        player.addListener('statusChange', ({status, error}) => {
            if (status === 'readyToPlay') {
                resolve();
            } else if (status === 'error') {
                reject(new Error(`Cannot decode ${uri}: ${error?.message}`));
            }
        });
        player.replaceAsync(uri).catch(reject);
    });
}

/** The manipulator applies the EXIF orientation when it decodes, and writes only pixels. */
export const mediaEncoder: MediaEncoder = {
    encodeImage: async (uri, encoding) => {
        return saveImage(ImageManipulator.manipulate(uri, {maxWidth: encoding.maxSide, maxHeight: encoding.maxSide}), encoding);
    },
    describeVideo: async (uri, encoding) => {
        const player = createVideoPlayer(null);
        try {
            await loadVideo(player, uri);
            const [frame] = await player.generateThumbnailsAsync([0], {maxWidth: encoding.maxSide, maxHeight: encoding.maxSide});
            if (!frame) {
                throw new Error(`${uri} has no video frame`);
            }
            return {poster: await saveImage(ImageManipulator.manipulate(frame), encoding), durationMs: player.duration * 1000};
        } finally {
            player.release();
        }
    },
};
