/**
 * Authenticates access tokens.
 *
 * Valid tokens are cached by their hash, so most requests cost one SHA-256 and no query. Whatever revokes a token or changes an
 * account's rights does so in a stream write that notifies `session`. Every process then drops the user's cache entries and
 * checks the user's open connections against the database. Entries also expire, so a manual change in SQL takes effect too.
 */
import {LRUCache} from 'lru-cache';

import {prepareStatement} from '#database/sql';
import {SetMultimap} from '#utils/set_multimap';
import {hashToken} from '#utils/tokens';
import {DEACTIVATED_FIELD} from '@chancery/protocol/account_api';
import {MatrixError} from '@chancery/protocol/errors';

import {createLockedError, IS_LOCKED_SQL} from './locking.ts';

import type {Database} from '#database/database';
import type {SqlExecutor} from '#database/sql';
import type {Settings} from '#settings/schema';
import type {Stream} from '#stream/stream';
import type {Session} from './session.ts';
import type {Logger} from 'pino';

const MAX_CACHED_SESSIONS = 100_000;
const CACHE_TTL_MS = 60_000;

const SELECT_SESSION = prepareStatement(`
    SELECT user_id AS "userId", device_id AS "deviceId", is_admin AS "isAdmin", issued_ts AS "issuedTs",
        CASE token_hash WHEN $1 THEN expires_ts ELSE previous_expires_ts END AS "expiresTs",
        ${IS_LOCKED_SQL} AS "isLocked", deactivated_ts IS NOT NULL AS "isDeactivated"
    FROM access_tokens JOIN users USING (user_id)
    WHERE token_hash = $1 OR previous_token_hash = $1
`);

const REVOKE_PREVIOUS_REFRESH_TOKEN = `
    UPDATE access_tokens SET previous_refresh_token_hash = NULL WHERE token_hash = $1 AND previous_refresh_token_hash IS NOT NULL
`;

type SessionRow = Omit<Session, 'tokenHash'> & {isDeactivated: boolean};

type RevocationWatcher = {
    session: Session;
    listener: (error: MatrixError) => void;
};

export function createDeactivatedError(): MatrixError {
    return new MatrixError(401, 'M_UNKNOWN_TOKEN', 'The account is deactivated', {soft_logout: false, [DEACTIVATED_FIELD]: true});
}

/** Bypasses the cache. Rejects with 401 `M_UNKNOWN_TOKEN`. */
export async function loadSession(executor: SqlExecutor, tokenHash: string): Promise<Session> {
    const [row] = await executor.query<SessionRow>(SELECT_SESSION, [tokenHash]);
    if (!row) {
        throw new MatrixError(401, 'M_UNKNOWN_TOKEN', 'The access token is not valid', {soft_logout: false});
    }

    const {isDeactivated, ...session} = row;
    if (isDeactivated) {
        throw createDeactivatedError();
    }
    return {...session, tokenHash};
}

