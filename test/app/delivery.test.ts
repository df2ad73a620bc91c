import {setTimeout} from 'node:timers/promises';

import * as fc from 'fast-check';
import {afterAll, beforeAll, expect, test, vi} from 'vitest';

import {retryMessage} from '@actions/local/messages';
import {openRoom} from '@actions/local/timeline';
import {MatrixError} from '@chancery/protocol/errors';
import {startTestServer} from '@test/server/test_server';

import {interceptSocket, readSendStatuses, sendEventsBeyondSyncLimit, startAppConversation} from './app_fixture';

import type {TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    vi.spyOn(console, 'warn').mockReturnValue();
    server = await startTestServer();
});

afterAll(() => server.stop());

test('messages queued offline go once each and in order after a kill', async () => {
    const {ada, ben, roomId} = await startAppConversation(server);
    await ada.goOffline();
    for (const text of ['A', 'B', 'C']) {
        await ada.sendText(roomId, text);
    }
    expect(await readSendStatuses(ada, roomId)).toEqual(Array(3).fill({state: 'queued', waitReason: 'offline'}));

    await ada.restart();
    await ada.goOnline();

    await expect.poll(() => ben.readTexts(roomId)).toEqual(['A', 'B', 'C']);
    await expect.poll(() => readSendStatuses(ada, roomId)).toEqual(Array(3).fill({state: 'sent'}));
});

test('A, B, C arrive as A, B, C when A fails and is retried', async () => {
    let remainingErrorCount = 3;
    const connectSocket = interceptSocket((connection) => ({
        sendEvent: (request) => {
            return remainingErrorCount-- > 0 ? Promise.reject(new MatrixError(500, 'M_UNKNOWN', 'Failed')) : connection.sendEvent(request);
        },
    }));
    const {ada, ben, roomId} = await startAppConversation(server, {ada: {connectSocket}});
    const [txnId] = await Promise.all(['A', 'B', 'C'].map((text) => ada.sendText(roomId, text)));
    await expect.poll(() => readSendStatuses(ada, roomId)).toMatchObject([{state: 'failed'}, {state: 'queued'}, {state: 'queued'}]);

    await retryMessage(ada.session, roomId, txnId);

    await expect.poll(() => ben.readTexts(roomId)).toEqual(['A', 'B', 'C']);
});

test('a message whose acknowledgement is lost and whose echo falls into a gap is not duplicated', async () => {
    const sentTxnIds: string[] = [];
    const connectSocket = interceptSocket((connection) => ({
        requestSync: async (request) => {
            const response = await connection.requestSync(request);
            return sentTxnIds.length === 1 && request.timeoutMs !== 0 ? Promise.withResolvers<never>().promise : response;
        },
        sendEvent: async (request) => {
            sentTxnIds.push(request.txnId);
            const response = await connection.sendEvent(request);
            return sentTxnIds.length === 1 ? Promise.withResolvers<never>().promise : response;
        },
    }));

    // Otherwise the app may find the echo in the history before it sends again.
    const fetchWithoutHistory = async (url, options) => (url.includes('/history') ? new Response('', {status: 503}) : fetch(url, options));
    const {ada, ben, benUser, roomId} = await startAppConversation(server, {ada: {connectSocket, fetch: fetchWithoutHistory}});
    const firstTxnId = await ada.sendText(roomId, 'A');
    await expect.poll(() => ben.readTexts(roomId)).toEqual(['A']);
    await ada.kill();
    await sendEventsBeyondSyncLimit(benUser, roomId);

    await ada.open();
    const secondTxnId = await ada.sendText(roomId, 'B');

    await expect.poll(() => ben.readTexts(roomId)).toEqual(['A', 'B']);
    expect(sentTxnIds).toEqual([firstTxnId, firstTxnId, secondTxnId]);
});

test('a kill before any storage call of sending neither loses nor repeats a message', async () => {
    const {ada, ben, roomId} = await startAppConversation(server);
    const expectedTexts: string[] = [];
    let wasKilled = true;

    for (let killIndex = 0; wasKilled; killIndex++) {
        expectedTexts.push(`message ${killIndex}`);
        await ada.sendText(roomId, expectedTexts.at(-1));
        let writeCount = 0;
        await ada.killBeforeStorageCall((name, [sql]) => {
            wasKilled = (sql === 'COMMIT' || name === 'cryptoHost.call') && writeCount++ === killIndex;
            return wasKilled || String(sql).includes('INSERT INTO events');
        });
        await ada.open();
        await expect.poll(async () => (await ada.readMessages(roomId)).at(-1).senderTrust).toBeDefined();
    }

    expect(expectedTexts.length).toBeGreaterThan(2);
    expect(await ada.readTexts(roomId)).toEqual(expectedTexts);
    await expect.poll(() => ben.readTexts(roomId)).toEqual(expectedTexts);
});

test('a message queued while the server is down arrives after its restart', async () => {
    const {ada, ben, roomId} = await startAppConversation(server);
    await server.shutDown();
    await ada.sendText(roomId, 'A');

    await server.start();

    await expect.poll(() => ben.readTexts(roomId)).toEqual(['A']);
});

test('after any sequence of sends, outages and kills, both people read every message once and in the order written', async () => {
    const stepArbitrary = fc.record({
        appIndex: fc.integer({min: 0, max: 1}),
        action: fc.constantFrom('send', 'send', 'send', 'goOffline', 'goOnline', 'goOnline', 'restart'),
        pauseMs: fc.integer({min: 0, max: 40}),
    });

    await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, {minLength: 40, maxLength: 40}), async (steps) => {
        const {ada, ben, roomId} = await startAppConversation(server);
        const apps = [ada, ben];
        const expectedTexts: string[][] = [[], []];
        for (const [stepIndex, {appIndex, action, pauseMs}] of steps.entries()) {
            if (action === 'send') {
                expectedTexts[appIndex].push(`${appIndex}:${stepIndex}`);
                await apps[appIndex].sendText(roomId, `${appIndex}:${stepIndex}`);
            } else {
                await apps[appIndex][action]();
            }
            await setTimeout(pauseMs);
        }

        await Promise.all(apps.map((app) => app.goOnline().then(() => openRoom(app.session, roomId))));

        for (const app of apps) {
            await expect.poll(async () => {
                const texts = await app.readTexts(roomId);
                return apps.map((_app, appIndex) => texts.filter((text) => text.startsWith(`${appIndex}:`)));
            }).toEqual(expectedTexts);
        }
    }), {seed: 1, numRuns: 3, endOnFailure: true});
});
