import {publishIdentity} from '@test/server/test_keys';

import {expectNoAxeViolations} from './support/accessibility';
import {test} from './support/camera';
import {expect} from './support/fixtures';

import type {SignedInApp} from './support/fixtures';

const ROOM_NAME = 'Budget';
const EARLIER_TEXT = 'The figures are final';

async function writeHistory(app: SignedInApp): Promise<void> {
    await app.createPrivateRoom(ROOM_NAME);
    await app.sendMessage(EARLIER_TEXT);
}

test('a new device scans the code of a verified one and reads the history', {tag: '@check-02'}, async ({borrowDevice, phone}) => {
    const desktop = await borrowDevice('Alice Archer');
    await writeHistory(desktop);
    await phone.signIn(desktop.account);
    await expect(phone.getRoomRow(ROOM_NAME)).toContainText('Unable to decrypt');
    const banner = phone.page.getByTestId('status_banners.unverified');
    await expect(banner).toContainText('Unverified');

    await phone.getButton('Verify').click();
    await phone.page.getByRole('button', {name: 'Scan a QR code'}).click();
    await desktop.getButton('Continue').click();
    await expect(phone.page.getByRole('dialog', {name: 'QR code scanner'})).toBeVisible();
    await expectNoAxeViolations(phone.page);
    await phone.pointCameraAt(desktop);
    await expect(phone.getHeading('Code scanned')).toBeVisible();
    await desktop.getButton('Yes, it worked').click();

    await expect(phone.getHeading('Verified')).toBeVisible();
    await phone.getButton('Done').click();
    await desktop.getButton('Done').click();
    await expect(banner).toBeHidden();
    await phone.openRoom(ROOM_NAME);
    await expect(phone.getMessage(EARLIER_TEXT)).toBeVisible();
});

test('a new device signs in by scanning a code, verified and with the history', async ({borrowDevice, phone}) => {
    const desktop = await borrowDevice('Alice Archer');
    await writeHistory(desktop);
    await desktop.page.getByRole('tab', {name: 'Settings'}).click();
    await desktop.getButton('Add a device').click();
    await desktop.getButton('Show a QR code').click();

    await phone.getButton('Continue').click();
    await phone.getButton('Sign in with a QR code').click();
    await phone.getButton('Scan a QR code').click();
    await phone.pointCameraAt(desktop);
    await desktop.getField('Number on the new device').fill(await phone.page.getByTestId('qr_login.check_code').innerText());
    await desktop.getButton('Approve sign-in').click();
    await expect(phone.page.getByText(desktop.account.userId)).toBeVisible();
    await phone.getButton('Yes, sign in').click();

    await expect(phone.getHeading('Verified')).toBeVisible();
    await phone.getButton('Done').click();
    await phone.openRoom(ROOM_NAME);
    await expect(phone.getMessage(EARLIER_TEXT)).toBeVisible();
});

test('the messages of an unverified session carry a shield, and Sessions signs it out', async ({signInNewUser, openApp}) => {
    const [desktop, laptop] = await Promise.all([signInNewUser('Alice Archer'), openApp()]);
    await desktop.createPrivateRoom(ROOM_NAME);
    await laptop.signIn(desktop.account);
    await laptop.openRoom(ROOM_NAME);
    await laptop.sendMessage('From the laptop');

    await desktop.getMessage('From the laptop').getByRole('button', {name: 'Sent from an unverified device'}).click();
    await expect(desktop.page.getByRole('dialog')).toContainText('a device that Alice Archer has not verified');
    await desktop.page.keyboard.press('Escape');

    await desktop.page.getByRole('tab', {name: 'Settings'}).click();
    await desktop.getButton('Sessions').click();
    const laptopRow = desktop.page.getByRole('group', {name: 'Chancery'}).filter({hasText: 'Unverified'});
    await laptopRow.getByRole('button', {name: 'Sign out'}).click();
    await desktop.page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
    await desktop.getField('Password').fill(desktop.account.password);
    await desktop.getField('Password').press('Enter');

    await expect(laptop.getHeading('Sign in')).toBeVisible();
    await expect(laptop.page.getByRole('status')).toContainText('signed out from elsewhere');
    await expect(laptopRow).toBeHidden();
});

test('a message waits until the changed identity of a member is accepted', async ({borrowDevice, server}) => {
    const [alice, bob] = await Promise.all([borrowDevice('Alice Archer'), server.createAccount('Bob Baker')]);
    await publishIdentity(bob);
    await alice.createPrivateRoom(ROOM_NAME, [bob]);
    await alice.sendMessage(EARLIER_TEXT);

    await publishIdentity(bob);
    const notice = alice.page.getByTestId('room.identity_notice');
    await expect(notice).toContainText("Bob Baker's identity has changed");
    await alice.queueMessage('Is that you?');
    await expect(alice.getButton('Send anyway')).toBeVisible();
    await notice.getByRole('button', {name: 'Accept'}).click();

    await expect(alice.getSendState('Is that you?', 'Sent')).toBeVisible();
    await expect(notice).toBeHidden();
});
