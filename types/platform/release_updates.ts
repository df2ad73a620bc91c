import type {StoreApi} from 'zustand/vanilla';

/** Keeps a copy of the web client in the browser, and replaces it with each release that the server deploys. */
export type ReleaseUpdates = {

    /** `isUpdateReady` is true once a newer release is stored in full. */
    store: StoreApi<{isUpdateReady: boolean}>;

    /** Stores the current release, and checks for a newer one from then on. Call once. */
    startChecking: () => void;

    /** Reloads every tab with the newer release, if one is stored. Resolves if this tab goes on running. */
    applyUpdate: () => Promise<void>;
};
