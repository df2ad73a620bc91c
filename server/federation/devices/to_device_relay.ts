/** Carries to-device messages between servers. The outbox keeps their order, and the receiver drops a repeated `message_id`. */
import {randomBytes} from 'node:crypto';

import {z} from 'zod';

import {prepareStatement} from '#database/sql';
import {MAX_EDU_BYTES} from '#federation/outbox/outbox';
import {toDeviceMessagesSchema} from '#keys/schemas';
import {deliverToLocalDevices} from '#keys/to_device';
import {identifierSchema, userIdSchema} from '@chancery/protocol/room_api';

import type {Edu} from '#federation/outbox/outbox';
import type {ToDeviceBatch} from '#keys/to_device';
import type {StreamTransaction} from '#stream/types';
import type {JsonObject} from '@chancery/protocol/events';

export const TO_DEVICE_EDU = 'm.direct_to_device';

/** Covers the EDU type, the sender, the event type and the message ID. */
const ENVELOPE_BYTES = 4_096;
const MESSAGE_ID_BYTES = 16;

const INSERT_MESSAGE_ID = prepareStatement(`
    INSERT INTO received_to_device_edus (origin, message_id, created_ts) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING message_id
`);

export const toDeviceEduSchema = z.object({
    sender: userIdSchema,
    type: identifierSchema,
    message_id: identifierSchema,
    messages: toDeviceMessagesSchema,
});

type AddressedMessage = {userId: string; deviceId: string; content: JsonObject};

function splitBySize(messages: AddressedMessage[]): AddressedMessage[][] {
    const chunks: AddressedMessage[][] = [];
    let remainingBytes = 0;
    for (const message of messages) {
        const byteCount = Buffer.byteLength(JSON.stringify(message));
        if (byteCount > remainingBytes) {
            chunks.push([]);
            remainingBytes = MAX_EDU_BYTES - ENVELOPE_BYTES;
        }
        chunks.at(-1)?.push(message);
        remainingBytes -= byteCount;
    }
    return chunks;
}

function groupByRecipient(messages: AddressedMessage[]): JsonObject {
    return Object.fromEntries(Map.groupBy(messages, ({userId}) => userId).entries().map(([userId, userMessages]) => (
        [userId, Object.fromEntries(userMessages.map(({deviceId, content}) => [deviceId, content]))]
    )));
}

export function buildToDeviceEdus({sender, type, messages}: ToDeviceBatch): Edu[] {
    const addressedMessages = [...messages].flatMap(([userId, contents]) => (
        [...contents].map(([deviceId, content]) => ({userId, deviceId, content}))
    ));
    return splitBySize(addressedMessages).map((chunk) => ({
        edu_type: TO_DEVICE_EDU,
        content: {sender, type, message_id: randomBytes(MESSAGE_ID_BYTES).toString('hex'), messages: groupByRecipient(chunk)},
    }));
}

export async function deliverToDeviceEdu(transaction: StreamTransaction, origin: string, content: z.output<typeof toDeviceEduSchema>) {
    const insertedRows = await transaction.query(INSERT_MESSAGE_ID, [origin, content.message_id, Date.now()]);
    if (insertedRows.length > 0) {
        await deliverToLocalDevices(transaction, content);
    }
}
