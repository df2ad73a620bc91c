import {createServer} from 'node:http';

import {startTlsListener} from '#api/federation/tls_listener';
import {createApp} from '#api/http/create_app';
import {startListening, stopListening} from '#api/http/listener';
import {startMetricsListener} from '#api/metrics_listener';
import {ROUTES} from '#api/routes';
import {createScimRouter} from '#api/scim/router';
import {attachSocketServer} from '#api/socket/socket_server';
import {createSsoRouter} from '#api/sso/router';
import {createWebClientRouter} from '#api/web_client';
import {assertRestoreIsFinished} from '#restore/restore_marker';

import {createServices} from './services.ts';

import type {ServerDependencies, Services} from './services.ts';

export type ServerOptions = ServerDependencies & {

    /** The exported web client, served under `/app/`. Without it the server has only the API. */
    webClientDirectory?: string;
};

export type RunningServer = {

    /** The address that the server listens on. */
    url: string;
    services: Services;

    /** Ends long polls, lets other requests finish, then releases every resource. */
    stop: () => Promise<void>;
};

/** Rejects with a `StartupError` for a failure that the operator can correct, having released what it had started. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
    await using resources = new AsyncDisposableStack();
    const services = await createServices(options, resources);
    await assertRestoreIsFinished(services.database);
    await startMetricsListener(services, resources);
    const webClientHandlers = options.webClientDirectory ? [createWebClientRouter(services, options.webClientDirectory)] : [];
    const routers = [createSsoRouter(services), createScimRouter(services), ...webClientHandlers];
    const app = createApp(services, ROUTES, routers);
    const httpServer = createServer(app);
    attachSocketServer(httpServer, services);

    const {host, port} = options.settings;
    const address = await startListening(httpServer, {host, port, portSetting: 'PORT'});
    resources.defer(() => services.shutdown.waitForHandlers());
    resources.defer(() => stopListening(httpServer));
    await startTlsListener(services, resources);
    resources.defer(() => services.shutdown.start());
    await services.federation.outbox.start();
    services.federatedRooms.inbox.start();
    services.federatedDevices.deviceListCache.start();
    services.pushSender.start();
    services.departures.start();

    const runningResources = resources.move();
    return {url: `http://${address}`, services, stop: () => runningResources.disposeAsync()};
}
