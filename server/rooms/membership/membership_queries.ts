import {prepareStatement} from '#database/sql';

import type {SqlExecutor} from '#database/sql';
import type {StreamTransaction} from '#stream/types';
import type {Membership, StrippedStateEvent} from '@chancery/protocol/events';

/** A local user's transition in one room. A profile change of a joined member is not a transition. */
export type MembershipChange = {
    roomId: string;
    position: number;
    membership: Membership;

    /** Null when state resolution removed the user's member event. */
    eventId: string | null;
};

const SELECT_ROOMS = prepareStatement('SELECT room_id FROM room_members WHERE user_id = $1 AND membership = ANY ($2)');

// `OFFSET 0` forces one index lookup per room. A join is quadratic in the users' rooms when statistics underestimate them.
const SELECT_ROOM_PEERS = `
    SELECT DISTINCT peer.user_id
    FROM room_members own, LATERAL (SELECT * FROM room_members WHERE room_id = own.room_id AND user_id = ANY ($2) OFFSET 0) peer
    WHERE own.user_id = $1 AND own.membership = ANY ($3) AND peer.membership = ANY ($4)
`;

const SELECT_CHANGES = 'SELECT room_id AS "roomId", position, membership, event_id AS "eventId" FROM membership_changes WHERE user_id = $1';
const SELECT_CHANGES_AFTER = prepareStatement(`${SELECT_CHANGES} AND position > $2 ORDER BY position`);
const SELECT_CHANGES_IN_ROOM = prepareStatement(`${SELECT_CHANGES} AND room_id = $2 ORDER BY position`);
const SELECT_REMEMBERED_CHANGES = prepareStatement(`${SELECT_CHANGES} AND room_id = $2 AND is_forgotten IS NOT TRUE ORDER BY position`);

async function listRoomIds(database: SqlExecutor, userId: string, memberships: Membership[]): Promise<string[]> {
    const rows = await database.query<{room_id: string}>(SELECT_ROOMS, [userId, memberships]);
    return rows.map((row) => row.room_id);
}

export function listJoinedRoomIds(database: SqlExecutor, userId: string): Promise<string[]> {
    return listRoomIds(database, userId, ['join']);
}

/** Returns those of `candidateIds` who have one of `peerMemberships` in a room in which `userId` has one of `ownMemberships`. */
export async function filterRoomPeers(
    database: SqlExecutor,
    userId: string,
    candidateIds: string[],
    ownMemberships: Membership[] = ['join'],
    peerMemberships: Membership[] = ['join', 'invite'],
): Promise<Set<string>> {
    const parameters = [userId, candidateIds, ownMemberships, peerMemberships];
    const rows = candidateIds.length > 0 ? await database.query<{user_id: string}>(SELECT_ROOM_PEERS, parameters) : [];
    return new Set(rows.map((row) => row.user_id));
}

/** Announces that the devices or cross-signing keys of `userId`, who may be remote, changed. */
export async function notifyDeviceListChange(transaction: StreamTransaction, userId: string): Promise<void> {
    transaction.notify('device_list', userId);
    for (const roomId of await listRoomIds(transaction, userId, ['join', 'invite'])) {
        transaction.notify('room_devices', roomId);
    }
}

export function listMembershipChanges(database: SqlExecutor, userId: string, after: number): Promise<MembershipChange[]> {
    return database.query(SELECT_CHANGES_AFTER, [userId, after]);
}

export function listMembershipChangesInRoom(database: SqlExecutor, userId: string, roomId: string): Promise<MembershipChange[]> {
    return database.query(SELECT_CHANGES_IN_ROOM, [userId, roomId]);
}

/** Returns the user's transitions since they last forgot the room. */
export function listRememberedChanges(database: SqlExecutor, userId: string, roomId: string): Promise<MembershipChange[]> {
    return database.query(SELECT_REMEMBERED_CHANGES, [userId, roomId]);
}

/** Returns the stripped state that another server supplied with the invite or knock at `position`. */
export async function findSuppliedStrippedState(
    database: SqlExecutor,
    userId: string,
    position: number,
): Promise<StrippedStateEvent[] | undefined> {
    const [row] = await database.query<{stripped_state: string}>(
        'SELECT stripped_state FROM membership_changes WHERE user_id = $1 AND position = $2 AND stripped_state IS NOT NULL',
        [userId, position],
    );
    return row && JSON.parse(row.stripped_state) as StrippedStateEvent[];
}
