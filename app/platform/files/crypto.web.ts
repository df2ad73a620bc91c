import {sha256} from 'js-sha256';

import type {FileCrypto} from '@typings/platform/files';

export const fileCrypto: FileCrypto = {
    createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),

    // WebCrypto cannot hash incrementally.
    createSha256: () => {
        const hash = sha256.create();
        return {update: (bytes) => hash.update(bytes), digest: () => new Uint8Array(hash.arrayBuffer())};
    },
    applyAesCtr: async (key, counter, bytes) => {
        const cryptoKey = await crypto.subtle.importKey('raw', key, 'AES-CTR', false, ['encrypt']);
        return new Uint8Array(await crypto.subtle.encrypt({name: 'AES-CTR', counter, length: 64}, cryptoKey, bytes));
    },
};
