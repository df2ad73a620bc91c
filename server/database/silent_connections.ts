/**
 * A connection can fall silent without closing, as after a failover or when a firewall drops its state. TCP then waits for
 * many minutes, during which the locks of its transaction block the writes of every process. So both ends have a timeout.
 */
import type {Socket} from 'node:net';
import type {Pool, PoolClient, PoolConfig} from 'pg';

function getSocket(client: PoolClient): Socket {
    return client.connection.stream as Socket;
}

/**
 * An idle transaction ends first, so that a statement that waits for its locks does not time out too. A backend that waits for
 * a lock does not detect a closed connection, so without `lock_timeout` such backends would accumulate up to `max_connections`.
 */
export function buildSessionTimeouts(timeoutMs: number): PoolConfig {
    return {idle_in_transaction_session_timeout: timeoutMs / 2, lock_timeout: timeoutMs};
}

/**
 * Destroys a connection that is checked out of `pool` and has no traffic for `timeoutMs`, which rejects its statements.
 * pg's own `query_timeout` would return that connection to the pool. Whoever keeps a connection must use it periodically.
 */
export function destroySilentConnections(pool: Pool, timeoutMs: number): void {
    function destroySocket(this: Socket): void {
        this.destroy(new Error(`The database connection was silent for ${timeoutMs} ms`));
    }

    pool.on('acquire', (client) => getSocket(client).setTimeout(timeoutMs, destroySocket));
    pool.on('release', (_error, client) => getSocket(client).setTimeout(0, destroySocket));
}
