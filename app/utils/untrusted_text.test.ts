import {expect, test} from 'vitest';

import {getNameKey, sanitizeLabel} from './untrusted_text';

test.each([
    ['line breaks and NUL', ' Ada\n\0Okafor ', 'Ada Okafor'],
    ['a direction override', 'Ada\u202e', 'Ada'],
    ['a lone surrogate', 'Ada\ud800', 'Ada\ufffd'],
    ['an emoji sequence', '👩‍💻', '👩‍💻'],
    ['only invisible characters', '\u200b\u3164', undefined],
    ['a value that is not a string', {length: 1}, undefined],
])('sanitises a label with %s', (_description, value, expected) => {
    expect(sanitizeLabel(value, 100)).toBe(expected);
});

test('truncates a label to maxLength', () => {
    expect(sanitizeLabel('abcdef', 3)).toBe('abc');
});

test.each(['ADA OKAFOR', 'Ada  Oka\u200bfor', 'Ａda Okafor'])('gives %j the key of "Ada Okafor"', (name) => {
    expect(getNameKey(name)).toBe(getNameKey('Ada Okafor'));
});
