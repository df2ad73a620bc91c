import * as fc from 'fast-check';
import {expect, it} from 'vitest';

import {isValidLocalUsername} from '@chancery/protocol/identifiers';

import {deriveUsername} from './usernames.ts';

it.each([
    [' Ada.Lovelace ', 'ada.lovelace'],
    ['Jürgen Groß', 'jurgen.gross'],
    ['Иван Петров', 'ivan.petrov'],
    ["Siobhán O'Neill", 'siobhan.oneill'],
    ['ada@example.org', 'ada'],
    ['CORP\\ada', 'ada'],
    ['_bridge', 'bridge'],
])('converts %j to %j', (name, expected) => {
    expect(deriveUsername([name])).toBe(expected);
});

it('skips candidates that leave nothing', () => {
    expect(deriveUsername([undefined, '!?', 'Ada'])).toBe('ada');
});

it('returns a valid localpart for any text', async () => {
    await fc.assert(fc.property(fc.string({unit: 'grapheme'}), (name) => {
        expect(isValidLocalUsername(deriveUsername([name]))).toBe(true);
    }), {seed: 1});
});
