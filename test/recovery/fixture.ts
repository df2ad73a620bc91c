import {expect} from 'vitest';

import {finishBackup, generateRecoveryKey, saveRecoveryKey, verifyWithRecoveryKey} from '@encryption/recovery/actions';
import {startSignedInApp} from '@test/app/app_fixture';
import {unwrapResult, waitForState} from '@test/app/results';
import {V3} from '@test/server/http_client';

import type {EncryptedEvent} from '@chancery/crypto-engine/types';
import type {HeadlessApp, HeadlessAppOptions} from '@test/app/headless_app';
import type {TestServer} from '@test/server/test_server';
import type {TestUser} from '@test/server/test_user';

export async function setUpRecoveryKey(app: HeadlessApp): Promise<string> {
    const recoveryKey = unwrapResult(await generateRecoveryKey(app.session));
    unwrapResult(await saveRecoveryKey(app.session, recoveryKey));
    await waitForState(app.session.store, ({trust}) => trust?.recovery === 'set_up');
    return recoveryKey;
}

export async function startRecoveredApp(server: TestServer, user: TestUser, recoveryKey: string, options?: HeadlessAppOptions) {
    const app = await startSignedInApp(server, user, options);
    unwrapResult(await verifyWithRecoveryKey(app.session, recoveryKey));
    return app;
}

/** Resolves once the server has the message. */
export async function deliverText(app: HeadlessApp, roomId: string, text: string): Promise<void> {
    const txnId = await app.sendText(roomId, text);
    await expect.poll(async () => (await app.readMessages(roomId)).find((message) => message.txnId === txnId)?.eventId).toBeDefined();
}

/** Returns the room's ciphertexts as the server holds them, oldest first. `member` must be joined. */
export async function fetchCiphertexts(member: TestUser, roomId: string): Promise<EncryptedEvent[]> {
    const events = [];
    let from;
    do {
        const page = await member.get(`${V3}/rooms/${encodeURIComponent(roomId)}/messages`, {dir: 'f', limit: 1_000, from});
        events.push(...page.chunk);
        from = page.chunk.length > 0 ? page.end : undefined;
    } while (from);
    return events.filter(({type}) => type === 'm.room.encrypted').map((event) => ({roomId, event}));
}

/** Returns the texts that the keys of `app` open, whether or not the server would show it the events. */
export async function decryptTexts(app: HeadlessApp, events: EncryptedEvent[]): Promise<string[]> {
    const results = await app.session.encryption.decryptEvents(events);
    return results.flatMap((result) => (result.status === 'decrypted' ? result.content.body : []));
}

/** A new account with a recovery key, and one room whose message "Minutes" is backed up. */
export async function startAccountWithHistory(server: TestServer, options?: HeadlessAppOptions) {
    const user = await server.createUser({displayName: 'Ada'});
    const app = await startSignedInApp(server, user, options);
    const [recoveryKey, roomId] = await Promise.all([setUpRecoveryKey(app), app.createRoom()]);
    await deliverText(app, roomId, 'Minutes');
    unwrapResult(await finishBackup(app.session));
    return {user, app, roomId, recoveryKey};
}
