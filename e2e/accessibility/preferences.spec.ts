import {sendText} from '@test/rooms/plaintext_requests';

import {expect, PHONE_VIEWPORT, test} from '../support/fixtures';
import {createUnencryptedRoom} from '../support/rooms';

test("text follows the browser's font size setting", async ({openApp}) => {
    const {page} = await openApp();
    const label = page.getByText('Continue');
    await expect(label).toHaveCSS('font-size', '16px');

    await (await page.context().newCDPSession(page)).send('Page.setFontSizes', {fontSizes: {standard: 32}});

    await expect(label).toHaveCSS('font-size', '32px');
});

test('with reduced motion, a sheet appears without sliding', async ({signInNewUser}) => {
    const app = await signInNewUser('Alice Archer', {viewport: PHONE_VIEWPORT, reducedMotion: 'reduce'});
    const visibleTops = await app.page.evaluateHandle(() => {
        const tops = new Set<number>();
        new MutationObserver(() => {
            const top = document.querySelector('[role=menu]')?.getBoundingClientRect().top;
            if (top < innerHeight) {
                tops.add(top);
            }
        }).observe(document.body, {attributeFilter: ['style'], subtree: true});
        return tops;
    });

    await app.getButton('New conversation').click();
    await expect(app.page.getByRole('menu')).toBeInViewport({ratio: 1});

    expect(await visibleTops.evaluate((tops) => [...tops])).toHaveLength(1);
});

test('a new message is announced, unless its sender is ignored', async ({borrowDevice, server}) => {
    const [alice, bob] = await Promise.all([borrowDevice('Alice Archer'), server.createAccount('Bob Baker')]);
    const roomId = await createUnencryptedRoom(bob, 'Canteen', [alice.account]);
    await alice.openRoom('Canteen');
    await alice.sendMessage('What is for lunch?');

    await sendText(bob, roomId, 'Soup');
    await expect(alice.page.getByRole('log')).toHaveText('Bob Baker says Soup');

    await alice.getButton('Room details').click();
    await alice.getButton('Bob Baker').click();
    await alice.getButton('Ignore').click();
    await alice.page.getByRole('dialog').getByRole('button', {name: 'Ignore'}).click();
    await expect(alice.getButton('Stop ignoring')).toBeVisible();
    await alice.openRoom('Canteen');
    await expect(alice.page.getByRole('log')).toBeEmpty();
    await expect(alice.getMessage('Soup')).toBeHidden();
});
