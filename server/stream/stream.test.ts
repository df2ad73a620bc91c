import {afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished} from 'vitest';

import {prepareStatement} from '#database/sql';
import {startTestServer} from '@test/server/test_server';

import {Stream} from './stream.ts';

import type {StreamTransaction, StreamUpdate} from './types.ts';
import type {TestServer} from '@test/server/test_server';

const INSERT_NAMES = prepareStatement('INSERT INTO entries (name) SELECT json_array_elements_text($1)');

let server: TestServer;
let stream: Stream;

beforeAll(async () => {
    server = await startTestServer();
    stream = server.services.stream;
    await server.services.database.query('CREATE TABLE entries (name text PRIMARY KEY, position bigint, transaction_id text)');
});
beforeEach(() => server.services.database.query('DELETE FROM entries'));
afterAll(() => server.stop());

async function insertEntry(transaction: StreamTransaction, name: string): Promise<number> {
    const position = transaction.allocatePosition();
    await transaction.query('INSERT INTO entries VALUES ($1, $2, pg_current_xact_id())', [name, position]);
    transaction.notify('account_data', name);
    return position;
}

function writeEntry(name: string, writer = stream): Promise<number> {
    return writer.write((transaction) => insertEntry(transaction, name));
}

function createParticipant() {
    const names: Array<string | null> = [];
    return {names, flush: () => [{statement: INSERT_NAMES, rows: names}]};
}

function readEntries() {
    return server.services.database.query('SELECT * FROM entries ORDER BY position, name');
}

async function readEntryNames(): Promise<string[]> {
    return (await readEntries()).map(({name}) => name);
}

/** Creates the stream of a second process. Until it is started, it receives no notifications and does not poll. */
async function createSecondStream() {
    const secondStream = new Stream(server.services);
    await secondStream.refresh();
    const observed = {updates: [] as StreamUpdate[], resetCount: 0};
    secondStream.subscribe({onUpdate: (update) => observed.updates.push(update), onReset: () => observed.resetCount++});
    onTestFinished(() => secondStream.stop());
    return {secondStream, observed};
}

