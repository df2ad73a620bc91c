import {File} from 'expo-file-system';

import type {PostFile} from '@typings/platform/files';

export const postFile: PostFile = (url, {uri, headers, signal, onProgress}) => {
    return new File(uri).upload(url, {headers, signal, onProgress: ({bytesSent}) => onProgress(bytesSent)});
};
