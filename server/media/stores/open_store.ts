import {StartupError} from '#utils/startup_error';

import {PostgresMediaStore} from './postgres_store.ts';

import type {Database} from '#database/database';
import type {Settings} from '#settings/schema';
import type {MediaStore} from './media_store.ts';

/** Opens the store that the settings select. */
export async function openMediaStore({database, settings}: {database: Database; settings: Settings}): Promise<MediaStore> {
    const {bucketUrl, region, accessKeyId, secretAccessKey} = settings.s3;
    if (!bucketUrl && !accessKeyId && !secretAccessKey) {
        return new PostgresMediaStore({database, settings});
    }
    if (!bucketUrl || !accessKeyId || !secretAccessKey) {
        throw new StartupError('Set all of CHANCERY_S3_BUCKET_URL, CHANCERY_S3_ACCESS_KEY_ID and CHANCERY_S3_SECRET_ACCESS_KEY, or none.');
    }

    const {S3MediaStore} = await import('./s3_store.ts');
    const store = new S3MediaStore({bucketUrl, region, accessKeyId, secretAccessKey});
    try {
        await store.checkAccess();
    } catch (error) {
        const {message} = error as Error;
        throw new StartupError(`Cannot use the media bucket (${message}). Check the CHANCERY_S3_* settings.`, {cause: error});
    }
    return store;
}
