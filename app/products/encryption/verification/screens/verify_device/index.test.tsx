import {act, fireEvent, screen} from '@testing-library/react-native';

import {OWN_USER_ID} from '@test/app/sync_fixtures';
import {pressControl, renderApp} from '@test/components/render_app';

import type {VerificationStep} from '@chancery/crypto-engine/verification_messages';
import type {TrustState} from '@encryption/recovery/types';

const UNVERIFIED: TrustState = {
    isVerified: false,
    hasOtherVerifiedDevices: true,
    hasIdentityKeys: false,
    deviceCreatedTs: 0,
    recovery: 'set_up',
};

/** The stub server has no key routes, so the trust state is set directly. */
async function renderVerifyDevice(trust = UNVERIFIED) {
    const fixture = await renderApp();
    await act(() => fixture.app.signIn('example.test', {username: 'ada', password: crypto.randomUUID()}));
    await act(() => fixture.app.session.store.setState({trust}));
    return fixture;
}

async function renderStep(step: VerificationStep) {
    const {app} = await renderVerifyDevice();
    await act(() => app.session.store.setState({verification: {flowId: 'flow', userId: OWN_USER_ID, deviceName: 'Work phone', step}}));
}

it('offers a recovery key on the first device', async () => {
    await renderVerifyDevice({...UNVERIFIED, isVerified: true, hasOtherVerifiedDevices: false, hasIdentityKeys: true, recovery: 'missing'});

    expect(await screen.findByText('This is your first device')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Set up recovery key'})).toBeOnTheScreen();
});

it('shows the Unverified banner after Skip', async () => {
    await renderVerifyDevice();

    await pressControl('Skip');

    expect(await screen.findByText(/^Unverified: /)).toBeOnTheScreen();
});

it('offers the recovery key and the system settings when the camera is denied', async () => {
    const {permissions} = await renderVerifyDevice();
    permissions.statuses.set('camera', 'denied');

    await pressControl(/^Scan a QR code/);
    expect(await screen.findByText("Chancery can't use the camera")).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Enter recovery key'})).toBeOnTheScreen();
    await pressControl('Settings');

    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
});

it('names the device that requests a verification', async () => {
    await renderStep({name: 'incoming'});

    expect(await screen.findByText(/"Work phone" is signed in to your account/)).toBeOnTheScreen();
});

it('changes from the code to the scanner, which explains a code of another kind', async () => {
    await renderStep({name: 'ready', code: [0, 128, 255], canScan: true, canCompareEmoji: true});
    expect(await screen.findByRole('img', {name: 'QR code'})).toBeOnTheScreen();

    await pressControl('Scan instead');
    await fireEvent(await screen.findByTestId('fake_qr_camera'), 'scan', [1, 2, 3]);

    expect(await screen.findByText(/That isn't the right QR code/)).toBeOnTheScreen();
});

it('turns on the torch of a camera that has one', async () => {
    await renderStep({name: 'ready', canScan: true, canCompareEmoji: true});

    await fireEvent(await screen.findByTestId('fake_qr_camera'), 'torchAvailable');
    await pressControl('Turn the torch on');

    expect(screen.getByTestId('fake_qr_camera')).toHaveProp('isTorchOn', true);
});

it('says "Verification failed" after a mismatch', async () => {
    await renderStep({name: 'failed', reason: 'mismatch'});

    expect(await screen.findByText('Verification failed')).toBeOnTheScreen();
});
