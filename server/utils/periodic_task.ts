import type {Logger} from 'pino';

type PeriodicTask = {
    name: string;
    intervalMs: number;
    run: () => Promise<void>;
};

/** Runs never overlap, and a failed run is logged. Disposal waits for the run in progress. */
export function startPeriodicTask({name, intervalMs, run}: PeriodicTask, logger: Logger): AsyncDisposable {
    let activeRun: Promise<void> | undefined;
    const timer = setInterval(() => {
        activeRun ??= run().
            catch((error: unknown) => logger.warn({err: error, task: name}, 'A periodic task failed')).
            finally(() => {
                activeRun = undefined;
            });
    }, intervalMs);

    return {
        async [Symbol.asyncDispose]() {
            clearInterval(timer);
            await activeRun;
        },
    };
}
