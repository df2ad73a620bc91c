import {createPickedFile} from './blob_uris';

import type {PickerSource, PickFiles} from '@typings/platform/files';

const ATTRIBUTES_BY_SOURCE: Record<PickerSource, Record<string, string>> = {
    camera: {accept: 'image/*', capture: 'environment'},
    documents: {multiple: ''},
    library: {accept: 'image/*,video/*', multiple: ''},
    library_photo: {accept: 'image/*'},
};

export const pickFiles: PickFiles = (source) => new Promise((resolve) => {
    const input = document.createElement('input');
    Object.entries({type: 'file', hidden: '', ...ATTRIBUTES_BY_SOURCE[source]}).forEach(([name, value]) => input.setAttribute(name, value));
    const finishPicking = () => {
        resolve(Array.from(input.files ?? [], createPickedFile));
        input.remove();
    };
    input.addEventListener('change', finishPicking);
    input.addEventListener('cancel', finishPicking);

    // Safari dispatches no events to a detached input.
    document.body.append(input);
    input.click();
});
