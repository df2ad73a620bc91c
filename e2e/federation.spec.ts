import {expectNoAxeViolations} from './support/accessibility';
import {test} from './support/federation';
import {expect, PHONE_VIEWPORT} from './support/fixtures';
import {getMemberRow, getVisibleText, openDetailsRow, submitInvite} from './support/room_details';

import type {Locator} from '@playwright/test';

const REFUSAL = 'This organisation does not allow contact with that server';

function getExternalTag(container: Locator): Locator {
    return container.getByText('External', {exact: true});
}

test('a supplier is invited and tagged, and an unlisted server is refused', async ({borrowDevice, openApp, partner}) => {
    const [ada, supplier, ben] = await Promise.all([
        borrowDevice('Ada Lindqvist'),
        partner.createAccount('Ben Okafor'),
        openApp({baseURL: partner.url, viewport: PHONE_VIEWPORT}),
    ]);
    await ben.signIn(supplier);

    await test.step('a join and an invite outside the allow-list are refused', async () => {
        await ada.selectPlusMenuItem('Join by address');
        await ada.getField('Room address or link').fill('#tender:unlisted.test');
        await ada.getButton('Join room').click();
        await expect(ada.page.getByTestId('join_room.screen').getByText(REFUSAL)).toBeVisible();
        await expectNoAxeViolations(ada.page);

        await ada.selectPlusMenuItem('New room');
        await ada.getField('Search people').fill('@eve:unlisted.test');
        await expect(ada.page.getByTestId('new_room.screen').getByText(REFUSAL)).toBeVisible();
    });

    await test.step('the supplier joins and both read the encrypted messages', async () => {
        await ada.getField('Room name').fill('Tender');
        await ada.getField('Search people').fill(supplier.userId);
        await ada.page.getByRole('checkbox', {name: 'Ben Okafor External'}).click();
        await ada.getButton('Create room').click();
        await ben.acceptInvite('Tender');
        await ada.sendMessage('Is the quote ready?');
        await expect(ben.getMessage('Is the quote ready?')).toBeVisible();
        await ben.sendMessage('On Friday');
        await expect(getExternalTag(ada.getMessage('On Friday'))).toBeVisible();
    });

    await expect(getExternalTag(ada.getRoomRow('Tender'))).toBeVisible();
    await expect(getExternalTag(ada.getHeading('Tender').locator('..'))).toBeVisible();
    await expect(getExternalTag(ada.getMessage('Is the quote ready?'))).toBeHidden();
    await expectNoAxeViolations(ada.page);

    await test.step('Room details invites by user ID and shows refusals', async () => {
        const colleague = await partner.createAccount('Cleo Marsh');
        await openDetailsRow(ada, 'Invite people');
        await ada.getField('Search people').fill('@eve:unlisted.test');
        await expect(getVisibleText(ada, REFUSAL)).toBeVisible();
        await submitInvite(ada, colleague.userId);
        await ada.page.getByRole('button', {name: 'Members, 2 members, 1 invited'}).click();
        await expect(getExternalTag(getMemberRow(ada, colleague.userId))).toBeVisible();
    });
});
