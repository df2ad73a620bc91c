import type {AppPage} from './app_page';
import type {SignedInApp} from './fixtures';
import type {Homeserver} from './homeserver';

/** Makes the account an administrator and opens the console from Settings. */
export async function openAdminConsole(server: Homeserver, app: SignedInApp): Promise<void> {
    await server.admin.put(`/admin/users/${app.account.userId}/admin`, {admin: true});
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
