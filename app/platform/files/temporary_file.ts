// Phones only.

import {File} from 'expo-file-system';

import type {LocalFile} from '@typings/platform/file_storage';
import type {Directory} from 'expo-file-system';

export function deleteIfPresent(entry: Directory | File): void {
    if (entry.exists) {
        entry.delete();
    }
}

/** Takes ownership of a copy that a picker or the image encoder has made. */
export function adoptTemporaryFile(uri: string): LocalFile {
    const file = new File(uri);
    return {uri: file.uri, size: file.size, release: () => deleteIfPresent(file)};
}
