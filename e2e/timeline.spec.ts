import {changeMembership} from '@test/rooms/room_requests';

import {test as base, expect, type SignedInApp} from './support/fixtures';
import {createUnencryptedRoom, sendPlaintext} from './support/rooms';

import type {AppPage} from './support/app_page';

const MESSAGE_COUNT = 180;
const INITIAL_SYNC_MESSAGE_COUNT = 20;

const test = base.extend<{reader: SignedInApp}>({
    async reader({borrowDevice, server}, use) {
        const [app, account] = await Promise.all([borrowDevice('Bob Baker'), server.createAccount('Alice Archer')]);
        const roomId = await createUnencryptedRoom(account, 'Archive');
        await sendPlaintext(account, roomId, ...Array.from({length: MESSAGE_COUNT}, (_, index) => `Entry ${index + 1}`));
        await changeMembership(app.account, roomId, 'join');
        await app.openRoom('Archive');

        // Opening the room fetches the first history page.
        await expect(app.getMessage(`Entry ${MESSAGE_COUNT - INITIAL_SYNC_MESSAGE_COUNT}`)).toBeAttached();
        await expect(app.getMessage(`Entry ${MESSAGE_COUNT - 12}`)).toBeInViewport();
        await expect(app.getMessage(`Entry ${MESSAGE_COUNT}`)).toBeInViewport();
        await use(app);
    },
});

async function scrollUpUntil(app: AppPage, isDone: () => Promise<boolean>): Promise<void> {
    await app.page.getByTestId('room.timeline').hover();
    await expect.poll(async () => {
        await app.page.mouse.wheel(0, -700);
        return isDone();
    }, {intervals: [100]}).toBe(true);
}

function readScrollState(app: AppPage) {
    return app.page.getByTestId('room.timeline').evaluate(({scrollTop, scrollHeight}) => ({scrollTop, scrollHeight}));
}

test('scrolling up pages back to the start of the room', async ({reader}) => {
    await scrollUpUntil(reader, () => reader.page.getByText('Alice Archer started this conversation').isVisible());

    await expect.poll(async () => (await reader.readMessages()).slice(0, 3)).toEqual(['Entry 1', 'Entry 2', 'Entry 3']);
    await expect(reader.getHeading('Today')).toHaveCount(1);
});

test('an older page loads without moving the visible messages', async ({reader}) => {
    const responseGate = Promise.withResolvers<void>();
    let hasRequested = false;
    await reader.page.route('**/history?*', async (route) => {
        hasRequested = true;
        await responseGate.promise;
        await route.continue();
    });
    await scrollUpUntil(reader, async () => hasRequested && (await readScrollState(reader)).scrollTop === 0);
    await expect(reader.page.getByTestId('room.timeline').getByRole('progressbar')).toBeInViewport();
    const message = reader.getMessage((await reader.readMessages())[5]);
    const {y: initialY} = await message.boundingBox();

    responseGate.resolve();

    await expect.poll(async () => (await readScrollState(reader)).scrollTop).toBeGreaterThan(500);
    await expect.poll(async () => Math.abs((await message.boundingBox()).y - initialY)).toBeLessThan(2);
});

test('an incoming message scrolls into view at the end of the timeline', async ({reader}) => {
    await sendPlaintext(reader.account, reader.roomId, 'Incoming');

    await expect(reader.getMessage('Incoming')).toBeInViewport({ratio: 1});
});

test('sending from an earlier position scrolls to the new message', async ({reader}) => {
    await scrollUpUntil(reader, async () => Number((await reader.readMessages())[0]?.replace('Entry ', '')) <= 60);

    await reader.sendMessage('Latest');

    await expect(reader.getMessage('Latest')).toBeInViewport({ratio: 1});
});

test('the composer grows with its text and leaves the last message visible', async ({reader}) => {
    const readHeight = async () => (await reader.composer.boundingBox()).height;
    const initialHeight = await readHeight();

    await reader.composer.fill('1\n2\n3\n4\n5');
    await expect.poll(readHeight).toBeGreaterThan(initialHeight * 2);
    await expect(reader.getMessage(`Entry ${MESSAGE_COUNT}`)).toBeInViewport({ratio: 1});

    await reader.composer.clear();
    await expect.poll(readHeight).toBe(initialHeight);
});
