import {once} from 'node:events';
import {buffer} from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import {SMTPServer} from 'smtp-server';

import type {AddressInfo} from 'node:net';
import type {Email} from 'postal-mime';

/** Starts an SMTP server on loopback that passes each mail to `onMail` instead of delivering it. */
export async function startMailSink(onMail: (mail: Email) => void) {
    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData(stream, _session, callback) {
            buffer(stream).then((bytes) => PostalMime.parse(bytes)).then(onMail).then(() => callback(), callback);
        },
    });
    const listener = server.listen(0, '127.0.0.1');
    await once(listener, 'listening');

    const {port} = listener.address() as AddressInfo;
    return {
        environment: {CHANCERY_SMTP_URL: `smtp://127.0.0.1:${port}`, CHANCERY_SMTP_REQUIRE_TLS: 'false'},
        stop: () => new Promise<void>((resolve) => server.close(resolve)),
    };
}
