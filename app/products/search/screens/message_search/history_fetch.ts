import {useEffect, useRef, useState} from 'react';

import {useSession} from '@context/session';
import {useAction} from '@hooks/action';
import {fetchOlderHistory} from '@search/actions';

/** Fetches the history of one room, or of all, until it is stopped or the component unmounts. */
export function useHistoryFetch(roomId: string | undefined) {
    const session = useSession();
    const controllerRef = useRef<AbortController>(undefined);
    const [fetchedCount, setFetchedCount] = useState(0);
    const {run, isPending, errorMessage} = useAction(fetchOlderHistory);

    useEffect(() => () => controllerRef.current?.abort(), []);

    const startFetch = () => {
        controllerRef.current = new AbortController();
        setFetchedCount(0);
        void run(session, {roomId, signal: controllerRef.current.signal, onProgress: setFetchedCount});
    };

    return {isFetching: isPending, fetchedCount, errorMessage, startFetch, stopFetch: () => controllerRef.current?.abort()};
}
