import {consumeIdentifier} from './identifiers.ts';

import type {EngineUpdates} from '../messages.ts';
import type {RoomKeyId} from '../types.ts';
import type {OlmMachine, RoomKeyInfo, RoomKeyWithheldInfo} from '@matrix-org/matrix-sdk-crypto-wasm';

/** Buffers the change callbacks of an `OlmMachine`, so that the caller learns of a change only with its commit. */
export class UpdateCollector {
    private roomKeyIds: RoomKeyId[] = [];
    private userIds = new Set<string>();

    observeMachine(machine: OlmMachine): void {
        machine.registerRoomKeyUpdatedCallback((roomKeys) => this.addRoomKeys(roomKeys));
        machine.registerRoomKeysWithheldCallback((roomKeys) => this.addRoomKeys(roomKeys));
        machine.registerDevicesUpdatedCallback((userIds) => this.addUsers(userIds));
        machine.registerUserIdentityUpdatedCallback((userId) => this.addUsers([consumeIdentifier(userId)]));
    }

    takeUpdates(): EngineUpdates {
        const updates = {roomKeyIds: this.roomKeyIds, userIds: [...this.userIds]};
        this.roomKeyIds = [];
        this.userIds = new Set();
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
