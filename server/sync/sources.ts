import type {BasicEvent, ToDeviceEvent} from '@chancery/protocol/events';

export type AccountDataChange = BasicEvent & {

    /** Absent for global account data. */
    roomId?: string;
};

export type ToDeviceMessage = {
    position: number;
    event: ToDeviceEvent;
};

export type KeyCounts = {
    oneTimeKeyCounts: Record<string, number>;
    unusedFallbackKeyTypes: string[];
};

/** What sync reads from outside the rooms. Every range excludes `after` and includes `upTo`. */
export type SyncSources = {

    /** Returns the entries last written after `after`. Without `after`, returns all of them, including `m.push_rules`. */
    listAccountData: (userId: string, after: number | undefined) => Promise<AccountDataChange[]>;

    /** Returns the oldest messages first. The messages of one device have distinct positions. */
    listToDeviceMessages: (userId: string, deviceId: string, after: number, upTo: number, limit: number) => Promise<ToDeviceMessage[]>;
    deleteToDeviceMessages: (userId: string, deviceId: string, upTo: number) => Promise<void>;

    /** Returns every user, local or remote, whose device list last changed after `after`. */
    listChangedDeviceLists: (after: number) => Promise<string[]>;
    getKeyCounts: (userId: string, deviceId: string) => Promise<KeyCounts>;
};
