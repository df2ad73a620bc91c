import type {ClientEvent, HistoryVisibility, JsonObject, ToDeviceEvent} from '@chancery/protocol/events';

/** The encryption-related part of one sync response. */
export type SyncChanges = {
    toDeviceEvents: ToDeviceEvent[];

    /** `device_lists.changed` */
    changedUserIds: string[];

    /** `device_lists.left` */
    leftUserIds: string[];

    /** `device_one_time_keys_count` */
    oneTimeKeyCounts?: Record<string, number>;

    /** `device_unused_fallback_key_types` */
    unusedFallbackKeyTypes?: string[];

    /** True if the server started a new sync epoch, so that any cached device list may be stale. */
    isReset?: boolean;
};

export type EncryptedRoom = {
    roomId: string;

    /** The complete list, not the lazy-loaded subset. */
    joinedUserIds: string[];
    invitedUserIds: string[];
    historyVisibility: HistoryVisibility;

    /** The content of the room's `m.room.encryption` event. */
    encryptionContent: JsonObject;
};

export type EncryptedEvent = {
    roomId: string;
    event: ClientEvent;
};

/** `sessionId` equals `content.session_id` of the events that the key decrypts. */
export type RoomKeyId = {
    roomId: string;
    sessionId: string;
};

export type SenderTrust =

    /** The sender has cross-signed the sending device. The only value that needs no shield. */
    | 'cross_signed'
    | 'unsigned_device'
    | 'unknown_device'

    /** The room key was forwarded or restored from backup, so the sending device is not authenticated. */
    | 'unauthenticated_key'
    | 'identity_changed'
    | 'mismatched_sender';

export type DecryptionFailureCause =

    /** The room key has not arrived, or starts at a later message index. */
    | 'missing_key'

    /** The sender withheld the room key because this device is not cross-signed. */
    | 'withheld_unverified'
    | 'withheld'
    | 'untrusted_sender'

    /** Malformed or forged. No key can decrypt it. */
    | 'invalid_event';

/** `keySupplierId` is the user whose room key bundle held the key. Only they vouch for the sender. */
export type DecryptionResult =
    | {status: 'decrypted'; type: string; content: JsonObject; senderTrust: SenderTrust; keySupplierId?: string}
    | {status: 'failed'; cause: DecryptionFailureCause};
