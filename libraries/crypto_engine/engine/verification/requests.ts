import {
    DeviceId,
    EventId,
    OtherUserIdentity,
    OwnUserIdentity,
    RoomId,
    UserId,
    VerificationRequestPhase,
    type Device,
    type OlmMachine,
    type RoomMessageRequest,
    type ToDeviceRequest,
    type VerificationMethod,
    type VerificationRequest,
} from '@matrix-org/matrix-sdk-crypto-wasm';

import type {VerificationTarget} from '../../verification_messages.ts';

export type VerificationMessage = RoomMessageRequest | ToDeviceRequest;

type CreatedRequest = [VerificationRequest, VerificationMessage?];

export async function getOtherDevice(machine: OlmMachine, request: VerificationRequest): Promise<Device | undefined> {
    using userId = request.otherUserId;
    using deviceId = request.otherDeviceId;
    return deviceId && await machine.getDevice(userId, deviceId);
}

/** Resolves with undefined if the engine does not know `target`. */
export async function createRequest(
    machine: OlmMachine,
    target: VerificationTarget,
    methods: VerificationMethod[],
): Promise<CreatedRequest | undefined> {
    using userId = target.kind === 'user' ? new UserId(target.userId) : machine.userId;
    using identity = await machine.getIdentity(userId);
    if (target.kind === 'user') {
        using roomId = new RoomId(target.roomId);
        using eventId = new EventId(target.eventId);
        return identity instanceof OtherUserIdentity ? [identity.requestVerification(roomId, eventId, methods)] : undefined;
    }
    if (target.deviceId === undefined) {
        return identity instanceof OwnUserIdentity ? await identity.requestVerification(methods) : undefined;
    }
    using deviceId = new DeviceId(target.deviceId);
    using device = await machine.getDevice(userId, deviceId);
    return device?.requestVerification(methods);
}

/** An unverified device answers only a verified device of its own account, and leaves other requests to devices that can sign. */
async function canAnswerRequest(machine: OlmMachine, request: VerificationRequest): Promise<boolean> {
    using userId = machine.userId;
    using deviceId = machine.deviceId;
    using ownDevice = await machine.getDevice(userId, deviceId);
    using otherDevice = request.isSelfVerification() ? await getOtherDevice(machine, request) : undefined;
    return [ownDevice, otherDevice].some((device) => device?.isCrossSignedByOwner());
}

/** Removes `request` from the machine's active requests, which would otherwise cancel the next request of the same user. */
export function discardRequest(request: VerificationRequest): void {
    request.cancel()?.free();
}

/** Resolves with the unanswered request of `senderId` that this device can answer, if any. */
export async function findIncomingRequest(machine: OlmMachine, senderId: string): Promise<VerificationRequest | undefined> {
    using userId = new UserId(senderId);
    let flowId;
    for (using request of machine.getVerificationRequests(userId)) {
        if (request.phase() !== VerificationRequestPhase.Requested || request.isPassive()) {
            continue;
        }
        if (await canAnswerRequest(machine, request)) {
            flowId = request.flowId;
        } else {
            discardRequest(request);
        }
    }
    return flowId === undefined ? undefined : machine.getVerificationRequest(userId, flowId);
}
