import {Platform} from 'react-native';

import {runAction} from '@actions/run_action';
import {useDependencies} from '@context/dependencies';
import {useAction} from '@hooks/action';
import {usePermission} from '@hooks/permission';

import type {PickedFile, PickerSource} from '@typings/platform/files';

export type FilePicker = ReturnType<typeof useFilePicker>;

/** `PickerFeedback` shows a refusal or failure of the result. */
export function useFilePicker() {
    const {pickFiles} = useDependencies();
    const {requestPermission: requestCamera, refusal} = usePermission('camera');
    const {run, errorMessage, clearError} = useAction((source: PickerSource) => runAction(() => pickFiles(source)));

    // A browser hands over to the system's camera app, which needs no permission.
    const openPicker = async (source: PickerSource): Promise<PickedFile[]> => {
        const isAllowed = source !== 'camera' || Platform.OS === 'web' || await requestCamera();
        return isAllowed ? (await run(source)).data ?? [] : [];
    };

    return {openPicker, refusal, errorMessage, clearError};
}

/** A desktop browser opens its file dialog in place of a camera. */
export function canTakePhotos(): boolean {
    return Platform.OS !== 'web' || 'capture' in HTMLInputElement.prototype;
}
