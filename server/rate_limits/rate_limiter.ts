import {RateLimiterMemory, RateLimiterRes} from 'rate-limiter-flexible';

import {MatrixError} from '@chancery/protocol/errors';

/**
 * Points per window of `duration` seconds, counted in each process. Authenticated requests are counted per user, so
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

export class RateLimiter {
    readonly #limiters: Record<RateLimitClass, RateLimiterMemory>;

    constructor(factor: number) {
        const entries = Object.entries(RATE_LIMITS).map(([limitClass, {points, duration}]) => (
            [limitClass, new RateLimiterMemory({points: Math.ceil(points * factor), duration, keyPrefix: ''})]
        ));
        this.#limiters = Object.fromEntries(entries) as Record<RateLimitClass, RateLimiterMemory>;
    }

    /** Counts one request of `key`, and rejects with 429 `M_LIMIT_EXCEEDED` past the limit. */
    async consume(limitClass: RateLimitClass, key: string): Promise<void> {
        try {
            await this.#limiters[limitClass].consume(key);
        } catch (error) {
            if (error instanceof RateLimiterRes) {
                throw new MatrixError(429, 'M_LIMIT_EXCEEDED', 'Too many requests', {retry_after_ms: error.msBeforeNext});
            }
            throw error;
        }
    }

    /**
     * Runs `attempt`, and counts it only if it resolves to undefined. The point is reserved beforehand, so that concurrent
     * attempts cannot exceed the limit.
     */
    async limitFailures<Result>(limitClass: RateLimitClass, key: string, attempt: () => Promise<Result>): Promise<Result> {
        let hasFailed = false;
        try {
            await this.consume(limitClass, key);
            const result = await attempt();
            hasFailed = result === undefined;
            return result;
        } finally {
            if (!hasFailed) {
                await this.#limiters[limitClass].reward(key);
            }
        }
    }
}
