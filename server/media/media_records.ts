import {MediaEntity} from '#database/entities/media';
import {MatrixError} from '@chancery/protocol/errors';

import type {Media} from '#database/entities/media';
import type {SqlExecutor} from '#database/sql';

export type MediaKey = Pick<Media, 'serverName' | 'mediaId' | 'variant'>;

export const ORIGINAL_VARIANT = 'original';

export class MediaExistsError extends MatrixError {
    constructor(mediaId: string) {
        super(409, 'M_CANNOT_OVERWRITE_MEDIA', `Media ${mediaId} already has content`);
    }
}

export function findMedia({manager}: SqlExecutor, key: MediaKey): Promise<Media | null> {
    return manager.findOneBy(MediaEntity, key);
}

/** Rejects with `MediaExistsError` if the key of `media` is taken. */
export async function insertMedia({manager}: SqlExecutor, media: Media): Promise<void> {
    const result = await manager.createQueryBuilder().insert().into(MediaEntity).values(media).orIgnore().returning('blob_id').execute();
    if ((result.raw as unknown[]).length === 0) {
        throw new MediaExistsError(media.mediaId);
    }
}
