import type {ForegroundState} from '@typings/platform/device';

export const foregroundState: ForegroundState = {
    subscribe(listener) {
        const reportState = () => listener(!document.hidden);
        document.addEventListener('visibilitychange', reportState);
        reportState();
        return () => document.removeEventListener('visibilitychange', reportState);
    },
};
