import sharp from 'sharp';
import {afterAll, beforeAll, expect, it} from 'vitest';

import {createImage, readImageMetadata} from '@test/media/images';
import {downloadThumbnail, uploadFile} from '@test/media/media_requests';
import {matchError} from '@test/server/http_client';
import {startTestServer} from '@test/server/test_server';

import type {ThumbnailSize} from '@chancery/protocol/media_api';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

let server: TestServer;
let user: TestUser;

beforeAll(async () => {
    server = await startTestServer();
    user = await server.createUser();
});

afterAll(() => server.stop());

/** Every image is declared as PNG, so that only its content decides how it is decoded. */
async function requestThumbnail(image: Buffer | string, size?: Partial<ThumbnailSize>, suffix?: string) {
    return downloadThumbnail(user, await uploadFile(user, image, {contentType: 'image/png'}), size, {suffix});
}

it.each([['jpeg', 'jpeg'], ['png', 'png'], ['webp', 'png'], ['gif', 'png']])('scales %s to %s', async (sourceFormat, format) => {
    const response = await requestThumbnail(await createImage(200, 100).toFormat(sourceFormat).toBuffer());

    expect(response.headers).toMatchObject({'content-type': `image/${format}`, 'content-disposition': expect.stringMatching(/^inline/)});
    expect(await readImageMetadata(response)).toMatchObject({format, width: 32, height: 16});
});

it('crops to the requested size', async () => {
    const response = await requestThumbnail(await createImage(200, 100).png().toBuffer(), {method: 'crop'});

    expect(await readImageMetadata(response)).toMatchObject({width: 32, height: 32});
});

it.each(['crop', 'scale'])('does not enlarge with method %s', async (method) => {
    const response = await requestThumbnail(await createImage(20, 10).png().toBuffer(), {method});

    expect(await readImageMetadata(response)).toMatchObject({width: 20, height: 10});
});

it('applies the EXIF orientation and drops the EXIF data', async () => {
    const photo = await createImage(200, 100).withMetadata({orientation: 6}).jpeg().toBuffer();
    const {width, height, exif} = await readImageMetadata(await requestThumbnail(photo));

    expect({width, height, exif}).toEqual({width: 16, height: 32, exif: undefined});
});

it.each([['&animated=true', 2], ['&animated=false', 1], ['', 1]])('with %j returns %i frames of a GIF', async (suffix, frameCount) => {
    const frames = await Promise.all(['red', 'blue'].map((colour) => createImage(64, 64, colour).png().toBuffer()));
    const animation = await sharp(frames, {join: {animated: true}}).gif().toBuffer();
    const {pages = 1} = await readImageMetadata(await requestThumbnail(animation, {}, suffix));

    expect(pages).toBe(frameCount);
});

it('renders each size once', async () => {
    const mxcUri = await uploadFile(user, await createImage(200, 100).png().toBuffer());
    const readEtag = async (width: number) => (await downloadThumbnail(user, mxcUri, {width})).headers.etag;

    expect(new Set([...await Promise.all([10, 10, 20].map(readEtag)), await readEtag(10)]).size).toBe(2);
});

it.each([
    ['SVG', () => '<svg xmlns="http://www.w3.org/2000/svg" width="64" height="64"/>'],
    ['TIFF', () => createImage(64, 64).tiff().toBuffer()],
    ['AVIF', () => createImage(64, 64).avif().toBuffer()],
    ['a truncated PNG', async () => (await createImage(640, 640).png().toBuffer()).subarray(0, 200)],
    ['an empty file', () => ''],
])('does not decode %s', async (_description, createFile) => {
    expect(await requestThumbnail(await createFile())).toMatchObject(matchError(400, 'M_UNKNOWN'));
});

it.each([
    ['pixel', () => createImage(8_000, 4_001).jpeg({optimiseCoding: false}).toBuffer()],
    ['byte', () => Buffer.alloc((25 * 1024 * 1024) + 1)],
])('refuses an image past the %s limit', async (_unit, createFile) => {
    expect(await requestThumbnail(await createFile())).toMatchObject(matchError(413, 'M_TOO_LARGE'));
});

it.each([{width: 0}, {height: -1}, {width: 1.5}, {method: 'stretch'}])('refuses the parameters %j', async (size) => {
    expect(await requestThumbnail(await createImage(64, 64).png().toBuffer(), size)).toMatchObject(matchError(400, 'M_INVALID_PARAM'));
});
