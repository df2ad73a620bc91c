import {randomUUID} from 'node:crypto';

import {DeviceId, OlmMachine, UserId} from '@matrix-org/matrix-sdk-crypto-wasm';

import {consumeRequest, receiveResponse} from '@chancery/crypto-engine/engine/requests';
import {V3} from '@test/server/http_client';

import type {JsonObject} from '@chancery/protocol/events';
import type {TestUser} from '@test/server/test_user';

/** Sends a request of `machine` as the device `login`, and passes the response back. */
export async function sendMachineRequest(login: TestUser, machine: OlmMachine, request: Parameters<typeof consumeRequest>[0]) {
    const {method, path, body, handle} = consumeRequest(request);
    const response = await login.requestOk(method, path, {body});
    if (handle) {
        await receiveResponse(machine, handle, response);
    }
}

/** Acts as another Matrix client on the unsigned device `login`, and sends one event to `recipient` over Olm. */
export async function sendOlmEvent(login: TestUser, recipient: {userId: string; deviceId: string}, type: string, content: JsonObject) {
    using machine = await OlmMachine.initialize(new UserId(login.userId), new DeviceId(login.deviceId));
    await machine.updateTrackedUsers([new UserId(recipient.userId)]);
    for (const request of await machine.outgoingRequests()) {
        await sendMachineRequest(login, machine, request);
    }
    await sendMachineRequest(login, machine, await machine.getMissingSessions([new UserId(recipient.userId)]));

    const device = await machine.getDevice(new UserId(recipient.userId), new DeviceId(recipient.deviceId));
    const messages = {[recipient.userId]: {[recipient.deviceId]: JSON.parse(await device.encryptToDeviceEvent(type, content))}};
    await login.put(`${V3}/sendToDevice/m.room.encrypted/${randomUUID()}`, {messages});
}
