import {expect, type Locator, type Page} from '@playwright/test';

import type {Account} from './homeserver';

/** FlashList recycles rows, so their DOM order can differ from their order on screen. */
function readTextsFromTop(locator: Locator): Promise<string[]> {
    return locator.evaluateAll((elements) => elements.
        sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top).
        map((element) => element.textContent));
}

/** The app in one browser tab. */
export class AppPage {
    readonly page: Page;

    constructor(page: Page) {
        this.page = page;
    }

    get composer(): Locator {
        return this.page.getByRole('textbox', {name: 'Message', exact: true});
    }

    get offlineBanner(): Locator {
        return this.page.getByRole('status').getByText('Offline', {exact: true});
    }

    get roomId(): string {
        return decodeURIComponent(new URL(this.page.url()).pathname.split('/')[3]);
    }

    getButton(name: string): Locator {
        return this.page.getByRole('button', {name, exact: true});
    }

    getField(label: string): Locator {
        return this.page.getByLabel(label, {exact: true});
    }

    getHeading(name: string): Locator {
        return this.page.getByRole('heading', {name, exact: true});
    }

    getRoomRow(name: string): Locator {
        return this.page.getByTestId('room_list.row').filter({has: this.page.getByText(name, {exact: true})});
    }

    getMessage(text: string): Locator {
        return this.page.getByTestId('room.message').filter({has: this.page.getByText(text, {exact: true})});
    }

    getSendState(text: string, state: 'Queued' | 'Sending' | 'Sent' | 'Failed'): Locator {
        return this.getMessage(text).getByRole('img', {name: state, exact: true});
    }

    readRoomNames(): Promise<string[]> {
        return readTextsFromTop(this.page.getByTestId('room_list.row.name'));
    }

    readMessages(): Promise<string[]> {
        return readTextsFromTop(this.page.getByTestId('room.message.body'));
    }

    async submitPassword({username, password}: Pick<Account, 'username' | 'password'>): Promise<void> {
        await this.getField('Username').fill(username);
        await this.getField('Password').fill(password);
        await this.getButton('Sign in').click();
    }

    /** Starts on Server select, and resolves on the identity provider's login page. */
    async openProviderPage(): Promise<void> {
        await this.getButton('Continue').click();
        await this.getButton('Continue with Staff account').click();
        await expect(this.getHeading('Staff account')).toBeVisible();
    }

    /** Leaves the Verify device screen, which follows the sign-in of every new device. */
    async skipVerification(): Promise<void> {
        await this.getButton('Skip').click();
        await expect(this.getHeading('Verify this device')).toBeHidden();
    }

    /** Starts on Server select, and resolves once the room list has loaded. */
    async signIn(account: Account): Promise<void> {
        await this.getButton('Continue').click();
        await this.submitPassword(account);
        await this.skipVerification();
        await expect(this.getHeading('No conversations yet').or(this.page.getByTestId('room_list.rows'))).toBeVisible();
    }

    async signOut(): Promise<void> {
        await this.page.getByRole('tab', {name: 'Settings'}).click();
        await this.getButton('Sign out').click();
        await this.page.getByRole('dialog').getByRole('button', {name: 'Sign out'}).click();
        await expect(this.getField('Server name or user ID')).toBeVisible();
    }

    /** Navigates as the browser's Forward button does, which is much quicker than loading the page. */
    async openPath(path: string): Promise<void> {
        await this.page.evaluate((url) => {
            history.pushState(null, '', url);
            dispatchEvent(new PopStateEvent('popstate'));
        }, `/app/${path}`);
    }

    async selectPlusMenuItem(name: string): Promise<void> {
        await this.getButton('New conversation').click();
        await this.page.getByRole('menuitem', {name}).click();
    }

    async startDirectChat({username}: Account): Promise<void> {
        await this.selectPlusMenuItem('New DM');
        await this.getField('Search people').fill(username);
        await this.page.getByRole('button', {name: username}).click();
        await expect(this.composer).toBeVisible();
    }

    async createPrivateRoom(name: string, invitees: Account[] = []): Promise<void> {
        await this.selectPlusMenuItem('New room');
        await this.getField('Room name').fill(name);
        for (const {username} of invitees) {
            await this.getField('Search people').fill(username);
            await this.page.getByRole('checkbox', {name: username}).click();
        }
        await this.getButton('Create room').click();
        await expect(this.composer).toBeVisible();
    }

    async acceptInvite(roomName: string): Promise<void> {
        await this.getRoomRow(roomName).getByRole('button', {name: 'Accept'}).click();
        await expect(this.getHeading(roomName)).toBeVisible();
    }

    async openRoom(name: string): Promise<void> {
        await this.getRoomRow(name).getByRole('button').first().click();
        await expect(this.getHeading(name)).toBeVisible();
    }

    /** Resolves once the message is in the timeline, in any send state. */
    async queueMessage(text: string): Promise<void> {
        await this.composer.fill(text);
        await this.composer.press('Enter');
        await expect(this.getMessage(text)).toBeVisible();
    }

    async sendMessage(text: string): Promise<void> {
        await this.queueMessage(text);
        await expect(this.getSendState(text, 'Sent')).toBeVisible();
    }

    async setOffline(isOffline: boolean): Promise<void> {
        await this.page.context().setOffline(isOffline);
        await expect(this.offlineBanner).toBeVisible({visible: isOffline});
    }
}
