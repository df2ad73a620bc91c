import {randomBytes} from 'node:crypto';

import {parse as parseDisposition} from 'content-disposition';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {deleteExpiredRows} from '#database/expired_rows';
import {CLIENT_MEDIA_PATH} from '@chancery/protocol/media_api';
import {buildReservedUploadPath, computeDigest, CREATE_PATH, downloadFile, uploadFile} from '@test/media/media_requests';
import {matchError} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

import {MAX_RESERVATIONS_PER_USER} from './local_media.ts';

import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

const MAX_UPLOAD_BYTES = 1_000_000;

let server: TestServer;
let alice: TestUser;
let bob: TestUser;

beforeAll(async () => {
    server = await startTestServer({environment: {CHANCERY_MAX_UPLOAD_BYTES: String(MAX_UPLOAD_BYTES)}});
    [alice, bob] = await Promise.all([server.createUser(), server.createUser()]);
});

afterAll(() => server.stop());

describe('uploads', () => {
    it.each([CLIENT_MEDIA_PATH, '/_matrix/media/v3'])('advertises the limit under %s', async (prefix) => {
        expect(await alice.get(`${prefix}/config`)).toEqual({'m.upload.size': MAX_UPLOAD_BYTES});
    });

    it.each([0, 1, MAX_UPLOAD_BYTES])('returns %i bytes sent to POST /media unchanged', async (byteCount) => {
        const rawBody = randomBytes(byteCount);
        const {mxcUri} = await alice.requestOk('POST', '/media', {rawBody});

        expect(await downloadFile(bob, mxcUri)).toMatchObject({
            status: 200,
            digest: computeDigest(rawBody),
            headers: {'content-length': String(byteCount), 'content-type': 'application/octet-stream', 'content-disposition': 'attachment'},
        });
    });

    it.each(['Größe.txt', '議事録 📎.pdf', 'تقرير.pdf', '../a\\b', '"a"; b=%41', 'a\r\nb: c'])('keeps the file name %j', async (filename) => {
        const {headers} = await downloadFile(bob, await uploadFile(alice, 'file', {filename}));

        expect(parseDisposition(headers['content-disposition']).parameters.filename).toBe(filename);
    });
});

describe('downloads', () => {
    let mxcUri: string;

    beforeAll(async () => {
        mxcUri = await uploadFile(alice, '0123456789', {contentType: 'text/plain', filename: 'digits.txt'});
    });

    it('are sandboxed and not sniffed', async () => {
        const {headers} = await downloadFile(bob, mxcUri);

        expect(headers['content-security-policy']).toMatch(/^sandbox; default-src 'none'/);
        expect(headers['x-content-type-options']).toBe('nosniff');
    });

    it.each([
        ['image/png', 'inline'],
        ['Text/Plain; charset=utf-8', 'inline'],
        ['text/html', 'attachment'],
        ['image/svg+xml', 'attachment'],
        ['image/png;,text/html', 'attachment'],
    ])('serve %s as %s', async (contentType, disposition) => {
        const {headers} = await downloadFile(bob, await uploadFile(alice, 'file', {contentType}));

        expect(headers).toMatchObject({'content-type': contentType, 'content-disposition': disposition});
    });

    it('take a file name from the path', async () => {
        const {headers} = await downloadFile(bob, mxcUri, {suffix: '/renamed.txt'});

        expect(parseDisposition(headers['content-disposition']).parameters.filename).toBe('renamed.txt');
    });

    it('answer HEAD with the length', async () => {
        expect(await downloadFile(bob, mxcUri, {method: 'HEAD'})).toMatchObject({status: 200, headers: {'content-length': '10'}});
    });

    it.each([
        ['2-4', '234', '2-4'],
        ['7-', '789', '7-9'],
        ['-2', '89', '8-9'],
        ['8-99', '89', '8-9'],
    ])('serve the range %s', async (range, text, servedRange) => {
        expect(await downloadFile(bob, mxcUri, {headers: {range: `bytes=${range}`}})).
            toMatchObject({status: 206, bytes: Buffer.from(text), headers: {'content-range': `bytes ${servedRange}/10`}});
    });

    it.each([
        {range: 'bytes=-99'},
        {range: 'bytes=0-1,5-6'},
        {range: 'lines=0-1'},
        {range: 'bytes=0-1', 'if-range': '"other"'},
    ])('serve the whole file for %j', async (headers) => {
        expect(await downloadFile(bob, mxcUri, {headers})).toMatchObject({status: 200, bytes: Buffer.from('0123456789')});
    });

    it('refuse a range past the end', async () => {
        expect(await downloadFile(bob, mxcUri, {headers: {range: 'bytes=10-'}})).
            toMatchObject({status: 416, headers: {'content-range': 'bytes */10'}});
    });

    it('answer an unknown ID with 404', async () => {
        expect(await downloadFile(bob, `${mxcUri}x`)).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });

    it('refuse a media ID that is a path', async () => {
        const response = await bob.request('GET', `${CLIENT_MEDIA_PATH}/download/${server.serverName}/..%2Fconfig`);

        expect(response).toMatchObject(matchError(400, 'M_INVALID_PARAM'));
    });

    it.each(['download', 'thumbnail'])('are not found on the unauthenticated %s route', async (endpoint) => {
        const response = await server.request('GET', mxcUri.replace('mxc:/', `/_matrix/media/v3/${endpoint}`));

        expect(response).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });
});

