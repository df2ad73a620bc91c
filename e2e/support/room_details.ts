import {expect, type Locator} from '@playwright/test';

import type {AppPage} from './app_page';

/** Finds a row by its label. Its accessible name continues with its description. */
export function getRow({page}: AppPage, label: string, role: 'button' | 'radio' | 'switch' = 'button'): Locator {
    return page.getByRole(role, {name: new RegExp(`^${label}(,|$)`)});
}

export function getMemberRow({page}: AppPage, displayName: string): Locator {
    return page.getByTestId('room_members.row').filter({hasText: displayName, visible: true});
}

export function getDirectoryRow({page}: AppPage, roomName: string): Locator {
    return page.getByTestId('room_directory.row').filter({hasText: roomName});
}

export function getVisibleText({page}: AppPage, text: string): Locator {
    return page.getByText(text).filter({visible: true});
}

/** Starts on the timeline, and presses the row called `rowLabel` in Room details. */
export async function openDetailsRow(app: AppPage, rowLabel: string): Promise<void> {
    await app.getButton('Room details').click();
    await getRow(app, rowLabel).click();
}

export async function confirmDialog({page}: AppPage, buttonName: string): Promise<void> {
    await page.getByRole('dialog').getByRole('button').getByText(buttonName, {exact: true}).click();
    await expect(page.getByRole('dialog')).toBeHidden();
}

/** Starts on Invite people. */
export async function submitInvite(app: AppPage, userId: string): Promise<void> {
    await app.getField('Search people').fill(userId);
    await app.page.getByRole('checkbox', {name: userId}).click();
    await app.getButton('Invite 1 person').click();
}
