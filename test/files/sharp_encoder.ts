import {readFileSync, rmSync} from 'node:fs';
import path from 'node:path';

import type {MediaEncoder} from '@typings/platform/files';

/** A device that decodes images and no video. */
export function createSharpEncoder(outputDirectory: string): MediaEncoder {
    return {
        encodeImage: async (inputUri, {mimeType, maxSide, quality}) => {
            // Loaded on demand, because most tests encode nothing.
            const {default: sharp} = await import('sharp');
            const uri = path.join(outputDirectory, `encoded-${crypto.randomUUID()}`);
            const {width, height, size} = await sharp(readFileSync(inputUri), {autoOrient: true}).
                resize(maxSide, maxSide, {fit: 'inside', withoutEnlargement: true}).
                toFormat(mimeType.split('/')[1], {quality: quality * 100}).
                toFile(uri);
            return {uri, width, height, size, mimeType, release: () => rmSync(uri)};
        },
        describeVideo: (uri) => Promise.reject(new Error(`No decoder for ${uri}`)),
    };
}
