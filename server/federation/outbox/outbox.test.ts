import {afterAll, beforeAll, beforeEach, expect, test} from 'vitest';

import {runDisconnected, setAllowList, startTestNetwork, type TestNetwork} from '@test/federation/network';
import {V1, type PeerResponse, type TestPeer} from '@test/federation/test_peer';

import type {TestServer} from '@test/server/test_server';

const SEND_PATH = `${V1}/send/`;

let network: TestNetwork;
let server: TestServer;
let peer: TestPeer;

function enqueueValues(values: unknown[], destinations = [peer]) {
    const {federation, stream} = server.services;
    return stream.write((transaction) => values.forEach((value) => {
        federation.outbox.enqueueEdu(transaction, {edu_type: 'test', content: {value}}, destinations.map(({serverName}) => serverName));
    }));
}

/** Returns the list that collects the values of the transactions for which `refuse` returns nothing. */
function collectValues(refuse: (values: unknown[]) => PeerResponse | undefined = () => undefined): unknown[] {
    const acceptedValues = [];
    peer.setHandler(SEND_PATH, ({body}) => {
        const values = body.edus.map(({content}) => content.value);
        const refusal = refuse(values);
        acceptedValues.push(...refusal ? [] : values);
        return refusal ?? {};
    });
    return acceptedValues;
}

function queryDestination(sql: string) {
    return server.services.database.query(sql, [peer.serverName]);
}

beforeAll(async () => {
    network = await startTestNetwork();
    server = await network.startServer();
});
beforeEach(async () => {
    peer = await network.startPeer();
    await setAllowList(server, [peer]);
});
afterAll(() => network.stop());

test('delivers items in order, at most 50 in a transaction', async () => {
    const acceptedValues = collectValues();
    const values = Array.from({length: 120}, (_, index) => index);
    await enqueueValues(values);
    await expect.poll(() => acceptedValues).toEqual(values);
    expect(peer.listRequests(SEND_PATH).map(({body}) => body.edus.length)).toEqual([50, 50, 20]);
});

test('retries a failed transaction unchanged before it sends newer items', async () => {
    const acceptedValues = collectValues(() => (peer.requests.length === 1 ? {status: 503} : undefined));
    await enqueueValues([1]);
    await expect.poll(() => peer.requests.length).toBeGreaterThan(0);
    await enqueueValues([2]);
    await expect.poll(() => acceptedValues).toEqual([1, 2]);
    expect(peer.requests[1]).toEqual(peer.requests[0]);
});

test('delivers after a restart what was queued before it', async () => {
    const acceptedValues = collectValues();
    await runDisconnected(server, () => enqueueValues([1, 2]));
    await expect.poll(() => acceptedValues).toEqual([1, 2]);
});

test('contacts its peers after a restart, so that they end their own back-off', async () => {
    await enqueueValues([1]);
    await expect.poll(() => queryDestination('SELECT FROM federation_outbox WHERE destination = $1')).toEqual([]);
    await server.restart();
    await expect.poll(() => peer.requests[1]?.body).toMatchObject({edus: [], pdus: []});
});

test('a peer that never answers delays no other', async () => {
    const silentPeer = await network.startPeer();
    silentPeer.setHandler(SEND_PATH, () => Promise.withResolvers().promise);
    await setAllowList(server, [silentPeer, peer]);
    const acceptedValues = collectValues();
    await enqueueValues([1], [silentPeer, peer]);
    await expect.poll(() => silentPeer.requests).toHaveLength(1);
    await enqueueValues([2], [silentPeer, peer]);
    await expect.poll(() => acceptedValues).toEqual([1, 2]);
});

test('a request from the peer ends its back-off', async () => {
    const acceptedValues = collectValues();
    await queryDestination(`INSERT INTO federation_destinations (server_name, next_attempt_ts) VALUES ($1, ${Date.now() + 600_000})`);
    await enqueueValues([1]);
    expect(acceptedValues).toEqual([]);
    await peer.sendTransaction(server, {});
    await expect.poll(() => acceptedValues).toEqual([1]);
});

test('an item that the peer refuses does not block the others', async () => {
    const acceptedValues = collectValues((values) => (values.includes(3) ? {status: 400, body: {errcode: 'M_BAD_JSON'}} : undefined));
    await enqueueValues([1, 2, 3, 4, 5]);
    await expect.poll(() => acceptedValues).toEqual([1, 2, 4, 5]);
});

test('drops items that could not be delivered for 30 days', async () => {
    const acceptedValues = collectValues((values) => (values.includes(1) ? {status: 503} : undefined));
    await enqueueValues([1]);
    await expect.poll(() => peer.requests.length).toBeGreaterThan(0);
    await queryDestination('UPDATE federation_outbox SET created_ts = 0 WHERE destination = $1');
    await enqueueValues([2]);
    await expect.poll(() => acceptedValues).toEqual([2]);
});

test('discards items for a server outside the allow-list', async () => {
    await setAllowList(server, []);
    await enqueueValues([1]);
    await expect.poll(() => queryDestination('SELECT FROM federation_outbox WHERE destination = $1')).toEqual([]);
    expect(peer.requests).toEqual([]);
});

test.each([['M_BAD_JSON', 1.5], ['M_TOO_LARGE', 'x'.repeat(70_000)]])('refuses an EDU with %s', async (errcode, value) => {
    await expect(enqueueValues([value])).rejects.toMatchObject({errcode});
});

test('a write that fails queues none of its items', async () => {
    const acceptedValues = collectValues();
    await Promise.allSettled([enqueueValues([1, 1.5]), enqueueValues([2])]);
    await expect.poll(() => acceptedValues).toEqual([2]);
});
