import {MatrixError} from '@chancery/protocol/errors';

import type {Database} from '#database/database';
import type {Logger} from 'pino';

export async function assertHealthy({database, logger}: {database: Database; logger: Logger}): Promise<void> {
    try {
        await database.query('SELECT 1');
    } catch (error) {
        logger.warn({err: error}, 'The health check failed');
        throw new MatrixError(503, 'M_UNKNOWN', 'The database is unreachable');
    }
}
