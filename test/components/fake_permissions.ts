import type {PermissionName, Permissions, PermissionStatus} from '@typings/platform/permissions';

/** Grants every permission that has no entry in `statuses`. */
export class FakePermissions implements Permissions {
    readonly statuses = new Map<PermissionName, PermissionStatus>();
    readonly openSettings = jest.fn(() => Promise.resolve());

    request(name: PermissionName): Promise<PermissionStatus> {
        return Promise.resolve(this.statuses.get(name) ?? 'granted');
    }

    checkNotifications(): Promise<PermissionStatus> {
        return Promise.resolve(this.statuses.get('notifications') ?? 'granted');
    }
}
