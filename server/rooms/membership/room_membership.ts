/**
 * Membership changes that local users request.
 *
 * This server builds the event itself when its copy of the room is current. Otherwise a join, knock or leave goes through a
 * server that is in the room. An invite of a remote user needs the signature of that user's server before it is admitted.
 */
import {isDeepStrictEqual} from 'node:util';

import {createGuestForbiddenError} from '#organisation/guests/guest_scope';
import {admitEvent} from '#rooms/admission/admit_event';
import {appendLocalEvent, buildAuthorisedTemplate} from '#rooms/admission/local_events';
import {buildEvent} from '#rooms/protocol/event_signing';
import {CREATE_TUPLE, getNextDepth, toMemberTuple} from '#rooms/protocol/pdu';
import {assertJoined, createNotInRoomError, loadStateEvent} from '#rooms/room_state';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';
import {isGuestUser} from '@chancery/protocol/guest_api';
import {getServerName, isUserId, parseServerName} from '@chancery/protocol/identifiers';
import {MAX_DISPLAY_NAME_LENGTH} from '@chancery/protocol/limits';

import {listJoinedRoomIds, listMembershipChangesInRoom} from './membership_queries.ts';
import {findJoinAuthoriser} from './restricted_joins.ts';
import {assertCanEnterRoom} from './room_entry.ts';

import type {Profile, Users} from '#accounts/users';
import type {Database} from '#database/database';
import type {EventDraft} from '#rooms/protocol/pdu';
import type {RemoteMembershipRequest, RoomFederation} from '#rooms/room_federation';
import type {RoomGraph} from '#rooms/room_graph';
import type {Room} from '#rooms/store/room';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {RoomView} from '#rooms/store/room_draft';
import type {StoredEvent} from '#rooms/store/stored_event';
import type {Settings} from '#settings/schema';
import type {JsonObject, Membership} from '@chancery/protocol/events';
import type {Logger} from 'pino';

const PROFILE_UPDATE_CHUNK_SIZE = 100;

type MembershipRequest = {
    roomId: string;
    sender: string;
    target: string;

    /** Servers to try if the request must go through another server. */
    serverNames?: string[];

    /** The request fails unless the target has one of these memberships. */
    requiredMemberships?: Membership[];
};

type RoomMembershipDependencies = {
    database: Database;
    graph: RoomGraph;
    logger: Logger;
    roomFederation: RoomFederation;
    settings: Settings;
    users: Users;
};

export function toMemberDraft({sender, target}: Pick<MembershipRequest, 'sender' | 'target'>, content: JsonObject): EventDraft {
    return {type: EventType.Member, sender, state_key: target, content};
}

/** A room that everybody has left cannot have advanced on another server. */
function canBuildEvents(room: Room): boolean {
    return room.isResident || (room.head.extremities.length > 0 && room.states.getMemberCounts(room.currentStateId).joined === 0);
}

/** Apps label earlier messages with the name in the current member event, so a leave keeps it. A ban drops it. */
function retainDisplayName(content: JsonObject, current: StoredEvent | undefined): JsonObject {
    const displayname = current?.pdu.content.displayname;
    return content.membership === 'leave' && typeof displayname === 'string' && displayname.length <= MAX_DISPLAY_NAME_LENGTH ?
            {displayname, ...content} :
        content;
}

/** Repeating a request adds no event, so that a client can retry one whose response was lost. */
export async function appendMemberEvent(batch: RoomBatch, room: RoomView, request: MembershipRequest, fields: JsonObject): Promise<string> {
    const {sender, target} = request;
    const current = await loadStateEvent(batch, room, toMemberTuple(target));
    const content = retainDisplayName(fields, current);
    const hasLeftAlready = sender === target && content.membership === 'leave' && current?.pdu.content.membership === 'leave';
    if (hasLeftAlready || (current?.pdu.sender === sender && isDeepStrictEqual(current.pdu.content, content))) {
        return current.eventId;
    }
    return appendLocalEvent(batch, room, toMemberDraft(request, content));
}

export class RoomMembership {
    readonly #dependencies: RoomMembershipDependencies;

    constructor(dependencies: RoomMembershipDependencies) {
        this.#dependencies = dependencies;
    }

    /** Like `sendMemberEvent`, and adds the target's profile. A leave or ban keeps the name that the target had in the room. */
    async changeMembership(request: MembershipRequest, membership: Membership, reason?: string): Promise<void> {
        const isDeparture = membership === 'leave' || membership === 'ban';
        const profile = isDeparture ? await this.#findMemberName(request) : await this.#findProfile(request.target);
        await this.sendMemberEvent(request, {membership, ...profile, ...reason ? {reason} : {}});
    }

