import {RING_HINT_KEY} from '@chancery/protocol/ring_hint';
import {findTablesContaining} from '@test/server/database_search';

import {expect} from '../support/fixtures';
import {clickNotification, expectNotifications, recordNotifications} from '../support/notifications';
import {hidePage} from '../support/visibility';

import {createEncryptedRoom, getTile, openRoomWithMembers, test} from './support/fixtures';
import {expectIncomingMedia, MEDIA_PERMISSIONS} from './support/media';

import type {Page} from '@playwright/test';

/** Keeps the page's latest synthesised tone in `window.tone`. */
function recordTones(page: Page): Promise<void> {
    return page.evaluate(() => {
        window.AudioBufferSourceNode = new Proxy(AudioBufferSourceNode, {
            construct: (Source, constructorArguments) => (window.tone = new Source(...constructorArguments)),
        });
    });
}

function isTonePlaying(page: Page): Promise<boolean> {
    return page.evaluate(() => window.tone?.context.state === 'running' && window.tone.buffer.getChannelData(0).some(Boolean));
}

test('a call rings a hidden page, and answering it connects encrypted media', {tag: '@check-10'}, async ({server, borrowParticipant}) => {
    const [ada, ben] = await Promise.all([
        borrowParticipant('Ada'),
        borrowParticipant('Ben', {permissions: [...MEDIA_PERMISSIONS, 'notifications']}),
    ]);
    await createEncryptedRoom('Budget', ada.account, ben.account);
    await openRoomWithMembers(ada, 'Budget', 2);
    await recordTones(ben.page);
    await recordNotifications(ben.page);
    const showPage = await hidePage(ben.page);

    await test.step('the hidden page rings and shows a notification', async () => {
        await ada.getButton('Video call').click();
        await expect.poll(() => isTonePlaying(ben.page)).toBe(true);
        await expect(ben.page.getByText('Incoming video call')).toBeAttached();
        await expectNotifications(ben.page, [{title: 'Ada', body: 'Incoming call'}]);
    });

    await test.step('answering opens the call screen, with video and sound on both sides', async () => {
        await clickNotification(ben.page);
        await showPage();
        await expect(ben.getHeading('Budget')).toBeVisible();
        await ben.getButton('Answer').click();
        await expect(getTile(ben, 'Ada').locator('video')).toBeVisible();
        await Promise.all([ada, ben].map(({page}) => expectIncomingMedia(page, {hasVideo: true})));
        expect(await isTonePlaying(ben.page)).toBe(false);
        await expectNotifications(ben.page, []);
    });

    await test.step("the server's database holds the ring hint and no SDP", async () => {
        const secrets = await ada.page.evaluate(() => {
            const [{localDescription, remoteDescription}] = window.peerConnections;
            return [localDescription, remoteDescription].flatMap(({sdp}) => [sdp.match(/sha-256 (\S+)/)[1], sdp.match(/ice-pwd:(\S+)/)[1]]);
        });
        await ada.getButton('Hang up').click();

        expect(await findTablesContaining(server.databaseUrl, RING_HINT_KEY)).not.toEqual([]);
        for (const text of [...secrets, 'a=fingerprint', 'candidate:']) {
            expect(await findTablesContaining(server.databaseUrl, text)).toEqual([]);
        }
    });
});
