import {randomUUID} from 'node:crypto';

import {CookieBrowser, readQueryParameters} from '@test/sign_in/cookie_browser';
import {buildLoginUrl, redeemLoginToken} from '@test/sign_in/requests';
import {authenticateAtProvider} from '@test/sign_in/test_provider';

import {expectNoAxeViolations} from './support/accessibility';
import {AppPage} from './support/app_page';
import {expect, PHONE_VIEWPORT, test} from './support/fixtures';

test('SSO from a fresh install shows the verification prompt and an empty room list', {tag: '@check-01'}, async ({openApp, provider}) => {
    const app = await openApp({viewport: PHONE_VIEWPORT});

    await app.openProviderPage();
    await app.submitPassword(provider.addUser());

    await expect(app.getHeading('Verify this device')).toBeVisible();
    await app.skipVerification();
    await expect(app.getHeading('No conversations yet')).toBeVisible();
    expect(app.page.url()).not.toContain('loginToken');
});

test('a provider that is down can be retried', async ({openApp, provider}) => {
    const app = await openApp();
    await app.getButton('Continue').click();
    await provider.stop();
    await app.getButton('Continue with Staff account').click();
    await expect(app.page.getByRole('alert')).toContainText("sign-in service can't be reached");

    await provider.start();
    await app.getButton('Retry').click();

    await expect(app.getHeading('Staff account')).toBeVisible();
});

test('going back from the provider explains that the sign-in was cancelled', async ({openApp}) => {
    const app = await openApp();
    await app.openProviderPage();

    await app.page.goBack();

    await expect(app.page.getByRole('alert')).toContainText('The sign-in was cancelled');
});

test('a refused account is told so and can return to Sign-in', async ({openApp, provider}) => {
    const app = await openApp();
    await app.openProviderPage();

    await app.submitPassword(provider.addUser({claims: {groups: []}}));

    await expect(app.page.getByRole('alert')).toContainText('Your account is not allowed to use Chancery');
    await expectNoAxeViolations(app.page);
    await app.getButton('Back to sign-in').click();
    await expect(app.getHeading('Sign in')).toBeVisible();
});

test("a link with another person's login token does not sign in", async ({openApp, provider, server}) => {
    const appVisit = await authenticateAtProvider(new CookieBrowser(), buildLoginUrl(server, 'staff'), provider.addUser());
    const app = await openApp();
    await app.openProviderPage();

    await app.page.goto(`/app/sign-in?state=${randomUUID()}&loginToken=${readQueryParameters(appVisit).loginToken}`);

    await expect(app.getHeading('Not signed in')).toBeVisible();
});

test('an SSO account signs another device out by authenticating in a second window', async ({openApp, provider, server}) => {
    const user = provider.addUser();
    await redeemLoginToken(server, await authenticateAtProvider(new CookieBrowser(), buildLoginUrl(server, 'staff'), user));
    const app = await openApp();
    await app.openProviderPage();
    await app.submitPassword(user);
    await app.skipVerification();
    await app.page.getByRole('tab', {name: 'Settings'}).click();
    await app.getButton('Sessions').click();
    await app.page.getByRole('group').getByRole('button', {name: 'Sign out'}).click();
    await app.page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
    await app.getButton('Open sign-in page').click({trial: true});
    await expectNoAxeViolations(app.page);

    const [secondPage] = await Promise.all([app.page.context().waitForEvent('page'), app.getButton('Open sign-in page').click()]);
    await secondPage.getByRole('link', {name: 'Continue with Staff account'}).click();
    await new AppPage(secondPage).submitPassword(user);

    await expect(app.page.getByText('You are not signed in anywhere else.')).toBeVisible();
});

test('after a reset, the mailed code signs in with a new password', async ({openApp, mailbox, server}) => {
    const [username, password] = [randomUUID(), randomUUID()];
    const email = `${username}@example.org`;
    const {userId} = await server.admin.post('/admin/users', {username, email, password: randomUUID()});
    await server.admin.post(`/admin/users/${userId}/reset-login`);
    const app = await openApp();

    await app.getButton('Continue').click();
    await app.getButton('Sign in with an e-mailed code').click();
    await app.getField('E-mail address').fill(email);
    await app.getField('Code').fill(await mailbox.takeCode(email));
    await app.getButton('Sign in').click();
    await app.getField('New password').fill(password);
    await app.getField('Repeat new password').fill(password);
    await app.getButton('Save and sign in').click();

    await expect(app.getHeading('Verify this device')).toBeVisible();
    expect((await server.logIn(username, password)).userId).toBe(userId);
});

test('changing the password asks for the current one', async ({signInNewUser, server}) => {
    const app = await signInNewUser('Alice Archer');
    const password = randomUUID();
    await app.page.getByRole('tab', {name: 'Settings'}).click();
    await app.getButton('Change password').click();
    await app.getField('New password').fill(password);
    await app.getField('Repeat new password').fill(password);
    await app.getButton('Save password').click();

    await app.getField('Password').fill(app.account.password);
    await expectNoAxeViolations(app.page);
    await app.getButton('Confirm').click();

    await expect(app.getHeading('Password changed')).toBeVisible();
    expect((await server.logIn(app.account.username, password)).userId).toBe(app.account.userId);
});
