import {act, screen} from '@testing-library/react-native';

import {waitForState} from '@test/app/results';
import {pressControl, renderSignedInApp} from '@test/components/render_app';

it.each([
    ['a reconnection', (app) => app.network.goOffline(), (app) => app.network.goOnline()],
    ['a return to the foreground', (app) => app.foregroundState.emit(false), (app) => app.foregroundState.emit(true)],
])('repeats a failed request of an open screen after %s', async (_description, interruptApp, resumeApp) => {
    const {app, routes} = await renderSignedInApp();
    await pressControl('Settings', 'tab');
    await screen.findByRole('button', {name: 'Sign out'});
    await act(() => interruptApp(app));
    await act(() => waitForState(app.session.store, (state) => state.isInBackground || state.connectionState === 'offline'));
    routes.set('/capabilities', () => ({capabilities: {'m.change_password': {enabled: true}}}));

    await act(() => resumeApp(app));

    expect(await screen.findByRole('button', {name: 'Change password'})).toBeOnTheScreen();
});
