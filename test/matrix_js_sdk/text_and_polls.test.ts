import {ContentHelpers, M_POLL_KIND_DISCLOSED, type MatrixClient} from 'matrix-js-sdk';
import {PollEndEvent} from 'matrix-js-sdk/lib/extensible_events_v1/PollEndEvent.js';
import {PollResponseEvent} from 'matrix-js-sdk/lib/extensible_events_v1/PollResponseEvent.js';
import {PollStartEvent} from 'matrix-js-sdk/lib/extensible_events_v1/PollStartEvent.js';
import {afterAll, beforeAll, expect, test} from 'vitest';

import {sendTextMessage} from '@actions/local/text_messages';
import {createPoll, endPoll, voteInPoll} from '@polls/actions';
import {LUNCH_POLL, readPollTally} from '@test/app/polls';
import {unwrapResult} from '@test/app/results';
import {startTestServer, type TestServer} from '@test/server/test_server';

import {readSdkTexts, startSdkConversation} from './sdk_client';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

async function sendSdkEvent(sdk: MatrixClient, roomId: string, event: PollStartEvent | PollResponseEvent | PollEndEvent): Promise<string> {
    const {type, content} = event.serialize();
    return (await sdk.sendEvent(roomId, type, content)).event_id;
}

async function waitForSdkPoll(sdk: MatrixClient, roomId: string) {
    const {polls} = sdk.getRoom(roomId);
    await expect.poll(() => polls.size).toBe(1);
    return [...polls.values()][0];
}

test.each(['@Ben', '@room'])('matrix-js-sdk reads formatted text and highlights the mention %s', async (label) => {
    const {app, sdk, roomId} = await startSdkConversation(server);
    const mentions = [{userId: sdk.getSafeUserId(), label: '@Ben'}];

    unwrapResult(await sendTextMessage(app.session, roomId, `**Urgent** ${label}`, {mentions}));

    await expect.poll(() => readSdkTexts(sdk, roomId)).toEqual([`**Urgent** ${label}`]);
    const event = sdk.getRoom(roomId).getLastLiveEvent();
    expect(event.getContent()).toMatchObject({format: 'org.matrix.custom.html', formatted_body: expect.stringContaining('<strong>')});
    expect(sdk.getPushActionsForEvent(event, true).tweaks.highlight).toBe(true);
});

test('the app reads formatted text and counts a mention from matrix-js-sdk', async () => {
    const {app, sdk, roomId} = await startSdkConversation(server);
    const html = `<b>Urgent</b> <a href="https://matrix.to/#/${app.userId}">Ada</a>`;

    await sdk.sendMessage(roomId, {...ContentHelpers.makeHtmlMessage('Urgent Ada', html), 'm.mentions': {user_ids: [app.userId]}});

    await expect.poll(() => app.readRoomList()).toMatchObject([{mentionCount: 1, preview: {content: {kind: 'text', html}}}]);
});

test("matrix-js-sdk understands the app's poll, vote and end", async () => {
    const {app, sdk, roomId} = await startSdkConversation(server);

    const {txnId} = unwrapResult(await createPoll(app.session, roomId, LUNCH_POLL));
    unwrapResult(await voteInPoll(app.session, roomId, txnId, ['2']));
    const poll = await waitForSdkPoll(sdk, roomId);
    unwrapResult(await endPoll(app.session, roomId, txnId, 'Ended'));

    await expect.poll(() => poll.isEnded).toBe(true);
    expect(poll.pollEvent).toMatchObject({question: {text: 'Lunch?'}, answers: LUNCH_POLL.answers, kind: {altName: 'm.poll.disclosed'}});
    const votes = (await poll.getResponses()).getRelations();
    expect(votes.map((vote) => vote.unstableExtensibleEvent.answerIds)).toEqual([[poll.pollEvent.answers[1].id]]);
});

test('the app understands the poll, vote and end of matrix-js-sdk', async () => {
    const {app, sdk, roomId} = await startSdkConversation(server);
    const start = PollStartEvent.from('Lunch?', ['Soup', 'Salad'], M_POLL_KIND_DISCLOSED);

    const pollId = await sendSdkEvent(sdk, roomId, start);
    await sendSdkEvent(sdk, roomId, PollResponseEvent.from([start.answers[1].id], pollId));
    await expect.poll(() => readPollTally(app, roomId, pollId)).toMatchObject({isEnded: false, totals: {voteCounts: [0, 1]}});

    await sendSdkEvent(sdk, roomId, PollEndEvent.from(pollId, 'Ended'));
    await expect.poll(() => readPollTally(app, roomId, pollId)).toMatchObject({isEnded: true});
});
