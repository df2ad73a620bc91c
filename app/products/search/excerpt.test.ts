import {expect, test, vi} from 'vitest';

import {buildExcerpt} from './excerpt';
import {parseTerms} from './terms';

function markMatches(text: string, query: string): string {
    return buildExcerpt(text, parseTerms(query)).map((part) => (part.isMatch ? `<${part.text}>` : part.text)).join('');
}

test.each([
    ['Le Café est prêt', 'PRET cafe', 'Le <Café> est <prêt>'],
    ['cafe\u0301 noir', 'café', '<cafe\u0301> noir'],
    ['Die Straße nach Łódź', 'strasse lodz', 'Die <Straße> nach <Łódź>'],
    ['İstanbul ΟΔΟΣ', 'istanbul οδός', '<İstanbul> <ΟΔΟΣ>'],
    ['明天讨论预算问题', '预算', '明天讨论<预算>问题'],
    ['バスのパス', 'パス', 'バスの<パス>'],
    ['ﾊﾟｽはＡＢＣ', 'パス abc', '<ﾊﾟｽ>は<ＡＢＣ>'],
    ['한국 하나', '하', '한국 <하>나'],
    ['new plan, plan\n  new', '"plan new"', 'new plan, <plan new>'],
])('%j searched for %j shows %j', (text, query, expected) => {
    expect(markMatches(text, query)).toBe(expected);
});

test('a long text is cut around the first match', () => {
    const excerpt = markMatches(`${'before '.repeat(100)}budget${' after'.repeat(100)}`, 'budget');

    expect(excerpt).toMatch(/^…before before before <budget> after.{100,140}…$/);
});

test('a repeated character is normalised only once', () => {
    const normalize = vi.spyOn(String.prototype, 'normalize');
    buildExcerpt('budget ', ['budget']);
    const expectedCallCount = normalize.mock.calls.length;
    normalize.mockClear();

    buildExcerpt('budget '.repeat(1_000), ['budget']);

    expect(normalize).toHaveBeenCalledTimes(expectedCallCount);
});
