import type {StoreApi} from 'zustand/vanilla';

/** Keeps a copy of the web client in the browser, and replaces it with each release that the server deploys. */
export type ReleaseUpdates = {

    /** `isUpdateReady` is true once a newer release than this tab's is stored in full. */
    store: StoreApi<{isUpdateReady: boolean}>;

    /** Stores the current release, and checks for a newer one from then on. Call once. */
    startChecking: () => void;

    /** Reloads this tab with the newer release, if one is stored. If it resolves, the tab goes on running and is not reloaded later. */
    applyUpdate: () => Promise<void>;
};
