import {getDocumentAsync} from 'expo-document-picker';
import {Paths} from 'expo-file-system';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {BINARY_MIME_TYPE} from '@files/utils/media_types';
import {AppError} from '@utils/errors';

import {listAndroidImagePickerCopies} from './library_copies';
import {adoptTemporaryFile} from './temporary_file';

import type {PickedFile, PickFiles} from '@typings/platform/files';
import type {ImageLibraryOptions, ImagePickerResponse} from 'react-native-image-picker';

function toPickedFile(uri: string, name = '', mimeType = BINARY_MIME_TYPE): PickedFile {
    return {...adoptTemporaryFile(uri), name, mimeType};
}

function toPickedFiles({assets = [], errorCode, errorMessage}: ImagePickerResponse): PickedFile[] {
    if (errorCode) {
        const message = `The image picker failed with ${errorCode}: ${errorMessage}`;
        throw new AppError(errorCode === 'camera_unavailable' ? 'no_camera' : 'file_unreadable', message);
    }
    return assets.flatMap(({uri, fileName, type}) => (uri ? toPickedFile(uri, fileName, type) : []));
}

/** On Android, the library copies each image twice and each video three times, and returns only one of the copies. */
async function pickFromLibrary(options: ImageLibraryOptions): Promise<PickedFile[]> {
    const earlierNames = listAndroidImagePickerCopies().map((file) => file.name);
    const response = await launchImageLibrary(options);
    const returnedNames = response.assets?.map(({uri = ''}) => Paths.basename(uri)) ?? [];
    const usedNames = new Set([...earlierNames, ...returnedNames]);
    listAndroidImagePickerCopies().filter((file) => !usedNames.has(file.name)).forEach((file) => file.delete());
    return toPickedFiles(response);
}

/** Both libraries return copies in the app's temporary directories. The system's photo picker needs no permission. */
export const pickFiles: PickFiles = async (source) => {
    switch (source) {
        case 'camera':
            return toPickedFiles(await launchCamera({mediaType: 'photo'}));
        case 'library':
            return pickFromLibrary({mediaType: 'mixed', selectionLimit: 0, assetRepresentationMode: 'compatible'});
        case 'library_photo':
            return pickFromLibrary({mediaType: 'photo'});
        case 'documents': {
            const {assets} = await getDocumentAsync({multiple: true, copyToCacheDirectory: true});
            return assets?.map(({uri, name, mimeType}) => toPickedFile(uri, name, mimeType)) ?? [];
        }
    }
};
