import {z} from 'zod';

import {runAction} from '@actions/run_action';
import {jsonObjectSchema} from '@chancery/protocol/room_api';
import {CLIENT_API_PATH, parseResponse} from '@client/http';

import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

const keysByUserIdSchema = z.record(z.string(), jsonObjectSchema).default({});
const publishedKeysSchema = z.object({device_keys: keysByUserIdSchema, master_keys: keysByUserIdSchema});

/** Resolves to those of `userIds` who have published device keys but no cross-signing identity. */
export function findUsersWithoutIdentity({client}: SessionContext, userIds: string[]): Promise<ActionResult<string[]>> {
    return runAction(async () => {
        const body = {device_keys: Object.fromEntries(userIds.map((userId) => [userId, []]))};
        const keys = parseResponse(publishedKeysSchema, await client.request('POST', `${CLIENT_API_PATH}/keys/query`, body));
        return userIds.filter((userId) => Object.keys(keys.device_keys[userId] ?? {}).length > 0 && !keys.master_keys[userId]);
    });
}
