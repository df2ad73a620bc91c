import {randomUUID} from 'node:crypto';
import {mkdtempDisposable} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {test as base} from '@playwright/test';

import {findFreePort} from '@test/server/ports';
import {startMailbox, type Mailbox} from '@test/sign_in/mailbox';
import {startTestProvider, type TestProvider} from '@test/sign_in/test_provider';

import {buildFederationEnvironment, createLocalhostCertificate, type CertificatePaths} from '../../dev/server/local_federation';

import {Homeserver} from './homeserver';

import type {Environment} from '@test/server/server_process';

type WorkerFixtures = {
    certificate: CertificatePaths;
    mailbox: Mailbox;

    /** An OpenID Connect provider. The server admits its group `staff`. */
    provider: TestProvider;

    /** Additional server settings, for `test.use`. */
    serverEnvironment: Environment;
    server: Homeserver;
};

export const SCIM_TOKEN = randomUUID();

/** All tests share these, because Playwright starts a new worker, and so new devices, for each distinct set of worker fixtures. */
export const test = base.extend<object, WorkerFixtures>({
    certificate: [async ({browserName}, use) => {
        await using directory = await mkdtempDisposable(path.join(tmpdir(), `chancery-tls-${browserName}-`));
        await use(await createLocalhostCertificate(directory.path));
    }, {scope: 'worker'}],

    mailbox: [async ({browserName: _browserName}, use) => {
        const mailbox = await startMailbox();
        await use(mailbox);
        await mailbox.stop();
    }, {scope: 'worker'}],

    provider: [async ({browserName: _browserName}, use) => {
        const provider = await startTestProvider();
        await use(provider);
        await provider.stop();
    }, {scope: 'worker'}],

    serverEnvironment: [{}, {scope: 'worker', option: true}],

    server: [async ({certificate, mailbox, provider, serverEnvironment}, use) => {
        const server = new Homeserver();
        try {
            await server.setUp({
                ...buildFederationEnvironment(certificate, await findFreePort()),
                ...mailbox.environment,
                ...provider.environment,
                CHANCERY_PROVIDER_STAFF_ALLOWED_GROUPS: 'staff',
                CHANCERY_PROVIDER_STAFF_SCIM_TOKEN: SCIM_TOKEN,
                ...serverEnvironment,
            });
            await use(server);
        } finally {
            await server.tearDown();
        }
    }, {scope: 'worker'}],
});
