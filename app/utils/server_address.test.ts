import {expect, test} from 'vitest';

import {parseServerAddress} from './server_address';

test.each([
    ['example.org', 'https://example.org'],
    ['  Example. ORG\u200b ', 'https://example.org'],
    ['@Ada:Example.org', 'https://example.org'],
    ['ada@example.org', 'https://example.org'],
    ['example.org:8448', 'https://example.org:8448'],
    ['HTTPS://chat.example.org/app/rooms/!abc?x=1#y', 'https://chat.example.org'],
    ['chat.example.org/app/', 'https://chat.example.org'],
    ['http://intranet:8008/', 'http://intranet:8008'],
    ['localhost:8008', 'http://localhost:8008'],
    ['@ada:localhost:8008', 'http://localhost:8008'],
    ['127.0.0.1:8008', 'http://127.0.0.1:8008'],
    ['[::1]:8008', 'http://[::1]:8008'],
    ['https://localhost:8448', 'https://localhost:8448'],
    ['localhost.example.org', 'https://localhost.example.org'],
    ['127.0.0.1.example.org', 'https://127.0.0.1.example.org'],
])('resolves %j to %s', (address, baseUrl) => {
    expect(parseServerAddress(address).baseUrl).toBe(baseUrl);
});

test.each(['', '  ', '@ada', '@ada:', 'ftp://example.org', 'javascript:alert(1)', 'example.org:99999', 'a!b'])('refuses %j', (address) => {
    expect(() => parseServerAddress(address)).toThrow(expect.objectContaining({code: 'invalid_server_address'}));
});
