import {readdir} from 'node:fs/promises';

import {expect} from '@playwright/test';

import {dropRequest} from '@test/crypto/test_device';

import {createHostTest, decryptBodies} from './fixtures';
import {evictEngineDatabases} from './harness';
import {createWebViewHarness, type WebViewHarness} from './webview_harness';

const test = createHostTest(createWebViewHarness);

/** Returns the text and parameters of each SQLite statement that runs during `operation`. */
async function recordStatements(harness: WebViewHarness, operation: () => Promise<void>): Promise<string[]> {
    const statements: string[] = [];
    harness.onStatement = (sql, parameters) => statements.push([sql, ...parameters].join());
    await operation();
    harness.onStatement = undefined;
    return statements;
}

/** Lets `statementCount` more SQLite statements run and fails all later ones, as if the app had been killed. */
function failAfterStatements(harness: WebViewHarness, statementCount: number): void {
    let remainingCount = statementCount;
    harness.onStatement = () => {
        if (remainingCount-- <= 0) {
            throw new Error('SQLite is unavailable');
        }
    };
}

test('loses no room key when the app is killed before any SQLite statement', async ({harness, device, sendEvents}) => {
    device.interceptRequest = dropRequest;
    let statementCount = 0;
    let isInterrupted = true;
    while (isInterrupted) {
        const events = await sendEvents(1);
        const changes = await device.fetchSyncChanges();
        failAfterStatements(harness, statementCount);
        isInterrupted = await device.manager.receiveSyncChanges(changes).then(() => false, () => true);

        harness.onStatement = undefined;
        await device.restart();
        if (isInterrupted) {
            await device.manager.receiveSyncChanges(changes);
        }
        expect(await decryptBodies(device, events), `killed after ${statementCount} statements`).toEqual(['hello']);
        statementCount += 1;
    }
    expect(statementCount).toBeGreaterThan(3);
});

test('repeats a refill that was interrupted', async ({harness, device, sendEvents}) => {
    const events = await sendEvents(1);
    await device.sync();
    await device.manager.close();
    await evictEngineDatabases(harness);
    harness.onStatement = (sql) => {
        if (sql.includes('FROM records')) {
            throw new Error('SQLite is unavailable');
        }
    };
    await expect(device.restart()).rejects.toThrow('SQLite is unavailable');

    harness.onStatement = undefined;
    await device.restart();

    expect(await decryptBodies(device, events)).toEqual(['hello']);
});

test('reads no records at a start with IndexedDB intact', async ({harness, device}) => {
    await device.manager.close();

    const statements = await recordStatements(harness, () => device.restart());

    expect(statements.join()).toContain('FROM databases');
    expect(statements.join()).not.toContain('FROM records');
});

test('writes as much to SQLite for a room key in a large store as in a small one', async ({harness, device, sendEvents}) => {
    async function measureWrittenLength(): Promise<number> {
        await sendEvents(1);
        const {toDeviceEvents} = await device.fetchSyncChanges();
        const receiveKey = () => device.manager.receiveSyncChanges({toDeviceEvents, changedUserIds: [], leftUserIds: []});
        return (await recordStatements(harness, receiveKey)).join().length;
    }
    device.interceptRequest = dropRequest;
    const smallStoreLength = await measureWrittenLength();

    await sendEvents(80);
    await device.sync();

    expect(device.changedRoomKeyIds).toHaveLength(81);
    expect(await measureWrittenLength()).toBeLessThan(smallStoreLength * 1.1);
});

test('receives messages in the way that Android dispatches them', async ({harness, device, sendEvents}) => {
    const events = await sendEvents(1);
    await device.manager.close();

    harness.messageTarget = 'document';
    await device.restart();
    await device.sync();

    expect(await decryptBodies(device, events)).toEqual(['hello']);
});

test('runs without a native Symbol.dispose, as in WebKit', async ({context, harness, device, sendEvents}) => {
    const events = await sendEvents(1);
    await context.addInitScript(() => {
        const {dispose, ...otherProperties} = Object.getOwnPropertyDescriptors(Symbol);
        window.Symbol = Object.defineProperties(Symbol.bind(undefined), otherProperties);
    });

    await device.restart();
    await device.sync();

    expect(await harness.getEngineContext().evaluate(() => Symbol.keyFor(Symbol.dispose))).toBe('Symbol.dispose');
    expect(await decryptBodies(device, events)).toEqual(['hello']);
});

test('blocks network requests from the page', async ({harness, device}) => {
    const canFetch = (url: string) => fetch(url).then(() => true, () => false);
    const url = `${device.user.baseUrl}/_matrix/client/versions`;
    const unrestrictedPage = await harness.openSameOriginPage();

    expect(await unrestrictedPage.evaluate(canFetch, url)).toBe(true);
    expect(await harness.getEngineContext().evaluate(canFetch, url)).toBe(false);
});

test('reports that WebAssembly is disabled', async ({context, device}) => {
    await context.addInitScript('delete window.WebAssembly');

    await expect(device.restart()).rejects.toMatchObject({code: 'webassembly_unavailable'});
});

test('deletes the SQLite file in a wipe although WebAssembly is disabled', async ({context, harness, device}) => {
    await context.addInitScript('delete window.WebAssembly');
    expect(await readdir(harness.sqliteDirectory)).not.toEqual([]);

    await device.wipe();

    expect(await readdir(harness.sqliteDirectory)).toEqual([]);
});