export class Sessions {
    readonly #database: Database;
    readonly #logger: Logger;
    readonly #lifetimeMs: number;
    readonly #watchersByUser = new SetMultimap<string, RevocationWatcher>();
    readonly #tokenHashesByUser = new SetMultimap<string, string>();
    readonly #cache = new LRUCache<string, Session>({
        max: MAX_CACHED_SESSIONS,
        ttl: CACHE_TTL_MS,
        dispose: ({userId}, tokenHash) => this.#tokenHashesByUser.delete(userId, tokenHash),
    });

    #invalidationCount = 0;

    constructor({database, stream, logger, settings}: {database: Database; stream: Stream; logger: Logger; settings: Settings}) {
        this.#database = database;
        this.#logger = logger;
        this.#lifetimeMs = settings.sessionLifetimeMs;
        stream.subscribe({
            onUpdate: ({changes}) => changes.filter(({kind}) => kind === 'session').forEach(({key}) => this.#invalidateUser(key)),
            onReset: () => this.#invalidateAll(),
        });
    }

    /** Rejects with 401 `M_UNKNOWN_TOKEN` or `M_USER_LOCKED`. */
    authenticate(accessToken: string): Promise<Session> {
        return this.#getActiveSession(hashToken(accessToken));
    }

    /** Also accepts an expired token and the token of a locked account. */
    authenticateLogout(accessToken: string): Promise<Session> {
        return this.#getSession(hashToken(accessToken));
    }

    /** Rejects as `authenticate` does, except that the access token's own expiry is ignored. */
    async assertRefreshable(tokenHash: string): Promise<void> {
        this.#assertActive({...await loadSession(this.#database, tokenHash), expiresTs: null});
    }

    assertNotExpired(session: Session): void {
        if (this.#hasExpired(session)) {
            throw new MatrixError(401, 'M_UNKNOWN_TOKEN', 'The access token has expired', {soft_logout: true});
        }
    }

    /** No write announces an expiry, so this runs periodically. */
    async endExpiredConnections(): Promise<void> {
        const expiredWatchers = [...this.#watchersByUser.values()].filter(({session}) => this.#hasExpired(session));
        await Promise.all(expiredWatchers.map((watcher) => this.#checkWatcher(watcher)));
    }

    /**
     * Calls `listener` once, never synchronously, when a long-lived connection of `session` must end: with a 401 if the token was
     * revoked, or with a 503 if that could not be determined. Returns a function that stops watching.
     */
    watchRevocation(session: Session, listener: (error: MatrixError) => void): () => void {
        const watcher = {session, listener};
        this.#watchersByUser.add(session.userId, watcher);

        // The token may have been revoked since it was authenticated.
        void this.#checkWatcher(watcher);
        return () => this.#watchersByUser.delete(session.userId, watcher);
    }

    #invalidateUser(userId: string): void {
        this.#invalidationCount++;
        for (const tokenHash of this.#tokenHashesByUser.get(userId)) {
            this.#cache.delete(tokenHash);
        }
        for (const watcher of this.#watchersByUser.get(userId)) {
            void this.#checkWatcher(watcher);
        }
    }

    #invalidateAll(): void {
        this.#invalidationCount++;
        this.#cache.clear();
        for (const watcher of this.#watchersByUser.values()) {
            void this.#checkWatcher(watcher);
        }
    }

    #hasExpired({issuedTs, expiresTs}: Session): boolean {
        return Date.now() >= Math.min(issuedTs + this.#lifetimeMs, expiresTs ?? Infinity);
    }

    #assertActive(session: Session): void {
        if (session.isLocked) {
            throw createLockedError();
        }
        this.assertNotExpired(session);
    }

    async #getActiveSession(tokenHash: string): Promise<Session> {
        const session = await this.#getSession(tokenHash);
        this.#assertActive(session);
        return session;
    }

    async #getSession(tokenHash: string): Promise<Session> {
        return this.#cache.get(tokenHash) ?? this.#loadIntoCache(tokenHash);
    }

    async #loadIntoCache(tokenHash: string): Promise<Session> {
        const invalidationCount = this.#invalidationCount;
        const session = await loadSession(this.#database, tokenHash);
        if (session.expiresTs !== null) {
            await this.#database.query(REVOKE_PREVIOUS_REFRESH_TOKEN, [tokenHash]);
        }

        // A row that was read while an invalidation arrived may already be stale, so it is not cached.
        if (invalidationCount === this.#invalidationCount) {
            this.#cache.set(tokenHash, session);
            this.#tokenHashesByUser.add(session.userId, tokenHash);
        }
        return session;
    }

    async #checkWatcher(watcher: RevocationWatcher): Promise<void> {
        try {
            await this.#getActiveSession(watcher.session.tokenHash);
        } catch (error) {
            if (!this.#watchersByUser.delete(watcher.session.userId, watcher)) {
                return;
            }
            if (error instanceof MatrixError) {
                watcher.listener(error);
                return;
            }
            this.#logger.warn({err: error}, 'Cannot check the access token of an open connection');
            watcher.listener(new MatrixError(503, 'M_UNKNOWN', 'Cannot check the access token'));
        }
    }
}
