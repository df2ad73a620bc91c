// Matrix's encrypted attachments, version 2: AES-256-CTR under a key that is used once, and a SHA-256 hash of the
// ciphertext. Files pass through in chunks, so memory does not grow with their size.

import {fromByteArray, toByteArray} from 'base64-js';

import {AppError} from '@utils/errors';

import type {FileKey} from '@files/types';
import type {Bytes} from '@typings/platform/file_storage';
import type {FileCrypto} from '@typings/platform/files';

/** A multiple of the block size. Only the last chunk of a file may be shorter. */
export const CHUNK_BYTES = 1024 * 1024;

const KEY_BYTES = 32;
const BLOCK_BYTES = 16;

/** A counter block is a random nonce followed by a 64-bit block index. */
const NONCE_BYTES = 8;

function encodeBase64(bytes: Uint8Array): string {
    return fromByteArray(bytes).replaceAll('=', '');
}

/** Accepts both alphabets, with or without padding. */
function decodeBase64(text: string): Bytes {
    const digits = text.replaceAll('=', '');
    return new Uint8Array(toByteArray(digits.padEnd(Math.ceil(digits.length / 4) * 4, '=')));
}

function createChunkCipher(crypto: FileCrypto, key: Bytes, iv: Bytes): (chunk: Bytes) => Promise<Bytes> {
    let offset = 0;
    return (chunk) => {
        const counter = iv.slice();
        const view = new DataView(counter.buffer);
        view.setBigUint64(NONCE_BYTES, view.getBigUint64(NONCE_BYTES) + BigInt(offset / BLOCK_BYTES));
        offset += chunk.length;
        return crypto.applyAesCtr(key, counter, chunk);
    };
}

export function createFileEncryptor(crypto: FileCrypto) {
    const key = crypto.createRandomBytes(KEY_BYTES);
    const iv = new Uint8Array(BLOCK_BYTES);
    iv.set(crypto.createRandomBytes(NONCE_BYTES));
    const applyCipher = createChunkCipher(crypto, key, iv);
    const hash = crypto.createSha256();

    return {
        encryptChunk: async (plaintext: Bytes): Promise<Bytes> => {
            const ciphertext = await applyCipher(plaintext);
            hash.update(ciphertext);
            return ciphertext;
        },
        exportFileKey: (): FileKey => ({
            key: encodeBase64(key).replaceAll('+', '-').replaceAll('/', '_'),
            iv: encodeBase64(iv),
            sha256: encodeBase64(hash.digest()),
        }),
    };
}

/** The plaintext must not be used before `verifyHash` has returned. */
export function createFileDecryptor(crypto: FileCrypto, {key, iv, sha256}: FileKey) {
    const applyCipher = createChunkCipher(crypto, decodeBase64(key), decodeBase64(iv));
    const hash = crypto.createSha256();

    return {
        decryptChunk: (ciphertext: Bytes): Promise<Bytes> => {
            hash.update(ciphertext);
            return applyCipher(ciphertext);
        },
        verifyHash: (): void => {
            const actualHash = encodeBase64(hash.digest());
            if (actualHash !== encodeBase64(decodeBase64(sha256))) {
                throw new AppError('file_corrupted', `Expected the ciphertext to have SHA-256 ${sha256}, not ${actualHash}`);
            }
        },
    };
}
