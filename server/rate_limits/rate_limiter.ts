/**
 * Each limit has a counter in every process and a shared one in PostgreSQL.
 *
 * A request waits only for the local counter. Whenever a key has used another tenth of its limit, the process adds that
 * tenth to the shared counter in the background, and blocks the key locally if the total is past the limit. Ordinary use
 * therefore causes no statement, and a limit is exceeded by at most a tenth per process, plus the requests that arrive
 * during one statement. Limits on sign-in and mail allow no excess: each of their requests waits for the shared counter.
 */
import {hash} from 'node:crypto';

import {RateLimiterMemory, RateLimiterPostgres} from 'rate-limiter-flexible';

import {MatrixError} from '@chancery/protocol/errors';

import type {Database} from '#database/database';
import type {Metrics} from '#metrics/metrics';
import type {Settings} from '#settings/schema';
import type {Logger} from 'pino';
import type {RateLimiterRes} from 'rate-limiter-flexible';

/**
 * Points per window of `duration` seconds, for all processes together. Authenticated requests are counted per user, so
 * colleagues behind one address never share a limit. Limits that are counted per address are sized for a whole office.
 */
export const RATE_LIMITS = {

    // Per client address.
    anonymous: {points: 30_000, duration: 60},
    login: {points: 3_000, duration: 60},
    sso: {points: 6_000, duration: 60},
    rendezvous: {points: 500, duration: 300},
    federation: {points: 60_000, duration: 60},

    // Per user.
    read: {points: 3_000, duration: 10},
    sync: {points: 3_000, duration: 10},
    socket: {points: 300, duration: 60},
    send: {points: 1_000, duration: 10},
    write: {points: 1_000, duration: 10},
    search: {points: 200, duration: 10},
    historyScan: {points: 20, duration: 10},
    createRoom: {points: 300, duration: 60},
    guestInvite: {points: 100, duration: 3_600},
    profile: {points: 60, duration: 60},
    report: {points: 30, duration: 3_600},
    openId: {points: 60, duration: 60},
    crossSigning: {points: 120, duration: 60},
    upload: {points: 600, duration: 60},
    download: {points: 2_000, duration: 10},
    admin: {points: 2_000, duration: 10},

    // Wrong passwords: per account and client address, and per account.
    passwordFailure: {points: 10, duration: 300},
    accountPasswordFailure: {points: 100, duration: 300},

    // Mail: per recipient.
    codeRequest: {points: 10, duration: 3_600},
    invitationMail: {points: 20, duration: 3_600},
} as const;

export type RateLimitClass = keyof typeof RATE_LIMITS;

const EXACT_CLASSES = new Set<RateLimitClass>(['codeRequest', 'invitationMail', 'login']);
const REPORTS_PER_LIMIT = 10;

type RateLimiterDependencies = {database: Database; logger: Logger; metrics?: Metrics; settings: Settings};

function createLimit({database, settings}: RateLimiterDependencies, limitClass: RateLimitClass) {
    const {duration} = RATE_LIMITS[limitClass];
    const points = Math.ceil(RATE_LIMITS[limitClass].points * settings.rateLimitFactor);
    return {
        points,
        pointsPerReport: Math.ceil(points / REPORTS_PER_LIMIT),
        localCounter: new RateLimiterMemory({points, duration, keyPrefix: ''}),
        sharedCounter: new RateLimiterPostgres({
            points,
            duration,
            keyPrefix: limitClass,
            storeClient: database.dataSource,
            storeType: 'typeorm',
            tableName: 'rate_limits',
            tableCreated: true,
            clearExpiredByTimeout: false,
        }),
    };
}

type Limits = Record<RateLimitClass, ReturnType<typeof createLimit>>;

/** A key may hold whatever was typed as a username, which is sometimes a password. */
function hashKey(key: string): string {
    return hash('sha256', key, 'base64url');
}

export class RateLimiter {
    readonly #dependencies: RateLimiterDependencies;
    readonly #limits: Limits;

    constructor(dependencies: RateLimiterDependencies) {
        const limitClasses = Object.keys(RATE_LIMITS) as RateLimitClass[];
        this.#dependencies = dependencies;
        this.#limits = Object.fromEntries(limitClasses.map((limitClass) => [limitClass, createLimit(dependencies, limitClass)])) as Limits;
    }

    /** Counts one request of `key`, and rejects with 429 `M_LIMIT_EXCEEDED` past the limit. */
    async consume(limitClass: RateLimitClass, key: string): Promise<void> {
        const {localCounter, sharedCounter, pointsPerReport} = this.#limits[limitClass];
        const localCount = await localCounter.penalty(key);
        this.#assertWithinLimit(limitClass, localCount);

        if (EXACT_CLASSES.has(limitClass)) {
            this.#assertWithinLimit(limitClass, await sharedCounter.penalty(hashKey(key)));
        } else if (localCount.consumedPoints % pointsPerReport === 0) {
            void this.#reportPoints(limitClass, key);
        }
    }

    /**
     * Runs `attempt`, and counts it only if it resolves to undefined. The point is reserved beforehand in the shared counter,
     * so that concurrent attempts cannot exceed the limit.
     */
    async limitFailures<Result>(limitClass: RateLimitClass, key: string, attempt: () => Promise<Result>): Promise<Result> {
        const {sharedCounter} = this.#limits[limitClass];
        const sharedCount = await sharedCounter.penalty(hashKey(key));
        let hasFailed = false;
        try {
            this.#assertWithinLimit(limitClass, sharedCount);
            const result = await attempt();
            hasFailed = result === undefined;
            return result;
        } finally {
            if (!hasFailed) {
                await sharedCounter.reward(hashKey(key));
            }
        }
    }

    #assertWithinLimit(limitClass: RateLimitClass, {consumedPoints, msBeforeNext}: RateLimiterRes): void {
        if (consumedPoints > this.#limits[limitClass].points) {
            this.#dependencies.metrics?.rateLimitRefusals.inc({limit: limitClass});
            throw new MatrixError(429, 'M_LIMIT_EXCEEDED', 'Too many requests', {retry_after_ms: msBeforeNext});
        }
    }

    async #reportPoints(limitClass: RateLimitClass, key: string): Promise<void> {
        const {localCounter, sharedCounter, points, pointsPerReport} = this.#limits[limitClass];
        try {
            const {consumedPoints, msBeforeNext} = await sharedCounter.penalty(hashKey(key), pointsPerReport);

            // A duration of 0 would block the key for ever.
            if (consumedPoints > points && msBeforeNext > 0) {
                await localCounter.block(key, msBeforeNext / 1_000);
            }
        } catch (error) {
            this.#dependencies.logger.warn({err: error, limitClass}, 'Cannot update a shared rate limit counter');
        }
    }
}
