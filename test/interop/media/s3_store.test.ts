import {randomBytes} from 'node:crypto';

import {afterAll, beforeAll, describe, expect, it, onTestFinished} from 'vitest';

import {S3MediaStore} from '@chancery/server/media/stores/s3_store';
import {computeDigest, downloadFile, uploadFile} from '@test/media/media_requests';
import {defineStoreContract} from '@test/media/store_contract';
import {startTestServer} from '@test/server/test_server';

import {startSeaweedFs} from './seaweedfs.ts';

import type {S3Bucket} from '@chancery/server/media/stores/s3_store';
import type {Environment} from '@test/server/server_process';
import type {AwsClient} from 'aws4fetch';

const resources = new AsyncDisposableStack();
let bucket: S3Bucket;
let client: AwsClient;

beforeAll(async () => {
    ({bucket, client} = await startSeaweedFs(resources));
});

afterAll(() => resources.disposeAsync());

/** Searches the listings of objects and of unfinished multipart uploads. */
async function hasStoredData(blobId: string): Promise<boolean> {
    const responses = await Promise.all(['list-type=2', 'uploads'].map((query) => client.fetch(`${bucket.bucketUrl}?${query}`)));
    const listings = await Promise.all(responses.map((response) => response.text()));
    return listings.some((listing) => listing.includes(`<Key>${blobId}</Key>`));
}

function startServerOnBucket(environment: Environment = {}) {
    return startTestServer({environment: {
        CHANCERY_S3_BUCKET_URL: bucket.bucketUrl,
        CHANCERY_S3_ACCESS_KEY_ID: bucket.accessKeyId,
        CHANCERY_S3_SECRET_ACCESS_KEY: bucket.secretAccessKey,
        ...environment,
    }});
}

describe('the store contract', () => defineStoreContract(() => ({store: new S3MediaStore(bucket), hasStoredData})));

describe('a server with S3 settings', () => {
    it('keeps media in the bucket instead of the database', async () => {
        const server = await startServerOnBucket();
        onTestFinished(() => server.stop());
        const user = await server.createUser();
        const bytes = randomBytes(6_000_000);
        const {digest, headers} = await downloadFile(user, await uploadFile(user, bytes));

        expect(digest).toBe(computeDigest(bytes));
        expect(await hasStoredData(JSON.parse(headers.etag))).toBe(true);
        expect(await server.services.database.query('SELECT FROM media_chunks')).toEqual([]);
    });

    it('refuses to start with a wrong secret', async () => {
        await expect(startServerOnBucket({CHANCERY_S3_SECRET_ACCESS_KEY: 'wrong'})).rejects.toThrow(/HTTP 403.*CHANCERY_S3_/);
    });

    it('refuses to start with an unknown bucket', async () => {
        await expect(startServerOnBucket({CHANCERY_S3_BUCKET_URL: `${bucket.bucketUrl}x`})).rejects.toThrow(/HTTP 404.*CHANCERY_S3_/);
    });

    it('refuses to start with incomplete settings', async () => {
        await expect(startServerOnBucket({CHANCERY_S3_BUCKET_URL: undefined})).rejects.toThrow('Set all of');
    });
});
