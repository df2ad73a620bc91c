/** The instruments that services update as they work. This module is loaded only when `CHANCERY_METRICS_PORT` is set. */
import {Counter, exponentialBuckets, Gauge, Histogram, Registry} from 'prom-client';

/** The last bucket holds the long polls, which wait for 30 s. */
const DURATION_BUCKETS_SECONDS = [0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5, 35];

/** Every label has a fixed set of values. None may hold an ID or anything else that a client chooses. */
export function createMetrics() {
    const registry = new Registry();
    const registers = [registry];
    return {
        registry,
        httpRequestDuration: new Histogram({
            name: 'chancery_http_request_duration_seconds',
            help: 'The time to answer an HTTP request, by route pattern.',
            labelNames: ['method', 'route', 'status'],
            buckets: DURATION_BUCKETS_SECONDS,
            registers,
        }),
        socketRequestDuration: new Histogram({
            name: 'chancery_socket_request_duration_seconds',
            help: 'The time to answer a Socket.IO request.',
            labelNames: ['event', 'status'],
            buckets: DURATION_BUCKETS_SECONDS,
            registers,
        }),
        sockets: new Gauge({name: 'chancery_sockets', help: 'Authenticated Socket.IO connections.', registers}),
        waitingSyncs: new Gauge({name: 'chancery_waiting_syncs', help: 'Syncs of any transport that wait for an update.', registers}),
        batchSize: new Histogram({
            name: 'chancery_stream_batch_size',
            help: 'The number of writes in a batch.',
            buckets: exponentialBuckets(1, 2, 9),
            registers,
        }),
        commitDuration: new Histogram({
            name: 'chancery_stream_commit_duration_seconds',
            help: 'The time to commit a batch, including the wait for other processes.',
            buckets: DURATION_BUCKETS_SECONDS,
            registers,
        }),
        pushes: new Counter({name: 'chancery_pushes_total', help: 'Requests to push gateways.', labelNames: ['outcome'], registers}),
        rateLimitRefusals: new Counter({
            name: 'chancery_rate_limit_refusals_total',
            help: 'Requests refused by a rate limit.',
            labelNames: ['limit'],
            registers,
        }),
    };
}

export type Metrics = ReturnType<typeof createMetrics>;
