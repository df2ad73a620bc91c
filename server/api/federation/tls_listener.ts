import {readFile} from 'node:fs/promises';
import {createServer, type Server} from 'node:https';

import {createApp} from '#api/http/create_app';
import {startListening, stopListening} from '#api/http/listener';
import {StartupError} from '#utils/startup_error';

import {FEDERATION_ROUTES} from './routes.ts';

import type {Services} from '#services';

async function createTlsServer(certificatePath: string, keyPath: string): Promise<Server> {
    try {
        return createServer({cert: await readFile(certificatePath), key: await readFile(keyPath)});
    } catch (error) {
        const message = `CHANCERY_TLS_CERT and CHANCERY_TLS_KEY must name a PEM certificate and its key (${(error as Error).message}).`;
        throw new StartupError(message, {cause: error});
    }
}

/** Starts the TLS listener if the settings ask for one. Disposing of `resources` stops it. */
export async function startTlsListener(services: Services, resources: AsyncDisposableStack): Promise<void> {
    const {host, federationPort, tlsCertificatePath, tlsKeyPath} = services.settings;
    if (!federationPort && !tlsCertificatePath && !tlsKeyPath) {
        return;
    }
    if (!federationPort || !tlsCertificatePath || !tlsKeyPath) {
        throw new StartupError('Set all of CHANCERY_FEDERATION_PORT, CHANCERY_TLS_CERT and CHANCERY_TLS_KEY, or none of them.');
    }

    const server = await createTlsServer(tlsCertificatePath, tlsKeyPath);
    server.on('request', createApp(services, FEDERATION_ROUTES));
    await startListening(server, {host, port: federationPort, portSetting: 'CHANCERY_FEDERATION_PORT'});
    resources.defer(() => stopListening(server));
}
