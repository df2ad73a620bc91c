import {useCallback, useEffect, useRef, useState} from 'react';

import type {PickedFile} from '@typings/platform/files';

/** Holds the files that wait for Send, and releases each when it is removed or the view unmounts. */
export function useFileSelection() {
    const {current: selectedFiles} = useRef(new Set<PickedFile>());
    const [files, setFiles] = useState<PickedFile[]>([]);

    const addFiles = useCallback((addedFiles: PickedFile[]) => {
        addedFiles.forEach((file) => selectedFiles.add(file));
        setFiles([...selectedFiles]);
    }, [selectedFiles]);

    const removeFile = useCallback((file: PickedFile) => {
        selectedFiles.delete(file);
        file.release();
        setFiles([...selectedFiles]);
    }, [selectedFiles]);

    useEffect(() => () => selectedFiles.forEach(removeFile), [selectedFiles, removeFile]);

    return {files, addFiles, removeFile};
}

export type FileSelection = ReturnType<typeof useFileSelection>;