    /** Resolves to the ID of the member event. */
    async sendMemberEvent(request: MembershipRequest, requestedContent: JsonObject): Promise<string> {
        const {roomId, sender, target} = request;
        if (!isUserId(target)) {
            throw new MatrixError(400, 'M_INVALID_PARAM', 'The state key of a member event must be a user ID');
        }

        // This server's signature would make a client's claim of authorisation valid.
        const {join_authorised_via_users_server: claimedAuthoriser, ...content} = requestedContent;
        const room = await this.#dependencies.graph.getLatestRoom(roomId);
        if (sender === target && content.membership !== 'invite') {
            return this.#changeOwnMembership(room, request, content);
        }

        assertJoined(room, sender);
        if (content.membership === 'invite') {
            if (isGuestUser(sender)) {
                throw createGuestForbiddenError();
            }
            const createEvent = await loadStateEvent(this.#dependencies.graph.events, room, CREATE_TUPLE);
            await this.loadInviteeProfiles([target], createEvent?.pdu.content ?? {});
            if (!this.isLocalUser(target)) {
                return this.#inviteRemoteUser(room, request, content);
            }
        }
        return this.#sendLocally(request, content);
    }

    isLocalUser(userId: string): boolean {
        return getServerName(userId) === this.#dependencies.settings.serverName;
    }

    /** Throws unless each of `userIds` can be invited to a room with `createContent`. Resolves to the local ones' profiles. */
    async loadInviteeProfiles(userIds: string[], createContent: JsonObject): Promise<Map<string, Profile>> {
        const {roomFederation, users} = this.#dependencies;
        for (const serverName of new Set(userIds.filter((userId) => !this.isLocalUser(userId)).map(getServerName))) {
            await roomFederation.assertServerAllowed(serverName);
            if (createContent['m.federate'] === false) {
                throw new MatrixError(403, 'M_FORBIDDEN', 'This room does not allow people from other organisations');
            }
        }

        const profiles = await users.getProfiles(userIds);
        const unknownId = userIds.find((userId) => this.isLocalUser(userId) && !profiles.has(userId));
        if (unknownId !== undefined) {
            throw new MatrixError(404, 'M_NOT_FOUND', `There is no active account ${unknownId}`);
        }
        return profiles;
    }

    /** Copies the user's current profile into their member event in every joined room. */
    async updateProfile(userId: string): Promise<void> {
        const {database, graph} = this.#dependencies;
        const profile = await this.#findProfile(userId);
        const roomIds = await listJoinedRoomIds(database, userId);
        const updateRoom = (roomId: string) => graph.write(async (batch) => {
            const room = await batch.getRoom(roomId);
            assertJoined(room, userId);
            await appendMemberEvent(batch, room, {roomId, sender: userId, target: userId}, {membership: 'join', ...profile});
        }).catch((error: unknown) => this.#logRefusal(error, roomId, 'A room refused a profile change'));

        for (let index = 0; index < roomIds.length; index += PROFILE_UPDATE_CHUNK_SIZE) {
            await Promise.all(roomIds.slice(index, index + PROFILE_UPDATE_CHUNK_SIZE).map(updateRoom));
        }

        // This call may have overwritten the events of a concurrent, newer change.
        if (!isDeepStrictEqual(profile, await this.#findProfile(userId))) {
            await this.updateProfile(userId);
        }
    }

    async #findProfile(userId: string): Promise<Profile | undefined> {
        return (await this.#dependencies.users.getProfiles([userId])).get(userId);
    }

    /** An overlong name from another server is dropped, since it could make a ban exceed the event size limit. */
    async #findMemberName({roomId, target}: MembershipRequest): Promise<JsonObject> {
        const {graph} = this.#dependencies;
        const event = await loadStateEvent(graph.events, await graph.getLatestRoom(roomId), toMemberTuple(target));
        const displayname = event?.pdu.content.displayname;
        return typeof displayname === 'string' && displayname.length <= MAX_DISPLAY_NAME_LENGTH ? {displayname} : {};
    }

    /** Rethrows anything but a `MatrixError`. */
    #logRefusal(error: unknown, roomId: string, message: string): void {
        if (!(error instanceof MatrixError)) {
            throw error;
        }
        this.#dependencies.logger.warn({err: error, roomId}, message);
    }

    async #changeOwnMembership(room: Room, request: MembershipRequest, content: JsonObject): Promise<string> {
        // An invite from another server may be missing from the room's state, and then only an out-of-band leave can end it.
        const isAbsentFromState = room.states.getMembership(room.currentStateId, request.sender) === 'leave';
        if (!canBuildEvents(room) || (isAbsentFromState && content.membership === 'leave')) {
            return this.#sendThroughRemoteServer(room, request, content);
        }

        try {
            return await this.#sendLocally(request, content);
        } catch (error) {
            const isUngranted = error instanceof MatrixError && error.errcode === 'M_UNABLE_TO_GRANT_JOIN';
            if (isUngranted && room.states.listJoinedServers(room.currentStateId).size > 1) {
                return this.#sendThroughRemoteServer(room, request, content);
            }
            throw error;
        }
    }

