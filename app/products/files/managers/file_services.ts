import {createStore} from 'zustand/vanilla';

import {listUploadPaths} from '@files/actions/upload';
import {readCachedFileNames} from '@files/database/cached_files';
import {readPendingUploads} from '@files/database/uploads';
import {logBackgroundFailure} from '@managers/session_task';

import {FileCache} from './file_cache';

import type {FileServices, TransferProgress} from '@files/types';
import type {FileStorage, StorageDirectory} from '@typings/platform/file_storage';
import type {FilePlatform} from '@typings/platform/files';
import type {SessionContext} from '@typings/session';

const MAX_CACHE_BYTES = 512 * 1024 * 1024;

async function deleteOtherFiles(storage: FileStorage, directory: StorageDirectory, keptNames: Set<string>): Promise<void> {
    const names = (await storage.listFileNames(directory)).filter((name) => !keptNames.has(name));
    await Promise.all(names.map((name) => storage.deleteFile({directory, name})));
}

async function deleteUnreferencedFiles({database}: SessionContext, storage: FileStorage): Promise<void> {
    const uploadPaths = (await database.read(readPendingUploads)).flatMap(listUploadPaths);
    await deleteOtherFiles(storage, 'uploads', new Set(uploadPaths.map((path) => path.name)));
    await deleteOtherFiles(storage, 'cache', new Set(await database.read(readCachedFileNames)));
}

export function createFileServices(session: SessionContext, platform: FilePlatform): FileServices {
    const cache = new FileCache(session, platform.storage, MAX_CACHE_BYTES);
    cache.start();
    return {
        ...platform,
        cache,
        progress: createStore<TransferProgress>(() => new Map()),
        cleanup: deleteUnreferencedFiles(session, platform.storage).catch((error: unknown) => {
            logBackgroundFailure('Deleting unreferenced files', error);
        }),
    };
}
