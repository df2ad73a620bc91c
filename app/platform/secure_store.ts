import {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync} from 'expo-secure-store';

import type {KeyValueStore} from '@typings/platform/key_value_store';

// Items are readable while the screen is locked, and no backup moves them to another device.
const KEYCHAIN_OPTIONS = {keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

export const secureStore: KeyValueStore = {
    getItem: (key) => getItemAsync(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => setItemAsync(key, value, KEYCHAIN_OPTIONS),
    removeItem: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
