import {Platform} from 'react-native';
import {checkNotifications, openSettings, PERMISSIONS, request, requestNotifications} from 'react-native-permissions';

import type {Permissions, PermissionStatus} from '@typings/platform/permissions';
import type {PermissionStatus as SystemStatus} from 'react-native-permissions';

const ANDROID_12_API_LEVEL = 31;

const SYSTEM_PERMISSIONS = Platform.OS === 'ios' ?
        {camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE} :
        {camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO};

const STATUSES: Record<SystemStatus, PermissionStatus> = {
    granted: 'granted',
    limited: 'granted',
    denied: 'denied',
    blocked: 'denied',
    unavailable: 'unavailable',
};

/** From Android 12 on, a call can use a Bluetooth headset only with this permission. A refusal affects nothing else. */
export async function requestHeadsetPermission(): Promise<void> {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL) {
        await request(PERMISSIONS.ANDROID.BLUETOOTH_CONNECT);
    }
}

export const permissions: Permissions = {
    async request(name) {
        if (name === 'notifications') {
            return STATUSES[(await requestNotifications(['alert', 'badge', 'sound'])).status];
        }
        return STATUSES[await request(SYSTEM_PERMISSIONS[name])];
    },
    async checkNotifications() {
        const {status} = await checkNotifications();
        return status === 'denied' ? 'requestable' : STATUSES[status];
    },
    openSettings: () => openSettings(),
};
