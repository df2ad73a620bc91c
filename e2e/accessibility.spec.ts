import {expectNoAxeViolations} from './support/accessibility';
import {DESKTOP_VIEWPORT, expect, PHONE_VIEWPORT, test} from './support/fixtures';
import {createUnencryptedRoom, sendPlaintext} from './support/rooms';

import type {Locator} from '@playwright/test';

async function auditScreen(landmark: Locator): Promise<void> {
    await expect(landmark).toBeVisible();
    await expectNoAxeViolations(landmark.page());
}

for (const [viewport, colorScheme] of [[PHONE_VIEWPORT, 'light'], [DESKTOP_VIEWPORT, 'dark']] as const) {
    test(`the screens pass axe at width ${viewport.width} in the ${colorScheme} theme`, async ({openApp, server}) => {
        const [alice, bob] = await Promise.all([server.createAccount('Alice Archer'), server.createAccount('Bob Baker')]);
        await sendPlaintext(bob, await createUnencryptedRoom(bob, 'Canteen', [alice]), 'Soup today');
        await bob.post('/rooms', {name: 'Budget', invitees: [alice.userId]});
        const app = await openApp({viewport, colorScheme});
        const {page} = app;

        await auditScreen(app.getButton('Continue'));
        await app.getButton('Continue').click();
        await app.getButton('Sign in').click();
        await auditScreen(page.getByText('Enter your password.'));
        await app.submitPassword(alice);
        await auditScreen(app.getButton('Skip'));
        await app.skipVerification();
        await auditScreen(app.getButton('Accept'));

        await app.getButton('New conversation').click();
        await auditScreen(page.getByRole('menu'));
        await page.getByRole('menuitem', {name: 'New room'}).click();
        await auditScreen(app.getButton('Create room'));
        await app.getButton('Back').click();

        await app.selectPlusMenuItem('New DM');
        await app.getField('Search people').fill(bob.username);
        await auditScreen(page.getByRole('button', {name: bob.username}));
        await app.getButton('Back').click();

        await app.openRoom('Canteen');
        await app.sendMessage('Thank you');
        await app.setOffline(true);
        await app.queueMessage('See you there');
        await auditScreen(app.getMessage('Soup today'));
        await page.goBack();

        await page.getByRole('tab', {name: 'Settings'}).click();
        await auditScreen(app.getButton('Sign out'));
        await app.getButton('Sign out').click();
        await auditScreen(page.getByText('1 message has not been sent'));
    });
}
