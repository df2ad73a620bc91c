import {expect} from '@playwright/test';

import type {AppPage} from './app_page';

/** Starts on the first step of the set-up screen, and resolves with the key once that screen has closed. */
export async function completeRecoverySetUp(app: AppPage): Promise<string> {
    const screen = app.page.getByTestId('set_up_recovery_key.screen');
    await app.getButton('Create recovery key').click();
    const recoveryKey = await app.page.getByTestId('set_up_recovery_key.key').textContent();
    await screen.getByRole('switch').click();
    await app.getButton('Finish').click();
    await screen.getByRole('button', {name: 'Done'}).click();
    await expect(screen).toBeHidden();
    return recoveryKey;
}

export async function submitRecoveryKey(app: AppPage, recoveryKey: string): Promise<void> {
    await app.page.getByRole('textbox', {name: 'Recovery key'}).fill(recoveryKey);
    await app.getButton('Unlock messages').click();
}

/** Starts on the room list of an unverified device. */
export async function openRecoveryKeyEntry({page}: AppPage): Promise<void> {
    await page.getByRole('tab', {name: 'Settings'}).click();
    await page.getByRole('button', {name: 'Enter recovery key'}).click();
}
