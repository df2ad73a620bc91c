import {sendMention} from '@test/rooms/plaintext_requests';

import {expect, PHONE_VIEWPORT, test} from './support/fixtures';
import {createUnencryptedRoom, sendPlaintext} from './support/rooms';
import {toggleSetting} from './support/settings';

import type {AppPage} from './support/app_page';

function getRowMark(app: AppPage, roomName: string, label: string | RegExp) {
    return app.getRoomRow(roomName).getByRole('img', {name: label, exact: true});
}

async function expectRoomNames(app: AppPage, expected: string[]): Promise<void> {
    await expect.poll(() => app.readRoomNames()).toEqual(expected);
}

async function selectMenuItem({page}: AppPage, name: string): Promise<void> {
    await page.getByRole('menuitem', {name, exact: true}).click();
}

/** Headless Chromium reports every page as visible. */
async function setPageHidden({page}: AppPage, isHidden: boolean): Promise<void> {
    await page.evaluate((value) => {
        if (value) {
            Object.defineProperty(document, 'hidden', {value, configurable: true});
        } else {
            delete document.hidden;
        }
        document.dispatchEvent(new Event('visibilitychange'));
    }, isHidden);
}

test('two people see each other type and read', async ({borrowDevice}) => {
    const [alice, bob] = await Promise.all([borrowDevice('Alice Archer'), borrowDevice('Bob Baker')]);
    const receipt = alice.getButton('Read by Bob Baker');
    const readReceiptOffset = async (text: string) => (await receipt.boundingBox()).y - (await alice.getMessage(text).boundingBox()).y;
    await alice.createPrivateRoom('Budget', [bob.account]);
    await bob.acceptInvite('Budget');

    await test.step('typing shows until the message is sent', async () => {
        await setPageHidden(bob, true);
        await alice.composer.pressSequentially('fir');
        await expect(bob.page.getByText('Alice Archer is typing…')).toBeVisible();
        await alice.sendMessage('first');
        await expect(bob.page.getByText('is typing')).toBeHidden();
    });

    await test.step('a message is read only in the foreground', async () => {
        await expect(getRowMark(bob, 'Budget', '1 unread')).toBeVisible();
        await expect(receipt).toBeHidden();
        await setPageHidden(bob, false);
        await expect(getRowMark(bob, 'Budget', /unread/)).toBeHidden();
        await expect(receipt).toBeVisible();
    });

    await test.step('a private receipt clears the count and does not move the avatar', async () => {
        await bob.page.getByRole('tab', {name: 'Settings'}).click();
        await bob.page.getByRole('switch', {name: 'Private receipts'}).click();
        await alice.sendMessage('second');
        await bob.page.getByRole('tab', {name: 'Chats, 1 unread'}).click();
        const response = bob.page.waitForResponse(/read_markers/);
        await bob.openRoom('Budget');
        await response;
        await expect(bob.page.getByRole('tab', {name: 'Chats', exact: true})).toBeVisible();
        await alice.sendMessage('third');
        expect(await readReceiptOffset('second')).toBeLessThan(0);
    });

    await toggleSetting(bob, 'Private receipts');
});

test('reading on one device clears the other, also after a reload', async ({borrowDevice, openApp, server}) => {
    const [alice, phone] = await Promise.all([borrowDevice('Alice Archer'), openApp({viewport: PHONE_VIEWPORT})]);
    const bob = await server.createAccount('Bob Baker');
    const roomId = await createUnencryptedRoom(bob, 'Budget', [alice.account]);
    await sendMention(bob, roomId, alice.account);
    await sendPlaintext(bob, roomId, 'one', 'two');
    await phone.signIn(alice.account);
    await expect(getRowMark(phone, 'Budget', '3 unread')).toBeVisible();
    await expect(getRowMark(phone, 'Budget', '1 mention')).toBeVisible();

    await alice.openRoom('Budget');

    await expect(getRowMark(phone, 'Budget', /unread|mention/)).toHaveCount(0);
    await phone.page.reload();
    await expect(phone.getRoomRow('Budget')).toBeVisible();
    await expect(getRowMark(phone, 'Budget', /unread|mention/)).toHaveCount(0);
});

test('the list is sorted, filtered, searched and managed', async ({signInNewUser, server}) => {
    const [alice, bob] = await Promise.all([signInNewUser('Alice Archer', {locale: 'sv-SE'}), server.createAccount('Bob Baker')]);
    const {page} = alice;
    await sendPlaintext(bob, await createUnencryptedRoom(bob, 'Zoning', [alice.account]), 'hello');
    await createUnencryptedRoom(bob, 'Ärenden', [alice.account]);
    await createUnencryptedRoom(bob, 'Procurement', [alice.account]);
    await bob.post('/rooms', {isDirect: true, invitees: [alice.account.userId]});
    await expectRoomNames(alice, ['Bob Baker', 'Procurement', 'Ärenden', 'Zoning']);

    await test.step('the sort order follows the locale and is remembered', async () => {
        await alice.getButton('Sort: Activity').click();
        await selectMenuItem(alice, 'Unread first');
        await expectRoomNames(alice, ['Bob Baker', 'Zoning', 'Procurement', 'Ärenden']);
        await alice.getButton('Sort: Unread first').click();
        const saveRequest = page.waitForRequest((request) => request.postData() === JSON.stringify({sort: 'name'}));
        await selectMenuItem(alice, 'A–Z');
        await saveRequest;
        await page.reload();
        await expectRoomNames(alice, ['Bob Baker', 'Procurement', 'Zoning', 'Ärenden']);
    });

    await test.step("a row's menu opens by right click, long press and its button", async () => {
        await alice.getRoomRow('Procurement').click({button: 'right'});
        await selectMenuItem(alice, 'Add to favourites');
        await alice.getRoomRow('Zoning').click({delay: 700});
        await selectMenuItem(alice, 'Mute');
        await alice.getButton('Options for Ärenden').press('Enter');
        await selectMenuItem(alice, 'Mark as unread');
        await expect(getRowMark(alice, 'Zoning', 'Muted')).toBeVisible();
        await expect(getRowMark(alice, 'Ärenden', 'Marked as unread')).toBeVisible();
        await expect(page.getByRole('tab', {name: 'Chats, 2 unread'})).toBeVisible();
    });

    await test.step('chips filter the list', async () => {
        const expectedNames = {
            People: ['Bob Baker'],
            Favourites: ['Procurement'],
            Invites: ['Bob Baker'],
            Rooms: ['Procurement', 'Zoning', 'Ärenden'],
        };
        for (const [name, expected] of Object.entries(expectedNames)) {
            await page.getByRole('checkbox', {name}).click();
            await expectRoomNames(alice, expected);
        }
    });

    await test.step('search forgives case, an accent and a typo', async () => {
        await alice.getField('Search conversations').fill('ARENDN');
        await expectRoomNames(alice, ['Ärenden']);
    });

    await test.step('the quick switcher opens a room, which clears its mark', async () => {
        await page.keyboard.press('Control+k');
        await expect(page.getByRole('option')).toHaveCount(4);
        await page.keyboard.press('ArrowUp');
        await expect(page.getByRole('option', {selected: true})).toContainText('Zoning');
        await page.keyboard.type('aren\n');
        await expect(alice.getHeading('Ärenden')).toBeVisible();
        await expect(alice.composer).toBeFocused();
        await expect(getRowMark(alice, 'Ärenden', 'Marked as unread')).toBeHidden();
    });
});
