import {createSessionTask} from '@managers/session_task';

import {addChangedIdentities, removeChangedIdentities} from './writers';

import type {SessionContext} from '@typings/session';

/** The engine serves one call at a time, so a larger batch would delay decryption. */
const BATCH_SIZE = 50;

async function storeIdentityStates({database, encryption}: SessionContext, userIds: string[]): Promise<void> {
    // The account's own identity counts as changed until the first publication has pinned it.
    await encryption.publishKeys();
    const states = await encryption.services.engine.call('getIdentityStates', userIds);
    await database.write(async (transaction) => {
        await addChangedIdentities(transaction, userIds.filter((_userId, index) => states[index] === 'changed'));
        await removeChangedIdentities(transaction, userIds.filter((_userId, index) => states[index] !== 'changed'));
    });
}

/** Keeps `changed_identities` current for the room notice. The engine refuses to encrypt for a changed identity regardless. */
export function startIdentityMonitor(session: SessionContext): void {
    const pendingUserIds: string[] = [];
    const task = createSessionTask('Checking identities', session.signal, async () => {
        while (pendingUserIds.length > 0) {
            const userIds = pendingUserIds.slice(0, BATCH_SIZE);
            await storeIdentityStates(session, userIds);
            pendingUserIds.splice(0, userIds.length);
        }
    });

    session.encryption.services.subscribe(({userIds}) => {
        if (userIds.length > 0) {
            pendingUserIds.push(...userIds);
            task.requestRun();
        }
    });
}
