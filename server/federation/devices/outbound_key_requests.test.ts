import {afterEach, beforeEach, expect, it, vi} from 'vitest';

import {OutboundKeyRequests} from './outbound_key_requests.ts';

const TIMEOUT_MS = 10_000;

beforeEach(() => {
    vi.useFakeTimers();
});
afterEach(() => {
    vi.useRealTimers();
});

/** Returns a function that queries a server which responds after `latencyMs`, and resolves to whether the caller got the response. */
function createQuery() {
    const sendRequest = vi.fn();
    const requests = new OutboundKeyRequests({client: {sendRequest}});
    return async (serverName: string, latencyMs: number, timeoutMs = TIMEOUT_MS) => {
        sendRequest.mockReturnValueOnce(new Promise((resolve) => {
            setTimeout(() => resolve({device_keys: new Map()}), latencyMs);
        }));
        const query = requests.queryKeys(serverName, [], timeoutMs);
        const [{status}] = await Promise.allSettled([query, vi.advanceTimersByTimeAsync(TIMEOUT_MS)]);
        return status === 'fulfilled';
    };
}

it('shortens the wait only for a server that has timed out', async () => {
    const queryServer = createQuery();
    await queryServer('dead.test', 60_000);

    expect([await queryServer('other.test', 3_000), await queryServer('dead.test', 3_000)]).toEqual([true, false]);
});

it('restores the full wait after a late response', async () => {
    const queryServer = createQuery();
    await queryServer('slow.test', 60_000);

    expect([await queryServer('slow.test', 3_000), await queryServer('slow.test', 3_000)]).toEqual([false, true]);
});

it("keeps the full wait after one client's short timeout", async () => {
    const queryServer = createQuery();
    await queryServer('slow.test', 60_000, 50);

    expect(await queryServer('slow.test', 3_000)).toBe(true);
});
