import {act, screen, userEvent} from '@testing-library/react-native';

import {fillField, pressControl, renderSignedInApp} from '@test/components/render_app';

import type {TrustState} from '@encryption/recovery/types';
import type {SessionState} from '@typings/session';

const VERIFIED_TRUST = {isVerified: true, hasIdentityKeys: true, hasOtherVerifiedDevices: false, deviceCreatedTs: 0};

/** The scripted server has no key routes, so the core leaves the trust state to the test. */
async function renderVerifiedApp(recovery: TrustState['recovery'], state: Partial<SessionState> = {}) {
    const {app} = await renderSignedInApp();
    await act(() => app.session.store.setState({trust: {...VERIFIED_TRUST, recovery}, ...state}));
    return app;
}

async function openSignOutDialog(): Promise<void> {
    await pressControl(/Settings/, 'tab');
    await pressControl('Sign out');
}

it('warns before signing out without a recovery key, and leads to its set-up', async () => {
    await renderVerifiedApp('missing');

    await openSignOutDialog();

    expect(await screen.findByText(/You have no recovery key/)).toBeOnTheScreen();
    await userEvent.press(screen.getAllByRole('button', {name: 'Set up'}).at(-1));
    expect(await screen.findByRole('button', {name: 'Create recovery key'})).toBeOnTheScreen();
});

it('asks again before signing out with an unfinished backup', async () => {
    const app = await renderVerifiedApp('set_up');
    await act(() => app.goOffline());
    await openSignOutDialog();
    await screen.findByText('Sign out of Chancery?');

    await userEvent.press(screen.getAllByRole('button', {name: 'Sign out'}).at(-1));

    expect(await screen.findByText(/backup couldn't be finished/)).toBeOnTheScreen();
    await pressControl('Sign out anyway');
    expect(await screen.findByLabelText('Server name or user ID')).toBeOnTheScreen();
});

it('asks for the recovery key of a backup that it cannot open, and keeps the input after a failure', async () => {
    await renderVerifiedApp('set_up', {backup: {status: 'key_required'}});
    await pressControl('Enter key');
    await fillField('Recovery key', 'EsTc 1234');

    await pressControl('Unlock messages');

    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
    expect(screen.getByDisplayValue('EsTc 1234')).toBeOnTheScreen();
});

it('shows the progress of a restore', async () => {
    await renderVerifiedApp('set_up', {restoreProgress: {completedCount: 20, totalCount: 80}});

    expect(await screen.findByRole('progressbar', {name: 'Restoring messages… 25%'})).toBeOnTheScreen();
});
