import {expect, test, vi} from 'vitest';

import {createLogger} from '#utils/logger';

import {getDelegationTtlMs, ServerDiscovery} from './discovery.ts';

const HOUR_MS = 3_600_000;

function createDiscovery(delegatedName?: string, srvRecords: Record<string, object[]> = {}) {
    const getFollowingRedirects = vi.fn(async (_url: URL) => (
        {status: delegatedName ? 200 : 404, headers: {}, body: JSON.stringify({'m.server': delegatedName})}
    ));
    const resolveSrv = async (name: string) => srvRecords[name] ?? Promise.reject(Object.assign(new Error(name), {code: 'ENOTFOUND'}));
    const discovery = new ServerDiscovery({httpClient: {getFollowingRedirects}, resolveSrv, logger: createLogger('silent')});
    return {discovery, getFollowingRedirects};
}

function createRecord(name: string, priority = 0) {
    return {name, port: 9000, priority, weight: 1};
}

test.each([
    ['192.0.2.1', 'https://192.0.2.1:8448'],
    ['[2001:db8::1]', 'https://[2001:db8::1]:8448'],
    ['a.test:1234', 'https://a.test:1234'],
])('%s is used without delegation', async (serverName, origin) => {
    const {discovery} = createDiscovery('delegate.test:443');
    expect(await discovery.resolveServer(serverName)).toEqual({hostHeader: serverName, origins: [origin]});
});

test.each([
    ['a delegation with a port', 'b.test:443', {'_matrix-fed._tcp.b.test': [createRecord('c.test')]}, 'b.test:443', 'b.test:443'],
    ['a delegation with an SRV record', 'b.test', {'_matrix-fed._tcp.b.test': [createRecord('c.test')]}, 'b.test', 'c.test:9000'],
    ['a delegation alone', 'b.test', {'_matrix-fed._tcp.a.test': [createRecord('c.test')]}, 'b.test', 'b.test:8448'],
    ['an invalid delegation', 'https://b.test/', {}, 'a.test', 'a.test:8448'],
    ['an SRV record', undefined, {'_matrix-fed._tcp.a.test': [createRecord('c.test')]}, 'a.test', 'c.test:9000'],
    ['a deprecated SRV record', undefined, {'_matrix._tcp.a.test': [createRecord('c.test')]}, 'a.test', 'c.test:9000'],
    ['no records', undefined, {}, 'a.test', 'a.test:8448'],
])('resolves a name with %s', async (_description, delegatedName, srvRecords, hostHeader, address) => {
    const {discovery} = createDiscovery(delegatedName, srvRecords);
    expect(await discovery.resolveServer('a.test')).toEqual({hostHeader, origins: [`https://${address}`]});
});

test('SRV targets are ordered by priority', async () => {
    const records = [createRecord('backup.test', 20), createRecord('main.test', 10)];
    const {discovery} = createDiscovery(undefined, {'_matrix-fed._tcp.a.test': records});
    expect((await discovery.resolveServer('a.test')).origins).toEqual(['https://main.test:9000', 'https://backup.test:9000']);
});

test('concurrent and later resolutions share one well-known request', async () => {
    const {discovery, getFollowingRedirects} = createDiscovery('b.test:443');
    await Promise.all([discovery.resolveServer('a.test'), discovery.resolveServer('a.test')]);
    await discovery.resolveServer('a.test');
    expect(getFollowingRedirects.mock.calls.map(([url]) => url.href)).toEqual(['https://a.test/.well-known/matrix/server']);
});

test.each([
    [undefined, 24 * HOUR_MS],
    ['public, max-age=3600', HOUR_MS],
    ['max-age=31536000', 48 * HOUR_MS],
    ['no-store', 300_000],
])('a delegation with Cache-Control %s is kept for %i ms', (cacheControl, expected) => {
    expect(getDelegationTtlMs({headers: {'cache-control': cacheControl}})).toBe(expected);
});
