import {z} from 'zod';

import {roomParamsSchema} from '#api/query_schemas';
import {CLIENT_V3, defineRoute, RawResponse} from '#api/route';
import {backupDefinitionSchema, keysByRoomSchema, roomKeysSchema, sessionKeySchema} from '#keys/backup/schemas';
import {MatrixError} from '@chancery/protocol/errors';
import {identifierSchema, roomIdSchema} from '@chancery/protocol/room_api';

const VERSION_PATH = `${CLIENT_V3}/room_keys/version`;
const KEYS_PATH = `${CLIENT_V3}/room_keys/keys`;

/** About 5,000 keys. Clients upload 100 to 200 per request. */
const MAX_KEY_BATCH_BYTES = 4_194_304;

const versionSchema = z.object({version: identifierSchema});
const keyParamsSchema = z.object({roomId: roomIdSchema, sessionId: identifierSchema});

function buildJsonStreamResponse(fragments: AsyncIterable<string>): RawResponse {
    return new RawResponse(200, {'Content-Type': 'application/json'}, fragments);
}

export const KEY_BACKUP_ROUTES = [
    defineRoute({
        method: 'POST',
        path: VERSION_PATH,
        auth: 'user',
        guests: 'open',
        rateLimit: 'crossSigning',
        body: backupDefinitionSchema,
        handler: async ({services, session, body}) => ({version: await services.backupVersions.createVersion(session.userId, body)}),
    }),
    defineRoute({
        method: 'GET',
        path: `${VERSION_PATH}{/:version}`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        params: versionSchema.partial(),
        handler: ({services, session: {userId}, params: {version}}) => services.backupVersions.describeVersion({userId, version}),
    }),
    defineRoute({
        method: 'PUT',
        path: `${VERSION_PATH}/:version`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        params: versionSchema,
        body: backupDefinitionSchema.extend({version: identifierSchema.optional()}),
        async handler({services, session: {userId}, params: {version}, body}) {
            if (body.version !== undefined && body.version !== version) {
                throw new MatrixError(400, 'M_INVALID_PARAM', 'version: Expected the same value as in the path');
            }
            await services.backupVersions.updateVersion({userId, version}, body);
            return {};
        },
    }),
    defineRoute({
        method: 'DELETE',
        path: `${VERSION_PATH}/:version`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        params: versionSchema,
        async handler({services, session: {userId}, params: {version}}) {
            await services.backupVersions.deleteVersion({userId, version});
            return {};
        },
    }),
    defineRoute({
        method: 'PUT',
        path: KEYS_PATH,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        maxBodyBytes: MAX_KEY_BATCH_BYTES,
        query: versionSchema,
        body: z.object({rooms: keysByRoomSchema}),
        handler: ({services, session: {userId}, query: {version}, body}) => services.backupKeys.storeKeys({userId, version}, body.rooms),
    }),
    defineRoute({
        method: 'PUT',
        path: `${KEYS_PATH}/:roomId`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        maxBodyBytes: MAX_KEY_BATCH_BYTES,
        params: roomParamsSchema,
        query: versionSchema,
        body: roomKeysSchema,
        handler({services, session: {userId}, params: {roomId}, query: {version}, body}) {
            return services.backupKeys.storeKeys({userId, version}, new Map([[roomId, body]]));
        },
    }),
    defineRoute({
        method: 'PUT',
        path: `${KEYS_PATH}/:roomId/:sessionId`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        params: keyParamsSchema,
        query: versionSchema,
        body: sessionKeySchema,
        handler({services, session: {userId}, params: {roomId, sessionId}, query: {version}, body}) {
            const sessions = new Map([[sessionId, body]]);
            return services.backupKeys.storeKeys({userId, version}, new Map([[roomId, {sessions}]]));
        },
    }),
    defineRoute({
        method: 'GET',
        path: KEYS_PATH,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        query: versionSchema,
        async handler({services, session: {userId}, query: {version}}) {
            return buildJsonStreamResponse(await services.backupKeys.exportAllKeys({userId, version}));
        },
    }),
    defineRoute({
        method: 'GET',
        path: `${KEYS_PATH}/:roomId`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        params: roomParamsSchema,
        query: versionSchema,
        async handler({services, session: {userId}, params: {roomId}, query: {version}}) {
            return buildJsonStreamResponse(await services.backupKeys.exportRoomKeys({userId, version}, roomId));
        },
    }),
    defineRoute({
        method: 'GET',
        path: `${KEYS_PATH}/:roomId/:sessionId`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        params: keyParamsSchema,
        query: versionSchema,
        handler: ({services, session: {userId}, params, query: {version}}) => services.backupKeys.getKeyJson({userId, version}, params),
    }),
    defineRoute({
        method: 'DELETE',
        path: `${KEYS_PATH}{/:roomId{/:sessionId}}`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        params: keyParamsSchema.partial(),
        query: versionSchema,
        handler: ({services, session: {userId}, params, query: {version}}) => services.backupKeys.deleteKeys({userId, version}, params),
    }),
];
