import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {sendTextMessage} from '@actions/local/text_messages';
import {acceptInvite, createRoom} from '@actions/remote/rooms';
import {selectServer, signInWithPassword} from '@actions/remote/session';
import {CALL_TIMEOUTS} from '@calls/timeouts';
import {createAccountsApi} from '@client/accounts';
import {connectSocket} from '@client/socket';
import {startRuntime} from '@init/runtime';
import {observeRoom, observeRoomList} from '@queries/rooms';
import {observeTimeline} from '@queries/timeline';
import {FakeCallAudio, FakeWebRtc} from '@test/calls/fake_webrtc';
import {createInProcessCryptoHost} from '@test/crypto/in_process_host';
import {createNodeFilePlatform, createPostFile} from '@test/files/node_file_platform';
import {FakeNotificationPresenter} from '@test/notifications/fake_presenter';
import {FakeVoicePlatform} from '@test/voice/fake_voice_platform';

import {FakeAuthBrowser} from './fake_auth_browser';
import {createMemoryStore} from './key_value_store';
import {KillableStorage} from './killable_storage';
import {readQuery, unwrapResult, waitForState} from './results';
import {createNodeSqliteDriver} from './sqlite_driver';
import {BooleanSource, SwitchableNetwork} from './switchable_network';

import type {StorageObserver} from './killable_storage';
import type {Transport} from './switchable_network';
import type {CreateRoomBody} from '@chancery/protocol/room_api';
import type {PushGateway} from '@notifications/push_gateway';
import type {CryptoHost} from '@typings/platform/crypto_host';
import type {Runtime, RuntimeState} from '@typings/runtime';
import type {Session} from '@typings/session';
import type {MessageItem} from '@typings/timeline';

export type HeadlessAppOptions = Partial<Transport> & {cryptoHost?: CryptoHost; pushGateway?: PushGateway};

function trackStoreNames(host: CryptoHost, storeNames: Set<string>): CryptoHost {
    return {
        openPort: (storeName) => {
            storeNames.add(storeName);
            return host.openPort(storeName);
        },
        deleteStore: (storeName) => {
            storeNames.delete(storeName);
            return host.deleteStore(storeName);
        },
    };
}

/** The app without its views, on one simulated device. Its storage lasts across `kill` and `open` until `dispose`. */
export class HeadlessApp {
    readonly directory: string;
    readonly cryptoHost: CryptoHost;
    readonly cryptoStoreNames = new Set<string>();
    readonly secureStore = createMemoryStore();
    readonly settings = createMemoryStore();
    readonly authBrowser = new FakeAuthBrowser();
    readonly network = new SwitchableNetwork();
    readonly foregroundState = new BooleanSource();
    readonly calls = {webRtc: new FakeWebRtc(), audio: new FakeCallAudio(), timeouts: {...CALL_TIMEOUTS}};
    readonly notifications = new FakeNotificationPresenter();
    readonly voice = new FakeVoicePlatform();
    runtime: Runtime;

    readonly #transport: Transport;
    readonly #pushGateway?: PushGateway;
    #process?: {controller: AbortController; storage: KillableStorage};
    #observeStorage?: StorageObserver;

    constructor(directory: string, options: HeadlessAppOptions) {
        this.directory = directory;
        this.cryptoHost = trackStoreNames(options.cryptoHost ?? createInProcessCryptoHost(), this.cryptoStoreNames);
        this.#pushGateway = options.pushGateway;
        this.#transport = {fetch: options.fetch ?? fetch, connectSocket: options.connectSocket ?? connectSocket};
    }

    get state(): RuntimeState {
        return this.runtime.store.getState();
    }

    get session(): Session {
        if (this.state.status !== 'signed_in') {
            throw new Error(`Expected status signed_in, not ${this.state.status}`);
        }
        return this.state.session;
    }

    get userId(): string {
        return this.session.account.userId;
    }

