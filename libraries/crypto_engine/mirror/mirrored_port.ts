import {CryptoHostError, type CryptoPort} from '../port.ts';

import type {ContextChannel} from '../context/channel.ts';
import type {DatabaseDescriptor, Mirror} from './types.ts';

type MirroredPortOptions = {
    storeName: string;
    openMirror: () => Promise<Mirror>;
    openChannel: () => ContextChannel;
};

const REFILL_BATCH_SIZE = 500;

function serializeRevisions(databases: DatabaseDescriptor[]): string {
    return JSON.stringify(databases.map(({name, revision}) => `${name} ${revision}`).sort());
}

async function refillIfDiverged(channel: ContextChannel, mirror: Mirror, storeName: string): Promise<void> {
    const mirroredDatabases = await mirror.getDatabases();
    if (serializeRevisions(await channel.call('describeDatabases', storeName)) === serializeRevisions(mirroredDatabases)) {
        return;
    }

    await channel.call('deleteDatabases', storeName);
    await channel.call('createDatabases', mirroredDatabases);
    let records = await mirror.getRecords(undefined, REFILL_BATCH_SIZE);
    while (records.length > 0) {
        await channel.call('writeRecords', records);
        records = await mirror.getRecords(records.at(-1), REFILL_BATCH_SIZE);
    }
    await channel.call('writeRevisions', mirroredDatabases);
}

async function callEngine(channel: ContextChannel, mirror: Mirror, request: string): Promise<string> {
    const {response, changes} = await channel.call('callEngine', request);
    if (!changes) {
        return response;
    }
    try {
        await mirror.commitChanges(changes);
        return response;
    } catch (cause) {
        // The engine is now ahead of the mirror, so it must not serve another call.
        const error = new CryptoHostError('terminated', `Committing to the crypto store mirror failed: ${String(cause)}`, {cause});
        channel.terminate(error);
        throw error;
    }
}

/** Opens a port whose calls are atomic and durable. `types.ts` describes the design. */
export async function openMirroredPort({storeName, openMirror, openChannel}: MirroredPortOptions): Promise<CryptoPort> {
    const mirror = await openMirror();
    const channel = openChannel();
    const port: CryptoPort = {
        call: (request) => callEngine(channel, mirror, request),
        close: () => {
            channel.close();
            return mirror.close();
        },
    };
    try {
        await refillIfDiverged(channel, mirror, storeName);
        await channel.call('startEngine', storeName);
        return port;
    } catch (error) {
        await port.close();
        throw error;
    }
}
