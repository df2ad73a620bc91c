import * as fc from 'fast-check';
import {expect, test} from 'vitest';

import {MAX_JSON_DEPTH} from '@chancery/protocol/limits';

import {compareCodePoints, encodeCanonicalJson} from './canonical_json.ts';

test.each([
    ['{}', '{}'],
    ['{"b": "2", "a": "1"}', '{"a":"1","b":"2"}'],
    ['{"a": "日本語"}', '{"a":"日本語"}'],
    ['{"本": 2, "日": 1}', '{"日":1,"本":2}'],
    ['{"a": "\\u65E5"}', '{"a":"日"}'],
    ['{"a": null}', '{"a":null}'],
    ['{"a": -0, "b": 1e10}', '{"a":0,"b":10000000000}'],
])('encodes the example %s of the specification', (input, expected) => {
    expect(encodeCanonicalJson(JSON.parse(input))).toBe(expected);
});

test('sorts integer-like keys as text, at every level', () => {
    expect(encodeCanonicalJson([{2: true, 10: {b: 1, a: 2}}])).toBe('[{"10":{"a":2,"b":1},"2":true}]');
});

test('sorts a key outside the basic plane after U+FFFD', () => {
    expect(encodeCanonicalJson({'😀': 1, '\uFFFD': 2})).toBe('{"\uFFFD":2,"😀":1}');
});

test('orders strings as their UTF-8 bytes are ordered', async () => {
    const text = fc.string({unit: fc.constantFrom('a', '\uD7FF', '\uE000', '\uFFFF', '\u{10000}', '\u{10FFFF}')});
    await fc.assert(fc.property(text, text, (left, right) => {
        expect(Math.sign(compareCodePoints(left, right))).toBe(Buffer.compare(Buffer.from(left), Buffer.from(right)));
    }), {seed: 1, numRuns: 1_000});
});

test('escapes only what the grammar requires', () => {
    expect(encodeCanonicalJson('\0\b\t\n\v\f\r\x1F"\\/\x7F\u2028')).toBe('"\\u0000\\b\\t\\n\\u000b\\f\\r\\u001f\\"\\\\/\x7F\u2028"');
});

test('keeps a property named __proto__', () => {
    expect(encodeCanonicalJson(JSON.parse('{"__proto__": {"a": 1}}'))).toBe('{"__proto__":{"a":1}}');
});

test.each([
    ['a float', 1.5],
    ['an integer above 2^53 - 1', 2 ** 53],
    ['an unpaired surrogate in a value', '\uD800'],
    ['an unpaired surrogate in a key', {'\uDC00': 1}],
    ['excessive nesting', JSON.parse('['.repeat(MAX_JSON_DEPTH) + ']'.repeat(MAX_JSON_DEPTH))],
])('refuses %s', (_description, value) => {
    expect(() => encodeCanonicalJson({value})).toThrow(expect.objectContaining({errcode: 'M_BAD_JSON'}));
});
