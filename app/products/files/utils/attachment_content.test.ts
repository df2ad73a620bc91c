import {describe, expect, test} from 'vitest';

import {parseAttachment} from './attachment_content';
import {truncateFileName} from './file_name';
import {toSafeMimeType} from './media_types';
import {getThumbnailFrame, getThumbnailSource} from './thumbnail';

const MXC_URI = 'mxc://example.test/abc';
const ENCRYPTED_FILE = {
    v: 'v2',
    url: MXC_URI,
    key: {alg: 'A256CTR', k: 'k'.repeat(43)},
    iv: 'i'.repeat(22),
    hashes: {sha256: 'h'.repeat(43)},
};

function parseImage(fields: object) {
    return parseAttachment({msgtype: 'm.image', body: 'site.jpg', url: MXC_URI, ...fields});
}

describe('parseAttachment', () => {
    test('prefers the encrypted file to a plain URI', () => {
        expect(parseImage({file: ENCRYPTED_FILE}).source.fileKey).toMatchObject({sha256: ENCRYPTED_FILE.hashes.sha256});
    });

    test.each([
        {url: 'https://example.test/site.jpg'},
        {url: 'mxc://example.test/../logout'},
        {url: 'mxc://../abc'},
        {url: 'upload://../../chancery.db'},
        {file: {...ENCRYPTED_FILE, url: 'mxc://example.test/a?b'}},
        {file: {...ENCRYPTED_FILE, hashes: {}}},
        {file: {...ENCRYPTED_FILE, iv: 'short'}},
    ])('refuses %j', (fields) => {
        expect(parseImage(fields)).toBeUndefined();
    });

    test('ignores malformed details', () => {
        const attachment = parseImage({info: {size: -1, w: 'wide', h: 0, thumbnail_url: 'https://example.test/pixel'}});

        expect(attachment).toMatchObject({kind: 'image', size: undefined, dimensions: undefined, thumbnail: undefined});
    });

    test('reads a body that differs from the file name as a caption', () => {
        expect(parseImage({filename: 'a.jpg', body: 'North wall'})).toMatchObject({name: 'a.jpg', caption: 'North wall'});
    });

    test.each([
        ['../../etc/passwd', '.._.._etc_passwd'],
        ['invoice\u202efdp.exe', 'invoicefdp.exe'],
        ['..', 'file'],
        ['می\u200cخواهم.txt', 'می\u200cخواهم.txt'],
    ])('reads the name %j as %j', (body, expectedName) => {
        expect(parseImage({body}).name).toBe(expectedName);
    });
});

test.each(['image/svg+xml', 'text/html', 'application/pdf', 'image/png,text/html'])('%s is only ever a download', (mimetype) => {
    expect([parseImage({info: {mimetype}}).kind, toSafeMimeType(mimetype)]).toEqual(['file', 'application/octet-stream']);
});

test('a large encrypted picture without a thumbnail is not downloaded for the timeline', () => {
    expect(getThumbnailSource(parseImage({file: ENCRYPTED_FILE, info: {size: 50_000_000}}))).toBeUndefined();
});

test('the frame of a picture with extreme proportions stays usable', () => {
    expect(getThumbnailFrame(parseImage({info: {w: 1, h: 1e9}}))).toEqual({width: 160, height: 280});
});

test('a name is truncated between characters, and keeps its extension', () => {
    expect(truncateFileName(`${'録'.repeat(200)}.pdf`)).toBe(`${'録'.repeat(83)}.pdf`);
});
