import {screen} from '@testing-library/react-native';

import {buildRoomUpdate, buildState, OTHER_USER_ID, ROOM_ID} from '@test/app/sync_fixtures';
import {fillField, pressControl, renderSignedInApp} from '@test/components/render_app';

async function openForm() {
    const {routes, socketServer} = await renderSignedInApp();
    const postRoom = jest.fn(({name}) => {
        socketServer.pushUpdate(buildRoomUpdate([buildState('m.room.name', {name})]));
        return {roomId: ROOM_ID};
    });
    routes.set('/rooms', (body) => postRoom(body));
    routes.set('/user_directory/search', () => ({results: [{user_id: OTHER_USER_ID, display_name: 'Ben Okafor'}]}));
    await pressControl('New conversation');
    await pressControl('New room', 'menuitem');
    return {postRoom, routes};
}

it('creates an encrypted private room with the selected invitees and opens it', async () => {
    const {postRoom} = await openForm();
    await fillField('Room name', ' Budget ');
    await fillField('Search people', 'ben');
    await pressControl(/Ben Okafor/, 'checkbox');

    await pressControl('Create room');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    expect(postRoom.mock.calls.map(([body]) => body)).toMatchObject([
        {name: 'Budget', visibility: 'private', encrypted: true, federate: true, invitees: [OTHER_USER_ID]},
    ]);
});

it('locks the encryption switch only for a private room', async () => {
    await openForm();
    expect(await screen.findByRole('switch', {name: /encryption/, checked: true})).toBeDisabled();

    await pressControl(/Public/, 'radio');

    expect(screen.getByRole('switch', {name: /encryption/, checked: true})).toBeEnabled();
});

it('excludes other organisations from a public room by default', async () => {
    await openForm();

    await pressControl(/Public/, 'radio');

    expect(screen.getByRole('switch', {name: /other organisations/})).not.toBeChecked();
});

it('explains why an external invitee cannot be in a room that excludes other organisations', async () => {
    const {postRoom} = await openForm();
    await fillField('Room name', 'Budget');
    await fillField('Search people', 'Eve:partner.test');
    await pressControl(/@eve:partner.test/, 'checkbox');
    await pressControl(/Public/, 'radio');

    await pressControl('Create room');

    expect(await screen.findByText(/^To invite external people/)).toBeOnTheScreen();
    expect(postRoom).not.toHaveBeenCalled();
});

it('requires a name', async () => {
    const {postRoom} = await openForm();
    await fillField('Room name', '  ');

    await pressControl('Create room');

    expect(await screen.findByText('Enter a name of up to 255 characters.')).toBeOnTheScreen();
    expect(postRoom).not.toHaveBeenCalled();
});

it('keeps the input when the server is unreachable', async () => {
    const {routes} = await openForm();
    routes.clear();
    await fillField('Room name', 'Budget');

    await pressControl('Create room');

    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Budget');
});

it('asks before Back discards the input', async () => {
    await openForm();
    await fillField('Room name', 'Budget');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(await screen.findByLabelText('Room name')).toHaveDisplayValue('Budget');
});
