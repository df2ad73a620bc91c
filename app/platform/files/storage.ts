import {Directory, File, FileMode, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

import {deleteLibraryCopies} from './library_copies';
import {adoptTemporaryFile, deleteIfPresent} from './temporary_file';

import type {Bytes, FileStorage, LocalFile, StorageDirectory, StoragePath} from '@typings/platform/file_storage';

const ROOT_NAME = 'files';

/** expo-audio records only into this directory. */
const RECORDINGS_NAME = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

function getDirectory(directory: StorageDirectory): Directory {
    if (directory === 'recordings') {
        return new Directory(Paths.document, RECORDINGS_NAME);
    }
    return new Directory(directory === 'cache' ? Paths.cache : Paths.document, ROOT_NAME, directory);
}

function getFile({directory, name}: StoragePath): File {
    return new File(getDirectory(directory), name);
}

function createDirectory({directory}: StoragePath): void {
    getDirectory(directory).create({intermediates: true, idempotent: true});
}

export async function readBytes(file: File, offset: number, length: number): Promise<Bytes> {
    const handle = file.open(FileMode.ReadOnly);
    try {
        handle.offset = offset;
        return await handle.readBytes(length);
    } finally {
        handle.close();
    }
}

/** Holds the copy that is handed to another app. `deleteAllFiles` deletes it too. */
export function getExportDirectory(): Directory {
    return new Directory(Paths.cache, ROOT_NAME, 'export');
}

export const fileStorage: FileStorage = {
    appendBytes: async (path, bytes) => {
        const file = getFile(path);
        if (!file.exists) {
            file.create({intermediates: true});
        }
        await file.write(bytes, {append: true});
    },
    importFile: async (uri, path) => {
        createDirectory(path);
        await new File(uri).copy(getFile(path));
    },
    openFile: (path) => {
        const file = getFile(path);
        return Promise.resolve(file.exists ? {
            uri: file.uri,
            size: file.size,
            readBytes: (offset, length) => readBytes(file, offset, length),

            // A file URI holds no resource.
            release: () => undefined,
        } : undefined);
    },
    listFileNames: (name) => {
        const directory = getDirectory(name);
        return Promise.resolve(directory.exists ? directory.list().map((entry) => entry.name) : []);
    },
    deleteFile: (path) => {
        deleteIfPresent(getFile(path));
        return Promise.resolve();
    },
    deleteAllFiles: () => {
        [Paths.cache, Paths.document].forEach((parent) => deleteIfPresent(new Directory(parent, ROOT_NAME)));
        deleteIfPresent(getDirectory('recordings'));
        deleteLibraryCopies();
        return Promise.resolve();
    },
};

/** If a kill prevents its release, the next start or sign-out deletes the file. */
export async function createTemporaryFile(name: string, bytes: Bytes): Promise<LocalFile> {
    const path: StoragePath = {directory: 'cache', name};
    await fileStorage.appendBytes(path, bytes);
    return adoptTemporaryFile(getFile(path).uri);
}
