import {hash} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';

import {createGuestForbiddenError} from '#organisation/guests/guest_scope';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';
import {isGuestUser} from '@chancery/protocol/guest_api';
import {getUserLevel} from '@chancery/protocol/power_levels';

import {appendLocalEvent} from './admission/local_events.ts';
import {isEventId, toStateTuple} from './protocol/pdu.ts';
import {assertJoined, loadPowerLevels, loadStateEvent} from './room_state.ts';
import {getRelationColumns} from './store/relation_queries.ts';

import type {DeviceAddress} from '#accounts/session';
import type {RoomAliases} from '#rooms/directory/room_aliases';
import type {RoomMembership} from '#rooms/membership/room_membership';
import type {EventDraft} from './protocol/pdu.ts';
import type {RoomGraph} from './room_graph.ts';
import type {EventReader} from './store/event_store.ts';
import type {RoomBatch} from './store/room_batch.ts';
import type {RoomView} from './store/room_draft.ts';
import type {JsonObject} from '@chancery/protocol/events';
import type {SocketSendRequest} from '@chancery/protocol/socket_api';

type StateEventRequest = {
    roomId: string;
    type: string;
    stateKey: string;
    content: JsonObject;
};

type RoomSenderDependencies = {aliases: RoomAliases; graph: RoomGraph; membership: RoomMembership};

/** Checks that `draft` may redact `content.redacts`, and moves that field to where the room version expects it. */
async function prepareRedaction(reader: EventReader, room: RoomView, draft: EventDraft): Promise<EventDraft> {
    const {redacts, ...content} = draft.content;
    const target = isEventId(redacts) ? (await reader.getEvents([redacts])).get(redacts) : undefined;
    if (target?.roomId !== room.roomId || target.status === 'rejected') {
        throw new MatrixError(404, 'M_NOT_FOUND', 'The event to redact is not in the room');
    }
    if (target.pdu.state_key === '' && (target.pdu.type === EventType.Create || target.pdu.type === EventType.Encryption)) {
        throw new MatrixError(403, 'M_FORBIDDEN', `${target.pdu.type} cannot be redacted`);
    }

    const levels = await loadPowerLevels(reader, room);
    if (target.pdu.sender !== draft.sender && getUserLevel(levels, draft.sender) < levels.redact) {
        throw new MatrixError(403, 'M_FORBIDDEN', `Redacting the event of another user requires power level ${levels.redact}`);
    }
    return room.head.version.hasRedactsInContent ? draft : {...draft, content, redacts: target.eventId};
}

async function assertNoDuplicateAnnotation(batch: RoomBatch, roomId: string, draft: EventDraft): Promise<void> {
    const relation = getRelationColumns(draft);
    const duplicates = relation?.annotation_hash === undefined ? [] : await batch.listRelatedEvents(roomId, relation);
    if (duplicates.length > 0) {
        throw new MatrixError(400, 'M_DUPLICATE_ANNOTATION', 'The user has already annotated the event with this key');
    }
}

/** Sends the events that local users compose, from every transport. */
export class RoomSender {
    readonly #dependencies: RoomSenderDependencies;

    constructor(dependencies: RoomSenderDependencies) {
        this.#dependencies = dependencies;
    }

    /** Resolves to the event ID, which is the same for every repetition of `txnId`. A redaction names its target in `content.redacts`. */
    sendEvent({userId, deviceId}: DeviceAddress, {roomId, txnId, type, content}: SocketSendRequest): Promise<string> {
        const isRedaction = type === EventType.Redaction;
        const key = hash('sha256', JSON.stringify([userId, deviceId, roomId, type, isRedaction && content.redacts, txnId]), 'base64url');
        return this.#dependencies.graph.writeOnce(key, async (batch) => {
            const room = await batch.getRoom(roomId);
            assertJoined(room, userId);

            const draft = {type, sender: userId, content};
            await assertNoDuplicateAnnotation(batch, roomId, draft);
            return appendLocalEvent(batch, room, isRedaction ? await prepareRedaction(batch, room, draft) : draft, {key, deviceId, txnId});
        });
    }

    /** Resolves to the event ID. Repeating the sender's own current state event adds no event. */
    async sendStateEvent(sender: string, {roomId, type, stateKey, content}: StateEventRequest): Promise<string> {
        const {aliases, graph, membership} = this.#dependencies;
        if (type === EventType.Member) {
            return membership.sendMemberEvent({roomId, sender, target: stateKey}, content);
        }
        if (type === EventType.ThirdPartyInvite && isGuestUser(sender)) {
            throw createGuestForbiddenError();
        }
        if (type === EventType.Redaction) {
            throw new MatrixError(400, 'M_INVALID_PARAM', 'A redaction cannot be a state event');
        }
        if (type === EventType.CanonicalAlias && stateKey === '') {
            await aliases.assertValidCanonicalAlias(sender, roomId, content);
        }

        return graph.write(async (batch) => {
            const room = await batch.getRoom(roomId);
            assertJoined(room, sender);

            const current = await loadStateEvent(batch, room, toStateTuple(type, stateKey));
            const isRepetition = current?.pdu.sender === sender && isDeepStrictEqual(current.pdu.content, content);
            return isRepetition ? current.eventId : appendLocalEvent(batch, room, {type, state_key: stateKey, sender, content});
        });
    }
}
