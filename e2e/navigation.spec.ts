import {DESKTOP_VIEWPORT, expect, PHONE_VIEWPORT, test} from './support/fixtures';
import {createUnencryptedRoom} from './support/rooms';

test('resizing keeps the open room and its draft', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    await alice.createPrivateRoom('Notes');
    await alice.composer.fill('draft');

    await alice.page.setViewportSize(PHONE_VIEWPORT);
    await expect(alice.getHeading('Chats')).toBeHidden();
    await expect(alice.composer).toHaveValue('draft');

    await alice.page.setViewportSize(DESKTOP_VIEWPORT);
    await expect(alice.getRoomRow('Notes')).toBeVisible();
    await expect(alice.composer).toHaveValue('draft');
});

test("the browser's Back and Forward buttons move between the list and a room", async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer', {viewport: PHONE_VIEWPORT});
    await alice.createPrivateRoom('Notes');

    await alice.page.goBack();
    await expect(alice.getHeading('Chats')).toBeVisible();
    await expect(alice.page).toHaveURL('/app/chats');

    await alice.page.goForward();
    await expect(alice.getHeading('Notes')).toBeVisible();
    await expect(alice.page).toHaveTitle('Notes – Chancery');
});

test('an unknown room or screen in the URL has a fallback', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    const headingsByPath = {
        'rooms/!unknown:example.org': "You're not in this conversation",
        'no-such-screen': 'Chats',
    };

    for (const [path, heading] of Object.entries(headingsByPath)) {
        await alice.page.goto(`/app/${path}`);
        await expect(alice.getHeading(heading)).toBeVisible();
    }
});

test("New room asks before the browser's Back button or the sidebar discards its input", async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    await alice.createPrivateRoom('Notes');
    await alice.selectPlusMenuItem('New room');
    await alice.getField('Room name').fill('Budget');

    await alice.page.goBack();
    await alice.getButton('Keep editing').click();

    await expect(alice.getField('Room name')).toHaveValue('Budget');
    await expect(alice.page).toHaveURL('/app/new-room');

    await alice.getRoomRow('Notes').click();
    await alice.getButton('Discard').click();

    await expect(alice.getHeading('Notes')).toBeVisible();
});

test('the room list keeps its scroll position while a room is open', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer', {viewport: PHONE_VIEWPORT});
    for (let index = 1; index <= 30; index++) {
        await createUnencryptedRoom(alice.account, `Room ${index}`);
    }
    await alice.getRoomRow('Room 30').hover();
    await alice.page.mouse.wheel(0, 1200);
    await expect(alice.getRoomRow('Room 10')).toBeInViewport();
    await alice.openRoom('Room 10');

    await alice.getButton('Back').click();

    await expect(alice.getRoomRow('Room 10')).toBeInViewport();
});

test('a bottom sheet closes when its backdrop is tapped', async ({signInNewUser}) => {
    const alice = await signInNewUser('Alice Archer', {viewport: PHONE_VIEWPORT, hasTouch: true});
    const menu = alice.page.getByRole('menu');
    await alice.getButton('New conversation').tap();
    await expect.poll(() => menu.evaluate((element) => Math.round(innerHeight - element.getBoundingClientRect().bottom))).toBe(8);

    await alice.page.touchscreen.tap(180, 120);

    await expect(menu).toBeHidden();
});
