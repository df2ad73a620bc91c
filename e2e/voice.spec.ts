import {downloadFile, uploadFile} from '@test/media/media_requests';
import {buildAdtsStream, buildOggOpusStream, buildVoiceMessage} from '@test/voice/audio_files';
import {parseAdts} from '@voice/utils/adts';
import {buildM4a} from '@voice/utils/m4a';

import {AppPage} from './support/app_page';
import {expect, PHONE_VIEWPORT, test} from './support/fixtures';
import {createUnencryptedRoom, listEvents} from './support/rooms';

import type {Locator} from '@playwright/test';

const WITH_MICROPHONE = {permissions: ['microphone']};

function getSeekBar({page}: AppPage): Locator {
    return page.getByRole('slider', {name: 'Position in voice message'});
}

async function readSeconds(seekBar: Locator, attribute: 'aria-valuemax' | 'aria-valuenow'): Promise<number> {
    return Number(await seekBar.getAttribute(attribute));
}

async function waitForRecordedSeconds({page}: AppPage, seconds: number): Promise<void> {
    const readElapsedSeconds = async () => Number((await page.getByRole('timer').getAttribute('aria-label')).split(':')[1]);
    await expect.poll(readElapsedSeconds, {intervals: [100]}).toBeGreaterThanOrEqual(seconds);
}

async function expectPlaybackPast(seekBar: Locator, seconds: number): Promise<void> {
    await expect.poll(() => readSeconds(seekBar, 'aria-valuenow'), {intervals: [50]}).toBeGreaterThan(seconds);
}

/** Runs in the page. Element Web decodes a voice message with the same call. */
async function decodeAudio(bytes: number[]): Promise<{durationMs: number; peak: number}> {
    const audio = await new AudioContext().decodeAudioData(Uint8Array.from(bytes).buffer);
    return {durationMs: Math.round(audio.duration * 1_000), peak: audio.getChannelData(0).reduce((peak, sample) => Math.max(peak, sample))};
}

test('explains a denied microphone and links to Settings', {tag: '@check-12'}, async ({borrowDevice}) => {
    const ada = await borrowDevice('Ada', {permissions: [], viewport: PHONE_VIEWPORT});
    await ada.createPrivateRoom('Survey');

    await ada.getButton('Record voice message').click();

    const dialog = ada.page.getByRole('dialog');
    await expect(dialog).toContainText('Voice messages and calls need the microphone');
    await dialog.getByRole('button', {name: 'Settings'}).click();
    await expect(dialog).toContainText('Allow Microphone, then try again');
    await expect(ada.page.getByRole('timer', {includeHidden: true})).toHaveCount(0);
    await ada.page.keyboard.press('Escape');
});

test('records, reviews and sends a message that the recipient plays', async ({borrowDevice}) => {
    const [ada, ben] = await Promise.all([borrowDevice('Ada', WITH_MICROPHONE), borrowDevice('Ben', {viewport: PHONE_VIEWPORT})]);
    await ada.createPrivateRoom('Survey', [ben.account]);
    await ben.acceptInvite('Survey');

    await ada.getButton('Record voice message').click();
    await waitForRecordedSeconds(ada, 3);
    await ada.page.keyboard.press('Enter');
    await expect(ada.getButton('Send voice message')).toBeFocused();
    await ada.getButton('Play voice message').click();
    await expectPlaybackPast(getSeekBar(ada), 0);
    await ada.getButton('Send voice message').click();

    await expect(ada.getRoomRow('Survey')).toContainText('Voice message');
    await ben.getButton('Play voice message').click();
    await expectPlaybackPast(getSeekBar(ben), 0);
    await expect(ben.getButton('Play voice message')).toBeVisible();
});

test('records audible sound while the button is held', async ({borrowDevice}) => {
    const ada = await borrowDevice('Ada', {...WITH_MICROPHONE, viewport: PHONE_VIEWPORT});
    const roomId = await createUnencryptedRoom(ada.account, 'Survey');
    await ada.openRoom('Survey');

    await ada.getButton('Record voice message').hover();
    await ada.page.mouse.down();
    await waitForRecordedSeconds(ada, 2);
    await ada.page.mouse.up();
    await ada.getButton('Send voice message').click();

    await expect.poll(() => listEvents(ada.account, roomId, 'm.room.message')).toHaveLength(1);
    const [{content}] = await listEvents(ada.account, roomId, 'm.room.message');
    const {bytes} = await downloadFile(ada.account, content.url);
    const audio = await ada.page.evaluate(decodeAudio, [...bytes]);
    expect(audio.durationMs).toBe(content.info.duration);
    expect(audio.peak).toBeGreaterThan(0.05);
});

test('offers a playable draft after the page is killed', async ({signInNewUser}) => {
    const ada = await signInNewUser('Ada', WITH_MICROPHONE);
    await ada.createPrivateRoom('Survey');
    await ada.getButton('Record voice message').click();
    await waitForRecordedSeconds(ada, 5);

    const context = ada.page.context();
    const devTools = await context.newCDPSession(ada.page);
    const crash = ada.page.waitForEvent('crash');
    await Promise.any([crash, devTools.send('Page.crash')]);
    await ada.page.close();
    const reopened = new AppPage(await context.newPage());
    await reopened.page.goto('/');
    await reopened.openRoom('Survey');

    await expect(reopened.page.getByText('Recording was interrupted. What you recorded is saved.')).toBeVisible();
    expect(await readSeconds(getSeekBar(reopened), 'aria-valuemax')).toBeGreaterThanOrEqual(3);
    await reopened.getButton('Play voice message').click();
    await expectPlaybackPast(getSeekBar(reopened), 0);
    await reopened.getButton('Send voice message').click();
    await expect(reopened.page.getByTestId('room.message').getByRole('img', {name: 'Sent', exact: true})).toBeVisible();
});

test("seeks in Element's Ogg/Opus and in a phone's recording that was cut inside a frame", async ({borrowDevice}) => {
    const ada = await borrowDevice('Ada');
    const streams = {ogg: buildOggOpusStream(600), mp4: buildM4a(parseAdts(buildAdtsStream(600).subarray(0, -3)))};

    for (const [format, bytes] of Object.entries(streams)) {
        const roomId = await createUnencryptedRoom(ada.account, format);
        const content = buildVoiceMessage(await uploadFile(ada.account, bytes), `audio/${format}`, 600_000);
        await ada.account.put(`/rooms/${roomId}/events/${format}`, {type: 'm.room.message', content});
        await ada.openRoom(format);

        await getSeekBar(ada).click();
        await getSeekBar(ada).press('ArrowRight');
        await ada.page.getByRole('button', {name: /^Playback speed/}).click();
        const startSeconds = await readSeconds(getSeekBar(ada), 'aria-valuenow');
        await ada.getButton('Play voice message').click();

        expect(startSeconds).toBeCloseTo(330, -1);
        await expectPlaybackPast(getSeekBar(ada), startSeconds);
        await ada.getButton('Pause voice message').click();
    }
    await expect(ada.getButton('Playback speed 2×')).toBeVisible();
});
