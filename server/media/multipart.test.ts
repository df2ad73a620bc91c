import * as fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {splitIntoChunks} from '#utils/byte_stream';

import {decodeMultipart, encodeMultipart} from './multipart.ts';

const CONTENT_TYPE = 'multipart/mixed; boundary="xyz"';
const PREFIX = '--xyz\r\nContent-Type: application/json\r\n\r\n{}\r\n--xyz\r\nCONTENT-type:  text/plain\r\n\r\n';

async function decodeText(body: string, chunkBytes = 1_024, contentType = CONTENT_TYPE) {
    const {headers, content} = await decodeMultipart(contentType, splitIntoChunks([Buffer.from(body)], chunkBytes));
    return {headers, text: Buffer.concat(await Array.fromAsync(content)).toString()};
}

describe('decodeMultipart', () => {
    it('returns content that resembles the boundary, wherever the body is split', async () => {
        const textArbitrary = fc.string({unit: fc.constantFrom('\r\n', '\r', '--', '\r\n--xy', 'a', 'é')});

        await fc.assert(fc.asyncProperty(textArbitrary, fc.integer({min: 1, max: 40}), async (text, chunkBytes) => {
            expect(await decodeText(`${PREFIX}${text}\r\n--xyz--`, chunkBytes)).toEqual({headers: {'content-type': 'text/plain'}, text});
        }), {seed: 1});
    });

    it.each(['\r\n', 'preamble\r\n'])('skips the preamble %j', async (preamble) => {
        expect((await decodeText(`${preamble}${PREFIX}file\r\n--xyz--\r\n`)).text).toBe('file');
    });

    it('reads a body without parts as an empty file', async () => {
        expect(await decodeText('\r\n--xyz--\r\n')).toEqual({headers: {}, text: ''});
    });

    it.each([
        ['no closing boundary', `${PREFIX}file`, 'truncated'],
        ['one part', '--xyz\r\n\r\n{}\r\n--xyz--\r\n', 'truncated'],
        ['oversized metadata', `--xyz\r\n\r\n${' '.repeat(70_000)}`, 'exceeds'],
    ])('rejects a body with %s', async (_description, body, message) => {
        await expect(decodeText(body)).rejects.toThrow(message);
    });
});

describe('encodeMultipart', () => {
    it('produces a decodable body of the declared length', async () => {
        const encoded = encodeMultipart({headers: {'Content-Type': 'text/plain'}, content: [Buffer.from('file')]}, 4);
        const body = Buffer.concat(await Array.fromAsync(encoded.content)).toString();

        expect(body).toHaveLength(encoded.byteCount);
        expect(await decodeText(body, 1_024, encoded.contentType)).toEqual({headers: {'content-type': 'text/plain'}, text: 'file'});
    });
});
