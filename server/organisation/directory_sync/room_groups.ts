import {RoomGroupChangeEntity, RoomGroupEntity} from '#database/entities/directory_sync';
import {recordAudit} from '#organisation/audit_log';
import {requireKnownRoom} from '#organisation/room_administration';
import {MatrixError} from '@chancery/protocol/errors';
import {MAX_GROUP_RESULTS} from '@chancery/protocol/group_api';

import {buildEnqueueSql, lockGroup} from './group_members.ts';
import {IS_IN_LINKED_GROUP_SQL, IS_LDAP_ISSUER_SQL} from './room_group_worker.ts';

import type {Database} from '#database/database';
import type {SqlExecutor} from '#database/sql';
import type {Actor} from '#organisation/audit_log';
import type {RoomGraph} from '#rooms/room_graph';
import type {GroupSummary, RoomGroupList} from '@chancery/protocol/group_api';

const SELECT_GROUPS = `
    SELECT group_id AS "groupId", display_name AS "displayName",
        CASE WHEN ${IS_LDAP_ISSUER_SQL} THEN external_id END AS "distinguishedName",
        (SELECT count(*) FROM directory_group_members WHERE group_id = directory_groups.group_id) AS "memberCount"
    FROM directory_groups
`;
const SEARCH_GROUPS = `
    ${SELECT_GROUPS} WHERE strpos(lower(display_name), lower($1)) > 0
    ORDER BY strpos(lower(display_name), lower($1)), lower(display_name), group_id LIMIT ${MAX_GROUP_RESULTS}
`;
const SELECT_LINKED_GROUPS = `${SELECT_GROUPS} JOIN room_groups USING (group_id) WHERE room_id = $1 ORDER BY lower(display_name), group_id`;
const ENQUEUE_GROUP_MEMBERS = buildEnqueueSql('SELECT $1::text, user_id FROM directory_group_members WHERE group_id = $2');

/** Without the link, the worker would take these pending invitations for removals. */
const CANCEL_INVITATIONS = `
    DELETE FROM room_group_changes AS change
    WHERE room_id = $1 AND user_id IN (SELECT user_id FROM directory_group_members WHERE group_id = $2) AND NOT ${IS_IN_LINKED_GROUP_SQL}
`;

type GroupLink = {roomId: string; groupId: string};

async function lockKnownGroup(transaction: SqlExecutor, groupId: string): Promise<string> {
    const groupName = await lockGroup(transaction, groupId);
    if (groupName === undefined) {
        throw new MatrixError(404, 'M_NOT_FOUND', `There is no group ${groupId}`);
    }
    return groupName;
}

/** The links between directory groups and rooms. */
export class RoomGroups {
    readonly #database: Database;
    readonly #graph: RoomGraph;

    constructor({database, graph}: {database: Database; graph: RoomGraph}) {
        this.#database = database;
        this.#graph = graph;
    }

    searchGroups(searchTerm: string): Promise<GroupSummary[]> {
        return this.#database.query(SEARCH_GROUPS, [searchTerm]);
    }

    async listLinkedGroups(roomId: string): Promise<RoomGroupList> {
        return {
            groups: await this.#database.query(SELECT_LINKED_GROUPS, [roomId]),
            pendingCount: await this.#database.manager.countBy(RoomGroupChangeEntity, {roomId}),
        };
    }

    /** The group's current members are invited in the background. */
    async linkGroup(actor: Actor, {roomId, groupId}: GroupLink): Promise<void> {
        requireKnownRoom(await this.#graph.getLatestRoom(roomId));
        await this.#database.runTransaction(async (transaction) => {
            const groupName = await lockKnownGroup(transaction, groupId);
            if (!await transaction.manager.existsBy(RoomGroupEntity, {roomId, groupId})) {
                await transaction.manager.insert(RoomGroupEntity, {roomId, groupId});
                await transaction.query(ENQUEUE_GROUP_MEMBERS, [roomId, groupId]);
                await recordAudit(transaction, actor, {action: 'group_linked', roomId, detail: groupName});
            }
        });
    }

    /** Removes nobody from the room. */
    unlinkGroup(actor: Actor, {roomId, groupId}: GroupLink): Promise<void> {
        return this.#database.runTransaction(async (transaction) => {
            const groupName = await lockKnownGroup(transaction, groupId);
            if ((await transaction.manager.delete(RoomGroupEntity, {roomId, groupId})).affected === 1) {
                await transaction.query(CANCEL_INVITATIONS, [roomId, groupId]);
                await recordAudit(transaction, actor, {action: 'group_unlinked', roomId, detail: groupName});
            }
        });
    }
}
