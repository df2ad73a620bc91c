/** A connection to one running engine. Requests and responses are JSON strings (see `messages.ts`). */
export type CryptoPort = {

    /** Resolves once the store writes of `request` are durable. The caller keeps at most one call in flight. */
    call: (request: string) => Promise<string>;
    close: () => Promise<void>;
};

export type CryptoHostErrorCode =

    /** WebAssembly is disabled, for example by iOS Lockdown Mode. */
    | 'webassembly_unavailable'

    /** The engine failed or did not load. The port is unusable; a new port resumes from the last durable state. */
    | 'terminated';

export class CryptoHostError extends Error {
    readonly code: CryptoHostErrorCode;

    constructor(code: CryptoHostErrorCode, message: string, options?: ErrorOptions) {
        super(message, options);
        this.name = 'CryptoHostError';
        this.code = code;
    }
}

export function isCryptoHostError(error: unknown, code: CryptoHostErrorCode): error is CryptoHostError {
    return error instanceof CryptoHostError && error.code === code;
}
