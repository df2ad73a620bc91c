import {sendTexts} from '@test/rooms/plaintext_requests';
import {changeMembership} from '@test/rooms/room_requests';

import {expect, PHONE_VIEWPORT, test} from './support/fixtures';
import {createUnencryptedRoom, sendPlaintext} from './support/rooms';

test('a search in a room fetches older history and jumps to the hit', async ({borrowDevice, server}) => {
    const [app, account] = await Promise.all([borrowDevice('Bob Baker', {viewport: PHONE_VIEWPORT}), server.createAccount('Alice Archer')]);
    const roomId = await createUnencryptedRoom(account, 'Archive');
    await sendPlaintext(account, roomId, 'Le Café ferme à midi');
    await sendTexts(account, roomId, 300);
    await changeMembership(app.account, roomId, 'join');
    await app.openRoom('Archive');
    await app.getButton('Room details').click();
    await app.getButton('Search messages').click();

    await app.page.getByRole('searchbox', {name: 'Search messages'}).fill('CAFE');
    await expect(app.getHeading('No messages found')).toBeVisible();
    await expect(app.page.getByText('Covers messages back to')).toBeVisible();
    await app.getButton('Search older').click();
    await expect(app.page.getByText('Covers the whole history')).toBeVisible();
    await app.page.getByTestId('search.hit').click();

    await expect(app.getMessage('Le Café ferme à midi')).toBeInViewport();
});

test('a search from the room list finds encrypted messages, and sends the query nowhere', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    await alice.createPrivateRoom('Budget');
    await alice.sendMessage('明日は予算会議です, Quarterly');
    const sentData: string[] = [];
    alice.page.on('request', (request) => sentData.push(`${request.url()} ${request.postData()}`));
    alice.page.on('websocket', (socket) => socket.on('framesent', ({payload}) => sentData.push(String(payload))));
    await alice.page.reload();

    await alice.getField('Search conversations').fill('予算 quarterly');
    await alice.getButton('Search in messages').click();

    await expect(alice.page.getByTestId('search.hit')).toContainText(['明日は予算会議です, QuarterlyBudget']);
    await alice.page.reload();
    expect(sentData.join()).toContain('/app/search');
    expect(sentData.join()).not.toContain('quarterly');
});
