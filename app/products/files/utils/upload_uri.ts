import type {StoragePath} from '@typings/platform/file_storage';

const UPLOAD_URI_PATTERN = /^upload:\/\/([\da-f-]{36}(?:\.\w{3,4})?)$/;

export function formatUploadUri({name}: StoragePath): string {
    return `upload://${name}`;
}

export function parseUploadUri(url: string): StoragePath | undefined {
    const name = UPLOAD_URI_PATTERN.exec(url)?.[1];
    return name === undefined ? undefined : {directory: 'uploads', name};
}
