export type RequestOptions = {

    /** Serialised as JSON. */
    body?: unknown;

    /** Sent unchanged. */
    rawBody?: string | Uint8Array;
    query?: Record<string, string | number | boolean | undefined>;
    headers?: Record<string, string>;
};

export const V3 = '/_matrix/client/v3';

export class HttpClient {
    readonly baseUrl: string;
    readonly accessToken?: string;

    constructor(baseUrl: string, accessToken?: string) {
        this.baseUrl = baseUrl;
        this.accessToken = accessToken;
    }

    /** Resolves for every status. */
    async request(method: string, path: string, {body, rawBody, query = {}, headers}: RequestOptions = {}) {
        const search = new URLSearchParams(Object.entries(query).filter(([, value]) => value !== undefined) as string[][]);
        const response = await fetch(`${this.baseUrl}${path}${search.size > 0 ? `?${search}` : ''}`, {
            method,
            headers: {...this.accessToken && {authorization: `Bearer ${this.accessToken}`}, ...headers},
            body: rawBody ?? JSON.stringify(body),
        });
        const isCsv = response.headers.get('content-type')?.startsWith('text/csv');
        return {status: response.status, headers: response.headers, body: await (isCsv ? response.text() : response.json())};
    }

    /** Resolves to the response body, and rejects unless the status is 200. */
    async requestOk(method: string, path: string, options?: RequestOptions) {
        const {status, body} = await this.request(method, path, options);
        if (status !== 200) {
            throw new Error(`${method} ${path} returned ${status}: ${JSON.stringify(body)}`);
        }
        return body;
    }

    get(path: string, query?: RequestOptions['query']) {
        return this.requestOk('GET', path, {query});
    }

    post(path: string, body: unknown = {}) {
        return this.requestOk('POST', path, {body});
    }

    put(path: string, body: unknown = {}) {
        return this.requestOk('PUT', path, {body});
    }
}

/** Builds the `toMatchObject` pattern of a failed response. */
export function matchError(status: number, errcode: string) {
    return {status, body: {errcode}};
}
