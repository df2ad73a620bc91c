import type {OutgoingRequest} from './messages.ts';
import type {ClientEvent, JsonObject} from '@chancery/protocol/events';

/** What the requesting device offers. Emoji comparison is always available as well. */
export type VerificationChoice = 'scan_code' | 'show_code' | 'compare_emoji' | 'any';

export type VerificationTarget =

    /** Without `deviceId`, the request goes to all verified devices of the account. */
    | {kind: 'own_device'; deviceId?: string}

    /** `eventId` is the request that was sent with the result of `createVerificationContent`. */
    | {kind: 'user'; userId: string; roomId: string; eventId: string};

export type VerificationFailure = 'mismatch' | 'expired' | 'cancelled' | 'interrupted';

/** An emoji and its name, or a number where the other device supports no emoji. */
export type ComparisonSymbol = {
    symbol: string;
    description?: string;
};

export type VerificationStep =
    | {name: 'incoming'}
    | {name: 'requested'}
    | {name: 'ready'; code?: number[]; canScan: boolean; canCompareEmoji: boolean}

    /** Some device has scanned the code. The user must confirm that it was the intended one. */
    | {name: 'scanned'}

    /** This device has scanned a matching code. */
    | {name: 'reciprocated'}
    | {name: 'comparing'; symbols: ComparisonSymbol[]}
    | {name: 'waiting'}
    | {name: 'done'}
    | {name: 'failed'; reason: VerificationFailure};

export type VerificationFlow = {
    flowId: string;
    userId: string;
    deviceName?: string;
    step: VerificationStep;
};

export type VerificationCommand =
    | {type: 'start'; target: VerificationTarget; choice: VerificationChoice}

    /** Reports the effect of to-device events and sent requests, including a new request from one of the account's devices. */
    | {type: 'refresh'}
    | {type: 'receive_room_event'; roomId: string; event: ClientEvent}
    | {type: 'scan'; code: number[]}

    /** `dismiss` cancels without notifying the other device. */
    | {type: 'accept' | 'compare_emoji' | 'confirm' | 'reject' | 'cancel' | 'expire' | 'dismiss'};

export type VerificationUpdate = {
    flow?: VerificationFlow;

    /** The engine does not reissue these. */
    requests: OutgoingRequest[];
};

export type IdentityState = 'missing' | 'pinned' | 'verified' | 'changed';

export type VerificationMethods = {
    runVerificationCommand: (command: VerificationCommand) => Promise<VerificationUpdate>;

    /** Returns the content of the room message that asks `userId` to verify, or null if they have no identity. */
    createVerificationContent: (userId: string) => Promise<JsonObject | null>;
    isVerificationCode: (code: number[]) => Promise<boolean>;

    /** Returns one state per user, in order. */
    getIdentityStates: (userIds: string[]) => Promise<IdentityState[]>;
    listOwnCrossSignedDeviceIds: (params: null) => Promise<string[]>;
};
