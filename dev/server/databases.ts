import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';

import pg from 'pg';

import {describeConnectionError} from '@chancery/server/database/connection_errors';
import {StartupError} from '@chancery/server/utils/startup_error';

// Linux packages use the first directory; Homebrew, Postgres.app and source builds use the second.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const SOCKET_FILE_NAME = '.s.PGSQL.5432';
const INSUFFICIENT_PRIVILEGE = '42501';

/** Returns `DATABASE_URL`, or the local server. A stock server needs no password on its Unix socket, unlike on TCP. */
export function resolveBaseDatabaseUrl(): string {
    if (process.env.DATABASE_URL) {
        return process.env.DATABASE_URL;
    }

    const host = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/${SOCKET_FILE_NAME}`)) ?? 'localhost';
    return `postgresql://${encodeURIComponent(userInfo().username)}@${encodeURIComponent(host)}/postgres`;
}

export function buildDatabaseUrl(name: string): string {
    const url = new URL(resolveBaseDatabaseUrl());
    url.pathname = `/${name}`;
    return url.href;
}

async function queryBaseDatabase(sql: string, parameters?: string[]): Promise<pg.QueryResult> {
    const client = new pg.Client({connectionString: resolveBaseDatabaseUrl(), connectionTimeoutMillis: 30_000});
    await client.connect().catch((error: unknown) => {
        throw new StartupError(describeConnectionError(error), {cause: error});
    });
    try {
        return await client.query(sql, parameters);
    } catch (error) {
        if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
            const command = `sudo -u postgres psql -c 'ALTER ROLE "${client.user}" CREATEDB'`;
            throw new StartupError(`The PostgreSQL role "${client.user}" cannot create databases. Run: ${command}`, {cause: error});
        }
        throw error;
    } finally {
        await client.end();
    }
}

/** Creates the database unless it exists, and returns its URL. */
export async function createDatabase(name: string): Promise<string> {
    const {rowCount} = await queryBaseDatabase('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
        await queryBaseDatabase(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
    }
    return buildDatabaseUrl(name);
}

export async function listDatabases(namePrefix: string): Promise<string[]> {
    const {rows} = await queryBaseDatabase('SELECT datname FROM pg_database WHERE starts_with(datname, $1)', [namePrefix]);
    return rows.map(({datname}: {datname: string}) => datname);
}

/** A role that is not a superuser cannot end an autovacuum worker, so `DROP DATABASE ... WITH (FORCE)` could fail. */
async function terminateOwnSessions(name: string): Promise<void> {
    await queryBaseDatabase('SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user', [name]);
}

export async function renameDatabase(name: string, newName: string): Promise<void> {
    await terminateOwnSessions(name);
    await queryBaseDatabase(`ALTER DATABASE ${pg.escapeIdentifier(name)} RENAME TO ${pg.escapeIdentifier(newName)}`);
}

export async function dropDatabase(name: string): Promise<void> {
    await terminateOwnSessions(name);
    await queryBaseDatabase(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)}`);
}
