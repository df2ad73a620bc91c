import {createCipheriv, hash} from 'node:crypto';

import * as fc from 'fast-check';
import {decryptAttachment} from 'matrix-encrypt-attachment';
import {expect, test} from 'vitest';

import {fileCrypto} from '@platform/files/crypto.web';

import {buildUploadPatch} from './attachment_content';
import {createChunkBuffer} from './chunk_buffer';
import {createFileDecryptor, createFileEncryptor} from './file_cipher';

import type {Bytes} from '@typings/platform/file_storage';

const PROPERTY_OPTIONS = {seed: 8, numRuns: 50};
const piecesArbitrary = fc.array(fc.uint8Array({maxLength: 100, size: 'max'}));

/** Passes `pieces` through `transformChunk` in chunks of two blocks. */
async function transformPieces(pieces: Uint8Array[], transformChunk: (chunk: Bytes) => Promise<Bytes>): Promise<Buffer> {
    const outputChunks: Bytes[] = [];
    const {writeBytes, flushBytes} = createChunkBuffer(32, async (chunk) => {
        outputChunks.push(await transformChunk(chunk));
    });
    for (const piece of pieces) {
        await writeBytes(piece);
    }
    await flushBytes();
    return Buffer.concat(outputChunks);
}

test('matrix-encrypt-attachment decrypts what is encrypted in chunks', () => fc.assert(fc.asyncProperty(piecesArbitrary, async (pieces) => {
    const encryptor = createFileEncryptor(fileCrypto);

    const ciphertext = await transformPieces(pieces, encryptor.encryptChunk);

    const {file} = buildUploadPatch({url: 'mxc://example.test/a', mimeType: '', fileKey: encryptor.exportFileKey()}, undefined);
    expect(Buffer.from(await decryptAttachment(ciphertext, file))).toEqual(Buffer.concat(pieces));
}), PROPERTY_OPTIONS));

test("decrypts OpenSSL's ciphertext when the counter does not start at zero", async () => {
    const plaintext = Buffer.alloc(100, 'minutes');
    const key = Buffer.alloc(32, 0xfb);
    const iv = Buffer.from('010203040506070800000000fffffffe', 'hex');
    const ciphertext = createCipheriv('aes-256-ctr', key, iv).update(plaintext);
    const fileKey = {key: key.toString('base64url'), iv: iv.toString('base64'), sha256: hash('sha256', ciphertext, 'base64')};
    const decryptor = createFileDecryptor(fileCrypto, fileKey);

    expect(await transformPieces([ciphertext], decryptor.decryptChunk)).toEqual(plaintext);
    expect(decryptor.verifyHash).not.toThrow();
});
