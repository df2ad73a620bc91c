import {createURL, getInitialURL} from 'expo-linking';
import {openAuthSessionAsync} from 'expo-web-browser';

import {secureStore} from './secure_store';

import type {AuthBrowser} from '@typings/platform/auth_browser';

function getReturnUrl(): string {
    return createURL('sign-in');
}

async function openAuthSession(url: string): Promise<string | undefined> {
    const result = await openAuthSessionAsync(url, getReturnUrl());
    return result.type === 'success' ? result.url : undefined;
}

export const authBrowser: AuthBrowser = {
    attemptStore: secureStore,
    getReturnUrl,
    openSignIn: openAuthSession,
    takeLaunchUrl: async () => await getInitialURL() ?? undefined,
    async openConfirmation(url) {
        // The system browser covers the app until a redirect closes it.
        const confirmationUrl = new URL(url);
        confirmationUrl.searchParams.set('redirectUrl', getReturnUrl());
        await openAuthSession(confirmationUrl.href);
    },
};
