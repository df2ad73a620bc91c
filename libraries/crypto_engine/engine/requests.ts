import {
    KeysBackupRequest,
    KeysClaimRequest,
    KeysQueryRequest,
    KeysUploadRequest,
    RoomMessageRequest,
    SignatureUploadRequest,
    ToDeviceRequest,
    UploadSigningKeysRequest,
    type OlmMachine,
    type RequestType,
} from '@matrix-org/matrix-sdk-crypto-wasm';

import {createUserIds} from './identifiers.ts';

import type {OutgoingRequest, RequestHandle} from '../messages.ts';
import type {JsonObject} from '@chancery/protocol/events';

type MachineRequest = Awaited<ReturnType<OlmMachine['outgoingRequests']>>[number] | UploadSigningKeysRequest;

const API_PREFIX = '/_matrix/client/v3';

function getEndpoint(request: MachineRequest): Pick<OutgoingRequest, 'method' | 'path'> {
    if (request instanceof ToDeviceRequest) {
        const eventType = encodeURIComponent(request.event_type);
        return {method: 'PUT', path: `${API_PREFIX}/sendToDevice/${eventType}/${encodeURIComponent(request.txn_id)}`};
    }
    if (request instanceof KeysBackupRequest) {
        return {method: 'PUT', path: `${API_PREFIX}/room_keys/keys?version=${encodeURIComponent(request.version)}`};
    }
    if (request instanceof RoomMessageRequest) {
        const [roomId, eventType, txnId] = [request.room_id, request.event_type, request.txn_id].map(encodeURIComponent);
        return {method: 'PUT', path: `${API_PREFIX}/rooms/${roomId}/send/${eventType}/${txnId}`};
    }
    switch (request.constructor) {
        case KeysUploadRequest:
            return {method: 'POST', path: `${API_PREFIX}/keys/upload`};
        case KeysQueryRequest:
            return {method: 'POST', path: `${API_PREFIX}/keys/query`};
        case KeysClaimRequest:
            return {method: 'POST', path: `${API_PREFIX}/keys/claim`};
        case SignatureUploadRequest:
            return {method: 'POST', path: `${API_PREFIX}/keys/signatures/upload`};
        case UploadSigningKeysRequest:
            return {method: 'POST', path: `${API_PREFIX}/keys/device_signing/upload`};
        default:
            throw new Error(`Unsupported outgoing request class ${request.constructor.name}`);
    }
}

/** Returns the JSON form of `machineRequest` and frees it. */
export function consumeRequest(machineRequest: MachineRequest): OutgoingRequest {
    using request = machineRequest;
    const handle = 'id' in request && request.id !== undefined ? {id: request.id, type: request.type} : undefined;
    return {...getEndpoint(request), body: JSON.parse(request.body) as JsonObject, handle};
}

export async function getOutgoingRequests(machine: OlmMachine): Promise<OutgoingRequest[]> {
    return (await machine.outgoingRequests()).map(consumeRequest);
}

export async function getOutgoingRequestsOfType(machine: OlmMachine, type: RequestType): Promise<OutgoingRequest[]> {
    return (await getOutgoingRequests(machine)).filter(({handle}) => handle?.type === type);
}

export async function receiveResponse(machine: OlmMachine, handle: RequestHandle, body: unknown): Promise<void> {
    await machine.markRequestAsSent(handle.id, handle.type, JSON.stringify(body));
}

export function createKeyQuery(machine: OlmMachine, userIds: string[]): OutgoingRequest {
    return consumeRequest(machine.queryKeysForUsers(createUserIds(userIds)));
}

export async function createKeyClaim(machine: OlmMachine, userIds: string[]): Promise<OutgoingRequest | null> {
    const request = await machine.getMissingSessions(createUserIds(userIds));
    return request ? consumeRequest(request) : null;
}
