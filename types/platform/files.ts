import type {Bytes, FileStorage, LocalFile} from './file_storage';

type Sha256Hash = {
    update: (bytes: Bytes) => void;
    digest: () => Uint8Array;
};

export type FileCrypto = {
    createRandomBytes: (byteCount: number) => Bytes;
    createSha256: () => Sha256Hash;

    /** AES-256-CTR, which both encrypts and decrypts. `counter` is the counter block of the first byte. */
    applyAesCtr: (key: Bytes, counter: Bytes, bytes: Bytes) => Promise<Bytes>;
};

export type FileUploadOptions = {
    uri: string;
    headers: Record<string, string>;
    signal: AbortSignal;
    onProgress: (sentByteCount: number) => void;
};

/** Streams a local file as the body of a POST request. Rejects only if there is no response. */
export type PostFile = (url: string, options: FileUploadOptions) => Promise<{status: number; body: string}>;

export type Dimensions = {width: number; height: number};

export type ImageEncoding = {
    mimeType: 'image/jpeg' | 'image/png' | 'image/webp';

    /** The limit of the longer side, in pixels. */
    maxSide: number;

    /** From 0 to 1. */
    quality: number;
};

export type EncodedImage = LocalFile & Dimensions & {mimeType: string};

type VideoDescription = {poster: EncodedImage; durationMs: number};

/** Both functions reject if the platform cannot decode the file. Their images are upright and have no metadata. */
export type MediaEncoder = {
    encodeImage: (uri: string, encoding: ImageEncoding) => Promise<EncodedImage>;
    describeVideo: (uri: string, posterEncoding: ImageEncoding) => Promise<VideoDescription>;
};

export type FilePlatform = {
    storage: FileStorage;
    crypto: FileCrypto;
    encoder: MediaEncoder;
};

export type PickedFile = LocalFile & {name: string; mimeType: string};

/** `camera` and `library_photo` give one image. `library` and `documents` give any number of files. */
export type PickerSource = 'camera' | 'documents' | 'library' | 'library_photo';

/** Resolves with no files if the person cancels. */
export type PickFiles = (source: PickerSource) => Promise<PickedFile[]>;

export type ExportedFile = Pick<PickedFile, 'mimeType' | 'name' | 'uri'>;

/** `saveFile` and `shareFile` reject with the code `cancelled` if the person cancels. */
export type FileExporter = {
    saveFile: (file: ExportedFile) => Promise<void>;
    canShareFile: (file: Omit<ExportedFile, 'uri'>) => boolean;
    shareFile: (file: ExportedFile) => Promise<void>;
};

export type VideoPlayerProps = {
    uri: string;
    label: string;
    onError: () => void;
};
