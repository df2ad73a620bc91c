import type {Logger} from 'pino';

const POLL_INTERVAL_MS = 1_000;

type WorkerOptions = {
    logger: Logger;

    /** Returns the keys whose stored work is due. This finds retries, and the work of a process that has stopped. */
    listDueKeys: () => Promise<string[]>;

    /** Does one unit of work for `key`, and resolves to whether there may be more. */
    processNext: (key: string) => Promise<boolean>;
};

/** Drains durable queues in the background: serially for one key, and independently for different keys. */
export class KeyedWorker {
    readonly #options: WorkerOptions;
    readonly #activeRuns = new Map<string, Promise<void>>();
    readonly #wokenKeys = new Set<string>();
    #pollTimer?: NodeJS.Timeout;
    #activePoll?: Promise<void>;
    #isRunning = false;

    constructor(options: WorkerOptions) {
        this.#options = options;
    }

    start(): void {
        this.#isRunning = true;
        this.#activePoll = this.#poll();
    }

    /** Starts no further work, and resolves when the work in progress has finished. */
    async stop(): Promise<void> {
        this.#isRunning = false;
        await this.#activePoll;
        clearTimeout(this.#pollTimer);
        await Promise.all(this.#activeRuns.values());
    }

    wake(key: string): void {
        this.#wokenKeys.add(key);
        if (this.#isRunning && !this.#activeRuns.has(key)) {
            this.#activeRuns.set(key, this.#drain(key));
        }
    }

    async #drain(key: string): Promise<void> {
        try {
            while (this.#isRunning && this.#wokenKeys.delete(key)) {
                if (await this.#options.processNext(key)) {
                    this.#wokenKeys.add(key);
                }
            }
        } catch (error) {
            this.#options.logger.error({err: error, key}, 'A queue failed; the next poll retries');
        }
        this.#activeRuns.delete(key);
    }

    async #poll(): Promise<void> {
        try {
            (await this.#options.listDueKeys()).forEach((key) => this.wake(key));
        } catch (error) {
            this.#options.logger.warn({err: error}, 'Polling a queue failed');
        }
        this.#pollTimer = setTimeout(() => {
            this.#activePoll = this.#poll();
        }, POLL_INTERVAL_MS);
    }
}
