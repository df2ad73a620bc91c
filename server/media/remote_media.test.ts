import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:net';

import {afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished} from 'vitest';

import {MediaChunkEntity, MediaEntity} from '#database/entities/media';
import {DENIED_SERVER_FIELD} from '@chancery/protocol/errors';
import {parseMxcUri} from '@chancery/protocol/media_api';
import {setAllowList, startTestNetwork} from '@test/federation/network';
import {V1} from '@test/federation/test_peer';
import {defineFederatedMediaTests} from '@test/media/federation_contract';
import {createImage, readImageMetadata} from '@test/media/images';
import {CREATE_PATH, downloadFile, uploadFile} from '@test/media/media_requests';
import {matchError} from '@test/server/http_client';

import {LEASE_DURATION_MS} from './blobs.ts';
import {MediaCache} from './media_cache.ts';
import {decodeMultipart} from './multipart.ts';

import type {TestNetwork} from '@test/federation/network';
import type {PeerResponse, TestPeer} from '@test/federation/test_peer';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

const MAX_FILE_BYTES = 3_000_000;
const CACHE_BYTES = 250_000;

let network: TestNetwork;
let server: TestServer;
let origin: TestServer;
let peer: TestPeer;
let recipient: TestUser;
let sender: TestUser;

beforeAll(async () => {
    network = await startTestNetwork();
    const environment = {
        CHANCERY_MAX_UPLOAD_BYTES: String(MAX_FILE_BYTES),
        CHANCERY_MEDIA_CACHE_BYTES: String(CACHE_BYTES),
        CHANCERY_PRIVATE_NETWORKS: '127.0.0.1/32',
    };
    [server, origin, peer] = await Promise.all([network.startServer({environment}), network.startServer(), network.startPeer()]);
    [recipient, sender] = await Promise.all([server.createUser(), origin.createUser()]);
});

beforeEach(async () => {
    await Promise.all([setAllowList(server, [origin, peer]), setAllowList(origin, [server])]);
});

afterAll(() => network.stop());

function buildMultipartResponse(partHeader: string, content = '', suffix = '\r\n--xyz--\r\n'): PeerResponse {
    const body = Buffer.from(`--xyz\r\nContent-Type: application/json\r\n\r\n{}\r\n--xyz\r\n${partHeader}\r\n\r\n${content}${suffix}`);
    return {headers: {'content-type': 'multipart/mixed; boundary=xyz'}, body};
}

function publishOnPeer(response = buildMultipartResponse('Content-Type: text/plain', 'file')) {
    const mediaId = randomUUID();
    const path = `${V1}/media/download/${mediaId}`;
    peer.setHandler(path, () => response);
    return {mediaId, path, mxcUri: `mxc://${peer.serverName}/${mediaId}`};
}

function countChunks(): Promise<number> {
    return server.services.database.manager.count(MediaChunkEntity);
}

describe('between two Chancery servers', () => {
    defineFederatedMediaTests(() => ({sender, recipient}));

    it('reports content that is not uploaded yet', async () => {
        const {content_uri: mxcUri} = await sender.post(CREATE_PATH);

        expect(await downloadFile(recipient, mxcUri, {suffix: '?timeout_ms=0'})).toMatchObject(matchError(504, 'M_NOT_YET_UPLOADED'));
    });

    it('serves a thumbnail over federation', async () => {
        const {mediaId} = parseMxcUri(await uploadFile(sender, await createImage(200, 100).png().toBuffer()));
        const request = {destination: origin.serverName, method: 'GET', path: `${V1}/media/thumbnail/${mediaId}`};
        using response = await server.services.federation.client.openResponse({...request, query: {width: 20, height: 20}});
        const {content} = await decodeMultipart(response.headers['content-type'], response.body);

        expect(await readImageMetadata({bytes: Buffer.concat(await Array.fromAsync(content))})).toMatchObject({width: 20, height: 10});
    });
});

describe('the allow-list', () => {
    it('of the origin decides who may download', async () => {
        const mxcUri = await uploadFile(sender, 'file');
        await setAllowList(origin, []);
        expect(await downloadFile(recipient, mxcUri)).toMatchObject(matchError(403, 'M_FORBIDDEN'));

        await setAllowList(origin, [server]);
        expect(await downloadFile(recipient, mxcUri)).toMatchObject({status: 200});
    });

    it('prevents any request to a server outside it', async () => {
        const {mxcUri, path} = publishOnPeer();
        await setAllowList(server, []);

        expect(await downloadFile(recipient, mxcUri)).toMatchObject({status: 403, body: {[DENIED_SERVER_FIELD]: peer.serverName}});
        expect(peer.listRequests(path)).toEqual([]);
    });

    it('applies to cached media', async () => {
        const {mxcUri} = publishOnPeer();
        expect(await downloadFile(recipient, mxcUri)).toMatchObject({status: 200});

        await setAllowList(server, []);
        expect(await downloadFile(recipient, mxcUri)).toMatchObject(matchError(403, 'M_FORBIDDEN'));
    });
});

