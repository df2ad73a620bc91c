import {DOMParser} from '@xmldom/xmldom';
import {AwsV4Signer} from 'aws4fetch';
import {Agent, request, RetryAgent} from 'undici';

import {splitIntoChunks} from '#utils/byte_stream';

import type {ByteStream} from '#utils/byte_stream';
import type {ByteRange, MediaStore} from './media_store.ts';
import type {Dispatcher} from 'undici';

export type S3Bucket = {bucketUrl: string; region: string; accessKeyId: string; secretAccessKey: string};
type RequestContent = {headers?: Record<string, string>; body?: Buffer | string};

/** The smallest part that S3 accepts. Each upload holds one part in memory. */
const PART_BYTES = 5 * 1024 * 1024;
const MAX_RETRIES = 3;
const MAX_ERROR_LENGTH = 500;

function readElementTexts(xml: string, tagName: string): string[] {
    const elements = new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName(tagName);
    return Array.from(elements, ({textContent}) => textContent ?? '');
}

/** S3 can report a failure in the body of a 200 response, which then lacks the expected element. */
function readRequiredText(xml: string, tagName: string): string {
    const [text] = readElementTexts(xml, tagName);
    if (!text) {
        throw new Error(`The S3 response has no ${tagName}: ${xml.slice(0, MAX_ERROR_LENGTH)}`);
    }
    return text;
}

function buildUploadPath(blobId: string, uploadId: string): string {
    return `/${blobId}?uploadId=${encodeURIComponent(uploadId)}`;
}

function formatPartList(etags: string[]): string {
    const parts = etags.map((etag, index) => `<Part><PartNumber>${index + 1}</PartNumber><ETag>${etag}</ETag></Part>`);
    return `<CompleteMultipartUpload xmlns="http://s3.amazonaws.com/doc/2006-03-01/">${parts.join('')}</CompleteMultipartUpload>`;
}

/** One object per blob. Requests go through undici rather than `fetch`, which copies every part. */
export class S3MediaStore implements MediaStore {
    readonly #bucketUrl: string;
    readonly #credentials: Omit<S3Bucket, 'bucketUrl'>;
    readonly #dispatcher = new RetryAgent(new Agent(), {maxRetries: MAX_RETRIES});

    constructor({bucketUrl, ...credentials}: S3Bucket) {
        this.#bucketUrl = bucketUrl;
        this.#credentials = credentials;
    }

    /** Rejects unless the bucket exists and accepts the credentials. */
    async checkAccess(): Promise<void> {
        await this.#sendRequest('HEAD', '');
    }

    /** The length is not known in advance, so a multipart upload starts only once the first part is full. */
    async writeBlob(blobId: string, content: ByteStream): Promise<void> {
        let uploadPath: string | undefined;
        let smallObject = Buffer.alloc(0);
        const etags: string[] = [];
        for await (const part of splitIntoChunks(content, PART_BYTES)) {
            if (uploadPath || part.length === PART_BYTES) {
                uploadPath ??= await this.#startUpload(blobId);
                etags.push((await this.#sendRequest('PUT', `${uploadPath}&partNumber=${etags.length + 1}`, part)).etag);
            } else {
                smallObject = Buffer.from(part);
            }
        }

        if (uploadPath) {
            readRequiredText((await this.#sendRequest('POST', uploadPath, formatPartList(etags))).xml, 'ETag');
        } else {
            await this.#sendRequest('PUT', `/${blobId}`, smallObject);
        }
    }

    async* readBlob(blobId: string, {start, end}: ByteRange): AsyncGenerator<Buffer> {
        const {body} = await this.#openResponse('GET', `/${blobId}`, {headers: {range: `bytes=${start}-${end}`}});
        yield* body as AsyncIterable<Buffer>;
    }

    async deleteBlob(blobId: string): Promise<void> {
        const {xml} = await this.#sendRequest('GET', `?uploads&prefix=${blobId}`);
        for (const uploadId of readElementTexts(xml, 'UploadId')) {
            await this.#sendRequest('DELETE', buildUploadPath(blobId, uploadId));
        }
        await this.#sendRequest('DELETE', `/${blobId}`);
    }

    async #startUpload(blobId: string): Promise<string> {
        const {xml} = await this.#sendRequest('POST', `/${blobId}?uploads`);
        return buildUploadPath(blobId, readRequiredText(xml, 'UploadId'));
    }

    async #sendRequest(method: string, path: string, body?: RequestContent['body']): Promise<{etag: string; xml: string}> {
        const response = await this.#openResponse(method, path, {body});
        return {etag: String(response.headers.etag), xml: await response.body.text()};
    }

    async #openResponse(method: string, path: string, {headers, body}: RequestContent): Promise<Dispatcher.ResponseData> {
        const url = this.#bucketUrl + path;

        // For S3, aws4fetch signs the payload as UNSIGNED-PAYLOAD, so it does not need the body.
        const signed = await new AwsV4Signer({...this.#credentials, service: 's3', method, url, headers}).sign();
        const response = await request(url, {method, headers: Object.fromEntries(signed.headers), body, dispatcher: this.#dispatcher});
        if (response.statusCode >= 300) {
            const reason = (await response.body.text()).slice(0, MAX_ERROR_LENGTH);
            throw new Error(`${method} ${url} returned HTTP ${response.statusCode} ${reason}`.trim());
        }
        return response;
    }
}
