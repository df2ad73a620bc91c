import {AppError} from '@utils/errors';

import {getBlob} from './blob_uris';

import type {FileExporter} from '@typings/platform/files';

export const fileExporter: FileExporter = {
    saveFile: ({uri, name}) => {
        const link = document.createElement('a');
        link.href = uri;
        link.download = name;
        link.click();
        return Promise.resolve();
    },
    canShareFile: ({name, mimeType}) => 'canShare' in navigator && navigator.canShare({files: [new File([], name, {type: mimeType})]}),
    shareFile: async ({uri, name, mimeType}) => {
        try {
            await navigator.share({files: [new File([getBlob(uri)], name, {type: mimeType})]});
        } catch (error) {
            const isDismissed = error instanceof DOMException && error.name === 'AbortError';
            throw new AppError(isDismissed ? 'cancelled' : 'share_refused', `Sharing a file of type ${mimeType} did not complete`, error);
        }
    },
};
