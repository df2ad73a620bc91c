import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';

import type {Socket} from 'socket.io-client';

/** Rejects with the `connect_error`. The socket closes when the test ends. */
export function connectSocket({baseUrl, accessToken}: {baseUrl: string; accessToken?: unknown}, transport = 'websocket'): Promise<Socket> {
    const socket = io(baseUrl, {auth: {token: accessToken}, transports: [transport], reconnection: false, forceNew: true});
    onTestFinished(() => void socket.close());
    return new Promise((resolve, reject) => {
        socket.once('connect', () => resolve(socket));
        socket.once('connect_error', reject);
    });
}
