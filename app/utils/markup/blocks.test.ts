import {expect, test} from 'vitest';

import {parseLinkedEventId} from '@utils/matrix_address';

import {MAX_INDENT_LEVEL, MAX_TAG_COUNT, MAX_TAG_DEPTH, parseMessageText} from './blocks';
import {getPlainText} from './plain_text';

function listUrls(body: string, html?: string): string[] {
    return parseMessageText(body, html)[0].spans.flatMap((span) => span.url ?? []);
}

test('nested tags combine their styles', () => {
    expect(parseMessageText('', 'a <b onclick="run()">b <i>c</i></b>')).toEqual([
        {kind: 'paragraph', spans: [{text: 'a ', styles: []}, {text: 'b ', styles: ['bold']}, {text: 'c', styles: ['bold', 'italic']}]},
    ]);
});

test.each([
    ['<p>\n one  &amp;<br />\n two </p>\n<p>three</p>', 'one &\ntwo\nthree'],
    ['<ol start="7"><li>seven</li><li>eight</li></ol>', '7. seven\n8. eight'],
    ['<pre><code>a\n  b\n</code></pre>', 'a\n  b'],
    ['<table><thead><tr><th>a</th><th>b</th></tr></thead><tbody><tr><td>1</td><td>2</td></tr></tbody></table>', 'a\tb\n1\t2'],
    ['<mx-reply><blockquote>old</blockquote></mx-reply>new', 'new'],
    ['<script>run()</script><style>p {}</style><marquee>kept</marquee>', 'kept'],
    ['<img src="https://example.org/pixel.png" alt="chart">', 'chart'],
    ['It was <span data-mx-spoiler>the butler</span>', 'It was […]'],
    ['10<sup>3</sup>', '10^3'],
    ['<b>unclosed <i>tags', 'unclosed tags'],
])('%j shows %j', (html, expected) => {
    expect(getPlainText('body', html)).toBe(expected);
});

test.each([
    ['https://example.org/', true],
    ['mailto:ada@example.org', true],
    ['matrix:r/news:example.org', true],
    ['javascript:run()', false],
    ['java&#9;script:run()', false],
    ['data:text/html,hello', false],
    ['chancery://app/settings', false],
    ['/app/settings', false],
    ['https://example.org/\u202egpj.exe', false],
])('a link to %j opens: %s', (url, isAllowed) => {
    expect(listUrls('', `<a href="${url}">label</a>`)).toEqual(isAllowed ? [url] : []);
});

test.each([
    ['(see https://example.org/a_(b)).', ['https://example.org/a_(b)']],
    ['www.example.org, ada@example.org', ['https://www.example.org', 'mailto:ada@example.org']],
    ['matrix:r/news:example.org', ['matrix:r/news:example.org']],
    ['https://matrix.to/#/!room/$event?via=example.org', ['https://matrix.to/#/!room/$event?via=example.org']],
    ['请看https://example.org/a，谢谢', ['https://example.org/a']],
    ['report.zip from @ben:example.org at file:///etc/hosts', []],
])('the plain text %j links to %j', (body, expectedUrls) => {
    expect(listUrls(body)).toEqual(expectedUrls);
});

test.each([
    ['https://matrix.to/#/!room/%24event?via=example.org', '$event'],
    ['matrix:roomid/room/e/event?via=example.org', '$event'],
    ['https://matrix.to/#/#news:example.org', undefined],
])('%j links to the event %j', (url, eventId) => {
    expect(parseLinkedEventId(url)).toBe(eventId);
});

test.each([[MAX_TAG_DEPTH, 'html'], [MAX_TAG_DEPTH + 1, 'body']])('HTML that is %i deep shows the %s', (depth, expected) => {
    expect(getPlainText('body', `${'<b>'.repeat(depth)}html`)).toBe(expected);
});

test('HTML with too many tags shows the body', () => {
    expect(getPlainText('body', '<hr>'.repeat(MAX_TAG_COUNT + 1))).toBe('body');
});

test('quotes stop indenting at the limit', () => {
    const blocks = parseMessageText('', `${'<blockquote>'.repeat(50)}deep`);

    expect(JSON.stringify(blocks).match(/quote|deep/g)).toEqual([...Array(MAX_INDENT_LEVEL).fill('quote'), 'deep']);
});
