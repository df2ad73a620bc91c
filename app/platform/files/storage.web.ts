// A file is a sequence of blobs in IndexedDB. The browser keeps them on disk, and each append is durable by itself. In OPFS, a page's
// writes last only once the file is closed.

import {openDB, type DBSchema, type IDBPDatabase} from 'idb';

import {AppError} from '@utils/errors';

import {createLocalFile, getBlob} from './blob_uris';

import type {Bytes, FileStorage, StorageDirectory, StoragePath} from '@typings/platform/file_storage';

type PathKey = [StorageDirectory, string];

type Schema = DBSchema & {
    chunks: {key: number; value: StoragePath & {blob: Blob}; indexes: {path: PathKey}};
};

const COPY_CHUNK_BYTES = 4 * 1024 * 1024;

let connection: Promise<IDBPDatabase<Schema>> | undefined;

function getDatabase(): Promise<IDBPDatabase<Schema>> {
    connection ??= openDB<Schema>('chancery-files', 1, {
        upgrade: (database) => database.createObjectStore('chunks', {autoIncrement: true}).createIndex('path', ['directory', 'name']),
        terminated: () => {
            connection = undefined;
        },
    });
    return connection;
}

async function appendBytes({directory, name}: StoragePath, bytes: Bytes): Promise<void> {
    const blob = new Blob([bytes]);
    try {
        await (await getDatabase()).add('chunks', {directory, name, blob});
    } catch (error) {
        const isFull = error instanceof DOMException && error.name === 'QuotaExceededError';
        throw isFull ? new AppError('storage_full', `No quota for ${blob.size} more bytes`, error) : error;
    }
}

async function readBytes(blob: Blob, offset: number, length: number): Promise<Bytes> {
    try {
        return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
    } catch (error) {
        throw new AppError('file_unreadable', `Cannot read ${length} bytes at offset ${offset}`, error);
    }
}

/** Chromium can kill a tab that slices or wraps a blob from IndexedDB (crbug.com/392376370), so each is read into a new one. */
async function joinStoredBlobs(storedBlobs: Blob[], mimeType: string): Promise<Blob> {
    const copies: Blob[] = [];
    try {
        for (const storedBlob of storedBlobs) {
            copies.push(new Blob([await storedBlob.arrayBuffer()]));
        }
    } catch (error) {
        throw new AppError('file_unreadable', `Cannot read chunk ${copies.length} of ${storedBlobs.length}`, error);
    }
    return new Blob(copies, {type: mimeType});
}

/** Copies the bytes, because IndexedDB may store a picked file as a mere reference to the original. */
async function importFile(uri: string, path: StoragePath): Promise<void> {
    const blob = getBlob(uri);
    let offset = 0;
    do {
        await appendBytes(path, await readBytes(blob, offset, COPY_CHUNK_BYTES));
        offset += COPY_CHUNK_BYTES;
    } while (offset < blob.size);
}

export const fileStorage: FileStorage = {
    appendBytes,
    importFile,
    openFile: async ({directory, name}, mimeType) => {
        const chunks = await (await getDatabase()).getAllFromIndex('chunks', 'path', [directory, name]);
        if (chunks.length === 0) {
            return undefined;
        }

        const blob = await joinStoredBlobs(chunks.map((chunk) => chunk.blob), mimeType);
        return {...createLocalFile(blob), readBytes: (offset, length) => readBytes(blob, offset, length)};
    },
    listFileNames: async (directory) => {
        // An array sorts after every string.
        const range = IDBKeyRange.bound([directory], [directory, []]);
        const index = (await getDatabase()).transaction('chunks').store.index('path');
        const names: string[] = [];
        for (let cursor = await index.openKeyCursor(range, 'nextunique'); cursor; cursor = await cursor.continue()) {
            names.push(cursor.key[1]);
        }
        return names;
    },
    deleteFile: async ({directory, name}) => {
        const {store, done} = (await getDatabase()).transaction('chunks', 'readwrite');
        const keys = await store.index('path').getAllKeys([directory, name]);
        await Promise.all([...keys.map((key) => store.delete(key)), done]);
    },
    deleteAllFiles: async () => (await getDatabase()).clear('chunks'),
};
