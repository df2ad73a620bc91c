import ErrorState from '@components/error_state';
import LoadingState from '@components/loading_state';

import type {ReactNode} from 'react';

type Props<Data> = {
    query: {data: Data | undefined; errorMessage: string | undefined; refetch: () => Promise<unknown>};
    children: (data: Data) => ReactNode;
};

export default function QueryResult<Data>({query: {data, errorMessage, refetch}, children}: Props<Data>) {
    if (data !== undefined) {
        return children(data);
    }
    return errorMessage === undefined ? <LoadingState /> : (
        <ErrorState
            description={errorMessage}
            onRetry={() => void refetch()}
        />
    );
}
