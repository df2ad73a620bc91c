import {readFile} from 'node:fs/promises';

import {createRoom, getState} from '@test/rooms/room_requests';
import {V3} from '@test/server/http_client';

import {openAdminConsole, openAdminRow, selectAdminTab, test} from './support/administration';
import {expect, PHONE_VIEWPORT} from './support/fixtures';
import {confirmDialog} from './support/room_details';

test('a deactivated user loses access and their device returns to Server select', {tag: '@check-11'}, async ({admin, signInNewUser}) => {
    const leaver = await signInNewUser('Leo Leaver');
    await admin.page.setViewportSize(PHONE_VIEWPORT);
    await leaver.createPrivateRoom('Payroll');
    await openAdminConsole(admin);
    await openAdminRow(admin, leaver.account.username);

    await admin.getButton('Deactivate account').click();
    await expect(admin.page.getByRole('dialog')).toContainText('They lose access at once');
    await confirmDialog(admin, 'Deactivate');

    expect(await leaver.account.request('GET', `${V3}/account/whoami`)).toMatchObject({status: 401});
    await expect(leaver.getField('Server name or user ID')).toBeVisible();
    await expect(admin.getButton('Reactivate account')).toBeVisible();

    await leaver.page.reload();
    await leaver.getButton('Continue').click();
    await leaver.submitPassword(leaver.account);
    await expect(leaver.page.getByText('This account has been deactivated. Contact your administrator.')).toBeVisible();
});

test('an administrator manages a user, a room and the policy, and exports the audit record', async ({admin, server}) => {
    const {page} = admin;
    const password = crypto.randomUUID();
    await openAdminConsole(admin);

    await test.step('creates a user', async () => {
        await admin.getButton('New user').click();
        await admin.getField('Full name').fill('Nina Novak');
        await admin.getField('Username').fill('Nina');
        await page.getByRole('radio', {name: /^Password/}).click();
        await admin.getField('First password').fill(password);
        await admin.getButton('Create user').click();
        await confirmDialog(admin, 'Close');
        await expect(admin.getHeading('Nina Novak')).toBeVisible();
        await admin.getButton('Back').click();
        await page.getByRole('searchbox').fill('nina');
        await expect(page.getByRole('button', {name: '@nina:localhost'})).toBeVisible();
    });

    await test.step('assigns a role and shuts the room down', async () => {
        const nina = await server.logIn('nina', password);
        const roomId = await createRoom(server.admin, [nina], {name: '=Tenders'});
        await selectAdminTab(admin, 'Rooms');
        await openAdminRow(admin, 'tenders');
        await page.getByRole('button', {name: /^Members/}).click();
        await admin.getButton('Manage Nina Novak').click();
        await page.getByRole('menuitem', {name: 'Make moderator'}).click();
        await confirmDialog(admin, 'Change role');
        expect(await getState(nina, roomId, 'm.room.power_levels')).toMatchObject({users: {[nina.userId]: 50}});

        await admin.getButton('Back').click();
        await admin.getButton('Shut down room').click();
        await confirmDialog(admin, 'Shut down');
        expect(await nina.get(`${V3}/joined_rooms`)).toEqual({joined_rooms: []});
        await admin.getButton('Back').click();
    });

    await test.step('pastes partners into the allow-list', async () => {
        await server.admin.put('/admin/policy', {federationAllow: []});
        await selectAdminTab(admin, 'Policy');
        await admin.getField('Server names').fill('https://Partner.invalid/,\nsupplier.invalid');
        await admin.getButton('Add to allow-list').click();
        await admin.getButton('Remove supplier.invalid').click();
        await confirmDialog(admin, 'Remove');
        expect(await server.admin.get('/admin/policy')).toMatchObject({federationAllow: ['partner.invalid']});
    });

    await test.step('exports the matching audit entries', async () => {
        await selectAdminTab(admin, 'Audit');
        await admin.getField('Search audit').fill('shut down');
        await expect(page.getByTestId('admin.audit.entry')).toHaveText([/Room shut down=Tenders/]);
        const [download] = await Promise.all([page.waitForEvent('download'), admin.getButton('Export CSV').click()]);
        expect((await readFile(await download.path(), 'utf8')).trim().split('\r\n')).
            toEqual([expect.stringContaining('"room_name"'), expect.stringContaining('"\'=Tenders"')]);
    });
});
