import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {trigger} from 'react-native-haptic-feedback';

import {buildRoomUpdate, buildState, buildText} from '@test/app/sync_fixtures';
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
