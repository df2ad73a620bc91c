import {buildEditContent, buildReplyContent} from '@test/app/relation_fixtures';
import {buildRoomPath, changeMembership, setState} from '@test/rooms/room_requests';

import {expect, PHONE_VIEWPORT, test} from './support/fixtures';
import {createUnencryptedRoom, listEvents, sendPlaintext} from './support/rooms';

import type {AppPage} from './support/app_page';

const LONG_PRESS_TIMEOUT_MS = 5_000;
const RIGHT_CLICK = {button: 'right'} as const;

function getBubble({page}: AppPage, text: string) {
    const body = page.getByTestId('room.message.body').filter({hasText: new RegExp(`^${text}$`)});
    return page.getByTestId('room.message.bubble').filter({has: body});
}

/** Holds the bubble until its sheet opens. The scroll to a new message cancels a press, which is then repeated. */
async function longPressBubble(app: AppPage, text: string): Promise<void> {
    const {mouse} = app.page;
    await expect(async () => {
        await getBubble(app, text).hover();
        await mouse.down();
        await expect(app.getButton('👍')).toBeVisible({timeout: LONG_PRESS_TIMEOUT_MS}).finally(() => mouse.up());
    }).toPass();
}

async function selectAction(app: AppPage, text: string, name: string): Promise<void> {
    await getBubble(app, text).click(RIGHT_CLICK);
    await app.page.getByRole('menuitem', {name, exact: true}).click();
}

test('reacting 👍 twice takes the count from 1 to 0', {tag: '@check-05'}, async ({borrowDevice}) => {
    const [alice, bob] = await Promise.all([borrowDevice('Alice Archer'), borrowDevice('Bob Baker', {viewport: PHONE_VIEWPORT})]);
    await alice.createPrivateRoom('Budget', [bob.account]);
    await bob.acceptInvite('Budget');
    await alice.sendMessage('The draft is ready');

    await longPressBubble(bob, 'The draft is ready');
    await bob.getButton('👍').click();
    for (const {page} of [alice, bob]) {
        await expect(page.getByRole('checkbox', {name: '👍 1 reaction'})).toBeVisible();
    }

    await bob.page.getByRole('checkbox', {name: '👍 1 reaction'}).click();
    for (const {page} of [alice, bob]) {
        await expect(page.getByTestId('room.message.reaction')).toHaveCount(0);
    }
});

test("a member has no Pin option, and a moderator's pin shows the banner", {tag: '@check-08'}, async ({borrowDevice, server}) => {
    const [owner, bob] = await Promise.all([server.createAccount('Alice Archer'), borrowDevice('Bob Baker', {viewport: PHONE_VIEWPORT})]);
    const roomId = await createUnencryptedRoom(owner, 'Notices', [bob.account]);
    await sendPlaintext(owner, roomId, 'Fire drill at noon');
    await bob.openRoom('Notices');

    await longPressBubble(bob, 'Fire drill at noon');
    await expect(bob.page.getByRole('menuitem')).toHaveText([/React$/, /Reply$/, /Copy$/]);
    await bob.page.keyboard.press('Escape');

    await setState(owner, roomId, 'm.room.power_levels', {users: {[bob.account.userId]: 50}});
    await longPressBubble(bob, 'Fire drill at noon');
    await bob.page.getByRole('menuitem', {name: 'Pin'}).click();
    await expect(bob.page.getByTestId('room.pinned_banner')).toContainText('Fire drill at noon');
    await expect.poll(() => listEvents(owner, roomId, 'm.room.pinned_events')).toHaveLength(1);

    await bob.getButton('Show all pinned messages').click();
    await bob.getButton('Unpin').click();
    await expect(bob.getHeading('No pinned messages')).toBeVisible();
});

test('a message is answered, edited, reacted to, copied and redacted', async ({borrowDevice}) => {
    const app = await borrowDevice('Alice Archer', {permissions: ['clipboard-read', 'clipboard-write']});
    const {page} = app;
    await app.createPrivateRoom('Budget');
    await app.sendMessage('First draft');

    await getBubble(app, 'First draft').hover();
    await app.getButton('Reply').click();
    await expect(page.getByTestId('room.composer.target')).toBeVisible();
    await app.sendMessage('Noted');
    await selectAction(app, 'First draft', 'Edit');
    await expect(app.composer).toHaveValue('First draft');
    await app.composer.fill('Second draft');
    await app.composer.press('Enter');
    await expect(getBubble(app, 'Second draft')).toContainText('Edited');
    await expect(page.getByTestId('room.message.quote')).toContainText('Second draft');

    await app.getMessage('Noted').getByRole('button', {name: 'Message options'}).press('Enter');
    await page.getByRole('menuitem', {name: 'React'}).press('Enter');
    await app.getField('Search emoji').fill('rocket');
    await expect(app.getButton('rocket')).toBeVisible();
    await app.getButton('rocket').click();
    await selectAction(app, 'Noted', 'Who reacted');
    await expect(page.getByRole('dialog')).toContainText('🚀Alice Archer');
    await page.keyboard.press('Escape');

    await selectAction(app, 'Second draft', 'Copy');
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('Second draft');

    await selectAction(app, 'Second draft', 'Redact');
    await app.getButton('Redact').click();
    await expect(getBubble(app, 'Message deleted')).toBeVisible();
    await expect(page.getByText('draft')).toHaveCount(0);
});

test('a quote jumps to an old message that the device lacks, and "Jump to latest" returns', async ({borrowDevice, server}) => {
    const [app, account] = await Promise.all([borrowDevice('Bob Baker'), server.createAccount('Alice Archer')]);
    const roomId = await createUnencryptedRoom(account, 'Archive');
    const sendContent = (content: object) => account.put(buildRoomPath(roomId, 'send', 'm.room.message', crypto.randomUUID()), content);
    const sendEntries = (prefix: string) => sendPlaintext(account, roomId, ...Array.from({length: 80}, (_, index) => `${prefix} ${index}`));
    await sendEntries('Early');
    const {event_id: eventId} = await sendContent({msgtype: 'm.text', body: 'Proposal'});
    await sendEntries('Middle');
    await sendContent(buildEditContent(eventId, 'Decision'));
    await sendEntries('Late');
    await sendContent(buildReplyContent(eventId, 'As agreed'));
    await changeMembership(app.account, roomId, 'join');
    await app.openRoom('Archive');

    await app.getButton('In reply to Alice Archer: Decision').click();
    await expect(getBubble(app, 'Decision')).toBeInViewport();
    await expect(app.page.getByTestId('room.message.highlight')).toBeHidden();
    for (const text of ['Early 79', 'Decision', 'Middle 0']) {
        await expect(getBubble(app, text)).toBeInViewport();
    }

    await app.getButton('Jump to latest').click();
    await expect(getBubble(app, 'As agreed')).toBeInViewport();
    await expect(app.getButton('Jump to latest')).toBeHidden();
});
