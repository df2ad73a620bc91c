import type {SenderTrust} from '@chancery/crypto-engine/types';
import type {ErrorCode} from '@utils/errors';

export type Person = {
    userId: string;

    /** Never empty. Ends with the user ID in brackets where another member has the same display name. */
    displayName: string;
};

/** Why a verified device lacks the key of a message. */
export type MissingKeyReason =
    | {kind: 'awaiting_backup' | 'awaiting_own_device' | 'before_join' | 'before_identity_reset'}
    | {kind: 'awaiting_person'; person: Person};

export type MessageContent =
    | {kind: 'text' | 'notice' | 'emote'; body: string}
    | {kind: 'decrypting'}
    | {kind: 'undecryptable'; cause: string; reason?: MissingKeyReason}
    | {kind: 'redacted'}
    | {kind: 'unsupported'};

export type MembershipChange =
    | 'joined'
    | 'left'
    | 'invited'
    | 'declined'
    | 'uninvited'
    | 'removed'
    | 'banned'
    | 'unbanned'
    | 'knocked'
    | 'knock_withdrawn'
    | 'knock_refused';

export type StateChange =
    | {kind: 'room_created'}
    | {kind: 'encryption_enabled'}
    | {kind: 'name_changed'; name: string}
    | {kind: 'topic_changed'; topic: string}
    | {kind: 'membership'; change: MembershipChange; target: Person};

export type SendState = 'queued' | 'sending' | 'sent' | 'failed';

/** `turn`: nothing is wrong, and the event goes as soon as those before it have. */
export type WaitReason = 'offline' | 'earlier_failure' | 'remote_server' | 'earlier_remote_server' | 'turn';

export type SendStatus =
    | {state: 'queued'; waitReason: WaitReason}
    | {state: 'sending'}
    | {state: 'sent'}
    | {state: 'failed'; errorCode: ErrorCode};

export type MessageItem = {
    kind: 'message';

    /** Stays the same from the moment an event is queued until after its echo. */
    key: string;
    eventId?: string;

    /** Set for events that this device queued. */
    txnId?: string;
    sender: Person;
    isOwn: boolean;
    timestamp: number;
    content: MessageContent;
    sendStatus: SendStatus;

    /** True for a plaintext message in an encrypted room. */
    isUnencrypted: boolean;

    /** Set once the message has been decrypted. */
    senderTrust?: SenderTrust;

    /** Set if the key came in a room key bundle, so that only this person vouches for the sender. */
    keySupplier?: Person;
};

export type StateItem = {
    kind: 'state';
    key: string;
    sender: Person;
    timestamp: number;
    change: StateChange;
};

/** Events that are not on this device yet. They load without further action while the room is open and online. */
export type GapItem = {
    kind: 'gap';
    key: string;
};

export type TimelineItem = MessageItem | StateItem | GapItem;

export type Timeline = {

    /** Oldest first, with the send queue last. */
    items: TimelineItem[];
    hasOlder: boolean;

    /** True after paging back so far that the newest events have left the window. */
    hasNewer: boolean;
};

/** The inclusive range of event positions that a timeline shows. */
export type TimelineWindow = {

    /** Unset: one page. */
    oldestPosition?: number;

    /** Unset: the window follows new events. */
    newestPosition?: number;
};
