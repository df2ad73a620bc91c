import {afterEach, expect, test, vi} from 'vitest';

import {discardCachedFiles} from '@database/writers/cached_files';
import {startScriptedApp} from '@test/app/scripted_app';

import {FileCache} from './file_cache';

const FILE_BYTES = 10;
const DAY_MS = 24 * 60 * 60 * 1000;

function buildSource(mediaId: string) {
    return {url: `mxc://example.test/${mediaId}`, mimeType: 'image/png'};
}

/** The cache has room for two files. */
async function startCache() {
    const {app: {session}} = await startScriptedApp();
    const {storage, cleanup} = session.files;
    await cleanup;
    const cache = new FileCache(session, storage, 2 * FILE_BYTES);
    const addOpenFile = (mediaId: string) => {
        return cache.addFile(buildSource(mediaId), (path) => storage.appendBytes(path, new Uint8Array(FILE_BYTES)));
    };
    const addFiles = async (...mediaIds: string[]) => {
        for (const mediaId of mediaIds) {
            (await addOpenFile(mediaId)).release();
        }
    };
    const isCached = async (mediaId: string) => {
        const file = await cache.openFile(buildSource(mediaId));
        file?.release();
        return file !== undefined;
    };
    return {storage, addOpenFile, addFiles, isCached};
}

afterEach(() => vi.useRealTimers());

test('evicts the least recently used file', async () => {
    const {storage, addFiles, isCached} = await startCache();
    await addFiles('a', 'b');
    vi.setSystemTime(Date.now() + DAY_MS);
    await isCached('a');

    await addFiles('c');

    expect(await Promise.all(['a', 'b', 'c'].map(isCached))).toEqual([true, false, true]);
    expect(await storage.listFileNames('cache')).toHaveLength(2);
});

test('keeps a file that is open', async () => {
    const {addOpenFile, addFiles, isCached} = await startCache();
    await addOpenFile('a');

    await addFiles('b', 'c');

    expect(await isCached('a')).toBe(true);
});

test('misses a file that the system has deleted', async () => {
    const {storage, addFiles, isCached} = await startCache();
    await addFiles('a');

    await storage.deleteAllFiles();

    expect(await isCached('a')).toBe(false);
});

test('keeps one of two files that were added for the same source', async () => {
    const {storage, addFiles} = await startCache();

    await addFiles('a', 'a');

    await expect.poll(() => storage.listFileNames('cache')).toHaveLength(1);
});

test('deletes a discarded file once it is released', async () => {
    const {app: {session: {database, files: {cache, cleanup, storage}}}} = await startScriptedApp();
    await cleanup;
    const source = buildSource('a');
    const file = await cache.addFile(source, (path) => storage.appendBytes(path, new Uint8Array(FILE_BYTES)));
    await database.write((transaction) => discardCachedFiles(transaction, [{content: JSON.stringify(source)}]));
    expect(await cache.openFile(source)).toBeUndefined();
    expect(await storage.listFileNames('cache')).toHaveLength(1);

    file.release();

    await expect.poll(() => storage.listFileNames('cache')).toEqual([]);
});
