import {defineMessages} from 'react-intl';

import type {PermissionName} from '@typings/platform/permissions';

export const TITLES = defineMessages<PermissionName>({
    camera: {id: 'permission.camera.title', defaultMessage: "Chancery can't use the camera"},
    microphone: {id: 'permission.microphone.title', defaultMessage: "Chancery can't use the microphone"},
    notifications: {id: 'permission.notifications.title', defaultMessage: "Chancery can't show notifications"},
});

export const EXPLANATIONS_BY_STATUS = {
    denied: defineMessages<PermissionName>({
        camera: {id: 'permission.camera.denied', defaultMessage: 'Access to the camera is turned off. You can allow it in Settings.'},
        microphone: {id: 'permission.microphone.denied', defaultMessage: 'Voice messages and calls need the microphone, and access to it is turned off. You can allow it in Settings.'},
        notifications: {id: 'permission.notifications.denied', defaultMessage: 'Notifications are turned off. You can allow them in Settings.'},
    }),
    unavailable: defineMessages<PermissionName>({
        camera: {id: 'permission.camera.unavailable', defaultMessage: 'This device has no camera, or another app is using it.'},
        microphone: {id: 'permission.microphone.unavailable', defaultMessage: 'This device has no microphone, or another app is using it.'},
        notifications: {id: 'permission.notifications.unavailable', defaultMessage: 'This browser does not support notifications.'},
    }),
};

export const BROWSER_INSTRUCTIONS = defineMessages<PermissionName>({
    camera: {id: 'permission.camera.browser', defaultMessage: 'Select the icon at the start of the address bar to open the settings for this site. Allow Camera, then try again.'},
    microphone: {id: 'permission.microphone.browser', defaultMessage: 'Select the icon at the start of the address bar to open the settings for this site. Allow Microphone, then try again.'},
    notifications: {id: 'permission.notifications.browser', defaultMessage: 'Select the icon at the start of the address bar to open the settings for this site. Allow Notifications.'},
});
