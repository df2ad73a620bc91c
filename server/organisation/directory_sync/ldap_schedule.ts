/**
 * Runs the check of a directory once per interval, in one process at a time.
 *
 * `directory_checks.due_ts` is the time of the next check. The process that finds it due moves it forward as a lease and renews that
 * while it works. If the process dies, the lease expires and another takes over.
 */
import {DirectoryCheckEntity} from '#database/entities/directory_sync';
import {startPeriodicTask} from '#utils/periodic_task';

import type {Database} from '#database/database';
import type {Logger} from 'pino';

const MAX_POLL_INTERVAL_MS = 5_000;
const LEASE_DURATION_MS = 60_000;
const LEASE_RENEWAL_INTERVAL_MS = 15_000;

const ACQUIRE_LEASE = `
    INSERT INTO directory_checks (issuer, due_ts) VALUES ($1, $3)
    ON CONFLICT (issuer) DO UPDATE SET due_ts = $3 WHERE directory_checks.due_ts <= $2
    RETURNING issuer
`;

type Dependencies = {database: Database; logger: Logger};
type DirectoryCheck = {issuer: string; intervalMs: number; run: () => Promise<void>};

export async function runCheckIfDue({database, logger}: Dependencies, {issuer, intervalMs, run}: DirectoryCheck): Promise<void> {
    const startTs = Date.now();
    if ((await database.query(ACQUIRE_LEASE, [issuer, startTs, startTs + LEASE_DURATION_MS])).length === 0) {
        return;
    }

    const setDueTs = async (dueTs: number) => {
        await database.manager.update(DirectoryCheckEntity, {issuer}, {dueTs});
    };
    const renewLease = () => setDueTs(Date.now() + LEASE_DURATION_MS);
    const renewal = startPeriodicTask({name: 'renewDirectoryCheckLease', intervalMs: LEASE_RENEWAL_INTERVAL_MS, run: renewLease}, logger);
    try {
        await run();
    } finally {
        await renewal[Symbol.asyncDispose]();
        await setDueTs(startTs + intervalMs);
    }
}

export function scheduleDirectoryCheck(dependencies: Dependencies, check: DirectoryCheck): AsyncDisposable {
    const intervalMs = Math.min(check.intervalMs, MAX_POLL_INTERVAL_MS);
    return startPeriodicTask({name: 'checkDirectory', intervalMs, run: () => runCheckIfDue(dependencies, check)}, dependencies.logger);
}
