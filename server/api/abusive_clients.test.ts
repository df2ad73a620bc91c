/** Runs against the shipped server with its default limits and a small heap. After each test another user must still be served. */
import {afterAll, afterEach, beforeAll, beforeEach, describe, expect, it} from 'vitest';

import {BUDGET_BYTES, RESERVATION_OVERHEAD_BYTES} from '#rate_limits/memory_budgets';
import {RATE_LIMITS} from '#rate_limits/rate_limiter';
import {createUser} from '@test/rooms/room_fixture';
import {buildRoomPath, createRoom, ENCRYPTED, getSyncToken, listLabels, sendMessage} from '@test/rooms/room_requests';
import {connectSocket} from '@test/rooms/socket_client';
import {HttpClient, matchError, V3} from '@test/server/http_client';
import {
    formatConnectPacket,
    formatRequestHead,
    openAuthenticatedWebSocket,
    openPollingSession,
    openRawWebSocket,
    postPackets,
    readStatus,
    sendRawText,
} from '@test/server/raw_connections';
import {startTestServer} from '@test/server/test_server';

import {MAX_PIPELINED_REQUESTS} from './http/pipelining.ts';

import type {ServerProcess} from '@test/server/server_process';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';
import type {EventEmitter} from 'node:events';
import type {WebSocket} from 'ws';

const HEAP_LIMIT_MIB = 192;
const MAX_RESERVATIONS = (BUDGET_BYTES / RESERVATION_OVERHEAD_BYTES) + 1;

/** Together 6 MB, which is more than the kernel buffers for one connection. */
const LARGE_MESSAGES = Array<string>(100).fill('x'.repeat(60_000));

let server: TestServer;
let serverProcess: ServerProcess;
let largeRoomId: string;
let bystander: TestUser;
let bystanderRoomId: string;
let abuser: TestUser;

function repeatCall<Result>(count: number, call: () => Result): Result[] {
    return Array.from({length: count}, call);
}

function buildNestedArray(depth: number): string {
    return '['.repeat(depth) + ']'.repeat(depth);
}

function buildAccountDataPath({userId}: TestUser): string {
    return `${V3}/user/${userId}/account_data/org.example.test`;
}

/** Unlike `once`, it also resolves if the peer resets the connection. */
function waitForClose(connection: EventEmitter): Promise<unknown> {
    return new Promise((resolve) => {
        connection.once('close', resolve);
    });
}

async function collectResponsesUntilClose(webSocket: WebSocket, packet: string): Promise<string[]> {
    const responses: string[] = [];
    webSocket.on('message', (response: Buffer) => responses.push(response.toString())).send(packet);
    await waitForClose(webSocket);
    return responses;
}

async function fetchAbuserStatus(): Promise<number> {
    return (await abuser.request('GET', `${V3}/account/whoami`)).status;
}

/** Resolves to a packet that requests all of `LARGE_MESSAGES`. */
async function joinLargeRoom(): Promise<string> {
    const since = await getSyncToken(abuser);
    await abuser.post(buildRoomPath(largeRoomId, 'join'));
    return `421${JSON.stringify(['sync', {since}])}`;
}