describe('responses of a peer', () => {
    it('may redirect, and the target receives no credentials', async () => {
        peer.setHandler('/redirect', () => ({status: 307, headers: {location: '/target'}}));
        peer.setHandler('/target', () => ({headers: {'content-type': 'text/csv'}, body: Buffer.from('a,b')}));
        const {mxcUri} = publishOnPeer(buildMultipartResponse(`Location: https://${peer.serverName}/redirect`));

        expect(await downloadFile(recipient, mxcUri)).toMatchObject({bytes: Buffer.from('a,b'), headers: {'content-type': 'text/csv'}});
        expect(peer.listRequests('/redirect')[0].headers).not.toHaveProperty('authorization');
    });

    it.each([
        {scheme: 'https', host: '127.0.0.1', expectedCount: 1},
        {scheme: 'https', host: '127.0.0.2', expectedCount: 0},
        {scheme: 'http', host: '127.0.0.1', expectedCount: 0},
    ])('that redirect to $scheme on $host open $expectedCount connections', async ({scheme, host, expectedCount}) => {
        let connectionCount = 0;
        const listener = createServer((socket) => {
            connectionCount++;
            socket.destroy();
        });
        await once(listener.listen(0, host), 'listening');
        onTestFinished(() => listener[Symbol.asyncDispose]());
        const {mxcUri} = publishOnPeer(buildMultipartResponse(`Location: ${scheme}://${host}:${listener.address().port}/`));

        expect(await downloadFile(recipient, mxcUri)).toMatchObject({status: 502});
        expect(connectionCount).toBe(expectedCount);
    });

    it.each([
        ['oversized', () => buildMultipartResponse('Content-Type: text/plain', 'x'.repeat(MAX_FILE_BYTES + 1)), 'M_TOO_LARGE'],
        ['truncated', () => buildMultipartResponse('Content-Type: text/plain', 'x'.repeat(1_000_000), ''), 'M_UNKNOWN'],
        ['not multipart', () => ({body: Buffer.alloc(1_000_000)}), 'M_UNKNOWN'],
        ['a redirect to a missing file', () => buildMultipartResponse(`Location: https://${peer.serverName}/missing`), 'M_UNKNOWN'],
    ])('are refused and not stored when %s', async (_description, buildResponse, errcode) => {
        const chunkCount = await countChunks();

        expect(await downloadFile(recipient, publishOnPeer(buildResponse()).mxcUri)).toMatchObject(matchError(502, errcode));
        expect(await countChunks()).toBe(chunkCount);
    });

    it('lose an invalid type and file name', async () => {
        const {mxcUri} = publishOnPeer(buildMultipartResponse("Content-Type: 文\r\nContent-Disposition: inline; filename*=utf-8''a%00"));

        expect((await downloadFile(recipient, mxcUri)).headers).
            toMatchObject({'content-type': 'application/octet-stream', 'content-disposition': 'attachment'});
    });
});

describe('the cache', () => {
    it('fetches a file once for concurrent and later downloads', async () => {
        const {mxcUri, path} = publishOnPeer();
        await Promise.all([downloadFile(recipient, mxcUri), downloadFile(recipient, mxcUri)]);

        expect((await downloadFile(recipient, mxcUri)).bytes.toString()).toBe('file');
        expect(peer.listRequests(path)).toHaveLength(1);
    });

    it('keeps one copy when two instances load an entry concurrently', async () => {
        const {media} = server.services;
        const key = {serverName: peer.serverName, mediaId: 'contested', variant: 'original'};
        const file = {contentType: 'text/plain', fileName: null, content: [Buffer.from('file')]};
        const chunkCount = await countChunks();

        const entry = await media.cache.getOrLoad(key, async () => {
            await new MediaCache({...server.services, ...media}).getOrLoad(key, async () => file);
            return file;
        });

        expect(await Array.fromAsync(media.blobs.readBlob(entry))).toEqual(file.content);
        expect(await countChunks()).toBe(chunkCount + 1);
    });

    it('evicts the least recently used entries with their bytes, and never an upload', async () => {
        const {database, media} = server.services;
        await database.query('TRUNCATE media, media_blobs, media_chunks');
        const content = 'x'.repeat(CACHE_BYTES / 2);
        const upload = parseMxcUri(await uploadFile(recipient, content));
        const entries = [0, 1, 2].map(() => publishOnPeer(buildMultipartResponse('Content-Type: text/plain', content)));
        for (const [index, {mediaId, mxcUri}] of entries.entries()) {
            await downloadFile(recipient, mxcUri);
            await database.manager.update(MediaEntity, {mediaId}, {cacheAccessTs: index});
        }
        await downloadFile(recipient, entries[0].mxcUri);

        await media.cache.evictEntries();
        await media.blobs.deleteExpiredBlobs(Date.now() + LEASE_DURATION_MS + 1);

        const remainingIds = (await database.manager.find(MediaEntity)).map(({mediaId}) => mediaId);
        expect(new Set(remainingIds)).toEqual(new Set([upload.mediaId, entries[0].mediaId, entries[2].mediaId]));
        expect(await countChunks()).toBe(3);
    });
});
