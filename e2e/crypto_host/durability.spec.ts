import {expect} from '@playwright/test';

import {dropRequest} from '@test/crypto/test_device';

import {createHostTest, decryptBodies} from './fixtures';
import {evictEngineDatabases, freezeAfterCommits, listDatabaseNames} from './harness';
import {createWebViewHarness} from './webview_harness';
import {createWorkerHarness} from './worker_harness';

for (const [hostName, createHarness] of Object.entries({'WebView host': createWebViewHarness, 'Worker host': createWorkerHarness})) {
    const test = createHostTest(createHarness);

    test.describe(hostName, () => {
        test('keeps its room keys and device keys when IndexedDB is evicted between runs', async ({harness, device, sendEvents}) => {
            const earlierEvents = await sendEvents(1);
            await device.sync();
            await device.manager.close();
            const laterEvents = await sendEvents(1);

            await evictEngineDatabases(harness);

            await device.restart();
            await device.sync();
            expect(await decryptBodies(device, [...earlierEvents, ...laterEvents])).toEqual(['hello', 'hello']);
        });

        test('keeps its room keys when IndexedDB is evicted while the engine runs', async ({harness, device, sendEvents}) => {
            const events = await sendEvents(1);
            await device.sync();

            await evictEngineDatabases(harness);

            expect(await decryptBodies(device, events)).toEqual(['hello']);
        });

        test('loses no room key when the app is killed after any IndexedDB commit', async ({harness, device, sendEvents}) => {
            device.interceptRequest = dropRequest;
            let commitCount = 0;
            let isInterrupted = true;
            while (isInterrupted) {
                commitCount += 1;
                const events = await sendEvents(1);
                const changes = await device.fetchSyncChanges();
                const {isFrozen} = await freezeAfterCommits(harness, commitCount);
                isInterrupted = await Promise.race([isFrozen, device.manager.receiveSyncChanges(changes).then(() => false)]);

                await Promise.all([device.manager.close(), harness.killEngine()]);

                await device.restart();
                if (isInterrupted) {
                    await device.manager.receiveSyncChanges(changes);
                }
                expect(await decryptBodies(device, events), `killed after commit ${commitCount}`).toEqual(['hello']);
            }
            expect(commitCount).toBeGreaterThan(2);
        });

        test('repeats the call in flight when only the engine is killed', async ({harness, device, sendEvents}) => {
            const events = await sendEvents(1);
            const changes = await device.fetchSyncChanges();
            const {isFrozen} = await freezeAfterCommits(harness, 1);

            await Promise.all([device.manager.receiveSyncChanges(changes), isFrozen.then(() => harness.killEngine())]);

            expect(await decryptBodies(device, events)).toEqual(['hello']);
        });

        test('leaves no IndexedDB database after a wipe', async ({harness, device}) => {
            expect(await listDatabaseNames(harness)).not.toEqual([]);

            await device.wipe();

            expect(await listDatabaseNames(harness)).toEqual([]);
        });
    });
}
