import {afterAll, beforeAll, expect, test} from 'vitest';

import {readSendStatuses, startSignedInApp} from '@test/app/app_fixture';
import {findTablesContaining} from '@test/server/database_search';
import {generateName} from '@test/server/names';
import {startTestServer} from '@test/server/test_server';

import {readSdkTexts, startSdkConversation} from './sdk_client';

import type {TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

async function exchangeMessages(creator: 'app' | 'sdk') {
    const {app, sdk, roomId} = await startSdkConversation(server, creator);
    const texts = [generateName('question'), generateName('answer')];
    await app.sendText(roomId, texts[0]);
    await expect.poll(() => readSdkTexts(sdk, roomId)).toHaveLength(1);
    await sdk.sendTextMessage(roomId, texts[1]);
    return {app, sdk, roomId, texts};
}

test.each(['app', 'sdk'] as const)("the app and matrix-js-sdk read each other's messages in a room of the %s", async (creator) => {
    const {app, sdk, roomId, texts} = await exchangeMessages(creator);

    await expect.poll(() => app.readMessages(roomId)).toMatchObject(texts.map((body) => ({content: {body}, isUnencrypted: false})));
    await expect.poll(() => readSdkTexts(sdk, roomId)).toEqual(texts);
});

test('no table of the server holds the text of an encrypted conversation', async () => {
    const {texts} = await exchangeMessages('app');

    expect(await Promise.all(texts.map((text) => findTablesContaining(server.databaseUrl, text)))).toEqual([[], []]);
});

test('the same search finds the text of an unencrypted room', async () => {
    const app = await startSignedInApp(server, await server.createUser());
    const roomId = await app.createRoom({visibility: 'public', encrypted: false});
    const text = generateName('announcement');

    await app.sendText(roomId, text);
    await expect.poll(() => readSendStatuses(app, roomId)).toEqual([{state: 'sent'}]);

    expect(await findTablesContaining(server.databaseUrl, text)).toHaveLength(1);
});
