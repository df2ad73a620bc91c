import {z} from 'zod';

import {listRoomTags, setRoomTag} from '#accounts/room_tags';
import {roomParamsSchema} from '#api/query_schemas';
import {CLIENT_V3, defineRoute} from '#api/route';
import {identifierSchema, userIdSchema} from '@chancery/protocol/room_api';

import {assertOwnUser} from './own_user.ts';

const TAGS_PATH = `${CLIENT_V3}/user/:userId/rooms/:roomId/tags`;

const listParamsSchema = roomParamsSchema.extend({userId: userIdSchema});
const tagParamsSchema = listParamsSchema.extend({tag: identifierSchema});

export const ROOM_TAG_ROUTES = [
    defineRoute({
        method: 'GET',
        path: TAGS_PATH,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        params: listParamsSchema,
        async handler({services, session, params}) {
            assertOwnUser(session, params.userId);
            return {tags: await listRoomTags(services.accountData, params)};
        },
    }),
    defineRoute({
        method: 'PUT',
        path: `${TAGS_PATH}/:tag`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        params: tagParamsSchema,
        body: z.looseObject({order: z.number().optional()}),
        async handler({services, session, params, body}) {
            assertOwnUser(session, params.userId);
            await setRoomTag(services.accountData, params, body);
            return {};
        },
    }),
    defineRoute({
        method: 'DELETE',
        path: `${TAGS_PATH}/:tag`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        params: tagParamsSchema,
        async handler({services, session, params}) {
            assertOwnUser(session, params.userId);
            await setRoomTag(services.accountData, params, undefined);
            return {};
        },
    }),
];
