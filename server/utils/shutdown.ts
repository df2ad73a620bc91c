/** Tells long polls and sockets that the server is stopping. Unlike an AbortSignal's, its listeners are added in constant time. */
export class Shutdown {
    readonly #listeners = new Set<() => void>();
    #hasStarted = false;

    get hasStarted(): boolean {
        return this.#hasStarted;
    }

    /** Returns a function that removes `listener`. */
    watch(listener: () => void): () => void {
        this.#listeners.add(listener);
        return () => this.#listeners.delete(listener);
    }

    start(): void {
        this.#hasStarted = true;
        for (const listener of this.#listeners) {
            listener();
        }
        this.#listeners.clear();
    }
}
