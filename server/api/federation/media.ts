import {downloadQuerySchema, readUploadWait, thumbnailQuerySchema} from '#api/media/requests';
import {buildMultipartResponse} from '#api/media/responses';
import {FEDERATION_V1} from '#federation/transport/client';
import {mediaAddressSchema} from '@chancery/protocol/media_api';

import {defineFederationRoute} from './route.ts';

const mediaParamsSchema = mediaAddressSchema.pick({mediaId: true});

export const FEDERATION_MEDIA_ROUTES = [
    defineFederationRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/media/download/:mediaId`,
        params: mediaParamsSchema,
        query: downloadQuerySchema,
        async handler(context) {
            const {services: {media}, params} = context;
            return buildMultipartResponse(media.blobs, await media.local.getMedia(params.mediaId, readUploadWait(context)));
        },
    }),
    defineFederationRoute({
        method: 'GET',
        path: `${FEDERATION_V1}/media/thumbnail/:mediaId`,
        params: mediaParamsSchema,
        query: thumbnailQuerySchema,
        async handler(context) {
            const {services: {media}, params, query} = context;
            const original = await media.local.getMedia(params.mediaId, readUploadWait(context));
            return buildMultipartResponse(media.blobs, await media.thumbnails.getThumbnail(original, query));
        },
    }),
];
