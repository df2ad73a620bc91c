import {MatrixError} from '@chancery/protocol/errors';

import type {Database} from '#database/database';
import type {Shutdown} from './shutdown.ts';
import type {Logger} from 'pino';

export async function assertHealthy({database, logger, shutdown}: {database: Database; logger: Logger; shutdown: Shutdown}): Promise<void> {
    if (shutdown.hasStarted) {
        throw new MatrixError(503, 'M_UNKNOWN', 'The server is stopping');
    }
    try {
        await database.query('SELECT 1');
    } catch (error) {
        logger.warn({err: error}, 'The health check failed');
        throw new MatrixError(503, 'M_UNKNOWN', 'The database is unreachable');
    }
}
