import {createInProcessCryptoHost} from '@test/crypto/in_process_host';

import type {CryptoHost} from '@typings/platform/crypto_host';

/** The real engine behind a host that holds every call while it is suspended, as iOS does to a background WebView. */
export class SuspendableCryptoHost implements CryptoHost {
    readonly #host = createInProcessCryptoHost();
    #suspension?: PromiseWithResolvers<void>;

    suspend(): void {
        this.#suspension = Promise.withResolvers();
    }

    resume(): void {
        this.#suspension?.resolve();
    }

    async openPort(storeName: string) {
        const port = await this.#host.openPort(storeName);
        return {
            close: () => port.close(),
            call: async (request: string) => {
                await this.#suspension?.promise;
                return port.call(request);
            },
        };
    }

    deleteStore(storeName: string): Promise<void> {
        return this.#host.deleteStore(storeName);
    }
}
