// Keeps verified plaintext. A file is written under a random name and is indexed in SQLite only once it is complete,
// so a partial or corrupted download cannot be found. The least recently used files are evicted, and those of deleted
// messages are discarded. Neither leaves storage while it is open.

import {
    deleteCachedFiles,
    readCachedFile,
    readDiscardedFileNames,
    readExcessFileNames,
    recordCachedFileUse,
    storeCachedFile,
} from '@files/database/cached_files';
import {getMediaExtension, toSafeMimeType} from '@files/utils/media_types';
import {createSessionTask} from '@managers/session_task';

import type {MediaSource} from '@files/types';
import type {FileStorage, StoragePath, StoredFile} from '@typings/platform/file_storage';
import type {SessionContext} from '@typings/session';
import type {BackgroundTask} from '@utils/background_task';

/** A use is recorded at most this often, so that scrolling writes nothing to the database. */
const LAST_USED_RESOLUTION_MS = 60 * 60 * 1000;

/** Includes the file key, so that an event which reuses a URI with another key or hash is verified by itself. */
function getSourceKey({url, mimeType, fileKey, thumbnailSize}: MediaSource): string {
    return JSON.stringify([url, getMediaExtension(mimeType), fileKey?.key, fileKey?.iv, fileKey?.sha256, thumbnailSize]);
}

export class FileCache {
    private readonly session: SessionContext;
    private readonly storage: FileStorage;
    private readonly maxBytes: number;
    private readonly deletionTask: BackgroundTask;
    private readonly namesByOpenFile = new Map<StoredFile, string>();

    constructor(session: SessionContext, storage: FileStorage, maxBytes: number) {
        this.session = session;
        this.storage = storage;
        this.maxBytes = maxBytes;
        this.deletionTask = createSessionTask('Deleting discarded files', session.signal, async () => {
            await this.deleteClosedFiles(await session.database.read(readDiscardedFileNames));
        });
    }

    start(): void {
        this.session.database.subscribe((changes) => {
            if (changes.hasTable('cached_files')) {
                this.deletionTask.requestRun();
            }
        });
        this.deletionTask.requestRun();
    }

    async openFile(source: MediaSource): Promise<StoredFile | undefined> {
        const {database} = this.session;
        const row = await database.read((reader) => readCachedFile(reader, getSourceKey(source)));
        if (!row) {
            return undefined;
        }

        const file = await this.openStoredFile(row.name, source);
        if (!file) {
            await this.deleteFiles([row.name]);
        } else if (Date.now() - row.last_used_ts > LAST_USED_RESOLUTION_MS) {
            await database.write((transaction) => recordCachedFileUse(transaction, row.name));
        }
        return file;
    }

    /** Indexes and opens the file that `writeFile` creates. If that rejects, nothing is kept. */
    async addFile(source: MediaSource, writeFile: (path: StoragePath) => Promise<void>): Promise<StoredFile> {
        const {database, device} = this.session;
        const path: StoragePath = {directory: 'cache', name: device.createUuid() + getMediaExtension(source.mimeType)};
        try {
            await writeFile(path);
            const file = await this.openStoredFile(path.name, source);
            if (!file) {
                throw new Error(`Expected writeFile to create ${path.name}`);
            }

            const row = {name: path.name, source_key: getSourceKey(source), url: source.url, size: file.size, last_used_ts: Date.now()};
            await database.write((transaction) => storeCachedFile(transaction, row));
            await this.deleteClosedFiles(await database.read((reader) => readExcessFileNames(reader, this.maxBytes)));
            return file;
        } catch (error) {
            await this.storage.deleteFile(path);
            throw error;
        }
    }

    private async openStoredFile(name: string, {mimeType}: MediaSource): Promise<StoredFile | undefined> {
        const file = await this.storage.openFile({directory: 'cache', name}, toSafeMimeType(mimeType));
        if (!file) {
            return undefined;
        }

        this.namesByOpenFile.set(file, name);
        const release = () => {
            this.namesByOpenFile.delete(file);
            file.release();
            this.deletionTask.requestRun();
        };
        return {...file, release};
    }

    private async deleteClosedFiles(names: string[]): Promise<void> {
        const openNames = new Set(this.namesByOpenFile.values());
        const closedNames = names.filter((name) => !openNames.has(name));
        if (closedNames.length > 0) {
            await this.deleteFiles(closedNames);
        }
    }

    private async deleteFiles(names: string[]): Promise<void> {
        await this.session.database.write((transaction) => deleteCachedFiles(transaction, names));
        await Promise.all(names.map((name) => this.storage.deleteFile({directory: 'cache', name})));
    }
}
