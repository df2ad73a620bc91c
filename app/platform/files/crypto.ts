import {createCipheriv, createHash, randomBytes} from 'react-native-quick-crypto';

import type {FileCrypto} from '@typings/platform/files';

export const fileCrypto: FileCrypto = {
    createRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
    createSha256: () => createHash('sha256'),

    // CTR is a stream mode, so `update` returns every byte.
    applyAesCtr: (key, counter, bytes) => Promise.resolve(new Uint8Array(createCipheriv('aes-256-ctr', key, counter).update(bytes))),
};
