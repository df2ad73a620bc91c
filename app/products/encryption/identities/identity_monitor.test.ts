import {afterAll, beforeAll, expect, it} from 'vitest';

import {readSendStatuses, startAppConversation} from '@test/app/app_fixture';
import {readQuery, unwrapResult, waitForQuery} from '@test/app/results';
import {createExternalIdentity} from '@test/crypto/external_identity';
import {startTestServer} from '@test/server/test_server';

import {acknowledgeIdentity} from './actions';
import {observeChangedIdentities} from './queries';

import type {TestServer} from '@test/server/test_server';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

async function changeIdentityOfBen() {
    const {ada, ben, benUser, roomId} = await startAppConversation(server);
    await ada.sendText(roomId, 'Before');
    await expect.poll(() => ben.readTexts(roomId)).toEqual(['Before']);
    const notice = waitForQuery(observeChangedIdentities(ada.session, roomId), (people) => people.length > 0);
    await createExternalIdentity(benUser);
    return {ada, ben, roomId, people: await notice};
}

it('names a member whose identity changed, before anything is sent', async () => {
    const {ben, people} = await changeIdentityOfBen();

    expect(people).toEqual([{userId: ben.userId, displayName: 'Ben'}]);
});

it('keeps the notice across a restart', async () => {
    const {ada, roomId, people} = await changeIdentityOfBen();

    await ada.restart();

    expect(await readQuery(observeChangedIdentities(ada.session, roomId))).toEqual(people);
});

it('sends the waiting message and clears the notice on acknowledgement', async () => {
    const {ada, ben, roomId} = await changeIdentityOfBen();
    await ada.sendText(roomId, 'After');
    await expect.poll(() => readSendStatuses(ada, roomId)).toMatchObject([{state: 'sent'}, {errorCode: 'identity_changed'}]);

    unwrapResult(await acknowledgeIdentity(ada.session, ben.userId));

    await expect.poll(() => readSendStatuses(ada, roomId)).toEqual([{state: 'sent'}, {state: 'sent'}]);
    expect(await readQuery(observeChangedIdentities(ada.session, roomId))).toEqual([]);
});
