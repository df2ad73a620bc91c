/** The `make_*` and `send_*` handshakes by which a local user joins, knocks on or leaves a room through another server. */
import {z} from 'zod';

import {buildPath, FEDERATION_V1, FEDERATION_V2} from '#federation/transport/client';
import {InvalidResponseError, RemoteRefusalError} from '#federation/transport/errors';
import {admitEvent} from '#rooms/admission/admit_event';
import {getJoinAuthoriser} from '#rooms/protocol/auth_selection';
import {graphPositionSchema} from '#rooms/protocol/event_format';
import {buildEvent} from '#rooms/protocol/event_signing';
import {CREATE_TUPLE, type SerializedEvent, type StateMap} from '#rooms/protocol/pdu';
import {ROOM_VERSIONS} from '#rooms/protocol/room_versions';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';
import {getServerName, isUserId} from '@chancery/protocol/identifiers';

import {verifyEvents} from './event_verification.ts';
import {pduListSchema, requestFromAnyServer, ROOM_STATE_LIMITS} from './peer_requests.ts';
import {loadAuthorisedState, resolveWithKnownStates, storeOutliers} from './remote_state.ts';
import {parseStrippedState} from './stripped_state.ts';

import type {RemoteMembershipRequest} from '#rooms/room_federation';
import type {PeerContext, RoomFederationDependencies} from './types.ts';

export type HandshakeMembership = 'join' | 'knock' | 'leave';

const SUPPORTED_VERSION_IDS = [...ROOM_VERSIONS.keys()];

export const roomVersionIdSchema = z.string().regex(/^[a-z0-9.-]{1,32}$/);

export function createIncompatibleVersionError(versionId: string): MatrixError {
    const message = `The room has version ${versionId}, and this server supports only versions ${SUPPORTED_VERSION_IDS.join(', ')}`;
    return new MatrixError(400, 'M_INCOMPATIBLE_ROOM_VERSION', message, {room_version: versionId});
}

/** Our signature on a join would vouch for a local authoriser, so the template may only name a remote one. */
function createTemplateSchema({roomId, userId}: RemoteMembershipRequest, membership: HandshakeMembership) {
    const authoriserSchema = z.string().refine((authoriser) => isUserId(authoriser) && getServerName(authoriser) !== getServerName(userId));
    return graphPositionSchema.extend({
        type: z.literal(EventType.Member),
        room_id: z.literal(roomId),
        sender: z.literal(userId),
        state_key: z.literal(userId),
        content: z.object({membership: z.literal(membership), join_authorised_via_users_server: authoriserSchema.optional()}),
    });
}

/** Signs only the fields that the template schema lists. The rest of the content is ours. */
async function prepareEvent(
    dependencies: RoomFederationDependencies,
    peerName: string,
    request: RemoteMembershipRequest,
    membership: HandshakeMembership,
): Promise<{peer: PeerContext; event: SerializedEvent}> {
    const response = await dependencies.client.sendRequest({
        destination: peerName,
        method: 'GET',
        path: buildPath(`${FEDERATION_V1}/make_${membership}`, request.roomId, request.userId),
        query: {ver: SUPPORTED_VERSION_IDS},
        responseSchema: z.object({room_version: roomVersionIdSchema.default('1'), event: z.unknown()}),
    }).catch((error: unknown) => {
        const versionId = error instanceof RemoteRefusalError && roomVersionIdSchema.safeParse(error.remoteBody?.room_version).data;
        throw versionId ? createIncompatibleVersionError(versionId) : error;
    });

    const version = ROOM_VERSIONS.get(response.room_version);
    if (!version) {
        throw createIncompatibleVersionError(response.room_version);
    }

    const template = createTemplateSchema(request, membership).safeParse(response.event);
    if (!template.success) {
        throw new InvalidResponseError(peerName, z.prettifyError(template.error));
    }

    const content = {...request.content, ...template.data.content};
    const event = buildEvent({...template.data, content, origin_server_ts: Date.now()}, version, dependencies.signingKey);
    return {peer: {...dependencies, peerName, roomId: request.roomId, version}, event};
}

