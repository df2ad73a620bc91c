/**
 * Detects a database that was restored from a dump. `server_identity` records its own OID: pg_restore creates the table under a
 * new OID but copies the recorded one. pg_upgrade, failover and physical restores keep OIDs, and so are not detected.
 * New clusters assign the same OIDs, so neither is the second of two successive restores into new clusters.
 */
import {StartupError} from '#utils/startup_error';

import type {SqlExecutor} from '#database/sql';

const COMPARE_MARKER = `
    UPDATE server_identity SET table_oid = coalesce(table_oid, tableoid::bigint) RETURNING table_oid <> tableoid::bigint AS "isRestored"
`;

/** Sets the marker at the first start. */
export async function assertRestoreIsFinished(database: SqlExecutor): Promise<void> {
    const [marker] = await database.query<{isRestored: boolean}>(COMPARE_MARKER);
    if (marker?.isRestored) {
        throw new StartupError('The database was restored from a backup. Run "npm run admin -- finish-restore" first: see docs/backup.md.');
    }
}

export async function markRestoreAsFinished(transaction: SqlExecutor): Promise<void> {
    await transaction.query('UPDATE server_identity SET table_oid = tableoid::bigint');
}
