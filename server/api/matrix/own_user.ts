import {MatrixError} from '@chancery/protocol/errors';

import type {Session} from '#accounts/session';

/** For endpoints whose path names a user, although only that user may call them. */
export function assertOwnUser(session: Session, userId: string): void {
    if (userId !== session.userId) {
        throw new MatrixError(403, 'M_FORBIDDEN', `The access token does not belong to ${userId}`);
    }
}
