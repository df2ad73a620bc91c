import {expect, PHONE_VIEWPORT} from '../support/fixtures';

import {createEncryptedRoom, getTile, openRoomWithMembers, test} from './support/fixtures';
import {expectIncomingMedia, MEDIA_PERMISSIONS} from './support/media';

test('the controls of a call work, and the call goes on while a room is open', async ({borrowParticipant}) => {
    const [ada, ben] = await Promise.all([
        borrowParticipant('Ada', {permissions: []}),
        borrowParticipant('Ben', {viewport: PHONE_VIEWPORT}),
    ]);
    await createEncryptedRoom('Budget', ada.account, ben.account);
    await Promise.all([ada, ben].map((app) => openRoomWithMembers(app, 'Budget', 2)));

    await test.step('a denied microphone blocks the call', async () => {
        await ada.getButton('Video call').click();
        const dialog = ada.page.getByRole('dialog', {name: "Chancery can't use the microphone"});
        await expect(dialog.getByRole('button', {name: 'Settings'})).toBeVisible();
        await dialog.getByText('Close').click();
    });

    await test.step('a denied camera gives an audio call', async () => {
        await ada.page.context().grantPermissions(['microphone']);
        await ada.getButton('Video call').click();
        await ben.getButton('Answer').click();
        await Promise.all([ada, ben].map(({page}) => expectIncomingMedia(page)));
        await expect(ada.page.getByText("Chancery can't use the camera")).toBeVisible();
    });

    await test.step('both turn their cameras on', async () => {
        await ada.page.context().grantPermissions(MEDIA_PERMISSIONS);
        await Promise.all([ada, ben].map((app) => app.getButton('Turn camera on').click()));
        await Promise.all([ada, ben].map(({page}) => expectIncomingMedia(page, {hasVideo: true})));
        await ben.getButton('Turn camera off').click();
        await expect(getTile(ada, 'Ben').locator('video')).toBeHidden();
    });

    await test.step('media continues after a camera switch and an ICE restart', async () => {
        const readCameraId = () => ada.page.evaluate(() => window.peerConnections[0].getSenders()[1].track?.getSettings().deviceId);
        const readIceUsername = () => ben.page.evaluate(() => window.peerConnections[0].currentLocalDescription.sdp.match(/ufrag:.+/)[0]);
        const [firstCameraId, firstIceUsername] = await Promise.all([readCameraId(), readIceUsername()]);

        // Chromium's second fake camera is a depth camera, whose frames WebRTC does not send.
        await ada.getButton('Switch camera').click();
        await expect.poll(async () => await readCameraId() ?? firstCameraId).not.toBe(firstCameraId);
        await ada.getButton('Switch camera').click();
        await ada.page.evaluate(() => window.peerConnections[0].restartIce());

        await expect.poll(readCameraId).toBe(firstCameraId);
        await expect.poll(readIceUsername).not.toBe(firstIceUsername);
        await expectIncomingMedia(ben.page, {hasVideo: true});
        await ada.getButton('Turn camera off').click();
        await expect(getTile(ben, 'Ada').locator('video')).toBeHidden();
    });

    await test.step('the bar mutes and hangs up from the room', async () => {
        await ben.getButton('Back').click();
        await ben.sendMessage('Here is the figure');
        await expectIncomingMedia(ben.page);
        const bar = ben.page.getByTestId('calls.ongoing_call_bar');
        await bar.getByRole('button', {name: 'Mute'}).click();
        await expect(getTile(ada, 'Ben').getByRole('img', {name: 'Muted'})).toBeVisible();

        await bar.getByRole('button', {name: 'Hang up'}).click();
        await expect(ada.page.getByTestId('calls.timeline_entry').getByText(/^Lasted \d+:\d\d$/)).toBeVisible();
    });
});
