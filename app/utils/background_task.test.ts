import {afterEach, beforeEach, expect, it, vi} from 'vitest';

import {BackgroundTask} from './background_task';

beforeEach(() => {
    vi.useFakeTimers({now: 0});
});
afterEach(() => {
    vi.useRealTimers();
});

async function startFailingTask() {
    const runTimesInSeconds: number[] = [];
    const abortController = new AbortController();
    const task = new BackgroundTask(abortController.signal, async () => {
        runTimesInSeconds.push(Date.now() / 1000);
        throw new Error('Network request failed');
    }, vi.fn());
    task.requestRun();
    await vi.advanceTimersByTimeAsync(1000);
    return {task, abortController, runTimesInSeconds};
}

it('doubles the retry delay from 2 s up to 60 s', async () => {
    const {runTimesInSeconds} = await startFailingTask();

    await vi.advanceTimersByTimeAsync(200_000);

    expect(runTimesInSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

it('keeps the back-off on requestRun', async () => {
    const {task, runTimesInSeconds} = await startFailingTask();

    task.requestRun();

    expect(runTimesInSeconds).toEqual([0]);
});

it('cancels the back-off on requestImmediateRun', async () => {
    const {task, runTimesInSeconds} = await startFailingTask();

    task.requestImmediateRun();

    expect(runTimesInSeconds).toEqual([0, 1]);
});

it('does not run after its signal aborts', async () => {
    const {task, abortController, runTimesInSeconds} = await startFailingTask();

    abortController.abort();
    task.requestImmediateRun();
    await vi.advanceTimersByTimeAsync(200_000);

    expect(runTimesInSeconds).toEqual([0]);
});

it('coalesces the requests made during a run into one more run', async () => {
    const operation = vi.fn().mockResolvedValue(undefined);
    const task = new BackgroundTask(new AbortController().signal, operation, vi.fn());

    task.requestRun();
    task.requestRun();
    task.requestRun();
    await vi.runAllTimersAsync();

    expect(operation).toHaveBeenCalledTimes(2);
});
