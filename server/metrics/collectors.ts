/** The metrics that are read when Prometheus asks for them, and so cost nothing in between. */
import {collectDefaultMetrics, Gauge} from 'prom-client';

import type {Database} from '#database/database';
import type {Stream} from '#stream/stream';
import type {Logger} from 'pino';
import type {Registry} from 'prom-client';

type CollectorDependencies = {database: Database; logger: Logger; stream: Stream};

const QUERIED_GAUGES = [
    {
        name: 'chancery_federation_outbox_items',
        help: 'Events and other items that await delivery to other servers.',
        statement: 'SELECT count(*) AS value FROM federation_outbox',
    },
    {
        name: 'chancery_federation_outbox_age_seconds',
        help: 'The age of the oldest item in the federation outbox.',
        statement: 'SELECT extract(epoch FROM now()) - created_ts / 1000.0 AS value FROM federation_outbox ORDER BY created_ts LIMIT 1',
    },
    {
        name: 'chancery_federation_failing_destinations',
        help: 'Servers to which the last transaction failed.',
        statement: 'SELECT count(*) AS value FROM federation_destinations WHERE failure_count > 0',
    },
    {
        name: 'chancery_failing_pushers',
        help: 'Pushers whose last push failed.',
        statement: 'SELECT count(*) AS value FROM pushers WHERE due_ts IS NOT NULL AND failure_count > 0',
    },
];

/** Resolves to NaN on failure, so that the other metrics remain available during a database outage. */
async function queryValue({database, logger}: CollectorDependencies, statement: string): Promise<number> {
    try {
        const [row] = await database.query<{value: unknown}>(statement);
        return Number(row?.value ?? 0);
    } catch (error) {
        logger.warn({err: error}, 'Cannot read a metric from the database');
        return NaN;
    }
}

export function registerCollectors(dependencies: CollectorDependencies, registry: Registry): void {
    const {database: {pool}, stream} = dependencies;
    const registerGauge = (name: string, help: string, readValue: () => number | Promise<number>) => {
        const gauge: Gauge = new Gauge({name, help, registers: [registry], collect: async () => gauge.set(await readValue())});
    };

    collectDefaultMetrics({register: registry});

    // The pool is read first, so that its gauges do not count the queries of the others.
    registerGauge('chancery_database_connections', 'Open connections of the pool.', () => pool.totalCount);
    registerGauge('chancery_database_idle_connections', 'Connections of the pool that are not in use.', () => pool.idleCount);
    registerGauge('chancery_database_waiting_queries', 'Queries that wait for a connection.', () => pool.waitingCount);
    QUERIED_GAUGES.forEach(({name, help, statement}) => registerGauge(name, help, () => queryValue(dependencies, statement)));
    registerGauge('chancery_stream_lag_positions', 'Committed stream positions that this process has yet to read.', async () => {
        return Math.max(await queryValue(dependencies, 'SELECT position AS value FROM stream_counter') - stream.head.position, 0);
    });
}
