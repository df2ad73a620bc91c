import {MatrixError} from '@chancery/protocol/errors';
import {SignInErrcode} from '@chancery/protocol/sign_in_api';

import type {Settings} from '#settings/schema';

const PHONE_APP_URL = 'chancery://';

function getDirectoryPath({pathname}: URL): string {
    return pathname.endsWith('/') ? pathname : `${pathname}/`;
}

/** An entry without a host, which only a custom scheme permits, matches every host. */
function matchesEntry(url: URL, entry: URL): boolean {
    const isSameHost = entry.host === '' || entry.host === url.host;
    return url.protocol === entry.protocol && isSameHost && getDirectoryPath(url).startsWith(getDirectoryPath(entry));
}

/** Returns `redirectUrl` in the normalised form that was checked, and throws unless it belongs to an allowed app. */
export function resolveRedirectUrl(redirectUrl: string, settings: Pick<Settings, 'ssoRedirectUrls' | 'webClientUrl'>): string {
    const url = URL.parse(redirectUrl);
    const entries = [settings.webClientUrl, PHONE_APP_URL, ...settings.ssoRedirectUrls];
    if (!url || url.username || url.password || !entries.some((entry) => matchesEntry(url, new URL(entry)))) {
        throw new MatrixError(403, SignInErrcode.RedirectNotAllowed, 'redirectUrl matches no entry of CHANCERY_SSO_REDIRECT_URLS');
    }
    return url.href;
}
