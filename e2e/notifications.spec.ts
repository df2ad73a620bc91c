import {sendReceipt} from '@test/rooms/ephemeral_requests';
import {sendMention, sendText} from '@test/rooms/plaintext_requests';

import {expect, PHONE_VIEWPORT, test} from './support/fixtures';
import {clickNotification, expectNotifications, recordNotifications} from './support/notifications';
import {createUnencryptedRoom} from './support/rooms';
import {toggleSetting} from './support/settings';
import {hidePage} from './support/visibility';

test('a hidden page notifies of messages, counts them in its title and opens their room', async ({borrowDevice, server}) => {
    const [ada, ben] = await Promise.all([server.createAccount('Ada'), borrowDevice('Ben', {permissions: ['notifications']})]);
    const roomId = await createUnencryptedRoom(ada, 'Budget', [ben.account]);
    await toggleSetting(ben, 'Mentions');
    await sendText(ben.account, roomId, 'Joined');
    await expect(ben.getRoomRow('Budget')).toContainText('Joined');
    await recordNotifications(ben.page);
    const showPage = await hidePage(ben.page);

    await test.step('a message appears, and clears when another device reads it', async () => {
        await sendMention(ada, roomId, ben.account);
        const eventId = await sendText(ada, roomId, 'The draft is ready');
        await expectNotifications(ben.page, [{title: 'Budget', body: 'Ada: The draft is ready'}]);
        await expect.poll(() => ben.page.title()).toMatch(/^\(1\) /);

        await sendReceipt(ben.account, roomId, eventId);
        await expectNotifications(ben.page, []);
        await expect.poll(() => ben.page.title()).not.toContain('(');
    });

    await test.step('a click opens the room', async () => {
        await sendText(ada, roomId, 'One more figure');
        await expectNotifications(ben.page, [{title: 'Budget', body: 'Ada: One more figure'}]);

        await clickNotification(ben.page);
        await showPage();
        await expect(ben.getMessage('One more figure')).toBeVisible();
    });

    await toggleSetting(ben, 'Mentions');
});

test('Settings explains denied notifications', async ({borrowDevice}) => {
    const ada = await borrowDevice('Ada', {permissions: [], viewport: PHONE_VIEWPORT});
    await ada.page.getByRole('tab', {name: 'Settings'}).click();
    await expect(ada.page.getByRole('alert').getByText('Notifications are blocked')).toBeVisible();

    await ada.getButton('Turn on').click();
    await ada.getButton('Settings').click();

    await expect(ada.page.getByText('Allow Notifications.')).toBeVisible();
    await ada.page.keyboard.press('Escape');
});
