import {LessThan} from 'typeorm';

import {startPeriodicTask} from '#utils/periodic_task';

import {AuthChallengeEntity, OpenIdTokenEntity} from './entities/accounts.ts';
import {ReceivedToDeviceEduEntity} from './entities/federated_devices.ts';
import {OneTimeKeyEntity, ToDeviceTransactionEntity} from './entities/keys.ts';
import {MediaReservationEntity} from './entities/media.ts';
import {RateLimitEntity} from './entities/rate_limits.ts';
import {EXPIRING_SIGN_IN_ENTITIES} from './entities/sign_in.ts';

import type {Database} from './database.ts';
import type {Logger} from 'pino';

const HOUR_MS = 3_600_000;

/** For this long, a repeated key upload or to-device request is recognised as a retry. */
const RETRY_WINDOW_MS = 30 * 24 * HOUR_MS;

export async function deleteExpiredRows({manager}: Database, now: number): Promise<void> {
    for (const entity of [AuthChallengeEntity, OpenIdTokenEntity, MediaReservationEntity, ...EXPIRING_SIGN_IN_ENTITIES]) {
        await manager.delete(entity, {expiresTs: LessThan(now)});
    }
    await manager.delete(RateLimitEntity, {expire: LessThan(now)});
    await manager.delete(OneTimeKeyEntity, {claimedTs: LessThan(now - RETRY_WINDOW_MS)});
    await manager.delete(ReceivedToDeviceEduEntity, {createdTs: LessThan(now - RETRY_WINDOW_MS)});
    await manager.delete(ToDeviceTransactionEntity, {createdTs: LessThan(now - RETRY_WINDOW_MS)});
}

export function scheduleExpiredRowDeletion({database, logger}: {database: Database; logger: Logger}): AsyncDisposable {
    return startPeriodicTask({name: 'deleteExpiredRows', intervalMs: HOUR_MS, run: () => deleteExpiredRows(database, Date.now())}, logger);
}
