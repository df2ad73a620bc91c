const HANDLER_TIMEOUT_MS = 2_000;

/** Tells long polls and sockets that the server is stopping. Unlike an AbortSignal's, its listeners are added in constant time. */
export class Shutdown {
    readonly #listeners = new Set<() => void>();
    #hasStarted = false;
    #activeHandlerCount = 0;
    #onHandlersFinished: (() => void) | undefined;

    get hasStarted(): boolean {
        return this.#hasStarted;
    }

    /** Returns a function that removes `listener`. */
    watch(listener: () => void): () => void {
        this.#listeners.add(listener);
        return () => this.#listeners.delete(listener);
    }

    async runHandler<Result>(handler: () => Result | Promise<Result>): Promise<Result> {
        this.#activeHandlerCount++;
        try {
            return await handler();
        } finally {
            if (--this.#activeHandlerCount === 0) {
                this.#onHandlersFinished?.();
            }
        }
    }

    /** A handler continues after its client has disconnected, so closed connections do not mean that the services are unused. */
    async waitForHandlers(): Promise<void> {
        if (this.#activeHandlerCount > 0) {
            const {promise, resolve} = Promise.withResolvers<void>();
            const timer = setTimeout(resolve, HANDLER_TIMEOUT_MS);
            this.#onHandlersFinished = resolve;
            await promise;
            clearTimeout(timer);
        }
    }

    start(): void {
        this.#hasStarted = true;
        for (const listener of this.#listeners) {
            listener();
        }
        this.#listeners.clear();
    }
}
