/**
 * The one way into a room's graph, for local and remote events alike.
 *
 * Admission computes the state before the event, runs the auth rules, and stores the event with its verdict. An accepted
 * live event then takes a stream position and advances the extremities and the current state. A rejected or soft-failed
 * event keeps its state, so that later events can cite it, and never enters the history. An event that this server would
 * have to vouch for is refused with a 403 instead of being stored.
 */

import {updateListing} from '#rooms/directory/room_listing';
import {ACTIVE_MEMBERSHIPS, assertCanEnterRoom} from '#rooms/membership/room_entry';
import {encodeCanonicalJson} from '#rooms/protocol/canonical_json';
import {CREATE_TUPLE, getStateTuple} from '#rooms/protocol/pdu';
import {getRedactedEventId} from '#rooms/protocol/redaction';
import {EMPTY_STATE_ID, toStateEntry} from '#rooms/store/state_history';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';
import {getServerName, parseUserId} from '@chancery/protocol/identifiers';

import {authoriseEvent} from './authorisation.ts';
import {applyRedactions} from './redactions.ts';
import {
    assertExtremityLimit,
    computeExtremities,
    isActivityEvent,
    recordMembershipChanges,
    resolveCurrentState,
    updateHistoryGaps,
} from './room_advance.ts';
import {assertSameCreateEvent, citesAllExtremities, computeStateBefore} from './state_computation.ts';

import type {RoomEvent, SerializedEvent} from '#rooms/protocol/pdu';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {RoomDraft} from '#rooms/store/room_draft';
import type {StoredEvent} from '#rooms/store/stored_event';
import type {StateBefore} from './state_computation.ts';
import type {Admission, AdmissionResult} from './types.ts';

type Placement = Pick<StoredEvent, 'status' | 'state' | 'order' | 'followsGap'> & {isActivity?: boolean};
type AdmissionContext = {batch: RoomBatch; room: RoomDraft; storeEvent: (placement: Placement) => void};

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