    /** Starts the app on the device's storage, and resolves once it has left the `starting` state. */
    async open(): Promise<void> {
        const {secureStore, settings, cryptoHost, network, foregroundState} = this;
        const sqlite = createNodeSqliteDriver(this.directory);
        const deviceStorage = {sqlite, secureStore, settings, cryptoHost, files: createNodeFilePlatform(this.directory)};
        const storage = new KillableStorage(deviceStorage, (...call) => this.#observeStorage?.(...call));
        const controller = new AbortController();
        const transport = network.wrapTransport(this.#transport, controller.signal);

        this.#process = {controller, storage};
        this.runtime = startRuntime({
            ...storage.storage,
            ...transport,
            accounts: createAccountsApi(transport.fetch),
            postFile: createPostFile(transport.fetch),
            authBrowser: this.authBrowser,
            connectivity: network.connectivity,
            foregroundState,
            calls: this.calls,
            voice: this.voice.createPlatform(storage.storage.files.storage),
            notificationPresenter: this.notifications,
            pushGateway: this.#pushGateway,
            device: {createUuid: () => crypto.randomUUID(), getDisplayName: () => 'Headless app'},
        });
        await waitForState(this.runtime.store, (state) => state.status !== 'starting');
    }

    /** Ends the process without warning: nothing more reaches the storage or the network. */
    async kill(): Promise<void> {
        const appProcess = this.#process;
        if (appProcess) {
            this.#process = undefined;
            const storageClosed = appProcess.storage.kill();

            // Only clears the timers of the killed process. It never resolves, because its storage calls never return.
            void this.runtime.sessionManager.stop();
            appProcess.controller.abort();
            await storageClosed;
        }
    }

    /** Kills the app just before the first storage call that matches `predicate`. */
    killBeforeStorageCall(predicate: (callName: string, callArguments: unknown[]) => boolean): Promise<void> {
        return new Promise((resolve) => {
            this.#observeStorage = (callName, callArguments) => {
                if (predicate(callName, callArguments)) {
                    this.#observeStorage = undefined;
                    resolve(this.kill());
                }
            };
        });
    }

    async restart(): Promise<void> {
        await this.kill();
        await this.open();
    }

    async dispose(): Promise<void> {
        await this.kill();
        await rm(this.directory, {recursive: true, force: true});
    }

    /** Resolves once the device's keys are published and the first sync is stored. */
    async signIn(serverAddress: string, {username, password}: {username: string; password: string}): Promise<void> {
        unwrapResult(await selectServer(this.runtime, serverAddress));
        unwrapResult(await signInWithPassword(this.runtime, username, password));
        await this.waitUntilOnline();
    }

    waitUntilOnline(): Promise<void> {
        return waitForState(this.session.store, (state) => state.connectionState === 'online');
    }

    async goOffline(): Promise<void> {
        this.network.goOffline();
        await waitForState(this.session.store, (state) => state.connectionState === 'offline');
    }

    async goOnline(): Promise<void> {
        this.network.goOnline();
        await this.waitUntilOnline();
    }

    async createRoom(body: CreateRoomBody = {}): Promise<string> {
        return unwrapResult(await createRoom(this.session, body)).roomId;
    }

    async joinRoom(roomId: string): Promise<void> {
        unwrapResult(await acceptInvite(this.session, roomId));
    }

    /** Queues a message and returns its transaction ID. */
    async sendText(roomId: string, text: string): Promise<string> {
        return unwrapResult(await sendTextMessage(this.session, roomId, text)).txnId;
    }

    readRoomList() {
        return readQuery(observeRoomList(this.session));
    }

    readRoom(roomId: string) {
        return readQuery(observeRoom(this.session, roomId));
    }

    readTimeline(roomId: string) {
        return readQuery(observeTimeline(this.session, roomId));
    }

    async readMessages(roomId: string): Promise<MessageItem[]> {
        return (await this.readTimeline(roomId)).items.filter((item) => item.kind === 'message');
    }

    /** Returns the body of each message in the window, or its kind in brackets where it has none. */
    async readTexts(roomId: string): Promise<string[]> {
        return (await this.readMessages(roomId)).map(({content}) => ('body' in content ? content.body : `[${content.kind}]`));
    }
}

export async function startHeadlessApp(options: HeadlessAppOptions = {}): Promise<HeadlessApp> {
    const app = new HeadlessApp(await mkdtemp(path.join(tmpdir(), 'chancery-app-')), options);
    await app.open();
    return app;
}
