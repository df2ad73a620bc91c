import {screen} from '@testing-library/react-native';

import {DENIED_SERVER_FIELD} from '@chancery/protocol/errors';
import {buildRoomUpdate, buildState, ROOM_ID} from '@test/app/sync_fixtures';
import {fillField, pressControl, renderSignedInApp} from '@test/components/render_app';

const ALIAS = '#tender:partner.test';

async function openForm() {
    const fixture = await renderSignedInApp();
    fixture.routes.set(encodeURIComponent(ALIAS), () => ({room_id: ROOM_ID, servers: ['partner.test']}));
    await pressControl('New conversation');
    await pressControl('Join by address', 'menuitem');
    await fillField('Room address or link', ALIAS);
    return fixture;
}

it('shows progress during a slow join, then the room with the tag from its summary', async () => {
    const {routes, socketServer} = await openForm();
    const summary = {'app.chancery.external_member_count': 1};
    const joinResponse = Promise.withResolvers();
    routes.set('/join', () => joinResponse.promise);

    await pressControl('Join room');
    expect(await screen.findByText(/^Still joining/)).toBeOnTheScreen();

    joinResponse.resolve({room_id: ROOM_ID});
    socketServer.pushUpdate(buildRoomUpdate([buildState('m.room.name', {name: 'Tender'})], {summary}));
    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    expect(await screen.findByText('External')).toBeOnTheScreen();
});

it.each([
    [403, {errcode: 'M_FORBIDDEN', [DENIED_SERVER_FIELD]: 'partner.test'}, 'This organisation does not allow contact with that server'],
    [404, {errcode: 'M_NOT_FOUND'}, /^There is no room at this address/],
])('explains status %i and keeps the address', async (status, body, expectedText) => {
    const {routes} = await openForm();
    routes.set('/join', () => Response.json(body, {status}));

    await pressControl('Join room');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Room address or link')).toHaveDisplayValue(ALIAS);
});
