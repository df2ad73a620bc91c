import {TestScimClient} from '@test/organisation/scim_client';
import {createRoom} from '@test/rooms/room_requests';

import {expectNoAxeViolations} from './support/accessibility';
import {test} from './support/administration';
import {expect, PHONE_VIEWPORT} from './support/fixtures';
import {confirmDialog, getRow} from './support/room_details';
import {SCIM_TOKEN} from './support/services';

test('a linked group invites a provisioned person, and disabling them ends their access', async ({admin, openApp, provider, server}) => {
    const scim = new TestScimClient(server.url, SCIM_TOKEN);
    const person = provider.addUser();
    const resource = await scim.createUser({externalId: person.subject});
    await scim.createGroup([resource], 'Legal');
    const roomId = await createRoom(await server.createAccount('Alice Archer'), [], {name: 'Contracts'});
    const employee = await openApp();
    await employee.openProviderPage();
    await employee.submitPassword(person);
    await employee.skipVerification();

    await admin.page.setViewportSize(PHONE_VIEWPORT);
    await admin.openPath(`admin/rooms/${encodeURIComponent(roomId)}`);
    await getRow(admin, 'Legal').click();
    await confirmDialog(admin, 'Link group');
    await expect(getRow(admin, 'Legal')).toContainText('Linked');
    await expectNoAxeViolations(admin.page);
    await employee.acceptInvite('Contracts');

    await scim.patch(resource.path, {op: 'Replace', path: 'active', value: 'False'});

    await expect(employee.page.getByText('Your account has been locked.')).toBeVisible();
});
