import {runAction} from '@actions/run_action';

import type {NotificationSettings} from './settings';
import type {Permissions} from '@typings/platform/permissions';
import type {Session} from '@typings/session';
import type {ActionResult} from '@utils/errors';

export function setNotificationSetting({notifications}: Session, name: keyof NotificationSettings, value: boolean): Promise<ActionResult> {
    return runAction(() => notifications.updateSetting(name, value));
}

/** The request starts synchronously, because browsers prompt only during a user gesture. */
export function requestPermissionOnce({notifications}: Session, permissions: Permissions): Promise<ActionResult> {
    return runAction(async () => {
        if (!notifications.store.getState().settings.hasRequestedPermission) {
            await Promise.all([permissions.request('notifications'), notifications.updateSetting('hasRequestedPermission', true)]);
        }
    });
}

export function clearSelectedTarget({notifications}: Session): void {
    notifications.store.setState({selectedTarget: undefined});
}
