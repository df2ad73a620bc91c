import {randomBytes, randomUUID} from 'node:crypto';

import {MatrixError} from '@chancery/protocol/errors';
import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {createEncryptionManager, deleteEncryptionStore} from '@encryption/manager';

import type {DecryptionResult, EncryptedEvent, EncryptedRoom, RoomKeyId, SyncChanges} from '@chancery/crypto-engine/types';
import type {EncryptionManager, SendMatrixRequest} from '@encryption/types';
import type {TestUser} from '@test/server/test_user';
import type {CryptoHost} from '@typings/platform/crypto_host';

/** Decides the outcome of a request of the manager. `send` forwards it to the server. */
type RequestInterceptor = (path: string, send: () => Promise<unknown>) => Promise<unknown>;

const V3 = '/_matrix/client/v3';

export const forwardRequest: RequestInterceptor = (_path, send) => send();
export const dropRequest: RequestInterceptor = () => Promise.reject(new Error('Network request failed'));

/** An encryption manager for one signed-in device, with explicit syncs in place of the rest of the app. */
export class TestDevice {
    readonly user: TestUser;
    readonly host: CryptoHost;
    readonly changedRoomKeyIds: RoomKeyId[] = [];
    readonly changedUserIds: string[] = [];
    readonly backgroundErrors: unknown[] = [];
    storeKey = randomBytes(32).toString('hex');
    interceptRequest = forwardRequest;
    manager: EncryptionManager;
    private syncToken?: string;

    constructor(user: TestUser, host: CryptoHost) {
        this.user = user;
        this.host = host;
        this.manager = this.createManager();
    }

    async start(): Promise<void> {
        await this.manager.start();
        await this.manager.publishKeys();
        await this.sync();
    }

    async restart(): Promise<void> {
        await this.manager.close();
        this.manager = this.createManager();
        await this.manager.start();
    }

    async wipe(): Promise<void> {
        await this.manager.close();
        await deleteEncryptionStore(this.host, this.user.deviceId);
    }

    /** Holds the next request to `endpoint`. `send` forwards it and discards the response; `resume` completes it. */
    suspendRequest(endpoint: string): Promise<{send: () => Promise<unknown>; resume: () => void}> {
        return new Promise((resolveSuspension) => {
            this.interceptRequest = (path, send) => {
                if (!path.endsWith(endpoint)) {
                    return send();
                }
                this.interceptRequest = forwardRequest;
                return new Promise((resolve) => resolveSuspension({send, resume: () => resolve(send())}));
            };
        });
    }

    /** Advances the sync token without passing the changes to the manager. */
    async fetchSyncChanges(): Promise<SyncChanges> {
        const response = await this.user.get(`${V3}/sync`, {since: this.syncToken, timeout: 0});
        this.syncToken = response.next_batch;
        return {
            toDeviceEvents: response.to_device?.events ?? [],
            changedUserIds: response.device_lists?.changed ?? [],
            leftUserIds: response.device_lists?.left ?? [],
            oneTimeKeyCounts: response.device_one_time_keys_count,
            unusedFallbackKeyTypes: response.device_unused_fallback_key_types,
        };
    }

    async sync(): Promise<void> {
        await this.manager.receiveSyncChanges(await this.fetchSyncChanges());
    }

    async sendText(room: EncryptedRoom, body: string): Promise<EncryptedEvent> {
        const content = await this.manager.encryptEvent(room, {type: EventType.Message, content: {msgtype: 'm.text', body}});
        const roomPath = `${V3}/rooms/${encodeURIComponent(room.roomId)}`;
        const {event_id: eventId} = await this.user.put(`${roomPath}/send/${EventType.Encrypted}/${randomUUID()}`, content);
        return {roomId: room.roomId, event: await this.user.get(`${roomPath}/event/${encodeURIComponent(eventId)}`)};
    }

    async decryptEvent(event: EncryptedEvent): Promise<DecryptionResult> {
        const [result] = await this.manager.decryptEvents([event]);
        return result;
    }

    async syncAndDecrypt(event: EncryptedEvent): Promise<DecryptionResult> {
        await this.sync();
        return this.decryptEvent(event);
    }

    private createManager(): EncryptionManager {
        return createEncryptionManager({
            userId: this.user.userId,
            deviceId: this.user.deviceId,
            host: this.host,
            storeKey: this.storeKey,
            sendRequest: (method, path, body) => this.interceptRequest(path, () => this.sendRequest(method, path, body)),
            onRoomKeysChanged: (roomKeyIds) => this.changedRoomKeyIds.push(...roomKeyIds),
            onDevicesChanged: (userIds) => this.changedUserIds.push(...userIds),
            onBackgroundError: (error) => this.backgroundErrors.push(error),
        });
    }

    private async sendRequest(...[method, path, body]: Parameters<SendMatrixRequest>): Promise<unknown> {
        const response = await this.user.request(method, path, {body});
        if (response.status !== 200) {
            const {errcode, error, ...fields} = response.body;
            throw new MatrixError(response.status, errcode, error, fields);
        }
        return response.body;
    }
}

export async function createEncryptedRoom(creator: TestUser, members: TestUser[], invitees: TestUser[] = []): Promise<EncryptedRoom> {
    const encryptionContent = {algorithm: MEGOLM_ALGORITHM};
    const {room_id: roomId} = await creator.post(`${V3}/createRoom`, {
        preset: 'private_chat',
        invite: [...members, ...invitees].map(({userId}) => userId),
        initial_state: [{type: EventType.Encryption, state_key: '', content: encryptionContent}],
    });
    await Promise.all(members.map((member) => member.post(`${V3}/rooms/${encodeURIComponent(roomId)}/join`)));
    return {
        roomId,
        joinedUserIds: [creator, ...members].map(({userId}) => userId),
        invitedUserIds: invitees.map(({userId}) => userId),
        historyVisibility: 'shared',
        encryptionContent,
    };
}
