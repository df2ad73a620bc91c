import {parseServerName} from '@chancery/protocol/identifiers';
import {AppError} from '@utils/errors';

import type {ServerLocation} from '@typings/accounts';

const SPACE_OR_INVISIBLE = /[\s\p{Cf}]/gu;
const USER_ID_PREFIX = /^@[^:]*:/;
const SCHEME_PREFIX = /^[a-z][a-z0-9+.-]*:\/\//;
const LOOPBACK_HOSTNAME = /^((.+\.)?localhost|127(\.\d{1,3}){3}|\[::1\])$/;

export function isLoopbackHostname(hostname: string): boolean {
    return LOOPBACK_HOSTNAME.test(hostname);
}

/** Returns undefined unless `text` is an HTTP or HTTPS URL whose host is a valid server name. */
export function parseHttpUrl(text: string): URL | undefined {
    if (!URL.canParse(text)) {
        return undefined;
    }

    const url = new URL(text);
    return ['http:', 'https:'].includes(url.protocol) && parseServerName(url.host) ? url : undefined;
}

/** Accepts a server name, a user ID, an e-mail address or a URL. The scheme defaults to HTTPS, and to HTTP on loopback. */
export function parseServerAddress(address: string): ServerLocation {
    const text = address.replace(SPACE_OR_INVISIBLE, '').toLowerCase().replace(USER_ID_PREFIX, '');
    const hasScheme = SCHEME_PREFIX.test(text);
    const url = parseHttpUrl(hasScheme ? text : `https://${text}`);
    if (!url || text.startsWith('@')) {
        throw new AppError('invalid_server_address', 'Expected address to be a server name, a user ID or an HTTP(S) URL');
    }

    const protocol = !hasScheme && isLoopbackHostname(url.hostname) ? 'http:' : url.protocol;
    return {name: url.host, baseUrl: `${protocol}//${url.host}`};
}
