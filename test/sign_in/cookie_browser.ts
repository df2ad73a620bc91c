import {CookieJar} from 'tough-cookie';

/** A page, or without `status` a URL that the browser was redirected to and did not load. */
export type Visit = {url: string; status?: number; text?: string};

/** Keeps cookies and follows redirects, until it reaches a page or a URL for which `shouldLoad` is false. */
export class CookieBrowser {
    readonly #cookies = new CookieJar();
    shouldLoad = (url: string) => url.startsWith('http://');

    /** With `form`, submits it by POST. */
    async visit(url: string, form?: Record<string, string>): Promise<Visit> {
        const response = await fetch(url, {
            method: form ? 'POST' : 'GET',
            body: form && new URLSearchParams(form),
            headers: {cookie: await this.#cookies.getCookieString(url)},
            redirect: 'manual',
        });
        await Promise.all(response.headers.getSetCookie().map((cookie) => this.#cookies.setCookie(cookie, url)));

        const text = await response.text();
        const location = response.headers.get('location');
        if (location === null) {
            return {url, status: response.status, text};
        }
        const nextUrl = new URL(location, url).href;
        return this.shouldLoad(nextUrl) ? this.visit(nextUrl) : {url: nextUrl};
    }
}

/** Returns the first group of `pattern`, which matches an HTML attribute value, without its character references. */
export function readAttribute({text}: Visit, pattern: RegExp): string {
    const [, value] = pattern.exec(text) ?? [];
    if (value === undefined) {
        throw new Error(`Expected ${pattern} in ${text}`);
    }
    return value.replaceAll('&#x3D;', '=').replaceAll('&amp;', '&');
}

export function readFirstLink(page: Visit): string {
    return readAttribute(page, /<a href="([^"]+)"/);
}

export function readQueryParameters({url}: Visit): Record<string, string> {
    return Object.fromEntries(new URL(url).searchParams);
}
