import {downloadQuerySchema, readUploadedFile, readUploadWait, thumbnailQuerySchema} from '#api/media/requests';
import {buildDownloadResponse} from '#api/media/responses';
import {defineRoute, defineUploadRoute} from '#api/route';
import {MatrixError} from '@chancery/protocol/errors';
import {CLIENT_MEDIA_PATH, fileNameSchema, mediaAddressSchema, uploadQuerySchema} from '@chancery/protocol/media_api';

import type {MediaConfigResponse} from '@chancery/protocol/media_api';

const MEDIA_V3 = '/_matrix/media/v3';
const DOWNLOAD_PATH = '/download/:serverName/:mediaId{/:fileName}';
const THUMBNAIL_PATH = '/thumbnail/:serverName/:mediaId';

export const MEDIA_ROUTES = [
    defineUploadRoute({
        method: 'POST',
        path: `${MEDIA_V3}/upload`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'upload',
        query: uploadQuerySchema,
        async handler(context) {
            return {content_uri: await context.services.media.local.uploadFile(context.session.userId, readUploadedFile(context))};
        },
    }),
    defineRoute({
        method: 'POST',
        path: '/_matrix/media/v1/create',
        auth: 'user',
        guests: 'open',
        rateLimit: 'upload',
        async handler({services, session}) {
            const {mxcUri, expiresTs} = await services.media.local.reserveMediaId(session.userId);
            return {content_uri: mxcUri, unused_expires_at: expiresTs};
        },
    }),
    defineUploadRoute({
        method: 'PUT',
        path: `${MEDIA_V3}/upload/:serverName/:mediaId`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'upload',
        params: mediaAddressSchema,
        query: uploadQuerySchema,
        async handler(context) {
            await context.services.media.local.uploadReservedFile(context.session.userId, context.params, readUploadedFile(context));
            return {};
        },
    }),
    defineRoute({
        method: 'GET',
        path: CLIENT_MEDIA_PATH + DOWNLOAD_PATH,
        auth: 'user',
        guests: 'open',
        rateLimit: 'download',
        params: mediaAddressSchema.extend({fileName: fileNameSchema.optional()}),
        query: downloadQuerySchema,
        async handler(context) {
            const {services: {media}, params, request} = context;
            const original = await media.getMedia(params, readUploadWait(context));
            return buildDownloadResponse(request, media.blobs, {...original, fileName: params.fileName ?? original.fileName});
        },
    }),
    defineRoute({
        method: 'GET',
        path: CLIENT_MEDIA_PATH + THUMBNAIL_PATH,
        auth: 'user',
        guests: 'open',
        rateLimit: 'download',
        params: mediaAddressSchema,
        query: thumbnailQuerySchema,
        async handler(context) {
            const {services: {media}, params, query, request} = context;
            const original = await media.getMedia(params, readUploadWait(context));
            return buildDownloadResponse(request, media.blobs, await media.thumbnails.getThumbnail(original, query));
        },
    }),
    ...[CLIENT_MEDIA_PATH, MEDIA_V3].map((prefix) => defineRoute({
        method: 'GET',
        path: `${prefix}/config`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        handler: ({services}): MediaConfigResponse => ({'m.upload.size': services.settings.maxUploadBytes}),
    })),

    // Matrix 1.11 froze the unauthenticated endpoints, and all media of this server is newer than that.
    ...[DOWNLOAD_PATH, THUMBNAIL_PATH].map((path) => defineRoute({
        method: 'GET',
        path: MEDIA_V3 + path,
        auth: 'none',
        rateLimit: 'anonymous',
        handler() {
            throw new MatrixError(404, 'M_NOT_FOUND', `Media is available only with an access token, under ${CLIENT_MEDIA_PATH}`);
        },
    })),
];
