import {screen, waitFor} from '@testing-library/react-native';

import {GUEST_INVITES_CAPABILITY} from '@chancery/protocol/guest_api';
import {buildMember, buildRoomUpdate, buildState, OTHER_USER_ID, OWN_USER_ID, ROOM_ID} from '@test/app/sync_fixtures';
import {fillField, pressControl, pressControlInstantly, renderSignedInApp} from '@test/components/render_app';

const REFUSAL_TEXT = "You don't have permission to do this.";

function refuseRequest(): Response {
    return Response.json({errcode: 'M_FORBIDDEN'}, {status: 403});
}

/** The account is a moderator of a room that Ben created. */
async function openDetails() {
    const members = [buildMember(OTHER_USER_ID, 'Ben'), buildMember(OWN_USER_ID, 'Ada'), buildMember('@erin:partner.test', 'Erin')];
    const fixture = await renderSignedInApp([buildRoomUpdate([
        buildState('m.room.create', {room_version: '12'}),
        buildState('m.room.power_levels', {users: {[OWN_USER_ID]: 50}, events: {'m.room.power_levels': 100}}),
        buildState('m.room.name', {name: 'Budget'}),
        ...members,
    ])]);
    fixture.routes.set('/members', () => ({chunk: members}));
    await pressControlInstantly(/Budget/);
    await pressControl('Room details');
    return fixture;
}

it('tags an outside member in the member list', async () => {
    await openDetails();
    await pressControl(/^Members/);
    await fillField('Search by name or user ID', 'partner');
    await waitFor(() => expect(screen.getByTestId('room_members.row')).toHaveTextContent(/Erin.*External/));
});

it('keeps the address of a guest whose invitation could not be mailed', async () => {
    const {routes} = await openDetails();
    routes.set('/capabilities', () => ({capabilities: {[GUEST_INVITES_CAPABILITY]: {enabled: true}}}));
    routes.set('/guests', () => ({userId: '@guest+gil:example.test', mailDelivery: 'failed'}));
    await pressControl('Invite people');
    await pressControl(/^Invite a guest by e-mail/);
    await fillField("Guest's name", 'Gil');
    await fillField("Guest's e-mail address", 'gil@supplier.example');
    await pressControl('Send invitation');
    expect(await screen.findByText(/^The e-mail couldn't be sent/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Guest's e-mail address")).toHaveDisplayValue('gil@supplier.example');
});

it('shows a refused removal in its dialog', async () => {
    const {routes} = await openDetails();
    routes.set('/kick', refuseRequest);
    await pressControl(/Erin/);
    await pressControl('Remove from room');
    await screen.findByText('Remove Erin?');
    await pressControl('Remove from room');
    expect(await screen.findByText(REFUSAL_TEXT)).toBeOnTheScreen();
});

it('returns to the saved choice when a setting is refused', async () => {
    const {routes} = await openDetails();
    routes.set('/state/m.room.history_visibility', refuseRequest);
    await pressControl('Security and privacy');
    await pressControl('Members, since they joined', 'radio');
    expect(await screen.findByText(REFUSAL_TEXT)).toBeOnTheScreen();
    await waitFor(() => expect(screen.getByRole('radio', {name: 'Members, the whole history'})).toBeChecked());
});

it('keeps an edited name that could not be saved', async () => {
    await openDetails();
    await pressControl('Edit name and topic');
    await fillField('Room name', 'Budget 2028');
    await pressControl('Save');
    expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Budget 2028');
});

it('loads the directory again after a failure', async () => {
    const {routes} = await renderSignedInApp();
    await pressControl('New conversation');
    await pressControl('Browse rooms', 'menuitem');
    await screen.findByText("Can't reach server");

    routes.set('/publicRooms', () => ({chunk: [{room_id: ROOM_ID, name: 'Legal', join_rule: 'knock', num_joined_members: 3}]}));
    await pressControl('Retry');
    expect(await screen.findByRole('button', {name: 'Ask to join, Legal'})).toBeOnTheScreen();
});
