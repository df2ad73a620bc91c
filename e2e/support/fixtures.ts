import {expect} from '@playwright/test';

import {openDevice, resetDevice, signInFirstDevice, type Device, type DeviceOptions, type ResetOptions, type SignedInApp} from './devices';
import {test as base} from './services';

import type {AppPage} from './app_page';

type TestFixtures = {

    /** Opens the app on a new device. The test fails on an uncaught error, a CSP violation or a request to another host. */
    openApp: (options?: DeviceOptions) => Promise<AppPage>;

    /** Creates an account and signs it in on a new device, which takes several seconds. */
    signInNewUser: (displayName: string, options?: DeviceOptions) => Promise<SignedInApp>;

    /**
     * Returns a signed-in device without rooms, which later tests use again. A test that leaves other changes behind, such as a
     * setting, a sign-out or a script in the page, needs `signInNewUser`.
     */
    borrowDevice: (displayName: string, options?: ResetOptions) => Promise<SignedInApp>;
};

export const test = base.extend<TestFixtures, {idleDevices: Array<Device<SignedInApp>>}>({
    idleDevices: [async ({server: _server}, use) => {
        const devices: Array<Device<SignedInApp>> = [];
        await use(devices);
        await Promise.all(devices.map(({app}) => app.page.context().close()));
    }, {scope: 'worker'}],

    async openApp({launchOptions, server}, use) {
        const devices: Device[] = [];
        await server.start();

        await use(async (options) => {
            const device = await openDevice(server, {...launchOptions, ...options});
            devices.push(device);
            return device.app;
        });

        await Promise.all(devices.map(({app}) => app.page.context().close()));
        expect(devices.flatMap(({faults}) => faults)).toEqual([]);
    },

    async signInNewUser({openApp, server}, use) {
        await use(async (displayName, options) => {
            const [app, account] = await Promise.all([openApp(options), server.createAccount(displayName)]);
            return signInFirstDevice(app, account);
        });
    },

    async borrowDevice({idleDevices, launchOptions, server}, use) {
        const devices: Array<Device<SignedInApp>> = [];
        await server.start();

        await use(async (displayName, options) => {
            let device = idleDevices.pop();
            if (device) {
                await resetDevice(device.app, displayName, options);
            } else {
                const {app, faults} = await openDevice(server, {...launchOptions, ...options});
                device = {app: await signInFirstDevice(app, await server.createAccount(displayName)), faults};
            }
            devices.push(device);
            return device.app;
        });

        // Playwright replaces the worker after a failure, so no later test gets a device from a failed one.
        idleDevices.push(...devices);
        expect(devices.flatMap(({faults}) => faults)).toEqual([]);
    },
});

export {expect};
export {DESKTOP_VIEWPORT, PHONE_VIEWPORT, type SignedInApp} from './devices';
