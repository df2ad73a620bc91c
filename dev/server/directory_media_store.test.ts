import {mkdtempDisposable, readdir} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {beforeAll} from 'vitest';

import {defineStoreContract} from '@test/media/store_contract';

import {openDirectoryMediaStore} from './directory_media_store.ts';

import type {StoreFixture} from '@test/media/store_contract';

let fixture: StoreFixture;

beforeAll(async () => {
    const directory = await mkdtempDisposable(path.join(tmpdir(), 'chancery-media-'));
    fixture = {
        store: await openDirectoryMediaStore(directory.path),
        hasStoredData: async (blobId) => (await readdir(directory.path)).includes(blobId),
    };
    return () => directory.remove();
});

defineStoreContract(() => fixture);
