import type {NotificationPermissionStatus, Permissions, PermissionStatus} from '@typings/platform/permissions';

export function toCaptureRefusal(error: unknown): Exclude<PermissionStatus, 'granted'> {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
}

/** Browsers ask for a capture permission only when a capture starts. */
async function requestCapture(constraints: MediaStreamConstraints): Promise<PermissionStatus> {
    try {
        const stream = await navigator.mediaDevices.getUserMedia(constraints);
        stream.getTracks().forEach((track) => track.stop());
        return 'granted';
    } catch (error) {
        return toCaptureRefusal(error);
    }
}

function getNotificationStatus(): NotificationPermissionStatus {
    // Safari on iOS has the API only in web apps that were added to the home screen.
    if (!('Notification' in window)) {
        return 'unavailable';
    }
    return Notification.permission === 'default' ? 'requestable' : Notification.permission;
}

async function requestNotifications(): Promise<PermissionStatus> {
    const status = getNotificationStatus();
    if (status !== 'requestable') {
        return status;
    }
    return await Notification.requestPermission() === 'granted' ? 'granted' : 'denied';
}

export const permissions: Permissions = {
    request(name) {
        return name === 'notifications' ? requestNotifications() : requestCapture({video: name === 'camera', audio: name === 'microphone'});
    },
    checkNotifications: () => Promise.resolve(getNotificationStatus()),
};
