import {useEffect, useState} from 'react';

import {useSession} from '@context/session';

import type {Session} from '@typings/session';

const draftsBySession = new WeakMap<Session, Map<string, string>>();

/** Holds the composer's text, which is kept in memory while other rooms are open. */
export function useDraft(roomId: string) {
    const session = useSession();
    const [text, setText] = useState(() => draftsBySession.get(session)?.get(roomId) ?? '');

    useEffect(() => {
        const drafts = draftsBySession.get(session) ?? new Map<string, string>();
        draftsBySession.set(session, drafts.set(roomId, text));
    }, [session, roomId, text]);

    return [text, setText] as const;
}
