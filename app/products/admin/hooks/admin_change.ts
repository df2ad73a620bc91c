import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';

import type {ActionResult} from '@utils/errors';

/** The first element of the key of every query that needs the admin flag. */
export const ADMIN_QUERY_KEY = 'admin';

/** Returns a function that awaits a change and then refetches the console's queries. A change that failed may have been applied too. */
export function useAdminChange() {
    const queryClient = useQueryClient();
    return useCallback(async <Data>(change: Promise<ActionResult<Data>>) => {
        const result = await change;
        await queryClient.invalidateQueries({queryKey: [ADMIN_QUERY_KEY]});
        return result;
    }, [queryClient]);
}
