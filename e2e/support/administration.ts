import {test as base, type SignedInApp} from './fixtures';

import type {AppPage} from './app_page';

/** `admin` is a borrowed device whose account is an administrator for the duration of the test. */
export const test = base.extend<{admin: SignedInApp}>({
    async admin({borrowDevice, server}, use) {
        const app = await borrowDevice('Ada Admin');
        const path = `/admin/users/${app.account.userId}/admin`;
        await server.admin.put(path, {admin: true});
        await use(app);
        await server.admin.put(path, {admin: false});
    },
});

export async function openAdminConsole(app: AppPage): Promise<void> {
    await app.page.getByRole('tab', {name: 'Settings'}).click();
    await app.getButton('Admin console').click();
}

export async function selectAdminTab({page}: AppPage, name: string): Promise<void> {
    await page.getByRole('tab', {name}).click();
}

export async function openAdminRow({page}: AppPage, searchText: string): Promise<void> {
    await page.getByRole('searchbox').fill(searchText);
    await page.getByTestId('admin.screen').getByRole('button', {name: searchText}).click();
}
