import {expect} from '../support/fixtures';

import {createEncryptedRoom, getTile, openRoomWithMembers, test} from './support/fixtures';
import {expectIncomingMedia} from './support/media';
import {startSdkInPage} from './support/sdk_page';

test('calls connect with matrix-js-sdk in both directions', async ({browser, server, borrowParticipant}) => {
    await using sdkContext = await browser.newContext({bypassCSP: true});
    const [ada, benAccount, sdkPage] = await Promise.all([borrowParticipant('Ada'), server.createAccount('Ben'), sdkContext.newPage()]);
    await startSdkInPage(sdkPage, server.url, benAccount);
    const roomId = await createEncryptedRoom('Tender', ada.account, benAccount);
    await openRoomWithMembers(ada, 'Tender', 2);
    await sdkPage.waitForFunction((id) => window.sdk.client.getRoom(id)?.getMyMembership() === 'join', roomId);
    const readSdkCallState = () => sdkPage.evaluate(() => window.sdk.call?.state);

    await test.step('the app places a video call and hangs up', async () => {
        await ada.getButton('Video call').click();
        await expect.poll(readSdkCallState).toBe('ringing');
        await sdkPage.evaluate(() => window.sdk.call.answer(true, true));
        await Promise.all([ada.page, sdkPage].map((page) => expectIncomingMedia(page, {hasVideo: true})));

        await ada.getButton('Mute').click();
        await sdkPage.waitForFunction(() => window.sdk.call.remoteUsermediaFeed.isAudioMuted());
        await ada.getButton('Hang up').click();
        await expect.poll(readSdkCallState).toBe('ended');
    });

    await test.step('the SDK places a voice call, adds video and hangs up', async () => {
        await sdkPage.evaluate((id) => window.sdk.placeVoiceCall(id), roomId);
        await ada.getButton('Answer').click();
        await Promise.all([ada.page, sdkPage].map((page) => expectIncomingMedia(page)));

        await sdkPage.evaluate(() => window.sdk.call.setLocalVideoMuted(false));
        await expectIncomingMedia(ada.page, {hasVideo: true});
        await expect(getTile(ada, 'Ben').locator('video')).toBeVisible();
        await sdkPage.evaluate(() => window.sdk.call.hangup('user_hangup', false));
        await expect(ada.page.getByTestId('calls.timeline_entry')).toContainText([/Lasted/, /Lasted/]);
    });
});
