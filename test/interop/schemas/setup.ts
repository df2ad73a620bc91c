/** Validates every Matrix JSON response that a test fetches. A test file fails at its end if any did not conform. */
import {afterAll, expect, vi} from 'vitest';

import {findViolation} from './response_validator.ts';

const MATRIX_PATH_PATTERN = /^\/(_matrix|\.well-known\/matrix)\//;

/** These filter options ask for events in a shape that the response schemas do not describe. */
const RESHAPING_FILTER_PATTERN = /event_fields|event_format/;

const SCHEMA_ERRATA = new Set([

    // The response repeats the inviter's signed event, and the event formats no longer have `origin`.
    "PUT /_matrix/federation/v2/invite/{roomId}/{eventId} 200: data/event must have required property 'origin'",

    // One alternative is any object, so the answer to `format=event` always matches both.
    'GET /_matrix/client/v3/rooms/{roomId}/state/{eventType}/{stateKey} 200: data must match exactly one schema in oneOf',

    // The operation uses interactive authentication, but does not list its challenge as a response.
    "POST /_matrix/client/v3/keys/device_signing/upload 401: data must have required property 'errcode'",
]);

const nativeFetch = fetch;
const violations = new Set<string>();

vi.stubGlobal('fetch', async (input: string | URL, options?: RequestInit) => {
    const response = await nativeFetch(input, options);
    const method = options?.method ?? 'GET';
    const {pathname: path, search} = new URL(response.url);
    const hasJsonBody = method !== 'HEAD' && response.headers.get('content-type') === 'application/json';
    if (hasJsonBody && MATRIX_PATH_PATTERN.test(path) && !RESHAPING_FILTER_PATTERN.test(search)) {
        const violation = findViolation({method, path, status: response.status, body: await response.clone().json()});
        if (violation && !SCHEMA_ERRATA.has(violation)) {
            violations.add(violation);
        }
    }
    return response;
});

afterAll(() => {
    expect([...violations]).toEqual([]);
});
