import {expect, test, vi} from 'vitest';

import {parseServerAddress} from '@utils/server_address';

import {getDefaultServerAddress} from './default_server.web';

test.each(['https://chat.example.org', 'https://localhost:8443', 'http://localhost:8008'])('the default on %s leads there', (origin) => {
    vi.stubGlobal('location', new URL(origin));

    expect(parseServerAddress(getDefaultServerAddress()).baseUrl).toBe(origin);
});
