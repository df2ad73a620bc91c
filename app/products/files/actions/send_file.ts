import {runAction} from '@actions/run_action';
import {getFileExtension} from '@files/utils/file_name';
import {getMediaExtension, isCompressible, isMediaType} from '@files/utils/media_types';
import {logWarning} from '@utils/log';
import {replaceLoneSurrogates} from '@utils/untrusted_text';

import {compressImage, JPEG_QUALITY} from './compress_image';
import {queueAttachment} from './queue_attachment';

import type {JsonObject} from '@chancery/protocol/events';
import type {FileSession, OutgoingAttachment} from '@files/types';
import type {EncodedImage, PickedFile} from '@typings/platform/files';
import type {MessageItem} from '@typings/timeline';
import type {ActionResult} from '@utils/errors';

export type SendOptions = {
    signal?: AbortSignal;
    caption?: string;
    quotedMessage?: Pick<MessageItem, 'isOwn' | 'key' | 'sender'>;

    /** Sends the bytes unchanged, as a file card. */
    asFile?: boolean;
};

type QueueAttachment = (attachment: OutgoingAttachment) => Promise<{txnId: string}>;

const MAX_IMAGE_SIDE = 2048;
const MAX_THUMBNAIL_SIDE = 640;

async function queueImage({files}: FileSession, file: PickedFile, queue: QueueAttachment) {
    const image = await compressImage(files.encoder, file, MAX_IMAGE_SIDE);
    let thumbnail: EncodedImage | undefined;
    try {
        thumbnail = await compressImage(files.encoder, image, MAX_THUMBNAIL_SIDE);
        const stem = file.name.slice(0, file.name.length - getFileExtension(file.name).length);
        const name = image.mimeType === file.mimeType ? file.name : stem + getMediaExtension(image.mimeType);
        const content = {msgtype: 'm.image', info: {w: image.width, h: image.height}};
        return await queue({file: isCompressible(file) ? {...image, name} : file, thumbnail, content});
    } finally {
        image.release();
        thumbnail?.release();
    }
}

/** A video that this device cannot decode goes without a thumbnail, since the recipients' devices may play it. */
async function queueVideo({files}: FileSession, file: PickedFile, queue: QueueAttachment) {
    const encoding = {mimeType: 'image/jpeg', maxSide: MAX_THUMBNAIL_SIDE, quality: JPEG_QUALITY} as const;
    const video = await files.encoder.describeVideo(file.uri, encoding).catch((error: unknown) => {
        logWarning('Decoding a video failed', error);
    });
    if (!video) {
        return queue({file, content: {msgtype: 'm.video'}});
    }

    // A streamed recording declares no duration.
    const {poster, durationMs} = video;
    const info = {w: poster.width, h: poster.height, ...Number.isFinite(durationMs) && {duration: Math.round(durationMs)}};
    return queue({file, thumbnail: poster, content: {msgtype: 'm.video', info}}).finally(poster.release);
}

function buildMessageFields({caption = '', quotedMessage}: SendOptions): JsonObject {
    const body = replaceLoneSurrogates(caption.trim());
    return {
        ...body !== '' && {body},
        ...quotedMessage && {'m.relates_to': {'m.in_reply_to': {event_id: quotedMessage.key}}},
        ...quotedMessage && !quotedMessage.isOwn && {'m.mentions': {user_ids: [quotedMessage.sender.userId]}},
    };
}

/** Resolves once `file` is stored in the send queue, after which the caller releases it. */
export function sendFile(
    session: FileSession,
    roomId: string,
    file: PickedFile,
    options: SendOptions = {},
): Promise<ActionResult<{txnId: string}>> {
    const queue: QueueAttachment = (attachment) => {
        const content = {...attachment.content, ...buildMessageFields(options)};
        return queueAttachment(session, roomId, {...attachment, content, signal: options.signal});
    };

    return runAction(() => {
        if (options.asFile || file.size === 0) {
            return queue({file, content: {msgtype: 'm.file'}});
        }
        if (isMediaType(file.mimeType, 'image')) {
            return queueImage(session, file, queue);
        }
        if (isMediaType(file.mimeType, 'video')) {
            return queueVideo(session, file, queue);
        }
        return queue({file, content: {msgtype: isMediaType(file.mimeType, 'audio') ? 'm.audio' : 'm.file'}});
    });
}
