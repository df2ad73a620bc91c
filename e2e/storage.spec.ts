import {AppPage} from './support/app_page';
import {expect, test} from './support/fixtures';

import type {Page} from '@playwright/test';

/** Returns the contents of every file in the origin's private file system and of Web Storage. */
function readStoredText(page: Page): Promise<string> {
    return page.evaluate(async () => {
        async function readEntry(entry): Promise<string> {
            return entry.kind === 'file' ? (await entry.getFile()).text() : (await Array.fromAsync(entry.values(), readEntry)).join('');
        }
        return await readEntry(await navigator.storage.getDirectory()) + JSON.stringify([localStorage, sessionStorage]);
    });
}

/** Returns every IndexedDB record as JSON, with binary values decoded as text. */
function readIndexedDbRecords(page: Page): Promise<string[]> {
    return page.evaluate(async () => {
        const waitForResult = (request) => new Promise((resolve) => {
            request.onsuccess = () => resolve(request.result);
        });
        const decodeBinary = (_key, value) => (value instanceof ArrayBuffer ? new TextDecoder().decode(value) : value);
        const records = [];
        for (const {name} of await indexedDB.databases()) {
            const database = await waitForResult(indexedDB.open(name));
            for (const storeName of database.objectStoreNames) {
                records.push(...await waitForResult(database.transaction(storeName).objectStore(storeName).getAll()));
            }
            database.close();
        }
        return records.map((record) => JSON.stringify(record, decodeBinary));
    });
}

async function openSecondTab(app: AppPage): Promise<AppPage> {
    const secondTab = new AppPage(await app.page.context().newPage());
    await secondTab.page.goto(app.page.url());
    await expect(secondTab.getHeading('Chancery is open in another tab')).toBeVisible();
    return secondTab;
}

test('a reload keeps the session, the open room and the keys', async ({borrowDevice}) => {
    const [alice, bob] = await Promise.all([borrowDevice('Alice Archer'), borrowDevice('Bob Baker')]);
    await alice.createPrivateRoom('Budget', [bob.account]);
    await bob.acceptInvite('Budget');
    await alice.sendMessage('before');
    await expect(bob.getMessage('before')).toBeVisible();

    await bob.page.reload();
    await alice.sendMessage('after');

    await expect.poll(() => bob.readMessages()).toEqual(['before', 'after']);
});

test('the access token is not stored in plaintext', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    const [request] = await Promise.all([alice.page.waitForRequest('**/rooms'), alice.createPrivateRoom('Notes')]);
    const [, accessToken] = request.headers().authorization.split(' ');

    await expect(async () => {
        expect([await readStoredText(alice.page), ...await readIndexedDbRecords(alice.page)].join().includes(accessToken)).toBe(false);
    }).toPass();
});

test('signing out leaves no message, account or key in storage', async ({signInNewUser}) => {
    const alice = await signInNewUser('Alice Archer');
    await alice.createPrivateRoom('Notes');
    await alice.sendMessage('Confidential minutes');
    const privateTexts = ['Confidential minutes', alice.account.username];
    const findStoredTexts = async () => {
        const storedText = await readStoredText(alice.page);
        return privateTexts.filter((text) => storedText.includes(text));
    };

    // Reading a file fails while SQLite is writing to it.
    await expect(async () => expect(await findStoredTexts()).toEqual(privateTexts)).toPass();
    expect(await readIndexedDbRecords(alice.page)).not.toHaveLength(0);

    await alice.signOut();

    expect(await findStoredTexts()).toEqual([]);
    await expect.poll(() => readIndexedDbRecords(alice.page)).toHaveLength(0);
});

test('a redacted message leaves no text in storage', async ({borrowDevice}) => {
    const alice = await borrowDevice('Alice Archer');
    const isTextStored = async () => (await readStoredText(alice.page)).includes('salary figures');
    await alice.createPrivateRoom('Notes');
    await alice.sendMessage('salary figures');
    await expect(async () => expect(await isTextStored()).toBe(true)).toPass();

    await alice.getMessage('salary figures').getByRole('button', {name: 'Message options'}).press('Enter');
    await alice.page.getByRole('menuitem', {name: 'Redact'}).click();
    await alice.getButton('Redact').click();

    await expect(async () => expect(await isTextStored()).toBe(false)).toPass();
});

test('"Use here" moves the session to a second tab, and closing that tab moves it back', async ({borrowDevice}) => {
    const firstTab = await borrowDevice('Alice Archer');
    await firstTab.createPrivateRoom('Notes');
    await firstTab.sendMessage('first tab');
    const secondTab = await openSecondTab(firstTab);

    await secondTab.getButton('Use here').click();
    await secondTab.sendMessage('second tab');

    await expect.poll(() => secondTab.readMessages()).toEqual(['first tab', 'second tab']);
    await expect(firstTab.getHeading('Chancery is open in another tab')).toBeVisible();

    await secondTab.page.close();

    await expect(firstTab.getMessage('second tab')).toBeVisible();
});

test('a browser without WebAssembly gets an explanation', async ({openApp}) => {
    const app = await openApp();
    await app.page.addInitScript(() => delete globalThis.WebAssembly);

    await app.page.reload();

    await expect(app.page.getByText('Encryption needs WebAssembly')).toBeVisible();
});
