import {useEffect, useMemo} from 'react';

import {createTypingReporter} from '@actions/remote/typing';
import {useSession} from '@context/session';

/** Returns a function to call with the composer's text after each edit, and with an empty string after sending. */
export function useTypingReporter(roomId: string): (text: string) => void {
    const session = useSession();
    const reportTyping = useMemo(() => createTypingReporter(session, roomId), [session, roomId]);
    useEffect(() => () => reportTyping(''), [reportTyping]);
    return reportTyping;
}
