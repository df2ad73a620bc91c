import {Mutex} from 'async-mutex';

import {CryptoHostError, isCryptoHostError, type CryptoPort} from './port.ts';

import type {EngineAccount, EngineRequest, EngineResponse, EngineUpdates, MethodName, MethodParams, MethodResult} from './messages.ts';

type EngineClientOptions = {

    /** Without an account, only the `SecureChannelMethods` are available. */
    account?: EngineAccount;
    openPort: () => Promise<CryptoPort>;
    onUpdates?: (updates: EngineUpdates) => void;
};

/**
 * The typed end of a `CryptoPort`. It opens the port on first use and runs one call at a time. When the engine
 * terminates during a call, the host discards that call's writes, so the client repeats it once on a new port.
 */
export class EngineClient {
    private readonly options: EngineClientOptions;
    private readonly mutex = new Mutex();
    private port?: CryptoPort;
    private permanentError?: CryptoHostError;

    constructor(options: EngineClientOptions) {
        this.options = options;
    }

    async open(): Promise<void> {
        await this.runWithRetry(() => this.getPort());
    }

    async call<Name extends MethodName>(method: Name, params: MethodParams<Name>): Promise<MethodResult<Name>> {
        const result = await this.runWithRetry(async () => this.sendRequest(await this.getPort(), {method, params}));
        return result as MethodResult<Name>;
    }

    /** Waits for the call in flight. Queued and later calls reject. */
    close(): Promise<void> {
        this.permanentError = new CryptoHostError('terminated', 'The crypto engine client is closed');
        return this.mutex.runExclusive(() => this.closePort());
    }

    private runWithRetry<Result>(operation: () => Promise<Result>): Promise<Result> {
        return this.mutex.runExclusive(async () => {
            try {
                return await operation();
            } catch (error) {
                if (isCryptoHostError(error, 'webassembly_unavailable')) {
                    this.permanentError = error;
                }
                if (!isCryptoHostError(error, 'terminated')) {
                    throw error;
                }
                await this.closePort();
                return operation();
            }
        });
    }

    private async getPort(): Promise<CryptoPort> {
        if (this.permanentError) {
            throw this.permanentError;
        }
        this.port ??= await this.openAccount();
        return this.port;
    }

    private async openAccount(): Promise<CryptoPort> {
        const port = await this.options.openPort();
        try {
            if (this.options.account) {
                await this.sendRequest(port, {method: 'open', params: this.options.account});
            }
            return port;
        } catch (error) {
            await port.close();
            throw error;
        }
    }

    private async closePort(): Promise<void> {
        const {port} = this;
        this.port = undefined;
        await port?.close();
    }

    private async sendRequest(port: CryptoPort, request: EngineRequest): Promise<unknown> {
        const response = JSON.parse(await port.call(JSON.stringify(request))) as EngineResponse;
        this.options.onUpdates?.(response.updates);
        return response.result;
    }
}
