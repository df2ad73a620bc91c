import {findUsersByWords} from '#accounts/user_directory';
import {buildUserId} from '@chancery/protocol/identifiers';

import {createUnknownAccountError} from './account_lifecycle.ts';
import {PAGE_ROW_LIMIT, toOffsetPage} from './paging.ts';

import type {Devices} from '#accounts/devices';
import type {Database} from '#database/database';
import type {Mailer} from '#mail/mailer';
import type {Settings} from '#settings/schema';
import type {PageRequest} from './paging.ts';
import type {AdminPage, AdminUser, AdminUserDetails} from '@chancery/protocol/admin_api';

const USER_COLUMNS = `
    user_id AS "userId", display_name AS "displayName", avatar_url AS "avatarUrl", email, is_admin AS "isAdmin",
    CASE WHEN deactivated_ts IS NOT NULL THEN 'deactivated' WHEN locked_ts IS NOT NULL THEN 'locked' ELSE 'active' END AS status
`;
const SELECT_PAGE = `SELECT ${USER_COLUMNS} FROM users ORDER BY user_id LIMIT ${PAGE_ROW_LIMIT} OFFSET $1`;
const SELECT_BY_IDS = `SELECT ${USER_COLUMNS} FROM users WHERE user_id = ANY ($1) ORDER BY array_position($1, user_id)`;
const SELECT_DETAILS = `
    SELECT ${USER_COLUMNS}, created_ts AS "createdTs",
        CASE
            WHEN EXISTS (SELECT FROM external_identities WHERE user_id = $1) THEN 'provider'
            WHEN password_hash IS NOT NULL OR requires_new_password THEN 'password'
            ELSE 'code'
        END AS "signInMethod",
        EXISTS (
            SELECT FROM account_data WHERE user_id = $1 AND room_id = '' AND type = 'm.secret_storage.default_key' AND content_json <> '{}'
        ) AS "hasRecoveryKey"
    FROM users WHERE user_id = $1
`;

type Dependencies = {database: Database; devices: Devices; mailer: Mailer; settings: Settings};

/** Orders the exact username first, then matches of the name, then matches of the e-mail address. */
async function findUserIds({database, settings}: Dependencies, search: string, limit: number): Promise<string[]> {
    const text = search.toLowerCase();
    const name = text.replace(/^@|:.*$/g, '');
    const matches = await Promise.all([
        database.query<{user_id: string}>('SELECT user_id FROM users WHERE user_id = $1', [buildUserId(name, settings.serverName)]),
        findUsersByWords(database, name, {limit, condition: 'true'}),
        database.query<{user_id: string}>('SELECT user_id FROM users WHERE starts_with(email, $1) ORDER BY email LIMIT $2', [text, limit]),
    ]);
    return [...new Set(matches.flat().map((row) => row.user_id))];
}

/** Unlike the user directory, this includes guests and deactivated accounts. */
export async function listAccounts(dependencies: Dependencies, {search, from}: PageRequest): Promise<AdminPage<AdminUser>> {
    const {database} = dependencies;
    if (search === '') {
        return toOffsetPage(await database.query<AdminUser>(SELECT_PAGE, [from]), from);
    }
    const {items: userIds, next} = toOffsetPage((await findUserIds(dependencies, search, from + PAGE_ROW_LIMIT)).slice(from), from);
    return {items: await database.query<AdminUser>(SELECT_BY_IDS, [userIds]), next};
}

export async function getAccountDetails({database, devices, mailer}: Dependencies, userId: string): Promise<AdminUserDetails> {
    const [user] = await database.query<Omit<AdminUserDetails, 'canResetLogin' | 'devices'>>(SELECT_DETAILS, [userId]);
    if (!user) {
        throw createUnknownAccountError(userId);
    }
    return {
        ...user,
        canResetLogin: user.signInMethod === 'provider' || (mailer.isConfigured && user.email !== null),
        devices: (await devices.listDevices(userId)).map((device) => (
            {deviceId: device.device_id, displayName: device.display_name, lastSeenTs: device.last_seen_ts, lastSeenIp: device.last_seen_ip}
        )),
    };
}
