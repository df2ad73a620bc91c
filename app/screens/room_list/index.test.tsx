import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {trigger} from 'react-native-haptic-feedback';

import {buildMember, buildRoomUpdate, buildState, buildText, OTHER_USER_ID, OWN_USER_ID, ROOM_ID} from '@test/app/sync_fixtures';
import {fillField, pressControl, renderSignedInApp} from '@test/components/render_app';

function renderRooms(...names: string[]) {
    return renderSignedInApp(names.map((name) => buildRoomUpdate([buildState('m.room.name', {name}), buildText('hello')], {}, `!${name}`)));
}

it('counts unread conversations on the tab', async () => {
    await renderRooms('Budget', 'Travel');

    expect(await screen.findByRole('tab', {name: 'Chats, 2 unread'})).toBeOnTheScreen();
});

it('marks a room read from its long-press menu', async () => {
    await renderRooms('Budget');
    await screen.findByLabelText('1 unread');

    await userEvent.longPress(screen.getByText('Budget'));
    await pressControl('Mark as read', 'menuitem');

    expect(trigger).toHaveBeenCalled();
    await waitFor(() => expect(screen.queryByLabelText('1 unread')).toBeNull());
});

it('offers all rooms again after a search without results', async () => {
    await renderRooms('Budget');

    await fillField('Search conversations', 'holiday');
    await pressControl('Show all');

    expect(await screen.findByText('Budget')).toBeOnTheScreen();
});

describe('accepting an invite', () => {
    /** Returns a function that completes the join. */
    async function startJoin() {
        const invite = {...buildMember(OWN_USER_ID, 'Ada', 'invite'), sender: OTHER_USER_ID};
        const {routes, socketServer} = await renderSignedInApp([{rooms: {invite: {[ROOM_ID]: {invite_state: {events: [invite]}}}}}]);
        routes.set('/join', () => ({}));
        await pressControl('Accept');
        return () => act(() => socketServer.pushUpdate(buildRoomUpdate([buildMember(OWN_USER_ID, 'Ada'), buildText('hello')])));
    }

    it('opens the room', async () => {
        const completeJoin = await startJoin();

        await completeJoin();

        expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    });

    it('stays on a screen that was opened during the join', async () => {
        const completeJoin = await startJoin();
        await pressControl('Settings', 'tab');

        await completeJoin();

        await screen.findByText(/hello/, {includeHiddenElements: true});
        expect(screen.queryByTestId('room.screen')).toBeNull();
    });
});
