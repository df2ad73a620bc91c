// The JavaScript side of modules/background_work.

import {requireNativeModule} from 'expo';
import {AppRegistry} from 'react-native';

import {logWarning} from '@utils/log';

type BackgroundWorkModule = {

    /** Runs the headless task `taskName` and ends it after `durationMs`. Tasks may overlap. */
    startTask: (taskName: string, durationMs: number) => Promise<void>;
};

const TASK_NAME = 'BackgroundWork';
const TASK_DURATION_MS = 10_000;
const MIN_REMAINING_MS = 5_000;

let taskEndMs = 0;

AppRegistry.registerHeadlessTask(TASK_NAME, () => () => new Promise(() => undefined));

/** Keeps timers and WebViews working for at least 5 s. It also applies in the foreground, which the app may be about to leave. */
export function extendBackgroundWork(): void {
    if (taskEndMs - performance.now() >= MIN_REMAINING_MS) {
        return;
    }
    taskEndMs = performance.now() + TASK_DURATION_MS;
    requireNativeModule<BackgroundWorkModule>('BackgroundWork').startTask(TASK_NAME, TASK_DURATION_MS).catch((error: unknown) => {
        taskEndMs = 0;
        logWarning('Starting the background task failed', error);
    });
}
