import {screen, waitFor} from '@testing-library/react-native';

import {IS_ADMIN_FIELD} from '@chancery/protocol/account_api';
import {AdminErrcode} from '@chancery/protocol/admin_api';
import {fillField, pressControl, renderSignedInApp} from '@test/components/render_app';

const USER = {userId: '@ben:example.test', displayName: 'Ben', avatarUrl: null, email: 'ben@example.test', isAdmin: true, status: 'active'};
const USER_PATH = `/admin/users/${encodeURIComponent(USER.userId)}`;
const HISTORY_WARNING = /no recovery key, so they will lose/;

function refuseWith(status: number, errcode: string) {
    return () => Response.json({errcode}, {status});
}

async function openConsole({hasRecoveryKey = true} = {}) {
    const fileExporter = {saveFile: jest.fn()};
    const {routes} = await renderSignedInApp([], {dependencies: {fileExporter}});
    routes.set('/whoami', () => ({[IS_ADMIN_FIELD]: true}));
    routes.set('/admin/users', () => ({items: [USER]}));
    routes.set(USER_PATH, () => ({...USER, createdTs: 0, signInMethod: 'password', canResetLogin: true, hasRecoveryKey, devices: []}));
    await pressControl('Settings', 'tab');
    await pressControl('Admin console');
    await screen.findByText(USER.userId);
    return {routes, fileExporter};
}

it('hides the console and its entry after a 403', async () => {
    const {routes} = await openConsole();
    routes.set('/admin/rooms', refuseWith(403, 'M_FORBIDDEN'));
    await pressControl('Rooms', 'tab');

    expect(await screen.findByText('For administrators only')).toBeOnTheScreen();
    expect(screen.queryByText('Admin console', {includeHiddenElements: true})).toBeNull();
});

it.each([[false, 1], [true, 0]])('with hasRecoveryKey %s, shows %i warnings before a reset', async (hasRecoveryKey, warningCount) => {
    await openConsole({hasRecoveryKey});
    await pressControl(/Ben/);
    await pressControl('Reset login');
    await screen.findByText('Reset the login of Ben?');

    expect(screen.queryAllByText(HISTORY_WARNING)).toHaveLength(warningCount);
});

it('explains why the last administrator stays', async () => {
    const {routes} = await openConsole();
    routes.set(`${USER_PATH}/admin`, refuseWith(400, AdminErrcode.LastAdministrator));
    await pressControl(/Ben/);
    await pressControl('Remove as administrator');
    await pressControl('Remove');

    expect(await screen.findByText(/This is the last administrator/)).toBeOnTheScreen();
});

it('keeps the form when the username is taken', async () => {
    const {routes} = await openConsole();
    routes.set('/admin/sign-in-methods', () => ({code: true, password: true}));
    routes.set('/admin/users', (body) => (body ? refuseWith(400, 'M_USER_IN_USE')() : {items: [USER]}));
    await pressControl('New user');
    await fillField('Full name', 'Ben Baker');
    await fillField('Username', 'ben');
    await fillField('E-mail address', 'baker@example.test');
    await pressControl('Create user');

    expect(await screen.findByText(/That username is taken/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ben Baker');
});

it('names an invalid server name', async () => {
    const {routes} = await openConsole();
    routes.set('/admin/policy', () => ({federationAllow: [], guestAccess: false}));
    routes.set('/partners', () => ({partners: []}));
    await pressControl('Policy', 'tab');
    await fillField('Server names', 'partner.test, *.test');
    await pressControl('Add to allow-list');

    expect(await screen.findByText(/“\*\.test” isn't a server name/)).toBeOnTheScreen();
});

it("explains a partner's last error without the server's text", async () => {
    const {routes} = await openConsole();
    const status = {serverName: 'partner.test', lastContactTs: null, lastErrorTs: 1, lastError: 'ENOTFOUND', lastErrorKind: 'unknown_host'};
    routes.set('/admin/policy', () => ({federationAllow: [status.serverName], guestAccess: false}));
    routes.set('/partners', () => ({partners: [status]}));
    await pressControl('Policy', 'tab');

    expect(await screen.findByText(/: No server has this name. Check its spelling.$/)).toBeOnTheScreen();
});

it('names the role of a power level in the audit log', async () => {
    const {routes} = await openConsole();
    const subjects = {actorId: null, userId: USER.userId, roomId: null, roomName: null};
    routes.set('/admin/audit', () => ({items: [{id: 1, ts: 0, source: 'scim', action: 'power_level_changed', detail: '50', ...subjects}]}));
    await pressControl('Audit', 'tab');

    expect(await screen.findByText('New role: Moderator (level 50)')).toBeOnTheScreen();
});

it('passes the audit export to the file exporter', async () => {
    const {routes, fileExporter} = await openConsole();
    routes.set('/admin/audit', () => ({items: []}));
    routes.set('/admin/audit/export', () => new Response('time\r\n'));
    await pressControl('Audit', 'tab');
    await pressControl('Export CSV');

    const expectedFile = expect.objectContaining({name: expect.stringMatching(/\.csv$/), mimeType: 'text/csv'});
    await waitFor(() => expect(fileExporter.saveFile).toHaveBeenCalledWith(expectedFile));
});
