// Sends the room key bundles that the account owes, and shares its grants with its other devices through room account
// data. The engine decides who is owed what (see `engine/history/grants.ts`).

import {toByteArray} from 'base64-js';

import {loadAllMembers} from '@actions/remote/members';
import {uploadBytes} from '@client/rest/media';
import {putAccountData} from '@client/rest/users';
import {createOnlineTask, createSessionTask} from '@managers/session_task';
import {readAccountData, readRoomIdsWithAccountData} from '@queries/account_data';
import {readEncryptedRoomRow, readKeyRecipients} from '@queries/encryption';
import {readRoomRow} from '@queries/rooms';
import {AppError} from '@utils/errors';
import {runForEach} from '@utils/run_for_each';

import type {BundleDelivery, EncryptedBundle} from '@chancery/crypto-engine/history_messages';
import type {EncryptedRoom} from '@chancery/crypto-engine/types';
import type {Reader} from '@database/transaction';
import type {KeyBackup} from '@encryption/backup/key_backup';
import type {KeyInbox} from '@managers/key_inbox';
import type {SessionContext} from '@typings/session';
import type {BackgroundTask} from '@utils/background_task';

export const KEY_GRANTS_TYPE = 'app.chancery.key_grants';

type GrantRoom = {
    task: BackgroundTask;

    /** Undefined during a run, when a change of any user may matter. */
    pendingUserIds?: string[];
};

/** Resolves with undefined unless the account is joined to the encrypted room and knows all its members. */
async function readCompleteRoom(reader: Reader, roomId: string): Promise<EncryptedRoom | undefined> {
    const room = await readRoomRow(reader, roomId);
    const row = await readEncryptedRoomRow(reader, roomId);
    return row && room?.membership === 'join' && room.has_all_members ? readKeyRecipients(reader, row) : undefined;
}

export class BundleSender {
    private readonly session: SessionContext;
    private readonly backup: KeyBackup;
    private readonly keyInbox: KeyInbox;
    private readonly rooms = new Map<string, GrantRoom>();

    constructor(session: SessionContext, backup: KeyBackup, keyInbox: KeyInbox) {
        this.session = session;
        this.backup = backup;
        this.keyInbox = keyInbox;
    }

    start(): void {
        const {database, encryption, signal, store} = this.session;
        const discoveryTask = createSessionTask('Listing published key grants', signal, async () => {
            const roomIds = await database.read((reader) => readRoomIdsWithAccountData(reader, KEY_GRANTS_TYPE));
            this.requestRuns(roomIds.filter((roomId) => !this.rooms.has(roomId)));
        });

        encryption.services.subscribe(({historyRoomIds, userIds}) => {
            this.requestRuns([...historyRoomIds, ...this.listRoomIdsAwaiting(userIds)]);
        });
        database.subscribe((changes) => {
            this.requestRuns([...changes.getRoomIds(['account_data', 'members'])].filter((roomId) => this.rooms.has(roomId)));
            if (changes.hasTable('account_data')) {
                discoveryTask.requestRun();
            }
        });
        store.subscribe((state, previousState) => {
            if (state.trust !== previousState.trust || state.backup !== previousState.backup) {
                this.requestRuns([...this.rooms.keys()]);
            }
        });

        discoveryTask.requestRun();
        createSessionTask('Listing key grants', signal, async () => {
            this.requestRuns(await encryption.services.engine.call('listGrantRoomIds', null));
        }).requestRun();
    }

    async publishAllGrants(): Promise<void> {
        const roomIds = await this.session.encryption.services.engine.call('listGrantRoomIds', null);
        await runForEach(roomIds, (roomId) => this.publishGrants(roomId));
    }

    private listRoomIdsAwaiting(userIds: string[]): string[] {
        const isAwaiting = ({pendingUserIds}: GrantRoom) => userIds.some((userId) => pendingUserIds?.includes(userId) ?? true);
        return [...this.rooms].filter(([, room]) => isAwaiting(room)).map(([roomId]) => roomId);
    }

