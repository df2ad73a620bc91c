/** The interface of both the secure store and the settings storage. Keys match `[A-Za-z0-9._-]+`. */
export type KeyValueStore = {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;

    /** Resolves if `key` does not exist. */
    removeItem: (key: string) => Promise<void>;
};
