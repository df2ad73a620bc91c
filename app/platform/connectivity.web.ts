import type {Connectivity} from '@typings/platform/device';

export const connectivity: Connectivity = {
    subscribe(listener) {
        const reportState = () => listener(navigator.onLine);
        window.addEventListener('online', reportState);
        window.addEventListener('offline', reportState);
        reportState();

        return () => {
            window.removeEventListener('online', reportState);
            window.removeEventListener('offline', reportState);
        };
    },
};