describe('asynchronous uploads', () => {
    async function reserveMediaId(user = alice): Promise<string> {
        return (await user.post(CREATE_PATH)).content_uri;
    }

    function uploadContent(user: TestUser, mxcUri: string, rawBody = 'file') {
        return user.request('PUT', buildReservedUploadPath(mxcUri), {rawBody});
    }

    it('answer a download with 504 until its timeout, and with the content once that arrives', async () => {
        const mxcUri = await reserveMediaId();
        const pendingDownload = downloadFile(bob, mxcUri);
        expect(await downloadFile(bob, mxcUri, {suffix: '?timeout_ms=100'})).toMatchObject(matchError(504, 'M_NOT_YET_UPLOADED'));

        await uploadContent(alice, mxcUri);
        expect(await pendingDownload).toMatchObject({status: 200, bytes: Buffer.from('file')});
    });

    it('accept content only from the creator', async () => {
        const mxcUri = await reserveMediaId();

        expect(await uploadContent(bob, mxcUri)).toMatchObject(matchError(403, 'M_FORBIDDEN'));
        expect(await uploadContent(alice, mxcUri)).toMatchObject({status: 200});
    });

    it('cannot overwrite media', async () => {
        expect(await uploadContent(alice, await uploadFile(alice, 'first'))).toMatchObject(matchError(409, 'M_CANNOT_OVERWRITE_MEDIA'));
    });

    it('keep exactly one of two concurrent uploads', async () => {
        const mxcUri = await reserveMediaId();
        const texts = ['first', 'second'];
        const statuses = await Promise.all(texts.map(async (text) => (await uploadContent(alice, mxcUri, text)).status));

        expect(statuses.toSorted()).toEqual([200, 409]);
        expect((await downloadFile(bob, mxcUri)).bytes.toString()).toBe(texts[statuses.indexOf(200)]);
    });

    it('can be retried after a failure', async () => {
        const mxcUri = await reserveMediaId();

        expect(await uploadContent(alice, mxcUri, 'x'.repeat(MAX_UPLOAD_BYTES + 1))).toMatchObject(matchError(413, 'M_TOO_LARGE'));
        expect(await uploadContent(alice, mxcUri)).toMatchObject({status: 200});
    });

    it('expire', async () => {
        const {content_uri: mxcUri, unused_expires_at: expiresTs} = await alice.post(CREATE_PATH);
        await deleteExpiredRows(server.services.database, expiresTs + 1);

        expect(await uploadContent(alice, mxcUri)).toMatchObject(matchError(404, 'M_NOT_FOUND'));
    });

    it('are limited per user while they are pending', async () => {
        const mxcUris = await Promise.all(Array.from({length: MAX_RESERVATIONS_PER_USER}, () => reserveMediaId(bob)));
        expect(await bob.request('POST', CREATE_PATH)).toMatchObject(matchError(429, 'M_LIMIT_EXCEEDED'));

        await uploadContent(bob, mxcUris[0]);
        expect(await bob.request('POST', CREATE_PATH)).toMatchObject({status: 200});
    });
});
