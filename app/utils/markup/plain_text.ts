import {getListMarker, parseMessageText} from './blocks';

import type {Block, Span} from './types';

const SPOILER_MASK = '[…]';

function joinSpans(spans: Span[]): string {
    return spans.map(({text, styles}) => (styles.includes('spoiler') ? SPOILER_MASK : text)).join('');
}

function listLines(block: Block): string[] {
    switch (block.kind) {
        case 'paragraph':
        case 'heading':
            return [joinSpans(block.spans)];
        case 'code':
            return [block.text];
        case 'quote':
            return block.blocks.flatMap(listLines);
        case 'list':
            return block.items.map((blocks, index) => `${getListMarker(block.firstNumber, index)} ${blocks.flatMap(listLines).join('\n')}`);
        case 'table':
            return block.rows.map((cells) => cells.map(joinSpans).join('\t'));
        case 'rule':
            return [];
    }
}

/** Returns what a message shows, without its formatting and with spoilers masked. */
export function getPlainText(body: string, html: string | undefined): string {
    return html === undefined ? body : parseMessageText(body, html).flatMap(listLines).join('\n');
}
