import {runAction} from '@actions/run_action';
import {getRecipientIds} from '@chancery/crypto-engine/recipients';
import {EventType} from '@chancery/protocol/events';
import {completeKeyRotation} from '@database/writers/encrypted_rooms';
import {replaceUnreachableServers} from '@database/writers/unreachable_servers';
import {readEncryptedRoomRow, readKeyRecipients} from '@queries/encryption';
import {readRoomRow} from '@queries/rooms';
import {readOldestKeyInboxEntry} from '@queries/sync_state';
import {readUnreachableServers} from '@queries/unreachable_servers';
import {AppError} from '@utils/errors';

import {loadAllMembers} from './members';

import type {EncryptedRoom} from '@chancery/crypto-engine/types';
import type {BasicEvent} from '@chancery/protocol/events';
import type {EncryptedRoomRow} from '@database/rows';
import type {Reader} from '@database/transaction';
import type {KeyInbox} from '@managers/key_inbox';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

type Readiness =
    | {status: 'unencrypted'}
    | {status: 'stale'}
    | {status: 'ready'; row: EncryptedRoomRow; room: EncryptedRoom};

async function readReadiness(reader: Reader, roomId: string): Promise<Readiness> {
    const row = await readEncryptedRoomRow(reader, roomId);
    if (!row) {
        return {status: 'unencrypted'};
    }

    const room = await readRoomRow(reader, roomId);
    if (room?.membership !== 'join') {
        throw new AppError('forbidden', `The account is not joined to ${roomId}`);
    }
    if (!room.has_all_members || await readOldestKeyInboxEntry(reader)) {
        return {status: 'stale'};
    }
    return {status: 'ready', row, room: await readKeyRecipients(reader, row)};
}

/** A room key cannot be shared for an earlier event, so an event waits for every server that the person has not skipped. */
async function checkUnreachableServers({database}: SessionContext, roomId: string, serverNames: string[]): Promise<void> {
    const rows = await database.read((reader) => readUnreachableServers(reader, roomId));
    if (rows.length > 0 || serverNames.length > 0) {
        await database.write((transaction) => replaceUnreachableServers(transaction, roomId, serverNames));
    }

    const awaitedNames = serverNames.filter((serverName) => !rows.some((row) => row.server_name === serverName && row.is_skipped));
    if (awaitedNames.length > 0) {
        throw new AppError('remote_unreachable', `Cannot fetch device keys from ${awaitedNames.join(', ')}`);
    }
}

/**
 * Fetches the known members' devices and opens Olm sessions ahead of an event, which is half of the work of a first message.
 * It shares no room key, and `encryptForRoom` repeats whatever it leaves undone.
 */
export function prepareEncryption({account, database, encryption}: SessionContext, roomId: string): Promise<ActionResult<void>> {
    return runAction(async () => {
        const room = await database.read(async (reader) => {
            const row = await readEncryptedRoomRow(reader, roomId);
            return row && readKeyRecipients(reader, row);
        });
        if (room) {
            await encryption.services.keyExchange.prepareRecipients(getRecipientIds(room, account.userId));
        }
    });
}

/** Returns the event to send. In an encrypted room, first waits until the member list is complete and the key inbox is empty. */
export async function encryptForRoom(session: SessionContext, keyInbox: KeyInbox, roomId: string, event: BasicEvent): Promise<BasicEvent> {
    const {database, encryption} = session;
    let readiness = await database.read((reader) => readReadiness(reader, roomId));
    while (readiness.status === 'stale') {
        await loadAllMembers(session, roomId);
        await keyInbox.drain();
        readiness = await database.read((reader) => readReadiness(reader, roomId));
    }
    if (readiness.status === 'unencrypted') {
        return event;
    }

    const {row, room} = readiness;
    if (row.pending_rotation_count > 0) {
        await encryption.discardRoomKey(roomId);
        await database.write((transaction) => completeKeyRotation(transaction, row));
    }
    const content = await encryption.encryptEvent(room, event, (serverNames) => checkUnreachableServers(session, roomId, serverNames));
    return {type: EventType.Encrypted, content};
}
