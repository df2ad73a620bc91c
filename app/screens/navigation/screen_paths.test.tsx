import {act, screen, waitFor, within} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {IS_ADMIN_FIELD} from '@chancery/protocol/account_api';
import {EventType, MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {RING_HINT_KEY} from '@chancery/protocol/ring_hint';
import {languageStore} from '@store/language_store';
import {buildEvent, buildMember, buildRoomUpdate, buildState, OTHER_USER_ID, OWN_USER_ID, ROOM_ID} from '@test/app/sync_fixtures';
import {fillField, pressControl, renderApp, renderSignedInApp} from '@test/components/render_app';

import {HOME_TAB_PATHS, MAIN_STACK_PATHS, SIGN_IN_PATHS} from './screen_paths';

const {Call: _callPath, ...LINKED_PATHS} = {...HOME_TAB_PATHS, ...MAIN_STACK_PATHS};

/** Each other screen's test ID is its name in snake case. */
const TEST_ID_PREFIXES = {
    Chats: 'room_list',
    GuestInvite: 'room_invite',
    RoomBans: 'room_members',
    RoomRequests: 'room_members',
    RoomSearch: 'search',
};

const MEMBERS = [buildMember(OWN_USER_ID, 'Ada'), buildMember(OTHER_USER_ID, 'Ben')];
const USER = {userId: OTHER_USER_ID, displayName: 'Ben', avatarUrl: null, email: null, isAdmin: false, status: 'active'};
const USER_DETAILS = {createdTs: 0, signInMethod: 'password', canResetLogin: true, hasRecoveryKey: true, devices: []};
const ROOM = {roomId: ROOM_ID, name: 'Budget', memberNames: [], joinRule: 'invite', joinedCount: 2, externalCount: 0};
const ROOM_DETAILS = {isEncrypted: true, isShutDown: false, canChangePowerLevels: true};

const RESPONSES_BY_PATH = {
    '/whoami': {[IS_ADMIN_FIELD]: true},
    '/members': {chunk: MEMBERS, items: [{...USER, membership: 'join', powerLevel: 0, isCreator: false}]},
    '/devices': {devices: [{device_id: 'DEVICE', last_seen_ts: 0, last_seen_ip: '192.0.2.1'}]},
    '/keys/upload': {one_time_key_counts: {signed_curve25519: 50}},
    '/keys/query': {device_keys: {}},
    '/keys/device_signing/upload': {},
    '/keys/signatures/upload': {},
    '/publicRooms': {chunk: []},
    '/admin/sign-in-methods': {code: true, password: true},
    '/admin/users': {items: [USER]},
    [`/admin/users/${encodeURIComponent(OTHER_USER_ID)}`]: {...USER, ...USER_DETAILS},
    [`/admin/rooms/${encodeURIComponent(ROOM_ID)}`]: {...ROOM, ...ROOM_DETAILS},
    '/rooms': {items: []},
};

function getTestId(screenName: string): string {
    return `${TEST_ID_PREFIXES[screenName] ?? screenName.replace(/\B[A-Z]/g, '_$&').toLowerCase()}.screen`;
}

function renderAsAdministrator() {
    const extraRoutes = new Map(Object.entries(RESPONSES_BY_PATH).map(([path, body]) => [path, () => body]));
    return renderSignedInApp([buildRoomUpdate([
        buildState(EventType.Name, {name: ROOM.name}),
        buildState(EventType.PowerLevels, {users: {[OWN_USER_ID]: 100}}),
        buildState(EventType.Encryption, {algorithm: MEGOLM_ALGORITHM}),
        ...MEMBERS,
    ], {summary: {'m.joined_member_count': MEMBERS.length}})], {extraRoutes});
}

async function openLink(pathPattern: string): Promise<void> {
    const path = pathPattern.replace(':roomId', ROOM_ID).replace(':userId', encodeURIComponent(OTHER_USER_ID)).replace(':tab', 'users');
    const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
    await act(() => listener({url: `chancery://app/${path}`}));
}

afterEach(() => act(() => languageStore.setState(languageStore.getInitialState())));

it('renders every sign-in screen', async () => {
    expect(Object.keys(SIGN_IN_PATHS)).toEqual(['ServerSelect', 'SignIn']);
    await renderApp();

    await fillField('Server name or user ID', 'example.test');
    await pressControl('Continue');

    expect(await screen.findByLabelText('Username')).toBeOnTheScreen();
});

it('renders every screen that a link can open', async () => {
    await renderAsAdministrator();

    for (const [name, path] of Object.entries(LINKED_PATHS)) {
        await openLink(path);

        const view = within(await screen.findByTestId(getTestId(name)));
        await waitFor(() => expect({name, spinnerCount: view.queryAllByRole('progressbar').length}).toEqual({name, spinnerCount: 0}));
        expect({name, hasError: view.queryByText('Something went wrong') !== null}).toEqual({name, hasError: false});
    }
});

it('renders the list of sessions', async () => {
    await renderAsAdministrator();

    await openLink(MAIN_STACK_PATHS.Sessions);

    expect(await screen.findByText(/192\.0\.2\.1/)).toBeOnTheScreen();
});

it('renders the call screen', async () => {
    const {socketServer} = await renderAsAdministrator();
    const content = {algorithm: MEGOLM_ALGORITHM, [RING_HINT_KEY]: {call_id: 'call', action: 'start'}};
    socketServer.pushUpdate(buildRoomUpdate([buildEvent(EventType.Encrypted, content, {origin_server_ts: Date.now()})]));

    await pressControl('Answer');

    expect(await screen.findByTestId('calls.screen')).toBeOnTheScreen();
});

it.each([
    {languageName: 'Deutsch', closeLabel: 'Schließen', expected: '2 Mitglieder'},
    {languageName: 'Français', closeLabel: 'Fermer', expected: '2 membres'},
])('renders a screen in $languageName once Settings has chosen it', async ({languageName, closeLabel, expected}) => {
    await renderAsAdministrator();
    await pressControl('Settings', 'tab');
    await pressControl('Language, English');
    await pressControl(languageName, 'radio');
    await pressControl(closeLabel);

    await openLink(MAIN_STACK_PATHS.Room);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
});
