import {appendFile, copyFile, mkdir, open, readdir, readFile, rm, stat} from 'node:fs/promises';
import path from 'node:path';

import {fileCrypto} from '@platform/files/crypto.web';

import {createSharpEncoder} from './sharp_encoder';

import type {Bytes, FileStorage, StoragePath} from '@typings/platform/file_storage';
import type {FilePlatform, PostFile} from '@typings/platform/files';
import type {Fetch} from '@typings/runtime';

async function readBytes(filePath: string, offset: number, length: number): Promise<Bytes> {
    const handle = await open(filePath);
    const {buffer, bytesRead} = await handle.read(new Uint8Array(length), 0, length, offset).finally(() => handle.close());
    return buffer.subarray(0, bytesRead);
}

function createNodeFileStorage(rootDirectory: string): FileStorage {
    const getFilePath = ({directory, name}: StoragePath) => path.join(rootDirectory, directory, name);
    const createDirectory = (directory: string) => mkdir(path.join(rootDirectory, directory), {recursive: true});
    return {
        appendBytes: async (storagePath, bytes) => {
            await createDirectory(storagePath.directory);
            await appendFile(getFilePath(storagePath), bytes);
        },
        importFile: async (uri, storagePath) => {
            await createDirectory(storagePath.directory);
            await copyFile(uri, getFilePath(storagePath));
        },
        openFile: async (storagePath) => {
            const uri = getFilePath(storagePath);
            const stats = await stat(uri).catch(() => undefined);
            return stats && {uri, size: stats.size, readBytes: (...range) => readBytes(uri, ...range), release: () => undefined};
        },
        listFileNames: (directory) => readdir(path.join(rootDirectory, directory)).catch(() => []),
        deleteFile: (storagePath) => rm(getFilePath(storagePath), {force: true}),
        deleteAllFiles: () => rm(rootDirectory, {recursive: true, force: true}),
    };
}

/** Its URIs are file system paths. The cipher is the browsers' own implementation. */
export function createNodeFilePlatform(deviceDirectory: string): FilePlatform {
    const storage = createNodeFileStorage(path.join(deviceDirectory, 'files'));
    return {storage, crypto: fileCrypto, encoder: createSharpEncoder(deviceDirectory)};
}

export function createPostFile(fetch: Fetch): PostFile {
    return async (url, {uri, headers, signal, onProgress}) => {
        const body = await readFile(uri);
        const response = await fetch(url, {method: 'POST', headers, body, signal});
        onProgress(body.length);
        return {status: response.status, body: await response.text()};
    };
}
