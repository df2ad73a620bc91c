import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {trigger} from 'react-native-haptic-feedback';

import {buildMember, buildRoomUpdate, buildState, buildText, OTHER_USER_ID, OWN_USER_ID} from '@test/app/sync_fixtures';
import {pressControl, pressControlInstantly, renderSignedInApp} from '@test/components/render_app';

const MESSAGE = buildText('The draft is ready');

async function openRoom(powerLevel = 0) {
    const fixture = await renderSignedInApp([buildRoomUpdate([
        buildMember(OWN_USER_ID, 'Ada'),
        buildMember(OTHER_USER_ID, 'Ben'),
        buildState('m.room.power_levels', {users: {[OWN_USER_ID]: powerLevel}}),
        buildState('m.room.name', {name: 'Budget'}),
        MESSAGE,
    ])]);
    await pressControlInstantly(/Budget/);
    return {...fixture, bubble: await screen.findByTestId('room.message.bubble')};
}

function swipeMessage(translationX: number) {
    const events = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({state, translationX}));
    return act(() => fireGestureHandler(getByGestureTestId('room.message.swipe'), events));
}

it('reacts from the menu that a long press opens, with haptic feedback', async () => {
    const {bubble, socketServer} = await openRoom();

    await userEvent.longPress(bubble);
    await pressControl('👍');

    expect(await screen.findByRole('checkbox', {name: '👍 1 reaction'})).toBeChecked();
    await waitFor(() => expect(socketServer.sendRequests).toMatchObject([{content: {'m.relates_to': {event_id: MESSAGE.event_id}}}]));
    expect(trigger).toHaveBeenCalled();
});

it("lets a moderator redact another person's message through a screen reader action", async () => {
    await openRoom(50);

    await fireEvent(screen.getByTestId('room.message.time'), 'accessibilityAction', {nativeEvent: {actionName: 'longpress'}});
    await pressControl('Redact', 'menuitem');
    await pressControl('Redact');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
});

it('starts a reply only after a long enough swipe to the left', async () => {
    const {app} = await openRoom();

    await swipeMessage(-30);
    expect(app.session.store.getState().composerTargets).toBeUndefined();
    await swipeMessage(-70);

    expect(await screen.findByTestId('room.composer.target')).toHaveTextContent(/The draft is ready/);
});

it('announces a message that arrives, and none that was there', async () => {
    const {socketServer} = await openRoom();

    socketServer.pushUpdate(buildRoomUpdate([buildText('Any comments?')]));

    await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Ben says Any comments?'));
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Ben says The draft is ready');
});
