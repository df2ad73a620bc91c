import type {Homeserver} from '@typings/accounts';
import type {TimelineWindow} from '@typings/timeline';
import type {ErrorCode} from '@utils/errors';
import type {StoreApi} from 'zustand/vanilla';

export type Account = {
    userId: string;
    deviceId: string;
    server: Homeserver;
};

/** `connecting` lasts only until the first attempt ends. The state stays `offline` during later attempts. */
export type ConnectionState = 'connecting' | 'online' | 'offline';

export type SessionState = {
    connectionState: ConnectionState;

    /** True once a sync response has been stored, in this run or an earlier one. */
    isInitialSyncDone: boolean;

    /** Set while the crypto engine cannot start. */
    encryptionErrorCode?: ErrorCode;

    /** The window of each open room, by room ID. */
    timelineWindows: ReadonlyMap<string, TimelineWindow>;
};

export type Session = {
    account: Account;
    store: StoreApi<SessionState>;
};
