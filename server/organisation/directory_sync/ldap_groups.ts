import {randomUUID} from 'node:crypto';

import {DirectoryGroupEntity} from '#database/entities/directory_sync';
import {normalizeGroup} from '#sign_in/providers/ldap_entries';

import {addGroupMembers, lockGroup, removeGroupMembers} from './group_members.ts';

import type {Database} from '#database/database';

const SELECT_GROUPS = `
    SELECT group_id, external_id, ARRAY(SELECT user_id FROM directory_group_members WHERE group_id = directory_groups.group_id) AS user_ids
    FROM directory_groups WHERE issuer = $1
`;

type GroupRow = {group_id: string; external_id: string; user_ids: string[]};

/** Returns the value of the first component of `dn`, without the escapes of RFC 4514. */
export function getGroupName(dn: string): string {
    const value = /^[^=]*= *((?:\\.|[^,+\\])+)/.exec(dn)?.[1] ?? dn;
    return value.replace(/(?:\\[0-9a-f]{2})+|\\(.)/gi, (escape, character?: string) => (
        character ?? Buffer.from(escape.replaceAll('\\', ''), 'hex').toString()
    ));
}

/** Copies the groups of the users in `groupDnsByUser`. Other users keep their groups. */
export async function mirrorLdapGroups(database: Database, issuer: string, groupDnsByUser: Map<string, string[]>): Promise<void> {
    const memberships = [...groupDnsByUser].flatMap(([userId, dns]) => dns.map((dn) => ({userId, dn})));
    const membershipsByGroup = Map.groupBy(memberships, ({dn}) => normalizeGroup(dn));
    const groups = new Map((await database.query<GroupRow>(SELECT_GROUPS, [issuer])).map((group) => [group.external_id, group]));

    for (const [externalId, [membership]] of membershipsByGroup) {
        if (membership && !groups.has(externalId)) {
            const group = {groupId: randomUUID(), issuer, externalId, displayName: getGroupName(membership.dn), createdTs: Date.now()};
            await database.manager.insert(DirectoryGroupEntity, group);
            groups.set(externalId, {group_id: group.groupId, external_id: externalId, user_ids: []});
        }
    }

    // One transaction, so that a person who moves between two groups of a room is not removed from it in between.
    await database.runTransaction(async (transaction) => {
        for (const [externalId, {group_id: groupId, user_ids: storedIds}] of groups) {
            const currentIds = new Set(membershipsByGroup.get(externalId)?.map(({userId}) => userId));
            const addedIds = [...currentIds.difference(new Set(storedIds))];
            const removedIds = storedIds.filter((userId) => groupDnsByUser.has(userId) && !currentIds.has(userId));
            if (addedIds.length > 0 || removedIds.length > 0) {
                await lockGroup(transaction, groupId);
                await addGroupMembers(transaction, groupId, addedIds);
                await removeGroupMembers(transaction, groupId, removedIds);
            }
        }
    });
}
