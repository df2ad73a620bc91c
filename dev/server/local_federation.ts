import {mkdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {getCACertificates, setDefaultCACertificates} from 'node:tls';

import {createCA, createCert} from 'mkcert';

const VALIDITY_DAYS = 365;

export type CertificatePaths = {
    authorityPath: string;
    certificatePath: string;
    keyPath: string;
};

let credentials: ReturnType<typeof generateCredentials> | undefined;

/** The authority's private key is discarded. */
async function generateCredentials() {
    const subject = {organization: 'Chancery development', countryCode: 'XX', state: '-', locality: '-'};
    const ca = await createCA({...subject, validity: VALIDITY_DAYS});
    const {cert, key} = await createCert({ca, domains: ['localhost'], validity: VALIDITY_DAYS});
    return {authorityCertificate: ca.cert, cert, key};
}

/**
 * Writes a certificate for `localhost` and the authority that signed it. Every call in a process writes the same ones, because
 * OpenSSL tries only one of several trusted authorities with the same subject.
 */
export async function createLocalhostCertificate(outputDirectory: string): Promise<CertificatePaths> {
    credentials ??= generateCredentials();
    const {authorityCertificate, cert, key} = await credentials;
    const paths = {
        authorityPath: path.join(outputDirectory, 'ca.crt'),
        certificatePath: path.join(outputDirectory, 'server.crt'),
        keyPath: path.join(outputDirectory, 'server.key'),
    };

    await mkdir(outputDirectory, {recursive: true});
    await writeFile(paths.authorityPath, authorityCertificate);
    await writeFile(paths.certificatePath, cert);
    await writeFile(paths.keyPath, key, {mode: 0o600});
    return paths;
}

/** For servers that run in this process: Node reads `NODE_EXTRA_CA_CERTS` only when a process starts. */
export async function trustCertificateAuthority({authorityPath}: CertificatePaths): Promise<void> {
    setDefaultCACertificates([...getCACertificates(), await readFile(authorityPath, 'utf8')]);
}

/** Returns the settings of a server named `localhost:<federationPort>` that federates over loopback. */
export function buildFederationEnvironment(paths: CertificatePaths, federationPort: number) {
    return {
        CHANCERY_SERVER_NAME: `localhost:${federationPort}`,
        CHANCERY_FEDERATION_PORT: String(federationPort),
        CHANCERY_TLS_CERT: paths.certificatePath,
        CHANCERY_TLS_KEY: paths.keyPath,
        CHANCERY_PRIVATE_NETWORKS: '127.0.0.0/8,::1/128',
        NODE_EXTRA_CA_CERTS: paths.authorityPath,
    };
}
