import {expect, test} from './support/fixtures';

test('Server select is prefilled with the server that serves the page', async ({openApp, server}) => {
    const app = await openApp();

    await expect(app.getField('Server name or user ID')).toHaveValue(server.url);
});

test('an unreachable server can be retried', async ({openApp}) => {
    const app = await openApp();
    await expect(app.getButton('Continue')).toBeVisible();

    // The client's own files stay reachable, since the crypto engine may still be downloading.
    await app.page.route(({pathname}) => !pathname.startsWith('/app/'), (route) => route.abort());
    await app.getButton('Continue').click();
    await expect(app.page.getByRole('alert')).toHaveText("Can't reach server");

    await app.page.unrouteAll();
    await app.getButton('Retry').click();

    await expect(app.getHeading('Sign in')).toBeVisible();
});

test('a wrong password shows an error and keeps the username', async ({openApp, server}) => {
    const {username} = await server.createAccount('Alice Archer');
    const app = await openApp();
    await app.getButton('Continue').click();

    await app.submitPassword({username, password: 'incorrect password'});

    await expect(app.page.getByRole('alert')).toContainText('The username or password is incorrect.');
    await expect(app.getField('Username')).toHaveValue(username);
});

test("the browser's Back button leads through Sign-in to Server select", async ({openApp}) => {
    const app = await openApp();
    await app.getButton('Continue').click();
    await app.getButton('Sign in with a QR code').click();

    await app.page.goBack();
    await expect(app.getHeading('Sign in')).toBeVisible();
    await expect(app.page).toHaveURL('/app/sign-in');
    await app.page.goBack();
    await app.getButton('Continue').click();

    await expect(app.getHeading('Sign in')).toBeVisible();
});
