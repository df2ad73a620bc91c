import {setImmediate} from 'node:timers/promises';

import {expect, onTestFinished, test, vi} from 'vitest';

import {saveDraft} from '@actions/local/drafts';
import {closeRoom} from '@actions/local/timeline';
import {startScriptedApp} from '@test/app/scripted_app';
import {buildRoomUpdate, buildText, ROOM_ID} from '@test/app/sync_fixtures';

import {IDLE_INTERVAL_MS} from './idle_compaction';

import type {HeadlessApp} from '@test/app/headless_app';

type Scenario = [string, (app: HeadlessApp) => unknown];

const USER_ACTIVITIES: Scenario[] = [
    ['typing', ({session}) => saveDraft(session, ROOM_ID, {message: {text: 'Dear', mentions: []}})],
    ['closing a room', ({session}) => closeRoom(session, ROOM_ID)],
    ['searching', ({session}) => session.store.setState({searchText: 'budget'})],
];

const ONGOING_TASKS: Scenario[] = [
    ['a call', ({session}) => session.calls.store.setState({call: {roomId: ROOM_ID}})],
    ['a ring', ({session}) => session.calls.store.setState({rings: [{roomId: ROOM_ID}]})],
    ['a recording', ({session}) => session.voice.recording.store.setState({active: {roomId: ROOM_ID}})],
    ['a send', (app) => app.goOffline().then(() => app.sendText(ROOM_ID, 'Hello'))],
];

async function startInRoom() {
    vi.useFakeTimers({toFake: ['setInterval', 'clearInterval']});
    onTestFinished(() => void vi.useRealTimers());
    const {app, deliverUpdate} = await startScriptedApp();
    await deliverUpdate(buildRoomUpdate([]));

    // The initial sync resets the timeline windows, which counts as activity.
    vi.advanceTimersByTime(IDLE_INTERVAL_MS);
    const compactIfDue = vi.spyOn(app.session.database, 'compactIfDue');

    /** Waits for the read that precedes a compaction, and for its continuation. */
    async function countCompactions(): Promise<number> {
        await app.session.database.waitForQueuedOperations();
        await setImmediate();
        return compactIfDue.mock.calls.length;
    }
    return {app, countCompactions, deliverUpdate};
}

test('incoming messages do not postpone the compaction', async () => {
    const {countCompactions, deliverUpdate} = await startInRoom();
    await deliverUpdate(buildRoomUpdate([buildText('Hello')]));

    vi.advanceTimersByTime(IDLE_INTERVAL_MS);

    expect(await countCompactions()).toBe(1);
});

test.each(USER_ACTIVITIES)('%s postpones the compaction by one interval', async (_name, performActivity) => {
    const {app, countCompactions} = await startInRoom();
    await performActivity(app);

    vi.advanceTimersByTime(IDLE_INTERVAL_MS);
    expect(await countCompactions()).toBe(0);

    vi.advanceTimersByTime(IDLE_INTERVAL_MS);
    expect(await countCompactions()).toBe(1);
});

test('entering the background starts the compaction', async () => {
    const {app, countCompactions} = await startInRoom();

    app.foregroundState.emit(false);

    expect(await countCompactions()).toBe(1);
});

test.each(ONGOING_TASKS)('entering the background during %s starts no compaction', async (_name, startTask) => {
    const {app, countCompactions} = await startInRoom();
    await startTask(app);

    app.foregroundState.emit(false);

    expect(await countCompactions()).toBe(0);
});