function describeSubmission({peerName}: PeerContext, pathPrefix: string, {roomId, eventId, json}: SerializedEvent) {
    return {destination: peerName, method: 'PUT' as const, path: buildPath(pathPrefix, roomId, eventId), body: json};
}

async function storeRoomState(peer: PeerContext, statePdus: unknown[], authChainPdus: unknown[]): Promise<StateMap> {
    const [stateEvents, authChain] = await Promise.all([verifyEvents(peer, statePdus), verifyEvents(peer, authChainPdus)]);
    if (!stateEvents.some(({pdu}) => pdu.type === EventType.Create && pdu.content.room_version === peer.version.id)) {
        throw new InvalidResponseError(peer.peerName, `the state has no create event of room version ${peer.version.id}`);
    }

    await storeOutliers(peer, [...authChain, ...stateEvents]);
    const state = await loadAuthorisedState(peer, stateEvents.map(({eventId}) => eventId));
    if (!state.has(CREATE_TUPLE)) {
        throw new InvalidResponseError(peer.peerName, 'the create event is not valid');
    }
    return state;
}

/** A restricted join is valid only with the signature that the authorising server adds. */
async function selectSignedJoin(peer: PeerContext, join: SerializedEvent, returnedPdu: unknown): Promise<SerializedEvent> {
    const [signedJoin] = getJoinAuthoriser(join.pdu, peer.version) === undefined ? [join] : await verifyEvents(peer, [returnedPdu]);
    if (signedJoin?.eventId !== join.eventId) {
        throw new InvalidResponseError(peer.peerName, 'the join lacks the signature of the authorising server');
    }
    return signedJoin;
}

export function joinRemoteRoom(dependencies: RoomFederationDependencies, request: RemoteMembershipRequest): Promise<void> {
    const {client, graph} = dependencies;
    return requestFromAnyServer(dependencies, request.serverNames, async (peerName) => {
        const {peer, event: join} = await prepareEvent(dependencies, peerName, request, 'join');
        const response = await client.sendRequest({
            ...describeSubmission(peer, `${FEDERATION_V2}/send_join`, join),
            ...ROOM_STATE_LIMITS,
            responseSchema: z.object({state: pduListSchema, auth_chain: pduListSchema, event: z.unknown().optional()}),
        });

        const event = await selectSignedJoin(peer, join, response.event);
        const suppliedState = await storeRoomState(peer, response.state, response.auth_chain);
        const {isResident} = await graph.getLatestRoom(request.roomId);
        const stateBefore = isResident ? await resolveWithKnownStates(peer, event, [suppliedState]) : suppliedState;
        await graph.write((batch) => admitEvent(batch, {event, version: peer.version, origin: 'remote_join', stateBefore}));
    });
}

export function knockOnRemoteRoom(dependencies: RoomFederationDependencies, request: RemoteMembershipRequest): Promise<void> {
    const {client, graph} = dependencies;
    return requestFromAnyServer(dependencies, request.serverNames, async (peerName) => {
        const {peer, event} = await prepareEvent(dependencies, peerName, request, 'knock');
        const response = await client.sendRequest({
            ...describeSubmission(peer, `${FEDERATION_V1}/send_knock`, event),
            responseSchema: z.object({knock_room_state: pduListSchema.catch([])}),
        });

        const strippedState = parseStrippedState(response.knock_room_state, request.userId);
        await graph.write((batch) => admitEvent(batch, {event, version: peer.version, origin: 'out_of_band', strippedState}));
    });
}

export function leaveRemoteRoom(dependencies: RoomFederationDependencies, request: RemoteMembershipRequest): Promise<void> {
    const {client, graph} = dependencies;
    return requestFromAnyServer(dependencies, request.serverNames, async (peerName) => {
        const {peer, event} = await prepareEvent(dependencies, peerName, request, 'leave');
        await client.sendRequest({...describeSubmission(peer, `${FEDERATION_V2}/send_leave`, event), responseSchema: z.object({})});
        await graph.write((batch) => admitEvent(batch, {event, version: peer.version, origin: 'out_of_band'}));
    });
}
