export type Unsubscribe = () => void;

export type Connectivity = {

    /** Reports changes of the network state. The app assumes a network until `listener` is first called. */
    subscribe: (listener: (hasNetwork: boolean) => void) => Unsubscribe;
};

export type ForegroundState = {

    /** Reports changes of visibility. The app assumes the foreground until `listener` is first called. */
    subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;

    /** Keeps timers running for at least 5 s, where they stop in the background although network events are still delivered. */
    keepTimersRunning?: () => void;
};

export type Device = {

    /** Returns a random version 4 UUID. */
    createUuid: () => string;

    /** Returns the name that the sessions list shows for this device. It is the same in every language. */
    getDisplayName: () => string;
};
