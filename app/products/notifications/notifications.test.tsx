import {act, screen, userEvent, waitFor, within} from '@testing-library/react-native';

import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {RING_HINT_KEY} from '@chancery/protocol/ring_hint';
import {buildDefaultRuleset} from '@chancery/server/push/default_rules';
import {ScriptedSocketServer} from '@test/app/scripted_socket_server';
import {buildEvent, buildMember, buildRoomUpdate, buildState, buildText, OTHER_USER_ID, OWN_USER_ID} from '@test/app/sync_fixtures';
import {SuspendableCryptoHost} from '@test/calls/suspendable_crypto_host';
import {fillField, pressControl, renderSignedInApp} from '@test/components/render_app';

import {createSocketPushGateway} from '../../../dev/socket_push_gateway';

const MEMBERS = [buildMember(OWN_USER_ID, 'Ada'), buildMember(OTHER_USER_ID, 'Ben')];

async function renderWithRoom(options?: Parameters<typeof renderSignedInApp>[1]) {
    const state = [buildState(EventType.Name, {name: 'Budget'}), buildState(EventType.Encryption, {algorithm: MEGOLM_ALGORITHM})];
    const fixture = await renderSignedInApp([{
        ...buildRoomUpdate([...MEMBERS, ...state], {summary: {'m.joined_member_count': 2}}),
        account_data: {events: [{type: EventType.PushRules, content: {global: buildDefaultRuleset(OWN_USER_ID)}}]},
    }], options);
    fixture.routes.set('/members', () => ({chunk: MEMBERS}));
    fixture.routes.set('/turnServer', () => Response.json({errcode: 'M_NOT_FOUND', error: 'No TURN server'}, {status: 404}));
    await screen.findByText('Budget');
    return fixture;
}

describe('Notifications', () => {
    it('@check-10 rings in the background through the PushGateway without decryption, and Answer opens the call screen', async () => {
        // The gateway has a socket of its own, so the app's sync never delivers the invite.
        const gatewayServer = new ScriptedSocketServer();
        const {pushGateway, connectSocket} = createSocketPushGateway(gatewayServer.connectSocket, async () => OWN_USER_ID);
        const gatewayConnection = await connectSocket('', '', new AbortController().signal);
        const cryptoHost = new SuspendableCryptoHost();
        const {app} = await renderWithRoom({pushGateway, cryptoHost});
        await act(() => app.foregroundState.emit(false));
        cryptoHost.suspend();

        const content = {algorithm: MEGOLM_ALGORITHM, [RING_HINT_KEY]: {call_id: 'call', action: 'start'}};
        gatewayServer.pushUpdate(buildRoomUpdate([buildEvent(EventType.Encrypted, content, {origin_server_ts: Date.now()})]));
        await gatewayConnection.requestSync({timeoutMs: 0});
        await waitFor(() => expect(app.notifications.visible).toMatchObject([{kind: 'ring', title: 'Ben', body: 'Incoming call'}]));
        await act(() => app.notifications.respondToLatest('answer'));
        cryptoHost.resume();

        expect(await screen.findByRole('button', {name: 'Turn speaker on'})).toBeOnTheScreen();
        expect(app.notifications.visible).toEqual([]);
    });

    it('opens the room of a selected notification', async () => {
        const {app, socketServer} = await renderWithRoom();
        socketServer.pushUpdate(buildRoomUpdate([buildText('The draft is ready')]));
        await waitFor(() => expect(app.notifications.visible).toHaveLength(1));

        await act(() => app.notifications.respondToLatest('open'));

        expect(await within(await screen.findByTestId('room.screen')).findByText('The draft is ready')).toBeOnTheScreen();
    });

    it('asks for the permission with the first message only', async () => {
        const {app, permissions} = await renderWithRoom();
        const request = jest.spyOn(permissions, 'request');
        await userEvent.press(screen.getByText('Budget'));

        for (const text of ['First', 'Second']) {
            await fillField('Message', text);
            await pressControl('Send');
            await act(() => app.session.database.waitForQueuedOperations());
        }

        expect(request.mock.calls).toEqual([['notifications']]);
    });

    it('shows a banner in Settings until the denied permission is granted in the system settings', async () => {
        const {app, permissions} = await renderWithRoom();
        permissions.statuses.set('notifications', 'denied');
        await pressControl('Settings', 'tab');
        await screen.findByText(/^Notifications are blocked/);

        await pressControl('Turn on');
        await pressControl('Settings');
        await waitFor(() => expect(permissions.openSettings).toHaveBeenCalled());
        await act(() => app.foregroundState.emit(false));
        permissions.statuses.set('notifications', 'granted');
        await act(() => app.foregroundState.emit(true));

        await waitFor(() => expect(screen.queryByText(/^Notifications are blocked/)).toBeNull());
    });
});
