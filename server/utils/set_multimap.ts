/** Maps a key to a set of values. A key is removed with its last value. */
export class SetMultimap<Key, Value> {
    readonly #sets = new Map<Key, Set<Value>>();

    get(key: Key): ReadonlySet<Value> {
        return this.#sets.get(key) ?? new Set();
    }

    values(): Iterable<Value> {
        return this.#sets.values().flatMap((values) => values);
    }

    add(key: Key, value: Value): void {
        this.#sets.set(key, (this.#sets.get(key) ?? new Set<Value>()).add(value));
    }

    /** Returns whether `value` was present. */
    delete(key: Key, value: Value): boolean {
        const values = this.#sets.get(key);
        const wasPresent = values?.delete(value) ?? false;
        if (values?.size === 0) {
            this.#sets.delete(key);
        }
        return wasPresent;
    }
}
