import {runAction} from '@actions/run_action';

import {setComposerTarget} from './composer_target';

import type {Draft} from '@typings/drafts';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

export type DraftUpdate = (draft: Draft) => Draft;

/** A draft whose write fails stays in memory, so that leaving its room does not lose it. */
export async function saveDraft({database, store}: SessionContext, roomId: string, draft: Draft): Promise<ActionResult<unknown>> {
    const isEmpty = draft.message.text === '' && !draft.target;
    const result = await runAction(() => database.write((transaction) => (isEmpty ?
            transaction.mutate('drafts', 'DELETE FROM drafts WHERE room_id = ?', roomId) :
            transaction.upsertRows('drafts', [{room_id: roomId, content: JSON.stringify(draft)}])
    )));

    const {unsavedDrafts} = store.getState();
    if (result.error || unsavedDrafts?.get(roomId)) {
        store.setState({unsavedDrafts: new Map(unsavedDrafts).set(roomId, result.error ? draft : undefined)});
    }
    return result;
}

/** Reads the room's draft, and resumes the reply or edit that it belongs to. */
export function restoreDraft(session: SessionContext, roomId: string): Promise<ActionResult<Draft | undefined>> {
    return runAction(async () => {
        const sql = 'SELECT content FROM drafts WHERE room_id = ?';
        const row = await session.database.read((reader) => reader.queryFirst<{content: string}>(sql, roomId));
        const {composerTargets, unsavedDrafts} = session.store.getState();
        const draft = unsavedDrafts?.get(roomId) ?? (row && JSON.parse(row.content) as Draft);
        if (draft?.target && !composerTargets?.has(roomId)) {
            setComposerTarget(session, roomId, draft.target);
        }
        return draft;
    });
}

/** For a room whose composer is not mounted. */
export async function updateStoredDraft(session: SessionContext, roomId: string, update: DraftUpdate): Promise<ActionResult<unknown>> {
    const result = await restoreDraft(session, roomId);
    return result.error ? result : saveDraft(session, roomId, update(result.data ?? {message: {text: '', mentions: []}}));
}
