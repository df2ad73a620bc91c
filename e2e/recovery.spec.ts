import {expect, PHONE_VIEWPORT, test} from './support/fixtures';
import {completeRecoverySetUp, openRecoveryKeyEntry, submitRecoveryKey} from './support/recovery';

test('the recovery key brings the history back after signing out of the only device', async ({signInNewUser}) => {
    const app = await signInNewUser('Ada Lovelace');
    await app.createPrivateRoom('Budget');
    await app.sendMessage('Minutes of the meeting');
    await app.getButton('Set up').click();
    const recoveryKey = await completeRecoverySetUp(app);
    await expect(app.page.getByTestId('recovery_banner')).toBeHidden();
    await app.signOut();
    await app.signIn(app.account);
    await expect(app.getRoomRow('Budget')).toContainText('Unable to decrypt — verify this device');

    await openRecoveryKeyEntry(app);
    await submitRecoveryKey(app, 'my password');
    await expect(app.page.getByText("That isn't a recovery key.")).toBeVisible();
    await submitRecoveryKey(app, recoveryKey.replaceAll(' ', ''));

    await expect(app.page.getByRole('button', {name: 'Change recovery key'})).toBeVisible();
    await app.page.getByRole('tab', {name: 'Chats'}).click();
    await expect(app.getRoomRow('Budget')).toContainText('Minutes of the meeting');
});

test('a colleague messaged before their first sign-in waits for the sender, then reads', async ({server, openApp, borrowDevice}) => {
    const [ada, benAccount, ben] = await Promise.all([
        borrowDevice('Ada Lovelace'),
        server.createAccount('Ben Okri'),
        openApp({viewport: PHONE_VIEWPORT}),
    ]);
    await ada.createPrivateRoom('Onboarding', [benAccount]);
    await ada.sendMessage('Welcome to the team');
    await ada.page.goto('about:blank');
    await ben.signIn(benAccount);
    await ben.acceptInvite('Onboarding');
    await expect(ben.getMessage('Waiting for Ada Lovelace to come online and share this message')).toBeVisible();

    await ada.page.goto('/');

    await expect(ben.getMessage('Welcome to the team')).toContainText('Shared with you by Ada Lovelace');
});
