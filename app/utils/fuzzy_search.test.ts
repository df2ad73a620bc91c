import {expect, it} from 'vitest';

import {searchItems} from './fuzzy_search';

const NAMES = ['Budget 2027', 'Gadget orders', 'Équipe sécurité', 'Procurement', 'Team budget', '予算会議'];

it.each([
    ['nothing', ' ', NAMES],
    ['another case', 'BUDGET', ['Budget 2027', 'Team budget']],
    ['omitted accents', 'equipe securite', ['Équipe sécurité']],
    ['added accents', 'prócurement', ['Procurement']],
    ['an omitted letter', 'procurment', ['Procurement']],
    ['swapped letters', 'porcurement', ['Procurement']],
    ['another word order', 'budget team', ['Team budget']],
    ['part of a Japanese name', '会議', ['予算会議']],
    ['an unrelated word', 'holiday', []],
])('searches with %s', (_description, query, expected) => {
    expect(searchItems(NAMES, query, (name) => name)).toEqual(expected);
});
