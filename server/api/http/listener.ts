import {once} from 'node:events';

import {StartupError} from '#utils/startup_error';

import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';

/** Longer than the 60 s idle timeout of common reverse proxies, so that a proxy never reuses a connection that is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/** Node's default of five minutes would end a 100 MB upload on a slow connection. */
const REQUEST_TIMEOUT_MS = 3_600_000;

/** Ends stalled transfers. It is longer than the longest long poll. */
const INACTIVITY_TIMEOUT_MS = 600_000;
const CONNECTION_BACKLOG = 4_096;
const DRAIN_TIMEOUT_MS = 5_000;
const DRAIN_POLL_INTERVAL_MS = 20;

type ListenOptions = {
    host: string;
    port: number;

    /** The names of the settings that `host` and `port` came from, for error messages. */
    hostSetting?: string;
    portSetting: string;
};

function describeListenError({code, message}: NodeJS.ErrnoException, options: ListenOptions): string {
    const {host, port, hostSetting = 'HOST', portSetting} = options;
    if (code === 'EADDRINUSE') {
        return `Port ${port} on ${host} is in use. Stop the program that uses it, or set ${portSetting} to another port.`;
    }
    return `Cannot listen on port ${port} of ${host} (${message}). Check ${hostSetting} and ${portSetting}.`;
}

/** Resolves to the bound `host:port`. */
export async function startListening(server: Server, options: ListenOptions): Promise<string> {
    server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
    server.requestTimeout = REQUEST_TIMEOUT_MS;
    server.timeout = INACTIVITY_TIMEOUT_MS;
    try {
        await once(server.listen({host: options.host, port: options.port, backlog: CONNECTION_BACKLOG}), 'listening');
    } catch (error) {
        throw new StartupError(describeListenError(error as NodeJS.ErrnoException, options), {cause: error});
    }

    const {address, family, port} = server.address() as AddressInfo;
    return family === 'IPv6' ? `[${address}]:${port}` : `${address}:${port}`;
}

/** Stops accepting connections, and gives requests in progress `DRAIN_TIMEOUT_MS` to finish. */
export async function stopListening(server: Server): Promise<void> {
    const idleTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
    const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
}
