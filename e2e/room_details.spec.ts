import {createRoom} from '@test/rooms/room_requests';

import {expect, PHONE_VIEWPORT, test as base, type SignedInApp} from './support/fixtures';
import {confirmDialog, getDirectoryRow, getMemberRow, getRow, getVisibleText, openDetailsRow, submitInvite} from './support/room_details';
import {createUnencryptedRoom, listEvents} from './support/rooms';

import type {Homeserver} from './support/homeserver';

const test = base.extend<{people: {mona: SignedInApp; ben: SignedInApp}}>({
    async people({borrowDevice}, use) {
        const [mona, ben] = await Promise.all([borrowDevice('Mona Meyer'), borrowDevice('Bén Baker', {viewport: PHONE_VIEWPORT})]);
        await use({mona, ben});
    },
});

/** A third account creates the room, so that `moderator` is not its admin. */
async function createModeratedRoom(server: Homeserver, moderator: SignedInApp, members: SignedInApp[], options: {name: string}) {
    const apps = [moderator, ...members];
    const roomId = await createRoom(await server.createAccount('Olga Owner'), apps.map(({account}) => account), {
        ...options,
        power_level_content_override: {users: {[moderator.account.userId]: 50}},
    });
    await Promise.all(apps.map((app) => app.openRoom(options.name)));
    return roomId;
}

async function runModerationCommand(app: SignedInApp, label: string): Promise<void> {
    await app.getButton(label).click();
    await confirmDialog(app, label);
}

test('a moderator invites, removes, bans and unbans a member', async ({server, people: {mona, ben}}) => {
    await createModeratedRoom(server, mona, [], {name: 'Budget'});

    await openDetailsRow(mona, 'Invite people');
    await submitInvite(mona, ben.account.userId);
    await ben.acceptInvite('Budget');

    await test.step('the member cannot moderate', async () => {
        await openDetailsRow(ben, 'Members');
        await expect(getMemberRow(ben, 'Olga Owner')).toContainText('Admin');
        await getMemberRow(ben, 'Mona Meyer').getByText('Moderator').click();
        await expect(ben.getButton('Message')).toBeVisible();
        await expect(ben.getButton('Remove from room')).toBeHidden();
    });

    await getRow(mona, 'Members').click();
    await mona.getField('Search by name or user ID').fill('BEN bak');
    await expect(mona.page.getByTestId('room_members.row')).toHaveCount(1);
    await getMemberRow(mona, 'Bén Baker').click();
    await runModerationCommand(mona, 'Remove from room');
    await expect(getVisibleText(ben, 'A moderator removed you from this room.')).toBeVisible();

    await runModerationCommand(mona, 'Ban from room');
    await expect(getVisibleText(ben, 'A moderator banned you from this room.')).toBeVisible();

    await mona.getButton('Back').click();
    await mona.getButton('Back').click();
    await getRow(mona, 'Banned people').click();
    await getMemberRow(mona, 'Bén Baker').click();
    await runModerationCommand(mona, 'Unban');
    await expect(mona.getButton('Invite to room')).toBeVisible();
});

test('a member joins from the directory, and a moderator makes the room private', async ({server, people: {mona, ben}}) => {
    const roomId = await createModeratedRoom(server, mona, [], {name: 'Café', visibility: 'public'});

    await ben.selectPlusMenuItem('Browse rooms');
    await ben.getField('Search by name or topic').fill('cafe');
    await ben.getButton('Join, Café').click();
    await openDetailsRow(ben, 'Security and privacy');
    await expect(getRow(ben, 'End-to-end encryption', 'switch')).toBeDisabled();
    await expect(ben.page.getByRole('radio')).toHaveCount(0);
    await expect(getVisibleText(ben, "Your role doesn't allow changing this")).toHaveCount(3);

    await openDetailsRow(mona, 'Edit name and topic');
    await mona.getField('Room name').fill('Canteen');
    await mona.getField('Topic (optional)').fill('Menus');
    await mona.getButton('Save').click();
    await expect(getVisibleText(mona, 'Menus')).toBeVisible();
    await expect(getVisibleText(ben, 'Canteen')).toBeVisible();

    await getRow(mona, 'Security and privacy').click();
    await getRow(mona, 'Members, since they joined', 'radio').click();
    await expect(getVisibleText(ben, 'Members, since they joined')).toBeVisible();

    await getRow(mona, 'Private', 'radio').click();
    await expect(mona.getHeading('This turns on encryption')).toBeVisible();
    await confirmDialog(mona, 'Change and encrypt');
    await expect(getRow(mona, 'Private', 'radio')).toBeChecked();
    await expect(getRow(mona, 'End-to-end encryption', 'switch')).toBeDisabled();
    await expect(getRow(ben, 'End-to-end encryption', 'switch')).toBeChecked();

    await ben.getButton('Back').click();
    await ben.getButton('Back').click();
    await ben.sendMessage('Soup');
    await mona.openRoom('Canteen');
    await expect(mona.getMessage('Soup')).toBeVisible();
    expect(await listEvents(mona.account, roomId, 'm.room.encrypted')).toHaveLength(1);
});

