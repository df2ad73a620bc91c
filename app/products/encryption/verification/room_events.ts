// Two people verify each other through events in their direct room. Some apps encrypt those events and others do not,
// so they are read from the database, where both kinds end up as plaintext.

import {QR_CODE_LIFETIME_MS} from '@chancery/protocol/qr_login_api';
import {isRoomVerificationRequest, VERIFICATION_READY_TYPE} from '@chancery/protocol/verification';
import {parseContent} from '@database/rows';
import {createSessionTask} from '@managers/session_task';

import type {VerificationManager} from './verification_manager';
import type {EventRow} from '@database/rows';
import type {Reader} from '@database/transaction';
import type {SessionContext} from '@typings/session';

type VerificationEventRow = EventRow & {is_answered: number};

/** The first condition is that of the index `events_verification`. */
function readRecentEvents(reader: Reader): Promise<VerificationEventRow[]> {
    return reader.query(`
        SELECT *, EXISTS (
            SELECT 1 FROM events reply WHERE reply.room_id = events.room_id AND reply.related_event_id = events.event_id
        ) AS is_answered
        FROM events INDEXED BY events_verification
        WHERE (type GLOB 'm.key.verification.*' OR instr(content, '"msgtype":"m.key.verification.request"'))
            AND origin_ts > ? AND (SELECT joined_member_count FROM rooms WHERE rooms.room_id = events.room_id) <= 2
        ORDER BY room_id, position
    `, Date.now() - QR_CODE_LIFETIME_MS);
}

async function deliverEvent(session: SessionContext, verification: VerificationManager, row: VerificationEventRow): Promise<void> {
    const {account, encryption, store} = session;
    const {type, sender} = row;
    const event = {type, sender, content: parseContent(row.content), event_id: row.event_id, origin_server_ts: row.origin_ts};
    if (sender === account.userId) {
        if (row.related_event_id === store.getState().verification?.flowId) {
            await verification.runCommand({type: 'dismiss'});
        }
        return;
    }

    const isRequest = isRoomVerificationRequest(event);
    if (isRequest && row.is_answered) {
        return;
    }
    if (isRequest || type === VERIFICATION_READY_TYPE) {
        // The engine ignores these events unless it knows the sending device.
        await encryption.services.keyExchange.queryKeys([sender]);
    }
    await verification.runCommand({type: 'receive_room_event', roomId: row.room_id, event});
    encryption.retryRequests();
}

/** Passes each recent verification event of a direct room to the engine, once. */
export function startRoomEventDelivery(session: SessionContext, verification: VerificationManager): void {
    let deliveredEventIds = new Set<string>();
    const task = createSessionTask('Delivering verification events', session.signal, async () => {
        const rows = await session.database.read(readRecentEvents);
        for (const row of rows.filter(({event_id: eventId}) => !deliveredEventIds.has(eventId))) {
            await deliverEvent(session, verification, row);
            deliveredEventIds.add(row.event_id);
        }
        deliveredEventIds = new Set(rows.map((row) => row.event_id));
    });

    session.database.subscribe((changes) => {
        if (changes.hasTable('events')) {
            task.requestRun();
        }
    });
    task.requestRun();
}
