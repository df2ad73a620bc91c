import {V3} from '@test/server/http_client';

import {expect, test} from './support/fixtures';

test('Server select is prefilled with the server that serves the page', async ({openApp, server}) => {
    const app = await openApp();

    await expect(app.getField('Server name or user ID')).toHaveValue(server.url);
});

test('an unreachable server can be retried', async ({openApp}) => {
    const app = await openApp();
    await expect(app.getButton('Continue')).toBeVisible();
    await app.page.context().setOffline(true);
    await app.getButton('Continue').click();
    await expect(app.page.getByRole('alert')).toHaveText("Can't reach server");

    await app.page.context().setOffline(false);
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

test('a device that is signed out from elsewhere returns to Sign-in with the reason', async ({signInNewUser}) => {
    const alice = await signInNewUser('Alice Archer');

    await alice.account.post(`${V3}/logout/all`);

    await expect(alice.getHeading('Sign in')).toBeVisible();
    await expect(alice.page.getByRole('status')).toContainText('signed out from elsewhere');
});

test('the app contacts only its homeserver', async ({openApp, server}) => {
    const app = await openApp();
    const origins = new Set<string>();
    app.page.context().on('request', (request) => origins.add(new URL(request.url()).origin));

    await app.page.reload();
    await app.signIn(await server.createAccount('Alice Archer'));
    await app.createPrivateRoom('Notes');
    await app.sendMessage('hello');

    expect([...origins]).toEqual([server.url]);
});
