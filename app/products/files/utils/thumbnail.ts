import {fitDimensions} from './dimensions';

import type {Attachment, MediaSource} from '@files/types';
import type {Dimensions} from '@typings/platform/files';

/** Nothing larger is downloaded unasked, whatever size its event declares. */
const MAX_INLINE_IMAGE_BYTES = 5 * 1024 * 1024;

const MAX_FRAME: Dimensions = {width: 320, height: 280};
const MIN_FRAME: Dimensions = {width: 160, height: 80};
const DEFAULT_FRAME: Dimensions = {width: 240, height: 180};

export function isVisualAttachment({kind}: Attachment): boolean {
    return kind === 'image' || kind === 'video';
}

function selectThumbnailSource({kind, size, source, thumbnail}: Attachment): MediaSource | undefined {
    if (thumbnail || kind !== 'image') {
        return thumbnail;
    }
    if (size !== undefined && size <= MAX_INLINE_IMAGE_BYTES) {
        return source;
    }
    return source.fileKey ? undefined : {url: source.url, mimeType: 'image/png', thumbnailSize: {width: 640, height: 480, method: 'scale'}};
}

/** Returns what the timeline shows of a picture or video. */
export function getThumbnailSource(attachment: Attachment): MediaSource | undefined {
    const source = selectThumbnailSource(attachment);
    return source && {...source, maxBytes: MAX_INLINE_IMAGE_BYTES};
}

/** Depends only on the event, so the row has its final height before anything is downloaded. */
export function getThumbnailFrame({dimensions = DEFAULT_FRAME}: Attachment): Dimensions {
    const {width, height} = fitDimensions(dimensions, MAX_FRAME);
    return {width: Math.max(width, MIN_FRAME.width), height: Math.max(height, MIN_FRAME.height)};
}

/** One size serves every avatar, so each is downloaded once. Decoders detect the actual image format. */
export function getAvatarSource(avatarUrl: string): MediaSource {
    return {url: avatarUrl, mimeType: 'image/png', thumbnailSize: {width: 240, height: 240, method: 'crop'}};
}
