import {createReadStream} from 'node:fs';
import {mkdir, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

import type {MediaStore} from '@chancery/server/media/stores/media_store';

/** One file per blob in `directory`. */
export async function openDirectoryMediaStore(directory: string): Promise<MediaStore> {
    await mkdir(directory, {recursive: true});
    return {
        writeBlob: (blobId, content) => writeFile(path.join(directory, blobId), content, {flush: true}),
        readBlob: (blobId, {start, end}) => createReadStream(path.join(directory, blobId), {start, end}),
        deleteBlob: (blobId) => rm(path.join(directory, blobId), {force: true}),
    };
}
