import {randomBytes} from 'node:crypto';

import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {MediaBlobEntity, MediaChunkEntity, MediaEntity} from '#database/entities/media';
import {computeDigest, downloadFile, openDownload, startUpload, uploadFile} from '@test/media/media_requests';
import {matchError} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

import {LEASE_DURATION_MS} from './blobs.ts';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

/** Larger than the socket buffers of a loopback connection. */
const MAX_UPLOAD_BYTES = 32 * 1024 * 1024;
const POOL_SIZE = 3;

/** Fills one chunk of the PostgreSQL store, and part of a second. */
const PARTIAL_CONTENT = randomBytes(300_000);

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
    server = await startTestServer({environment: {
        CHANCERY_MAX_UPLOAD_BYTES: String(MAX_UPLOAD_BYTES),
        CHANCERY_DATABASE_POOL_SIZE: String(POOL_SIZE),
        CHANCERY_LOG_LEVEL: 'silent',
    }});
    user = await server.createUser();
});

beforeEach(async () => {
    await server.services.database.query('TRUNCATE media, media_blobs, media_chunks');
});

afterAll(() => server.stop());

function countStoredRows(): Promise<number[]> {
    return Promise.all([MediaEntity, MediaBlobEntity, MediaChunkEntity].map((entity) => server.services.database.manager.count(entity)));
}

/** Resolves once the server has stored the first chunk. */
async function startPartialUpload(uploader = user, headers = {}) {
    const countChunks = () => server.services.database.manager.count(MediaChunkEntity);
    const initialChunkCount = await countChunks();
    const upload = startUpload(uploader, headers);
    upload.request.write(PARTIAL_CONTENT);
    await expect.poll(countChunks).toBe(initialChunkCount + 1);
    return upload;
}

describe('an upload leaves nothing behind', () => {
    it('when its declared length exceeds the limit, which is refused before the body is sent', async () => {
        const {request, result} = startUpload(user, {'content-length': MAX_UPLOAD_BYTES + 1});

        expect(await result).toMatchObject(matchError(413, 'M_TOO_LARGE'));
        expect(await countStoredRows()).toEqual([0, 0, 0]);
        request.destroy();
    });

    it('when a body of undeclared length exceeds the limit', async () => {
        const {request, result} = await startPartialUpload();
        request.end(Buffer.alloc(MAX_UPLOAD_BYTES));

        expect(await result).toMatchObject(matchError(413, 'M_TOO_LARGE'));
        expect(await countStoredRows()).toEqual([0, 0, 0]);
    });

    it.each([{}, {'content-length': MAX_UPLOAD_BYTES}])('when the client disconnects, with headers %j', async (headers) => {
        const {request} = await startPartialUpload(user, headers);
        request.destroy();

        await expect.poll(countStoredRows).toEqual([0, 0, 0]);
    });

    it('when its process is killed, once the lease has expired', async () => {
        const serverProcess = await server.startProcess();
        await startPartialUpload(user.connectTo(serverProcess));
        await serverProcess.stop('SIGKILL');
        await server.services.media.blobs.deleteExpiredBlobs(Date.now() + LEASE_DURATION_MS + 1);

        expect(await countStoredRows()).toEqual([0, 0, 0]);
    });

    it('when its account is deactivated before it finishes', async () => {
        const [admin, uploader] = await Promise.all([server.createUser({admin: true}), server.createUser()]);
        const {request, result} = await startPartialUpload(uploader);
        await admin.post(`/admin/users/${uploader.userId}/deactivate`);
        request.end();

        expect(await result).toMatchObject(matchError(401, 'M_UNKNOWN_TOKEN'));
        expect(await countStoredRows()).toEqual([0, 0, 0]);
    });

    it('when it finishes after its blob was deleted, which fails it', async () => {
        const {request, result} = await startPartialUpload();
        await server.services.media.blobs.deleteExpiredBlobs(Date.now() + LEASE_DURATION_MS + 1);
        request.end();

        expect(await result).toMatchObject({status: 500});
        expect(await countStoredRows()).toEqual([0, 0, 0]);
    });
});

describe('the deletion of expired blobs', () => {
    it('keeps a finished upload', async () => {
        const mxcUri = await uploadFile(user, 'file');
        await server.services.media.blobs.deleteExpiredBlobs(Number.MAX_SAFE_INTEGER);

        expect((await downloadFile(user, mxcUri)).bytes.toString()).toBe('file');
    });

    it('keeps an upload in progress whose lease is renewed', async () => {
        const {request, result} = await startPartialUpload();
        const laterTs = Date.now() + (2 * LEASE_DURATION_MS);
        await server.services.media.blobs.renewLeases(laterTs);
        await server.services.media.blobs.deleteExpiredBlobs(laterTs);
        request.end();

        expect((await downloadFile(user, (await result).body.mxcUri)).digest).toBe(computeDigest(PARTIAL_CONTENT));
    });
});

describe('slow clients', () => {
    it('hold no database connection while they upload', async () => {
        const uploads = [];
        for (let index = 0; index < 2 * POOL_SIZE; index++) {
            uploads.push(await startPartialUpload());
        }

        expect(await server.request('GET', '/health')).toMatchObject({status: 200});
        for (const {request, result} of uploads) {
            request.end();
            expect(await result).toMatchObject({status: 200});
        }
    });

    it('hold no database connection while they download', async () => {
        const mxcUri = await uploadFile(user, Buffer.alloc(MAX_UPLOAD_BYTES));
        const responses = await Promise.all(Array.from({length: 2 * POOL_SIZE}, () => openDownload(user, mxcUri)));

        expect(await server.request('GET', '/health')).toMatchObject({status: 200});
        await Promise.all(responses.map(({body}) => body.cancel()));
    });

    it('make the server read from the store only as they read', async () => {
        const mxcUri = await uploadFile(user, Buffer.alloc(MAX_UPLOAD_BYTES));
        const pausedResponse = await openDownload(user, mxcUri);

        // Without back-pressure the server would have read the whole file for the first request by the end of the second.
        await downloadFile(user, mxcUri);
        await server.services.database.query('TRUNCATE media_chunks');

        await expect(pausedResponse.arrayBuffer()).rejects.toThrow();
    });
});

it('answers with an error response when the store has lost a blob', async () => {
    const mxcUri = await uploadFile(user, 'file');
    await server.services.database.query('TRUNCATE media_chunks');

    expect(await downloadFile(user, mxcUri)).toMatchObject(matchError(500, 'M_UNKNOWN'));
});
