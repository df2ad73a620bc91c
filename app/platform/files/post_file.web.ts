import {getBlob} from './blob_uris';

import type {PostFile} from '@typings/platform/files';

/** Uses `XMLHttpRequest`, because `fetch` reports no upload progress. */
export const postFile: PostFile = (url, {uri, headers, signal, onProgress}) => new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.addEventListener('progress', (event) => onProgress(event.loaded));
    request.addEventListener('load', () => resolve({status: request.status, body: request.responseText}));
    request.addEventListener('error', () => reject(new Error('The request failed')));
    request.addEventListener('abort', () => reject(new Error('The request was aborted')));
    signal.addEventListener('abort', () => request.abort());
    request.send(getBlob(uri));
});
