/** How receipts and typing cross from the guest's server to the host's, whichever implementations they are. */
import {beforeEach, expect, test} from 'vitest';

import {getTypingUserIds, listReceipts, sendReceipt, setTyping} from '../rooms/ephemeral_requests.ts';
import {sendMessage} from '../rooms/room_requests.ts';

import {createSharedRoom, readLabels, readSyncedRoom} from './room_assertions.ts';

import type {TestUser} from '../server/test_user.ts';
import type {CreateParticipants} from './room_contract.ts';

export function defineEphemeralTests(createParticipants: CreateParticipants): void {
    let host: TestUser;
    let guest: TestUser;
    let roomId: string;
    let eventId: string;

    const readReceipts = async () => listReceipts(await readSyncedRoom(host, roomId));
    const readTypingUserIds = async () => getTypingUserIds(await readSyncedRoom(host, roomId)) ?? [];

    beforeEach(async () => {
        ({host, guest} = await createParticipants());
        roomId = await createSharedRoom(host, [guest]);
        eventId = await sendMessage(host, roomId, 'hello');
        await expect.poll(() => readLabels(guest, roomId)).toEqual(['hello']);
    });

    test('a public receipt arrives, and an earlier private one does not', async () => {
        await sendReceipt(guest, roomId, eventId, {type: 'm.read.private', threadId: 'main'});
        await sendReceipt(guest, roomId, eventId);
        await expect.poll(readReceipts).toEqual([{userId: guest.userId, type: 'm.read', eventId}]);
    });

    test('a threaded receipt keeps its thread', async () => {
        await sendReceipt(guest, roomId, eventId, {threadId: 'main'});
        await expect.poll(readReceipts).toMatchObject([{eventId, threadId: 'main'}]);
    });

    test('typing starts and stops', async () => {
        await setTyping(guest, roomId, true);
        await expect.poll(readTypingUserIds).toEqual([guest.userId]);
        await setTyping(guest, roomId, false);
        await expect.poll(readTypingUserIds).toEqual([]);
    });
}
