import {z} from 'zod';

import {buildPath, FEDERATION_V2} from '#federation/transport/client';
import {InvalidResponseError} from '#federation/transport/errors';
import {admitEvent} from '#rooms/admission/admit_event';
import {countersignEvent, digestPdu} from '#rooms/protocol/event_signing';
import {getSignatures} from '#rooms/protocol/json_signing';
import {ROOM_VERSIONS} from '#rooms/protocol/room_versions';
import {loadStrippedStateEvents} from '#rooms/room_state';
import {MatrixError} from '@chancery/protocol/errors';
import {getServerName} from '@chancery/protocol/identifiers';

import {verifyEvent, verifyServerSignature} from './event_verification.ts';
import {assertMatchesRequest, type Submission} from './inbound_membership.ts';
import {createIncompatibleVersionError} from './outbound_membership.ts';
import {assertAllowedByAcl} from './server_acl.ts';
import {parseStrippedState} from './stripped_state.ts';

import type {Users} from '#accounts/users';
import type {Inbox} from '#federation/inbound/inbox';
import type {SerializedEvent} from '#rooms/protocol/pdu';
import type {Room} from '#rooms/store/room';
import type {RoomFederationDependencies} from './types.ts';

type InviteSubmission = Submission & {versionId: string; roomState: unknown[]};
type InviteDependencies = RoomFederationDependencies & {inbox: Inbox; users: Users};

export class Invites {
    readonly #dependencies: InviteDependencies;

    constructor(dependencies: InviteDependencies) {
        this.#dependencies = dependencies;
    }

    /** Resolves to `invite` with the signature of the invitee's server. Nothing else is taken from the response. */
    async sendInvite(room: Room, {eventId, roomId, pdu}: SerializedEvent): Promise<SerializedEvent> {
        const {client, graph} = this.#dependencies;
        const {version} = room.head;
        const peerName = getServerName(pdu.state_key ?? '');
        const roomState = await loadStrippedStateEvents(graph.events, room, pdu.sender);
        const response = await client.sendRequest({
            destination: peerName,
            method: 'PUT',
            path: buildPath(`${FEDERATION_V2}/invite`, roomId, eventId),
            body: {room_version: version.id, event: pdu, invite_room_state: roomState.map((event) => event.pdu)},
            responseSchema: z.object({event: z.object({signatures: z.unknown()})}),
        });

        try {
            const signatures = {...pdu.signatures, [peerName]: Object.fromEntries(getSignatures(response.event, peerName))};
            const digest = digestPdu({...pdu, signatures}, version);
            await verifyServerSignature({...this.#dependencies, peerName, roomId, version}, digest, peerName);
            return digest.event;
        } catch (error) {
            throw error instanceof MatrixError ? new InvalidResponseError(peerName, error.message) : error;
        }
    }

    async acceptInvite(submission: InviteSubmission): Promise<object> {
        const {graph, inbox, signingKey, users} = this.#dependencies;
        const {origin, roomId, versionId} = submission;
        const version = ROOM_VERSIONS.get(versionId);
        if (!version) {
            throw createIncompatibleVersionError(versionId);
        }

        const room = await graph.getLatestRoom(roomId);
        if (room.isResident) {
            await assertAllowedByAcl(graph, room, origin);
        }

        const invite = await verifyEvent({...this.#dependencies, peerName: origin, roomId, version}, submission.pdu);
        assertMatchesRequest(invite, submission, 'invite');
        const inviteeId = invite.pdu.state_key ?? '';
        if (!(await users.getProfiles([inviteeId])).has(inviteeId)) {
            throw new MatrixError(403, 'M_FORBIDDEN', `${inviteeId} is not a user of ${signingKey.serverName}`);
        }

        const event = countersignEvent(invite, version, signingKey);
        const strippedState = parseStrippedState(submission.roomState, inviteeId);
        const admission = await graph.write(async (batch) => {
            const {states, currentStateId} = await batch.getRoom(roomId);
            const isResident = states.getMemberCounts(currentStateId).joinedLocally > 0;
            return isResident ? undefined : admitEvent(batch, {event, version, origin: 'out_of_band', strippedState});
        });

        // A resident server waits for the invite to arrive with its graph. That never happens if the inviter has already
        // removed our last member and that event is still on its way, so the inbox keeps the invite until one of the two arrives.
        if (!admission) {
            await inbox.deferEvents(submission, [event.json], JSON.stringify(strippedState));
        }
        return {event: event.pdu};
    }
}
