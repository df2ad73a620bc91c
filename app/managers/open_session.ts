import {CallManager} from '@calls/call_manager';
import {createRestClient} from '@client/rest/client';
import {readAccountDetails} from '@database/account_details';
import {openDatabase} from '@database/database';
import {requeueEvents} from '@database/writers/send_queue';
import {startIdentityMonitor} from '@encryption/identities/identity_monitor';
import {createEncryptionManager} from '@encryption/manager';
import {RecoveryManager} from '@encryption/recovery/recovery_manager';
import {startRoomEventDelivery} from '@encryption/verification/room_events';
import {VerificationManager} from '@encryption/verification/verification_manager';
import {createFileServices} from '@files/managers/file_services';
import {UploadManager} from '@files/managers/upload_manager';
import {NotificationManager} from '@notifications/managers/notification_manager';
import {readSyncToken} from '@queries/sync_state';
import {startSearchIndexer} from '@search/indexer';
import {createSessionStore} from '@store/session_store';
import {toAppError} from '@utils/errors';
import {createVoiceServices} from '@voice/managers/voice_services';

import {startAccountDetailsWriter} from './account_details_writer';
import {DecryptionManager} from './decryption_manager';
import {startDirectRoomPublisher} from './direct_room_publisher';
import {startIdleCompaction} from './idle_compaction';
import {startKeyInbox} from './key_inbox';
import {startLanguagePublisher} from './language_publisher';
import {startOpenRoomLoader} from './open_room_loader';
import {startReadState} from './read_state';
import {SendQueue} from './send_queue';
import {createSessionTask, logBackgroundFailure} from './session_task';
import {SyncManager} from './sync_manager';

import type {Database} from '@database/database';
import type {RuntimeDependencies} from '@typings/runtime';
import type {Account, Session, SessionContext} from '@typings/session';

type SessionOptions = {
    dependencies: RuntimeDependencies;
    account: Account;
    accessToken: string;
    storeKey: string;

    /** Receives the error of every failed request, on HTTP and on the socket. */
    onRequestError: (error: unknown) => void;
};

/** Returns the sync token, and queues again what was in flight when the previous run ended. */
async function recoverDatabase(database: Database): Promise<string | undefined> {
    try {
        await database.write((transaction) => requeueEvents(transaction, 'sending'));
        return await database.read(readSyncToken);
    } catch (error) {
        await database.close();
        throw error;
    }
}

function startEncryption({encryption, store, signal}: SessionContext): void {
    createSessionTask('Starting the crypto engine', signal, async () => {
        try {
            await encryption.start();
            store.setState({encryptionErrorCode: undefined});
        } catch (error) {
            store.setState({encryptionErrorCode: toAppError(error).code});
            throw error;
        }
    }).requestRun();

    store.subscribe((state, previousState) => {
        if (state.connectionState === 'online' && previousState.connectionState !== 'online') {
            encryption.retryRequests();
        }
    });
}

function watchDevice({connectivity, foregroundState}: RuntimeDependencies, syncManager: SyncManager, {signal, store}: SessionContext) {
    signal.addEventListener('abort', connectivity.subscribe((hasNetwork) => {
        if (hasNetwork) {
            syncManager.ensureConnected();
        } else {
            syncManager.handleNetworkLoss();
        }
    }));
    signal.addEventListener('abort', foregroundState.subscribe((isForeground) => {
        store.setState({isInBackground: !isForeground});
        if (isForeground) {
            syncManager.ensureConnected();
        }
    }));
}

/** Opens the stored data of `account` and starts its managers. Waits for neither the network nor the crypto engine. */
export async function openSession({dependencies, account, accessToken, storeKey, onRequestError}: SessionOptions): Promise<Session> {
    const {fetch, postFile, connectSocket, sqlite, cryptoHost, device} = dependencies;
    const {userId, deviceId, server: {baseUrl}} = account;
    const database = await openDatabase(sqlite);
    const token = await recoverDatabase(database);
    const store = createSessionStore(token !== undefined, await database.read(readAccountDetails));

    const controller = new AbortController();
    const {signal} = controller;
    const client = createRestClient({fetch, postFile, baseUrl, accessToken, signal, onRequestError});
    const encryption = createEncryptionManager({
        userId,
        deviceId,
        storeKey,
        host: cryptoHost,
        sendRequest: client.request,
        onRoomKeysChanged: (keyIds) => decryptionManager.requestRetry({kind: 'keys', sessionIds: keyIds.map((keyId) => keyId.sessionId)}),
        onDevicesChanged: (userIds) => decryptionManager.requestRetry({kind: 'devices', userIds}),
        onVerificationEvents: () => verification.runInBackground({type: 'refresh'}),
        onRequestsSent: () => verification.refreshActiveFlow(),
        onBackgroundError: (error) => logBackgroundFailure('A key request', error),
    });
    const session: SessionContext = {account, client, database, device, encryption, signal, store};

    const keyInbox = startKeyInbox(session);
    const decryptionManager = new DecryptionManager(session, keyInbox);
    const connect = (connectionSignal: AbortSignal) => connectSocket(baseUrl, accessToken, connectionSignal);
    const syncManager = new SyncManager({session, token, connect, onRequestError});
    const recovery = new RecoveryManager(session, dependencies.secureStore, keyInbox);
    const verification = new VerificationManager(session, recovery);
    const calls = new CallManager({session, syncManager, keyInbox}, dependencies.calls);
    const notifications = new NotificationManager({...session, calls, syncManager}, dependencies);
    const files = createFileServices(session, dependencies.files);
    const voice = createVoiceServices({...session, files}, calls, dependencies.voice);

    startAccountDetailsWriter(session);
    startReadState(session);
    startSearchIndexer(session);
    startEncryption(session);
    recovery.start();
    startIdentityMonitor(session);
    startRoomEventDelivery(session, verification);
    decryptionManager.start();
    new SendQueue({session, syncManager, keyInbox, onRequestError}).start();
    new UploadManager({...session, files}).start();
    startOpenRoomLoader(session);
    startDirectRoomPublisher(session);
    startLanguagePublisher(session);
    startIdleCompaction({...session, calls, voice});
    calls.start();
    notifications.start();
    void syncManager.run();
    watchDevice(dependencies, syncManager, session);

    const close = async () => {
        controller.abort();
        await Promise.all([voice.stopAudio(), encryption.close()]).finally(() => database.close());
    };
    return {...session, syncManager, files, recovery, verification, calls, voice, notifications, close};
}
