import {parse as parseCookies} from 'cookie';

import {SSO_FLOW_LIFETIME_MS} from '#sign_in/sso_flows';
import {generateToken} from '#utils/tokens';

import type {Request, Response} from 'express';

/** The cookie that binds SSO flows to the browser that started them. */
export function createBrowserCookie(publicUrl: string) {
    const isSecure = new URL(publicUrl).protocol === 'https:';
    const name = isSecure ? '__Host-chancery_sso' : 'chancery_sso';

    // A SAML response is a cross-site POST, which carries only `SameSite=None` cookies. Browsers accept those only over HTTPS.
    const options = {httpOnly: true, secure: isSecure, sameSite: isSecure ? 'none' : 'lax', maxAge: SSO_FLOW_LIFETIME_MS} as const;

    function readToken(request: Request): string {
        return parseCookies(request.headers.cookie ?? '')[name] ?? '';
    }

    /** Keeps an existing token, so that flows in several tabs do not invalidate each other. */
    function renewToken(request: Request, response: Response): string {
        const token = readToken(request) || generateToken();
        response.cookie(name, token, options);
        return token;
    }

    return {readToken, renewToken};
}
