import type {DecryptedDeviceEvent, DeviceMessageMethods} from './device_messages.ts';
import type {HistoryMethods} from './history_messages.ts';
import type {QrLoginMethods, SecureChannelMethods} from './qr_login_messages.ts';
import type {RecoveryMethods} from './recovery_messages.ts';
import type {DecryptionResult, EncryptedEvent, EncryptedRoom, RoomKeyId, SyncChanges} from './types.ts';
import type {VerificationMethods} from './verification_messages.ts';
import type {BasicEvent, JsonObject} from '@chancery/protocol/events';

export type EngineAccount = {
    userId: string;
    deviceId: string;

    /** 32 bytes as 64 hexadecimal digits. */
    storeKey: string;
};

/** Identifies a request whose response the engine expects. `type` is a `RequestType` of the wasm module. */
export type RequestHandle = {
    id: string;
    type: number;
};

/** A request to the homeserver. The engine has no network access, so the caller sends it. */
export type OutgoingRequest = {
    method: 'POST' | 'PUT';
    path: string;
    body: JsonObject;
    handle?: RequestHandle;
};

export type EncryptionResult =
    | {status: 'encrypted'; content: JsonObject}
    | {status: 'sharing_required'; requests: OutgoingRequest[]}
    | {status: 'identity_changed'; userIds: string[]};

type FeatureMethods = DeviceMessageMethods & HistoryMethods & QrLoginMethods & RecoveryMethods & SecureChannelMethods & VerificationMethods;

/**
 * The methods of an open engine. Each takes one JSON value and runs to completion before the next starts.
 * An exception terminates the port and rolls the call back, so expected failures are part of the result types.
 */
export type EngineMethods = FeatureMethods & {
    receiveSyncChanges: (changes: SyncChanges) => Promise<void>;
    getOutgoingRequests: (params: null) => Promise<OutgoingRequest[]>;
    receiveResponse: (params: {handle: RequestHandle; body: unknown}) => Promise<void>;

    /** Returns those of `userIds` whose device lists are not known to be current. */
    getStaleUserIds: (userIds: string[]) => Promise<string[]>;

    /** Tracks `userIds` and returns the key queries that update their device lists. */
    trackUsers: (userIds: string[]) => Promise<OutgoingRequest[]>;

    /** Returns a key query for `userIds` regardless of their tracking state. */
    createKeyQuery: (userIds: string[]) => Promise<OutgoingRequest>;

    /** Returns the one-time key claim for the devices of `userIds` that have no Olm session, and for broken sessions. */
    createKeyClaim: (userIds: string[]) => Promise<OutgoingRequest | null>;

    /** Returns true once `pinIdentity` has been called for the account's own user. */
    hasPinnedOwnIdentity: (params: null) => Promise<boolean>;

    /** Returns, in sending order, the uploads of the device's keys and, on a first device, of the account's identity. */
    createKeyUploads: (params: null) => Promise<OutgoingRequest[]>;

    /** Accepts the current cross-signing identity of `userId`. */
    pinIdentity: (userId: string) => Promise<void>;

    /** After `sharing_required`, send the requests and call again. */
    encryptEvent: (params: {room: EncryptedRoom; event: BasicEvent}) => Promise<EncryptionResult>;
    decryptEvents: (events: EncryptedEvent[]) => Promise<DecryptionResult[]>;
    discardRoomKey: (roomId: string) => Promise<void>;
};

export type MethodName = keyof EngineMethods;
export type MethodParams<Name extends MethodName> = Parameters<EngineMethods[Name]>[0];
export type MethodResult<Name extends MethodName> = Awaited<ReturnType<EngineMethods[Name]>>;

/** `open` precedes every method other than the `SecureChannelMethods`. */
export type EngineRequest =
    | {method: 'open'; params: EngineAccount}
    | {method: MethodName; params: unknown};

/** The store changes since the previous response. */
export type EngineUpdates = {
    roomKeyIds: RoomKeyId[];
    userIds: string[];

    /** The rooms that have a new grant or bundle offer. */
    historyRoomIds: string[];
    hasNewSecret: boolean;

    /** The group call signalling that has been decrypted. The engine does not store it. */
    callEvents: DecryptedDeviceEvent[];
};

export type EngineResponse = {
    result?: unknown;
    updates: EngineUpdates;
};
