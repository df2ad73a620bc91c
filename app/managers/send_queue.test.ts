import {beforeAll, expect, test, vi} from 'vitest';

import {deleteUnsentMessage} from '@actions/local/messages';
import {MAX_CONTENT_BYTES} from '@actions/local/send_event';
import {sendTextMessage} from '@actions/local/text_messages';
import {MatrixError} from '@chancery/protocol/errors';
import {readSendStatuses} from '@test/app/app_fixture';
import {startScriptedApp} from '@test/app/scripted_app';
import {buildLimitedUpdate, buildRoomUpdate, buildText, OWN_USER_ID, ROOM_ID} from '@test/app/sync_fixtures';

const SERVER_ERROR = new MatrixError(500, 'M_UNKNOWN', 'Internal error', {retry_after_ms: 1});

beforeAll(() => {
    vi.spyOn(console, 'warn').mockReturnValue();
});

async function startInRoom() {
    const fixture = await startScriptedApp();
    await fixture.deliverUpdate(buildRoomUpdate([]));
    const getAcceptedTexts = () => [...fixture.socketServer.acceptedEvents.values()].map((request) => request.content.body);
    return {...fixture, getAcceptedTexts};
}

async function startWithFailedMessage() {
    const fixture = await startInRoom();
    fixture.socketServer.scriptSends(SERVER_ERROR, SERVER_ERROR, SERVER_ERROR);
    const txnId = await fixture.app.sendText(ROOM_ID, 'A');
    await expect.poll(() => readSendStatuses(fixture.app, ROOM_ID)).toEqual([{state: 'failed', errorCode: 'server_error'}]);
    return {...fixture, txnId};
}

test('a message fails after exactly three errors', async () => {
    const {socketServer} = await startWithFailedMessage();

    expect(socketServer.sendRequests).toHaveLength(3);
});

test('a message behind a failed one says why it waits, also after a restart', async () => {
    const {app} = await startWithFailedMessage();
    await app.sendText(ROOM_ID, 'B');

    await app.restart();
    await app.waitUntilOnline();

    expect(await readSendStatuses(app, ROOM_ID)).toMatchObject([{state: 'failed'}, {state: 'queued', waitReason: 'earlier_failure'}]);
});

test('deleting a failed message releases the messages behind it', async () => {
    const {app, txnId, getAcceptedTexts} = await startWithFailedMessage();
    await app.sendText(ROOM_ID, 'B');

    await deleteUnsentMessage(app.session, ROOM_ID, txnId);

    await expect.poll(getAcceptedTexts).toEqual(['B']);
});

test('a failed message does not block another room', async () => {
    const {app, deliverUpdate, getAcceptedTexts} = await startWithFailedMessage();
    await deliverUpdate(buildRoomUpdate([], {}, '!other'));

    await app.sendText('!other', 'B');

    await expect.poll(getAcceptedTexts).toEqual(['B']);
});

test('a refusal fails at once and blocks nothing', async () => {
    const {app, socketServer} = await startInRoom();
    socketServer.scriptSends(new MatrixError(403, 'M_FORBIDDEN', 'Not allowed'));

    await app.sendText(ROOM_ID, 'A');
    await app.sendText(ROOM_ID, 'B');

    await expect.poll(() => readSendStatuses(app, ROOM_ID)).toEqual([{state: 'failed', errorCode: 'forbidden'}, {state: 'sent'}]);
});

test('rate limiting uses no attempts', async () => {
    const {app, socketServer, getAcceptedTexts} = await startInRoom();
    socketServer.scriptSends(...Array(5).fill(new MatrixError(429, 'M_LIMIT_EXCEEDED', 'Too many requests', {retry_after_ms: 1})));

    await app.sendText(ROOM_ID, 'A');

    await expect.poll(getAcceptedTexts).toEqual(['A']);
});

test('lost connections use no attempts', async () => {
    const {app, socketServer} = await startInRoom();
    socketServer.scriptSends(...Array(5).fill('drop_acknowledgement'));
    app.session.store.subscribe((state) => state.connectionState === 'offline' && app.network.goOnline());

    await app.sendText(ROOM_ID, 'A');

    await expect.poll(() => readSendStatuses(app, ROOM_ID)).toEqual([{state: 'sent'}]);
    expect(socketServer.sendRequests).toHaveLength(6);
});

test('a message deleted while offline is never sent', async () => {
    const {app, getAcceptedTexts} = await startInRoom();
    await app.goOffline();
    await deleteUnsentMessage(app.session, ROOM_ID, await app.sendText(ROOM_ID, 'A'));
    await app.sendText(ROOM_ID, 'B');

    await app.goOnline();

    await expect.poll(getAcceptedTexts).toEqual(['B']);
});

test('the echo marks a message sent although no attempt was acknowledged', async () => {
    const {app, txnId, deliverUpdate} = await startWithFailedMessage();

    await deliverUpdate(buildRoomUpdate([buildText('A', {sender: OWN_USER_ID, unsigned: {transaction_id: txnId}})]));

    expect(await app.readMessages(ROOM_ID)).toMatchObject([{key: txnId, sendStatus: {state: 'sent'}}]);
});

test('a sent message whose echo falls into a gap does not stay below later messages', async () => {
    const {app, deliverUpdate} = await startInRoom();
    await app.sendText(ROOM_ID, 'A');
    await expect.poll(() => readSendStatuses(app, ROOM_ID)).toEqual([{state: 'sent'}]);

    await deliverUpdate(buildLimitedUpdate([buildText('later')], 'history'));
    await deliverUpdate({});

    expect(await app.readTexts(ROOM_ID)).toEqual(['later']);
});

test('an acknowledged message without an echo is sent again after an epoch reset', async () => {
    const {app, socketServer, deliverUpdate} = await startInRoom();
    const txnId = await app.sendText(ROOM_ID, 'A');
    await expect.poll(() => readSendStatuses(app, ROOM_ID)).toEqual([{state: 'sent'}]);

    await deliverUpdate({is_reset: true, has_more_rooms: true});
    await deliverUpdate(buildRoomUpdate([]));

    await expect.poll(() => socketServer.sendRequests.map((request) => request.txnId)).toEqual([txnId, txnId]);
});

test.each([
    ['blank text', ' \n', 'invalid_input'],
    ['text whose bytes exceed one event', '語'.repeat(MAX_CONTENT_BYTES / 3), 'too_large'],
])('%s is refused before it is queued', async (_description, text, code) => {
    const {app} = await startInRoom();

    expect(await sendTextMessage(app.session, ROOM_ID, text)).toMatchObject({error: {code}});
    expect(await app.readTexts(ROOM_ID)).toEqual([]);
});
