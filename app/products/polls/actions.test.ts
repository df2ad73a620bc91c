import {afterAll, beforeAll, expect, test} from 'vitest';

import {completeMessage} from '@actions/remote/relations';
import {startAppConversation, startSignedInApp} from '@test/app/app_fixture';
import {LUNCH_POLL, readPollTally} from '@test/app/polls';
import {unwrapResult} from '@test/app/results';
import {createPlaintextRoom, sendEvent, sendTexts} from '@test/rooms/plaintext_requests';
import {startTestServer, type TestServer} from '@test/server/test_server';

import {createPoll, endPoll, voteInPoll} from './actions';
import {buildPollResponse, buildPollStart, PollEventType} from './events';
import {newPollSchema} from './schema';

let server: TestServer;

beforeAll(async () => {
    server = await startTestServer();
});

afterAll(() => server.stop());

test('a poll can be created, voted in and ended while offline', async () => {
    const {ada, ben, roomId} = await startAppConversation(server);
    const expectedTally = {isEnded: true, totals: {voteCounts: [0, 1]}};
    await ada.goOffline();

    const {txnId} = unwrapResult(await createPoll(ada.session, roomId, LUNCH_POLL));
    unwrapResult(await voteInPoll(ada.session, roomId, txnId, ['2']));
    unwrapResult(await endPoll(ada.session, roomId, txnId, 'Ended'));
    expect(await readPollTally(ada, roomId, txnId)).toMatchObject(expectedTally);
    await ada.goOnline();

    await expect.poll(() => ben.readTexts(roomId)).toEqual(['[poll]']);
    const [{eventId}] = await ben.readMessages(roomId);
    await expect.poll(() => readPollTally(ben, roomId, eventId)).toMatchObject(expectedTally);
});

test('a new device totals 200 votes among 1,000 messages without fetching the messages', async () => {
    const [creator, ...voters] = await Promise.all(Array.from({length: 21}, () => server.createUser()));
    const roomId = await createPlaintextRoom(creator, voters);
    const pollId = await sendEvent(creator, roomId, PollEventType.Start, buildPollStart(newPollSchema.parse(LUNCH_POLL)).content);

    // Each voter votes ten times in a row, so the votes that count are spread over the whole history.
    for (const [index, voter] of voters.entries()) {
        const [finalAnswerId, earlierAnswerId] = index < 13 ? ['1', '2'] : ['2', '1'];
        const sendVote = (id: string) => sendEvent(voter, roomId, PollEventType.Response, buildPollResponse(pollId, [id]).content);
        await Promise.all(Array(9).fill(earlierAnswerId).map(sendVote));
        await sendTexts(creator, roomId, 50);
        await sendVote(finalAnswerId);
    }

    const app = await startSignedInApp(server, creator);
    unwrapResult(await completeMessage(app.session, roomId, pollId));

    expect((await readPollTally(app, roomId, pollId)).totals).toEqual({voteCounts: [13, 7], voterCount: 20});
    expect((await app.session.database.read((reader) => reader.query('SELECT 1 FROM events'))).length).toBeLessThan(500);
});
