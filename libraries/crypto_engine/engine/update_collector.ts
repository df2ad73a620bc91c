import {CallEventType} from '@chancery/protocol/calls';

import {consumeIdentifier} from './identifiers.ts';

import type {DecryptedDeviceEvent} from '../device_messages.ts';
import type {EngineUpdates} from '../messages.ts';
import type {RoomKeyId} from '../types.ts';
import type {OlmMachine, RoomKeyInfo, RoomKeyWithheldInfo} from '@matrix-org/matrix-sdk-crypto-wasm';

const SECRET_EVENT_TYPES = new Set(['m.secret.send', 'io.element.msc4385.secret.push']);

/** Buffers the change callbacks of an `OlmMachine`, so that the caller learns of a change only with its commit. */
export class UpdateCollector {
    private roomKeyIds: RoomKeyId[] = [];
    private userIds = new Set<string>();
    private historyRoomIds = new Set<string>();
    private hasNewSecret = false;
    private callEvents: DecryptedDeviceEvent[] = [];

    observeMachine(machine: OlmMachine): void {
        machine.registerRoomKeyUpdatedCallback((roomKeys) => this.addRoomKeys(roomKeys));
        machine.registerRoomKeysWithheldCallback((roomKeys) => this.addRoomKeys(roomKeys));
        machine.registerDevicesUpdatedCallback((userIds) => this.addUsers(userIds));
        machine.registerUserIdentityUpdatedCallback((userId) => this.addUsers([consumeIdentifier(userId)]));
    }

    /** `OlmMachine` has no callback for the arrival of cross-signing keys or custom events. */
    observeDecryptedEvents(events: DecryptedDeviceEvent[]): void {
        this.hasNewSecret ||= events.some(({type}) => SECRET_EVENT_TYPES.has(type));
        this.callEvents.push(...events.filter(({type}) => type === CallEventType.GroupSignal));
    }

    addHistoryRoom(roomId: string): void {
        this.historyRoomIds.add(roomId);
    }

    takeUpdates(): EngineUpdates {
        const {roomKeyIds, hasNewSecret, callEvents} = this;
        const updates = {roomKeyIds, hasNewSecret, callEvents, userIds: [...this.userIds], historyRoomIds: [...this.historyRoomIds]};
        this.roomKeyIds = [];
        this.userIds = new Set();
        this.historyRoomIds = new Set();
        this.hasNewSecret = false;
        this.callEvents = [];
        return updates;
    }

    private addRoomKeys(roomKeys: Array<RoomKeyInfo | RoomKeyWithheldInfo>): Promise<void> {
        for (using roomKey of roomKeys) {
            this.roomKeyIds.push({roomId: consumeIdentifier(roomKey.roomId), sessionId: roomKey.sessionId});
        }
        return Promise.resolve();
    }

    private addUsers(userIds: string[]): Promise<void> {
        for (const userId of userIds) {
            this.userIds.add(userId);
        }
        return Promise.resolve();
    }
}
