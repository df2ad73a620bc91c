import {z} from 'zod';

import {DENIED_SERVER_FIELD} from '@chancery/protocol/errors';
import {getServerName} from '@chancery/protocol/identifiers';
import {jsonObjectSchema} from '@chancery/protocol/room_api';

import type {OutgoingRequest} from '@chancery/crypto-engine/messages';

/** Matches the request and the response of both a key query and a key claim. */
const keyMessageSchema = z.object({
    device_keys: jsonObjectSchema.optional(),
    one_time_keys: jsonObjectSchema.optional(),
    failures: z.record(z.string(), jsonObjectSchema).default({}),
}).transform((body) => ({
    userIds: new Set(Object.keys(body.device_keys ?? body.one_time_keys ?? {})),
    failuresByServerName: new Map(Object.entries(body.failures)),
}));

/**
 * Returns the servers that failed to answer `request`, a key query or claim, for any of `userIds`. A server outside the
 * organisation's allow-list does not count: its users are meant to get no keys.
 */
export function listUnreachableServers(request: OutgoingRequest, responseBody: unknown, userIds: string[]): string[] {
    const requestedIds = keyMessageSchema.parse(request.body).userIds;
    const {userIds: answeredIds, failuresByServerName} = keyMessageSchema.parse(responseBody);
    const unansweredIds = userIds.filter((userId) => requestedIds.has(userId) && !answeredIds.has(userId));
    return [...new Set(unansweredIds.map(getServerName))].filter((serverName) => {
        const failure = failuresByServerName.get(serverName);
        return failure !== undefined && !(DENIED_SERVER_FIELD in failure);
    });
}

export function excludeServers(userIds: string[], serverNames: string[]): string[] {
    return userIds.filter((userId) => !serverNames.includes(getServerName(userId)));
}
