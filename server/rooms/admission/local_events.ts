import {assertEncryptionPolicy} from '#rooms/encryption_policy';
import {selectAuthTuples} from '#rooms/protocol/auth_selection';
import {checkEventFormat} from '#rooms/protocol/event_format';
import {buildEvent} from '#rooms/protocol/event_signing';
import {getNextDepth, MAX_PREV_EVENTS} from '#rooms/protocol/pdu';
import {createNotInRoomError} from '#rooms/room_state';
import {MatrixError} from '@chancery/protocol/errors';

import {admitEvent} from './admit_event.ts';
import {checkAgainstState} from './authorisation.ts';

import type {EventDraft, PduTemplate} from '#rooms/protocol/pdu';
import type {EventReader} from '#rooms/store/event_store';
import type {Extremity} from '#rooms/store/room';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {RoomView} from '#rooms/store/room_draft';
import type {ClientTransaction} from '#rooms/store/stored_event';

/** With too many extremities to cite, it prefers the newest of those at which `sender` is joined. */
function selectPrevEvents({head: {extremities}, states}: RoomView, sender: string): Extremity[] {
    if (extremities.length <= MAX_PREV_EVENTS) {
        return extremities;
    }
    const getRank = ({stateId}: Extremity) => Number(states.getMembership(stateId, sender) === 'join');
    return extremities.toSorted((left, right) => getRank(left) - getRank(right)).slice(-MAX_PREV_EVENTS);
}

function buildTemplate(room: RoomView, draft: EventDraft): PduTemplate {
    checkEventFormat(draft);
    const prevEvents = selectPrevEvents(room, draft.sender);
    if (prevEvents.length === 0) {
        throw createNotInRoomError(draft.sender);
    }

    const authTuples = selectAuthTuples(draft, room.head.version);
    return {
        ...draft,
        room_id: room.roomId,
        origin_server_ts: Date.now(),
        depth: getNextDepth(Math.max(...prevEvents.map(({depth}) => depth))),
        prev_events: prevEvents.map(({eventId}) => eventId),
        auth_events: authTuples.flatMap((tuple) => room.states.getEntry(room.currentStateId, tuple)?.eventId ?? []),
    };
}

/** Builds an event that another server must sign before it is admitted. Throws a 403 unless the current state allows it. */
export async function buildAuthorisedTemplate(reader: EventReader, room: RoomView, draft: EventDraft): Promise<PduTemplate> {
    const template = buildTemplate(room, draft);
    const reason = await checkAgainstState(reader, room, template, room.currentStateId);
    if (reason !== undefined) {
        throw new MatrixError(403, 'M_FORBIDDEN', reason);
    }
    return template;
}

/** Builds, signs and admits an event of a local user. Resolves to its ID. */
export async function appendLocalEvent(
    batch: RoomBatch,
    room: RoomView,
    draft: EventDraft,
    transaction?: ClientTransaction,
): Promise<string> {
    assertEncryptionPolicy(room, draft);
    const {version} = room.head;
    const event = buildEvent(buildTemplate(room, draft), version, batch.signingKey);
    await admitEvent(batch, {origin: 'local', event, version, transaction});
    return event.eventId;
}
