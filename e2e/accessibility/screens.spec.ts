import {HOME_TAB_PATHS, MAIN_STACK_PATHS, SIGN_IN_PATHS} from '@screens/navigation/screen_paths';

import {expectNoAxeViolations} from '../support/accessibility';
import {DESKTOP_VIEWPORT, expect, PHONE_VIEWPORT, test} from '../support/fixtures';

import {visitEveryScreen, visitVerification, waitUntilLoaded} from './tour';

const TOUR_TIMEOUT_MS = 300_000;
const SCREEN_PATHS = Object.values({...SIGN_IN_PATHS, ...HOME_TAB_PATHS, ...MAIN_STACK_PATHS});

function listUnvisitedPaths(visitedPaths: string[]): string[] {
    return SCREEN_PATHS.filter((path) => {
        const pattern = new RegExp(`^/app/${path.replace(/:\w+/g, '[^/]+')}$`);
        return !visitedPaths.some((visitedPath) => pattern.test(visitedPath));
    });
}

for (const [viewport, colorScheme] of [[PHONE_VIEWPORT, 'light'], [DESKTOP_VIEWPORT, 'dark']] as const) {
    test(`every screen passes axe at width ${viewport.width} in the ${colorScheme} theme`, async ({openApp, server}) => {
        test.setTimeout(TOUR_TIMEOUT_MS);
        const app = await openApp({viewport, colorScheme, permissions: ['microphone'], reducedMotion: 'reduce'});
        const visitedPaths: string[] = [];

        await visitEveryScreen(app, server, (name) => test.step(name, async () => {
            await expectNoAxeViolations(app.page);
            visitedPaths.push(new URL(app.page.url()).pathname);
        }));

        expect(listUnvisitedPaths(visitedPaths)).toEqual([]);
    });
}

test('the verification of a second device passes axe in both themes', async ({borrowDevice, openApp}) => {
    const [firstDevice, app] = await Promise.all([borrowDevice('Alice Archer'), openApp({viewport: PHONE_VIEWPORT})]);

    await visitVerification(app, firstDevice, (name) => test.step(name, async () => {
        for (const colorScheme of ['light', 'dark'] as const) {
            await app.page.emulateMedia({colorScheme});
            await waitUntilLoaded(app);
            await expectNoAxeViolations(app.page);
        }
    }));
});
