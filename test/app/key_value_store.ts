import type {KeyValueStore} from '@typings/platform/key_value_store';

type MemoryStore = KeyValueStore & {items: Map<string, string>};

export function createMemoryStore(): MemoryStore {
    const items = new Map<string, string>();
    return {
        items,
        getItem: async (key) => items.get(key) ?? null,
        setItem: async (key, value) => {
            items.set(key, value);
        },
        removeItem: async (key) => {
            items.delete(key);
        },
    };
}
