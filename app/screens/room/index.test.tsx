import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {CryptoHostError} from '@chancery/crypto-engine/port';
import {MatrixError} from '@chancery/protocol/errors';
import {MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {buildEvent, buildMember, buildRoomUpdate, buildState, buildText, OTHER_USER_ID, OWN_USER_ID} from '@test/app/sync_fixtures';
import {setWindowWidth, TABLET_WIDTH} from '@test/components/render';
import {fillField, pressControl, pressControlInstantly, renderSignedInApp} from '@test/components/render_app';

import type {ClientEvent} from '@chancery/protocol/events';

const ENCRYPTION_EVENT = buildState('m.room.encryption', {algorithm: MEGOLM_ALGORITHM});
const REFUSAL = new MatrixError(403, 'M_FORBIDDEN', 'Power level too low');

async function openRoom(events: ClientEvent[] = [], options = {}) {
    const initialState = [buildMember(OWN_USER_ID, 'Ada'), buildMember(OTHER_USER_ID, 'Ben'), buildState('m.room.name', {name: 'Budget'})];
    const fixture = await renderSignedInApp([buildRoomUpdate([...initialState, ...events])], options);
    await pressControlInstantly(/Budget/);
    await screen.findByText('Ben joined');
    return fixture;
}

async function sendMessage(text: string): Promise<void> {
    await fillField('Message', text);
    await pressControl('Send');
}

it('sends a message and clears the composer', async () => {
    const {socketServer} = await openRoom();

    await sendMessage('hello');

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
    expect(socketServer.sendRequests).toMatchObject([{content: {body: 'hello'}}]);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('disables Send for blank text', async () => {
    await openRoom();

    await fillField('Message', ' \n ');

    expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

it('says why a message waits while offline', async () => {
    const {app} = await openRoom();
    await act(() => app.goOffline());

    await sendMessage('hello');

    expect(await screen.findByText("Queued until you're back online")).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
});

it('sends a failed message on Retry', async () => {
    const {socketServer} = await openRoom();
    socketServer.scriptSends(REFUSAL);
    await sendMessage('hello');

    await pressControl('Retry');

    expect(await screen.findByLabelText('Sent')).toBeOnTheScreen();
});

it('removes a failed message on Delete', async () => {
    const {socketServer} = await openRoom();
    socketServer.scriptSends(REFUSAL);
    await sendMessage('hello');

    await pressControl('Delete');

    await waitFor(() => expect(screen.queryByText('hello')).not.toBeOnTheScreen());
});

it('marks a plaintext message in an encrypted room', async () => {
    await openRoom([ENCRYPTION_EVENT, buildText('hello')]);

    expect(await screen.findByText('Not encrypted')).toBeOnTheScreen();
});

it('shows a placeholder for a message that cannot be decrypted', async () => {
    const content = {algorithm: MEGOLM_ALGORITHM, ciphertext: 'AAAA', session_id: 'unknown'};

    await openRoom([ENCRYPTION_EVENT, buildEvent('m.room.encrypted', content)]);

    expect(await screen.findByText('Unable to decrypt — verify this device')).toBeOnTheScreen();
});

it('explains that encryption is unavailable without WebAssembly', async () => {
    const cryptoHost = {
        openPort: () => Promise.reject(new CryptoHostError('webassembly_unavailable', 'WebAssembly is undefined')),
        deleteStore: () => Promise.resolve(),
    };

    await openRoom([], {cryptoHost});

    expect(await screen.findByText(/Lockdown Mode/)).toBeOnTheScreen();
});

it('replaces the composer of a replaced room with a link to its successor', async () => {
    await openRoom([buildState('m.room.tombstone', {replacement_room: '!new:example.test'})]);

    expect(await screen.findByRole('button', {name: 'Go to new room'})).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
});

it('offers no reply to a member who may not send messages', async () => {
    await openRoom([buildState('m.room.power_levels', {events_default: 50}), buildText('hello')]);
    await screen.findByText('You can read this room, but not write in it.');

    await userEvent.longPress(await screen.findByText('hello'));

    expect(await screen.findByText('Copy')).toBeOnTheScreen();
    expect(screen.queryByText('Reply')).toBeNull();
});

it('offers no call in a replaced room', async () => {
    await openRoom([buildState('m.room.tombstone', {replacement_room: '!new:example.test'})]);

    await screen.findByRole('button', {name: 'Go to new room'});

    expect(screen.queryByRole('button', {name: 'Voice call'})).toBeNull();
});

it('keeps the room open beside the list when the window widens', async () => {
    await openRoom([buildText('hello')]);

    await setWindowWidth(TABLET_WIDTH);

    expect(await screen.findByText('Ben: hello')).toBeOnTheScreen();
    expect(await screen.findByText('hello')).toBeOnTheScreen();
});
