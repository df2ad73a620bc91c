import {once} from 'node:events';
import {connect} from 'node:net';

import {onTestFinished} from 'vitest';
import {WebSocket} from 'ws';

import type {HttpClient} from './http_client.ts';
import type {Agent} from 'node:http';
import type {Socket} from 'node:net';

type Client = Pick<HttpClient, 'accessToken' | 'baseUrl'>;

export function formatRequestHead({accessToken}: Client, requestLine: string, headers: string[] = []): string {
    const authorization = accessToken ? [`Authorization: Bearer ${accessToken}`] : [];
    return [`${requestLine} HTTP/1.1`, 'Host: localhost', ...authorization, ...headers, '', ''].join('\r\n');
}

/** Writes `text` to a new TCP connection that reads nothing until it is resumed. It closes when the test ends. */
export function sendRawText({baseUrl}: Client, text: string): Socket {
    const {hostname, port} = new URL(baseUrl);
    const socket = connect(Number(port), hostname).on('error', () => socket.destroy());
    onTestFinished(() => void socket.destroy());
    socket.write(text);
    return socket;
}

/** Resolves to the status of the first response, and leaves its body unread. */
export async function readStatus(socket: Socket): Promise<number> {
    await once(socket, 'readable');
    return Number(String(socket.read('HTTP/1.1 200'.length)).split(' ')[1]);
}

export function formatConnectPacket({accessToken}: Client): string {
    return `40${JSON.stringify({token: accessToken})}`;
}

/** Opens an Engine.IO WebSocket, which has not authenticated yet. It closes when the test ends. */
export async function openRawWebSocket({baseUrl}: Client, agent?: Agent): Promise<WebSocket> {
    const webSocket = new WebSocket(`${baseUrl}/socket.io/?EIO=4&transport=websocket`, {agent}).on('error', () => webSocket.terminate());
    onTestFinished(() => webSocket.terminate());
    await once(webSocket, 'message');
    return webSocket;
}

export async function openAuthenticatedWebSocket(client: Client): Promise<WebSocket> {
    const webSocket = await openRawWebSocket(client);
    webSocket.send(formatConnectPacket(client));
    await once(webSocket, 'message');
    return webSocket;
}

/** Resolves to the path of a new Engine.IO polling session, which has not authenticated yet. */
export async function openPollingSession({baseUrl}: Client): Promise<string> {
    const handshakePath = '/socket.io/?EIO=4&transport=polling';
    const {sid} = JSON.parse((await (await fetch(baseUrl + handshakePath)).text()).slice(1));
    return `${handshakePath}&sid=${sid}`;
}

export async function postPackets({baseUrl}: Client, sessionPath: string, packets: string[]): Promise<void> {
    await fetch(baseUrl + sessionPath, {method: 'POST', body: packets.join('\x1e')});
}
