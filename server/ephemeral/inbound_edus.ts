import {z} from 'zod';

import {assertAllowedByAcl} from '#federation/rooms/server_acl';
import {assertUserOfOrigin} from '#federation/transport/authenticator';
import {isInvalidInputError} from '#federation/transport/errors';
import {assertJoined} from '#rooms/room_state';
import {createMapSchema} from '#utils/map_schema';
import {EventType} from '@chancery/protocol/events';
import {NO_THREAD_ID, ReceiptType} from '@chancery/protocol/read_state';
import {identifierSchema, roomIdSchema, userIdSchema} from '@chancery/protocol/room_api';

import type {EduRegistry} from '#federation/inbound/edu_registry';
import type {RoomGraph} from '#rooms/room_graph';
import type {Receipts} from './receipts.ts';
import type {Receipt} from './types.ts';
import type {Typing} from './typing.ts';

const MAX_RECEIPTS_PER_EDU = 1_000;

type Dependencies = {edus: EduRegistry; graph: RoomGraph; receipts: Receipts; typing: Typing};

const typingEduSchema = z.object({room_id: roomIdSchema, user_id: userIdSchema, typing: z.boolean()});
const userReceiptSchema = z.object({
    event_ids: z.tuple([identifierSchema.startsWith('$')], z.string()),
    data: z.object({ts: z.int(), thread_id: identifierSchema.optional()}),
});
const roomReceiptsSchema = z.object({[ReceiptType.Public]: createMapSchema(userIdSchema, userReceiptSchema).optional()});
const receiptEduSchema = createMapSchema(roomIdSchema, roomReceiptsSchema);

function listReceipts(content: z.output<typeof receiptEduSchema>): Receipt[] {
    const type = ReceiptType.Public;
    return [...content].flatMap(([roomId, room]) => [...room[type] ?? []].map(([userId, {event_ids: [eventId], data}]) => (
        {roomId, userId, type, eventId, threadId: data.thread_id ?? NO_THREAD_ID, ts: data.ts}
    )));
}

async function assertMemberOfOrigin(graph: RoomGraph, origin: string, roomId: string, userId: string): Promise<void> {
    assertUserOfOrigin(userId, origin);
    const room = await graph.getLatestRoom(roomId);
    assertJoined(room, userId);
    await assertAllowedByAcl(graph, room, origin);
}

/** An EDU can hold the receipts of several users, so one that is refused does not drop the others. */
async function receiveReceipt({graph, receipts}: Dependencies, origin: string, receipt: Receipt): Promise<void> {
    try {
        await assertMemberOfOrigin(graph, origin, receipt.roomId, receipt.userId);
        await receipts.storeRemoteReceipt(receipt);
    } catch (error) {
        if (!isInvalidInputError(error)) {
            throw error;
        }
    }
}

export function registerEduHandlers(dependencies: Dependencies): void {
    const {edus, graph, typing} = dependencies;
    edus.registerHandler(EventType.Typing, typingEduSchema, async (origin, {room_id: roomId, user_id: userId, typing: isTyping}) => {
        await assertMemberOfOrigin(graph, origin, roomId, userId);
        await typing.setTyping({roomId, userId, isTyping});
    });
    edus.registerHandler(EventType.Receipt, receiptEduSchema, async (origin, content) => {
        const receipts = listReceipts(content).slice(0, MAX_RECEIPTS_PER_EDU);
        await Promise.all(receipts.map((receipt) => receiveReceipt(dependencies, origin, receipt)));
    });
}
