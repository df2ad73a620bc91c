import {afterAll, beforeAll, beforeEach, expect, onTestFinished, test} from 'vitest';

import {startTestNetwork, type TestNetwork} from '@test/federation/network';

import {createAddressGuard} from './address_guard.ts';
import {BlockedAddressError, HttpClient, type HttpRequest} from './http_client.ts';

import type {TestPeer} from '@test/federation/test_peer';

const LIMITS = {timeoutMs: 30_000, maxResponseBytes: 1_000};

let network: TestNetwork;
let peer: TestPeer;

function createClient(privateNetworks = ['127.0.0.1/32']): HttpClient {
    const client = new HttpClient(createAddressGuard(privateNetworks));
    onTestFinished(() => client.close());
    return client;
}

function sendRequest(client: HttpClient, overrides: Partial<HttpRequest> = {}) {
    return client.sendRequest({...LIMITS, method: 'GET', origin: `https://${peer.serverName}`, path: '/target', ...overrides});
}

function followRedirectTo(location: string, client = createClient()) {
    peer.setHandler('/redirect', () => ({status: 302, headers: {location}}));
    return client.getFollowingRedirects(new URL(`https://${peer.serverName}/redirect`), LIMITS);
}

beforeAll(async () => {
    network = await startTestNetwork();
});
beforeEach(async () => {
    peer = await network.startPeer();
    peer.setHandler('/target', () => ({body: 'reached'}));
});
afterAll(() => network.stop());

test.each(['localhost', '127.0.0.1'])('%s is reached only when its network is listed', async (host) => {
    const request = {origin: `https://${host}:${peer.port}`, headers: {host: 'localhost'}};
    await expect(sendRequest(createClient([]), request)).rejects.toThrow(BlockedAddressError);
    expect(peer.requests).toEqual([]);
    expect(await sendRequest(createClient(), request)).toMatchObject({status: 200, body: '"reached"'});
});

test('the host header is sent as SNI', async () => {
    await sendRequest(createClient(), {origin: `https://127.0.0.1:${peer.port}`, headers: {host: 'localhost:8448'}});
    expect(peer.requests).toMatchObject([{tlsServerName: 'localhost', headers: {host: 'localhost:8448'}}]);
});

test('the certificate must match the host header, not the address connected to', async () => {
    const client = createClient();
    await sendRequest(client);
    await expect(sendRequest(client, {headers: {host: 'other.test'}})).rejects.toMatchObject({code: 'ERR_TLS_CERT_ALTNAME_INVALID'});
});

test('a redirect is followed', async () => {
    expect(await followRedirectTo('/target')).toMatchObject({body: '"reached"'});
});

test('the address is checked again after a redirect', async () => {
    const target = await network.startPeer();
    const client = new HttpClient((address) => address === '127.0.0.1' && peer.requests.length === 0);
    onTestFinished(() => client.close());
    await expect(followRedirectTo(`https://${target.serverName}/`, client)).rejects.toThrow(BlockedAddressError);
    expect([peer.requests.length, target.requests.length]).toEqual([1, 0]);
});

test('a redirect to plain HTTP is refused', async () => {
    await expect(followRedirectTo(`http://${peer.serverName}/target`)).rejects.toThrow('Expected an https URL');
});

test('a redirect loop ends', async () => {
    await expect(followRedirectTo('/redirect')).rejects.toThrow('redirects more than 5 times');
});

test('an oversize response is refused', async () => {
    peer.setHandler('/target', () => ({body: 'x'.repeat(LIMITS.maxResponseBytes)}));
    await expect(sendRequest(createClient())).rejects.toThrow('exceeds 1000 bytes');
});

test('a request without a response times out', async () => {
    peer.setHandler('/target', () => Promise.withResolvers().promise);
    await expect(sendRequest(createClient(), {timeoutMs: 100})).rejects.toMatchObject({name: 'TimeoutError'});
});
