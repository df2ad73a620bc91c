import {expect, it} from 'vitest';

import {BUDGET_BYTES, countResponseBytes, MemoryBudgets} from './memory_budgets.ts';

function createBudgetsWithLargeResponses(responseCount: number): MemoryBudgets {
    const budgets = new MemoryBudgets({rateLimitFactor: 1});
    Array.from({length: responseCount}, () => budgets.reserveMemory('alice', 0, () => countResponseBytes(10 * BUDGET_BYTES)));
    return budgets;
}

it('serves a user who has one unread response of any size', () => {
    expect(() => createBudgetsWithLargeResponses(1).assertWithinBudget('alice')).not.toThrow();
});

it('refuses a user who has two large unread responses', () => {
    expect(() => createBudgetsWithLargeResponses(2).assertWithinBudget('alice')).toThrow('Too many');
});

it('frees the input of a released reservation', () => {
    const budgets = createBudgetsWithLargeResponses(1);
    budgets.reserveMemory('alice', BUDGET_BYTES)();

    expect(() => budgets.assertWithinBudget('alice')).not.toThrow();
});
