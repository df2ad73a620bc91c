/** Answers the handshakes by which a user of another server joins, knocks on or leaves a room that this server is in. */

import {assertUserOfOrigin} from '#federation/transport/authenticator';
import {admitEvent} from '#rooms/admission/admit_event';
import {buildAuthorisedTemplate} from '#rooms/admission/local_events';
import {findJoinAuthoriser} from '#rooms/membership/restricted_joins';
import {getJoinAuthoriser} from '#rooms/protocol/auth_selection';
import {countersignEvent} from '#rooms/protocol/event_signing';
import {loadStrippedStateEvents} from '#rooms/room_state';
import {canSeeEvent, createServerViewer} from '#rooms/visibility';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType, type Membership} from '@chancery/protocol/events';
import {getServerName} from '@chancery/protocol/identifiers';

import {parseRoomEvent, verifySignatures} from './event_verification.ts';
import {listStateEventIds} from './history_reader.ts';
import {assertAllowedByAcl} from './server_acl.ts';

import type {RoomEvent, SerializedEvent} from '#rooms/protocol/pdu';
import type {Room} from '#rooms/store/room';
import type {HandshakeMembership} from './outbound_membership.ts';
import type {EventRequest, RoomFederationDependencies, RoomRequest} from './types.ts';

type TemplateRequest = RoomRequest & {userId: string; membership: HandshakeMembership; versionIds: string[]};
export type Submission = EventRequest & {pdu: unknown};

/** Checks that `event` is the membership event that the path of `request` announces, sent by a user of the requesting server. */
export function assertMatchesRequest({eventId, pdu}: RoomEvent, request: EventRequest, membership: Membership): void {
    if (eventId !== request.eventId) {
        throw new MatrixError(400, 'M_INVALID_PARAM', `The ID of the event is ${eventId}, not ${request.eventId}`);
    }
    if (pdu.type !== EventType.Member || pdu.content.membership !== membership) {
        throw new MatrixError(400, 'M_INVALID_PARAM', `Expected an ${EventType.Member} event with membership "${membership}"`);
    }
    if (getServerName(pdu.sender) !== request.origin) {
        throw new MatrixError(400, 'M_INVALID_PARAM', `The sender is not a user of ${request.origin}`);
    }
    if (membership !== 'invite' && pdu.state_key !== pdu.sender) {
        throw new MatrixError(400, 'M_INVALID_PARAM', 'state_key must equal sender');
    }
}

export class InboundMembership {
    readonly #dependencies: RoomFederationDependencies;

    constructor(dependencies: RoomFederationDependencies) {
        this.#dependencies = dependencies;
    }

    async buildTemplate(request: TemplateRequest): Promise<object> {
        const {graph, signingKey} = this.#dependencies;
        const {origin, userId, membership, versionIds} = request;
        assertUserOfOrigin(userId, origin);

        const room = await this.#getResidentRoom(request);
        const versionId = room.head.version.id;
        if (membership !== 'leave' && !versionIds.includes(versionId)) {
            const message = `The room has version ${versionId}, which ${origin} does not support`;
            throw new MatrixError(400, 'M_INCOMPATIBLE_ROOM_VERSION', message, {room_version: versionId});
        }

        const authoriser = membership === 'join' ? await findJoinAuthoriser(graph, room, userId) : undefined;
        const content = {membership, join_authorised_via_users_server: authoriser};
        const draft = {type: EventType.Member, sender: userId, state_key: userId, content};
        const template = await buildAuthorisedTemplate(graph.events, room, draft);
        return {room_version: versionId, event: {...template, origin: signingKey.serverName}};
    }

    async acceptJoin(submission: Submission): Promise<object> {
        const {graph} = this.#dependencies;
        const {eventId, pdu} = await this.#admitSubmission(submission, 'join');
        await this.#exchangeConcurrentEvents(submission);

        const {stateIds, authChainIds} = await listStateEventIds(graph, eventId);
        const events = await graph.events.getEvents([...stateIds, ...authChainIds]);
        const listPdus = (eventIds: string[]) => eventIds.flatMap((id) => events.get(id)?.pdu ?? []);
        return {event: pdu, state: listPdus(stateIds), auth_chain: listPdus(authChainIds), members_omitted: false};
    }

    async acceptKnock(submission: Submission): Promise<object> {
        const {graph} = this.#dependencies;
        const {roomId, pdu} = await this.#admitSubmission(submission, 'knock');
        const events = await loadStrippedStateEvents(graph.events, await graph.getLatestRoom(roomId), pdu.sender);
        return {knock_room_state: events.map((event) => event.pdu)};
    }

    async acceptLeave(submission: Submission): Promise<object> {
        await this.#admitSubmission(submission, 'leave');
        return {};
    }

    /**
     * A join does not cite what happened during its handshake. Without this, the joining server would miss those events, and a
     * server that joined meanwhile would miss the join, until somebody sent another event.
     */
    async #exchangeConcurrentEvents({origin, roomId, eventId: joinId}: EventRequest): Promise<void> {
        const {graph, outbox, stream} = this.#dependencies;
        const room = await graph.getLatestRoom(roomId);
        const {states, currentStateId, head} = room;
        const stateAtJoinId = (await graph.events.findEvent(joinId))?.state?.after ?? currentStateId;
        const newServers = states.listJoinedServers(currentStateId).difference(states.listJoinedServers(stateAtJoinId));
        const viewer = createServerViewer(room, origin);
        const extremities = await graph.events.listEvents(head.extremities.map(({eventId}) => eventId));
        const concurrentEvents = extremities.filter((event) => event.eventId !== joinId && canSeeEvent(viewer, event));

        await stream.write((transaction) => {
            outbox.enqueuePdu(transaction, joinId, newServers);
            concurrentEvents.forEach(({eventId}) => outbox.enqueuePdu(transaction, eventId, [origin]));
        });
    }

    async #getResidentRoom({origin, roomId}: RoomRequest): Promise<Room> {
        const {graph} = this.#dependencies;
        const room = await graph.getLatestRoom(roomId);
        if (!room.isResident) {
            throw new MatrixError(404, 'M_NOT_FOUND', 'This server is not in the room');
        }
        await assertAllowedByAcl(graph, room, origin);
        return room;
    }

    async #admitSubmission(submission: Submission, membership: HandshakeMembership): Promise<SerializedEvent> {
        const room = await this.#getResidentRoom(submission);
        const {version} = room.head;
        const peer = {...this.#dependencies, peerName: submission.origin, roomId: room.roomId, version};
        const digest = parseRoomEvent(peer, submission.pdu);
        assertMatchesRequest(digest.event, submission, membership);

        const event = await this.#signIfAuthorising(room, digest.event);
        await verifySignatures(peer, {...digest, event});
        await peer.graph.write((batch) => admitEvent(batch, {event, version, origin: 'submitted'}));
        return event;
    }

    /** The conditions of a restricted join are checked again, because the peer need not have used our template. */
    async #signIfAuthorising(room: Room, event: SerializedEvent): Promise<SerializedEvent> {
        const {graph, signingKey} = this.#dependencies;
        const authoriser = getJoinAuthoriser(event.pdu, room.head.version);
        if (authoriser === undefined || getServerName(authoriser) !== signingKey.serverName) {
            return event;
        }

        await findJoinAuthoriser(graph, room, event.pdu.sender);
        return countersignEvent(event, room.head.version, signingKey);
    }
}
