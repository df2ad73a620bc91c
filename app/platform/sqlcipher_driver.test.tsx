import {randomBytes} from 'node:crypto';

import {createMemoryStore} from '@test/app/key_value_store';

import {createSqlcipherDriver} from './sqlcipher_driver';

/** `scriptsByFile` records the scripts that ran on each existing file. */
function createFixture() {
    const scriptsByFile = new Map<string, string[]>();
    const secureStore = createMemoryStore();
    const fileDriver = {
        openDatabase: async (name) => ({executeScript: async (sql) => scriptsByFile.set(name, [...scriptsByFile.get(name) ?? [], sql])}),
        deleteDatabase: async (name) => scriptsByFile.delete(name),
    };
    const driver = createSqlcipherDriver({fileDriver, secureStore, getRandomBytes: async (byteCount) => randomBytes(byteCount)});
    return {driver, scriptsByFile, secureStore};
}

it('sets a raw 256-bit key before any other statement', async () => {
    const {driver, scriptsByFile} = createFixture();

    await driver.openDatabase('app.db');

    expect(scriptsByFile.get('app.db')).toEqual([expect.stringMatching(/^PRAGMA key = "x'[0-9a-f]{64}'"$/)]);
});

it('reopens a database with the same key', async () => {
    const {driver, scriptsByFile} = createFixture();
    await driver.openDatabase('app.db');
    const [keyScript] = scriptsByFile.get('app.db');

    await driver.openDatabase('app.db');

    expect(scriptsByFile.get('app.db')).toEqual([keyScript, keyScript]);
});

it('uses a different key for each database', async () => {
    const {driver, scriptsByFile} = createFixture();

    await driver.openDatabase('app.db');
    await driver.openDatabase('keys.db');

    expect(scriptsByFile.get('app.db')).not.toEqual(scriptsByFile.get('keys.db'));
});

it('replaces a file that was restored without its key', async () => {
    const {driver, scriptsByFile} = createFixture();
    scriptsByFile.set('app.db', ['restored']);

    await driver.openDatabase('app.db');

    expect(scriptsByFile.get('app.db')).not.toContain('restored');
});

it('keeps the file while the secure store cannot be read', async () => {
    const {driver, scriptsByFile, secureStore} = createFixture();
    await driver.openDatabase('app.db');
    secureStore.getItem = () => Promise.reject(new Error('The keychain is locked'));

    await expect(driver.openDatabase('app.db')).rejects.toThrow('The keychain is locked');

    expect(scriptsByFile.has('app.db')).toBe(true);
});

it('deletes the key together with the file', async () => {
    const {driver, scriptsByFile, secureStore} = createFixture();
    await driver.openDatabase('app.db');

    await driver.deleteDatabase('app.db');

    expect([scriptsByFile.size, secureStore.items.size]).toEqual([0, 0]);
});
