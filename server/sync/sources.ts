import type {BasicEvent, JsonObject, ToDeviceEvent} from '@chancery/protocol/events';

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
    accountData: {

        /** Returns the entries last written after `after`. Without `after`, returns all of them, including `m.push_rules`. */
        listAccountData: (userId: string, after: number | undefined) => Promise<AccountDataChange[]>;
        getContent: (key: {userId: string; type: string}) => Promise<JsonObject | undefined>;
    };
    toDevice: {

        /** Returns the oldest messages first. The messages of one device have distinct positions. */
        listMessages: (userId: string, deviceId: string, after: number, upTo: number, limit: number) => Promise<ToDeviceMessage[]>;
        deleteMessages: (userId: string, deviceId: string, upTo: number) => Promise<void>;
    };
    deviceLists: {

        /** Returns every user, local or remote, whose device list last changed after `after`. */
        listChangedUsers: (after: number) => Promise<string[]>;
    };
    keyUploads: {
        getKeyCounts: (userId: string, deviceId: string) => Promise<KeyCounts>;
    };
};
