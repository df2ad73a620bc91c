import type {BasicEvent, JsonObject, ToDeviceEvent} from '@chancery/protocol/events';

export type DeviceAddress = {
    userId: string;
    deviceId: string;
};

/** `senderKey` is the Curve25519 key of the device that encrypted the event, which Olm authenticates. */
export type DecryptedDeviceEvent = ToDeviceEvent & {senderKey: string};

export type DeviceMessageMethods = {

    /** Returns the device's Curve25519 key if room keys would be sent to it (see `engine/encryption.ts`), and otherwise null. */
    getTrustedDeviceKey: (address: DeviceAddress) => Promise<string | null>;

    /** Returns the content of an `m.room.encrypted` to-device event, or null if the device is untrusted or has no Olm session. */
    encryptDeviceEvent: (params: {address: DeviceAddress; event: BasicEvent}) => Promise<JsonObject | null>;
};
