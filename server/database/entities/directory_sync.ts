import {EntitySchema} from 'typeorm';

import {referenceUser} from './accounts.ts';

type ScimUserRow = {
    scimId: string;
    issuer: string;
    userId: string;
    foldedUserName: string;
    externalId: string | null;
    attributes: object;
    createdTs: number;
};

type DirectoryGroup = {
    groupId: string;
    issuer: string;

    /** The SCIM client's ID of the group, or its normalised distinguished name. */
    externalId: string | null;
    displayName: string;
    createdTs: number;
};

function referenceGroup(name: string): ReturnType<typeof referenceUser> {
    return {name, target: 'DirectoryGroup', columnNames: ['groupId'], referencedColumnNames: ['groupId'], onDelete: 'CASCADE'};
}

export const ScimUserEntity = new EntitySchema<ScimUserRow>({
    name: 'ScimUser',
    tableName: 'scim_users',
    columns: {
        scimId: {name: 'scim_id', type: 'text', primary: true},
        issuer: {type: 'text'},
        userId: {name: 'user_id', type: 'text'},
        foldedUserName: {name: 'folded_user_name', type: 'text'},
        externalId: {name: 'external_id', type: 'text', nullable: true},
        attributes: {type: 'jsonb'},
        createdTs: {name: 'created_ts', type: 'bigint'},
    },
    uniques: [
        {name: 'scim_users_user_id_key', columns: ['userId']},
        {name: 'scim_users_issuer_folded_user_name_key', columns: ['issuer', 'foldedUserName']},
    ],
    indices: [{name: 'scim_users_external_id_idx', columns: ['externalId']}],
    foreignKeys: [referenceUser('scim_users_user_id_fkey')],
});

export const DirectoryGroupEntity = new EntitySchema<DirectoryGroup>({
    name: 'DirectoryGroup',
    tableName: 'directory_groups',
    columns: {
        groupId: {name: 'group_id', type: 'text', primary: true},
        issuer: {type: 'text'},
        externalId: {name: 'external_id', type: 'text', nullable: true},
        displayName: {name: 'display_name', type: 'text'},
        createdTs: {name: 'created_ts', type: 'bigint'},
    },
    uniques: [{name: 'directory_groups_issuer_external_id_key', columns: ['issuer', 'externalId']}],
});

const GroupMemberEntity = new EntitySchema<{groupId: string; userId: string}>({
    name: 'GroupMember',
    tableName: 'directory_group_members',
    columns: {
        groupId: {name: 'group_id', type: 'text', primary: true},
        userId: {name: 'user_id', type: 'text', primary: true},
    },
    indices: [{name: 'directory_group_members_user_idx', columns: ['userId']}],
    foreignKeys: [referenceGroup('directory_group_members_group_id_fkey'), referenceUser('directory_group_members_user_id_fkey')],
});

export const RoomGroupEntity = new EntitySchema<{roomId: string; groupId: string}>({
    name: 'RoomGroup',
    tableName: 'room_groups',
    columns: {
        roomId: {name: 'room_id', type: 'text', primary: true},
        groupId: {name: 'group_id', type: 'text', primary: true},
    },
    foreignKeys: [referenceGroup('room_groups_group_id_fkey')],
});

/** A person whose membership of a room has yet to follow their groups. */
export const RoomGroupChangeEntity = new EntitySchema<{roomId: string; userId: string; revision: number; dueTs: number}>({
    name: 'RoomGroupChange',
    tableName: 'room_group_changes',
    columns: {
        roomId: {name: 'room_id', type: 'text', primary: true},
        userId: {name: 'user_id', type: 'text', primary: true},
        revision: {type: 'integer'},
        dueTs: {name: 'due_ts', type: 'bigint'},
    },
});

export const DirectoryCheckEntity = new EntitySchema<{issuer: string; dueTs: number}>({
    name: 'DirectoryCheck',
    tableName: 'directory_checks',
    columns: {
        issuer: {type: 'text', primary: true},
        dueTs: {name: 'due_ts', type: 'bigint'},
    },
});

export const DIRECTORY_SYNC_ENTITIES = [
    ScimUserEntity,
    DirectoryGroupEntity,
    GroupMemberEntity,
    RoomGroupEntity,
    RoomGroupChangeEntity,
    DirectoryCheckEntity,
];
