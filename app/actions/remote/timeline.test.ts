import * as fc from 'fast-check';
import {expect, test} from 'vitest';

import {loadNewerEvents, openRoom} from '@actions/local/timeline';
import {EventType} from '@chancery/protocol/events';
import {MAX_TIMELINE_WINDOW_SIZE, TIMELINE_PAGE_SIZE} from '@constants/timeline';
import {unwrapResult} from '@test/app/results';
import {startScriptedApp} from '@test/app/scripted_app';
import {buildEvent, buildLimitedUpdate, buildRoomUpdate, buildState, buildText, ROOM_ID} from '@test/app/sync_fixtures';

import {loadOlderEvents} from './timeline';

const SYNC_TIMELINE_LIMIT = 10;

/** The texts of the messages are their indexes, and so are the history tokens. */
async function startWithHistory() {
    const fixture = await startScriptedApp();
    const {app, routes, deliverUpdate} = fixture;
    const history = [];
    routes.set('/history', (_body, {searchParams}) => {
        const end = Number(searchParams.get('from'));
        const start = Math.max(end - Number(searchParams.get('limit')), 0);
        return {events: history.slice(start, end).reverse(), members: [], nextToken: start > 0 ? String(start) : undefined};
    });

    function appendMessages(count: number): Promise<void> {
        const events = Array.from({length: count}, (_value, index) => buildText(String(history.length + index)));
        history.push(...events);
        const token = String(history.length - SYNC_TIMELINE_LIMIT);
        const isLimited = count > SYNC_TIMELINE_LIMIT;
        return deliverUpdate(isLimited ? buildLimitedUpdate(events.slice(-SYNC_TIMELINE_LIMIT), token) : buildRoomUpdate(events));
    }

    async function pageToStart(): Promise<void> {
        while ((await app.readTimeline(ROOM_ID)).hasOlder) {
            (await Promise.all([loadOlderEvents(app.session, ROOM_ID), loadOlderEvents(app.session, ROOM_ID)])).forEach(unwrapResult);
        }
    }

    return {...fixture, history, appendMessages, pageToStart};
}

function listIndexes(start: number, end: number): string[] {
    return Array.from({length: end - start}, (_value, index) => String(start + index));
}

test('opening a room loads one page', async () => {
    const {app, appendMessages} = await startWithHistory();
    await appendMessages(200);

    await openRoom(app.session, ROOM_ID);

    await expect.poll(() => app.readTexts(ROOM_ID)).toEqual(listIndexes(200 - TIMELINE_PAGE_SIZE, 200));
});

test('a gap that opens inside the window is filled', async () => {
    const {app, appendMessages} = await startWithHistory();
    await appendMessages(5);
    await openRoom(app.session, ROOM_ID);

    await appendMessages(130);

    await expect.poll(() => app.readTexts(ROOM_ID)).toEqual(listIndexes(0, 135));
});

test('offline, the cached messages on both sides of a gap are shown', async () => {
    const {app, appendMessages} = await startWithHistory();
    await appendMessages(1);
    await appendMessages(100);
    await app.goOffline();

    await openRoom(app.session, ROOM_ID);

    const {items} = await app.readTimeline(ROOM_ID);
    expect(items.map((item) => item.kind)).toEqual(['message', 'gap', ...Array(SYNC_TIMELINE_LIMIT).fill('message')]);
});

test('a limited timeline that repeats stored events keeps their order', async () => {
    const {app, history, appendMessages, deliverUpdate} = await startWithHistory();
    await appendMessages(30);
    await deliverUpdate(buildLimitedUpdate(history.slice(15), '15'));

    await openRoom(app.session, ROOM_ID);

    await expect.poll(() => app.readTexts(ROOM_ID)).toEqual(listIndexes(0, 30));
});

test('a room that is delivered again from its creation keeps its order', async () => {
    const {app, history, appendMessages, deliverUpdate} = await startWithHistory();
    await appendMessages(30);

    await deliverUpdate(buildRoomUpdate([buildState(EventType.Create, {}), ...history]));

    expect(await app.readTexts(ROOM_ID)).toEqual(listIndexes(0, 30));
});

test('a redaction that arrives before its target is applied when the target is paged in', async () => {
    const {app, history, appendMessages, deliverUpdate} = await startWithHistory();
    await appendMessages(12);
    await deliverUpdate(buildRoomUpdate([buildEvent(EventType.Redaction, {redacts: history[0].event_id})]));

    await openRoom(app.session, ROOM_ID);

    await expect.poll(() => app.readTexts(ROOM_ID)).toEqual(['[redacted]', ...listIndexes(1, 12)]);
});

async function startAtOldestMessage() {
    const fixture = await startWithHistory();
    await fixture.appendMessages(MAX_TIMELINE_WINDOW_SIZE + 70);
    await openRoom(fixture.app.session, ROOM_ID);
    await expect.poll(() => fixture.app.readTexts(ROOM_ID)).toHaveLength(TIMELINE_PAGE_SIZE);
    await fixture.pageToStart();
    return fixture;
}

test('paging far back keeps the window bounded', async () => {
    const {app} = await startAtOldestMessage();

    expect(await app.readTexts(ROOM_ID)).toEqual(listIndexes(0, MAX_TIMELINE_WINDOW_SIZE));
    expect(await app.readTimeline(ROOM_ID)).toMatchObject({hasOlder: false, hasNewer: true});
});

test('paging forward returns to the newest message', async () => {
    const {app} = await startAtOldestMessage();

    await loadNewerEvents(app.session, ROOM_ID);
    await loadNewerEvents(app.session, ROOM_ID);

    expect(await app.readTexts(ROOM_ID)).toEqual(listIndexes(70, MAX_TIMELINE_WINDOW_SIZE + 70));
    expect(await app.readTimeline(ROOM_ID)).toMatchObject({hasOlder: true, hasNewer: false});
});

test('sending returns the window to the newest message', async () => {
    const {app} = await startAtOldestMessage();

    await app.sendText(ROOM_ID, 'reply');

    expect((await app.readTexts(ROOM_ID)).at(-1)).toBe('reply');
});

test('any interleaving of gaps and paging ends with each message once and in order', async () => {
    const stepArbitrary = fc.record({count: fc.integer({min: 1, max: 65}), isPaging: fc.boolean()});

    await fc.assert(fc.asyncProperty(fc.array(stepArbitrary, {minLength: 1, maxLength: 6}), async (steps) => {
        const {app, history, appendMessages, pageToStart} = await startWithHistory();
        for (const {count, isPaging} of steps) {
            await Promise.all([appendMessages(count), isPaging && loadOlderEvents(app.session, ROOM_ID)]);
        }
        await openRoom(app.session, ROOM_ID);

        await expect.poll(() => pageToStart().then(() => app.readTexts(ROOM_ID))).toEqual(listIndexes(0, history.length));
    }), {seed: 1, numRuns: 15, endOnFailure: true});
});
