import {describe, expect, it} from 'vitest';

import {isRoomId, parseServerName, parseUserId} from './identifiers.ts';

describe('parseServerName', () => {
    it.each([
        ['example.org', {host: 'example.org'}],
        ['example.org:8448', {host: 'example.org', port: 8448}],
        ['[2001:db8::1]:443', {host: '[2001:db8::1]', port: 443}],
    ])('parses %s', (serverName, expected) => {
        expect(parseServerName(serverName)).toEqual(expected);
    });

    it.each(['', 'example.org:', 'example.org:0', 'example.org:70000', 'example.org/path', 'a b', '::1'])('rejects "%s"', (serverName) => {
        expect(parseServerName(serverName)).toBeUndefined();
    });
});

describe('parseUserId', () => {
    it('splits at the first colon', () => {
        expect(parseUserId('@ada:localhost:8448')).toEqual({localpart: 'ada', serverName: 'localhost:8448'});
    });

    it.each(['ada:example.org', '@ada', '@ada:', '@a\0da:example.org'])('rejects %j', (userId) => {
        expect(parseUserId(userId)).toBeUndefined();
    });

    it('measures the length limit in UTF-8 bytes', () => {
        expect(parseUserId(`@${'a'.repeat(200)}:example.org`)).toBeDefined();
        expect(parseUserId(`@${'ä'.repeat(200)}:example.org`)).toBeUndefined();
    });
});

describe('isRoomId', () => {
    it('accepts IDs with and without a server name', () => {
        expect(['!abc:example.org', '!abc', '!', 'abc'].map(isRoomId)).toEqual([true, true, false, false]);
    });
});
