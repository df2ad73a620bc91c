import {buildPath, FEDERATION_V1} from '#federation/transport/client';
import {InvalidResponseError} from '#federation/transport/errors';
import {limitByteCount} from '#utils/byte_stream';
import {MatrixError} from '@chancery/protocol/errors';

import {parseContentHeaders} from './media_file.ts';
import {ORIGINAL_VARIANT} from './media_records.ts';
import {decodeMultipart} from './multipart.ts';

import type {Media} from '#database/entities/media';
import type {FederationClient} from '#federation/transport/client';
import type {HttpClient, StreamedResponse} from '#network/http_client';
import type {Policy} from '#organisation/policy';
import type {Settings} from '#settings/schema';
import type {ByteStream} from '#utils/byte_stream';
import type {MediaCache} from './media_cache.ts';
import type {MediaFile} from './media_file.ts';
import type {MediaAddress} from '@chancery/protocol/media_api';
import type {Logger} from 'pino';

type Dependencies = {
    cache: MediaCache;
    client: FederationClient;
    httpClient: HttpClient;
    logger: Logger;
    policy: Policy;
    settings: Settings;
};

const TRANSFER_TIMEOUT_MS = 600_000;
const IDLE_TIMEOUT_MS = 20_000;

/** The media of other servers. A file is cached in full before it is served, so that a client never receives a truncated one. */
export class RemoteMedia {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    /** The allow-list applies to cached media too. The origin waits up to `uploadTimeoutMs` for content that is not uploaded yet. */
    async getMedia({serverName, mediaId}: MediaAddress, uploadTimeoutMs: number): Promise<Media> {
        const {cache, client, policy} = this.#dependencies;
        await policy.assertServerAllowed(serverName);

        return cache.getOrLoad({serverName, mediaId, variant: ORIGINAL_VARIANT}, async (resources) => {
            const response = resources.use(await client.openResponse({
                destination: serverName,
                method: 'GET',
                path: buildPath(`${FEDERATION_V1}/media/download`, mediaId),
                query: {timeout_ms: uploadTimeoutMs},
                timeoutMs: TRANSFER_TIMEOUT_MS,
                idleTimeoutMs: uploadTimeoutMs + IDLE_TIMEOUT_MS,
            }));
            try {
                const file = await this.#openFile(response, resources);
                return {...file, content: this.#streamContent(serverName, file.content)};
            } catch (error) {
                throw this.#reportInvalidResponse(serverName, error);
            }
        });
    }

    async #openFile(response: StreamedResponse, resources: DisposableStack): Promise<MediaFile> {
        const {headers, content} = await decodeMultipart(String(response.headers['content-type']), response.body);
        if (headers.location === undefined) {
            return {...parseContentHeaders(headers), content};
        }

        const timeouts = {timeoutMs: TRANSFER_TIMEOUT_MS, idleTimeoutMs: IDLE_TIMEOUT_MS};
        const target = resources.use(await this.#dependencies.httpClient.openFollowingRedirects(new URL(headers.location), timeouts));
        if (target.status !== 200) {
            throw new Error(`The redirect target returned HTTP ${target.status}`);
        }
        return {...parseContentHeaders(target.headers), content: target.body};
    }

    async* #streamContent(serverName: string, content: ByteStream): AsyncGenerator<Buffer> {
        const {maxUploadBytes} = this.#dependencies.settings;
        const createSizeError = () => new MatrixError(502, 'M_TOO_LARGE', `The file on ${serverName} exceeds ${maxUploadBytes} bytes`);
        try {
            yield* limitByteCount(content, maxUploadBytes, createSizeError);
        } catch (error) {
            throw error instanceof MatrixError ? error : this.#reportInvalidResponse(serverName, error);
        }
    }

    /** The cause is only logged, because it can describe this server's network. */
    #reportInvalidResponse(serverName: string, error: unknown): MatrixError {
        this.#dependencies.logger.warn({err: error, destination: serverName}, 'Cannot download remote media');
        return new InvalidResponseError(serverName, 'the file is malformed, incomplete or at an unreachable address');
    }
}
