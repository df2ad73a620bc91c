import {MAX_IDENTIFIER_BYTES} from './limits.ts';

export type ServerAddress = {

    /** A DNS name, an IPv4 address, or an IPv6 address in square brackets. */
    host: string;
    port?: number;
};

type ScopedIdentifier = {
    localpart: string;
    serverName: string;
};

const MAX_PORT = 65_535;
const SERVER_NAME_PATTERN = /^(\[[0-9A-Fa-f:.]{2,45}\]|[0-9A-Za-z.-]{1,255})(?::(\d{1,5}))?$/;
const LOCAL_USERNAME_PATTERN = /^[a-z0-9._=\-/+]+$/;

const textEncoder = new TextEncoder();

export function getUtf8ByteLength(text: string): number {
    return textEncoder.encode(text).length;
}

export function isWithinIdentifierLimit(identifier: string): boolean {
    // A UTF-16 code unit encodes to at most 3 bytes, so a short identifier needs no encoding.
    return identifier.length * 3 <= MAX_IDENTIFIER_BYTES || getUtf8ByteLength(identifier) <= MAX_IDENTIFIER_BYTES;
}

export function parseServerName(serverName: string): ServerAddress | undefined {
    const [, host, portText] = SERVER_NAME_PATTERN.exec(serverName) ?? [];
    if (host === undefined) {
        return undefined;
    }
    if (portText === undefined) {
        return {host};
    }

    const port = Number(portText);
    return port >= 1 && port <= MAX_PORT ? {host, port} : undefined;
}

function parseScopedIdentifier(identifier: string, sigil: string): ScopedIdentifier | undefined {
    const separatorIndex = identifier.indexOf(':');
    if (!identifier.startsWith(sigil) || separatorIndex === -1 || identifier.includes('\0')) {
        return undefined;
    }

    const serverName = identifier.slice(separatorIndex + 1);
    if (!isWithinIdentifierLimit(identifier) || !parseServerName(serverName)) {
        return undefined;
    }
    return {localpart: identifier.slice(1, separatorIndex), serverName};
}

/** Accepts the historical user ID grammar, because other servers may still use it. */
export function parseUserId(userId: string): ScopedIdentifier | undefined {
    return parseScopedIdentifier(userId, '@');
}

export function parseRoomAlias(alias: string): ScopedIdentifier | undefined {
    return parseScopedIdentifier(alias, '#');
}

export function isUserId(value: unknown): value is string {
    return typeof value === 'string' && parseUserId(value) !== undefined;
}

/** Room IDs are opaque: from room version 12 they have no server name. */
export function isRoomId(value: unknown): value is string {
    return typeof value === 'string' && /^![^\0]+$/.test(value) && isWithinIdentifierLimit(value);
}

/** Checks the grammar that Matrix requires of newly created user IDs. */
export function isValidLocalUsername(localpart: string): boolean {
    return LOCAL_USERNAME_PATTERN.test(localpart);
}

export function buildUserId(localpart: string, serverName: string): string {
    return `@${localpart}:${serverName}`;
}

/** Returns the server name of a user ID or alias that has already been validated. */
export function getServerName(identifier: string): string {
    return identifier.slice(identifier.indexOf(':') + 1);
}

const OPAQUE_ID_PATTERN = /^[!-~]{1,255}$/;

/** Returns `value` if it is a string of 1 to 255 printable ASCII characters. */
export function parseOpaqueId(value: unknown): string | undefined {
    return typeof value === 'string' && OPAQUE_ID_PATTERN.test(value) ? value : undefined;
}
