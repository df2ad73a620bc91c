import {sendTexts} from '@test/rooms/plaintext_requests';

import {expect, test} from './support/fixtures';
import {createUnencryptedRoom, listEvents, sendPlaintext} from './support/rooms';

test('a mention is picked with the keyboard and survives a reload in the draft', async ({borrowDevice, server}) => {
    const alice = await borrowDevice('Alice Archer');
    const [bob, bonnie] = await Promise.all([server.createAccount('Bob Baker'), server.createAccount('Bonnie Brown')]);
    const roomId = await createUnencryptedRoom(alice.account, 'Budget', [bob, bonnie]);
    await createUnencryptedRoom(alice.account, 'Travel');
    await alice.openRoom('Budget');

    await alice.composer.fill('please **sign**');
    await alice.composer.press('Home');
    await alice.composer.pressSequentially('@bo');
    await expect(alice.page.getByRole('option')).toHaveCount(2);
    await alice.composer.press('ArrowDown');
    await alice.composer.press('Enter');
    await alice.page.keyboard.type('do ');
    await alice.openRoom('Travel');
    await expect(alice.composer).toHaveValue('');
    await alice.sendMessage('Back soon');
    await alice.page.reload();
    await alice.openRoom('Budget');
    await expect(alice.composer).toHaveValue('@Bonnie Brown do please **sign**');
    await alice.composer.press('Enter');

    await expect(alice.getSendState('@Bonnie Brown do please sign', 'Sent')).toBeVisible();
    expect(await listEvents(bob, roomId, 'm.room.message')).toMatchObject([{content: {'m.mentions': {user_ids: [bonnie.userId]}}}]);
    await alice.page.getByRole('link', {name: '@Bonnie Brown'}).press('Enter');
    await expect(alice.page.getByTestId('room_member.screen')).toContainText(bonnie.userId);
});

test('a link to a message in another room opens inside the app', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    const archiveId = await createUnencryptedRoom(alice.account, 'Archive');
    await sendPlaintext(alice.account, archiveId, 'The decision');
    const [{event_id: eventId}] = await listEvents(alice.account, archiveId, 'm.room.message');
    await sendTexts(alice.account, archiveId, 60);
    await alice.createPrivateRoom('Notes');
    await alice.sendMessage(`https://matrix.to/#/${archiveId}/${eventId}`);

    await alice.page.getByRole('link', {name: 'matrix.to'}).click();

    await expect(alice.getMessage('The decision')).toBeInViewport();
});
