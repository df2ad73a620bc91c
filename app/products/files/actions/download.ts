import {runAction} from '@actions/run_action';
import {parseMxcUri} from '@chancery/protocol/media_api';
import {downloadFile} from '@client/rest/media';
import {createChunkBuffer} from '@files/utils/chunk_buffer';
import {CHUNK_BYTES, createFileDecryptor} from '@files/utils/file_cipher';
import {toSafeMimeType} from '@files/utils/media_types';
import {parseUploadUri} from '@files/utils/upload_uri';
import {AppError} from '@utils/errors';

import {trackProgress} from './progress';

import type {FileSession, MediaSource} from '@files/types';
import type {StoragePath, StoredFile} from '@typings/platform/file_storage';
import type {ActionResult} from '@utils/errors';

async function downloadSource({client, files}: FileSession, source: MediaSource, path: StoragePath, signal?: AbortSignal): Promise<void> {
    const address = parseMxcUri(source.url);
    if (!address) {
        throw new AppError('not_found', `${source.url} is neither in storage nor an mxc URI`);
    }

    const decryptor = source.fileKey && createFileDecryptor(files.crypto, source.fileKey);
    let byteCount = 0;
    const {writeBytes, flushBytes} = createChunkBuffer(CHUNK_BYTES, async (chunk) => {
        byteCount += chunk.length;
        if (byteCount > (source.maxBytes ?? Infinity)) {
            throw new AppError('file_too_large', `${source.url} has more than ${source.maxBytes} bytes`);
        }
        await files.storage.appendBytes(path, decryptor ? await decryptor.decryptChunk(chunk) : chunk);
    });

    await files.storage.appendBytes(path, new Uint8Array());
    await trackProgress(files, source.url, (onProgress) => {
        return downloadFile(client, address, source.thumbnailSize, {signal, writeBytes, onProgress});
    });
    await flushBytes();
    decryptor?.verifyHash();
}

/** Resolves with the verified plaintext of `source`, which it downloads unless it is on the device. The caller releases the file. */
export function openMedia(session: FileSession, source: MediaSource, signal?: AbortSignal): Promise<ActionResult<StoredFile>> {
    return runAction(async () => {
        const {cache, cleanup, storage} = session.files;
        await cleanup;
        const uploadPath = parseUploadUri(source.url);
        const file = await (uploadPath ? storage.openFile(uploadPath, toSafeMimeType(source.mimeType)) : cache.openFile(source));
        return file ?? cache.addFile(source, (path) => downloadSource(session, source, path, signal));
    });
}
