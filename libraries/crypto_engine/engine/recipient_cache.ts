/**
 * Checking a room's recipients reads every member's identity, devices and Olm sessions, which takes far longer than
 * encrypting. This cache skips the check while its inputs are unchanged. It fails closed: every request empties it,
 * unless that request is known not to affect who gets a room key.
 */
import {RequestType, type OlmMachine} from '@matrix-org/matrix-sdk-crypto-wasm';

import {encryptWithSharedKey, getRotationLimits} from './encryption.ts';

import type {EncryptionResult, EngineRequest, MethodName, MethodParams, OutgoingRequest} from '../messages.ts';
import type {EncryptedRoom} from '../types.ts';
import type {HistoryStore} from './history/store.ts';
import type {BasicEvent, JsonObject} from '@chancery/protocol/events';

/** A room key that every recipient device of `roomJson` has. `OlmMachine` panics if it is used past its rotation limits. */
type SharedKey = {
    roomJson: string;
    remainingMessageCount: number;
    checkedTs: number;
    expiresTs: number;
};

const NEUTRAL_METHODS = new Set<string>([
    'activateBackup',
    'createBackupUpload',
    'createKeyClaim',
    'decryptEvents',
    'encryptEvent',
    'getIdentityStates',
    'getOutgoingRequests',
    'getOwnKeyStatus',
    'getStaleUserIds',
    'importBackedUpKeys',
    'listBundleOffers',
    'mergeGrants',
    'planBundles',
    'signGrants',
    'trackUsers',
] satisfies MethodName[]);

/** `OlmMachine` reads its clock later than this cache does, and rounds it to seconds. */
const EXPIRY_MARGIN_MS = 60_000;

/** A Megolm message starts with a version byte, a tag byte and its index, which is one byte below 128. */
function getMessageIndex(content: JsonObject): number {
    return atob(String(content.ciphertext).slice(0, 4)).charCodeAt(2);
}

function isUsable(key: SharedKey, room: EncryptedRoom): boolean {
    const nowTs = Date.now();
    return key.remainingMessageCount > 0 && nowTs >= key.checkedTs && nowTs < key.expiresTs && key.roomJson === JSON.stringify(room);
}

export class RecipientCache {
    private readonly machine: OlmMachine;
    private readonly historyStore: HistoryStore;
    private readonly keysByRoomId = new Map<string, SharedKey>();

    /** Lists of users, as JSON, for whom no one-time key needs to be claimed. */
    private readonly claimedUserLists = new Set<string>();
    private readonly sharingStartTsByRoomId = new Map<string, number>();
    private lastQueryResponseJson?: string;

    constructor(machine: OlmMachine, historyStore: HistoryStore) {
        this.machine = machine;
        this.historyStore = historyStore;
    }

    /** Call before every request. */
    observeRequest({method, params}: EngineRequest): void {
        if (method === 'receiveResponse') {
            this.observeResponse(params as MethodParams<typeof method>);
        } else if (!NEUTRAL_METHODS.has(method)) {
            this.clearEntries();
        }
    }

    /** An empty `userIds` asks only for the repair of broken sessions, and is never cached. */
    async createKeyClaim(userIds: string[], createClaim: () => Promise<OutgoingRequest | null>): Promise<OutgoingRequest | null> {
        const userList = JSON.stringify(userIds);
        const claim = this.claimedUserLists.has(userList) ? null : await createClaim();
        if (!claim && userIds.length > 0) {
            this.claimedUserLists.add(userList);
        }
        return claim;
    }

    async encryptEvent(room: EncryptedRoom, event: BasicEvent, checkAndEncrypt: () => Promise<EncryptionResult>) {
        const {roomId} = room;
        const key = this.keysByRoomId.get(roomId);
        if (key && isUsable(key, room)) {
            key.remainingMessageCount -= 1;
            return encryptWithSharedKey(this.machine, roomId, event);
        }

        const sharingStartTs = this.sharingStartTsByRoomId.get(roomId) ?? Date.now();
        this.sharingStartTsByRoomId.set(roomId, sharingStartTs);
        this.keysByRoomId.delete(roomId);
        const result = await checkAndEncrypt();
        if (result.status === 'encrypted') {
            this.sharingStartTsByRoomId.delete(roomId);
            await this.addSharedKey(room, result.content, sharingStartTs);
        }
        return result;
    }

    private async addSharedKey(room: EncryptedRoom, content: JsonObject, sharingStartTs: number): Promise<void> {
        const sessionId = String(content.session_id);
        const [storedSession] = await this.historyStore.getList('outbound_sessions', room.roomId);
        const session = storedSession?.sessionId === sessionId ? storedSession : {sessionId, createdTs: sharingStartTs};
        await this.historyStore.updateList('outbound_sessions', room.roomId, () => [session]);

        const {periodMs, messageCount} = getRotationLimits(room);
        this.keysByRoomId.set(room.roomId, {
            roomJson: JSON.stringify(room),
            remainingMessageCount: messageCount - getMessageIndex(content) - 1,
            checkedTs: Date.now(),
            expiresTs: (session.createdTs + periodMs) - EXPIRY_MARGIN_MS,
        });
    }

    /** A member without devices is queried before every event, and applying the same response twice in a row changes nothing. */
    private observeResponse({handle, body}: MethodParams<'receiveResponse'>): void {
        const queryResponseJson = handle.type === RequestType.KeysQuery as number ? JSON.stringify(body) : undefined;
        const isRepeatedQuery = queryResponseJson !== undefined && queryResponseJson === this.lastQueryResponseJson;
        if (!isRepeatedQuery && handle.type !== RequestType.KeysBackup as number) {
            this.clearEntries();
            this.lastQueryResponseJson = queryResponseJson;
        }
    }

    private clearEntries(): void {
        this.keysByRoomId.clear();
        this.claimedUserLists.clear();
        this.lastQueryResponseJson = undefined;
    }
}
