import type {Membership} from '@chancery/protocol/events';
import type {RoomPreferences} from '@typings/preferences';
import type {MessageContent, Person, SendState} from '@typings/timeline';
import type {AppError} from '@utils/errors';

export type Room = {
    roomId: string;

    /** The room's name or alias, or else up to three members' names separated by commas. Empty when nobody else was ever in it. */
    name: string;

    /** The number of other members that a name computed from members omits ("and 4 others"). */
    unnamedMemberCount: number;
    topic?: string;
    avatarUrl?: string;
    membership: Membership;

    /** Set while `membership` is `invite`. */
    inviter?: Person;
    isEncrypted: boolean;
    isDirect: boolean;
    joinedMemberCount: number;
    invitedMemberCount: number;

    /** Invitees count. Of a room that the account has not joined, only the inviter is known. */
    hasExternalMembers: boolean;
    hasGuests: boolean;
};

export type RoomPreview = {
    sender: Person;
    isOwn: boolean;
    content: MessageContent;

    /** `failed` while any event of the room's send queue has failed. */
    sendState: SendState;
};

export type RoomListRow = Room & RoomPreferences & {
    key: string;

    /** The time of the preview. Without a preview, the time at which the account joined or was invited. */
    lastEventTs: number;
    preview?: RoomPreview;
    unreadCount: number;
    mentionCount: number;

    /** True if there may be more unread messages than `unreadCount`. */
    isCountPartial: boolean;

    /** True for an invite, a room marked as unread, and a room with unread messages that its notification level lets through. */
    needsAttention: boolean;
};

export type CreatedRoom = {
    roomId: string;

    /** Invitees on other servers whose invitation failed after the room was created. */
    failedInvites: Array<{userId: string; error: AppError}>;
};
