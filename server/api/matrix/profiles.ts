import {z} from 'zod';

import {CLIENT_V3, defineRoute} from '#api/route';
import {parseInput} from '#api/validation';
import {displayNameSchema, textSchema} from '@chancery/protocol/account_api';
import {MatrixError} from '@chancery/protocol/errors';
import {identifierSchema, jsonObjectSchema, userIdSchema} from '@chancery/protocol/room_api';

import {assertOwnUser} from './own_user.ts';

import type {Profile} from '#accounts/users';

const MAX_AVATAR_URL_LENGTH = 1_000;
const MAX_SEARCH_TERM_LENGTH = 1_000;
const DEFAULT_SEARCH_LIMIT = 10;
const MAX_SEARCH_LIMIT = 100;

/** An empty string removes the field. */
const FIELD_SCHEMAS = {
    displayname: displayNameSchema,
    avatar_url: z.string().max(MAX_AVATAR_URL_LENGTH).regex(/^(mxc:\/\/[A-Za-z0-9.:[\]-]+\/[\w-]+)?$/, 'Expected an mxc:// URI'),
};

const fieldParamsSchema = z.object({userId: userIdSchema, field: identifierSchema});

function isProfileField(field: string): field is keyof Profile {
    return Object.hasOwn(FIELD_SCHEMAS, field);
}

function assertProfileField(field: string): asserts field is keyof Profile {
    if (!isProfileField(field)) {
        throw new MatrixError(403, 'M_FORBIDDEN', `The profile field ${field} cannot be changed`);
    }
}

export const PROFILE_ROUTES = [
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/profile/:userId`,
        auth: 'user',
        guests: 'room_peers',
        rateLimit: 'read',
        params: z.object({userId: userIdSchema}),
        handler: ({services, params}) => services.profiles.getProfile(params.userId),
    }),
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/profile/:userId/:field`,
        auth: 'user',
        guests: 'room_peers',
        rateLimit: 'read',
        params: fieldParamsSchema,
        async handler({services, params: {userId, field}}) {
            const profile = await services.profiles.getProfile(userId);
            if (!isProfileField(field) || profile[field] === undefined) {
                throw new MatrixError(404, 'M_NOT_FOUND', `The profile of ${userId} has no field ${field}`);
            }
            return {[field]: profile[field]};
        },
    }),
    defineRoute({
        method: 'PUT',
        path: `${CLIENT_V3}/profile/:userId/:field`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'profile',
        params: fieldParamsSchema,
        body: jsonObjectSchema,
        async handler({services, session, params: {userId, field}, body}) {
            assertOwnUser(session, userId);
            assertProfileField(field);
            if (body[field] === undefined) {
                throw new MatrixError(400, 'M_MISSING_PARAM', `The request body has no ${field}`);
            }
            await services.profiles.setField(userId, field, parseInput(FIELD_SCHEMAS[field], body[field] ?? '', 'M_BAD_JSON') || null);
            return {};
        },
    }),
    defineRoute({
        method: 'DELETE',
        path: `${CLIENT_V3}/profile/:userId/:field`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'profile',
        params: fieldParamsSchema,
        async handler({services, session, params: {userId, field}}) {
            assertOwnUser(session, userId);
            assertProfileField(field);
            await services.profiles.setField(userId, field, null);
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/user_directory/search`,
        auth: 'user',
        rateLimit: 'search',
        body: z.object({search_term: textSchema.max(MAX_SEARCH_TERM_LENGTH), limit: z.int().min(0).default(DEFAULT_SEARCH_LIMIT)}),
        handler: ({services, body}) => services.userDirectory.searchUsers(body.search_term, Math.min(body.limit, MAX_SEARCH_LIMIT)),
    }),
];
