import {uploadFile} from '@client/rest/media';
import {parseContent} from '@database/rows';
import {completeUpload, isRoomEncrypted} from '@files/database/uploads';
import {buildUploadPatch, parseAttachment} from '@files/utils/attachment_content';
import {CHUNK_BYTES, createFileEncryptor} from '@files/utils/file_cipher';
import {BINARY_MIME_TYPE, toSafeMimeType} from '@files/utils/media_types';
import {parseUploadUri} from '@files/utils/upload_uri';
import {AppError} from '@utils/errors';
import {logWarning} from '@utils/log';

import {trackProgress} from './progress';
import {assertWithinUploadLimit} from './upload_limit';

import type {ReportProgress} from './progress';
import type {SendQueueRow} from '@database/rows';
import type {FileKey, FileSession, MediaSource} from '@files/types';
import type {StoragePath, StoredFile} from '@typings/platform/file_storage';

type Transfer = {
    session: FileSession;
    isEncrypted: boolean;
    signal: AbortSignal;
    reportProgress?: ReportProgress;
};

/** The share of the progress that stands for encryption. */
const ENCRYPTION_SHARE = 0.1;

/** A larger file is not cached for its sender, who has the original. */
const MAX_CACHED_UPLOAD_BYTES = 64 * 1024 * 1024;

export function listUploadPaths(entry: SendQueueRow): StoragePath[] {
    const attachment = parseAttachment(parseContent(entry.content));
    return [attachment?.source, attachment?.thumbnail].flatMap((source) => (source && parseUploadUri(source.url)) ?? []);
}

async function runWithFile<Result>({files}: FileSession, path: StoragePath | undefined, operation: (file: StoredFile) => Promise<Result>) {
    const file = path && await files.storage.openFile(path, BINARY_MIME_TYPE);
    if (!file) {
        throw new AppError('not_found', `The queued file ${path?.name} is not in storage`);
    }
    return operation(file).finally(file.release);
}

async function encryptFile({session, signal, reportProgress}: Transfer, file: StoredFile, outputPath: StoragePath): Promise<FileKey> {
    const {crypto, storage} = session.files;
    const encryptor = createFileEncryptor(crypto);
    await storage.appendBytes(outputPath, new Uint8Array());
    for (let offset = 0; offset < file.size; offset += CHUNK_BYTES) {
        const ciphertext = await encryptor.encryptChunk(await file.readBytes(offset, CHUNK_BYTES));
        signal.throwIfAborted();
        await storage.appendBytes(outputPath, ciphertext);
        reportProgress?.(ENCRYPTION_SHARE * (offset / file.size));
    }
    return encryptor.exportFileKey();
}

function transmitFile({session, isEncrypted, signal, reportProgress}: Transfer, {uri, size}: StoredFile, mimeType: string) {
    const startFraction = isEncrypted ? ENCRYPTION_SHARE : 0;
    const onProgress = (byteCount: number) => reportProgress?.(startFraction + ((1 - startFraction) * (byteCount / Math.max(size, 1))));
    return uploadFile(session.client, {uri, mimeType, signal, onProgress});
}

async function transmitEncryptedFile(transfer: Transfer, file: StoredFile): Promise<{url: string; fileKey: FileKey}> {
    const {session} = transfer;
    const path: StoragePath = {directory: 'uploads', name: session.device.createUuid()};
    try {
        const fileKey = await encryptFile(transfer, file, path);
        return {fileKey, url: await runWithFile(session, path, (ciphertext) => transmitFile(transfer, ciphertext, BINARY_MIME_TYPE))};
    } finally {
        await session.files.storage.deleteFile(path);
    }
}

/** Spares the sender a download. A failure does not fail the upload. */
async function cacheUploadedFile({files, signal}: FileSession, source: MediaSource, {uri, size}: StoredFile): Promise<void> {
    if (size > MAX_CACHED_UPLOAD_BYTES) {
        return;
    }
    try {
        (await files.cache.addFile(source, (path) => files.storage.importFile(uri, path))).release();
    } catch (error) {
        signal.throwIfAborted();
        logWarning('Caching an uploaded file failed', error);
    }
}

function uploadSource(transfer: Transfer, {url, mimeType}: MediaSource): Promise<MediaSource> {
    return runWithFile(transfer.session, parseUploadUri(url), async (file) => {
        const source = transfer.isEncrypted ?
                {mimeType, ...await transmitEncryptedFile(transfer, file)} :
                {mimeType, url: await transmitFile(transfer, file, toSafeMimeType(mimeType))};
        await cacheUploadedFile(transfer.session, source, file);
        return source;
    });
}

/** Uploads the files of `entry`, encrypted if its room is, and stores the content that refers to them. */
export async function uploadAttachment(session: FileSession, entry: SendQueueRow, signal: AbortSignal): Promise<void> {
    const {database, files} = session;
    const attachment = parseAttachment(parseContent(entry.content));
    if (!attachment) {
        throw new AppError('invalid_input', `The content of queued event ${entry.txn_id} is not an attachment`);
    }

    await files.cleanup;
    await assertWithinUploadLimit(session, attachment.size ?? 0);
    const isEncrypted = await database.read((reader) => isRoomEncrypted(reader, entry.room_id));
    await trackProgress(files, attachment.source.url, async (reportProgress) => {
        const thumbnail = attachment.thumbnail && await uploadSource({session, isEncrypted, signal}, attachment.thumbnail);
        const source = await uploadSource({session, isEncrypted, signal, reportProgress}, attachment.source);
        await database.write((transaction) => completeUpload(transaction, entry.txn_id, buildUploadPatch(source, thumbnail)));
    });
}
