import {once} from 'node:events';
import {readFile} from 'node:fs/promises';

import {SMTPServer, type SMTPServerOptions} from 'smtp-server';
import {afterAll, beforeAll, expect, it, onTestFinished} from 'vitest';

import {parseSettings} from '#settings/parse_settings';
import {createLogger} from '#utils/logger';
import {SignInErrcode} from '@chancery/protocol/sign_in_api';
import {startTestNetwork, type TestNetwork} from '@test/federation/network';
import {generateName} from '@test/server/names';

import {Mailer} from './mailer.ts';

import type {AddressInfo} from 'node:net';

const USERNAME = 'chancery@example.org';
const PASSWORD = `${generateName('password')}:/@#%`;
const MAIL_REFUSAL = {status: 502, errcode: SignInErrcode.MailUnavailable};

let network: TestNetwork;

beforeAll(async () => {
    network = await startTestNetwork();
});
afterAll(() => network.stop());

/** The server requires a login, and has a trusted certificate for `localhost` only. It would accept a login without TLS. */
async function startSmtpServer(options: SMTPServerOptions = {}) {
    const observed = {logins: [] as Array<{isSecure: boolean}>, mailCount: 0};
    const server = new SMTPServer({
        ...options,
        cert: await readFile(network.certificate.certificatePath),
        key: await readFile(network.certificate.keyPath),
        allowInsecureAuth: true,
        disableReverseLookup: true,
        onAuth({username, password}, session, callback) {
            observed.logins.push({isSecure: session.secure});
            callback(null, {user: username === USERNAME && password === PASSWORD});
        },
        onData(stream, _session, callback) {
            observed.mailCount++;
            stream.resume().once('end', () => callback());
        },
    });

    // The server emits an error when a client refuses its certificate.
    server.on('error', () => undefined);
    const listener = server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => new Promise<void>((resolve) => server.close(resolve)));
    return {observed, port: (listener.address() as AddressInfo).port};
}

function sendMail(origin: string, password = PASSWORD): Promise<void> {
    const settings = parseSettings({
        DATABASE_URL: 'postgresql://localhost/unused',
        CHANCERY_SERVER_NAME: 'example.org',
        CHANCERY_PUBLIC_URL: 'https://chat.example.org',
        CHANCERY_SMTP_URL: origin.replace('//', `//${encodeURIComponent(USERNAME)}:${encodeURIComponent(password)}@`),
    });
    const content = {locale: 'en', subject: 'Test', paragraphs: [], notes: [], footer: ''};
    return new Mailer({settings, logger: createLogger('silent')}).sendMail('ada@example.org', content);
}

it.each([['smtp', {}], ['smtps', {secure: true}]])('logs in over TLS and delivers with an %s URL', async (scheme, options) => {
    const {observed, port} = await startSmtpServer(options);

    await sendMail(`${scheme}://localhost:${port}`);

    expect(observed).toEqual({logins: [{isSecure: true}], mailCount: 1});
});

it('reports a wrong password', async () => {
    const {port} = await startSmtpServer();

    await expect(sendMail(`smtp://localhost:${port}`, generateName('password'))).rejects.toMatchObject(MAIL_REFUSAL);
});

it.each([
    ['offers no STARTTLS', 'localhost', {disabledCommands: ['STARTTLS']}],
    ['has a certificate for another name', '127.0.0.1', {}],
])('withholds the password and the mail from a server that %s', async (_description, host, options) => {
    const {observed, port} = await startSmtpServer(options);

    await expect(sendMail(`smtp://${host}:${port}`)).rejects.toMatchObject(MAIL_REFUSAL);

    expect(observed).toEqual({logins: [], mailCount: 0});
});
