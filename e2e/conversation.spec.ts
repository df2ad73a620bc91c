import {expect, PHONE_VIEWPORT, test} from './support/fixtures';
import {listEvents} from './support/rooms';

test('two people chat while the server holds only ciphertext', async ({borrowDevice}) => {
    const [alice, bob] = await Promise.all([borrowDevice('Alice Archer'), borrowDevice('Bob Baker', {viewport: PHONE_VIEWPORT})]);

    await alice.startDirectChat(bob.account);
    await alice.sendMessage('The tender closes on Friday');
    await bob.acceptInvite('Alice Archer');
    await bob.sendMessage('Our tender is ready');

    const expectedMessages = ['The tender closes on Friday', 'Our tender is ready'];
    await expect.poll(() => alice.readMessages()).toEqual(expectedMessages);
    await expect.poll(() => bob.readMessages()).toEqual(expectedMessages);
    await expect(alice.getRoomRow('Bob Baker')).toContainText('Our tender is ready');
    const storedEvents = await listEvents(alice.account, alice.roomId, 'm.room.encrypted');
    expect(storedEvents).toHaveLength(2);
    expect(JSON.stringify(storedEvents)).not.toContain(' tender ');
});

test('a private room is always encrypted', {tag: '@check-03'}, async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    const encryptionSwitch = alice.page.getByRole('switch', {name: 'End-to-end encryption'});
    await alice.selectPlusMenuItem('New room');
    await alice.getField('Room name').fill('Budget');
    await alice.page.getByRole('radio', {name: 'Public'}).click();
    await encryptionSwitch.uncheck();

    await alice.page.getByRole('radio', {name: 'Private'}).click();
    await expect(encryptionSwitch).toBeChecked();
    await expect(encryptionSwitch).toBeDisabled();
    await alice.getButton('Create room').click();

    await expect(alice.page.getByTestId('room.screen').getByRole('img', {name: 'Encrypted'})).toBeVisible();
    await expect(alice.getRoomRow('Budget').getByRole('img', {name: 'Encrypted'})).toBeVisible();
});

test('a public room can be created without encryption', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    await alice.selectPlusMenuItem('New room');
    await alice.getField('Room name').fill('Canteen');
    await alice.page.getByRole('radio', {name: 'Public'}).click();
    await alice.page.getByRole('switch', {name: 'End-to-end encryption'}).uncheck();

    await alice.getButton('Create room').click();

    await expect(alice.composer).toHaveAttribute('placeholder', 'Message (not encrypted)');
    await expect(alice.page.getByRole('img', {name: 'Encrypted'})).toHaveCount(0);
});

test('an invitee can decline from the preview', async ({borrowDevice}) => {
    const [alice, bob] = await Promise.all([borrowDevice('Alice Archer'), borrowDevice('Bob Baker', {viewport: PHONE_VIEWPORT})]);
    await alice.createPrivateRoom('Budget', [bob.account]);
    await bob.openRoom('Budget');
    const preview = bob.page.getByTestId('room.screen');
    await expect(preview).toContainText('Invited by Alice Archer');

    await preview.getByRole('button', {name: 'Decline'}).click();

    await expect(bob.getHeading('No conversations yet')).toBeVisible();
    await expect(alice.page.getByText('Bob Baker declined the invitation')).toBeVisible();
});

test('a message that is too large stays in the composer', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    const text = 'word '.repeat(14_000);
    await alice.createPrivateRoom('Notes');

    await alice.composer.fill(text);
    await alice.getButton('Send').click();

    await expect(alice.page.getByRole('alert')).toContainText('This message is too long.');
    await expect(alice.composer).toHaveValue(text);
});
