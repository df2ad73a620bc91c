import {afterAll, beforeAll, describe, expect, test} from 'vitest';

import {deleteUnsentMessage} from '@actions/local/messages';
import {sendTextMessage} from '@actions/local/text_messages';
import {sendEventsBeyondSyncLimit, startSignedInApp} from '@test/app/app_fixture';
import {readQuery, unwrapResult} from '@test/app/results';
import {startScriptedApp} from '@test/app/scripted_app';
import {buildEvent, buildRoomUpdate, buildText, OWN_USER_ID, ROOM_ID} from '@test/app/sync_fixtures';
import {deliverText, setUpRecoveryKey, startRecoveredApp} from '@test/recovery/fixture';
import {createPlaintextRoom, sendText, sendTexts} from '@test/rooms/plaintext_requests';
import {startTestServer, type TestServer} from '@test/server/test_server';

import {fetchOlderHistory, HISTORY_PAGE_SIZE} from './actions';
import {observeCoverage} from './queries/coverage';
import {observeSearchResults} from './queries/results';

import type {ClientEvent} from '@chancery/protocol/events';
import type {HeadlessApp} from '@test/app/headless_app';

async function searchTexts(app: HeadlessApp, query: string, roomId?: string): Promise<string[]> {
    const {hits} = await readQuery(observeSearchResults(app.session, {query, roomId, limit: 50}));
    return hits.map(({excerpt}) => excerpt.map(({text}) => text).join(''));
}

function buildEdit(original: ClientEvent, body: string, fields?: Partial<ClientEvent>): ClientEvent {
    const relation = {rel_type: 'm.replace', event_id: original.event_id};
    return buildEvent('m.room.message', {'m.new_content': {msgtype: 'm.text', body}, 'm.relates_to': relation}, fields);
}

function buildRedaction(target: ClientEvent): ClientEvent {
    return buildEvent('m.room.redaction', {redacts: target.event_id});
}

async function startAppWithEvents(...events: ClientEvent[]) {
    const fixture = await startScriptedApp();
    for (const event of events) {
        await fixture.deliverUpdate(buildRoomUpdate([event]));
    }
    return fixture;
}

test('a message must contain every term, and the newest comes first', async () => {
    const {app} = await startAppWithEvents(buildText('Résumé of 予算案'), buildText('Résumé only'), buildText('予算: RESUME'));

    expect(await searchTexts(app, 'resume 予算')).toEqual(['予算: RESUME', 'Résumé of 予算案']);
});

test('a search in one room leaves out the others', async () => {
    const {app, deliverUpdate} = await startAppWithEvents(buildText('plan A'));
    await deliverUpdate(buildRoomUpdate([buildText('plan B')], {}, '!other'));

    expect(await searchTexts(app, 'plan')).toEqual(['plan B', 'plan A']);
    expect(await searchTexts(app, 'plan', ROOM_ID)).toEqual(['plan A']);
});

test("only the sender's edit replaces the text", async () => {
    const original = buildText('on Monday');
    const {app} = await startAppWithEvents(original, buildEdit(original, 'on Friday'), buildEdit(original, 'never', {sender: OWN_USER_ID}));

    expect(await Promise.all(['monday', 'friday', 'never'].map((query) => searchTexts(app, query)))).toEqual([[], ['on Friday'], []]);
});

test('redacting an edit restores the original text', async () => {
    const original = buildText('on Monday');
    const edit = buildEdit(original, 'on Friday');
    const {app} = await startAppWithEvents(original, edit, buildRedaction(edit));

    expect(await searchTexts(app, 'monday')).toEqual(['on Monday']);
});

test('a redacted message leaves no text in the search table', async () => {
    const original = buildText('secret');
    const {app} = await startAppWithEvents(buildText('kept'), original, buildEdit(original, 'top secret'), buildRedaction(original));

    expect(await app.session.database.read((reader) => reader.query('SELECT text FROM search_texts'))).toEqual([{text: 'kept'}]);
});

test('a queued edit counts until it is deleted', async () => {
    const {app} = await startAppWithEvents(buildText('on Monday', {sender: OWN_USER_ID}));
    await app.goOffline();
    const [editedMessage] = await app.readMessages(ROOM_ID);

    const {txnId} = unwrapResult(await sendTextMessage(app.session, ROOM_ID, 'on Friday', {editedMessage}));
    expect(await searchTexts(app, 'friday')).toEqual(['on Friday']);

    unwrapResult(await deleteUnsentMessage(app.session, ROOM_ID, txnId));
    expect(await searchTexts(app, 'monday')).toEqual(['on Monday']);
});

describe('older history', () => {
    let server: TestServer;

    beforeAll(async () => {
        server = await startTestServer();
    });

    afterAll(() => server.stop());

    test('a new device fetches and decrypts it on request', async () => {
        const user = await server.createUser();
        const firstApp = await startSignedInApp(server, user);
        const [recoveryKey, roomId] = await Promise.all([setUpRecoveryKey(firstApp), firstApp.createRoom()]);
        await deliverText(firstApp, roomId, 'the old budget');
        await sendEventsBeyondSyncLimit(user, roomId);
        await deliverText(firstApp, roomId, 'hello');
        const app = await startRecoveredApp(server, user, recoveryKey);
        expect(await searchTexts(app, 'budget')).toEqual([]);

        unwrapResult(await fetchOlderHistory(app.session, {signal: app.session.signal, onProgress: () => undefined}));

        await expect.poll(() => searchTexts(app, 'budget')).toEqual(['the old budget']);
        expect((await readQuery(observeCoverage(app.session, undefined))).completeSinceTs).toBeUndefined();
    });

    test('a stopped fetch reports how far back it reached', async () => {
        const user = await server.createUser();
        const roomId = await createPlaintextRoom(user, []);
        await sendText(user, roomId, 'the old budget');
        await sendTexts(user, roomId, 2 * HISTORY_PAGE_SIZE);
        const app = await startSignedInApp(server, user);
        const controller = new AbortController();

        unwrapResult(await fetchOlderHistory(app.session, {roomId, signal: controller.signal, onProgress: () => controller.abort()}));

        const {hits} = await readQuery(observeSearchResults(app.session, {query: 'entry', limit: 1_000}));
        expect((await readQuery(observeCoverage(app.session, roomId))).completeSinceTs).toBe(hits.at(-1).timestamp);
        expect(await searchTexts(app, 'budget')).toEqual([]);
    });
});
