import {createServer} from 'node:http';

import express from 'express';

import {startListening, stopListening} from '#api/http/listener';

import type {Services} from '#services';

/** Starts the metrics listener if the settings ask for one. Disposing of `resources` stops it. */
export async function startMetricsListener(services: Services, resources: AsyncDisposableStack): Promise<void> {
    const {metrics, settings: {metricsHost: host, metricsPort: port}} = services;
    if (!metrics || port === undefined) {
        return;
    }

    const {registerCollectors} = await import('#metrics/collectors');
    registerCollectors(services, metrics.registry);

    const app = express().get('/metrics', async (_request, response) => {
        response.setHeader('Content-Type', metrics.registry.contentType).end(await metrics.registry.metrics());
    });
    const server = createServer(app);
    await startListening(server, {host, port, hostSetting: 'CHANCERY_METRICS_HOST', portSetting: 'CHANCERY_METRICS_PORT'});
    resources.defer(() => stopListening(server));
}
