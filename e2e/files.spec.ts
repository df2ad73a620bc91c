import {randomBytes} from 'node:crypto';
import {readFile, rm, truncate, writeFile} from 'node:fs/promises';

import {createRotatedPhoto, inspectPhoto} from '@test/files/photo';
import {computeDigest, downloadFile} from '@test/media/media_requests';
import {V3} from '@test/server/http_client';

import {chooseFiles, confirmSend, expectPicture, getAttachment, getPreview, getSendDialog, savePreviewedFile} from './support/files';
import {expect, PHONE_VIEWPORT, test} from './support/fixtures';

import type {AppPage} from './support/app_page';

const MEGABYTE = 1024 * 1024;

async function buildPhotoFile() {
    return {name: 'site.jpg', mimeType: 'image/jpeg', buffer: await createRotatedPhoto()};
}

async function startConversation(borrowDevice) {
    const [ada, ben] = await Promise.all([borrowDevice('Ada'), borrowDevice('Ben', {viewport: PHONE_VIEWPORT})]);
    await ada.createPrivateRoom('Survey', [ben.account]);
    await ben.acceptInvite('Survey');
    return {ada, ben};
}

/** Dispatches a drop or a paste of a file of `size` zero bytes. */
function transferFile(app: AppPage, type: 'drop' | 'paste', name: string, size: number): Promise<void> {
    return app.page.evaluate((file) => {
        const transfer = new DataTransfer();
        transfer.items.add(new File([new Uint8Array(file.size)], file.name));
        const options = {bubbles: true, cancelable: true, dataTransfer: transfer, clipboardData: transfer};
        document.body.dispatchEvent(file.type === 'drop' ? new DragEvent('drop', options) : new ClipboardEvent('paste', options));
    }, {type, name, size});
}

/** Runs in the page. */
async function recordVideo(): Promise<number[]> {
    const canvas = document.createElement('canvas');
    const timer = setInterval(() => canvas.getContext('2d').fillRect(0, 0, 50, 50), 20);
    const recorder = new MediaRecorder(canvas.captureStream(), {mimeType: 'video/webm'});
    const chunks: Blob[] = [];
    await new Promise((resolve) => {
        recorder.ondataavailable = ({data}) => chunks.push(data) === 5 && recorder.stop();
        recorder.onstop = resolve;
        recorder.start(100);
    });
    clearInterval(timer);
    return [...await new Blob(chunks).bytes()];
}

test('a file over the limit shows an error and nothing is uploaded', {tag: '@check-09'}, async ({borrowDevice}, testInfo) => {
    const ada = await borrowDevice('Ada', {viewport: PHONE_VIEWPORT});
    await ada.createPrivateRoom('Survey');
    const uploadUrls: string[] = [];
    ada.page.on('request', (request) => request.url().endsWith('/media') && uploadUrls.push(request.url()));
    const filePath = testInfo.outputPath('scans.zip');
    await writeFile(filePath, '');
    await truncate(filePath, (100 * MEGABYTE) + 1);

    await chooseFiles(ada, filePath);

    const dialog = getSendDialog(ada);
    await expect(dialog.getByRole('alert')).toContainText('This file is too large to send. It is 100.1 MB, and the limit is 100 MB.');
    await expect(dialog.getByRole('button', {name: 'Send'})).toBeDisabled();
    await ada.getField('Caption (optional)').press('Enter');
    await ada.getButton('Remove scans.zip').click();
    expect(uploadUrls).toEqual([]);

    await transferFile(ada, 'drop', 'dropped.txt', 5);
    await transferFile(ada, 'paste', 'empty.txt', 0);
    await confirmSend(ada);
    await expect(ada.getSendState('empty.txt', 'Sent')).toBeVisible();
    expect(uploadUrls).toHaveLength(2);
});