test('a request to join is withdrawn, refused and approved', async ({server, people: {mona, ben}}) => {
    await createModeratedRoom(server, mona, [], {name: 'Legal'});
    await openDetailsRow(mona, 'Security and privacy');
    await getRow(mona, 'Ask to join', 'radio').click();
    await confirmDialog(mona, 'Allow requests');
    await mona.openRoom('Legal');

    await ben.selectPlusMenuItem('Browse rooms');
    await ben.getButton('Ask to join, Legal').click();
    await expect(getDirectoryRow(ben, 'Legal')).toContainText('Request sent');
    await mona.getButton('Review').click();
    await expect(getMemberRow(mona, 'Bén Baker')).toBeVisible();
    await ben.getButton('Withdraw, Legal').click();
    await expect(mona.getHeading('No requests')).toBeVisible();

    await ben.getButton('Ask to join, Legal').click();
    await expect(getDirectoryRow(ben, 'Legal')).toContainText('Request sent');
    await mona.getButton('Refuse, Bén Baker').click();
    await expect(mona.getHeading('No requests')).toBeVisible();

    await ben.getButton('Ask to join, Legal').click();
    await ben.getButton('Back').click();
    await ben.openRoom('Legal');
    await expect(ben.getButton('Withdraw request')).toBeVisible();
    await mona.getButton('Approve, Bén Baker').click();
    await ben.getButton('Accept').click();
    await expect(ben.composer).toBeVisible();
});

test('the last admin is warned before leaving, until another member has the role', async ({people: {mona, ben}}) => {
    await createUnencryptedRoom(mona.account, 'Planning', [ben.account]);
    await Promise.all([mona.openRoom('Planning'), ben.openRoom('Planning')]);
    await ben.getButton('Room details').click();
    await expect(getRow(ben, 'Notifications')).toBeVisible();
    await expect(getRow(ben, 'Edit name and topic')).toBeHidden();

    await openDetailsRow(mona, 'Leave room');
    await expect(mona.page.getByRole('dialog')).toContainText("You're the last admin");
    await mona.getButton('Choose another admin').click();
    await getMemberRow(mona, 'Bén Baker').click();
    await getRow(mona, 'Admin', 'radio').click();
    await expect(getRow(ben, 'Edit name and topic')).toBeVisible();

    await test.step('the new admin can message the creator but not demote them', async () => {
        await ben.getButton('Mona Meyer').click();
        await expect(getVisibleText(ben, "A room's creator is always an admin")).toBeVisible();
        await expect(ben.getButton('Remove from room')).toBeHidden();
        await ben.getButton('Message').click();
        await expect(ben.composer).toBeVisible();
        await expect(mona.getRoomRow('Bén Baker')).toBeVisible();
    });

    await mona.page.goBack();
    await mona.page.goBack();
    await getRow(mona, 'Leave room').click();
    await expect(mona.page.getByRole('dialog')).not.toContainText('last admin');
    await confirmDialog(mona, 'Leave room');
    await expect(mona.getRoomRow('Planning')).toBeHidden();
    await expect(mona.page).toHaveURL('/app/chats');
});

test('a reload keeps the screen, its notification level and the way back', async ({borrowDevice}) => {
    const ben = await borrowDevice('Bén Baker', {viewport: PHONE_VIEWPORT});
    await ben.createPrivateRoom('Notes');
    await openDetailsRow(ben, 'Notifications');
    await getRow(ben, 'Mentions only', 'radio').click();
    await expect(ben.page.locator('[aria-busy=true]')).toHaveCount(0);

    await ben.page.reload();
    await expect(getRow(ben, 'Mentions only', 'radio')).toBeChecked();
    await ben.page.goBack();
    await ben.getButton('Bén Baker').click();

    await expect(ben.page).toHaveURL(/\/details\/members\/./);
    await ben.page.reload();
    for (const heading of ['Profile', 'Members', 'Room details']) {
        await expect(ben.getHeading(heading)).toBeVisible();
        await ben.getButton('Back').click();
    }
    await expect(ben.composer).toBeVisible();
    await ben.getButton('Back').click();
    await expect(ben.getRoomRow('Notes')).toBeInViewport();
});
