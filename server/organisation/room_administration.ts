/**
 * Changes rooms for an administrator or a directory.
 *
 * Each change is an ordinary event in the name of the room's most powerful local member, so other servers accept it under the
 * usual auth rules. The administrator never joins the room. Repeating a change adds neither an event nor an audit entry.
 */
import {RemovedCreatorEntity, RoomShutdownEntity} from '#database/entities/administration';
import {assertCanEnterRoom} from '#rooms/membership/room_entry';
import {appendMemberEvent} from '#rooms/membership/room_membership';
import {loadPowerLevels} from '#rooms/room_state';
import {EMPTY_STATE_ID} from '#rooms/store/state_history';
import {AdminErrcode} from '@chancery/protocol/admin_api';
import {MatrixError} from '@chancery/protocol/errors';
import {EventType} from '@chancery/protocol/events';
import {isGuestUser} from '@chancery/protocol/guest_api';
import {canSendState, getUserLevel} from '@chancery/protocol/power_levels';

import {recordAudit} from './audit_log.ts';
import {
    appendPowerLevel,
    findLocalSender,
    getAdminLevel,
    hasActiveMembership,
    listRoomAdmins,
    promoteSuccessor,
    rankMembers,
} from './room_power.ts';

import type {Database} from '#database/database';
import type {RoomMembership} from '#rooms/membership/room_membership';
import type {RoomGraph} from '#rooms/room_graph';
import type {RoomView} from '#rooms/store/room_draft';
import type {Settings} from '#settings/schema';
import type {Actor} from './audit_log.ts';
import type {Departures} from './departures.ts';
import type {MemberAddress} from './room_power.ts';
import type {PowerLevels} from '@chancery/protocol/power_levels';

/** Tells the room that the event's sender did not act in person. */
const MEMBER_EVENT_REASON = 'On behalf of the organisation';

type Dependencies = {database: Database; departures: Departures; graph: RoomGraph; membership: RoomMembership; settings: Settings};

export function createUnknownRoomError(roomId: string): MatrixError {
    return new MatrixError(404, 'M_NOT_FOUND', `There is no room ${roomId}`);
}

export function requireKnownRoom<View extends RoomView>(room: View): View {
    if (room.currentStateId === EMPTY_STATE_ID) {
        throw createUnknownRoomError(room.roomId);
    }
    return room;
}

function createNoPowerError({roomId}: RoomView): MatrixError {
    return new MatrixError(400, AdminErrcode.NoLocalPower, `No local member of ${roomId} has the power level for this change`);
}

function canKick(levels: PowerLevels, sender: string, userId: string): boolean {
    return getUserLevel(levels, sender) >= levels.kick && getUserLevel(levels, sender) > getUserLevel(levels, userId);
}

function canSetLevel(levels: PowerLevels, sender: string, userId: string, level: number): boolean {
    const senderLevel = getUserLevel(levels, sender);
    const outranksUser = sender === userId || senderLevel > getUserLevel(levels, userId);
    return outranksUser && senderLevel >= level && canSendState(levels, sender, EventType.PowerLevels);
}

function assertLevelIsAssignable(room: RoomView, levels: PowerLevels, userId: string, level: number): void {
    if (!hasActiveMembership(room, userId)) {
        throw new MatrixError(404, 'M_NOT_FOUND', `${userId} is not a member of ${room.roomId}`);
    }
    if (levels.privilegedCreators.includes(userId)) {
        throw new MatrixError(400, 'M_INVALID_PARAM', `${userId} is a creator of ${room.roomId}, and outranks every power level`);
    }
    const admins = listRoomAdmins(room, levels);
    if (admins.length === 1 && admins[0] === userId && level < getAdminLevel(levels)) {
        throw new MatrixError(400, AdminErrcode.LastRoomAdmin, `${userId} is the last admin of ${room.roomId}`);
    }
}

export class RoomAdministration {
    readonly #dependencies: Dependencies;

    constructor(dependencies: Dependencies) {
        this.#dependencies = dependencies;
    }

