/**
 * Invites and removes the people in `room_group_changes`.
 *
 * A row says only that a person's groups changed. Whether to invite or remove them is decided when the row is leased, so the latest
 * state wins. The lease keeps other processes off the row, and its expiry retries a change that failed or was interrupted.
 */
import {RoomGroupChangeEntity} from '#database/entities/directory_sync';
import {prepareStatement} from '#database/sql';
import {KeyedWorker} from '#utils/keyed_worker';
import {AdminErrcode} from '@chancery/protocol/admin_api';
import {MatrixError} from '@chancery/protocol/errors';

import type {Database} from '#database/database';
import type {RoomAdministration} from '#organisation/room_administration';
import type {Logger} from 'pino';

const LEASE_DURATION_MS = 60_000;

/** A condition on a row of `room_group_changes` with the alias `change`. */
export const IS_IN_LINKED_GROUP_SQL = `EXISTS (
    SELECT FROM room_groups JOIN directory_group_members USING (group_id) WHERE room_id = change.room_id AND user_id = change.user_id
)`;

/** A condition on the column `issuer`. */
export const IS_LDAP_ISSUER_SQL = "starts_with(issuer, 'ldap:')";

const SELECT_DUE_ROOMS = prepareStatement('SELECT DISTINCT room_id FROM room_group_changes WHERE due_ts <= $1');

const LEASE_CHANGE = prepareStatement(`
    UPDATE room_group_changes AS change SET due_ts = $3
    WHERE room_id = $1
        AND user_id = (SELECT user_id FROM room_group_changes WHERE room_id = $1 AND due_ts <= $2 LIMIT 1 FOR UPDATE SKIP LOCKED)
    RETURNING room_id AS "roomId", user_id AS "userId", revision, ${IS_IN_LINKED_GROUP_SQL} AS "isInLinkedGroup",
        EXISTS (SELECT FROM external_identities WHERE user_id = change.user_id AND ${IS_LDAP_ISSUER_SQL}) AS "isFromLdap"
`);

type Dependencies = {database: Database; logger: Logger; roomAdministration: RoomAdministration};
type LeasedChange = {roomId: string; userId: string; revision: number; isInLinkedGroup: boolean; isFromLdap: boolean};

/** Resolves to false if the change must be retried. A refusal such as a ban is final. */
async function applyChange({logger, roomAdministration}: Dependencies, change: LeasedChange): Promise<boolean> {
    const {roomId, userId} = change;
    const actor = {source: change.isFromLdap ? 'ldap' : 'scim'} as const;
    try {
        await (change.isInLinkedGroup ? roomAdministration.inviteMember(actor, change) : roomAdministration.removeMember(actor, change));
        return true;
    } catch (error) {
        if (!(error instanceof MatrixError)) {
            throw error;
        }
        logger.warn({err: error, roomId, userId}, 'A room refused the change of a linked group');
        return error.errcode !== AdminErrcode.NoLocalPower && error.status !== 429 && error.status < 500;
    }
}

async function processNextChange(dependencies: Dependencies, roomId: string): Promise<boolean> {
    const {database} = dependencies;
    const [change] = await database.query<LeasedChange>(LEASE_CHANGE, [roomId, Date.now(), Date.now() + LEASE_DURATION_MS]);
    if (change && await applyChange(dependencies, change)) {
        const {userId, revision} = change;
        const {affected} = await database.manager.delete(RoomGroupChangeEntity, {roomId, userId, revision});
        if (affected === 0) {
            await database.manager.update(RoomGroupChangeEntity, {roomId, userId}, {dueTs: 0});
        }
    }
    return change !== undefined;
}

export function createRoomGroupWorker(dependencies: Dependencies): KeyedWorker {
    const {database, logger} = dependencies;
    return new KeyedWorker({
        logger,
        listDueKeys: async () => (await database.query<{room_id: string}>(SELECT_DUE_ROOMS, [Date.now()])).map((row) => row.room_id),
        processNext: (roomId) => processNextChange(dependencies, roomId),
    });
}
