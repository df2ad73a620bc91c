import {beforeAll} from 'vitest';

import {MediaChunkEntity} from '#database/entities/media';
import {defineStoreContract} from '@test/media/store_contract';
import {startTestServer} from '@test/server/test_server';

import {PostgresMediaStore} from './postgres_store.ts';

import type {StoreFixture} from '@test/media/store_contract';

let fixture: StoreFixture;

beforeAll(async () => {
    const server = await startTestServer();
    fixture = {
        store: new PostgresMediaStore(server.services),
        hasStoredData: (blobId) => server.services.database.manager.existsBy(MediaChunkEntity, {blobId}),
    };
    return () => server.stop();
});

defineStoreContract(() => fixture);
