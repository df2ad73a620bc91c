import {useCallback, useState} from 'react';
import {useIntl} from 'react-intl';

import {ERROR_MESSAGES} from '@i18n/error_messages';

import type {ActionResult, AppError} from '@utils/errors';

type ActionState = {
    isPending: boolean;
    error?: AppError;
};

/** Tracks the progress of `action` and translates its error. `run` keeps its identity as long as `action` does. */
export function useAction<Arguments extends unknown[], Data>(action: (...actionArguments: Arguments) => Promise<ActionResult<Data>>) {
    const intl = useIntl();
    const [{isPending, error}, setState] = useState<ActionState>({isPending: false});

    const run = useCallback(async (...actionArguments: Arguments) => {
        setState({isPending: true});
        const result = await action(...actionArguments);
        setState({isPending: false, error: result.error?.code === 'cancelled' ? undefined : result.error});
        return result;
    }, [action]);

    const clearError = useCallback(() => setState((state) => (state.error ? {isPending: false} : state)), []);

    return {run, isPending, errorCode: error?.code, errorMessage: error && intl.formatMessage(ERROR_MESSAGES[error.code]), clearError};
}
