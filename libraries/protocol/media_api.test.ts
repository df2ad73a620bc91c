import {describe, expect, it} from 'vitest';

import {buildDownloadPath, formatMxcUri, parseMxcUri} from './media_api.ts';

describe('parseMxcUri', () => {
    it.each(['example.org', 'localhost:8448', '192.0.2.1', '[2001:db8::1]:8448'])('accepts the server name %s', (serverName) => {
        const address = {serverName, mediaId: 'aZ0_-'};

        expect(parseMxcUri(formatMxcUri(address))).toEqual(address);
    });

    it.each([
        'https://example.org/id',
        'mxc://example.org',
        'mxc://example.org/',
        'mxc:///id',
        'mxc://../config',
        'mxc://./id',
        'mxc://example.org/..',
        'mxc://example.org/a/b',
        'mxc://example.org/%2e%2e',
        'mxc://example.org/id?query',
        'mxc://example.org/id#fragment',
        'mxc://example.org/id\n',
        'mxc://user@example.org/id',
        'mxc://example.org\\../id',
        `mxc://example.org/${'a'.repeat(256)}`,
    ])('rejects %j', (mxcUri) => {
        expect(parseMxcUri(mxcUri)).toBeUndefined();
    });
});

describe('buildDownloadPath', () => {
    it('percent-encodes the server name', () => {
        expect(buildDownloadPath({serverName: '[::1]:80', mediaId: 'id'})).toBe('/_matrix/client/v1/media/download/%5B%3A%3A1%5D%3A80/id');
    });
});
