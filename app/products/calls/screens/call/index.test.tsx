import {act, screen, waitFor} from '@testing-library/react-native';

import {CallEventType, MAX_CALL_PARTICIPANTS} from '@chancery/protocol/calls';
import {EventType, MEGOLM_ALGORITHM, type ClientEvent} from '@chancery/protocol/events';
import {RING_HINT_KEY} from '@chancery/protocol/ring_hint';
import {buildEvent, buildMember, buildRoomUpdate, buildState, OTHER_USER_ID, OWN_USER_ID} from '@test/app/sync_fixtures';
import {pressControl, pressControlInstantly, renderSignedInApp} from '@test/components/render_app';

const MEMBERS = [buildMember(OWN_USER_ID, 'Ada'), buildMember(OTHER_USER_ID, 'Ben')];

async function renderWithRoom(events: ClientEvent[] = []) {
    const state = [buildState(EventType.Name, {name: 'Budget'}), buildState(EventType.Encryption, {algorithm: MEGOLM_ALGORITHM})];
    const update = buildRoomUpdate([...MEMBERS, ...state, ...events], {summary: {'m.joined_member_count': 2}});
    const fixture = await renderSignedInApp([update]);
    fixture.routes.set('/members', () => ({chunk: MEMBERS}));
    fixture.routes.set('/turnServer', () => Response.json({errcode: 'M_NOT_FOUND', error: 'No TURN server'}, {status: 404}));
    return fixture;
}

async function renderRingingApp() {
    const content = {algorithm: MEGOLM_ALGORITHM, [RING_HINT_KEY]: {call_id: 'call', action: 'start'}};
    const fixture = await renderWithRoom([buildEvent(EventType.Encrypted, content, {origin_server_ts: Date.now()})]);
    await screen.findByText('Incoming call');
    return fixture;
}

describe('Call', () => {
    it('opens from a ring and switches the speaker on', async () => {
        const {app} = await renderRingingApp();

        await pressControl('Answer');
        await pressControl('Turn speaker on');

        expect(app.calls.audio).toMatchObject({tone: undefined, isInCallMode: true, isSpeakerphoneOn: true});
    });

    it('replaces an open menu when it is answered', async () => {
        await renderRingingApp();
        await pressControl('New conversation');
        await screen.findByRole('menuitem', {name: 'New room'});

        await pressControl('Answer');

        expect(await screen.findByRole('button', {name: 'Hang up'})).toBeOnTheScreen();
        expect(screen.queryByRole('menuitem')).toBeNull();
    });

    it('continues in a bar after Back', async () => {
        const {app} = await renderRingingApp();
        await pressControl('Answer');

        await pressControl('Back');

        expect(await screen.findByRole('button', {name: /^Return to call/})).toBeOnTheScreen();
        expect(app.calls.audio.isInCallMode).toBe(true);
    });

    it('explains a denied microphone and links to Settings', async () => {
        const {app, permissions} = await renderRingingApp();
        app.calls.webRtc.refusals.set('microphone', 'denied');

        await pressControl('Answer');
        await screen.findByText("Chancery can't use the microphone");
        await pressControl('Settings');

        await waitFor(() => expect(permissions.openSettings).toHaveBeenCalled());
    });

    it('offers verification in place of Answer on an unverified device', async () => {
        const {app} = await renderRingingApp();
        const trust = {isVerified: false, hasOtherVerifiedDevices: true, hasIdentityKeys: false, recovery: 'set_up'};
        await act(() => app.session.store.setState({trust}));

        await pressControl('Verify to answer');

        expect(await screen.findByRole('heading', {name: 'Verify this device'})).toBeOnTheScreen();
        expect(screen.queryByRole('button', {name: 'Answer'})).toBeNull();
    });

    it('tells a ninth person the limit', async () => {
        const userIds = Array.from({length: MAX_CALL_PARTICIPANTS}, (_value, index) => `@user${index}:example.test`);
        const device = {device_id: 'DEVICE', party_id: 'party', joined_ts: 1, expires_ts: Date.now() + 180_000};
        const members = userIds.map((userId) => buildMember(userId, undefined));
        const {routes} = await renderWithRoom(userIds.map((userId) => {
            return buildEvent(CallEventType.GroupMember, {call_id: 'call', device}, {sender: userId, state_key: userId});
        }));
        routes.set('/members', () => ({chunk: [...MEMBERS, ...members]}));
        await pressControlInstantly(/Budget/);

        await pressControl('Join');

        expect(await screen.findByText(/^A call can have up to 8 people/)).toBeOnTheScreen();
    });
});
