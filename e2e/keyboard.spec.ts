import {DESKTOP_VIEWPORT, expect, PHONE_VIEWPORT, test} from './support/fixtures';
import {createUnencryptedRoom} from './support/rooms';

test('sign-in works with the keyboard alone', async ({openApp, server}) => {
    const [app, account] = await Promise.all([openApp(), server.createAccount('Alice Archer')]);
    const {keyboard} = app.page;
    await expect(app.getButton('Continue')).toBeVisible();

    await keyboard.press('Tab');
    await keyboard.press('Enter');
    await expect(app.getHeading('Sign in')).toBeVisible();
    await expect(async () => {
        await keyboard.press('Tab');
        expect(await app.getField('Username').evaluate((field) => field === document.activeElement)).toBe(true);
    }).toPass({intervals: [0]});
    await keyboard.type(`${account.username}\n`);
    await expect(app.getField('Password')).toBeFocused();
    await keyboard.type(`${account.password}\n`);

    await expect(app.getHeading('No conversations yet')).toBeVisible();
});

for (const viewport of [PHONE_VIEWPORT, DESKTOP_VIEWPORT]) {
    test(`a menu takes focus and returns it on Escape at width ${viewport.width}`, async ({borrowDevice}) => {
        const alice = await borrowDevice('Alice Archer', {viewport});
        const {page} = alice;

        await alice.getButton('New conversation').press('Enter');
        await expect(page.getByRole('menuitem', {name: 'New DM'})).toBeFocused();
        await page.keyboard.press('ArrowDown');
        await expect(page.getByRole('menuitem', {name: 'New room'})).toBeFocused();
        await page.keyboard.press('Escape');

        await expect(page.getByRole('menu')).toBeHidden();
        await expect(alice.getButton('New conversation')).toBeFocused();
    });
}

test('the New room form works with Tab and the space bar', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    await alice.selectPlusMenuItem('New room');
    await expect(alice.getField('Room name')).toBeFocused();

    for (const key of ['Tab', 'Tab', 'Tab', 'Space', 'Tab', 'Space']) {
        await alice.page.keyboard.press(key);
    }

    await expect(alice.page.getByRole('radio', {name: 'Public'})).toBeChecked();
    await expect(alice.page.getByRole('switch', {name: 'End-to-end encryption'})).not.toBeChecked();

    await alice.page.keyboard.press('Escape');
    await alice.getButton('Discard').press('Enter');
});

test('Tab follows the order on screen after rooms are added at the top', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    for (const name of ['Bottom', 'Middle', 'Top']) {
        await createUnencryptedRoom(alice.account, name);
        await expect(alice.getRoomRow(name)).toBeVisible();
    }
    await alice.page.getByRole('checkbox', {name: 'Invites'}).focus();

    for (const name of ['Top', 'Middle', 'Bottom']) {
        await alice.page.keyboard.press('Tab');
        await expect(alice.getRoomRow(name).getByRole('button').first()).toBeFocused();
        await alice.page.keyboard.press('Tab');
        await expect(alice.getButton(`Options for ${name}`)).toBeFocused();
    }
});

test('Shift-Enter breaks the line and Enter sends', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    await alice.createPrivateRoom('Notes');
    await expect(alice.composer).toBeFocused();

    await alice.page.keyboard.type('one');
    await alice.page.keyboard.press('Shift+Enter');
    await alice.page.keyboard.type('two\nthree\n');

    await expect.poll(() => alice.readMessages()).toEqual(['one\ntwo', 'three']);
    await expect(alice.composer).toBeFocused();
});

test('Enter during an IME composition sends nothing', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    await alice.createPrivateRoom('Notes');
    await expect(alice.composer).toBeFocused();
    const devTools = await alice.page.context().newCDPSession(alice.page);

    await devTools.send('Input.imeSetComposition', {text: 'にほん', selectionStart: 3, selectionEnd: 3});
    await devTools.send('Input.dispatchKeyEvent', {type: 'rawKeyDown', key: 'Enter', windowsVirtualKeyCode: 13});
    await devTools.send('Input.insertText', {text: '日本'});
    await alice.page.keyboard.press('Enter');

    await expect.poll(() => alice.readMessages()).toEqual(['日本']);
});

test('Escape closes a dialog, then its screen, and focus returns to the control that opened each', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    const {keyboard} = alice.page;
    await alice.createPrivateRoom('Notes');
    await alice.getButton('Room details').press('Enter');
    await expect(alice.getButton('Leave room')).toBeVisible();
    await keyboard.press('Tab');
    await expect(alice.getButton('Back')).toBeFocused();
    await alice.getButton('Leave room').press('Enter');
    await expect(alice.getButton('Cancel')).toBeFocused();

    await keyboard.press('Escape');
    await expect(alice.getButton('Leave room')).toBeFocused();
    await keyboard.press('Escape');

    await expect(alice.getButton('Room details')).toBeFocused();
    await expect(alice.getButton('Room details')).toHaveCSS('outline-style', 'auto');
});
