import {describe, expect, it, vi} from 'vitest';

import {AppError} from '@utils/errors';

import {Outbox} from './outbox';

const EXPIRED_TIMEOUT_MS = -1;

describe('a request that fails after its timeout', () => {
    function enqueueFailingRequest(callSignal?: AbortSignal) {
        const sendRequest = vi.fn().mockRejectedValueOnce(new AppError('unreachable', 'The socket is not connected'));
        return {sendRequest, result: new Outbox(new AbortController().signal, EXPIRED_TIMEOUT_MS).enqueueRequest(sendRequest, callSignal)};
    }

    it('is repeated while its call lasts', async () => {
        const {sendRequest, result} = enqueueFailingRequest(new AbortController().signal);

        await result;

        expect(sendRequest).toHaveBeenCalledTimes(2);
    });

    it.each([['has ended', AbortSignal.abort()], ['is not active', undefined]])('rejects if its call %s', async (_state, callSignal) => {
        await expect(enqueueFailingRequest(callSignal).result).rejects.toMatchObject({code: 'unreachable'});
    });
});
