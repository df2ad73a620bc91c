import {expect, test, vi} from 'vitest';

import {unwrapResult} from '@test/app/results';
import {startScriptedApp} from '@test/app/scripted_app';
import {ROOM_ID} from '@test/app/sync_fixtures';

import {restoreDraft, saveDraft, updateStoredDraft} from './drafts';

function buildDraft(text: string) {
    return {message: {text, mentions: []}};
}

async function startWithFailedSave() {
    vi.spyOn(console, 'error').mockReturnValue();
    const {app: {session}} = await startScriptedApp();
    const sql = "CREATE TRIGGER refuse_draft BEFORE INSERT ON drafts BEGIN SELECT raise(ABORT, 'disk is full'); END";
    await session.database.write((transaction) => transaction.query(sql));
    expect((await saveDraft(session, ROOM_ID, buildDraft('unsent'))).error).toBeDefined();
    return session;
}

test('restores a draft whose write failed', async () => {
    const session = await startWithFailedSave();

    expect(unwrapResult(await restoreDraft(session, ROOM_ID))).toEqual(buildDraft('unsent'));
});

test('a later write replaces a draft whose write failed', async () => {
    const session = await startWithFailedSave();

    await saveDraft(session, ROOM_ID, buildDraft(''));

    expect(unwrapResult(await restoreDraft(session, ROOM_ID))).toBeUndefined();
});

test('updates the draft of a room that is not open', async () => {
    const {app: {session}} = await startScriptedApp();
    await saveDraft(session, ROOM_ID, buildDraft('typed'));

    await updateStoredDraft(session, ROOM_ID, ({message}) => buildDraft(`refused ${message.text}`));

    expect(unwrapResult(await restoreDraft(session, ROOM_ID))).toEqual(buildDraft('refused typed'));
});
