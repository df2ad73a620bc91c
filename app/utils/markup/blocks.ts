// Other people choose a message's HTML, so it never reaches a browser or a WebView. It is converted to blocks and spans,
// which can express only text, a fixed set of styles and links with an allowed scheme.

import {isTag, type ChildNode, type Element} from 'domhandler';
import {DomUtils, parseDocument} from 'htmlparser2';

import {linkifySpan} from './links';
import {BLOCK_TAGS, convertToSpans, HEADING_TAGS} from './spans';

import type {Block} from './types';

export const MAX_TAG_COUNT = 4_000;
export const MAX_TAG_DEPTH = 100;

/** Deeper quotes and lists are flattened, because their indentation would leave no room for text. */
export const MAX_INDENT_LEVEL = 6;

function exceedsDepth(nodes: ChildNode[], maxDepth: number): boolean {
    return nodes.some((node) => isTag(node) && (maxDepth === 0 || exceedsDepth(node.children, maxDepth - 1)));
}

function findChildren(element: Element, ...names: string[]): Element[] {
    return element.children.filter(isTag).filter(({name}) => names.includes(name));
}

function convertText(kind: 'paragraph' | 'heading', nodes: ChildNode[]): Block[] {
    const spans = convertToSpans(nodes);
    return spans.length > 0 ? [{kind, spans}] : [];
}

function convertList(list: Element, indentLevel: number): Block {
    const {start = ''} = list.attribs;
    const firstNumber = (/^-?\d{1,9}$/).test(start) ? Number(start) : 1;
    return {
        kind: 'list',
        firstNumber: list.name === 'ol' ? firstNumber : undefined,
        items: findChildren(list, 'li').map((item) => convertNodes(item.children, indentLevel + 1)),
    };
}

function convertTable(table: Element): Block[] {
    const rows = [table, ...findChildren(table, 'thead', 'tbody', 'tfoot')].flatMap((section) => findChildren(section, 'tr'));
    return [
        ...convertText('heading', findChildren(table, 'caption')),
        {kind: 'table', rows: rows.map((row) => findChildren(row, 'td', 'th').map((cell) => convertToSpans([cell])))},
    ];
}

function convertElement(element: Element, indentLevel: number): Block[] {
    switch (element.name) {
        case 'blockquote':
            return [{kind: 'quote', blocks: convertNodes(element.children, indentLevel + 1)}];
        case 'hr':
            return [{kind: 'rule'}];
        case 'ol':
        case 'ul':
            return [convertList(element, indentLevel)];
        case 'pre':
            return [{kind: 'code', text: DomUtils.textContent(element).trimEnd()}];
        case 'table':
            return convertTable(element);
        default:
            return HEADING_TAGS.has(element.name) ? convertText('heading', element.children) : convertNodes(element.children, indentLevel);
    }
}

function convertNodes(nodes: ChildNode[], indentLevel: number): Block[] {
    const blocks: Block[] = [];
    let inlineNodes: ChildNode[] = [];
    for (const node of nodes) {
        if (isTag(node) && BLOCK_TAGS.has(node.name) && indentLevel < MAX_INDENT_LEVEL) {
            blocks.push(...convertText('paragraph', inlineNodes), ...convertElement(node, indentLevel));
            inlineNodes = [];
        } else {
            inlineNodes.push(node);
        }
    }
    return [...blocks, ...convertText('paragraph', inlineNodes)];
}

function parseHtml(html: string): Block[] {
    if (html.split('<').length - 1 > MAX_TAG_COUNT) {
        return [];
    }
    const {children} = parseDocument(html);
    return exceedsDepth(children, MAX_TAG_DEPTH) ? [] : convertNodes(children, 0);
}

export function getListMarker(firstNumber: number | undefined, index: number): string {
    return firstNumber === undefined ? '•' : `${firstNumber + index}.`;
}

/** Returns the blocks of `html`, or those of the plain `body` if `html` is missing, empty or beyond the limits. */
export function parseMessageText(body: string, html?: string): Block[] {
    const blocks = html === undefined ? [] : parseHtml(html);
    return blocks.length > 0 ? blocks : [{kind: 'paragraph', spans: linkifySpan({text: body, styles: []})}];
}
