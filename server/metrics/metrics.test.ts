import {describe, expect, it} from 'vitest';

import {setUpRoomTests} from '@test/rooms/room_fixture';
import {createRoom, ENCRYPTED, getSyncToken, sendMessage} from '@test/rooms/room_requests';
import {connectSocket} from '@test/rooms/socket_client';
import {findFreePort} from '@test/server/ports';

const metricsPort = await findFreePort();

setUpRoomTests({environment: {CHANCERY_METRICS_PORT: String(metricsPort), CHANCERY_RATE_LIMIT_FACTOR: '0.1'}});

async function fetchMetrics(): Promise<string> {
    return (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
}

async function readSample(series: string): Promise<number> {
    return Number((await fetchMetrics()).split('\n').find((line) => line.startsWith(`${series} `))?.slice(series.length));
}

describe('metrics', () => {
    it('are not on the public listener', async ({server}) => {
        expect(await server.request('GET', '/metrics')).toMatchObject({status: 404});
    });

    it('label a request with its route pattern and nothing that the client chose', async ({alice}) => {
        const roomId = await createRoom(alice);
        await alice.put(`/rooms/${roomId}/events/chosen`, {type: ENCRYPTED, content: {}});
        await alice.request('GET', '/chosen');
        await (await connectSocket(alice)).emitWithAck('chosen');

        const metrics = await fetchMetrics();
        expect(metrics).toContain('_seconds_count{method="PUT",route="/rooms/:roomId/events/:txnId",status="200"} 1');
        expect(['chosen', roomId, alice.username].filter((value) => metrics.includes(value))).toEqual([]);
    });

    it('count a socket and its waiting sync until it closes', async ({alice}) => {
        const readCounts = () => Promise.all(['chancery_sockets', 'chancery_waiting_syncs'].map(readSample));
        const socket = await connectSocket(alice);
        socket.emit('sync', {since: await getSyncToken(alice)});
        await expect.poll(readCounts).toEqual([1, 1]);

        socket.close();
        await expect.poll(readCounts).toEqual([0, 0]);
    });

    it.for([
        'chancery_stream_batch_size_sum',
        'chancery_stream_commit_duration_seconds_count',
    ])('add a send to %s', async (series, {alice}) => {
        const roomId = await createRoom(alice);
        const previousValue = await readSample(series);
        await sendMessage(alice, roomId, 'hello');

        expect(await readSample(series)).toBe(previousValue + 1);
    });

    it('count the refusals of each rate limit', async ({server}) => {
        await Promise.allSettled([1, 2, 3].map(() => server.services.rateLimiter.consume('codeRequest', 'key')));

        expect(await readSample('chancery_rate_limit_refusals_total{limit="codeRequest"}')).toBe(2);
    });

    it.for([
        'chancery_database_waiting_queries',
        'chancery_failing_pushers',
        'chancery_federation_failing_destinations',
        'chancery_federation_outbox_age_seconds',
        'chancery_federation_outbox_items',
        'chancery_stream_lag_positions',
    ])('report 0 for %s on an idle server', async (series) => {
        await expect.poll(() => readSample(series)).toBe(0);
    });

    it('remain available when a query fails', async ({server: {services: {database}}, onTestFinished}) => {
        await database.query('ALTER TABLE pushers RENAME failure_count TO renamed');
        onTestFinished(() => database.query('ALTER TABLE pushers RENAME renamed TO failure_count'));

        expect(await readSample('process_resident_memory_bytes')).toBeGreaterThan(0);
    });
});
