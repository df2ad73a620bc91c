import {randomUUID} from 'node:crypto';

import {startMailbox, type Mailbox} from '@test/sign_in/mailbox';
import {startTestProvider, type TestProvider} from '@test/sign_in/test_provider';

import {expect, test as base} from './fixtures';

import type {AppPage} from './app_page';

export const SCIM_TOKEN = randomUUID();

/** Runs the server with an OpenID Connect provider, which admits the group `staff`, and an SMTP server. */
export const test = base.extend<object, {provider: TestProvider; mailbox: Mailbox}>({
    provider: [async ({browserName: _browserName}, use) => {
        const provider = await startTestProvider();
        await use(provider);
        await provider.stop();
    }, {scope: 'worker'}],

    mailbox: [async ({browserName: _browserName}, use) => {
        const mailbox = await startMailbox();
        await use(mailbox);
        await mailbox.stop();
    }, {scope: 'worker'}],

    serverEnvironment: [async ({provider, mailbox}, use) => {
        await use({
            ...provider.environment,
            ...mailbox.environment,
            CHANCERY_PROVIDER_STAFF_ALLOWED_GROUPS: 'staff',
            CHANCERY_PROVIDER_STAFF_SCIM_TOKEN: SCIM_TOKEN,
        });
    }, {scope: 'worker'}],
});

/** Starts on Server select, and resolves on the provider's login page. */
export async function openProviderPage(app: AppPage): Promise<void> {
    await app.getButton('Continue').click();
    await app.getButton('Continue with Staff account').click();
    await expect(app.getHeading('Staff account')).toBeVisible();
}
