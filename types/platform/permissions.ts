export type PermissionName = 'camera' | 'microphone' | 'notifications';

/** `unavailable`: the device lacks the hardware or the feature. */
export type PermissionStatus = 'granted' | 'denied' | 'unavailable';

/** `requestable`: not granted, and a request may still show the prompt. */
export type NotificationPermissionStatus = PermissionStatus | 'requestable';

export type Permissions = {

    /** Shows the system's prompt, unless the person has already decided. */
    request: (name: PermissionName) => Promise<PermissionStatus>;

    /** Never shows a prompt. */
    checkNotifications: () => Promise<NotificationPermissionStatus>;

    /** Opens the app's page in the system settings. Absent in browsers, whose settings a page cannot open. */
    openSettings?: () => Promise<void>;
};
