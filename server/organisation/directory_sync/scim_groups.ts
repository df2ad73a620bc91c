import {randomUUID} from 'node:crypto';

import {DirectoryGroupEntity, RoomGroupEntity} from '#database/entities/directory_sync';
import {recordAudit, SCIM_ACTOR} from '#organisation/audit_log';

import {addGroupMembers, lockGroup, removeGroupMembers, replaceGroupMembers} from './group_members.ts';
import {createNotFoundError, listResources, loadResource, rethrowAsConflict} from './scim_resources.ts';

import type {Database} from '#database/database';
import type {SqlExecutor} from '#database/sql';
import type {GroupAttributes, ListRequest, ResourcePage, ResourceTable, ScimClient} from './scim_resources.ts';

const MEMBER_SOURCE = 'directory_group_members JOIN scim_users USING (user_id)';

const GROUP_TABLE: ResourceTable = {
    columns: `
        group_id AS id, created_ts AS "createdTs",
        json_strip_nulls(json_build_object('displayName', display_name, 'externalId', external_id)) AS attributes
    `,
    source: 'directory_groups',
    order: 'created_ts, group_id',
    conditions: new Map([
        ['id', 'group_id = ?'],
        ['displayname', 'lower(display_name) = lower(?)'],
        ['externalid', 'external_id = ?'],
        ['members', `group_id IN (SELECT group_id FROM ${MEMBER_SOURCE} WHERE scim_id = ?)`],
    ]),
};

const SELECT_MEMBERS = `SELECT scim_id AS value FROM ${MEMBER_SOURCE} WHERE group_id = $1 ORDER BY scim_id`;
const SELECT_USER_IDS = 'SELECT user_id FROM scim_users WHERE issuer = $1 AND scim_id = ANY ($2)';
const MEMBER_WRITERS = {add: addGroupMembers, remove: removeGroupMembers, replace: replaceGroupMembers};

export type ScimGroup = {id: string; createdTs: number; attributes: GroupAttributes};
export type MemberChange = {op: keyof typeof MEMBER_WRITERS; memberIds: string[]};
export type GroupUpdate = {attributes: GroupAttributes; memberChanges: MemberChange[]};

function toColumns({displayName, externalId}: GroupAttributes) {
    return {displayName, externalId: externalId || null};
}

/** Ignores an ID that is not a user of `client`, such as that of a nested group. */
async function applyMemberChanges(transaction: SqlExecutor, {issuer}: ScimClient, groupId: string, changes: MemberChange[]): Promise<void> {
    for (const {op, memberIds} of changes) {
        const rows = await transaction.query<{user_id: string}>(SELECT_USER_IDS, [issuer, memberIds]);
        await MEMBER_WRITERS[op](transaction, groupId, rows.map((row) => row.user_id));
    }
}

export class ScimGroups {
    readonly #database: Database;

    constructor({database}: {database: Database}) {
        this.#database = database;
    }

    listGroups(client: ScimClient, request: ListRequest): Promise<ResourcePage<ScimGroup>> {
        return listResources(this.#database, GROUP_TABLE, client, request);
    }

    getGroup(client: ScimClient, id: string): Promise<ScimGroup> {
        return loadResource(this.#database, GROUP_TABLE, client, id);
    }

    listMembers({id}: ScimGroup): Promise<Array<{value: string}>> {
        return this.#database.query(SELECT_MEMBERS, [id]);
    }

    async createGroup(client: ScimClient, {attributes, memberChanges}: GroupUpdate): Promise<ScimGroup> {
        const row = {...toColumns(attributes), groupId: randomUUID(), issuer: client.issuer, createdTs: Date.now()};
        await this.#database.runTransaction(async (transaction) => {
            await transaction.manager.insert(DirectoryGroupEntity, row).catch(rethrowAsConflict);
            await applyMemberChanges(transaction, client, row.groupId, memberChanges);
        });
        return this.getGroup(client, row.groupId);
    }

    async updateGroup(client: ScimClient, {id}: ScimGroup, {attributes, memberChanges}: GroupUpdate): Promise<ScimGroup> {
        await this.#database.runTransaction(async (transaction) => {
            if (await lockGroup(transaction, id) === undefined) {
                throw createNotFoundError(id);
            }
            await transaction.manager.update(DirectoryGroupEntity, {groupId: id}, toColumns(attributes)).catch(rethrowAsConflict);
            await applyMemberChanges(transaction, client, id, memberChanges);
        });
        return this.getGroup(client, id);
    }

    /** Its members leave the group, and therefore its rooms. */
    deleteGroup({id, attributes}: ScimGroup): Promise<void> {
        return this.#database.runTransaction(async (transaction) => {
            await lockGroup(transaction, id);
            await replaceGroupMembers(transaction, id, []);
            for (const {roomId} of await transaction.manager.findBy(RoomGroupEntity, {groupId: id})) {
                await recordAudit(transaction, SCIM_ACTOR, {action: 'group_unlinked', roomId, detail: attributes.displayName});
            }
            await transaction.manager.delete(DirectoryGroupEntity, {groupId: id});
        });
    }
}
