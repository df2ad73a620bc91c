import {randomUUID} from 'node:crypto';
import {mkdtempDisposable, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {findFreePort} from '@test/server/ports';
import {readAttribute} from '@test/sign_in/cookie_browser';

import {createLocalhostCertificate} from '../../../dev/server/local_federation.ts';
import {startDaemon} from '../daemon';

import type {CookieBrowser, Visit} from '@test/sign_in/cookie_browser';

const ENTITY_ID = 'urn:example:identity-provider';

export type SimpleSamlPhp = Awaited<ReturnType<typeof startSimpleSamlPhp>>;

function writePhpVariable(filePath: string, name: string, value: object): Promise<void> {
    const encodedValue = Buffer.from(JSON.stringify(value)).toString('base64');
    return writeFile(filePath, `<?php $${name} = json_decode(base64_decode('${encodedValue}'), true);`);
}

function buildConfiguration(baseUrl: string, dataDirectory: string): object {
    return {
        baseurlpath: baseUrl,
        certdir: dataDirectory,
        metadatadir: dataDirectory,
        tempdir: dataDirectory,
        secretsalt: randomUUID(),
        timezone: 'UTC',
        showerrors: true,
        'admin.checkforupdates': false,
        'auth.adminpassword': randomUUID(),
        'enable.saml20-idp': true,
        'logging.handler': 'errorlog',
        'metadata.sources': [{type: 'flatfile'}, {type: 'xml', file: path.join(dataDirectory, 'service_provider.xml')}],
        'module.enable': {exampleauth: true},
        'session.cookie.secure': false,
        'session.phpsession.savepath': dataDirectory,
    };
}

function readField(page: Visit, name: string): string {
    return readAttribute(page, new RegExp(`name="${name}" value="([^"]+)"`));
}

/** Starts an identity provider on loopback. `attributesByUsername` lists its people, and `variables` are provider settings for it. */
export async function startSimpleSamlPhp(resources: AsyncDisposableStack, attributesByUsername: Record<string, object>) {
    const {path: dataDirectory} = resources.use(await mkdtempDisposable(path.join(tmpdir(), 'chancery-saml-')));
    const {certificatePath, keyPath, authorityPath} = await createLocalhostCertificate(dataDirectory);
    const port = await findFreePort();
    const baseUrl = `http://127.0.0.1:${port}/`;
    const password = randomUUID();

    const writeSettings = (file: string, name: string, value: object) => writePhpVariable(path.join(dataDirectory, file), name, value);
    const people = Object.entries(attributesByUsername).map(([uid, attributes]) => [`${uid}:${password}`, {uid, ...attributes}]);
    await writeSettings('config.php', 'config', buildConfiguration(baseUrl, dataDirectory));
    await writeSettings('authsources.php', 'config', {people: {0: 'exampleauth:UserPass', ...Object.fromEntries(people)}});
    await writeSettings('saml20-idp-hosted.php', 'metadata', {
        [ENTITY_ID]: {host: '__DEFAULT__', auth: 'people', certificate: certificatePath, privatekey: keyPath},
    });

    const command = ['php', '-d', 'opcache.enable=0', '-S', `127.0.0.1:${port}`, '-t', '/usr/share/simplesamlphp/www'];
    resources.use(await startDaemon(command, {port, environment: {SIMPLESAMLPHP_CONFIG_DIR: dataDirectory}}));

    return {
        variables: {TYPE: 'saml', NAME: 'SAML', ENTITY_ID, SSO_URL: `${baseUrl}saml2/idp/SSOService.php`, CERT: certificatePath},
        unrelatedCertificatePath: authorityPath,

        /** Registers one service provider from its published `metadataXml`, and others in SimpleSAMLphp's own format. */
        async registerServiceProviders(metadataXml: string, optionsByEntityId: Record<string, object>): Promise<void> {
            await writeFile(path.join(dataDirectory, 'service_provider.xml'), metadataXml);
            await writeSettings('saml20-sp-remote.php', 'metadata', optionsByEntityId);
        },

        /** Opens `url`, signs in if the provider asks, and returns the form that the browser would post to the service provider. */
        async requestResponse(browser: CookieBrowser, url: string, username: string) {
            const firstPage = await browser.visit(url);
            const wasPrompted = firstPage.text?.includes('name="password"');
            const credentials = wasPrompted && {username, password, AuthState: readField(firstPage, 'AuthState')};
            const page = credentials ? await browser.visit(firstPage.url, credentials) : firstPage;
            return {wasPrompted, form: {SAMLResponse: readField(page, 'SAMLResponse'), RelayState: readField(page, 'RelayState')}};
        },
    };
}