describe('the writer', () => {
    it('commits concurrent writes in one transaction', async () => {
        await Promise.all(['a', 'b', 'c'].map((name) => writeEntry(name)));
        expect(new Set((await readEntries()).map((entry) => entry.transaction_id)).size).toBe(1);
    });

    it('allocates positions without gaps across two processes', async () => {
        const {secondStream} = await createSecondStream();
        const start = stream.head.position;
        await Promise.all([stream, secondStream].map(async (writer, writerIndex) => {
            for (let index = 0; index < 20; index++) {
                await writeEntry(`${writerIndex} ${index}`, writer);
            }
        }));
        expect((await readEntries()).map(({position}) => position - start)).toEqual(Array.from({length: 40}, (_, index) => index + 1));
    });

    it('rebuilds a batch without the write that failed', async () => {
        const [first, failed, last] = await Promise.allSettled([writeEntry('a'), stream.write(async (transaction) => {
            await insertEntry(transaction, 'b');
            throw new Error('Refused');
        }), writeEntry('c')]);

        expect(failed.reason.message).toBe('Refused');
        expect(last.value).toBe(first.value + 1);
        expect(await readEntryNames()).toEqual(['a', 'c']);
    });

    it('does not run other writes again when a write fails without an effect', async () => {
        let runCount = 0;
        await Promise.allSettled([stream.write(() => runCount++), stream.write(() => Promise.reject(new Error('Refused')))]);
        expect(runCount).toBe(1);
    });

    it('fails only the write whose buffered row the database refuses', async () => {
        const results = await Promise.allSettled(['a', 'b', null, 'd'].map((name) => (
            stream.write((transaction) => transaction.getParticipant(createParticipant).names.push(name))
        )));

        expect(results.map(({status}) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected', 'fulfilled']);
        expect(await readEntryNames()).toEqual(['a', 'b', 'd']);
    });

    it('commits the other writes on a new connection when its connection is cut', async () => {
        const cutConnection = () => stream.write((transaction) => transaction.query('SELECT pg_terminate_backend(pg_backend_pid())'));
        await Promise.allSettled([writeEntry('a'), cutConnection(), writeEntry('c')]);
        expect(await readEntryNames()).toEqual(['a', 'c']);
    });
});

describe('an idempotent write', () => {
    /** Buffers an entry that is named after the kind of attempt, then runs `write`. */
    function writeAttemptName(writer: Stream, write: (transaction: StreamTransaction) => unknown = () => undefined) {
        return writer.writeIdempotent((transaction) => {
            transaction.getParticipant(createParticipant).names.push(transaction.isLocked ? 'locked' : 'optimistic');
            return write(transaction);
        });
    }

    it('commits without locking the counter first', async () => {
        await writeAttemptName((await createSecondStream()).secondStream);
        expect(await readEntryNames()).toEqual(['optimistic']);
    });

    it('runs again under the lock when another process has committed', async () => {
        const {secondStream} = await createSecondStream();
        await writeEntry('a');
        await writeAttemptName(secondStream);
        expect(await readEntryNames()).toEqual(['a', 'locked']);
    });

    it('runs again under the lock when it needs a statement', async () => {
        await writeAttemptName((await createSecondStream()).secondStream, (transaction) => insertEntry(transaction, 'a'));
        expect(await readEntryNames()).toEqual(['a', 'locked']);
    });

    it('runs again under the lock when the database refuses its row', async () => {
        await writeEntry('optimistic');
        await writeAttemptName((await createSecondStream()).secondStream);
        expect(await readEntryNames()).toEqual(['optimistic', 'locked']);
    });

    it('does not delay readers while it waits for the lock of another process', async () => {
        const {secondStream} = await createSecondStream();
        const selectBlocked = 'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
        await stream.write(async (transaction) => {
            void writeAttemptName(secondStream);
            await expect.poll(() => transaction.query(selectBlocked)).toHaveLength(1);
            await expect(secondStream.refresh()).resolves.toBeUndefined();
        });
    });

    it('fails with the error of the locked attempt', async () => {
        const {secondStream} = await createSecondStream();
        const result = writeAttemptName(secondStream, ({isLocked}) => Promise.reject(new Error(`isLocked is ${isLocked}`)));
        await expect(result).rejects.toThrow('isLocked is true');
    });
});

describe('the follower', () => {
    it('delivers the changes of another process', async () => {
        const {secondStream, observed} = await createSecondStream();
        await secondStream.start();
        const position = await writeEntry('a');
        await expect.poll(() => observed.updates).toEqual([{position, changes: [{kind: 'account_data', key: 'a'}], isLocal: false}]);
    });

    it('delivers in order the changes whose notifications were lost', async () => {
        const {secondStream, observed} = await createSecondStream();
        const positions = [await writeEntry('a'), await writeEntry('b')];
        await secondStream.refresh();
        expect(observed.updates.map(({position}) => position)).toEqual(positions);
    });

    it('delivers the changes of another process before a local write runs', async () => {
        const {secondStream, observed} = await createSecondStream();
        await writeEntry('a');
        expect(await secondStream.write(() => observed.updates.length)).toBe(1);
    });

    it('resets its subscribers when the log no longer reaches back to its position', async () => {
        const {secondStream, observed} = await createSecondStream();
        await server.services.database.query('DELETE FROM stream_log WHERE position <= $1', [await writeEntry('a')]);
        const position = await writeEntry('b');
        await secondStream.refresh();

        expect(observed).toEqual({updates: [], resetCount: 1});
        expect(secondStream.head.position).toBe(position);
    });

    it('listens again after its connection is cut', async () => {
        const {database} = server.services;
        const listeners = "FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'";
        const terminated = await database.query(`SELECT pid, pg_terminate_backend(pid) ${listeners}`);
        const listNewListeners = () => database.query(`SELECT pid ${listeners} AND pid <> ALL ($1)`, [terminated.map(({pid}) => pid)]);
        await expect.poll(listNewListeners).toHaveLength(1);
    });
});
