import {loadSession} from '#accounts/sessions';
import {prepareStatement} from '#database/sql';
import {MatrixError} from '@chancery/protocol/errors';
import {getServerName} from '@chancery/protocol/identifiers';
import {MAX_EVENT_BYTES} from '@chancery/protocol/limits';

import type {Session} from '#accounts/session';
import type {Database} from '#database/database';
import type {Settings} from '#settings/schema';
import type {Stream} from '#stream/stream';
import type {StreamTransaction} from '#stream/types';
import type {ToDeviceMessages} from './schemas.ts';
import type {ToDeviceEvent} from '@chancery/protocol/events';

const INSERT_TRANSACTION = prepareStatement(`
    INSERT INTO to_device_transactions (user_id, device_id, event_type, txn_id, created_ts)
    SELECT user_id, device_id, $3, $4, $5 FROM devices WHERE user_id = $1 AND device_id = $2
    ON CONFLICT DO NOTHING
    RETURNING txn_id
`);

// A message addressed to a device takes precedence over one addressed to "*", so a device has one message per position.
const INSERT_MESSAGES = prepareStatement(`
    INSERT INTO to_device_messages (user_id, device_id, position, event_json)
    SELECT DISTINCT ON (devices.user_id, devices.device_id) devices.user_id, devices.device_id, $4::bigint, event_json
    FROM unnest($1::text[], $2::text[], $3::text[]) AS message (user_id, device_id, event_json)
    JOIN devices ON devices.user_id = message.user_id AND message.device_id IN (devices.device_id, '*')
    ORDER BY devices.user_id, devices.device_id, message.device_id = '*'
    RETURNING user_id
`);

const SELECT_MESSAGES = prepareStatement(`
    SELECT position, event_json FROM to_device_messages
    WHERE user_id = $1 AND device_id = $2 AND position > $3 AND position <= $4
    ORDER BY position LIMIT $5
`);

const DELETE_MESSAGES = prepareStatement('DELETE FROM to_device_messages WHERE user_id = $1 AND device_id = $2 AND position <= $3');

/** The messages of one request, from a local or a remote sender. */
export type ToDeviceBatch = {
    sender: string;
    type: string;
    messages: ToDeviceMessages;
};

/** Queues the part of a batch that is addressed to the users of `serverName`, in the transaction that stores the rest. */
type ToDeviceForwarder = (transaction: StreamTransaction, serverName: string, batch: ToDeviceBatch) => void;

type StoredMessage = {position: number; event: ToDeviceEvent};

function serializeMessages({sender, type, messages}: ToDeviceBatch) {
    return [...messages].flatMap(([userId, contents]) => [...contents].map(([deviceId, content]) => {
        const eventJson = JSON.stringify({sender, type, content});
        if (Buffer.byteLength(eventJson) > MAX_EVENT_BYTES) {
            throw new MatrixError(413, 'M_TOO_LARGE', `The message for device ${deviceId} of ${userId} exceeds ${MAX_EVENT_BYTES} bytes`);
        }
        return {userId, deviceId, eventJson};
    }));
}

/** Stores the messages that are addressed to existing local devices, and ignores the others. */
export async function deliverToLocalDevices(transaction: StreamTransaction, batch: ToDeviceBatch): Promise<void> {
    const messages = serializeMessages(batch);
    const recipients = await transaction.query<{user_id: string}>(INSERT_MESSAGES, [
        messages.map(({userId}) => userId),
        messages.map(({deviceId}) => deviceId),
        messages.map(({eventJson}) => eventJson),
        transaction.allocatePosition(),
    ]);
    recipients.forEach((recipient) => transaction.notify('to_device', recipient.user_id));
}

/** Keeps each to-device message until its device has synced past it. */
export class ToDevice {
    readonly #database: Database;
    readonly #stream: Stream;
    readonly #serverName: string;
    #forwarder?: ToDeviceForwarder;

    constructor({database, stream, settings}: {database: Database; stream: Stream; settings: Settings}) {
        this.#database = database;
        this.#stream = stream;
        this.#serverName = settings.serverName;
    }

    setForwarder(forwarder: ToDeviceForwarder): void {
        this.#forwarder = forwarder;
    }

    /** A repeated `txnId` of the same device and `type` sends nothing. */
    sendMessages(session: Session, {type, txnId}: {type: string; txnId: string}, messages: ToDeviceMessages): Promise<void> {
        const batch = {sender: session.userId, type, messages};

        return this.#stream.write(async (transaction) => {
            const insertedRows = await transaction.query(INSERT_TRANSACTION, [session.userId, session.deviceId, type, txnId, Date.now()]);
            if (insertedRows.length === 0) {
                // Either this is a retry, or the device was deleted while the write was queued and this call rejects.
                await loadSession(transaction, session.tokenHash);
                return;
            }
            await deliverToLocalDevices(transaction, batch);
            this.#forwardToRemoteServers(transaction, batch);
        });
    }

    /** Lists the oldest messages with a stream position above `after`, up to and including `upTo`. */
    async listMessages(userId: string, deviceId: string, after: number, upTo: number, limit: number): Promise<StoredMessage[]> {
        const parameters = [userId, deviceId, after, upTo, limit];
        const rows = await this.#database.query<{position: number; event_json: string}>(SELECT_MESSAGES, parameters);
        return rows.map((row) => ({position: row.position, event: JSON.parse(row.event_json) as ToDeviceEvent}));
    }

    async deleteMessages(userId: string, deviceId: string, upTo: number): Promise<void> {
        await this.#database.query(DELETE_MESSAGES, [userId, deviceId, upTo]);
    }

    #forwardToRemoteServers(transaction: StreamTransaction, batch: ToDeviceBatch): void {
        for (const [serverName, messages] of Map.groupBy(batch.messages, ([userId]) => getServerName(userId))) {
            if (serverName !== this.#serverName) {
                this.#forwarder?.(transaction, serverName, {...batch, messages: new Map(messages)});
            }
        }
    }
}
