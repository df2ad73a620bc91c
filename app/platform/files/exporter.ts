import {Directory, File, FileMode} from 'expo-file-system';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {CHUNK_BYTES} from '@files/utils/file_cipher';
import {truncateFileName} from '@files/utils/file_name';
import {BINARY_MIME_TYPE} from '@files/utils/media_types';
import {AppError} from '@utils/errors';

import {getExportDirectory, readBytes} from './storage';
import {deleteIfPresent} from './temporary_file';

import type {ExportedFile, FileExporter} from '@typings/platform/files';

/** How react-native-share on iOS and expo-file-system on Android report a dismissed picker. */
const CANCELLATION_CODES = new Set<unknown>(['CANCELLED', 'ERR_PICKER_CANCELLED']);

/** Other apps take the name from the path. The copy stays until the next export, since they may read it after the sheet has closed. */
async function createNamedCopy({uri, name}: ExportedFile): Promise<File> {
    const directory = getExportDirectory();
    deleteIfPresent(directory);
    directory.create({intermediates: true});
    const copy = new File(directory, truncateFileName(name));
    await new File(uri).copy(copy);
    return copy;
}

async function openShareSheet(file: ExportedFile, saveToFiles: boolean): Promise<void> {
    const {uri} = await createNamedCopy(file);
    const {success} = await Share.open({url: uri, type: file.mimeType, saveToFiles, failOnCancel: false});
    if (!success) {
        throw new AppError('cancelled', 'The share sheet was dismissed');
    }
}

async function copyToPickedDirectory({uri, name}: ExportedFile): Promise<void> {
    // Under this type, the system keeps the extension of the name. It numbers a name that is taken.
    const output = (await Directory.pickDirectoryAsync()).createFile(truncateFileName(name), BINARY_MIME_TYPE).open(FileMode.WriteOnly);
    const input = new File(uri);
    try {
        for (let offset = 0; offset < input.size; offset += CHUNK_BYTES) {
            await output.writeBytes(await readBytes(input, offset, CHUNK_BYTES));
        }
    } finally {
        output.close();
    }
}

export const fileExporter: FileExporter = {
    saveFile: async (file) => {
        try {
            await (Platform.OS === 'ios' ? openShareSheet(file, true) : copyToPickedDirectory(file));
        } catch (error) {
            const isCancelled = error instanceof Error && 'code' in error && CANCELLATION_CODES.has(error.code);
            throw isCancelled ? new AppError('cancelled', 'The directory picker was dismissed', error) : error;
        }
    },
    canShareFile: () => true,
    shareFile: (file) => openShareSheet(file, false),
};
