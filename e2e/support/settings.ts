import {expect} from '@playwright/test';

import type {AppPage} from './app_page';

/** Flips the switch `name` in Settings, and returns to the room list. */
export async function toggleSetting({page}: AppPage, name: string): Promise<void> {
    const control = page.getByRole('switch', {name});
    await page.getByRole('tab', {name: 'Settings'}).click();
    const wasChecked = await control.isChecked();
    await control.click();
    await expect(control).toBeChecked({checked: !wasChecked});
    await page.getByRole('tab', {name: 'Chats'}).click();
}