    private requestRuns(roomIds: string[]): void {
        for (const roomId of roomIds) {
            const room: GrantRoom = this.rooms.get(roomId) ?? {
                task: createOnlineTask('Sharing room history', this.session, () => this.processRoom(roomId, room)),
            };
            this.rooms.set(roomId, room);
            room.task.requestRun();
        }
    }

    /** A device that cannot open the backup would send an incomplete history, so it leaves the sending to the others. */
    private async processRoom(roomId: string, grantRoom: GrantRoom): Promise<void> {
        const {encryption, store} = this.session;
        const {trust, backup} = store.getState();
        if (!trust?.isVerified || !backup) {
            return;
        }

        grantRoom.pendingUserIds = undefined;
        const pendingUserIds = await encryption.services.engine.call('mergeGrants', {roomId, published: await this.readGrants(roomId)});
        grantRoom.pendingUserIds = pendingUserIds;
        try {
            if (pendingUserIds.length > 0 && backup.status !== 'key_required') {
                await this.sendDueBundles(roomId);
            }
        } finally {
            await this.publishGrants(roomId);
        }
    }

    private async sendDueBundles(roomId: string): Promise<void> {
        const {database, encryption} = this.session;
        await loadAllMembers(this.session, roomId);
        const room = await database.read((reader) => readCompleteRoom(reader, roomId));
        if (room) {
            await this.keyInbox.drain();
            const deliveries = await encryption.services.engine.call('planBundles', room);

            // Queries the devices of the users that the plan started to track.
            encryption.retryRequests();
            await this.restoreGrantedKeys(roomId, deliveries);
            await runForEach(deliveries, (delivery) => this.deliverBundle(delivery));
        }
    }

    private restoreGrantedKeys(roomId: string, deliveries: BundleDelivery[]): Promise<void> {
        if (deliveries.some(({inviteGrantIds}) => inviteGrantIds.length > 0)) {
            return this.backup.restoreRoom(roomId);
        }
        const sessionIds = new Set(deliveries.flatMap((delivery) => delivery.sessionIds));
        return this.backup.restoreKeys([...sessionIds].map((sessionId) => ({roomId, sessionId})));
    }

    /** A granted key that this device lacks stays owed, for the device that created it. */
    private async deliverBundle(delivery: BundleDelivery): Promise<void> {
        const {engine, keyExchange} = this.session.encryption.services;
        const bundle = await engine.call('buildBundle', delivery);
        if (bundle) {
            await keyExchange.runWithRecipients([delivery.userId], ([unreachableServerName]) => {
                if (unreachableServerName !== undefined) {
                    throw new AppError('remote_unreachable', `Cannot fetch device keys from ${unreachableServerName}`);
                }
                return this.transmitBundle(delivery, bundle);
            });
        }
        const sentIds = new Set(bundle?.sessionIds);
        await engine.call('completeDelivery', {...delivery, sessionIds: delivery.sessionIds.filter((id) => sentIds.has(id))});
    }

    private async transmitBundle(delivery: BundleDelivery, {ciphertext, encryptionInfo}: EncryptedBundle): Promise<void> {
        const {client, encryption: {services: {engine, sender}}} = this.session;
        const mxcUri = await uploadBytes(client, toByteArray(ciphertext));
        const requests = await engine.call('announceBundle', {delivery, mxcUri, encryptionInfo});
        if (requests.length === 0) {
            throw new AppError('encryption_failed', `No device of ${delivery.userId} can receive a room key bundle`);
        }
        await sender.sendInOrder(requests);
    }

    private readGrants(roomId: string) {
        return this.session.database.read((reader) => readAccountData(reader, KEY_GRANTS_TYPE, roomId));
    }

    /** A write can overwrite that of another device. Sync then shows that device the loss, and it publishes again. */
    private async publishGrants(roomId: string): Promise<void> {
        const {account, client, encryption} = this.session;
        const content = await encryption.services.engine.call('signGrants', {roomId, published: await this.readGrants(roomId)});
        if (content) {
            await putAccountData(client, account.userId, KEY_GRANTS_TYPE, content, roomId);
        }
    }
}