test('a rotated photo with GPS data arrives upright and without it, and a video plays', async ({borrowDevice}) => {
    const {ada, ben} = await startConversation(borrowDevice);
    const photo = await buildPhotoFile();
    expect(await inspectPhoto(photo.buffer)).toMatchObject({isUpright: false, hasMetadata: true});
    const video = {name: 'tour.webm', mimeType: 'video/webm', buffer: Buffer.from(await ada.page.evaluate(recordVideo))};

    await chooseFiles(ada, [photo, video], 'Attach', 'Photos and videos');
    await ada.getField('Caption (optional)').fill('The north wall');
    await confirmSend(ada);

    await expectPicture(ben.getMessage('The north wall'));
    await expectPicture(getAttachment(ben, 'tour.webm'));
    await getAttachment(ben, 'site.jpg').click();
    const savedBytes = await readFile(await (await savePreviewedFile(ben)).path());
    expect(await inspectPhoto(savedBytes)).toEqual({width: 1365, height: 2048, isUpright: true, hasMetadata: false});

    const picture = getPreview(ben).getByRole('img', {name: 'site.jpg'});
    await picture.dblclick();
    await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(2 * PHONE_VIEWPORT.width);

    await ben.getButton('Next').click();
    await expect(getPreview(ben).locator('video')).toHaveJSProperty('ended', true);
});

test('a picture whose hash is wrong is never shown', async ({borrowDevice}) => {
    const {ada, ben} = await startConversation(borrowDevice);

    // With its last bit flipped, the ciphertext still decrypts to a JPEG that browsers would show.
    await ben.page.route('**/media/download/**', async (route) => {
        const response = await route.fetch();
        const body = await response.body();
        body[body.length - 1] ^= 1;
        await route.fulfill({response, body});
    });
    await chooseFiles(ada, await buildPhotoFile());
    await confirmSend(ada);

    await expect(getAttachment(ben, 'site.jpg')).toContainText('Picture unavailable');
    await getAttachment(ben, 'site.jpg').click();
    await expect(getPreview(ben)).toContainText('This file was damaged or changed after it was sent');
    await expect(ben.getButton('Save')).toBeDisabled();
    await expect(ben.page.locator('img[src^="blob:"]')).toHaveCount(0);

    await ben.page.unrouteAll({behavior: 'wait'});
    await ben.getButton('Retry').click();
    await expectPicture(getPreview(ben));
});

test('a queued upload survives a restart and the deletion of the original', async ({borrowDevice}, testInfo) => {
    const {ada, ben} = await startConversation(borrowDevice);
    const fileName = 'Отчёт 報告.html';
    const filePath = testInfo.outputPath(fileName);
    const bytes = randomBytes((2 * MEGABYTE) + 7);
    await writeFile(filePath, bytes);
    await ada.page.route('**/media', () => undefined, {times: 1});
    const stalledUpload = ada.page.waitForRequest('**/media');
    await chooseFiles(ada, filePath);
    await confirmSend(ada);
    await stalledUpload;
    await expect(ada.getMessage(fileName).getByRole('progressbar')).toBeVisible();
    await rm(filePath);

    await ada.page.reload();

    await expect(ada.getSendState(fileName, 'Sent')).toBeVisible();
    await getAttachment(ben, fileName).click();
    const download = await savePreviewedFile(ben);
    expect([download.suggestedFilename(), computeDigest(await readFile(await download.path()))]).toEqual([fileName, computeDigest(bytes)]);
});

test('profile and room pictures are set upright and without GPS data, and removed', async ({borrowDevice}) => {
    const ada = await borrowDevice('Ada');
    await ada.createPrivateRoom('Survey');
    const photo = await buildPhotoFile();

    await ada.getButton('Room details').click();
    await chooseFiles(ada, photo, 'Change room picture', 'Choose a picture');
    await expectPicture(ada.getRoomRow('Survey'));

    await ada.page.getByRole('tab', {name: 'Settings'}).click();
    await chooseFiles(ada, photo, 'Change profile picture', 'Choose a picture');
    const profileAvatar = ada.getButton('Change profile picture').locator('..');
    await expectPicture(profileAvatar);
    const {avatar_url: avatarUrl} = await ada.account.get(`${V3}/profile/${ada.account.userId}`);
    expect(await inspectPhoto((await downloadFile(ada.account, avatarUrl)).bytes)).toMatchObject({isUpright: true, hasMetadata: false});

    await ada.getButton('Change profile picture').click();
    await ada.page.getByRole('menuitem', {name: 'Remove picture'}).click();
    await expect(profileAvatar.locator('img')).toHaveCount(0);
});
