import {DeviceId, UserId, type Device, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import {isSupportedUserId} from './identifiers.ts';
import {getIdentityState} from './identities.ts';
import {tryUntrustedInput} from './untrusted_input.ts';

import type {DeviceAddress, DeviceMessageMethods} from '../device_messages.ts';
import type {PinStore} from './pin_store.ts';
import type {JsonObject} from '@chancery/protocol/events';

async function getTrustedDevice(machine: OlmMachine, pinStore: PinStore, address: DeviceAddress): Promise<Device | undefined> {
    if (!isSupportedUserId(address.userId)) {
        return undefined;
    }

    const identityState = await getIdentityState(machine, pinStore, address.userId);
    using userId = new UserId(address.userId);
    using deviceId = new DeviceId(address.deviceId);
    const device = await machine.getDevice(userId, deviceId);
    if (identityState === 'missing' || (identityState !== 'changed' && device?.isCrossSignedByOwner())) {
        return device;
    }
    device?.free();
    return undefined;
}

export function createDeviceMessageMethods(machine: OlmMachine, pinStore: PinStore): DeviceMessageMethods {
    return {
        getTrustedDeviceKey: async (address) => {
            using device = await getTrustedDevice(machine, pinStore, address);
            using key = device?.curve25519Key;
            return key?.toBase64() ?? null;
        },
        encryptDeviceEvent: async ({address, event}) => {
            using device = await getTrustedDevice(machine, pinStore, address);
            const content = await tryUntrustedInput(() => device?.encryptToDeviceEvent(event.type, event.content));
            return content === undefined ? null : JSON.parse(content) as JsonObject;
        },
    };
}
