import type {CryptoPort} from '@chancery/crypto-engine/port';
import type {ComponentType} from 'react';

/** Runs the crypto engine and persists its stores: a Web Worker in browsers, a hidden WebView on phones. */
export type CryptoHost = {

    /** Where the engine has to be downloaded, loads it for the next `openPort`. */
    preloadEngine?: () => void;

    /** Starts an engine on the store `storeName`. Rejects with a `CryptoHostError` if the engine cannot run. */
    openPort: (storeName: string) => Promise<CryptoPort>;

    /** Deletes the store `storeName`, which must have no open port. */
    deleteStore: (storeName: string) => Promise<void>;
};

export type MountableCryptoHost = {
    host: CryptoHost;

    /** On phones, an invisible view that must stay mounted while `host` is in use. */
    HostView?: ComponentType;
};
