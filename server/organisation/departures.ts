/**
 * Ends the local memberships of a subject: a deactivated user, or a room that is shut down.
 *
 * The subject enters `pending_departures` in the transaction that deactivates or shuts it down. From then on `assertCanEnterRoom`
 * refuses new memberships, so the set only shrinks. The row is deleted when the set is empty, and every process polls for rows,
 * so the work resumes after a crash. Leaving is idempotent, which makes concurrent runs harmless.
 */
import {PendingDepartureEntity} from '#database/entities/administration';
import {appendMemberEvent} from '#rooms/membership/room_membership';
import {KeyedWorker} from '#utils/keyed_worker';
import {isUserId} from '@chancery/protocol/identifiers';

import {hasActiveMembership, promoteSuccessor} from './room_power.ts';

import type {Database} from '#database/database';
import type {SqlExecutor} from '#database/sql';
import type {RoomMembership} from '#rooms/membership/room_membership';
import type {RoomGraph} from '#rooms/room_graph';
import type {MemberAddress} from './room_power.ts';
import type {Logger} from 'pino';

const CHUNK_SIZE = 100;

type Dependencies = {database: Database; graph: RoomGraph; logger: Logger; membership: RoomMembership};

/** `membership_changes` also holds the invites to rooms of which this server has no state. */
function listMemberships(database: SqlExecutor, subjectId: string): Promise<MemberAddress[]> {
    return database.query(`
        SELECT room_id AS "roomId", user_id AS "userId"
        FROM (
            SELECT DISTINCT ON (user_id, room_id) user_id, room_id, membership FROM membership_changes
            WHERE ${isUserId(subjectId) ? 'user_id' : 'room_id'} = $1
            ORDER BY user_id, room_id, position DESC
        ) AS latest
        WHERE membership IN ('join', 'invite', 'knock')
        ORDER BY membership = 'join'
    `, [subjectId]);
}

export class Departures {
    readonly #dependencies: Dependencies;
    readonly #worker: KeyedWorker;

    constructor(dependencies: Dependencies) {
        const {database, logger} = dependencies;
        this.#dependencies = dependencies;
        this.#worker = new KeyedWorker({
            logger,
            listDueKeys: async () => (await database.manager.find(PendingDepartureEntity)).map(({subjectId}) => subjectId),
            processNext: async (subjectId) => {
                await this.leaveAllRooms(subjectId);
                return false;
            },
        });
    }

    start(): void {
        this.#worker.start();
    }

    stop(): Promise<void> {
        return this.#worker.stop();
    }

    async enqueue({manager}: SqlExecutor, subjectId: string): Promise<void> {
        await manager.upsert(PendingDepartureEntity, {subjectId}, ['subjectId']);
    }

    /** Ends the memberships of a pending subject that need no other server, so a request can wait for it. */
    async leaveResidentRooms(subjectId: string): Promise<void> {
        const memberships = await this.#listPendingMemberships(subjectId);
        for (let index = 0; index < memberships.length; index += CHUNK_SIZE) {
            const chunk = memberships.slice(index, index + CHUNK_SIZE);
            await Promise.all(chunk.map((address) => this.#leaveResidentRoom(address, isUserId(subjectId))));
        }
    }

    /** Also rejects invites and withdraws knocks through other servers, and then completes the pending subject. */
    async leaveAllRooms(subjectId: string): Promise<void> {
        const {database, membership} = this.#dependencies;
        await this.leaveResidentRooms(subjectId);
        for (const {roomId, userId} of await this.#listPendingMemberships(subjectId)) {
            await membership.changeMembership({roomId, sender: userId, target: userId}, 'leave');
        }
        await database.manager.delete(PendingDepartureEntity, {subjectId});
    }

    async #listPendingMemberships(subjectId: string): Promise<MemberAddress[]> {
        const {database} = this.#dependencies;
        return await database.manager.existsBy(PendingDepartureEntity, {subjectId}) ? listMemberships(database, subjectId) : [];
    }

    #leaveResidentRoom({roomId, userId}: MemberAddress, needsSuccessor: boolean): Promise<void> {
        return this.#dependencies.graph.write(async (batch) => {
            const room = await batch.getRoom(roomId);
            if (room.states.getMemberCounts(room.currentStateId).joinedLocally === 0 || !hasActiveMembership(room, userId)) {
                return;
            }
            if (needsSuccessor) {
                await promoteSuccessor(batch, room, userId);
            }
            await appendMemberEvent(batch, room, {roomId, sender: userId, target: userId}, {membership: 'leave'});
        });
    }
}
