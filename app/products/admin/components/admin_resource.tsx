import {ADMIN_QUERY_KEY} from '@admin/hooks/admin_change';
import {useRemoteQuery} from '@hooks/remote_query';

import QueryResult from './query_result';

import type {ActionResult} from '@utils/errors';
import type {ReactNode} from 'react';

type Props<Data> = {
    queryKey: string[];
    fetchData: () => Promise<ActionResult<Data>>;
    children: (data: Data) => ReactNode;
};

export default function AdminResource<Data>({queryKey, fetchData, children}: Props<Data>) {
    const query = useRemoteQuery([ADMIN_QUERY_KEY, ...queryKey], fetchData);
    return <QueryResult<Data> query={query}>{children}</QueryResult>;
}
