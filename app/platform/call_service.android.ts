// The JavaScript side of modules/call_service.

import {requireNativeModule} from 'expo';
import {AppRegistry} from 'react-native';

import {getCurrentIntl} from '@i18n/current_intl';
import {logWarning} from '@utils/log';

type CallServiceModule = {

    /** The service runs the headless task `taskName` and stops when it finishes. Rejects if the app is in the background. */
    startService: (taskName: string, title: string) => Promise<void>;
};

const TASK_NAME = 'OngoingCall';

let callEnd = Promise.resolve();
let resolveCallEnd: (() => void) | undefined;

AppRegistry.registerHeadlessTask(TASK_NAME, () => () => callEnd);

/** Requires the microphone permission. If the service cannot start, the call still works while the app is visible. */
export function startCallService(): void {
    const title = getCurrentIntl().formatMessage({id: 'notifications.ongoing_call', defaultMessage: 'Call in progress'});
    callEnd = new Promise((resolve) => {
        resolveCallEnd = resolve;
    });
    requireNativeModule<CallServiceModule>('CallService').startService(TASK_NAME, title).
        catch((error: unknown) => logWarning('Starting the call service failed', error));
}

export function stopCallService(): void {
    resolveCallEnd?.();
}
