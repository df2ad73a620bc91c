import {expect, test} from 'vitest';

import {refreshCanChangePassword} from '@actions/remote/password';
import {refreshOwnProfile} from '@actions/remote/users';
import {refreshAdminFlag} from '@admin/actions/admin_flag';
import {fetchAuditEntries} from '@admin/actions/audit';
import {IS_ADMIN_FIELD} from '@chancery/protocol/account_api';
import {readAccountDetails} from '@database/account_details';
import {startScriptedApp} from '@test/app/scripted_app';
import {OWN_USER_ID} from '@test/app/sync_fixtures';

const AVATAR_URL = 'mxc://example.test/avatar';

async function startAsAdministrator() {
    const {app, routes} = await startScriptedApp();
    routes.set('/whoami', () => ({[IS_ADMIN_FIELD]: true}));
    await refreshAdminFlag(app.session);
    return {app, routes, readStoredDetails: () => app.session.database.read(readAccountDetails)};
}

test('an offline start has the last known profile, admin flag and password capability', async () => {
    const {app, routes, readStoredDetails} = await startAsAdministrator();
    routes.set(`/profile/${encodeURIComponent(OWN_USER_ID)}`, () => ({displayname: 'Ada', avatar_url: AVATAR_URL}));
    routes.set('/capabilities', () => ({capabilities: {'m.change_password': {enabled: true}}}));
    await refreshOwnProfile(app.session);
    await refreshCanChangePassword(app.session);
    await expect.poll(readStoredDetails).toHaveProperty('canChangePassword');

    routes.clear();
    await app.restart();

    expect(app.session.store.getState()).
        toMatchObject({profile: {displayName: 'Ada', avatarUrl: AVATAR_URL}, isAdmin: true, canChangePassword: true});
});

test('a 403 clears the stored admin flag', async () => {
    const {app, routes, readStoredDetails} = await startAsAdministrator();
    routes.set('/admin/audit', () => Response.json({errcode: 'M_FORBIDDEN'}, {status: 403}));

    await fetchAuditEntries(app.session, {search: ''});

    await expect.poll(readStoredDetails).toEqual({isAdmin: false});
});
