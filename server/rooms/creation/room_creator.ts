import {randomBytes} from 'node:crypto';

import {admitEvent} from '#rooms/admission/admit_event';
import {appendLocalEvent} from '#rooms/admission/local_events';
import {assertLocalAlias, insertAlias} from '#rooms/directory/room_aliases';
import {isRoomListable} from '#rooms/directory/room_listing';
import {toMemberDraft} from '#rooms/membership/room_membership';
import {buildEvent} from '#rooms/protocol/event_signing';
import {DEFAULT_ROOM_VERSION, getRoomVersion} from '#rooms/protocol/room_versions';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';
import {getServerName} from '@chancery/protocol/identifiers';

import {buildCreateContent, buildInitialState} from './initial_state.ts';

import type {Profile} from '#accounts/users';
import type {RoomMembership} from '#rooms/membership/room_membership';
import type {RoomGraph} from '#rooms/room_graph';
import type {RoomBatch} from '#rooms/store/room_batch';
import type {RoomDraft} from '#rooms/store/room_draft';
import type {RoomOptions, RoomPlan} from './initial_state.ts';
import type {JsonObject} from '@chancery/protocol/events';
import type {CreateRoomResponse} from '@chancery/protocol/room_api';

const ROOM_ID_RANDOM_BYTES = 12;

type FailedInvite = {
    userId: string;
    error: MatrixError;
};

export type CreatedRoom = {
    roomId: string;
    failedInvites: FailedInvite[];
};

/** Returns undefined if every invite succeeded, so that a response omits the field. */
export function formatFailedInvites(failedInvites: FailedInvite[]): CreateRoomResponse['failedInvites'] {
    return failedInvites.length > 0 ? failedInvites.map(({userId, error}) => ({...error.toBody(), userId})) : undefined;
}

function buildInviteContent({options}: RoomPlan, profile?: Profile): JsonObject {
    return {membership: 'invite', ...profile, ...options.is_direct ? {is_direct: true} : {}};
}

/** A version 12 room ID is the hash of its create event, so identical requests in one millisecond need distinct timestamps. */
async function admitCreateEvent(batch: RoomBatch, plan: RoomPlan, timestamp = Date.now()): Promise<RoomDraft> {
    const {creator, version} = plan;
    const randomId = `!${randomBytes(ROOM_ID_RANDOM_BYTES).toString('hex')}:${getServerName(creator)}`;
    const event = buildEvent({
        ...version.hasHashedRoomId ? {} : {room_id: randomId},
        type: EventType.Create,
        state_key: '',
        sender: creator,
        content: buildCreateContent(plan),
        origin_server_ts: timestamp,
        depth: 1,
        prev_events: [],
        auth_events: [],
    }, version, batch.signingKey);

    const room = await batch.getRoom(event.roomId);
    if (room.head.revision > 0) {
        return admitCreateEvent(batch, plan, timestamp + 1);
    }
    await admitEvent(batch, {origin: 'local', event, version});
    return room;
}

export async function writeRoom(batch: RoomBatch, plan: RoomPlan, profiles: Map<string, Profile>): Promise<string> {
    const {creator: sender, invitees, alias, options} = plan;
    const room = await admitCreateEvent(batch, plan);
    if (alias !== undefined && !await insertAlias(batch.transaction, alias, room.roomId, sender)) {
        throw new MatrixError(400, 'M_ROOM_IN_USE', `The alias ${alias} is already taken`);
    }

    const localInvitees = invitees.filter((userId) => profiles.has(userId));
    const drafts = [
        toMemberDraft({sender, target: sender}, {membership: 'join', ...profiles.get(sender)}),
        ...buildInitialState(plan).map((event) => ({...event, sender})),
        ...localInvitees.map((target) => toMemberDraft({sender, target}, buildInviteContent(plan, profiles.get(target)))),
    ];
    for (const draft of drafts) {
        await appendLocalEvent(batch, room, draft);
    }
    room.updateHead({isPublished: options.visibility === 'public' && await isRoomListable(batch, room)});
    return room.roomId;
}

export class RoomCreator {
    readonly #graph: RoomGraph;
    readonly #membership: RoomMembership;

    constructor({graph, membership}: {graph: RoomGraph; membership: RoomMembership}) {
        this.#graph = graph;
        this.#membership = membership;
    }

    /** Creates the room with its local invites in one transaction, and then invites the remote users. */
    async createRoom(creator: string, options: RoomOptions): Promise<CreatedRoom> {
        const serverName = getServerName(creator);
        const plan: RoomPlan = {
            creator,
            version: options.room_version === undefined ? DEFAULT_ROOM_VERSION : getRoomVersion(options.room_version),
            invitees: [...new Set(options.invite)].filter((userId) => userId !== creator),
            alias: options.room_alias_name ? `#${options.room_alias_name}:${serverName}` : undefined,
            options,
        };
        if (plan.alias !== undefined) {
            assertLocalAlias(plan.alias, serverName);
        }

        const profiles = await this.#membership.loadInviteeProfiles([creator, ...plan.invitees], options.creation_content ?? {});
        const roomId = await this.#graph.write((batch) => writeRoom(batch, plan, profiles)).catch((error: unknown) => {
            const isRefusedState = error instanceof MatrixError && error.status === 403;
            throw isRefusedState ? new MatrixError(400, 'M_INVALID_ROOM_STATE', error.message) : error;
        });

        const inviteesByServer = Map.groupBy(plan.invitees.filter((userId) => !profiles.has(userId)), getServerName);
        const failures = await Promise.all(inviteesByServer.values().map((userIds) => this.#inviteRemoteUsers(roomId, plan, userIds)));
        return {roomId, failedInvites: failures.flat()};
    }

    /** `userIds` belong to one server. Once it has proved unreachable, the remaining invites fail without another attempt. */
    async #inviteRemoteUsers(roomId: string, plan: RoomPlan, userIds: string[]): Promise<FailedInvite[]> {
        const failures: FailedInvite[] = [];
        for (const [index, target] of userIds.entries()) {
            try {
                await this.#membership.sendMemberEvent({roomId, sender: plan.creator, target}, buildInviteContent(plan));
            } catch (error) {
                if (!(error instanceof MatrixError)) {
                    throw error;
                }
                if (error.status >= 500) {
                    return [...failures, ...userIds.slice(index).map((userId) => ({userId, error}))];
                }
                failures.push({userId: target, error});
            }
        }
        return failures;
    }
}
