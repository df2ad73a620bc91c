import initialSchema from './001_initial_schema';
import readState from './002_read_state';
import drafts from './003_drafts';
import search from './004_search';
import files from './005_files';
import calls from './006_calls';
import notifications from './007_notifications';
import voiceDrafts from './008_voice_drafts';
import compaction from './009_compaction';
import accountDetails from './010_account_details';

import type {SqliteConnection} from '@typings/platform/sqlite';

/** Append only. `PRAGMA user_version` holds the number of migrations that a database has had. */
const MIGRATIONS = [initialSchema, readState, drafts, search, files, calls, notifications, voiceDrafts, compaction, accountDetails];

export async function applyMigrations(connection: SqliteConnection): Promise<void> {
    const [row] = await connection.executeQuery<{user_version: number}>('PRAGMA user_version', []);
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) {
        throw new Error(`Database schema version ${version} is newer than the supported version ${MIGRATIONS.length}`);
    }

    for (const [index, script] of MIGRATIONS.entries()) {
        if (index >= version) {
            await connection.executeScript(`BEGIN; ${script}; PRAGMA user_version = ${index + 1}; COMMIT`);
        }
    }
}
