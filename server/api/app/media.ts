import {readUploadedFile} from '#api/media/requests';
import {defineUploadRoute} from '#api/route';
import {uploadQuerySchema} from '@chancery/protocol/media_api';

import type {UploadResponse} from '@chancery/protocol/media_api';

export const APP_MEDIA_ROUTES = [
    defineUploadRoute({
        method: 'POST',
        path: '/media',
        auth: 'user',
        guests: 'open',
        rateLimit: 'upload',
        query: uploadQuerySchema,
        async handler(context): Promise<UploadResponse> {
            return {mxcUri: await context.services.media.local.uploadFile(context.session.userId, readUploadedFile(context))};
        },
    }),
];
