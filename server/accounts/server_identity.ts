import {ServerIdentityEntity} from '#database/entities/accounts';
import {StartupError} from '#utils/startup_error';

import type {Database} from '#database/database';

const ROW_ID = 1;

/** Records `serverName` at the first start. Stored user IDs and signed events contain it, so a later change is refused. */
export async function pinServerName({manager}: Database, serverName: string): Promise<void> {
    await manager.createQueryBuilder().insert().into(ServerIdentityEntity).values({id: ROW_ID, serverName}).orIgnore().execute();

    const identity = await manager.findOneByOrFail(ServerIdentityEntity, {id: ROW_ID});
    if (identity.serverName !== serverName) {
        throw new StartupError(
            `CHANCERY_SERVER_NAME is "${serverName}", but the database belongs to "${identity.serverName}". ` +
            'Restore the name, or use a new database.',
        );
    }
}
