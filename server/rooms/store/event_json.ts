/** SQL for `events.json` as a JSON value. PostgreSQL refuses to decode NUL and lone surrogates, so their escapes become spaces. */
export const EVENT_JSON = String.raw`regexp_replace(json, '\\u(0000|d[89a-f][0-9a-f]{2})', '\\u0020', 'g')::json`;
