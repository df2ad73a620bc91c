/**
 * The one way into a room's graph, for local and remote events alike.
 *
 * Admission computes the state before the event, runs the auth rules, and stores the event with its verdict. An accepted
 * live event then takes a stream position and advances the extremities and the current state. A rejected or soft-failed
 * event keeps its state, so that later events can cite it, and never enters the history. An event that this server would
 * have to vouch for is refused with a 403 instead of being stored.
 */
import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';
import {getServerName, parseUserId} from '@chancery/protocol/identifiers';

import {CREATE_TUPLE, getStateTuple} from '#rooms/protocol/pdu';
import {getRedactedEventId} from '#rooms/protocol/redaction';
import {EMPTY_STATE_ID, toStateEntry} from '#rooms/store/state_history';

import {authoriseEvent} from './authorisation.ts';
import {applyRedactions} from './redactions.ts';
import {computeExtremities, isActivityEvent, recordMembershipChanges, resolveCurrentState, updateHistoryGaps} from './room_advance.ts';
import {assertSameCreateEvent, citesAllExtremities, computeStateBefore} from './state_computation.ts';

import type {StateBefore} from './state_computation.ts';
import type {Admission, AdmissionResult} from './types.ts';
import type {RoomEvent} from '#rooms/protocol/pdu';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {RoomDraft} from '#rooms/store/room_draft';
import type {StoredEvent} from '#rooms/store/stored_event';

type Placement = AdmissionResult & Pick<StoredEvent, 'state' | 'order' | 'followsGap'> & {isActivity?: boolean};

const OUT_OF_BAND_MEMBERSHIPS = ['invite', 'knock', 'leave', 'ban'] as const;

/** Until the room has state, its version is only another server's claim, which a later admission may correct. */
function adoptRoomVersion(room: RoomDraft, {version}: Admission): void {
    if (room.head.version.id === version.id) {
        return;
    }
    if (room.currentStateId !== EMPTY_STATE_ID) {
        throw new MatrixError(400, 'M_INVALID_PARAM', `The version of ${room.roomId} is ${room.head.version.id}, not ${version.id}`);
    }
    room.updateHead({version});
}

/** An outlier is admitted again once more is known about it. So is a rejected one, whose auth events may have been missing. */
function isAlreadyAdmitted(existing: StoredEvent, {origin}: Admission): boolean {
    if (origin === 'out_of_band' || existing.state) {
        return true;
    }
    return origin === 'outlier' && existing.status === 'accepted';
}

function assertAcceptedIfVouchedFor({origin}: Admission, {status, reason}: AdmissionResult): void {
    if (status !== 'accepted' && (origin === 'local' || origin === 'submitted' || origin === 'remote_join')) {
        throw new MatrixError(403, 'M_FORBIDDEN', reason ?? 'The event was refused earlier');
    }
}

function addStateAfter(room: RoomDraft, event: RoomEvent, stateBeforeId: number, position?: number): number {
    const tuple = getStateTuple(event.pdu);
    return tuple === undefined ? stateBeforeId : room.addState(stateBeforeId, [toStateEntry(tuple, event)], position);
}

/** The servers joined before the event include that of a user whom it removes. A submitting server has the event already. */
function distributeEvent(batch: RoomBatch, room: RoomDraft, {eventId, pdu}: RoomEvent, stateBeforeId: number): void {
    const destinations = room.states.listJoinedServers(stateBeforeId);
    const target = pdu.type === EventType.Member ? pdu.state_key : undefined;
    if (target !== undefined && ['invite', 'knock'].includes(room.states.getMembership(stateBeforeId, target))) {
        destinations.add(getServerName(target));
    }
    destinations.delete(getServerName(pdu.sender));
    batch.outbox.enqueuePdu(batch.transaction, eventId, destinations);
}

function isResident(room: RoomDraft): boolean {
    return room.states.getMemberCounts(room.currentStateId).joinedLocally > 0;
}