    /** Rejects with 403 if the room refuses the user: after a ban, a shutdown or their removal as its creator. */
    async inviteMember(actor: Actor, {roomId, userId}: MemberAddress): Promise<void> {
        const {database, graph, membership} = this.#dependencies;
        const room = requireKnownRoom(await graph.getLatestRoom(roomId));
        if (['invite', 'join'].includes(room.states.getMembership(room.currentStateId, userId))) {
            return;
        }

        await assertCanEnterRoom(database, roomId, userId);
        const levels = await loadPowerLevels(graph.events, room);
        const sender = rankMembers(room, levels).find((memberId) => membership.isLocalUser(memberId) && !isGuestUser(memberId));
        if (sender === undefined || getUserLevel(levels, sender) < levels.invite) {
            throw createNoPowerError(room);
        }
        await membership.changeMembership({roomId, sender, target: userId}, 'invite', MEMBER_EVENT_REASON);
        await recordAudit(database, actor, {action: 'member_invited', roomId, userId});
    }

    /** A local member whom nobody can kick leaves in their own name. A removed creator cannot return, since they would outrank everyone. */
    removeMember(actor: Actor, {roomId, userId}: MemberAddress): Promise<void> {
        const {graph, membership} = this.#dependencies;
        return graph.write(async (batch) => {
            const room = requireKnownRoom(await batch.getRoom(roomId));
            if (!hasActiveMembership(room, userId)) {
                return;
            }

            const levels = await loadPowerLevels(batch, room);
            const localSender = this.#requireSender(room, levels);
            const sender = canKick(levels, localSender, userId) ? localSender : userId;
            if (!membership.isLocalUser(sender)) {
                throw createNoPowerError(room);
            }
            if (sender === userId) {
                await promoteSuccessor(batch, room, userId);
            }
            if (levels.privilegedCreators.includes(userId)) {
                await batch.transaction.manager.upsert(RemovedCreatorEntity, {roomId, userId}, ['roomId', 'userId']);
            }
            await appendMemberEvent(batch, room, {roomId, sender, target: userId}, {membership: 'leave', reason: MEMBER_EVENT_REASON});
            await recordAudit(batch.transaction, actor, {action: 'member_removed', roomId, userId});
        });
    }

    setPowerLevel(actor: Actor, {roomId, userId}: MemberAddress, level: number): Promise<void> {
        const {graph, membership} = this.#dependencies;
        return graph.write(async (batch) => {
            const room = requireKnownRoom(await batch.getRoom(roomId));
            const levels = await loadPowerLevels(batch, room);
            assertLevelIsAssignable(room, levels, userId, level);
            if (getUserLevel(levels, userId) === level) {
                return;
            }

            // Matrix lets nobody demote an equal, but lets members demote themselves.
            const isJoinedLocally = membership.isLocalUser(userId) && room.states.getMembership(room.currentStateId, userId) === 'join';
            const candidates = [this.#requireSender(room, levels), ...isJoinedLocally ? [userId] : []];
            const sender = candidates.find((candidate) => canSetLevel(levels, candidate, userId, level));
            if (sender === undefined) {
                throw createNoPowerError(room);
            }
            await appendPowerLevel(batch, room, sender, userId, level);
            await recordAudit(batch.transaction, actor, {action: 'power_level_changed', roomId, userId, detail: String(level)});
        });
    }

    /** Every local user leaves, and none can enter again. Members on other servers keep their copy of the room. */
    async shutDownRoom(actor: Actor, roomId: string): Promise<void> {
        const {departures, graph} = this.#dependencies;
        await graph.write(async (batch) => {
            const {transaction} = batch;
            const room = requireKnownRoom(await batch.getRoom(roomId));
            if (await transaction.manager.existsBy(RoomShutdownEntity, {roomId})) {
                return;
            }
            room.updateHead({isPublished: false});
            await transaction.manager.insert(RoomShutdownEntity, {roomId});
            await transaction.query('DELETE FROM room_aliases WHERE room_id = $1', [roomId]);
            await departures.enqueue(transaction, roomId);
            await recordAudit(transaction, actor, {action: 'room_shut_down', roomId});
        });
        await departures.leaveResidentRooms(roomId);
    }

    #requireSender(room: RoomView, levels: PowerLevels): string {
        const sender = findLocalSender(room, levels, this.#dependencies.settings.serverName);
        if (sender === undefined) {
            throw createNoPowerError(room);
        }
        return sender;
    }
}
