import type {FileCache} from './managers/file_cache';
import type {JsonObject} from '@chancery/protocol/events';
import type {ThumbnailSize} from '@chancery/protocol/media_api';
import type {Dimensions, EncodedImage, FilePlatform, PickedFile} from '@typings/platform/files';
import type {SessionContext} from '@typings/session';
import type {StoreApi} from 'zustand/vanilla';

/** Unpadded Base64, as in an event. */
export type FileKey = {key: string; iv: string; sha256: string};

export type MediaSource = {

    /** A valid `mxc://` URI, or the `upload://` URI of a file that this device has not uploaded yet. */
    url: string;

    /** As the sender declared it. */
    mimeType: string;
    fileKey?: FileKey;

    /** Asks the server for a thumbnail in place of the file. */
    thumbnailSize?: ThumbnailSize;

    /** The download fails as soon as it exceeds this size. */
    maxBytes?: number;
};

export type AttachmentKind = 'audio' | 'file' | 'image' | 'video';

export type Attachment = {
    kind: AttachmentKind;
    name: string;
    caption?: string;
    size?: number;
    dimensions?: Dimensions;
    durationMs?: number;
    source: MediaSource;
    thumbnail?: MediaSource;
};

export type OutgoingAttachment = {
    file: Omit<PickedFile, 'release'>;
    thumbnail?: EncodedImage;

    /** `msgtype` and any further fields of the event. `body` defaults to the file name, and `info` gains the type and size. */
    content: JsonObject & {msgtype: string; info?: JsonObject};

    /** Aborting it while the files are being copied leaves nothing queued. */
    signal?: AbortSignal;
};

/** The completed fraction of each running transfer, by the `url` of its source. */
export type TransferProgress = ReadonlyMap<string, number>;

export type FileServices = FilePlatform & {
    cache: FileCache;
    progress: StoreApi<TransferProgress>;

    /** Resolves once the files that the previous run left unreferenced have been deleted. Nothing is stored before that. */
    cleanup: Promise<void>;
};

export type FileSession = SessionContext & {files: FileServices};
