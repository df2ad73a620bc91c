import {getServerName, isRoomId, isUserId, parseRoomAlias, parseServerName} from '@chancery/protocol/identifiers';

type RoomAddress = {
    roomIdOrAlias: string;

    /** Servers that are likely to be in the room. */
    viaServerNames: string[];
};

type MatrixLink = {identifier: string; viaServerNames: string[]};

const MATRIX_TO_PATTERN = /^(?:https?:\/\/)?matrix\.to\/#\/([^/?]+)[^?]*(?:\?(.*))?$/i;
const MATRIX_URI_PATTERN = /^matrix:(u|r|roomid)\/([^/?#]+)[^?#]*(?:\?([^#]*))?/;
const EVENT_LINK_PATTERN = /(?:matrix\.to\/#\/[^/?]+\/(?:\$|%24)|^matrix:[^?#]+?\/e\/)([^?#]+)/i;
const SIGILS_BY_URI_TYPE = new Map([['u', '@'], ['r', '#'], ['roomid', '!']]);

/** What copying from a sentence or an e-mail adds around an address. */
const LEADING_PUNCTUATION_PATTERN = /^[\s\u200b-\u200f\u202a-\u202e<("'“‘]+/;
const TRAILING_PUNCTUATION_PATTERN = /[\s\u200b-\u200f\u202a-\u202e>)"'”’.,;]+$/;

function trimPunctuation(text: string): string {
    return text.replace(LEADING_PUNCTUATION_PATTERN, '').replace(TRAILING_PUNCTUATION_PATTERN, '');
}

/** Some clients do not percent-encode the identifiers in their links. */
function decodeLeniently(component: string): string {
    try {
        return decodeURIComponent(component);
    } catch {
        return component;
    }
}

function buildLink(encodedIdentifier: string, query = ''): MatrixLink {
    const viaServerNames = new URLSearchParams(query).getAll('via').filter((serverName) => parseServerName(serverName));
    return {identifier: decodeLeniently(encodedIdentifier), viaServerNames};
}

function parseLink(text: string): MatrixLink | undefined {
    const [, identifier, query] = MATRIX_TO_PATTERN.exec(text) ?? [];
    if (identifier !== undefined) {
        return buildLink(identifier, query);
    }

    const [, type = '', name, uriQuery] = MATRIX_URI_PATTERN.exec(text) ?? [];
    const sigil = SIGILS_BY_URI_TYPE.get(type);
    return sigil === undefined ? undefined : buildLink(`${sigil}${name}`, uriQuery);
}

/** Returns the user ID in a link or in typed text, where the `@` is optional and case is ignored. */
export function parseUserAddress(input: string): string | undefined {
    const text = trimPunctuation(input);
    const userId = parseLink(text)?.identifier ?? text.toLowerCase().replace(/^(?![@#!])/, '@');
    return isUserId(userId) && (/^@[^\s:]+:/).test(userId) ? userId : undefined;
}

/** Accepts a link, a room ID, or an alias whose `#` is optional. Only the server name of a typed alias ignores case. */
export function parseRoomAddress(input: string): RoomAddress | undefined {
    const text = trimPunctuation(input);
    const typedAlias = text.replace(/^(?![@#!])/, '#').replace(/:.*/, (serverPart) => serverPart.toLowerCase());
    const {identifier, viaServerNames} = parseLink(text) ?? {identifier: text.startsWith('!') ? text : typedAlias, viaServerNames: []};
    const isValid = (parseRoomAlias(identifier)?.localpart || isRoomId(identifier)) && !(/\s/).test(identifier);
    return isValid ? {roomIdOrAlias: identifier, viaServerNames} : undefined;
}

/** Returns the event ID in a link to a message. */
export function parseLinkedEventId(url: string): string | undefined {
    const [, encodedId] = EVENT_LINK_PATTERN.exec(url) ?? [];
    return encodedId && `$${decodeLeniently(encodedId)}`;
}

export function isExternalUser(userId: string, ownUserId: string): boolean {
    return getServerName(userId) !== getServerName(ownUserId);
}
