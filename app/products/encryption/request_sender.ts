import {runForEach} from '@utils/run_for_each';

import type {SendMatrixRequest} from './types';
import type {EngineClient} from '@chancery/crypto-engine/client';
import type {OutgoingRequest} from '@chancery/crypto-engine/messages';

/** Sends the engine's requests to the homeserver and passes the responses back. The engine reissues a request that failed. */
export class RequestSender {
    private readonly engine: EngineClient;
    private readonly sendMatrixRequest: SendMatrixRequest;

    constructor(engine: EngineClient, sendMatrixRequest: SendMatrixRequest) {
        this.engine = engine;
        this.sendMatrixRequest = sendMatrixRequest;
    }

    async sendRequest(request: OutgoingRequest): Promise<void> {
        await this.applyResponse(request, await this.fetchResponse(request));
    }

    fetchResponse({method, path, body}: OutgoingRequest): Promise<unknown> {
        return this.sendMatrixRequest(method, path, body);
    }

    async applyResponse({handle}: OutgoingRequest, responseBody: unknown): Promise<void> {
        if (handle) {
            await this.engine.call('receiveResponse', {handle, body: responseBody});
        }
    }

    /** Stops at the first failure. */
    async sendInOrder(requests: OutgoingRequest[]): Promise<void> {
        for (const request of requests) {
            await this.sendRequest(request);
        }
    }

    /** Keeps the order within each request type, so that a type that fails does not block the others. */
    async sendByType(requests: OutgoingRequest[]): Promise<void> {
        const types = new Set(requests.map(({handle}) => handle?.type));
        await runForEach(types, (type) => this.sendInOrder(requests.filter(({handle}) => handle?.type === type)));
    }
}
