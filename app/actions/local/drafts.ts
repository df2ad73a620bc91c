import {runAction} from '@actions/run_action';

import {setComposerTarget} from './composer_target';

import type {Draft} from '@typings/drafts';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

export function saveDraft({database}: SessionContext, roomId: string, draft: Draft): Promise<ActionResult<unknown>> {
    const isEmpty = draft.message.text === '' && !draft.target;
    return runAction(() => database.write((transaction) => (isEmpty ?
            transaction.mutate('drafts', 'DELETE FROM drafts WHERE room_id = ?', roomId) :
            transaction.upsertRows('drafts', [{room_id: roomId, content: JSON.stringify(draft)}])
    )));
}

/** Reads the room's draft, and resumes the reply or edit that it belongs to. */
export function restoreDraft(session: SessionContext, roomId: string): Promise<ActionResult<Draft | undefined>> {
    return runAction(async () => {
        const sql = 'SELECT content FROM drafts WHERE room_id = ?';
        const row = await session.database.read((reader) => reader.queryFirst<{content: string}>(sql, roomId));
        const draft = row && JSON.parse(row.content) as Draft;
        if (draft?.target && !session.store.getState().composerTargets?.has(roomId)) {
            setComposerTarget(session, roomId, draft.target);
        }
        return draft;
    });
}
