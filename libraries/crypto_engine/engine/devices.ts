import {LocalTrust, UserId, type Device, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import {consumeIdentifier} from './identifiers.ts';

async function getDevices(machine: OlmMachine, userId: string): Promise<Device[]> {
    using user = new UserId(userId);
    using userDevices = await machine.getUserDevices(user);
    return userDevices.devices();
}

export async function hasDevices(machine: OlmMachine, userId: string): Promise<boolean> {
    const devices = await getDevices(machine, userId);
    for (const device of devices) {
        device.free();
    }
    return devices.length > 0;
}

export async function listCrossSignedDeviceIds(machine: OlmMachine, userId: string): Promise<string[]> {
    const deviceIds = [];
    for (using device of await getDevices(machine, userId)) {
        if (device.isCrossSignedByOwner()) {
            deviceIds.push(consumeIdentifier(device.deviceId));
        }
    }
    return deviceIds;
}

export async function isCrossSignedDeviceKey(machine: OlmMachine, userId: string, curve25519Key: string): Promise<boolean> {
    let isCrossSigned = false;
    for (using device of await getDevices(machine, userId)) {
        using key = device.curve25519Key;
        isCrossSigned ||= key?.toBase64() === curve25519Key && device.isCrossSignedByOwner();
    }
    return isCrossSigned;
}

/** Returns whether `userId` has a device to which room keys are sent (see `encryption.ts`). */
export async function hasRecipientDevice(machine: OlmMachine, userId: string): Promise<boolean> {
    if ((await listCrossSignedDeviceIds(machine, userId)).length > 0) {
        return true;
    }
    if (!await hasDevices(machine, userId)) {
        return false;
    }

    using user = new UserId(userId);
    using identity = await machine.getIdentity(user);
    return !identity;
}

/** Blocks the devices that `userId` has not cross-signed, except the current device. */
export async function blockUnsignedDevices(machine: OlmMachine, userId: string): Promise<void> {
    const currentDeviceId = userId === consumeIdentifier(machine.userId) ? consumeIdentifier(machine.deviceId) : undefined;
    for (using device of await getDevices(machine, userId)) {
        if (!device.isBlacklisted() && consumeIdentifier(device.deviceId) !== currentDeviceId && !device.isCrossSignedByOwner()) {
            await device.setLocalTrust(LocalTrust.BlackListed);
        }
    }
}

/** A block withholds not only room keys but also other Olm messages, such as group call signalling. */
export async function unblockSignedDevices(machine: OlmMachine, userId: string): Promise<void> {
    for (using device of await getDevices(machine, userId)) {
        if (device.isBlacklisted() && device.isCrossSignedByOwner()) {
            await device.setLocalTrust(LocalTrust.Unset);
        }
    }
}
