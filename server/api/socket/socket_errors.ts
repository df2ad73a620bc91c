import {MatrixError} from '@chancery/protocol/errors';

import type {SocketError} from '@chancery/protocol/socket_api';
import type {Logger} from 'pino';

export function toSocketError(error: unknown, logger: Logger): SocketError {
    if (error instanceof MatrixError) {
        return {...error.toBody(), status: error.status};
    }
    logger.error({err: error}, 'Socket request failed');
    return {status: 500, errcode: 'M_UNKNOWN', error: 'Internal server error'};
}
