import {expect, type Page} from '@playwright/test';

/** Puts another tab in front of `page`. `page.bringToFront()` shows it again. */
export async function hidePage(page: Page): Promise<void> {
    // Playwright keeps every page visible by emulating focus, which only its own private CDP session can turn off.
    const cdpSession = page._connection.toImpl(page).delegate._mainFrameSession._client;
    await cdpSession.send('Emulation.setFocusEmulationEnabled', {enabled: false});
    await (await page.context().newPage()).bringToFront();
    await expect.poll(() => page.evaluate(() => document.visibilityState)).toBe('hidden');
}
