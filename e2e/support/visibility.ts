import {expect, type Page} from '@playwright/test';

/** Puts another tab in front of `page`. The returned function closes that tab again. */
export async function hidePage(page: Page): Promise<() => Promise<void>> {
    // Playwright keeps every page visible by emulating focus, which only its own private CDP session can turn off.
    const cdpSession = page._connection.toImpl(page).delegate._mainFrameSession._client;
    await cdpSession.send('Emulation.setFocusEmulationEnabled', {enabled: false});
    const frontPage = await page.context().newPage();
    await frontPage.bringToFront();
    await expect.poll(() => page.evaluate(() => document.visibilityState)).toBe('hidden');

    return async () => {
        await frontPage.close();
        await cdpSession.send('Emulation.setFocusEmulationEnabled', {enabled: true});
    };
}
