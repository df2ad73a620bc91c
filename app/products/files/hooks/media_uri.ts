import {skipToken, useQuery, type QueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import {useSession} from '@context/session';
import {openMedia} from '@files/actions/download';
import {unwrapResult} from '@hooks/remote_query';
import {ERROR_MESSAGES} from '@i18n/error_messages';

import type {FileSession, MediaSource} from '@files/types';
import type {StoredFile} from '@typings/platform/file_storage';
import type {AppError} from '@utils/errors';

/** A file stays open this long after its last view, so that a recycled row shows it without a placeholder. */
const RELEASE_DELAY_MS = 60_000;

async function openUntilQueryRemoval(session: FileSession, source: MediaSource, client: QueryClient, signal: AbortSignal) {
    const file = unwrapResult(await openMedia(session, source, signal));
    if (signal.aborted) {
        file.release();
        signal.throwIfAborted();
    }

    const unsubscribe = client.getQueryCache().subscribe(({type, query}) => {
        if (type === 'removed' && query.state.data === file) {
            unsubscribe();
            file.release();
        }
    });
    return file;
}

/**
 * Returns the local URI of the verified plaintext of `source`. Views of one source share a download, which stops when the
 * last of them unmounts. Without a `source`, nothing loads.
 */
export function useMediaUri(source: MediaSource | undefined) {
    const intl = useIntl();
    const session = useSession();
    const {data: file, error, isFetching, refetch} = useQuery<StoredFile, AppError>({
        queryKey: ['media', source],
        queryFn: source ? ({client, signal}) => openUntilQueryRemoval(session, source, client, signal) : skipToken,
        staleTime: 'static',
        gcTime: RELEASE_DELAY_MS,
        structuralSharing: false,
    });

    const isUnreachable = error?.code === 'unreachable';
    useEffect(() => {
        if (!isUnreachable) {
            return undefined;
        }
        return session.store.subscribe((state, previousState) => {
            if (state.connectionState === 'online' && previousState.connectionState !== 'online') {
                void refetch({cancelRefetch: false});
            }
        });
    }, [session, isUnreachable, refetch]);

    return {
        uri: file?.uri,
        isLoading: isFetching,
        errorMessage: error ? intl.formatMessage(ERROR_MESSAGES[error.code]) : undefined,
        retry: () => void refetch(),
    };
}

/** Returns the completed fraction while `source` is being uploaded or downloaded. */
export function useTransferProgress({url}: MediaSource): number | undefined {
    return useStore(useSession().files.progress, (progress) => progress.get(url));
}
