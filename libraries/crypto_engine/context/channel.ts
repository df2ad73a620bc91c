import {CryptoHostError} from '../port.ts';

import type {ContextMessage, ContextMethods, ContextRequest} from './messages.ts';

type ChannelOptions = {
    postMessage: (message: string) => void;
    destroyContext: () => void;

    /** The limit for one call, including the time that the context takes to load. */
    timeoutMs: number;
};

type PendingCall = {
    message: string;
    resolve: (result: unknown) => void;
    reject: (error: CryptoHostError) => void;
};

/** The host's end of the connection to a context. It carries one call at a time. */
export class ContextChannel {
    private readonly options: ChannelOptions;
    private isReady = false;
    private pendingCall?: PendingCall;
    private terminationError?: CryptoHostError;

    constructor(options: ChannelOptions) {
        this.options = options;
    }

    get isTerminated(): boolean {
        return this.terminationError !== undefined;
    }

    async call<Name extends keyof ContextMethods>(method: Name, params: Parameters<ContextMethods[Name]>[0]) {
        const {timeoutMs} = this.options;
        const timer = setTimeout(() => {
            this.terminate(new CryptoHostError('terminated', `Crypto context method ${method} timed out after ${timeoutMs} ms`));
        }, timeoutMs);
        try {
            return await this.sendRequest({method, params}) as Awaited<ReturnType<ContextMethods[Name]>>;
        } finally {
            clearTimeout(timer);
            this.pendingCall = undefined;
        }
    }

    receiveMessage(data: string): void {
        const message = JSON.parse(data) as ContextMessage;
        switch (message.type) {
            case 'ready':
                this.handleReady();
                break;
            case 'result':
                this.pendingCall?.resolve(message.result);
                break;
            case 'failure':
                this.terminate(new CryptoHostError(message.code, message.message));
                break;
        }
    }

    /** Destroys the context. The pending call and all later calls reject with `error`. */
    terminate(error: CryptoHostError): void {
        if (this.terminationError) {
            return;
        }
        this.terminationError = error;
        this.pendingCall?.reject(error);
        this.options.destroyContext();
    }

    close(): void {
        this.terminate(new CryptoHostError('terminated', 'The crypto context is closed'));
    }

    private sendRequest(request: ContextRequest): Promise<unknown> {
        if (this.terminationError) {
            return Promise.reject(this.terminationError);
        }
        return new Promise((resolve, reject) => {
            this.pendingCall = {message: JSON.stringify(request), resolve, reject};
            this.postPendingCall();
        });
    }

    private handleReady(): void {
        if (this.isReady) {
            this.terminate(new CryptoHostError('terminated', 'The crypto context reloaded and lost its state'));
            return;
        }
        this.isReady = true;
        this.postPendingCall();
    }

    private postPendingCall(): void {
        if (this.isReady && this.pendingCall) {
            this.options.postMessage(this.pendingCall.message);
        }
    }
}
