import {AppRegistry, Platform} from 'react-native';

import {logWarning} from '@utils/log';

jest.mock('@utils/log');

const startTask = jest.fn(async () => undefined);
globalThis.expo.modules.BackgroundWork = {startTask};
const headlessTasks = new Map();
jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, getTask) => headlessTasks.set(name, getTask()));
const {extendBackgroundWork} = require('./background_work');

jest.useFakeTimers();

beforeEach(() => {
    // The task of the previous test ends.
    jest.advanceTimersByTime(10_000);
    jest.clearAllMocks();
});

if (Platform.OS === 'android') {
    it('starts a registered task that only the native timeout ends', async () => {
        extendBackgroundWork();

        const [taskName, durationMs] = startTask.mock.lastCall;
        expect(durationMs).toBe(10_000);
        expect(await Promise.race([headlessTasks.get(taskName)(), 'pending'])).toBe('pending');
    });

    it.each([[5_000, 1], [5_001, 2]])('has started, for two calls %i ms apart, a task count of %i', (intervalMs, expectedCount) => {
        extendBackgroundWork();
        jest.advanceTimersByTime(intervalMs);
        extendBackgroundWork();

        expect(startTask).toHaveBeenCalledTimes(expectedCount);
    });

    it('starts a task at the next call after a failure', async () => {
        startTask.mockRejectedValueOnce(new Error('The react context has been lost'));
        extendBackgroundWork();
        await jest.advanceTimersByTimeAsync(0);
        expect(logWarning).toHaveBeenCalledTimes(1);

        extendBackgroundWork();

        expect(startTask).toHaveBeenCalledTimes(2);
    });
} else {
    it('starts no task', () => {
        extendBackgroundWork();

        expect(startTask).not.toHaveBeenCalled();
    });
}
