import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {changePassword} from '@actions/remote/password';
import {CONFIRMATION_CODE_PATH, LoginType, SIGN_IN_CODE_PATH} from '@chancery/protocol/sign_in_api';
import {fillField, pressControl, renderApp, renderSignedInApp} from '@test/components/render_app';

const FLOWS = [{type: LoginType.Sso, identity_providers: [{id: 'staff', name: 'Staff account'}]}, {type: LoginType.Code}];

describe('Sign-in for a server without passwords', () => {
    async function renderSignIn() {
        const {app, routes} = await renderApp();
        const loginResponse = routes.get('/login')();
        const handleLogin = jest.fn(() => ({...loginResponse, flows: FLOWS}));
        routes.set('/login', handleLogin).set(SIGN_IN_CODE_PATH, () => ({}));
        await fillField('Server name or user ID', 'example.test');
        await pressControl('Continue');
        return {app, handleLogin};
    }

    it('offers the provider and no password form', async () => {
        await renderSignIn();

        expect(await screen.findByRole('button', {name: 'Continue with Staff account'})).toBeOnTheScreen();
        expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen();
    });

    it('signs in on Retry after the browser was closed', async () => {
        const {app, handleLogin} = await renderSignIn();
        await pressControl('Continue with Staff account');
        expect(await screen.findByText(/The sign-in was cancelled/)).toBeOnTheScreen();

        app.authBrowser.browse = async (url) => `${new URL(url).searchParams.get('redirectUrl')}&loginToken=issued`;
        await pressControl('Retry');

        expect(await screen.findByRole('button', {name: 'Skip'})).toBeOnTheScreen();
        expect(handleLogin.mock.lastCall[0]).toMatchObject({type: LoginType.Token, token: 'issued'});
    });

    it('signs in with a requested code that is pasted with its space', async () => {
        const {handleLogin} = await renderSignIn();
        await pressControl('Sign in with an e-mailed code');
        await fillField('E-mail address', 'Ada@example.test');
        await pressControl('Send me a code');
        await screen.findByText(/one is on its way/);

        await fillField('Code', '1234 5678');
        await pressControl('Sign in');

        expect(await screen.findByRole('button', {name: 'Skip'})).toBeOnTheScreen();
        expect(handleLogin.mock.lastCall[0]).toMatchObject({type: LoginType.Code, email: 'ada@example.test', code: '12345678'});
    });
});

describe('the re-authentication dialog', () => {
    async function startChallengedAction(stage: string, isConfirmed: (auth: Record<string, string>) => boolean) {
        const {app, routes} = await renderSignedInApp();
        const challenge = {session: 'challenge', flows: [{stages: [stage]}]};
        routes.set('/account/password', ({auth = {}}) => (isConfirmed(auth) ? {} : Response.json(challenge, {status: 401})));
        routes.set(CONFIRMATION_CODE_PATH, () => ({}));
        return act(() => ({app, routes, result: changePassword(app.session, {newPassword: crypto.randomUUID()})}));
    }

    it('confirms with a password after a wrong one', async () => {
        const {result} = await startChallengedAction(LoginType.Password, ({password}) => password === 'correct');
        await fillField('Password', 'incorrect');
        await pressControl('Confirm');
        await screen.findByText('The password is incorrect.');

        await fillField('Password', 'correct');
        await pressControl('Confirm');

        expect((await act(() => result)).error).toBeUndefined();
    });

    it('ignores the return key while a password is being checked', async () => {
        const {routes} = await startChallengedAction(LoginType.Password, () => false);
        await fillField('Password', 'correct');
        const response = Promise.withResolvers();
        const postPassword = jest.fn(() => response.promise);
        routes.set('/account/password', postPassword);
        await pressControl('Confirm');
        await waitFor(() => expect(postPassword).toHaveBeenCalled());

        await fireEvent(screen.getByLabelText('Password'), 'submitEditing');
        await act(() => response.resolve({}));

        await waitFor(() => expect(screen.queryByLabelText('Password')).toBeNull());
        expect(postPassword).toHaveBeenCalledTimes(1);
    });

    it('confirms with a mailed code', async () => {
        const {result} = await startChallengedAction(LoginType.Code, ({code}) => code === '12345678');

        await pressControl('Send me a code');
        await fillField('Code', '12345678');
        await pressControl('Confirm');

        expect((await act(() => result)).error).toBeUndefined();
    });

    it('confirms through the browser', async () => {
        const browse = jest.fn();
        const {app, result} = await startChallengedAction(LoginType.Sso, () => browse.mock.calls.length > 0);
        app.authBrowser.browse = browse;

        await pressControl('Open sign-in page');

        expect((await act(() => result)).error).toBeUndefined();
        expect(browse).toHaveBeenCalledWith('https://example.test/_matrix/client/v3/auth/m.login.sso/fallback/web?session=challenge');
    });
});