beforeAll(async () => {
    server = await startTestServer();
    serverProcess = await server.startProcess({CHANCERY_RATE_LIMIT_FACTOR: '1', NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MIB}`});
    bystander = (await createUser(server)).connectTo(serverProcess);
    bystanderRoomId = await createRoom(bystander);
    largeRoomId = await createRoom(bystander, [], {preset: 'public_chat'});
    await Promise.all(LARGE_MESSAGES.map((label) => sendMessage(bystander, largeRoomId, label)));
});

beforeEach(async () => {
    abuser = (await createUser(server)).connectTo(serverProcess);
});

// The abuser's connections are still open here.
afterEach(async ({task}) => {
    const filter = JSON.stringify({room: {rooms: [bystanderRoomId], timeline: {limit: 1}}});
    await sendMessage(bystander, bystanderRoomId, task.name);
    expect(listLabels((await bystander.get(`${V3}/sync`, {filter})).rooms.join[bystanderRoomId].timeline.events)).toEqual([task.name]);
});

afterAll(() => server.stop());

describe('a client that never reads', () => {
    async function requestLargePages(count: number) {
        await joinLargeRoom();
        const head = formatRequestHead(abuser, `GET ${buildRoomPath(largeRoomId, 'messages')}?dir=b&limit=100`);
        const sockets = repeatCall(count, () => sendRawText(abuser, head));
        return {sockets, statuses: await Promise.all(sockets.map(readStatus))};
    }

    it('gets only as many large HTTP responses as fit its budget', async () => {
        const {statuses} = await requestLargePages(100);
        expect(statuses.toSorted((first, second) => first - second)).toEqual([200, 200, 200, ...Array(97).fill(429)]);
    });

    it('is served again once it has closed those connections', async () => {
        (await requestLargePages(4)).sockets.forEach((socket) => socket.destroy());
        await expect.poll(fetchAbuserStatus).toBe(200);
    });

    it('is refused once its WebSockets hold too many responses', async () => {
        const packet = await joinLargeRoom();
        for (const webSocket of await Promise.all(repeatCall(12, () => openAuthenticatedWebSocket(abuser)))) {
            webSocket.pause();
            repeatCall(8, () => webSocket.send(packet));
        }
        await expect.poll(fetchAbuserStatus).toBe(429);
    });

    it('is refused once its polling session holds too many responses', async () => {
        const packet = await joinLargeRoom();
        const sessionPath = await openPollingSession(abuser);
        await postPackets(abuser, sessionPath, [formatConnectPacket(abuser)]);
        await fetch(abuser.baseUrl + sessionPath);
        await postPackets(abuser, sessionPath, repeatCall(8, () => packet));
        await readStatus(sendRawText(abuser, formatRequestHead(abuser, `GET ${sessionPath}`)));

        await expect.poll(fetchAbuserStatus).toBe(429);
    });
});

describe('pipelined requests', () => {
    it('are all answered up to the limit', async () => {
        const formatHead = (headers?: string[]) => formatRequestHead(abuser, `GET ${V3}/account/whoami`, headers);
        const socket = sendRawText(abuser, formatHead().repeat(MAX_PIPELINED_REQUESTS) + formatHead(['Connection: close']));
        expect((await socket.toArray()).join('').match(/200 OK/g)).toHaveLength(MAX_PIPELINED_REQUESTS + 1);
    });

    it.each([`${V3}/sync`, '/socket.io/?EIO=4&transport=polling'])('close the connection when they flood %s', async (path) => {
        const socket = sendRawText(abuser, formatRequestHead(abuser, `GET ${path}`).repeat(50_000));
        await waitForClose(socket.resume());
        expect(socket.bytesRead).toBe(0);
    });
});

describe('a client that floods', () => {
    it('is refused further long polls', async () => {
        const head = formatRequestHead(abuser, `GET ${V3}/sync?since=${await getSyncToken(abuser)}&timeout=300000`);
        expect(await Promise.any(repeatCall(MAX_RESERVATIONS + 1, () => readStatus(sendRawText(abuser, head))))).toBe(429);
    });

    it('is refused further sockets', async () => {
        await Promise.all(repeatCall(RATE_LIMITS.socket.points, () => openAuthenticatedWebSocket(abuser)));
        await expect(connectSocket(abuser)).rejects.toMatchObject({data: {status: 429}});
    });

    it('loses a socket on which it keeps sending after refusals', async () => {
        const socket = await connectSocket(abuser);
        const request = {roomId: await createRoom(abuser), txnId: 'repeated', type: ENCRYPTED, content: {}};
        repeatCall(10_000, () => socket.emit('send', request));
        await expect.poll(() => socket.connected).toBe(false);
    });

    it('loses a socket on which it tries a second access token', async () => {
        const webSocket = await openAuthenticatedWebSocket({...abuser, accessToken: 'wrong'});
        expect(await collectResponsesUntilClose(webSocket, formatConnectPacket(abuser))).toEqual([]);
    });
});

describe('an HTTP body', () => {
    it('is refused while too many of the user\'s bodies are incomplete', async () => {
        const head = formatRequestHead(abuser, `PUT ${buildAccountDataPath(abuser)}`, ['Content-Length: 1000000']);
        expect(await Promise.any(repeatCall(20, () => readStatus(sendRawText(abuser, `${head}{`))))).toBe(429);
    });

    it('is refused while too many of an anonymous address\'s bodies are incomplete', async () => {
        const client = new HttpClient(serverProcess.url);
        const head = formatRequestHead(client, 'PUT /_matrix/federation/v1/send/1', ['Transfer-Encoding: chunked']);
        expect(await Promise.any(repeatCall(3, () => readStatus(sendRawText(client, head))))).toBe(429);
    });

    it('is refused before it is sent if its declared length is too large', async () => {
        const head = formatRequestHead(abuser, `PUT ${buildAccountDataPath(abuser)}`, ['Content-Length: 1000000000']);
        expect(await readStatus(sendRawText(abuser, head))).toBe(413);
    });

    it.each([
        ['is nested 2 million levels deep', buildNestedArray(2_000_000)],
        ['holds a million objects', `[${'{},'.repeat(1_000_000)}{}]`],
    ])('is refused unparsed if it %s', async (_description, rawBody) => {
        expect(await abuser.request('PUT', `${V3}/room_keys/keys?version=1`, {rawBody})).toMatchObject(matchError(413, 'M_TOO_LARGE'));
    });
});

describe('a packet closes its socket without a response', () => {
    it.each([
        ['is oversize', openAuthenticatedWebSocket, `421["send","${'x'.repeat(2_000_000)}"]`],
        ['is nested 500,000 levels deep', openAuthenticatedWebSocket, `421["send",${buildNestedArray(500_000)}]`],
        ['is large and precedes authentication', openRawWebSocket, `40{"token":"${'x'.repeat(500_000)}"}`],
    ])('if it %s', async (_description, openWebSocket, packet) => {
        expect(await collectResponsesUntilClose(await openWebSocket(abuser), packet)).toEqual([]);
    });
});
