import {createMemoryStore} from './key_value_store';

import type {AuthBrowser} from '@typings/platform/auth_browser';

/** A phone's system browser. `browse` plays the person: it resolves to the URL that the browser returns to, or to undefined to cancel. */
export class FakeAuthBrowser implements AuthBrowser {
    readonly attemptStore = createMemoryStore();
    browse: (url: string) => Promise<string | undefined> = async () => undefined;
    launchUrl?: string;

    getReturnUrl(): string {
        return 'chancery://sign-in';
    }

    openSignIn(url: string): Promise<string | undefined> {
        return this.browse(url);
    }

    async takeLaunchUrl(): Promise<string | undefined> {
        return this.launchUrl;
    }

    async openConfirmation(url: string): Promise<void> {
        await this.browse(url);
    }
}
