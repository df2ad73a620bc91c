import {find, registerCustomProtocol} from 'linkifyjs';

import {parseUserAddress} from '@utils/matrix_address';

import type {Span} from './types';

const ALLOWED_URL_PATTERN = /^(?:https?:\/\/|mailto:|matrix:)[^\s\p{Cc}\p{Cf}]+$/iu;
const MATRIX_LINK_PATTERN = /^(?:matrix:|https?:\/\/matrix\.to\/#\/)/i;

/** Excludes bare domains, because file names such as `report.zip` look the same. */
const BARE_URL_PATTERN = /^(?:[a-z]+:|www\.)/i;

/** Ends a URL in text that has no spaces. */
const CJK_PUNCTUATION = /[、。，；：！？]/g;

registerCustomProtocol('matrix', true);

export function isAllowedUrl(url: string): boolean {
    return ALLOWED_URL_PATTERN.test(url);
}

export function isMatrixLink(url: string): boolean {
    return MATRIX_LINK_PATTERN.test(url);
}

export function getLinkedUserId(url: string | undefined): string | undefined {
    return url !== undefined && isMatrixLink(url) ? parseUserAddress(url) : undefined;
}

export function buildUserLink(userId: string): string {
    return `https://matrix.to/#/${encodeURIComponent(userId)}`;
}

/** True if `text` is the address that `url` opens, with or without its scheme. */
export function isUrlVisible(url: string, text: string): boolean {
    return ['', 'https://', 'mailto:'].some((scheme) => url === scheme + text);
}

/** Splits `span` so that each URL and e-mail address in its text is a link. */
export function linkifySpan(span: Span): Span[] {
    const links = find(span.text.replace(CJK_PUNCTUATION, ' '), {defaultProtocol: 'https'}).
        filter(({type, value, href}) => (type === 'email' || BARE_URL_PATTERN.test(value)) && isAllowedUrl(href));
    const spans = links.flatMap(({start, value, href}, index) => [
        {...span, text: span.text.slice(links[index - 1]?.end ?? 0, start)},
        {...span, text: value, url: href},
    ]);
    return [...spans, {...span, text: span.text.slice(links.at(-1)?.end ?? 0)}].filter(({text}) => text !== '');
}
