import {RoomId, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import {consumeIdentifier, isSupportedUserId} from '../identifiers.ts';
import {receiveSyncChanges} from '../sync_changes.ts';
import {tryUntrustedInput} from '../untrusted_input.ts';

import {METHODS_BY_CHOICE} from './capabilities.ts';
import {Flow} from './flow.ts';
import {createRequest, discardRequest, findIncomingRequest, getOtherDevice} from './requests.ts';

import type {VerificationCommand, VerificationUpdate} from '../../verification_messages.ts';
import type {ClientEvent} from '@chancery/protocol/events';

/** Runs one verification at a time, in memory. A flow is reported until the update in which it ends. */
export class Verifier {
    private readonly machine: OlmMachine;
    private flow?: Flow;

    constructor(machine: OlmMachine) {
        this.machine = machine;
    }

    async runCommand(command: VerificationCommand): Promise<VerificationUpdate> {
        await this.flow?.advanceFlow();
        await this.applyCommand(command);
        const {flow} = this;
        if (!flow) {
            return {requests: []};
        }

        await flow.advanceFlow();
        const {request, step} = flow;
        using device = await getOtherDevice(this.machine, request);
        const update = {
            flow: {flowId: request.flowId, userId: consumeIdentifier(request.otherUserId), deviceName: device?.displayName, step},
            requests: flow.takeOutgoingRequests(),
        };
        if (flow.hasEnded) {
            await this.releaseFlow(flow);
        }
        return update;
    }

    private applyCommand(command: VerificationCommand): Promise<void> | void {
        switch (command.type) {
            case 'start':
                return this.startFlow(command);
            case 'refresh':
                return this.adoptIncomingRequest(consumeIdentifier(this.machine.userId));
            case 'receive_room_event':
                return this.receiveRoomEvent(command.roomId, command.event);
            case 'accept':
                return this.flow?.acceptRequest();
            case 'scan':
                return this.flow?.scanCode(command.code);
            case 'compare_emoji':
                return this.flow?.startComparison();
            case 'confirm':
                return this.flow?.confirmMatch();
            case 'reject':
                return this.flow?.reportMismatch();
            case 'cancel':
                return this.flow?.cancelFlow('cancelled', 'm.user');
            case 'expire':
                return this.flow?.cancelFlow('expired', 'm.timeout');
            case 'dismiss':
                return this.flow?.dismissRequest();
        }
    }

    private async startFlow({target, choice}: Extract<VerificationCommand, {type: 'start'}>): Promise<void> {
        if (!this.flow) {
            const createdRequest = await createRequest(this.machine, target, METHODS_BY_CHOICE[choice]);
            this.flow = createdRequest && new Flow(...createdRequest);
        }
    }

    private async receiveRoomEvent(roomId: string, event: ClientEvent): Promise<void> {
        if (isSupportedUserId(event.sender)) {
            using room = new RoomId(roomId);
            await tryUntrustedInput(() => this.machine.receiveVerificationEvent(JSON.stringify(event), room));
            await this.adoptIncomingRequest(event.sender);
        }
    }

    private async adoptIncomingRequest(senderId: string): Promise<void> {
        const request = await findIncomingRequest(this.machine, senderId);
        if (!this.flow) {
            this.flow = request && new Flow(request);
            return;
        }
        if (request && request.flowId !== this.flow.request.flowId) {
            discardRequest(request);
        }
        request?.free();
    }

    /** The machine cancels a new flow while it holds a finished one with the same user. It deletes finished flows during a sync. */
    private async releaseFlow(flow: Flow): Promise<void> {
        if (flow.step.name === 'failed') {
            discardRequest(flow.request);
        }
        flow.free();
        this.flow = undefined;
        await receiveSyncChanges(this.machine, {toDeviceEvents: [], changedUserIds: [], leftUserIds: []});
    }
}
