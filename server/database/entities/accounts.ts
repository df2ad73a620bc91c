import {EntitySchema} from 'typeorm';

import type {EntitySchemaOptions} from 'typeorm';

type ForeignKey = NonNullable<EntitySchemaOptions<unknown>['foreignKeys']>[number];

export type User = {
    userId: string;
    displayName: string | null;
    avatarUrl: string | null;
    email: string | null;
    passwordHash: string | null;

    /** True from a reset of the login until the user has chosen a new password. */
    requiresNewPassword: boolean;
    isAdmin: boolean;
    createdTs: number;
    lockedTs: number | null;
    deactivatedTs: number | null;
};

export type Device = {
    userId: string;
    deviceId: string;
    displayName: string | null;
    lastSeenTs: number;
    lastSeenIp: string;
};

type AccessToken = {
    userId: string;
    deviceId: string;
    tokenHash: string;
    issuedTs: number;

    /** Null unless the client asked for a refresh token. */
    expiresTs: number | null;
    refreshTokenHash: string | null;

    /** The replaced access token, which keeps its own expiry. */
    previousTokenHash: string | null;
    previousExpiresTs: number | null;

    /** The refresh token that was exchanged for the current tokens, until the client uses one of them. */
    previousRefreshTokenHash: string | null;
};

/** A session of user-interactive authentication. */
export type AuthChallenge = {
    challengeId: string;
    userId: string;
    deviceId: string;
    operationName: string;
    operationHash: string;

    /** True once a stage has been completed in a browser. */
    isCompleted: boolean;
    expiresTs: number;
};

type AccountDataEntry = {
    userId: string;

    /** Empty for global account data. */
    roomId: string;
    type: string;
    contentJson: string;
    position: number;
};

export function referenceUser(name: string): ForeignKey {
    return {name, target: 'User', columnNames: ['userId'], referencedColumnNames: ['userId'], onDelete: 'CASCADE'};
}

export function referenceDevice(name: string): ForeignKey {
    const columnNames = ['userId', 'deviceId'];
    return {name, target: 'Device', columnNames, referencedColumnNames: columnNames, onDelete: 'CASCADE'};
}

/** One row: the server name that every stored identifier contains, and the marker that detects a restore. */
export const ServerIdentityEntity = new EntitySchema<{id: number; serverName: string; tableOid: number | null}>({
    name: 'ServerIdentity',
    tableName: 'server_identity',
    columns: {
        id: {type: 'smallint', primary: true},
        serverName: {name: 'server_name', type: 'text'},
        tableOid: {name: 'table_oid', type: 'bigint', nullable: true},
    },
});

export const UserEntity = new EntitySchema<User>({
    name: 'User',
    tableName: 'users',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        displayName: {name: 'display_name', type: 'text', nullable: true},
        avatarUrl: {name: 'avatar_url', type: 'text', nullable: true},
        email: {type: 'text', collation: 'C', nullable: true},
        passwordHash: {name: 'password_hash', type: 'text', nullable: true},
        requiresNewPassword: {name: 'requires_new_password', type: 'boolean', default: false},
        isAdmin: {name: 'is_admin', type: 'boolean'},
        createdTs: {name: 'created_ts', type: 'bigint'},
        lockedTs: {name: 'locked_ts', type: 'bigint', nullable: true},
        deactivatedTs: {name: 'deactivated_ts', type: 'bigint', nullable: true},
    },
    uniques: [{name: 'users_email_key', columns: ['email']}],
});

export const UserSearchTermEntity = new EntitySchema<{term: string; userId: string}>({
    name: 'UserSearchTerm',
    tableName: 'user_search_terms',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        term: {type: 'text', collation: 'C', primary: true},
    },
    indices: [{name: 'user_search_terms_term_idx', columns: ['term', 'userId']}],
    foreignKeys: [referenceUser('user_search_terms_user_id_fkey')],
});

