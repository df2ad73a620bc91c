import {MatrixError} from '@chancery/protocol/errors';

export function createLockedError(): MatrixError {
    return new MatrixError(401, 'M_USER_LOCKED', 'The account is locked', {soft_logout: true});
}
