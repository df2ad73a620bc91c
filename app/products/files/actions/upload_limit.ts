import {getUploadLimit} from '@client/rest/media';
import {readUploadLimit, storeUploadLimit} from '@files/database/uploads';
import {FileTooLargeError} from '@files/errors';

import type {SessionContext} from '@typings/session';

export async function refreshUploadLimit({client, database}: SessionContext): Promise<number> {
    const limit = await getUploadLimit(client);
    await database.write((transaction) => storeUploadLimit(transaction, limit));
    return limit;
}

/** Returns the limit that the server last advertised, so it works offline. */
export async function loadUploadLimit(session: SessionContext): Promise<number> {
    return await session.database.read(readUploadLimit) ?? refreshUploadLimit(session);
}

export async function assertWithinUploadLimit(session: SessionContext, size: number): Promise<void> {
    const limit = await loadUploadLimit(session);
    if (size > limit) {
        throw new FileTooLargeError(size, limit);
    }
}
