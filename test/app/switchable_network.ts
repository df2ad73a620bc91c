import type {Connectivity} from '@typings/platform/device';
import type {Fetch} from '@typings/runtime';
import type {ConnectSocket} from '@typings/socket';

export type Transport = {
    fetch: Fetch;
    connectSocket: ConnectSocket;
};

/** Implements `Connectivity` and `ForegroundState`. */
export class BooleanSource implements Connectivity {
    readonly #listeners = new Set<(value: boolean) => void>();

    subscribe = (listener: (value: boolean) => void) => {
        this.#listeners.add(listener);
        return () => this.#listeners.delete(listener);
    };

    emit(value: boolean): void {
        this.#listeners.forEach((listener) => listener(value));
    }
}

/** The network of one device. While it is offline, requests fail and sockets are closed. */
export class SwitchableNetwork {
    readonly connectivity = new BooleanSource();
    #link = new AbortController();

    goOffline(): void {
        this.#link.abort();
        this.connectivity.emit(false);
    }

    goOnline(): void {
        if (this.#link.signal.aborted) {
            this.#link = new AbortController();
        }
        this.connectivity.emit(true);
    }

    /** Returns `transport` as one process sees it: it also fails for good once `processSignal` aborts. */
    wrapTransport(transport: Transport, processSignal: AbortSignal): Transport {
        const combineSignals = (signal: AbortSignal) => AbortSignal.any([signal, this.#link.signal, processSignal]);
        return {
            fetch: (url, options) => transport.fetch(url, {...options, signal: combineSignals(options.signal)}),
            connectSocket: (baseUrl, accessToken, signal) => transport.connectSocket(baseUrl, accessToken, combineSignals(signal)),
        };
    }
}