/** An event that another server has already added to the graph is judged by the auth rules alone. */
async function assertEntryIsAllowed(batch: RoomBatch, {event: {roomId, pdu}, origin}: Admission): Promise<void> {
    const isEntry = pdu.type === EventType.Member && ACTIVE_MEMBERSHIPS.has(pdu.content.membership);
    if (isEntry && ['local', 'out_of_band', 'remote_join', 'submitted'].includes(origin)) {
        await assertCanEnterRoom(batch.transaction, roomId, pdu.state_key ?? '');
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

/** State resolution reads the event, so it must be stored first. */
async function advanceRoom({batch, room}: AdmissionContext, {event, origin}: Admission, stateId: number, position: number): Promise<void> {
    const {eventId, pdu} = event;
    let extremities = [{eventId, depth: pdu.depth, stateId}];
    if (!citesAllExtremities(room, pdu)) {
        const replacesExtremities = origin === 'remote_join' && !isResident(room);
        extremities = replacesExtremities ? extremities : await computeExtremities(batch, room, event, stateId);
        await resolveCurrentState(batch, room, extremities, position);
    }
    room.updateHead({extremities});
    room.appendToTimeline({position, eventId});
}

async function appendLiveEvent(context: AdmissionContext, admission: Admission, before: StateBefore): Promise<void> {
    const {batch, room, storeEvent} = context;
    const {event, origin} = admission;
    const position = batch.transaction.allocatePosition();
    const previousStateId = room.currentStateId;
    const after = addStateAfter(room, event, before.stateId, citesAllExtremities(room, event.pdu) ? position : undefined);

    // The first live event counts as activity, so that a room without messages sorts by its arrival.
    const isActivity = room.head.lastPosition === 0 || isActivityEvent(event.pdu);
    if (isActivity) {
        room.updateHead({activityPosition: position, activityTs: Math.min(event.pdu.origin_server_ts, Date.now())});
    }

    const followsGap = before.missingEventIds.length > 0;
    storeEvent({status: 'accepted', state: {before: before.stateId, after}, order: {position, offset: 0}, followsGap, isActivity});
    await advanceRoom(context, admission, after, position);
    if (room.currentStateId !== previousStateId) {
        recordMembershipChanges(batch, room, previousStateId, position);
        await updateListing(batch, room, previousStateId);
        await batch.notifyStateObservers(room, previousStateId);
    }
    updateHistoryGaps(room, event.eventId, before.missingEventIds, position);
    if (origin === 'local' || origin === 'submitted') {
        distributeEvent(batch, room, event, before.stateId);
    }
}

async function admitToGraph(context: AdmissionContext, admission: Admission): Promise<AdmissionResult> {
    const {batch, room, storeEvent} = context;
    const {event} = admission;
    if (admission.origin === 'received' || admission.origin === 'submitted') {
        await assertExtremityLimit(batch, room, event);
    }

    const before = await computeStateBefore(batch, room, event.pdu, 'stateBefore' in admission ? admission.stateBefore : undefined);
    const result = await authoriseEvent(batch, room, admission, before.stateId);
    const {status} = result;
    assertAcceptedIfVouchedFor(admission, result);
    if (status === 'accepted' && admission.origin !== 'backfilled') {
        await appendLiveEvent(context, admission, before);
        return result;
    }

    // Backfill continues past a rejected event, whereas a refused live event must not send readers after its ancestors.
    const order = admission.origin === 'backfilled' ? admission.order : undefined;
    updateHistoryGaps(room, event.eventId, order ? before.missingEventIds : [], order?.position ?? 0);
    const after = status === 'rejected' ? before.stateId : addStateAfter(room, event, before.stateId);
    storeEvent({status, state: {before: before.stateId, after}, order: status === 'accepted' ? order : undefined});
    if (order) {
        batch.transaction.notify('backfill', room.roomId);
    }
    return result;
}

async function admitOutlier({batch, room, storeEvent}: AdmissionContext, admission: Admission): Promise<AdmissionResult> {
    const result = await authoriseEvent(batch, room, admission);
    storeEvent(result);
    return result;
}

function admitOutOfBand({batch, room, storeEvent}: AdmissionContext, admission: Admission & {origin: 'out_of_band'}): AdmissionResult {
    const {event: {eventId, roomId, pdu: {type, content, state_key: userId = ''}}, strippedState = []} = admission;
    const membership = OUT_OF_BAND_MEMBERSHIPS.find((candidate) => candidate === content.membership);
    if (type !== EventType.Member || !membership || parseUserId(userId)?.serverName !== batch.signingKey.serverName) {
        throw new MatrixError(400, 'M_INVALID_PARAM', 'Expected an invite, knock, leave or ban of a user of this server');
    }

    // A resident server receives the event again, with its graph, and changes the membership only if it is authorised.
    if (!isResident(room) || (membership === 'leave' && room.states.getMembership(room.currentStateId, userId) === 'leave')) {
        batch.addMembershipChange({userId, roomId, position: batch.transaction.allocatePosition(), membership, eventId, strippedState});
    }
    storeEvent({status: 'unverified'});
    return {status: 'unverified'};
}

async function admitByOrigin(context: AdmissionContext, admission: Admission): Promise<AdmissionResult> {
    switch (admission.origin) {
        case 'out_of_band':
            return admitOutOfBand(context, admission);
        case 'outlier':
            return admitOutlier(context, admission);
        default:
            return admitToGraph(context, admission);
    }
}

async function findStoredCopy(batch: RoomBatch, {event: {eventId}, origin}: Admission): Promise<StoredEvent | undefined> {
    if (origin === 'local') {
        return undefined;
    }
    await batch.prefetchEvents([eventId]);
    return (await batch.getEvents([eventId])).get(eventId);
}

/** A peer may send a redacted copy of an outlier, as backfill of hidden history does. That must not erase the room's state. */
function selectFullerCopy(incoming: SerializedEvent, stored: StoredEvent | undefined): SerializedEvent {
    if (!stored || JSON.stringify(incoming.pdu.content).length > JSON.stringify(stored.pdu.content).length) {
        return incoming;
    }
    return {...incoming, pdu: stored.pdu, json: encodeCanonicalJson(stored.pdu)};
}

/** Admitting an event twice changes nothing and returns the first verdict. */
export async function admitEvent(batch: RoomBatch, request: Admission): Promise<AdmissionResult> {
    const existing = await findStoredCopy(batch, request);
    if (existing && isAlreadyAdmitted(existing, request)) {
        assertAcceptedIfVouchedFor(request, existing);
        return {status: existing.status};
    }

    const admission = {...request, event: selectFullerCopy(request.event, existing)};
    const {eventId, roomId, pdu, json} = admission.event;
    const room = await batch.getRoom(roomId);
    adoptRoomVersion(room, admission);
    await assertEntryIsAllowed(batch, admission);
    if (getStateTuple(pdu) === CREATE_TUPLE) {
        assertSameCreateEvent(room, eventId);
    }

    const transaction = admission.origin === 'local' ? admission.transaction : undefined;
    const storeEvent = ({status, state, order, followsGap, isActivity}: Placement) => {
        const event = {
            eventId,
            roomId,
            pdu,
            status,
            size: json.length,
            state,
            order,
            followsGap,
            hasBundledChildren: batch.hasBundledChildren(eventId),
            redactedBy: undefined,
            transaction,
        };
        const pending = {event, json, redacts: getRedactedEventId(pdu, admission.version), isActivity};
        return existing ? batch.rewriteEvent(room, pending) : batch.insertEvent(room, pending);
    };
    const result = await admitByOrigin({batch, room, storeEvent}, admission);

    // This also prunes the new copy of an outlier that had been redacted.
    await applyRedactions(batch, room, admission.event);
    return result;
}
