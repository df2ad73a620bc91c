import {getUtf8ByteLength} from '@chancery/protocol/identifiers';
import {MAX_FILE_NAME_LENGTH} from '@chancery/protocol/media_api';
import {removeDirectionOverrides, replaceLoneSurrogates} from '@utils/untrusted_text';

const SEPARATOR_OR_CONTROL = /[/\\\p{Cc}]/gu;
const DOTS_AND_SPACES_ONLY = /^[.\s]*$/;
const EXTENSION = /\.[a-z\d]{1,8}$/i;
const DEFAULT_FILE_NAME = 'file';
const MAX_FILE_SYSTEM_NAME_BYTES = 255;

/** Includes the dot. Empty if `name` has no extension. */
export function getFileExtension(name: string): string {
    return EXTENSION.exec(name)?.[0] ?? '';
}

/** Keeps `name` as it is, except for what would make it a path or disguise its extension. */
export function sanitizeFileName(name: string): string {
    const visibleName = removeDirectionOverrides(name).replace(SEPARATOR_OR_CONTROL, '_').slice(0, MAX_FILE_NAME_LENGTH);
    return DOTS_AND_SPACES_ONLY.test(visibleName) ? DEFAULT_FILE_NAME : replaceLoneSurrogates(visibleName);
}

/** Shortens `name` to the limit of a phone's file system, and keeps its extension. */
export function truncateFileName(name: string): string {
    const extension = getFileExtension(name);
    const characters = [...name.slice(0, name.length - extension.length)];
    while (getUtf8ByteLength(characters.join('') + extension) > MAX_FILE_SYSTEM_NAME_BYTES) {
        characters.pop();
    }
    return characters.join('') + extension;
}
