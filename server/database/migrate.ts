import {MigrationExecutor} from 'typeorm';

import {StartupError} from '#utils/startup_error';

import type {Logger} from 'pino';
import type {DataSource, EntityManager} from 'typeorm';

async function assertSchemaIsKnown(dataSource: DataSource, executor: MigrationExecutor): Promise<void> {
    const knownNames = new Set(dataSource.migrations.map((migration) => migration.name ?? migration.constructor.name));
    const unknownMigration = (await executor.getExecutedMigrations()).find(({name}) => !knownNames.has(name));
    if (unknownMigration) {
        throw new StartupError(
            `The database was migrated by a newer version of Chancery (migration ${unknownMigration.name}). Upgrade this server.`,
        );
    }
}

async function assertCanCreateTables(manager: EntityManager): Promise<void> {
    const [deniedRole] = await manager.query<Array<{name: string}>>(
        "SELECT current_user AS name WHERE has_schema_privilege(current_schema(), 'CREATE') IS NOT TRUE",
    );
    if (deniedRole) {
        throw new StartupError(`The PostgreSQL role "${deniedRole.name}" cannot create tables. Make it the owner of the database.`);
    }
}

/** `SQL_ASCII` stores bytes unchanged. Any other encoding would refuse some of the text that users send. */
async function assertCanStoreUnicode(manager: EntityManager): Promise<void> {
    const [{encoding}] = await manager.query<[{encoding: string}]>("SELECT current_setting('server_encoding') AS encoding");
    if (encoding !== 'UTF8' && encoding !== 'SQL_ASCII') {
        throw new StartupError(`The database encoding is ${encoding}. Create it with "createdb --encoding=UTF8 --template=template0".`);
    }
}

/** Runs all pending migrations in one transaction. An advisory lock serialises processes that start together. */
export async function migrateDatabase(dataSource: DataSource, logger: Logger): Promise<void> {
    const migrations = await dataSource.transaction(async (manager) => {
        await manager.query('SET LOCAL lock_timeout = 0');
        await manager.query("SELECT pg_advisory_xact_lock(hashtext('chancery.migrations'))");

        const executor = new MigrationExecutor(dataSource, manager.queryRunner);
        await assertCanCreateTables(manager);
        await assertCanStoreUnicode(manager);
        await assertSchemaIsKnown(dataSource, executor);
        return executor.executePendingMigrations();
    });
    if (migrations.length > 0) {
        logger.info({migrations: migrations.map(({name}) => name)}, 'Migrated the database');
    }
}