export const DeviceEntity = new EntitySchema<Device>({
    name: 'Device',
    tableName: 'devices',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        deviceId: {name: 'device_id', type: 'text', primary: true},
        displayName: {name: 'display_name', type: 'text', nullable: true},
        lastSeenTs: {name: 'last_seen_ts', type: 'bigint'},
        lastSeenIp: {name: 'last_seen_ip', type: 'text'},
    },
    foreignKeys: [referenceUser('devices_user_id_fkey')],
});

/** The tokens of a deactivated account outlive its devices, so that each device can be told why it lost access. */
export const AccessTokenEntity = new EntitySchema<AccessToken>({
    name: 'AccessToken',
    tableName: 'access_tokens',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        deviceId: {name: 'device_id', type: 'text', primary: true},
        tokenHash: {name: 'token_hash', type: 'text'},
        issuedTs: {name: 'issued_ts', type: 'bigint'},
        expiresTs: {name: 'expires_ts', type: 'bigint', nullable: true},
        refreshTokenHash: {name: 'refresh_token_hash', type: 'text', nullable: true},
        previousTokenHash: {name: 'previous_token_hash', type: 'text', nullable: true},
        previousExpiresTs: {name: 'previous_expires_ts', type: 'bigint', nullable: true},
        previousRefreshTokenHash: {name: 'previous_refresh_token_hash', type: 'text', nullable: true},
    },
    uniques: [
        {name: 'access_tokens_token_hash_key', columns: ['tokenHash']},
        {name: 'access_tokens_refresh_token_hash_key', columns: ['refreshTokenHash']},
        {name: 'access_tokens_previous_token_hash_key', columns: ['previousTokenHash']},
        {name: 'access_tokens_previous_refresh_token_hash_key', columns: ['previousRefreshTokenHash']},
    ],
    foreignKeys: [referenceUser('access_tokens_user_id_fkey')],
});

export const OpenIdTokenEntity = new EntitySchema<{tokenHash: string; userId: string; deviceId: string; expiresTs: number}>({
    name: 'OpenIdToken',
    tableName: 'openid_tokens',
    columns: {
        tokenHash: {name: 'token_hash', type: 'text', primary: true},
        userId: {name: 'user_id', type: 'text'},
        deviceId: {name: 'device_id', type: 'text'},
        expiresTs: {name: 'expires_ts', type: 'bigint'},
    },
    foreignKeys: [referenceDevice('openid_tokens_user_id_device_id_fkey')],
});

export const AuthChallengeEntity = new EntitySchema<AuthChallenge>({
    name: 'AuthChallenge',
    tableName: 'auth_challenges',
    columns: {
        challengeId: {name: 'challenge_id', type: 'text', primary: true},
        userId: {name: 'user_id', type: 'text'},
        deviceId: {name: 'device_id', type: 'text'},
        operationName: {name: 'operation_name', type: 'text'},
        operationHash: {name: 'operation_hash', type: 'text'},
        isCompleted: {name: 'is_completed', type: 'boolean'},
        expiresTs: {name: 'expires_ts', type: 'bigint'},
    },
    foreignKeys: [referenceUser('auth_challenges_user_id_fkey')],
});

export const AccountDataEntity = new EntitySchema<AccountDataEntry>({
    name: 'AccountData',
    tableName: 'account_data',
    columns: {
        userId: {name: 'user_id', type: 'text', primary: true},
        roomId: {name: 'room_id', type: 'text', primary: true},
        type: {type: 'text', primary: true},
        contentJson: {name: 'content_json', type: 'text'},
        position: {type: 'bigint'},
    },
    foreignKeys: [referenceUser('account_data_user_id_fkey')],
});

export const ACCOUNT_ENTITIES = [
    ServerIdentityEntity,
    UserEntity,
    UserSearchTermEntity,
    DeviceEntity,
    AccessTokenEntity,
    OpenIdTokenEntity,
    AuthChallengeEntity,
    AccountDataEntity,
];
