import {V3} from '@test/server/http_client';

import {expect, test} from './support/fixtures';

test('Settings changes the profile name', async ({signInNewUser}) => {
    const app = await signInNewUser('Alice Archer');
    await app.page.getByRole('tab', {name: 'Settings'}).click();

    await app.getButton('Change name').click();
    await app.getField('Name').fill(' Alice Baker ');
    await app.getButton('Save').click();

    await expect(app.page.getByTestId('settings.screen').getByText('Alice Baker')).toBeVisible();
    expect(await app.account.get(`${V3}/profile/${app.account.userId}`)).toMatchObject({displayname: 'Alice Baker'});
});
