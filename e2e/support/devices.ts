import {chromium, expect, type BrowserContextOptions, type LaunchOptions, type ViewportSize} from '@playwright/test';

import {changeMembership, requestSync} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';

import {AppPage} from './app_page';
import {monitorContext} from './context_monitor';

import type {Account, Homeserver} from './homeserver';

export const PHONE_VIEWPORT = {width: 360, height: 740};
export const DESKTOP_VIEWPORT = {width: 1440, height: 900};

export type SignedInApp = AppPage & {account: Account};

/** A browser with the app open. `faults` is the list from `monitorContext`. */
export type Device<App = AppPage> = {app: App; faults: string[]};

export type ResetOptions = {viewport?: ViewportSize; permissions?: string[]};

export type DeviceOptions = BrowserContextOptions & LaunchOptions;

/** Each device has a temporary profile on disk. In an incognito context, every SQLite read and write goes through the browser process. */
export async function openDevice(server: Homeserver, options: DeviceOptions): Promise<Device> {
    const context = await chromium.launchPersistentContext('', {baseURL: server.url, viewport: DESKTOP_VIEWPORT, ...options});
    const faults = await monitorContext(context);
    const [page] = context.pages();
    await page.goto('/');
    return {app: new AppPage(page), faults};
}

async function hasCrossSignedDevice(account: Account): Promise<boolean> {
    const {device_keys: deviceKeys} = await account.post(`${V3}/keys/query`, {device_keys: {[account.userId]: []}});
    return Object.values(deviceKeys[account.userId] ?? {}).some((device) => Object.keys(device.signatures[account.userId]).length > 1);
}

/** Resolves once the device is ready to receive room keys. */
export async function signInFirstDevice(app: AppPage, account: Account): Promise<SignedInApp> {
    await app.signIn(account);
    await expect.poll(() => hasCrossSignedDevice(account), {intervals: [100]}).toBe(true);
    return Object.assign(app, {account});
}

async function leaveAllRooms(account: Account): Promise<void> {
    const {rooms} = await requestSync(account, {filter: {room: {timeline: {limit: 1}}}});
    for (const roomId of Object.keys({...rooms?.join, ...rooms?.invite, ...rooms?.knock})) {
        await changeMembership(account, roomId, 'leave');
    }
}

/** Brings a used device back to an empty room list, without a reload, which would restart the crypto engine. */
export async function resetDevice(app: SignedInApp, displayName: string, {viewport, permissions}: ResetOptions = {}): Promise<void> {
    const {account, page} = app;
    await page.unrouteAll({behavior: 'ignoreErrors'});
    await page.context().clearPermissions();
    if (permissions) {
        await page.context().grantPermissions(permissions);
    }

    await page.mouse.move(0, 0);
    await app.openPath('chats');
    await leaveAllRooms(account);
    await account.put(`${V3}/profile/${account.userId}/displayname`, {displayname: displayName});
    account.displayName = displayName;
    await page.setViewportSize(viewport ?? DESKTOP_VIEWPORT);

    // After a test that stopped the server, a network change ends the device's back-off.
    if (await app.offlineBanner.isVisible()) {
        await app.setOffline(true);
        await app.setOffline(false);
    }

    await expect(app.getHeading('No conversations yet')).toBeVisible();
    await expect(page.getByTestId('room.screen')).toHaveCount(0);
    await expect(page.getByRole('dialog'), 'An earlier test left a dialog open').toHaveCount(0);
    await expect(app.offlineBanner).toBeHidden();
}
