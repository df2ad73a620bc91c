import {MatrixError} from '@chancery/protocol/errors';
import {SignInErrcode} from '@chancery/protocol/sign_in_api';

// `cause` reaches the log and never the client.

export function createUnavailableError(providerId: string, cause: unknown): MatrixError {
    const error = new MatrixError(502, SignInErrcode.ProviderUnavailable, `The identity provider ${providerId} is not available`);
    return Object.assign(error, {cause});
}

export function createDeclinedError(providerId: string, cause: unknown): MatrixError {
    const error = new MatrixError(403, SignInErrcode.SsoCancelled, `The identity provider ${providerId} did not authenticate the user`);
    return Object.assign(error, {cause});
}
