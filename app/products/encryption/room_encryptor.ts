import {Mutex} from 'async-mutex';

import {IdentityChangedError} from './errors';

import type {RequestSender} from './request_sender';
import type {EngineClient} from '@chancery/crypto-engine/client';
import type {EncryptedRoom} from '@chancery/crypto-engine/types';
import type {BasicEvent, JsonObject} from '@chancery/protocol/events';

/** Sharing takes one round, and one more whenever the room key or a device list changes during a round. */
const MAX_SHARING_ROUNDS = 10;

/** Encrypts an event once the server has accepted its room key for every recipient device. */
export class RoomEncryptor {
    private readonly engine: EngineClient;
    private readonly sender: RequestSender;
    private readonly mutexesByRoomId = new Map<string, Mutex>();

    constructor(engine: EngineClient, sender: RequestSender) {
        this.engine = engine;
        this.sender = sender;
    }

    encryptEvent(room: EncryptedRoom, event: BasicEvent): Promise<JsonObject> {
        const mutex = this.mutexesByRoomId.get(room.roomId) ?? new Mutex();
        this.mutexesByRoomId.set(room.roomId, mutex);
        return mutex.runExclusive(() => this.shareKeyAndEncrypt(room, event));
    }

    private async shareKeyAndEncrypt(room: EncryptedRoom, event: BasicEvent): Promise<JsonObject> {
        for (let round = 0; round < MAX_SHARING_ROUNDS; round++) {
            const result = await this.engine.call('encryptEvent', {room, event});
            if (result.status === 'encrypted') {
                return result.content;
            }
            if (result.status === 'identity_changed') {
                throw new IdentityChangedError(result.userIds);
            }
            await this.sender.sendInOrder(result.requests);
        }
        throw new Error(`The room key of ${room.roomId} is not shared after ${MAX_SHARING_ROUNDS} rounds`);
    }
}