    #sendLocally(request: MembershipRequest, content: JsonObject): Promise<string> {
        const {graph} = this.#dependencies;
        const {roomId, sender, target, requiredMemberships} = request;
        return graph.write(async (batch) => {
            const room = await batch.getRoom(roomId);
            const membership = room.states.getMembership(room.currentStateId, target);
            if (requiredMemberships?.includes(membership) === false) {
                const expected = requiredMemberships.join(' or ');
                throw new MatrixError(403, 'M_FORBIDDEN', `The membership of ${target} is ${membership}, not ${expected}`);
            }

            const isJoin = content.membership === 'join' && sender === target;
            const authoriser = isJoin ? await findJoinAuthoriser(graph, room, target, batch) : undefined;
            const authorisation = authoriser === undefined ? {} : {join_authorised_via_users_server: authoriser};
            return appendMemberEvent(batch, room, request, {...content, ...authorisation});
        });
    }

    async #inviteRemoteUser(room: Room, request: MembershipRequest, content: JsonObject): Promise<string> {
        const {graph, roomFederation} = this.#dependencies;
        const {version} = room.head;
        const template = await buildAuthorisedTemplate(graph.events, room, toMemberDraft(request, content));
        const event = await roomFederation.sendInvite(room, buildEvent(template, version, graph.signingKey));
        await graph.write((batch) => admitEvent(batch, {origin: 'submitted', event, version}));
        return event.eventId;
    }

    async #findOwnMemberEvent({roomId, sender}: MembershipRequest): Promise<StoredEvent | undefined> {
        const {database, graph} = this.#dependencies;
        const eventId = (await listMembershipChangesInRoom(database, sender, roomId)).at(-1)?.eventId;
        return eventId ? graph.events.findEvent(eventId) : undefined;
    }

    #listCandidateServers(room: Room, {roomId, serverNames = []}: MembershipRequest, memberEvent: StoredEvent | undefined): string[] {
        const candidates = new Set([
            ...memberEvent ? [getServerName(memberEvent.pdu.sender)] : [],
            ...serverNames,
            ...room.states.listJoinedServers(room.currentStateId),
            ...roomId.includes(':') ? [getServerName(roomId)] : [],
        ]);
        return [...candidates].filter((serverName) => serverName !== this.#dependencies.settings.serverName && parseServerName(serverName));
    }

    async #sendThroughRemoteServer(room: Room, request: MembershipRequest, content: JsonObject): Promise<string> {
        const {roomFederation} = this.#dependencies;
        const {roomId, sender} = request;
        const memberEvent = await this.#findOwnMemberEvent(request);
        const remoteRequest = {roomId, userId: sender, content, serverNames: this.#listCandidateServers(room, request, memberEvent)};
        const previousMembership = memberEvent?.pdu.content.membership;

        if (content.membership === 'join' || content.membership === 'knock') {
            if (remoteRequest.serverNames.length === 0) {
                throw new MatrixError(404, 'M_NOT_FOUND', 'The room is unknown, and the request names no other server that is in it');
            }
            await assertCanEnterRoom(this.#dependencies.database, roomId, sender);
            await (content.membership === 'join' ? roomFederation.joinRoom(remoteRequest) : roomFederation.knockOnRoom(remoteRequest));
        } else if (content.membership !== 'leave' || previousMembership === 'ban') {
            throw createNotInRoomError(sender);
        } else if (memberEvent && previousMembership !== 'leave') {
            await this.#leaveRemoteRoom(room, remoteRequest, memberEvent);
        }

        const newEvent = await this.#findOwnMemberEvent(request);
        if (!newEvent) {
            throw createNotInRoomError(sender);
        }
        return newEvent.eventId;
    }

    /** A user can always dismiss an invite or a knock, even if no server in the room answers. */
    async #leaveRemoteRoom(room: Room, request: RemoteMembershipRequest, {eventId, pdu}: StoredEvent): Promise<void> {
        const {graph, roomFederation} = this.#dependencies;
        const {roomId, userId, content} = request;
        try {
            await roomFederation.leaveRoom(request);
        } catch (error) {
            this.#logRefusal(error, roomId, 'No server accepted a leave, so the membership ends only on this server');

            const {version} = room.head;
            const draft = toMemberDraft({sender: userId, target: userId}, content);
            const graphPosition = {room_id: roomId, depth: getNextDepth(pdu.depth), prev_events: [eventId], auth_events: [eventId]};
            const event = buildEvent({...draft, ...graphPosition, origin_server_ts: Date.now()}, version, graph.signingKey);
            await graph.write((batch) => admitEvent(batch, {origin: 'out_of_band', event, version}));
        }
    }
}
