// Browsers only. Remembers the blob behind each object URL, because fetching the URL would copy the blob.

import {BINARY_MIME_TYPE, toSafeMimeType} from '@files/utils/media_types';

import type {LocalFile} from '@typings/platform/file_storage';
import type {PickedFile} from '@typings/platform/files';

const blobsByUri = new Map<string, Blob>();

/** An object URL has the app's origin, so it is served only under a type that cannot run as a page. */
export function createLocalFile(blob: Blob): LocalFile {
    const safeBlob = blob.slice(0, blob.size, toSafeMimeType(blob.type));
    const uri = URL.createObjectURL(safeBlob);
    blobsByUri.set(uri, safeBlob);
    const release = () => {
        blobsByUri.delete(uri);
        URL.revokeObjectURL(uri);
    };
    return {uri, size: blob.size, release};
}

export function createPickedFile(file: File): PickedFile {
    return {...createLocalFile(file), name: file.name, mimeType: file.type || BINARY_MIME_TYPE};
}

export function getBlob(uri: string): Blob {
    const blob = blobsByUri.get(uri);
    if (!blob) {
        throw new Error(`${uri} has been released, or was not created by createLocalFile`);
    }
    return blob;
}
