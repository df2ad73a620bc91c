import {IsNull} from 'typeorm';

import {UserEntity} from '#database/entities/accounts';
import {MatrixError} from '@chancery/protocol/errors';

import type {Stream} from '#stream/stream';

export function createLockedError(): MatrixError {
    return new MatrixError(401, 'M_USER_LOCKED', 'The account is locked', {soft_logout: true});
}

/** A lock refuses logins and requests at once. It keeps devices and tokens, so that unlocking restores everything. */
export function setUserLocked({stream}: {stream: Stream}, userId: string, isLocked: boolean): Promise<void> {
    return stream.write(async (transaction) => {
        const lockedTs = isLocked ? Date.now() : null;
        const {affected} = await transaction.manager.update(UserEntity, {userId, deactivatedTs: IsNull()}, {lockedTs});
        if (affected !== 1) {
            throw new MatrixError(404, 'M_NOT_FOUND', `There is no active account ${userId}`);
        }
        transaction.notify('session', userId);
    });
}
