// Names, user IDs and URLs can contain Markdown's punctuation. They are masked with alphanumeric placeholders while the
// text is parsed, and restored in the syntax tree, where a mention outside code and links becomes a link to the person.

import {HtmlRenderer, Node, Parser, type NodeType} from 'commonmark';

import {isUserId} from '@chancery/protocol/identifiers';

import {buildUserLink, isAllowedUrl} from './links';

import type {Mention} from './types';

type RenderedMarkdown = {

    /** Unset if the text has no formatting. */
    html?: string;
    mentionedUserIds: string[];
    mentionsRoom: boolean;
};

type MaskedText = {
    text: string;

    /** Splits a part of `text` into plain text at even indexes and the masked originals at odd indexes. */
    unmask: (part: string) => string[];
};

export const ROOM_MENTION_LABEL = '@room';

const URL_PATTERN = /https?:\/\/[^\s<>`()[\]]*[^\s<>`()[\]*_.,;:!?"']/;
const USER_ID_PATTERN = /@[\w.=/+-]+:[a-z\d.-]*[a-z\d](?::\d+)?/;
const PLAIN_NODE_TYPES = new Set<NodeType>(['document', 'linebreak', 'paragraph', 'softbreak', 'text']);

function escapePattern(text: string): string {
    return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function maskText(source: string, labels: string[]): MaskedText {
    let marker = 'MASK';
    while (source.includes(marker)) {
        marker += 'X';
    }

    const labelPatterns = [...labels].sort((first, second) => second.length - first.length).map(escapePattern);
    const mentionPattern = `(?<![A-Za-z\\d])(?:${[USER_ID_PATTERN.source, ...labelPatterns].join('|')})(?![A-Za-z\\d])`;
    const originals: string[] = [];
    return {
        text: source.replace(new RegExp(`${URL_PATTERN.source}|${mentionPattern}`, 'g'), (original) => {
            originals.push(original);
            return `${marker}${originals.length - 1}${marker}`;
        }),
        unmask: (part) => part.split(marker).map((segment, index) => (index % 2 === 0 ? segment : originals[Number(segment)] ?? '')),
    };
}

function listNodes(root: Node): Node[] {
    const nodes: Node[] = [];
    const walker = root.walker();
    for (let step = walker.next(); step; step = walker.next()) {
        if (step.entering) {
            nodes.push(step.node);
        }
    }
    return nodes;
}

function createText(literal: string): Node {
    return Object.assign(new Node('text'), {literal});
}

function createContainer(type: NodeType, children: Node[]): Node {
    const node = new Node(type);
    children.forEach((child) => node.appendChild(child));
    return node;
}

function createLink(destination: string, children: Node[]): Node {
    return Object.assign(createContainer('link', children), {destination});
}

function replaceNode(node: Node, replacements: Node[]): void {
    replacements.forEach((replacement) => node.insertBefore(replacement));
    node.unlink();
}

function isInsideLink({parent}: Node): boolean {
    return parent !== null && (parent.type === 'link' || isInsideLink(parent));
}

/** Turns typed HTML into text, an image into a link, and a link that could not be opened into text. */
function restrictNode(node: Node, {unmask}: MaskedText): void {
    if (node.type === 'html_inline' || node.type === 'html_block') {
        const lines = (node.literal ?? '').split('\n').flatMap((line) => [new Node('softbreak'), createText(line)]).slice(1);
        replaceNode(node, node.type === 'html_block' ? [createContainer('paragraph', lines)] : lines);
    } else if (node.type === 'link' || node.type === 'image') {
        const url = unmask(node.destination ?? '').join('').replace(/^www\./, 'https://www.');
        const children = listNodes(node).filter(({parent}) => parent === node);
        const isLink = isAllowedUrl(url) && children.length > 0;
        replaceNode(node, isLink ? [createLink(url, children)] : [createText('['), ...children, createText(`](${url})`)]);
    } else if (node.type === 'code' || node.type === 'code_block') {
        node.literal = unmask(node.literal ?? '').join('');
        node.info &&= unmask(node.info).join('');
    }
}

function renderHtml(document: Node): string | undefined {
    const nodes = listNodes(document);

    // A lone "+", "1." or "#" parses as an empty block.
    if (nodes.every(({type}) => PLAIN_NODE_TYPES.has(type)) || nodes.every(({literal}) => !literal)) {
        return undefined;
    }

    const html = new HtmlRenderer({softbreak: '<br />'}).render(document).trim();
    const isOneParagraph = document.firstChild === document.lastChild && document.firstChild?.type === 'paragraph';
    return isOneParagraph ? html.slice('<p>'.length, -'</p>'.length) : html;
}

/** Converts a draft to Matrix's HTML. Besides `mentions`, a user ID typed in full mentions that person. */
export function renderMarkdown(source: string, mentions: Mention[]): RenderedMarkdown {
    const userIdsByLabel = new Map(mentions.map(({label, userId}) => [label, userId]));
    const masked = maskText(source, [...userIdsByLabel.keys(), ROOM_MENTION_LABEL]);
    const document = new Parser().parse(masked.text);
    listNodes(document).forEach((node) => restrictNode(node, masked));

    const mentionedUserIds = new Set<string>();
    let mentionsRoom = false;
    const restoreOriginal = (original: string): Node => {
        const userId = userIdsByLabel.get(original) ?? original;
        if (!isUserId(userId)) {
            mentionsRoom ||= original === ROOM_MENTION_LABEL;
            return createText(original);
        }
        mentionedUserIds.add(userId);
        return createLink(buildUserLink(userId), [createText(original === userId ? userId : original.replace(/^@/, ''))]);
    };

    for (const node of listNodes(document).filter(({type}) => type === 'text')) {
        replaceNode(node, masked.unmask(node.literal ?? '').map((segment, index) => (
            index % 2 === 0 || isInsideLink(node) ? createText(segment) : restoreOriginal(segment)
        )));
    }
    return {html: renderHtml(document), mentionedUserIds: [...mentionedUserIds], mentionsRoom};
}
