import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';

import {MatrixError} from '@chancery/protocol/errors';
import {OWN_USER_ID} from '@test/app/sync_fixtures';
import {fillField, pressControl, renderApp, renderSignedInApp} from '@test/components/render_app';

async function selectServer(address: string): Promise<void> {
    await fillField('Server name or user ID', address);
    await pressControl('Continue');
}

it('signs in with a password and shows the empty room list', async () => {
    await renderApp();
    await selectServer(' @Ada:Example.Test ');
    expect(await screen.findByText('Use your account at example.test')).toBeOnTheScreen();

    await fillField('Username', 'ada');
    await fillField('Password', crypto.randomUUID());
    await pressControl('Sign in');
    await pressControl('Skip');

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});

it('returns to Server select on the hardware back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp();
    await selectServer('example.test');
    await screen.findByLabelText('Username');

    await act(() => addEventListener.mock.lastCall[1]());

    expect(await screen.findByLabelText('Server name or user ID')).toBeOnTheScreen();
});

it('explains a malformed server address', async () => {
    await renderApp();

    await selectServer('@ada');

    expect(await screen.findByText(/Enter a server name such as/)).toBeOnTheScreen();
});

it('offers Retry for an unreachable server', async () => {
    const {routes} = await renderApp();
    routes.clear();

    await selectServer('example.test');

    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
});

it('reveals the password on request', async () => {
    await renderApp();
    await selectServer('example.test');
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressControl('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('asks the same person to sign in again after the session expires', async () => {
    const {socketServer} = await renderSignedInApp();
    socketServer.connectionError = new MatrixError(401, 'M_UNKNOWN_TOKEN', 'Expired', {soft_logout: true});

    await act(() => socketServer.closeConnections());

    expect(await screen.findByText(/Your sign-in has expired/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Username')).toHaveDisplayValue(OWN_USER_ID);
});

it('returns to Server select after a confirmed sign-out', async () => {
    const {app} = await renderSignedInApp();
    await pressControl('Settings', 'tab');
    await pressControl('Sign out');
    expect(await screen.findByText('Sign out of Chancery?')).toBeOnTheScreen();
    expect(app.state.status).toBe('signed_in');

    await pressControl('Sign out');

    expect(await screen.findByLabelText('Server name or user ID')).toBeOnTheScreen();
});
