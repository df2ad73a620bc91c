import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {buildMember, buildRoomUpdate, buildState, OWN_USER_ID} from '@test/app/sync_fixtures';
import {pressControl, pressControlInstantly, renderSignedInApp} from '@test/components/render_app';

async function openRoom() {
    const events = [buildMember(OWN_USER_ID, 'Ada'), buildState('m.room.name', {name: 'Budget'})];
    const fixture = await renderSignedInApp([buildRoomUpdate(events)]);
    await pressControlInstantly(/Budget/);
    return fixture;
}

async function startRecording(seconds: number) {
    const {app} = await openRoom();
    await pressControlInstantly('Record voice message');
    await waitFor(() => expect(app.voice.capture).toBeDefined());
    await act(() => app.voice.deliverTone(seconds));
    return app;
}

it('opens the system settings from the explanation of a denied microphone', async () => {
    const {permissions} = await openRoom();
    permissions.statuses.set('microphone', 'denied');

    await pressControlInstantly('Record voice message');
    await pressControl('Settings');

    expect(permissions.openSettings).toHaveBeenCalledTimes(1);
});

it('turns a recording into a draft when the room is closed', async () => {
    const app = await startRecording(2);

    await pressControl('Back');

    expect(await screen.findByText('Voice message not sent yet')).toBeOnTheScreen();
    expect(app.voice.capture).toBeUndefined();
});

it("seeks by a screen reader's gesture", async () => {
    const app = await startRecording(4);
    await pressControl('Stop recording');

    await fireEvent(await screen.findByRole('slider'), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});
    await pressControlInstantly('Play voice message');

    await screen.findByRole('button', {name: 'Pause voice message'});
    expect(app.voice.players).toMatchObject([{positionMs: 1_000}]);
});
