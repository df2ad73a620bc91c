import {getMemberUserId} from '#rooms/store/state_history';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType, isJsonObject} from '@chancery/protocol/events';
import {getServerName} from '@chancery/protocol/identifiers';

import {resolveToChanges} from './state_computation.ts';

import type {Pdu, RoomEvent} from '#rooms/protocol/pdu';
import type {Extremity} from '#rooms/store/room';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {RoomDraft} from '#rooms/store/room_draft';
import type {Membership} from '@chancery/protocol/events';

/** Bounds the states that one admission resolves while it holds the stream's lock. */
export const MAX_EXTREMITIES = 100;

const MAX_HISTORY_GAPS = 200;
const MAX_SUPERSEDED_EVENTS = 1_000;
const ACTIVITY_TYPES = new Set<string>([
    EventType.Message,
    EventType.Encrypted,
    'm.sticker',
    'm.call.invite',
    'm.poll.start',
    'org.matrix.msc3381.poll.start',
]);
const SILENT_RELATION_TYPES = new Set<unknown>(['m.annotation', 'm.reference', 'm.replace']);

/** True if a room list would preview the event. Reactions, edits and votes are told apart by their unencrypted relation. */
export function isActivityEvent({type, content, state_key: stateKey}: Pdu): boolean {
    const relation = content['m.relates_to'];
    return stateKey === undefined && ACTIVITY_TYPES.has(type) && !(isJsonObject(relation) && SILENT_RELATION_TYPES.has(relation.rel_type));
}

/** Rejected and soft-failed events never become extremities, so an event that cites one supersedes its ancestors too. */
async function findSupersededIds(batch: RoomBatch, room: RoomDraft, pdu: Pdu): Promise<Set<string>> {
    const supersededIds = new Set(pdu.prev_events);
    const isUnvisited = (eventId: string) => !supersededIds.has(eventId);
    let frontier = pdu.prev_events.filter((eventId) => !room.head.extremities.some((extremity) => extremity.eventId === eventId));
    while (frontier.length > 0 && supersededIds.size < MAX_SUPERSEDED_EVENTS) {
        const events = [...(await batch.getEvents(frontier)).values()];
        frontier = events.filter(({status}) => status !== 'accepted').flatMap((event) => event.pdu.prev_events).filter(isUnvisited);
        frontier.forEach((eventId) => supersededIds.add(eventId));
    }
    return supersededIds;
}

export async function computeExtremities(batch: RoomBatch, room: RoomDraft, event: RoomEvent, stateId: number): Promise<Extremity[]> {
    const {eventId, pdu} = event;
    const supersededIds = await findSupersededIds(batch, room, pdu);
    const remaining = room.head.extremities.filter((extremity) => !supersededIds.has(extremity.eventId));

    // An event that fills a gap already has a successor.
    const hasSuccessor = remaining.length > 0 && room.head.gaps.some((gap) => gap.eventId === eventId);
    return hasSuccessor ? remaining : [...remaining, {eventId, depth: pdu.depth, stateId}];
}

/**
 * Throws a 429 if `event` would add an extremity beyond `MAX_EXTREMITIES`, so that it is retried once forks have been merged.
 * Dropping an extremity instead would let a peer undo the state changes on that fork.
 */
export async function assertExtremityLimit(batch: RoomBatch, room: RoomDraft, event: RoomEvent): Promise<void> {
    const extremityCount = room.head.extremities.length;
    if (extremityCount >= MAX_EXTREMITIES && (await computeExtremities(batch, room, event, room.currentStateId)).length > extremityCount) {
        throw new MatrixError(429, 'M_LIMIT_EXCEEDED', `${room.roomId} already has ${extremityCount} forward extremities`);
    }
}

/** Sets the current state to the resolution of `extremities`, unless they have the same states as the present ones. */
export async function resolveCurrentState(batch: RoomBatch, room: RoomDraft, extremities: Extremity[], position: number): Promise<void> {
    const stateIds = new Set(extremities.map(({stateId}) => stateId));
    if (stateIds.symmetricDifference(new Set(room.head.extremities.map(({stateId}) => stateId))).size === 0) {
        return;
    }

    // A parent without children lets the current state continue a branch, which keeps lookups short.
    const parentId = [room.currentStateId, ...stateIds].find((stateId) => !room.states.hasChild(stateId)) ?? room.currentStateId;
    const changes = await resolveToChanges(batch, room, [...stateIds], parentId);
    if (changes.length > 0 || parentId !== room.currentStateId) {
        room.addState(parentId, changes, position);
    }
}

/** Records the membership differences between `previousStateId` and the current state, whatever caused them. */
export function recordMembershipChanges(batch: RoomBatch, room: RoomDraft, previousStateId: number, position: number): void {
    const {roomId, states} = room;
    for (const {tuple, eventId = null, value = 'leave'} of states.diffStates(previousStateId, room.currentStateId)) {
        const userId = getMemberUserId(tuple);
        const membership = value as Membership;
        const isProfileChange = membership === 'join' && states.getEntry(previousStateId, tuple)?.value === 'join';
        if (userId === undefined || isProfileChange) {
            continue;
        }

        batch.setMember({roomId, userId, membership});
        if (getServerName(userId) === batch.signingKey.serverName) {
            batch.addMembershipChange({userId, roomId, position, membership, eventId});
        }
    }
}

/** Closes the gap that `eventId` left, and opens one before `position` for each of `missingEventIds`. */
export function updateHistoryGaps(room: RoomDraft, eventId: string, missingEventIds: string[], position: number): void {
    const {gaps} = room.head;
    const remaining = gaps.filter((gap) => gap.eventId !== eventId);
    const newIds = missingEventIds.filter((missingId) => !gaps.some((gap) => gap.eventId === missingId));
    if (remaining.length < gaps.length || newIds.length > 0) {
        room.updateHead({gaps: [...remaining, ...newIds.map((missingId) => ({eventId: missingId, position}))].slice(-MAX_HISTORY_GAPS)});
    }
}
