import * as fc from 'fast-check';
import {expect, test} from 'vitest';

import {renderMarkdown} from './markdown';
import {findMentionQuery, insertMention} from './mentions';
import {buildEditEvent, buildTextEvent, toComposedText} from './message_events';

const OWN_USER_ID = '@ada:example.org';
const BEN = {userId: '@ben:example.org', label: '@Ben *B* <Baker>'};
const BEN_LINK = '<a href="https://matrix.to/#/%40ben%3Aexample.org">Ben *B* &lt;Baker&gt;</a>';

test.each([
    ['**bold** and _italic_', '<strong>bold</strong> and <em>italic</em>'],
    ['**one**\ntwo', '<strong>one</strong><br />two'],
    ['3. third', '<ol start="3">\n<li>third</li>\n</ol>'],
    ['`<b>` <img src=x>', '<code>&lt;b&gt;</code> &lt;img src=x&gt;'],
    ['[plan](https://example.org/a_b?c=1&d=2)', '<a href="https://example.org/a_b?c=1&amp;d=2">plan</a>'],
    ['![plan](https://example.org/a.png)', '<a href="https://example.org/a.png">plan</a>'],
    ['**https://example.org/a**', '<strong>https://example.org/a</strong>'],
])('%j becomes HTML', (source, html) => {
    expect(renderMarkdown(source, []).html).toBe(html);
});

test.each([
    'one\n\ntwo',
    '<div>\n<script>alert(1)</script>',
    '\\\\server\\share',
    'https://example.org/_draft_/*all*/x',
    '[run](javascript:alert(1))',
    '+',
    '2027.',
])('%j is sent as typed', (source) => {
    expect(renderMarkdown(source, []).html).toBeUndefined();
});

test('a mention links to the person, whatever punctuation the name has', () => {
    expect(renderMarkdown(`Hi ${BEN.label}!`, [BEN])).toMatchObject({html: `Hi ${BEN_LINK}!`, mentionedUserIds: [BEN.userId]});
});

test.each([
    ['ask @cy_:example.org.', ['@cy_:example.org']],
    ['@Ann and @Anna', ['@ann:example.org', '@anna:example.org']],
    ['请@Ann看看', ['@ann:example.org']],
    ['@Annette', []],
    ['`@Ann`', []],
    ['mail@Ann', []],
])('%j mentions %j', (source, expectedUserIds) => {
    const mentions = [{userId: '@ann:example.org', label: '@Ann'}, {userId: '@anna:example.org', label: '@Anna'}];

    expect(renderMarkdown(source, mentions).mentionedUserIds).toEqual(expectedUserIds);
});

test.each([['@room: lunch', true], ['`@room`', false], ['@roommate', false]])('%j mentions the room: %s', (source, expected) => {
    expect(renderMarkdown(source, []).mentionsRoom).toBe(expected);
});

test('no placeholder remains in the HTML', async () => {
    const fragments = ['*', '`', '```', '[', '](', ')', '<', '>', '"', ' ', '\n', '- ', 'a', '@room', BEN.label, 'https://a.example/b'];

    await fc.assert(fc.property(fc.array(fc.constantFrom(...fragments), {maxLength: 12}), (parts) => {
        expect(renderMarkdown(parts.join(''), [BEN]).html ?? '').not.toContain('MASK');
    }), {seed: 1, numRuns: 2_000});
});

test.each([['@', ''], ['hi @ben b', 'ben b'], ['你好@李', '李'], ['ada@example', undefined], ['@Ben ', undefined]])(
    'the mention query at the end of %j is %j',
    (text, term) => {
        expect(findMentionQuery(text, text.length)?.term).toBe(term);
    },
);

test('a suggestion replaces the query in the middle of the text', () => {
    const composed = {text: 'ask @b today', mentions: []};

    expect(insertMention(composed, findMentionQuery(composed.text, 6), '@Ben', BEN.userId).text).toBe('ask @Ben today');
});

test('a reply mentions the quoted sender, and never the account itself', () => {
    const quoted = {key: '$question', sender: {userId: BEN.userId, displayName: 'Ben'}};

    expect(buildTextEvent({text: OWN_USER_ID, mentions: []}, OWN_USER_ID, quoted).content['m.mentions']).toEqual({user_ids: [BEN.userId]});
});

test('an edit keeps the earlier mentions and notifies only the new ones', () => {
    const content = {kind: 'text', body: `@room ${BEN.label}`, html: `@room ${BEN_LINK}`} as const;
    const composed = {...toComposedText(content), text: `${content.body} @cy:example.org`};

    const edit = buildEditEvent(composed, OWN_USER_ID, {key: '$original', content}).content;

    expect(edit['m.mentions']).toEqual({user_ids: ['@cy:example.org']});
    expect(edit['m.new_content']['m.mentions']).toEqual({user_ids: [BEN.userId, '@cy:example.org'], room: true});
});
