import type {CallContent} from '@calls/call_content';
import type {SenderTrust} from '@chancery/crypto-engine/types';
import type {BasicEvent, HistoryVisibility, JoinRule} from '@chancery/protocol/events';
import type {Attachment} from '@files/types';
import type {PollContent} from '@polls/types';
import type {Role} from '@typings/room_details';
import type {ErrorCode} from '@utils/errors';
import type {VoiceContent} from '@voice/types';

export type Person = {
    userId: string;

    /** Never empty. Ends with the user ID in brackets where another member has the same display name. */
    displayName: string;
    avatarUrl?: string;
};

/** Why a verified device lacks the key of a message. */
export type MissingKeyReason =
    | {kind: 'awaiting_backup' | 'awaiting_own_device' | 'before_join' | 'before_identity_reset'}
    | {kind: 'awaiting_person'; person: Person};

export type TextContent = {kind: 'text' | 'notice' | 'emote'; body: string; html?: string};
export type StickerContent = {kind: 'sticker'; description: string; image?: Attachment};
export type AttachmentContent = {kind: 'attachment'; attachment: Attachment};
export type LocationContent = {kind: 'location'; description?: string; latitude: number; longitude: number};

/** Each kind has an entry in `CONTENT_PARSERS`, `BODY_RENDERERS` and `formatMessageContent`. */
export type MessageContent =
    | TextContent
    | AttachmentContent
    | VoiceContent
    | StickerContent
    | LocationContent
    | PollContent
    | CallContent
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

export type RoleChange = {userId: string; role: Role};

export type StateChange =
    | {kind: 'room_created'}
    | {kind: 'encryption_enabled'}
    | {kind: 'name_changed'; name: string}
    | {kind: 'topic_changed'; topic: string}
    | {kind: 'join_rule_changed'; joinRule: JoinRule}
    | {kind: 'history_visibility_changed'; visibility: HistoryVisibility}
    | {kind: 'role_changed'; role: Role; target: Person}
    | {kind: 'roles_changed'; userCount: number}
    | {kind: 'membership'; change: MembershipChange; target: Person};

export type SendState = 'queued' | 'sending' | 'sent' | 'failed';

/** `turn`: nothing is wrong, and the event goes as soon as those before it have. */
export type WaitReason = 'offline' | 'earlier_failure' | 'remote_server' | 'earlier_remote_server' | 'turn';

export type SendStatus =
    | {state: 'queued'; waitReason: WaitReason}
    | {state: 'sending'}
    | {state: 'sent'}
    | {state: 'failed'; errorCode: ErrorCode};

/** An event that changes a message, such as an edit, a reaction or a vote. Its type is `m.room.encrypted` until it is decrypted. */
export type RelatedEvent = BasicEvent & {

    /** The event ID, or the transaction ID until the server has assigned one. */
    id: string;
    relationType?: string;
    sender: Person;
    timestamp: number;
    isEncrypted: boolean;
    isQueued: boolean;
    senderTrust?: SenderTrust;
    keySupplier?: Person;
};

export type Reaction = {
    emoji: string;
    senders: Person[];
    isOwn: boolean;
};

export type Quote = {
    messageId: string;

    /** Unset while the device does not have the message. */
    message?: Pick<MessageItem, 'sender' | 'content' | 'hasAllRelations' | 'isUnencrypted'>;
};

export type MessageItem = {
    kind: 'message';

    /** Stays the same from the moment an event is queued until after its echo. Actions accept it as a `messageId`. */
    key: string;
    eventId?: string;

    /** Set for events that this device queued. */
    txnId?: string;
    sender: Person;
    isOwn: boolean;
    timestamp: number;

    /** The content after the latest valid edit. */
    content: MessageContent;
    isEdited: boolean;
    quote?: Quote;
    reactions: Reaction[];

    /** The `m.reference` events of this message in timestamp order, with the send queue last. */
    references: RelatedEvent[];

    /** False while related events may lie in history that the device lacks. `completeMessage` fetches them. */
    hasAllRelations: boolean;
    sendStatus: SendStatus;

    /** True while the edit or redaction that `content` shows is in the send queue. */
    hasQueuedChange: boolean;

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

/** A queued event that is not a message and needs a decision, because it has failed or waits for another server. */
export type UnsentChangeItem = {
    kind: 'unsent_change';

    /** The transaction ID. */
    key: string;
    change: 'edit' | 'reaction' | 'redaction' | 'pin' | 'response';
    sendStatus: SendStatus;
};

export type TimelineItem = MessageItem | StateItem | GapItem | UnsentChangeItem;

export type Timeline = {

    /** Oldest first, with the send queue last. */
    items: TimelineItem[];
    hasOlder: boolean;

    /** True after paging back so far that the newest events have left the window. */
    hasNewer: boolean;

    /** The read position at the time the room was opened, if it had unread messages. */
    readPosition?: number;

    /** The key of the first message after `readPosition`, if `items` reach back that far. */
    firstUnreadKey?: string;
};

/** Consecutive events, oldest first, with the history tokens on either side. */
export type ContextPage = {
    eventIds: string[];
    olderToken?: string;
    newerToken?: string;
};

/** The inclusive range of event positions that a timeline shows. */
export type TimelineWindow = {

    /** Unset: one page. */
    oldestPosition?: number;

    /** Unset: the window follows new events. */
    newestPosition?: number;

    /** Replaces the range after a jump to a message outside the cached history. Oldest first. */
    contextPages?: ContextPage[];
};

/** A text message whose write to the send queue is in progress. */
export type UnsavedMessage = Pick<MessageItem, 'key' | 'timestamp' | 'content'> & {roomId: string};

export type JumpRequest = {
    roomId: string;

    /** Unset: the latest message. */
    messageId?: string;
};

/** The message that the composer replies to or edits. */
export type ComposerTarget = {
    mode: 'reply' | 'edit';
    messageId: string;
};
