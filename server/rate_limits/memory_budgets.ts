/**
 * Bounds the memory that one user, or one anonymous address, can occupy in this process. Rate limits cannot, because the client
 * decides how long a request lasts: it can park a long poll, send its body slowly, or leave the response unread.
 *
 * Input is reserved in advance. Output is measured when the budget is checked, because its size is known only once it is written.
 */
import {MatrixError} from '@chancery/protocol/errors';

import type {Settings} from '#settings/schema';

export const BUDGET_BYTES = 16 * 1024 * 1024;

/** Added to each reservation, so that the budget also bounds their number. */
export const RESERVATION_OVERHEAD_BYTES = 16 * 1024;

const RETRY_AFTER_MS = 1_000;

/** Returns the sum of `countResponseBytes` over the responses that the operating system has not accepted yet. */
type OutputMeter = () => number;

type Usage = {reservedBytes: number; outputMeters: Set<OutputMeter>};

/** A response counts as at most half of the budget, so that downloading one large response blocks none of the user's devices. */
export function countResponseBytes(unwrittenBytes: number): number {
    return Math.min(unwrittenBytes, BUDGET_BYTES / 2);
}

export class MemoryBudgets {
    readonly #budgetBytes: number;
    readonly #usages = new Map<string, Usage>();

    constructor({rateLimitFactor}: Pick<Settings, 'rateLimitFactor'>) {
        this.#budgetBytes = BUDGET_BYTES * Math.max(rateLimitFactor, 1);
    }

    /** Throws a 429 if `key` has exceeded its budget. */
    assertWithinBudget(key: string): void {
        const usage = this.#usages.get(key);
        let usedBytes = usage?.reservedBytes ?? 0;
        for (const measureOutput of usage?.outputMeters ?? []) {
            usedBytes += measureOutput();
        }
        if (usedBytes > this.#budgetBytes) {
            throw new MatrixError(429, 'M_LIMIT_EXCEEDED', 'Too many open requests or unread responses', {retry_after_ms: RETRY_AFTER_MS});
        }
    }

    /** Throws like `assertWithinBudget`. Returns the function that ends the reservation, which must be called exactly once. */
    reserveMemory(key: string, inputBytes: number, measureOutput?: OutputMeter): () => void {
        this.assertWithinBudget(key);
        const byteCount = inputBytes + RESERVATION_OVERHEAD_BYTES;
        const usage = this.#usages.get(key) ?? {reservedBytes: 0, outputMeters: new Set()};
        this.#usages.set(key, usage);
        usage.reservedBytes += byteCount;
        if (measureOutput) {
            usage.outputMeters.add(measureOutput);
        }

        return () => {
            usage.reservedBytes -= byteCount;
            if (usage.reservedBytes === 0) {
                this.#usages.delete(key);
            } else if (measureOutput) {
                usage.outputMeters.delete(measureOutput);
            }
        };
    }
}
