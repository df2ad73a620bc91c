import {EventType} from '@chancery/protocol/events';
import {completeKeyRotation} from '@database/writers/encrypted_rooms';
import {readEncryptedRoomRow, readKeyRecipients} from '@queries/encryption';
import {readRoomRow} from '@queries/rooms';
import {readOldestKeyInboxEntry} from '@queries/sync_state';
import {AppError} from '@utils/errors';

import {loadAllMembers} from './members';

import type {EncryptedRoom} from '@chancery/crypto-engine/types';
import type {BasicEvent} from '@chancery/protocol/events';
import type {EncryptedRoomRow} from '@database/rows';
import type {Reader} from '@database/transaction';
import type {KeyInbox} from '@managers/key_inbox';
import type {SessionContext} from '@typings/session';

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
    return {type: EventType.Encrypted, content: await encryption.encryptEvent(room, event)};
}
