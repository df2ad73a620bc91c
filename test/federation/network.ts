import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {buildFederationEnvironment, createLocalhostCertificate, trustCertificateAuthority} from '../../dev/server/local_federation.ts';
import {findFreePort} from '../server/ports.ts';
import {startTestServer} from '../server/test_server.ts';

import {TestPeer, type NamedServer} from './test_peer.ts';

import type {CertificatePaths} from '../../dev/server/local_federation.ts';
import type {TestServer, TestServerOptions} from '../server/test_server.ts';

export async function setAllowList(server: TestServer, peers: NamedServer[]): Promise<void> {
    await server.services.policy.updatePolicy({federationAllow: peers.map(({serverName}) => serverName)});
}

/**
 * Runs `action` while `server` can neither reach nor be reached by other servers, but still serves its clients.
 * The server is restarted before and after.
 */
export async function runDisconnected<Result>(server: TestServer, action: () => Promise<Result>): Promise<Result> {
    const connectedEnvironment = {...server.environment};
    for (const name of ['CHANCERY_FEDERATION_PORT', 'CHANCERY_TLS_CERT', 'CHANCERY_TLS_KEY', 'CHANCERY_PRIVATE_NETWORKS']) {
        server.environment[name] = undefined;
    }
    await server.restart();
    try {
        return await action();
    } finally {
        Object.assign(server.environment, connectedEnvironment);
        await server.restart();
    }
}

/** Runs `action` and discards what it queued for other servers, so that they must fetch it. */
export function runWithoutDelivery<Result>(server: TestServer, action: () => Promise<Result>): Promise<Result> {
    return runDisconnected(server, async () => {
        const result = await action();
        await server.services.database.query('DELETE FROM federation_outbox');
        return result;
    });
}

/** Homeservers on loopback that trust one certificate authority. */
export class TestNetwork {
    readonly certificate: CertificatePaths;
    readonly #resources: AsyncDisposableStack;

    constructor(certificate: CertificatePaths, resources: AsyncDisposableStack) {
        this.certificate = certificate;
        this.#resources = resources;
    }

    /** Starts a Chancery server with an empty allow-list. */
    async startServer({environment, ...options}: TestServerOptions = {}): Promise<TestServer> {
        const federationEnvironment = buildFederationEnvironment(this.certificate, await findFreePort());
        const server = await startTestServer({...options, environment: {...federationEnvironment, ...environment}});
        return this.#resources.adopt(server, () => server.stop());
    }

    /** Starts Chancery servers that allow each other. */
    async startFederatedServers(serverCount = 2): Promise<TestServer[]> {
        const servers = await Promise.all(Array.from({length: serverCount}, () => this.startServer()));
        await Promise.all(servers.map((server) => setAllowList(server, servers)));
        return servers;
    }

    async startPeer(): Promise<TestPeer> {
        const peer = new TestPeer(await findFreePort());
        await peer.start(this.certificate);
        return this.#resources.adopt(peer, () => peer.stop());
    }

    stop(): Promise<void> {
        return this.#resources.disposeAsync();
    }
}

/** Without `existingCertificate`, it makes one in a temporary directory. */
export async function startTestNetwork(existingCertificate?: CertificatePaths): Promise<TestNetwork> {
    const resources = new AsyncDisposableStack();
    const directory = await mkdtemp(path.join(tmpdir(), 'chancery-tls-'));
    resources.defer(() => rm(directory, {recursive: true}));

    const certificate = existingCertificate ?? await createLocalhostCertificate(directory);
    await trustCertificateAuthority(certificate);
    return new TestNetwork(certificate, resources);
}
