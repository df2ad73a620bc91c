import {randomUUID} from 'node:crypto';
import {mkdtempDisposable} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {startDaemon} from '@test/interop/daemon';
import {findFreePort} from '@test/server/ports';

import {test as callTest, createEncryptedRoom, openRoomWithMembers} from '../calls/support/fixtures';
import {expectIncomingMedia} from '../calls/support/media';

/** coturn listens on loopback and relays to loopback only. */
const COTURN_COMMAND = [
    ['turnserver', '-n', '-L', '127.0.0.1', '-E', '127.0.0.1', '-r', 'test', '--use-auth-secret'],
    ['--allow-loopback-peers', '--denied-peer-ip=0.0.0.0-255.255.255.255', '--allowed-peer-ip=127.0.0.1'],
    ['--no-cli', '--no-tls', '--no-dtls', '--no-rfc5780', '--log-file=stdout'],
].flat();

const test = callTest.extend({
    serverEnvironment: [async ({browserName}, use) => {
        const port = await findFreePort();
        const secret = randomUUID();
        await using directory = await mkdtempDisposable(path.join(tmpdir(), `chancery-coturn-${browserName}-`));
        const fileArguments = [`--pidfile=${path.join(directory.path, 'pid')}`, `--db=${path.join(directory.path, 'db')}`];
        const command = [...COTURN_COMMAND, ...fileArguments, '-p', String(port), `--static-auth-secret=${secret}`];
        await using resources = new AsyncDisposableStack();
        resources.use(await startDaemon(command, {port}));

        await use({
            CHANCERY_TURN_URIS: `turn:127.0.0.1:${port}?transport=udp`,
            CHANCERY_TURN_SECRET: secret,
            CHANCERY_TURN_RELAY_ONLY: 'true',
        });
    }, {scope: 'worker'}],
});

test('a video call connects through coturn alone', async ({borrowParticipant}) => {
    const [ada, ben] = await Promise.all([borrowParticipant('Ada'), borrowParticipant('Ben')]);
    await createEncryptedRoom('Budget', ada.account, ben.account);
    await openRoomWithMembers(ada, 'Budget', 2);

    await ada.getButton('Video call').click();
    await ben.page.getByText('Incoming video call').waitFor();
    await ben.getButton('Answer').click();

    await Promise.all([ada, ben].map(({page}) => expectIncomingMedia(page, {hasVideo: true, candidateType: 'relay'})));
});
