import {randomUUID} from 'node:crypto';
import {mkdtempDisposable, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {Client} from 'ldapts';

import {findFreePort} from '@test/server/ports';

import {createLocalhostCertificate, trustCertificateAuthority} from '../../../dev/server/local_federation.ts';
import {startDaemon} from '../daemon';

import type {CertificatePaths} from '../../../dev/server/local_federation.ts';

export const BASE_DN = 'dc=example,dc=org';

const ROOT_DN = `cn=root,${BASE_DN}`;

export type OpenLdap = Awaited<ReturnType<typeof startOpenLdap>>;

/** Refuses every operation without TLS. Like Active Directory, it accepts a bind with a name and no password as anonymous. */
function buildConfiguration(dataDirectory: string, {certificatePath, keyPath}: CertificatePaths, rootPassword: string): string {
    return [
        ...['core', 'cosine', 'inetorgperson'].map((schema) => `include /etc/ldap/schema/${schema}.schema`),
        "attributetype (1.2.840.113556.1.4.2 NAME 'objectGUID' EQUALITY octetStringMatch SYNTAX 1.3.6.1.4.1.1466.115.121.1.40)",
        "attributetype (1.2.840.113556.1.4.8 NAME 'userAccountControl' EQUALITY integerMatch SYNTAX 1.3.6.1.4.1.1466.115.121.1.27)",
        'modulepath /usr/lib/ldap',
        'moduleload back_mdb',
        'moduleload memberof',
        'moduleload ppolicy',
        `TLSCertificateFile ${certificatePath}`,
        `TLSCertificateKeyFile ${keyPath}`,
        'security tls=1',
        'allow bind_anon_dn',
        'database mdb',
        'dbnosync',
        `directory ${dataDirectory}`,
        `suffix ${BASE_DN}`,
        `rootdn ${ROOT_DN}`,
        `rootpw ${rootPassword}`,
        'overlay memberof',
        '',
    ].join('\n');
}

/** Starts an empty directory on loopback. `client` is bound as its administrator, and `variables` are provider settings for it. */
export async function startOpenLdap(resources: AsyncDisposableStack) {
    const {path: dataDirectory} = resources.use(await mkdtempDisposable(path.join(tmpdir(), 'chancery-ldap-')));
    const certificatePaths = await createLocalhostCertificate(dataDirectory);
    await trustCertificateAuthority(certificatePaths);

    const rootPassword = randomUUID();
    const configurationPath = path.join(dataDirectory, 'slapd.conf');
    await writeFile(configurationPath, buildConfiguration(dataDirectory, certificatePaths, rootPassword));

    const [port, tlsPort] = [await findFreePort(), await findFreePort()];
    const listeners = `ldap://127.0.0.1:${port} ldaps://127.0.0.1:${tlsPort}`;
    resources.use(await startDaemon(['/usr/sbin/slapd', '-d', '0', '-f', configurationPath, '-h', listeners], {port: tlsPort}));

    const tlsUrl = `ldaps://localhost:${tlsPort}`;
    const client = resources.use(new Client({url: tlsUrl}));
    await client.bind(ROOT_DN, rootPassword);
    await client.add(BASE_DN, {objectClass: 'domain'});

    const variables = {TYPE: 'ldap', URL: `ldap://localhost:${port}`, BIND_DN: ROOT_DN, BIND_PASSWORD: rootPassword, BASE_DN};
    return {client, variables, tlsUrl};
}
