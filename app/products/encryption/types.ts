import type {KeyExchange} from './key_exchange';
import type {RequestSender} from './request_sender';
import type {EngineClient} from '@chancery/crypto-engine/client';
import type {EngineUpdates} from '@chancery/crypto-engine/messages';
import type {DecryptionResult, EncryptedEvent, EncryptedRoom, RoomKeyId, SyncChanges} from '@chancery/crypto-engine/types';
import type {BasicEvent, JsonObject} from '@chancery/protocol/events';
import type {CryptoHost} from '@typings/platform/crypto_host';

/**
 * Sends one authenticated request, without retries, and resolves with the parsed response body. `path` is URL-encoded
 * and starts with `/_matrix/client`. Rejects with a `MatrixError` for an error response, or any other error for no response.
 */
export type SendMatrixRequest = (method: 'GET' | 'POST' | 'PUT', path: string, body?: JsonObject) => Promise<unknown>;

/** Receives the other servers, if any, that have devices to which the room key cannot be sent. Rejecting cancels the encryption. */
type CheckUnreachableServers = (serverNames: string[]) => Promise<void>;

export type EncryptionManagerOptions = {
    userId: string;
    deviceId: string;
    host: CryptoHost;

    /** 32 random bytes as 64 hexadecimal digits, created once per device and kept in the secure store. */
    storeKey: string;
    sendRequest: SendMatrixRequest;

    /**
     * Called when room keys arrive or are withheld: decrypt their events again. The app can be killed between the
     * engine's commit and this call, so also retry all undecryptable events once after each start.
     */
    onRoomKeysChanged: (roomKeyIds: RoomKeyId[]) => void;

    /** Called when the devices of `userIds` have been fetched: decrypt again their events whose trust is not `cross_signed`. */
    onDevicesChanged: (userIds: string[]) => void;

    /** Called once the engine has received verification events from another device of the account. */
    onVerificationEvents?: () => void;

    /** Called after each attempt to send the engine's pending requests. */
    onRequestsSent?: () => void;

    /** Called for each failure of a background request. The manager retries the request itself. */
    onBackgroundError: (error: unknown) => void;
};

/** What the other features of this product build on. */
type EncryptionServices = {
    engine: EngineClient;
    sender: RequestSender;
    keyExchange: KeyExchange;

    /** Calls `listener` after every engine call, until the manager closes. */
    subscribe: (listener: (updates: EngineUpdates) => void) => void;
};

/** Every method waits for the engine to load, so callers need not wait for `start`. */
export type EncryptionManager = {
    services: EncryptionServices;

    /** Opens the store (no network needed), then publishes this device's keys in the background. Rejects with a `CryptoHostError`. */
    start: () => Promise<void>;

    /**
     * Resolves once the server has this device's keys, so that new messages are encrypted for it. Rejects with the error
     * of the current attempt, in which case the attempts continue in the background.
     */
    publishKeys: () => Promise<void>;

    /** Resolves once `changes` are durably committed. Needs no network. Replaying a batch is safe. */
    receiveSyncChanges: (changes: SyncChanges) => Promise<void>;

    /**
     * Shares the room key as needed and resolves with the content of an `m.room.encrypted` event. Rejects with
     * `IdentityChangedError`, `CryptoHostError` or the error of `sendRequest`; calling again is safe.
     */
    encryptEvent: (room: EncryptedRoom, event: BasicEvent, checkUnreachableServers?: CheckUnreachableServers) => Promise<JsonObject>;

    /** Resolves with one result per event, in order. Needs no network. */
    decryptEvents: (events: EncryptedEvent[]) => Promise<DecryptionResult[]>;

    /** Makes the next event in `roomId` use a new room key. Call when a member leaves, or after a gap in the timeline. */
    discardRoomKey: (roomId: string) => Promise<void>;

    /** Accepts the current identity of `userId` after an `IdentityChangedError`. */
    acknowledgeIdentityChange: (userId: string) => Promise<void>;

    /** Retries failed background requests without waiting for the back-off. Call when the connection returns. */
    retryRequests: () => void;

    /** Stops the engine and keeps its store. */
    close: () => Promise<void>;
};
