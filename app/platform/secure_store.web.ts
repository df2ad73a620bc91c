import {createStore, del, get, set} from 'idb-keyval';

import type {KeyValueStore} from '@typings/platform/key_value_store';

/** Each value has its own non-extractable key, so a write is atomic and removing the last item leaves no key behind. */
type EncryptedItem = {
    encryptionKey: CryptoKey;
    iv: Uint8Array<ArrayBuffer>;
    ciphertext: ArrayBuffer;
};

const ALGORITHM = 'AES-GCM';
const IV_BYTES = 12;

const objectStore = createStore('chancery_secure_store', 'items');

export const secureStore: KeyValueStore = {
    async getItem(key) {
        const item = await get<EncryptedItem>(key, objectStore);
        if (!item) {
            return null;
        }
        const plaintext = await crypto.subtle.decrypt({name: ALGORITHM, iv: item.iv}, item.encryptionKey, item.ciphertext);
        return new TextDecoder().decode(plaintext);
    },
    async setItem(key, value) {
        const encryptionKey = await crypto.subtle.generateKey({name: ALGORITHM, length: 256}, false, ['encrypt', 'decrypt']);
        const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
        const ciphertext = await crypto.subtle.encrypt({name: ALGORITHM, iv}, encryptionKey, new TextEncoder().encode(value));
        await set(key, {encryptionKey, iv, ciphertext} satisfies EncryptedItem, objectStore);
    },
    removeItem: (key) => del(key, objectStore),
};
