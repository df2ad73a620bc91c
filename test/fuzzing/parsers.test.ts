import * as fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {parseRoomAlias, parseServerName, parseUserId} from '@chancery/protocol/identifiers';
import {parseMxcUri} from '@chancery/protocol/media_api';
import {parseAuthorizationHeader} from '@chancery/server/federation/transport/request_signing';
import {encodeCanonicalJson} from '@chancery/server/rooms/protocol/canonical_json';

const PARAMETERS = {seed: 1, numRuns: 1_000};
const FRAGMENTS = [...'@#!$:/.[]",=\\% \t\n\0é😀\uD800a0', '..', 'a.org', ':a.org', ':8448', ':99999', '[::1]', 'a'.repeat(250)];

const textArbitrary = fc.string({unit: fc.constantFrom(...FRAGMENTS), maxLength: 4});
const serverNameArbitrary = fc.oneof(textArbitrary, fc.domain());

describe('identifier parsers', () => {
    it.each([['@', parseUserId], ['#', parseRoomAlias]])('accept a %s identifier only whole and within 255 bytes', (sigil, parse) => {
        return fc.assert(fc.property(textArbitrary, serverNameArbitrary, (localpart, serverName) => {
            const identifier = `${sigil}${localpart}:${serverName}`;
            const parsed = parse(identifier);
            fc.pre(parsed !== undefined);

            expect(`${sigil}${parsed.localpart}:${parsed.serverName}`).toBe(identifier);
            expect(Buffer.byteLength(identifier)).toBeLessThanOrEqual(255);
        }), PARAMETERS);
    });

    it('accept no server name with a URL delimiter', () => fc.assert(fc.property(serverNameArbitrary, textArbitrary, (host, suffix) => {
        fc.pre(parseServerName(host + suffix) !== undefined);

        expect(host + suffix).not.toMatch(/[\s@#/\\%]/);
    }), PARAMETERS));

    it('accept no media ID with a path delimiter', () => fc.assert(fc.property(textArbitrary, (suffix) => {
        const parsed = parseMxcUri(`mxc://a.org/a${suffix}`);
        fc.pre(parsed !== undefined);

        expect(parsed.mediaId).not.toMatch(/[\s./\\%#]/);
    }), PARAMETERS));
});

describe('the X-Matrix header parser', () => {
    it('reads back any quoted value', () => fc.assert(fc.property(textArbitrary.filter(Boolean), (signature) => {
        const header = `X-Matrix origin=a.org,sig="${signature.replace(/["\\]/g, '\\$&')}",key=k`;

        expect(parseAuthorizationHeader(header)).toEqual({origin: 'a.org', keyId: 'k', signature});
    }), PARAMETERS));

    it('refuses any header without a signature', () => fc.assert(fc.property(textArbitrary, textArbitrary, (origin, key) => {
        expect(parseAuthorizationHeader(`X-Matrix origin=${origin},key=${key}`)).toBeUndefined();
    }), PARAMETERS));
});

describe('canonical JSON', () => {
    const stringArbitrary = fc.oneof(fc.string({unit: 'binary'}), fc.constantFrom('__proto__', 'toJSON', '9', '10'));
    const values = [stringArbitrary, fc.maxSafeInteger(), fc.constantFrom(null, true, false)];
    const objectArbitrary = fc.object({key: stringArbitrary, values, maxDepth: 3, maxKeys: 4});
    const invalidArbitrary = fc.oneof(fc.double().filter((number) => !Number.isSafeInteger(number)), fc.constant('\uD800'));

    it('decodes to the encoded value', () => fc.assert(fc.property(objectArbitrary, (object) => {
        expect(JSON.parse(encodeCanonicalJson(object))).toEqual(JSON.parse(JSON.stringify(object)));
    }), PARAMETERS));

    it('does not depend on the order of keys', () => fc.assert(fc.property(objectArbitrary, (object) => {
        expect(encodeCanonicalJson(Object.fromEntries(Object.entries(object).reverse()))).toBe(encodeCanonicalJson(object));
    }), PARAMETERS));

    it('refuses a value without a canonical form', () => fc.assert(fc.property(objectArbitrary, invalidArbitrary, (object, value) => {
        expect(() => encodeCanonicalJson({...object, nested: [value]})).toThrow(expect.objectContaining({errcode: 'M_BAD_JSON'}));
    }), PARAMETERS));
});
