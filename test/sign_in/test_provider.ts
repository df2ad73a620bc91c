import {randomUUID} from 'node:crypto';

import {findFreePort} from '@test/server/ports';

import {startIdentityProvider} from '../../dev/server/identity_provider.ts';

import type {ProviderUser} from '../../dev/server/identity_provider.ts';
import type {CookieBrowser, Visit} from './cookie_browser';

export type TestProvider = Awaited<ReturnType<typeof startTestProvider>>;

/** Starts a real OpenID Connect provider. `environment` holds the settings of a homeserver that uses it, including its port. */
export async function startTestProvider({id = 'staff', name = 'Staff account', homeserverPort = ''} = {}) {
    const users: ProviderUser[] = [];
    const port = homeserverPort || String(await findFreePort());
    const provider = await startIdentityProvider({id, name, users, port: await findFreePort(), homeserverUrl: `http://127.0.0.1:${port}`});

    return {
        ...provider,
        environment: {...provider.environment, PORT: port, CHANCERY_PROVIDERS: id},
        addUser(fields: Partial<ProviderUser> = {}): ProviderUser {
            const claims = {groups: ['staff'], ...fields.claims};
            const user = {subject: randomUUID(), username: `user${users.length}`, password: randomUUID(), ...fields, claims};
            users.push(user);
            return user;
        },
    };
}

/** Opens `url`, which leads to the provider, and submits its login form. */
export async function authenticateAtProvider(browser: CookieBrowser, url: string, {username, password}: ProviderUser): Promise<Visit> {
    return browser.visit((await browser.visit(url)).url, {username, password});
}
