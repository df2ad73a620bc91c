import {isTag, isText, type ChildNode, type Element} from 'domhandler';

import {isAllowedUrl, linkifySpan} from './links';

import type {Span, SpanStyle} from './types';

type SpanFormat = Omit<Span, 'text'>;

export const HEADING_TAGS = new Set(['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'summary']);
export const BLOCK_TAGS = new Set([...HEADING_TAGS, 'blockquote', 'details', 'div', 'hr', 'li', 'ol', 'p', 'pre', 'table', 'tr', 'ul']);

/** These are dropped with their content. Any other unknown tag is replaced by its content. */
const OMITTED_TAGS = new Set(['head', 'iframe', 'mx-reply', 'noscript', 'object', 'script', 'style', 'svg', 'template', 'textarea']);

const STYLES_BY_TAG = new Map<string, SpanStyle>([
    ['b', 'bold'],
    ['code', 'code'],
    ['del', 'strikethrough'],
    ['em', 'italic'],
    ['i', 'italic'],
    ['s', 'strikethrough'],
    ['strike', 'strikethrough'],
    ['strong', 'bold'],
    ['th', 'bold'],
    ['u', 'underline'],
]);

/** Native text cannot shift its baseline, and an unmarked exponent would read as another digit. */
const PREFIXES_BY_TAG = new Map([['br', '\n'], ['sub', '_'], ['sup', '^'], ['td', ' '], ['th', ' ']]);

const HTML_WHITESPACE = /[ \t\n\f\r]+/g;

function getFormat({name, attribs}: Element, inherited: SpanFormat): SpanFormat {
    const style = attribs['data-mx-spoiler'] === undefined ? STYLES_BY_TAG.get(name) : 'spoiler';
    const {href = ''} = attribs;
    return {
        styles: style ? [...inherited.styles, style] : inherited.styles,
        url: name === 'a' && isAllowedUrl(href) ? href : inherited.url,
    };
}

function collectSpans(node: ChildNode, inherited: SpanFormat): Span[] {
    if (isText(node)) {
        const span = {...inherited, text: node.data.replace(HTML_WHITESPACE, ' ')};
        return span.url !== undefined || span.styles.includes('code') ? [span] : linkifySpan(span);
    }
    if (!isTag(node) || OMITTED_TAGS.has(node.name)) {
        return [];
    }

    const format = getFormat(node, inherited);
    const prefix = node.name === 'img' ? node.attribs.alt : PREFIXES_BY_TAG.get(node.name);
    return [
        {...format, text: prefix ?? ''},
        ...node.children.flatMap((child) => collectSpans(child, format)),
        {...inherited, text: BLOCK_TAGS.has(node.name) ? '\n' : ''},
    ].filter(({text}) => text !== '');
}

/** Removes the spaces that a browser would not draw: at the start of a line, after another space, and at the end. */
function collapseSpaces(spans: Span[]): Span[] {
    const collapsed = spans.map((span, index) => {
        const followsSpace = (/[ \n]$/).test(spans[index - 1]?.text ?? '\n');
        return followsSpace ? {...span, text: span.text.replace(/^ /, '')} : span;
    });
    const lastIndex = collapsed.findLastIndex(({text}) => text.trim() !== '');
    return collapsed.slice(0, lastIndex + 1).
        map((span, index) => (index === lastIndex ? {...span, text: span.text.trimEnd()} : span)).
        filter(({text}) => text !== '');
}

/** Flattens `nodes` to styled text. An image is replaced by its description, so that reading a message fetches nothing. */
export function convertToSpans(nodes: ChildNode[]): Span[] {
    return collapseSpaces(nodes.flatMap((node) => collectSpans(node, {styles: []})));
}
