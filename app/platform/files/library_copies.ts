// Phones only. The pickers and the image encoder write plaintext copies outside the app's own directories.

import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

import {deleteIfPresent} from './temporary_file';

const CACHE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator'];
const ANDROID_IMAGE_PICKER_PREFIX = 'rn_image_picker_lib_temp_';

function listFiles(directory: Directory): File[] {
    return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
}

export function listAndroidImagePickerCopies(): File[] {
    return listFiles(Paths.cache).filter((file) => file.name.startsWith(ANDROID_IMAGE_PICKER_PREFIX));
}

/** Covers the copies that a killed app could not release. */
export function deleteLibraryCopies(): void {
    const directories = CACHE_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
    const files = Platform.OS === 'ios' ? listFiles(new Directory(Paths.document.parentDirectory, 'tmp')) : listAndroidImagePickerCopies();
    [...directories, ...files].forEach(deleteIfPresent);
}
