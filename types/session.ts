import type {CallManager} from '@calls/call_manager';
import type {VerificationFlow} from '@chancery/crypto-engine/verification_messages';
import type {RestClient} from '@client/rest/client';
import type {Database} from '@database/database';
import type {RecoveryManager} from '@encryption/recovery/recovery_manager';
import type {BackupState, RestoreProgress, TrustState} from '@encryption/recovery/types';
import type {EncryptionManager} from '@encryption/types';
import type {VerificationManager} from '@encryption/verification/verification_manager';
import type {FileServices} from '@files/types';
import type {SyncManager} from '@managers/sync_manager';
import type {NotificationManager} from '@notifications/managers/notification_manager';
import type {Homeserver} from '@typings/accounts';
import type {Draft} from '@typings/drafts';
import type {Device} from '@typings/platform/device';
import type {ReauthenticationPrompt} from '@typings/reauthentication';
import type {ComposerTarget, JumpRequest, Person, TimelineWindow, UnsavedMessage} from '@typings/timeline';
import type {ErrorCode} from '@utils/errors';
import type {VoiceServices} from '@voice/types';
import type {StoreApi} from 'zustand/vanilla';

export type Account = {
    userId: string;
    deviceId: string;
    server: Homeserver;
};

/** `connecting` means that no attempt has failed yet. After a failure, the state stays `offline` during further attempts. */
type ConnectionState = 'connecting' | 'online' | 'offline';

/** What the server last reported about the account, in this run or an earlier one. A field is unset until it has been fetched. */
export type AccountDetails = {
    profile?: Person;
    isAdmin?: boolean;

    /** True if the server stores the account's password. */
    canChangePassword?: boolean;
};

export type SessionState = AccountDetails & {
    connectionState: ConnectionState;

    /** True once a sync response has been stored, in this run or an earlier one. */
    isInitialSyncDone: boolean;

    /** True while the app, or its browser tab, is not visible. */
    isInBackground?: boolean;

    /** True if this run of the app created the device by signing in. */
    isNewDevice?: boolean;

    /** The verification in progress, or its result until that is closed. */
    verification?: VerificationFlow;

    /** Set while the crypto engine cannot start. */
    encryptionErrorCode?: ErrorCode;

    /** Set while a request waits for the person to authenticate again. */
    reauthentication?: ReauthenticationPrompt;

    /** Unset until the device's keys are published and the first sync is stored. */
    trust?: TrustState;

    /** Unset until this run has checked the server's backup. */
    backup?: BackupState;
    restoreProgress?: RestoreProgress;

    /** True after a changed preference could not be saved, and has therefore reverted. */
    hasPreferenceError?: boolean;

    /** The text of the message search field. */
    searchText?: string;

    /** The homeserver's time minus the device's. Unset while the two agree. */
    serverClockOffsetMs?: number;

    /** The users who are typing, by room ID. */
    typingUserIds?: ReadonlyMap<string, string[]>;

    /** By room ID. */
    composerTargets?: ReadonlyMap<string, ComposerTarget | undefined>;

    /** Set until the room's timeline has scrolled to the message. */
    jumpRequest?: JumpRequest;
    unsavedMessages?: UnsavedMessage[];

    /** The drafts whose latest write failed, by room ID. */
    unsavedDrafts?: ReadonlyMap<string, Draft | undefined>;

    /** The window of each open room, by room ID. */
    timelineWindows: ReadonlyMap<string, TimelineWindow>;
};

/** What the actions and managers of a signed-in account share. */
export type SessionContext = {
    account: Account;
    store: StoreApi<SessionState>;
    client: RestClient;
    database: Database;
    device: Device;
    encryption: EncryptionManager;

    /** Aborts when the session closes. */
    signal: AbortSignal;
};

export type Session = SessionContext & {
    syncManager: SyncManager;
    files: FileServices;
    recovery: RecoveryManager;
    verification: VerificationManager;
    calls: CallManager;
    voice: VoiceServices;
    notifications: NotificationManager;

    /** Stops all background work and closes the database and the crypto engine. Deletes nothing. */
    close: () => Promise<void>;
};
