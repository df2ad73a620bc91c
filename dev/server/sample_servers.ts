import {mkdtempDisposable} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {parseSettings} from '@chancery/server/settings/parse_settings';
import {startServer} from '@chancery/server/start_server';
import {createLogger} from '@chancery/server/utils/logger';

import {createDatabase} from './databases.ts';
import {buildFederationEnvironment, createLocalhostCertificate, trustCertificateAuthority} from './local_federation.ts';
import {SAMPLE_ORGANISATIONS} from './sample_organisations.ts';
import {seedOrganisation} from './seed.ts';

import type {SampleOrganisation} from './sample_organisations.ts';
import type {SampleLogin} from './seed.ts';

const FIRST_CLIENT_PORT = Number(process.env.PORT ?? 8008);
const FIRST_FEDERATION_PORT = Number(process.env.CHANCERY_FEDERATION_PORT ?? 8448);

export type SampleServer = {
    organisation: SampleOrganisation;
    serverName: string;
    publicUrl: string;
    logins: SampleLogin[];
};

/** Starts one seeded server per sample organisation, on consecutive ports. Each allows federation with the others. */
export async function startSampleServers(resources: AsyncDisposableStack): Promise<SampleServer[]> {
    const certificateDirectory = resources.use(await mkdtempDisposable(path.join(tmpdir(), 'chancery-dev-')));
    const certificatePaths = await createLocalhostCertificate(certificateDirectory.path);
    await trustCertificateAuthority(certificatePaths);

    const deployments = SAMPLE_ORGANISATIONS.map((organisation, index) => ({
        organisation,
        environment: {
            ...buildFederationEnvironment(certificatePaths, FIRST_FEDERATION_PORT + index),
            PORT: String(FIRST_CLIENT_PORT + index),
            CHANCERY_PUBLIC_URL: `http://localhost:${FIRST_CLIENT_PORT + index}`,
        },
    }));
    const serverNames = deployments.map(({environment}) => environment.CHANCERY_SERVER_NAME);

    const servers = [];
    for (const {organisation, environment} of deployments) {
        // A database is bound to one server name, which contains the federation port.
        const databaseUrl = await createDatabase(`chancery_dev_${environment.CHANCERY_FEDERATION_PORT}`);
        const settings = parseSettings({CHANCERY_LOG_LEVEL: 'warn', ...process.env, ...environment, DATABASE_URL: databaseUrl});
        const server = await startServer({settings, logger: createLogger(settings.logLevel)});
        resources.defer(server.stop);

        const {serverName, publicUrl} = settings;
        const logins = await seedOrganisation(server.services, organisation, serverNames.filter((name) => name !== serverName));
        servers.push({organisation, serverName, publicUrl, logins});
    }
    return servers;
}
