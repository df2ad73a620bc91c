import {expect, type Download, type FileChooser, type Locator} from '@playwright/test';

import type {AppPage} from './app_page';

type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

/** Opens the menu of the button `buttonName`, selects `itemName`, and answers the browser's file dialog. */
export async function chooseFiles(app: AppPage, files: ChosenFiles, buttonName = 'Attach', itemName = 'Files'): Promise<void> {
    await app.getButton(buttonName).click();
    const chooser = app.page.waitForEvent('filechooser');
    await app.page.getByRole('menuitem', {name: itemName}).click();
    await (await chooser).setFiles(files);
}

export function getSendDialog(app: AppPage): Locator {
    return app.page.getByRole('dialog', {name: /^Send .*attachment/});
}

export async function confirmSend(app: AppPage): Promise<void> {
    await getSendDialog(app).getByRole('button', {name: 'Send', exact: true}).click();
    await getSendDialog(app).waitFor({state: 'hidden'});
}

export function getAttachment(app: AppPage, fileName: string): Locator {
    return app.page.getByTestId('room.message').getByRole('button', {name: ` ${fileName},`});
}

export function getPreview(app: AppPage): Locator {
    return app.page.getByRole('dialog', {name: 'File preview'});
}

export async function savePreviewedFile(app: AppPage): Promise<Download> {
    const download = app.page.waitForEvent('download');
    await getPreview(app).getByRole('button', {name: 'Save'}).click();
    return download;
}

/** Waits until the picture inside `container` has been decoded. */
export async function expectPicture(container: Locator): Promise<void> {
    await expect.poll(() => container.locator('img').first().evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
}
