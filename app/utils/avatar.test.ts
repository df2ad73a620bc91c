import {expect, it} from 'vitest';

import {getInitials} from './avatar';

it.each([
    ['Ada King Lovelace', 'AK'],
    ['  élodie ', 'É'],
    ['@bob:example.org', 'B'],
    ['Юлия Орлова', 'ЮО'],
    ['🎉 Budget & planning', 'BP'],
    ['🎉', '#'],
])('getInitials(%j) returns %j', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
});
