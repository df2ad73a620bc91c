import {expect, it} from 'vitest';

import {hasTooManyValues} from './json_size.ts';

it.each([
    ['[1,2,3]', false],
    ['[1,2,3,4]', true],
    ['[[[[1]]]]', true],
    ['{"a":{"b":{"c":{"d":1}}}}', true],
    ['["[[{{,,"]', false],
    [String.raw`["\",,,,"]`, false],
    [String.raw`["\\",1,2,3]`, true],
])('finds more than 3 values in %s: %s', (json, expected) => {
    expect(hasTooManyValues(json, 3)).toBe(expected);
});
