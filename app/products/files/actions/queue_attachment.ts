import {queueEvent} from '@actions/local/send_event';
import {EventType} from '@chancery/protocol/events';
import {getMediaExtension} from '@files/utils/media_types';
import {formatUploadUri} from '@files/utils/upload_uri';
import {AppError} from '@utils/errors';
import {replaceLoneSurrogates} from '@utils/untrusted_text';

import {assertWithinUploadLimit} from './upload_limit';

import type {FileSession, OutgoingAttachment} from '@files/types';
import type {StoragePath} from '@typings/platform/file_storage';

/** Copies the files into storage and queues their event. Once it resolves, the attachment survives a kill and the originals may go. */
export async function queueAttachment(session: FileSession, roomId: string, attachment: OutgoingAttachment): Promise<{txnId: string}> {
    const {file, thumbnail, content, signal} = attachment;
    const {storage, cleanup} = session.files;
    const paths: StoragePath[] = [];
    const storeFile = async ({uri, mimeType}: {uri: string; mimeType: string}) => {
        const path: StoragePath = {directory: 'uploads', name: session.device.createUuid() + getMediaExtension(mimeType)};
        paths.push(path);
        await storage.importFile(uri, path);
        return formatUploadUri(path);
    };

    await assertWithinUploadLimit(session, file.size);
    await cleanup;
    try {
        const filename = replaceLoneSurrogates(file.name);
        const url = await storeFile(file);
        const thumbnailFields = thumbnail && {
            thumbnail_url: await storeFile(thumbnail),
            thumbnail_info: {mimetype: thumbnail.mimeType, size: thumbnail.size, w: thumbnail.width, h: thumbnail.height},
        };
        const info = {...content.info, ...thumbnailFields, mimetype: file.mimeType, size: file.size};
        if (signal?.aborted) {
            throw new AppError('cancelled', 'The attachment was cancelled before it was queued');
        }
        return await queueEvent(session, roomId, {
            type: EventType.Message,
            content: {body: filename, 'm.mentions': {}, ...content, filename, url, info},
        });
    } catch (error) {
        await Promise.all(paths.map((path) => storage.deleteFile(path)));
        throw error;
    }
}
