import type {OutgoingRequest} from './messages.ts';
import type {EncryptedRoom} from './types.ts';
import type {JsonObject} from '@chancery/protocol/events';

/** The grants that can be fulfilled for one user now. */
export type BundleDelivery = {
    roomId: string;
    userId: string;
    isJoined: boolean;

    /** Grants of the room's whole shared history. */
    inviteGrantIds: string[];

    /** Grants of single room keys. */
    sessionIds: string[];
};

export type EncryptedBundle = {

    /** Base64. */
    ciphertext: string;

    /** JSON text with the key, counter and hash of `ciphertext`. */
    encryptionInfo: string;
    sessionIds: string[];
};

/** A received `m.room_key_bundle` event whose bundle has not been imported. */
export type BundleOffer = {
    roomId: string;
    senderId: string;
    mxcUri: string;
};

/** `published` is the content of the room's account data event that lists its grants, if there is one. */
export type HistoryMethods = {
    grantHistory: (params: {roomId: string; userIds: string[]}) => Promise<void>;

    /** Returns the rooms that have unfulfilled grants. */
    listGrantRoomIds: (params: null) => Promise<string[]>;

    /** Merges `published` if the account signed it, and returns the users who are owed keys. */
    mergeGrants: (params: {roomId: string; published?: JsonObject}) => Promise<string[]>;

    /** Also revokes the grants of users who are out of `room`, and tracks the devices of the others. */
    planBundles: (room: EncryptedRoom) => Promise<BundleDelivery[]>;

    /** Returns null if this device has none of the granted room keys. */
    buildBundle: (delivery: BundleDelivery) => Promise<EncryptedBundle | null>;

    /** Returns the to-device requests for the user's cross-signed devices: none if an identity changed since `planBundles`. */
    announceBundle: (params: {delivery: BundleDelivery; mxcUri: string; encryptionInfo: string}) => Promise<OutgoingRequest[]>;
    completeDelivery: (delivery: BundleDelivery) => Promise<void>;

    /** Returns the signed replacement of `published`, or null if it is current or this device lacks the master key. */
    signGrants: (params: {roomId: string; published?: JsonObject}) => Promise<JsonObject | null>;

    /** Returns the newest offer of each room and sender. Completing it reveals the previous one. */
    listBundleOffers: (params: null) => Promise<BundleOffer[]>;

    /** Returns false while the identity of `senderId` has changed without acknowledgement. */
    acceptsBundlesFrom: (senderId: string) => Promise<boolean>;

    /**
     * Imports `ciphertext`, in base64, and deletes `offer`. An invalid or absent bundle only deletes it.
     * Does nothing if its sender has made a newer offer for the room, which must be completed first.
     */
    completeBundleOffer: (params: {offer: BundleOffer; ciphertext?: string}) => Promise<void>;
};
