import {RING_HINT_KEY} from '@chancery/protocol/ring_hint';
import {HOME_TAB_PATHS, MAIN_STACK_PATHS} from '@screens/navigation/screen_paths';
import {sendEvent} from '@test/rooms/plaintext_requests';
import {ENCRYPTED} from '@test/rooms/room_requests';

import {chooseFiles, getAttachment} from '../support/files';
import {expect, type SignedInApp} from '../support/fixtures';

import {createSampleRooms, ROOM_NAME, type SampleRooms} from './sample_rooms';

import type {AppPage} from '../support/app_page';
import type {Account, Homeserver} from '../support/homeserver';

/** Called once for each screen and overlay, after it has loaded. */
type Inspect = (name: string) => Promise<void>;
type OpenOverlay = (app: AppPage) => Promise<void>;

function pressButton(name: string): OpenOverlay {
    return ({page}) => page.getByRole('button', {name}).press('Enter');
}

function openMessageMenu(app: AppPage): Promise<void> {
    return app.getMessage('Agreed').getByRole('button', {name: 'Message options'}).press('Enter');
}

function selectMessageAction(name: string): OpenOverlay {
    return async (app) => {
        await openMessageMenu(app);
        await app.page.getByRole('menuitem', {name, exact: true}).press('Enter');
    };
}

const OVERLAYS_BY_SCREEN: Record<string, Record<string, OpenOverlay>> = {
    Chats: {
        'plus menu': pressButton('New conversation'),
        'room menu': pressButton(`Options for ${ROOM_NAME}`),
        'quick switcher': ({page}) => page.keyboard.press('Control+k'),
    },
    Settings: {
        permission: pressButton('Turn on'),
        name: pressButton('Change name'),
        language: pressButton('Language'),
        'sign-out': pressButton('Sign out'),
    },
    Room: {
        'message menu': openMessageMenu,
        'emoji picker': selectMessageAction('React'),
        reactions: selectMessageAction('Who reacted'),
        readers: pressButton('Read by'),
        'attach menu': pressButton('Attach'),
        'send dialog': (app) => chooseFiles(app, {name: 'Minutes.txt', mimeType: 'text/plain', buffer: Buffer.from('Minutes')}),
        'file preview': (app) => getAttachment(app, 'version.pdf').click(),
        'picture preview': (app) => getAttachment(app, 'site.png').click(),
    },
    RoomDetails: {leave: pressButton('Leave room')},
    RoomMember: {ignore: pressButton('Ignore')},
    AdminUser: {deactivation: pressButton('Deactivate account')},
};

export async function waitUntilLoaded({page}: AppPage): Promise<void> {
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    await expect(page.locator('[role=progressbar]:visible')).toHaveCount(0);
}

async function visitSignIn(app: AppPage, account: Account, inspect: Inspect): Promise<void> {
    await expect(app.getButton('Continue')).toBeVisible();
    await inspect('ServerSelect');
    await app.getButton('Continue').click();
    await app.getButton('Sign in with a QR code').click();
    await app.getButton('Show a QR code').click();
    await expect(app.page.getByRole('img', {name: 'QR code'})).toBeVisible();
    await inspect('SignIn, QR code');
    await app.getButton('Back').click();
    await app.getButton('Sign in with an e-mailed code').click();
    await inspect('SignIn, mailed code');
    await app.getButton('Back to sign-in').click();
    await app.getButton('Sign in').click();
    await expect(app.page.getByText('Enter your password.')).toBeVisible();
    await inspect('SignIn');
    await app.submitPassword(account);
    await app.getButton('Set up recovery key').click();
    await app.getButton('Create recovery key').click();
    await expect(app.getButton('Finish')).toBeVisible();
    await inspect('SetUpRecoveryKey, key');
    await app.getButton('Back').click();
    await app.skipVerification();
    await expect(app.getHeading('No conversations yet')).toBeVisible();
    await inspect('Chats, empty');
}

async function visitOverlays(app: AppPage, screenName: string, inspect: Inspect): Promise<void> {
    const dialog = app.page.getByRole('dialog');
    for (const [name, openOverlay] of Object.entries(OVERLAYS_BY_SCREEN[screenName] ?? {})) {
        await openOverlay(app);

        // A trial action waits until a sheet has stopped moving.
        await dialog.locator(':focus').hover({trial: true});
        await inspect(`${screenName}, ${name}`);
        await app.page.keyboard.press('Escape');
        await expect(dialog).toBeHidden();
    }
}

