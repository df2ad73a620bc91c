import type {CallDependencies} from '@calls/types';
import type {SessionManager} from '@managers/session_manager';
import type {PushGateway} from '@notifications/push_gateway';
import type {AccountsApi, Homeserver, IdentityProvider} from '@typings/accounts';
import type {AuthBrowser} from '@typings/platform/auth_browser';
import type {CryptoHost} from '@typings/platform/crypto_host';
import type {Connectivity, Device, ForegroundState} from '@typings/platform/device';
import type {FilePlatform, PostFile} from '@typings/platform/files';
import type {KeyValueStore} from '@typings/platform/key_value_store';
import type {NotificationPresenter} from '@typings/platform/notifications';
import type {SqliteDriver} from '@typings/platform/sqlite';
import type {VoicePlatform} from '@typings/platform/voice';
import type {Session} from '@typings/session';
import type {ConnectSocket} from '@typings/socket';
import type {AppError, ErrorCode} from '@utils/errors';
import type {StoreApi} from 'zustand/vanilla';

export type Fetch = (url: string, options: RequestInit) => Promise<Response>;

/** Everything that an entry point passes to `startRuntime`. */
export type RuntimeDependencies = {
    accounts: AccountsApi;
    authBrowser: AuthBrowser;
    connectSocket: ConnectSocket;
    fetch: Fetch;
    postFile: PostFile;
    files: FilePlatform;
    sqlite: SqliteDriver;
    secureStore: KeyValueStore;
    settings: KeyValueStore;
    cryptoHost: CryptoHost;
    connectivity: Connectivity;
    foregroundState: ForegroundState;
    device: Device;
    calls: CallDependencies;
    voice: VoicePlatform;
    notificationPresenter: NotificationPresenter;

    /** Without it, notifications appear only while the app runs. */
    pushGateway?: PushGateway;
};

/** `expired` and `locked` keep the device's data for the same person. `revoked` and `deactivated` wipe it. */
export type SignOutReason = 'expired' | 'locked' | 'revoked' | 'deactivated';

export type SsoState = {provider: IdentityProvider} & ({step: 'browser' | 'login'} | {step: 'failed'; errorCode: ErrorCode});

export type SignInState = {
    status: 'sign_in';
    server: Homeserver;
    reason?: SignOutReason;

    /** Set while the device holds the data of this user, who alone can sign in. `signOut` discards the data and frees the device. */
    userId?: string;
    sso?: SsoState;
};

export type RuntimeState =
    | {status: 'starting'}
    | {status: 'start_failed'; error: AppError}
    | {status: 'server_select'; reason?: SignOutReason; lastServerAddress?: string}
    | SignInState
    | {status: 'signed_in'; session: Session};

export type Runtime = {
    dependencies: RuntimeDependencies;
    store: StoreApi<RuntimeState>;
    sessionManager: SessionManager;
};
