import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {connect} from 'node:net';
import {setTimeout} from 'node:timers/promises';

type DaemonOptions = {
    port: number;
    environment?: Record<string, string>;
};

const START_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 50;

async function waitForListener(port: number, deadlineTs: number): Promise<void> {
    try {
        const socket = connect(port, '127.0.0.1');
        await once(socket, 'connect');
        socket.destroy();
    } catch (error) {
        if (Date.now() > deadlineTs) {
            throw error;
        }
        await setTimeout(POLL_INTERVAL_MS);
        await waitForListener(port, deadlineTs);
    }
}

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
    await waitForListener(port, Date.now() + START_TIMEOUT_MS);
    return resources.move();
}
