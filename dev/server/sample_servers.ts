import {mkdtempDisposable} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {parseSettings} from '@chancery/server/settings/parse_settings';
import {startServer} from '@chancery/server/start_server';
import {createLogger} from '@chancery/server/utils/logger';

import {createDatabase} from './databases.ts';
import {openDirectoryMediaStore} from './directory_media_store.ts';
import {buildFederationEnvironment, createLocalhostCertificate, trustCertificateAuthority} from './local_federation.ts';
import {startMailSink} from './mail_sink.ts';
import {SAMPLE_ORGANISATIONS} from './sample_organisations.ts';
import {startSampleProvider} from './sample_provider.ts';
import {seedOrganisation} from './seed.ts';
import {formatMail} from './summary.ts';

import type {SampleOrganisation} from './sample_organisations.ts';
import type {SampleLogin} from './seed.ts';

const FIRST_CLIENT_PORT = Number(process.env.PORT ?? 8008);
const FIRST_FEDERATION_PORT = Number(process.env.CHANCERY_FEDERATION_PORT ?? 8448);
const MEDIA_DIRECTORY = path.resolve(import.meta.dirname, '../.media');
const FIRST_PROVIDER_PORT = FIRST_CLIENT_PORT + SAMPLE_ORGANISATIONS.length;

export type SampleServer = {
    organisation: SampleOrganisation;
    serverName: string;
    publicUrl: string;
    logins: SampleLogin[];
    ssoLogins: SampleLogin[];
};

/** Starts a seeded server and an identity provider per sample organisation, on consecutive ports. The servers federate. */
export async function startSampleServers(resources: AsyncDisposableStack, appUrls: string[]): Promise<SampleServer[]> {
    const certificateDirectory = resources.use(await mkdtempDisposable(path.join(tmpdir(), 'chancery-dev-')));
    const certificatePaths = await createLocalhostCertificate(certificateDirectory.path);
    await trustCertificateAuthority(certificatePaths);

    const mailSink = await startMailSink((mail) => process.stdout.write(formatMail(mail)));
    resources.defer(mailSink.stop);

    const deployments = SAMPLE_ORGANISATIONS.map((organisation, index) => ({
        organisation,
        providerPort: FIRST_PROVIDER_PORT + index,
        environment: {
            ...buildFederationEnvironment(certificatePaths, FIRST_FEDERATION_PORT + index),
            ...mailSink.environment,
            CHANCERY_SSO_REDIRECT_URLS: appUrls.join(),
            PORT: String(FIRST_CLIENT_PORT + index),
            CHANCERY_PUBLIC_URL: `http://localhost:${FIRST_CLIENT_PORT + index}`,
        },
    }));
    const serverNames = deployments.map(({environment}) => environment.CHANCERY_SERVER_NAME);

    const servers = [];
    for (const {organisation, providerPort, environment} of deployments) {
        const provider = await startSampleProvider(organisation, environment.CHANCERY_PUBLIC_URL, providerPort);
        resources.defer(provider.stop);

        // A database is bound to one server name, which contains the federation port.
        const databaseUrl = await createDatabase(`chancery_dev_${environment.CHANCERY_FEDERATION_PORT}`);
        const defaults = {CHANCERY_LOG_LEVEL: 'warn', ...provider.environment};
        const settings = parseSettings({...defaults, ...process.env, ...environment, DATABASE_URL: databaseUrl});
        const mediaStore = await openDirectoryMediaStore(path.join(MEDIA_DIRECTORY, environment.CHANCERY_FEDERATION_PORT));
        const server = await startServer({settings, mediaStore, logger: createLogger(settings.logLevel)});
        resources.defer(server.stop);

        const {serverName, publicUrl} = settings;
        const logins = await seedOrganisation(server.services, organisation, serverNames.filter((name) => name !== serverName));
        servers.push({organisation, serverName, publicUrl, logins, ssoLogins: provider.logins});
    }
    return servers;
}
