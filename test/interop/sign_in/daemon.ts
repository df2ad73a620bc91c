import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {connect} from 'node:net';

import {vi} from 'vitest';

type DaemonOptions = {
    port: number;
    environment?: Record<string, string>;
};

/** Starts a foreground server process and waits until it accepts connections on loopback. Disposal stops it. */
export async function startDaemon([command, ...commandArguments]: string[], {port, environment}: DaemonOptions): Promise<AsyncDisposable> {
    const child = spawn(command, commandArguments, {env: {...process.env, ...environment}, stdio: 'ignore'});
    await once(child, 'spawn');
    const exit = once(child, 'exit');

    await using resources = new AsyncDisposableStack();
    resources.defer(async () => {
        child.kill();
        await exit;
    });
    await vi.waitFor(async () => {
        const socket = connect(port, '127.0.0.1');
        await once(socket, 'connect');
        socket.destroy();
    }, {timeout: 30_000});
    return resources.move();
}