async function appendLiveEvent(batch: RoomBatch, room: RoomDraft, {event, origin}: Admission, before: StateBefore): Promise<Placement> {
    const {eventId, pdu} = event;
    const position = batch.transaction.allocatePosition();
    const previousStateId = room.currentStateId;
    const replacesExtremities = origin === 'remote_join' && !isResident(room);

    const isLinear = citesAllExtremities(room, pdu);
    const stateId = addStateAfter(room, event, before.stateId, isLinear ? position : undefined);
    let extremities = [{eventId, depth: pdu.depth, stateId}];
    if (!isLinear) {
        extremities = replacesExtremities ? extremities : await computeExtremities(batch, room, event, stateId);
        await resolveCurrentState(batch, room, extremities, position);
    }

    // The first live event counts as activity, so that a room without messages sorts by its arrival.
    const isActivity = room.head.lastPosition === 0 || isActivityEvent(pdu);
    const activity = isActivity && {activityPosition: position, activityTs: Math.min(pdu.origin_server_ts, Date.now())};
    room.updateHead({extremities, ...activity});
    room.appendToTimeline({position, eventId});
    recordMembershipChanges(batch, room, previousStateId, position);
    updateHistoryGaps(room, eventId, before.missingEventIds, position);
    if (origin === 'local' || origin === 'submitted') {
        distributeEvent(batch, room, event, before.stateId);
    }

    return {
        status: 'accepted',
        state: {before: before.stateId, after: stateId},
        order: {position, offset: 0},
        followsGap: before.missingEventIds.length > 0,
        isActivity,
    };
}

async function placeInGraph(batch: RoomBatch, room: RoomDraft, admission: Admission): Promise<Placement> {
    const {event} = admission;
    const before = await computeStateBefore(batch, room, event.pdu, 'stateBefore' in admission ? admission.stateBefore : undefined);
    const result = await authoriseEvent(batch, room, admission, before.stateId);
    assertAcceptedIfVouchedFor(admission, result);
    if (result.status === 'accepted' && admission.origin !== 'backfilled') {
        return appendLiveEvent(batch, room, admission, before);
    }

    // Backfill continues past a rejected event, whereas a refused live event must not send readers after its ancestors.
    const order = admission.origin === 'backfilled' ? admission.order : undefined;
    updateHistoryGaps(room, event.eventId, order ? before.missingEventIds : [], order?.position ?? 0);
    const after = result.status === 'rejected' ? before.stateId : addStateAfter(room, event, before.stateId);
    return {...result, state: {before: before.stateId, after}, order: result.status === 'accepted' ? order : undefined};
}

function placeOutOfBand(batch: RoomBatch, room: RoomDraft, {event, strippedState = []}: Admission & {origin: 'out_of_band'}): Placement {
    const {eventId, roomId, pdu: {type, content, state_key: userId = ''}} = event;
    const membership = OUT_OF_BAND_MEMBERSHIPS.find((candidate) => candidate === content.membership);
    if (type !== EventType.Member || !membership || parseUserId(userId)?.serverName !== batch.signingKey.serverName) {
        throw new MatrixError(400, 'M_INVALID_PARAM', 'Expected an invite, knock, leave or ban of a user of this server');
    }

    // A resident server receives the event again, with its graph, and changes the membership only if it is authorised.
    if (!isResident(room)) {
        batch.addMembershipChange({userId, roomId, position: batch.transaction.allocatePosition(), membership, eventId, strippedState});
    }
    return {status: 'unverified'};
}

async function placeEvent(batch: RoomBatch, room: RoomDraft, admission: Admission): Promise<Placement> {
    switch (admission.origin) {
        case 'out_of_band':
            return placeOutOfBand(batch, room, admission);
        case 'outlier':
            return authoriseEvent(batch, room, admission);
        default:
            return placeInGraph(batch, room, admission);
    }
}

async function findStoredCopy(batch: RoomBatch, {event: {eventId}, origin}: Admission): Promise<StoredEvent | undefined> {
    if (origin === 'local') {
        return undefined;
    }
    await batch.prefetchEvents([eventId]);
    return (await batch.getEvents([eventId])).get(eventId);
}

/** Admitting an event twice changes nothing and returns the first verdict. */
export async function admitEvent(batch: RoomBatch, admission: Admission): Promise<AdmissionResult> {
    const {eventId, roomId, pdu, json} = admission.event;
    const existing = await findStoredCopy(batch, admission);
    if (existing && isAlreadyAdmitted(existing, admission)) {
        assertAcceptedIfVouchedFor(admission, existing);
        return {status: existing.status};
    }

    const room = await batch.getRoom(roomId);
    adoptRoomVersion(room, admission);
    if (getStateTuple(pdu) === CREATE_TUPLE) {
        assertSameCreateEvent(room, eventId);
    }

    const {status, reason, state, order, followsGap, isActivity} = await placeEvent(batch, room, admission);
    const transaction = admission.origin === 'local' ? admission.transaction : undefined;
    const event = {eventId, roomId, pdu, status, size: json.length, state, order, followsGap, redactedBy: undefined, transaction};
    const pending = {event, json, redacts: getRedactedEventId(pdu, admission.version), isActivity};
    if (existing) {
        batch.rewriteEvent(room, pending);
    } else {
        batch.insertEvent(room, pending);
    }

    // This also prunes the new copy of an outlier that had been redacted.
    await applyRedactions(batch, room, event);
    return {status, reason};
}
