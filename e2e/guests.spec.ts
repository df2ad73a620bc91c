import {ENCRYPTED, readHistory} from '@test/rooms/room_requests';

import {expect, PHONE_VIEWPORT, test} from './support/fixtures';
import {getRow} from './support/room_details';

const EMAIL = 'gil+tender@supplier.example';

test('a guest goes from the invitation mail to an encrypted reply', async ({borrowDevice, openApp, mailbox, server}) => {
    await server.admin.put('/admin/policy', {guestAccess: true});
    const [alice, guest] = await Promise.all([borrowDevice('Alice Archer'), openApp({viewport: PHONE_VIEWPORT})]);

    await test.step('a member invites the guest', async () => {
        await alice.createPrivateRoom('Tender');
        await alice.sendMessage('Please send your offer by Friday');
        await alice.getButton('Room details').click();
        await alice.getButton('Invite people').click();
        await getRow(alice, 'Invite a guest by e-mail').click();
        await alice.getField("Guest's name").fill('Gil Ortega');
        await alice.getField("Guest's e-mail address").fill(EMAIL);
        await alice.getButton('Send invitation').click();
        await expect(alice.page.getByText(`Invitation sent to ${EMAIL}.`)).toBeVisible();
        await expect(alice.getRoomRow('Tender').getByText('Guest', {exact: true})).toBeVisible();
        await alice.openRoom('Tender');
    });

    await test.step('the guest follows the link and reads the earlier message', async () => {
        await guest.page.goto(/^Open invitation: (.+)$/m.exec((await mailbox.takeMail(EMAIL)).text)[1]);
        await guest.getButton('Continue').click();
        await guest.getButton('Send me a code').click();
        await expect(guest.getButton('Send a new code')).toBeVisible();
        await guest.getField('Code').fill(await mailbox.takeCode(EMAIL));
        await guest.getButton('Sign in').click();
        await guest.skipVerification();
        await expect(guest.getRoomRow('Tender')).toBeVisible();
        await expect(guest.getButton('New conversation')).toBeHidden();
        await guest.acceptInvite('Tender');
        await expect(guest.getMessage('Please send your offer by Friday')).toBeVisible();
    });

    await test.step('they exchange encrypted messages', async () => {
        await guest.sendMessage('Is Thursday all right?');
        await expect(alice.getMessage('Is Thursday all right?').getByText('Guest', {exact: true})).toBeVisible();
        await alice.sendMessage('Thursday is fine');
        await expect(guest.getMessage('Thursday is fine')).toBeVisible();
        expect((await readHistory(alice.account, alice.roomId)).at(-1).type).toBe(ENCRYPTED);
    });

    await test.step('the guest cannot invite', async () => {
        await guest.getButton('Room details').click();
        await expect(getRow(guest, 'Members')).toBeVisible();
        await expect(guest.getButton('Invite people')).toBeHidden();
    });

    await server.admin.put('/admin/policy', {guestAccess: false});
    await expect(guest.getHeading('Sign in')).toBeVisible();
});
