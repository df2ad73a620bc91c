import {mkdtempDisposable} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {getServerName} from '@chancery/protocol/identifiers';
import {findFreePort} from '@test/server/ports';

import {buildFederationEnvironment, createLocalhostCertificate, type CertificatePaths} from '../../dev/server/local_federation';

import {test as base} from './fixtures';
import {Homeserver} from './homeserver';

type WorkerFixtures = {
    certificate: CertificatePaths;

    /** Another organisation. It and `server` allow each other and nobody else. */
    partner: Homeserver;
};

function allowServer(server: Homeserver, peer: Homeserver): Promise<unknown> {
    return server.admin.put('/admin/policy', {federationAllow: [getServerName(peer.admin.userId)]});
}

export const test = base.extend<object, WorkerFixtures>({
    certificate: [async ({browserName}, use) => {
        await using directory = await mkdtempDisposable(path.join(tmpdir(), `chancery-tls-${browserName}-`));
        await use(await createLocalhostCertificate(directory.path));
    }, {scope: 'worker'}],

    serverEnvironment: [async ({certificate}, use) => {
        await use(buildFederationEnvironment(certificate, await findFreePort()));
    }, {scope: 'worker'}],

    partner: [async ({certificate, server}, use) => {
        const partner = new Homeserver();
        try {
            await partner.setUp(buildFederationEnvironment(certificate, await findFreePort()));
            await Promise.all([allowServer(server, partner), allowServer(partner, server)]);
            await use(partner);
        } finally {
            await partner.tearDown();
        }
    }, {scope: 'worker'}],
});
