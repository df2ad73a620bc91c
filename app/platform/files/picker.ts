import {getDocumentAsync} from 'expo-document-picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {BINARY_MIME_TYPE} from '@files/utils/media_types';
import {AppError} from '@utils/errors';

import {adoptTemporaryFile} from './temporary_file';

import type {PickedFile, PickFiles} from '@typings/platform/files';
import type {ImagePickerResponse} from 'react-native-image-picker';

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

/** Both libraries return copies in the app's temporary directories. The system's photo picker needs no permission. */
export const pickFiles: PickFiles = async (source) => {
    switch (source) {
        case 'camera':
            return toPickedFiles(await launchCamera({mediaType: 'photo'}));
        case 'library':
            return toPickedFiles(await launchImageLibrary({mediaType: 'mixed', selectionLimit: 0, assetRepresentationMode: 'compatible'}));
        case 'library_photo':
            return toPickedFiles(await launchImageLibrary({mediaType: 'photo'}));
        case 'documents': {
            const {assets} = await getDocumentAsync({multiple: true, copyToCacheDirectory: true});
            return assets?.map(({uri, name, mimeType}) => toPickedFile(uri, name, mimeType)) ?? [];
        }
    }
};
