/**
 * The `multipart/mixed` body of a federation media response: a JSON part, which has no fields yet, and a part that holds either
 * the file or a `Location` header. Both directions stream.
 */
import {randomBytes} from 'node:crypto';
import {text} from 'node:stream/consumers';
import {MIMEType} from 'node:util';

import {limitByteCount} from '#utils/byte_stream';

import type {ByteStream} from '#utils/byte_stream';

type MediaPart = {headers: Record<string, string>; content: ByteStream};
type MultipartBody = {contentType: string; byteCount: number; content: ByteStream};

const CRLF = '\r\n';
const MAX_METADATA_BYTES = 65_536;
const BOUNDARY_BYTES = 16;
const HEADER_PATTERN = /^([\w-]+):(.*)$/gm;

class DelimitedReader {
    readonly #source: AsyncIterator<Buffer>;

    /** A boundary starts with a line break, which may be omitted at the start of the body. */
    #pending: Buffer = Buffer.from(CRLF);

    constructor(source: AsyncIterable<Buffer>) {
        this.#source = source[Symbol.asyncIterator]();
    }

    /** Yields the bytes before the next `delimiter`, which is ASCII, and consumes the delimiter. */
    async* streamUntil(delimiter: string): AsyncGenerator<Buffer> {
        let delimiterIndex = this.#pending.indexOf(delimiter);
        while (delimiterIndex === -1) {
            // The last bytes are retained because they may be the start of the delimiter.
            yield this.#takeBytes(Math.max(this.#pending.length - delimiter.length, 0));

            const next = await this.#source.next();
            if (next.done) {
                throw new Error('The multipart body is truncated');
            }
            this.#pending = Buffer.concat([this.#pending, next.value]);
            delimiterIndex = this.#pending.indexOf(delimiter);
        }
        yield this.#takeBytes(delimiterIndex + delimiter.length).subarray(0, delimiterIndex);
    }

    readTextUntil(delimiter: string): Promise<string> {
        const createError = () => new Error(`The multipart metadata exceeds ${MAX_METADATA_BYTES} bytes`);
        return text(limitByteCount(this.streamUntil(delimiter), MAX_METADATA_BYTES, createError));
    }

    #takeBytes(byteCount: number): Buffer {
        const bytes = this.#pending.subarray(0, byteCount);
        this.#pending = this.#pending.subarray(byteCount);
        return bytes;
    }
}

function parseBoundary(contentType: string): string {
    const {essence, params} = new MIMEType(contentType);
    const boundary = params.get('boundary');
    if (essence !== 'multipart/mixed' || !boundary) {
        throw new Error(`Expected multipart/mixed with a boundary, got ${essence}`);
    }
    return boundary;
}

/** Reads up to the content of the second part. Header names are in lower case. The content throws if no boundary follows it. */
export async function decodeMultipart(contentType: string, body: AsyncIterable<Buffer>): Promise<MediaPart> {
    const delimiter = `${CRLF}--${parseBoundary(contentType)}`;
    const reader = new DelimitedReader(body);
    const skipToBoundary = () => reader.readTextUntil(delimiter);

    await skipToBoundary();
    const isClosingBoundary = (await reader.readTextUntil(CRLF)).startsWith('--');
    if (isClosingBoundary) {
        // Synapse 1.160 sends an empty file as a body without parts.
        return {headers: {}, content: []};
    }
    await skipToBoundary();

    const headerLines = (await reader.readTextUntil(CRLF + CRLF)).matchAll(HEADER_PATTERN);
    const headers = Object.fromEntries(headerLines.map(([, name = '', value = '']) => [name.toLowerCase(), value.trim()] as const));
    return {headers, content: reader.streamUntil(delimiter)};
}

export function encodeMultipart({headers, content}: MediaPart, contentByteCount: number): MultipartBody {
    const boundary = randomBytes(BOUNDARY_BYTES).toString('hex');
    const headerLines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
    const prefixLines = [`--${boundary}`, 'Content-Type: application/json', '', '{}', `--${boundary}`, ...headerLines, ''];
    const prefix = Buffer.from(prefixLines.join(CRLF) + CRLF);
    const suffix = Buffer.from(`${CRLF}--${boundary}--${CRLF}`);

    async function* streamBody(): AsyncGenerator<Buffer> {
        yield prefix;
        yield* content;
        yield suffix;
    }
    return {
        contentType: `multipart/mixed; boundary=${boundary}`,
        byteCount: prefix.length + contentByteCount + suffix.length,
        content: streamBody(),
    };
}