async function visitPaths(app: AppPage, {roomId, knockRoomId, invitedRoomId, member}: SampleRooms, inspect: Inspect): Promise<void> {
    const {Call: _callPath, ...paths} = {
        ...HOME_TAB_PATHS,
        ...MAIN_STACK_PATHS,
        RoomRequests: MAIN_STACK_PATHS.RoomRequests.replace(':roomId', knockRoomId),
        'Room, invite': `rooms/${invitedRoomId}`,
        Admin: 'admin/users',
        'Admin, rooms': 'admin/rooms',
        'Admin, policy': 'admin/policy',
        'Admin, audit': 'admin/audit',
    };
    for (const [name, path] of Object.entries(paths)) {
        await app.openPath(path.replace(':roomId', roomId).replace(':userId', member.userId));
        await inspect(name);
        await visitOverlays(app, name, inspect);
    }
}

async function visitSearchResults(app: AppPage, inspect: Inspect): Promise<void> {
    await app.openPath(MAIN_STACK_PATHS.Search);
    await app.page.getByRole('searchbox', {name: 'Search messages'}).fill('sign');
    await expect(app.page.getByTestId('search.hit')).toBeVisible();
    await inspect('Search, results');
    await app.openPath(MAIN_STACK_PATHS.NewDirectMessage);
    await app.getField('Search people').fill('Feather');
    await expect(app.page.getByTestId('new_direct_message.screen').getByText('Maximiliane').first()).toBeVisible();
    await inspect('NewDirectMessage, results');
}

async function visitCall(app: AppPage, {knockRoomId, member}: SampleRooms, inspect: Inspect): Promise<void> {
    const sendRingHint = (action: string) => sendEvent(member, knockRoomId, ENCRYPTED, {[RING_HINT_KEY]: {call_id: 'call', action}});
    await app.openPath(`rooms/${knockRoomId}`);
    await sendRingHint('start');
    await expect(app.getButton('Answer')).toBeVisible();
    await inspect('Call, ring');
    await sendRingHint('stop');
    await expect(app.getButton('Answer')).toBeHidden();
    await app.getButton('Voice call').click();
    await expect(app.page.getByTestId('calls.tile')).toBeVisible();
    await inspect('Call');
    await app.getButton('Back').click();
    await app.composer.pressSequentially('@');
    await expect(app.page.getByRole('listbox')).toBeVisible();
    await inspect('Room, mention suggestions');
    await app.setOffline(true);
    await app.queueMessage('See you there');
    await inspect('Room, offline during a call');
}

async function visitVoiceRecording(app: AppPage, {roomId}: SampleRooms, inspect: Inspect): Promise<void> {
    await app.openPath(`rooms/${roomId}`);
    await app.getButton('Record voice message').click();
    await expect(app.page.getByRole('timer', {name: /[1-9]/})).toBeVisible();
    await inspect('Room, recording');
    await app.page.keyboard.press('Enter');
    await expect(app.getButton('Send voice message')).toBeVisible();
    await inspect('Room, voice draft');
}

/** Starts on Server select, and verifies `app` as a second device of the account of `firstDevice`. */
export async function visitVerification(app: AppPage, firstDevice: SignedInApp, inspect: Inspect): Promise<void> {
    const showCodeButton = app.page.getByRole('button', {name: 'Show a QR code'});
    await app.getButton('Continue').click();
    await app.submitPassword(firstDevice.account);
    await expect(showCodeButton).toBeVisible();
    await inspect('VerifyDevice, choices');
    await showCodeButton.click();
    await firstDevice.getButton('Continue').click();
    await app.getButton('Compare emoji').click({trial: true});
    await inspect('VerifyDevice, QR code');
    await app.getButton('Compare emoji').click();
    await app.getButton('They match').click({trial: true});
    await inspect('VerifyDevice, emoji');
    await app.getButton("They don't match").press('Enter');
    for (const {page} of [app, firstDevice]) {
        await page.getByRole('dialog', {name: 'Verification failed'}).getByText('Close', {exact: true}).click();
    }
    await app.skipVerification();
    await inspect('Chats, unverified');
}

/** Starts on Server select, signs in as a new administrator, and opens every screen and each kind of overlay. */
export async function visitEveryScreen(app: AppPage, server: Homeserver, inspectLoadedScreen: Inspect): Promise<void> {
    const inspect = async (name: string) => {
        await waitUntilLoaded(app);
        await inspectLoadedScreen(name);
    };
    const account = await server.createAccount('Alexandra Wolkenstein-Rodenegg');
    await server.admin.put(`/admin/users/${account.userId}/admin`, {admin: true});
    await server.admin.put('/admin/policy', {guestAccess: true, federationAllow: ['partner.invalid']});
    await visitSignIn(app, account, inspect);

    const rooms = await createSampleRooms(server, account);
    await expect(app.getRoomRow(ROOM_NAME)).toContainText('Please sign');
    await visitPaths(app, rooms, inspect);
    await visitSearchResults(app, inspect);
    await visitVoiceRecording(app, rooms, inspect);
    await visitCall(app, rooms, inspect);
}
