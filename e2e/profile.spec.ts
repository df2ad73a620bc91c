import {LANGUAGE_EVENT_TYPE} from '@chancery/protocol/languages';
import {V3} from '@test/server/http_client';

import {expect, test} from './support/fixtures';

test('Settings changes the profile name', async ({borrowDevice}) => {
    const app = await borrowDevice('Alice Archer');
    await app.page.getByRole('tab', {name: 'Settings'}).click();

    await app.getButton('Change name').click();
    await app.getField('Name').fill(' Alice Baker ');
    await app.getButton('Save').click();

    await expect(app.page.getByTestId('settings.general').getByText('Alice Baker')).toBeVisible();
    expect(await app.account.get(`${V3}/profile/${app.account.userId}`)).toMatchObject({displayname: 'Alice Baker'});
});

test("the app starts in the browser's language", async ({openApp}) => {
    const app = await openApp({locale: 'fr-BE'});

    await expect(app.getButton('Continuer')).toBeVisible();
    await expect(app.page.locator('html')).toHaveAttribute('lang', 'fr');
});

test('Settings changes the language', async ({signInNewUser}) => {
    const app = await signInNewUser('Alice Archer');
    await app.page.getByRole('tab', {name: 'Settings'}).click();
    await app.getButton('Language, English').click();

    await test.step('the choice applies at once', async () => {
        await app.page.getByRole('radio', {name: 'Deutsch'}).click();
        await expect(app.getHeading('Sprache')).toBeVisible();
    });

    await test.step('the server learns the language for mail', async () => {
        const path = `${V3}/user/${app.account.userId}/account_data/${LANGUAGE_EVENT_TYPE}`;
        await expect.poll(async () => (await app.account.request('GET', path)).body).toEqual({language: 'de'});
    });

    await test.step('the choice survives a reload', async () => {
        await app.page.reload();
        await expect(app.getButton('Sprache, Deutsch')).toBeVisible();
    });
});
