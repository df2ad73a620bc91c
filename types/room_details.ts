import type {HistoryVisibility, JoinRule, Membership} from '@chancery/protocol/events';
import type {PowerLevels} from '@chancery/protocol/power_levels';
import type {Room} from '@typings/rooms';
import type {Person} from '@typings/timeline';

export type Role = 'admin' | 'moderator' | 'member';

export type RoomSettings = {

    /** Empty for a room that is called after its alias or its members. */
    name: string;

    /** Unlike `Room.topic`, it keeps its line breaks. */
    topic: string;
    joinRule: JoinRule;
    historyVisibility: HistoryVisibility;
    isFederated: boolean;
    powerLevels: PowerLevels;
};

export type RoomPermissions = {
    canChangeName: boolean;
    canChangeTopic: boolean;
    canChangeAvatar: boolean;
    canChangeJoinRule: boolean;
    canChangeHistoryVisibility: boolean;
    canEnableEncryption: boolean;
    canInvite: boolean;
    canAnswerRequests: boolean;
    canBan: boolean;
};

/** A joined room, with what the account may do in it. */
export type RoomDetails = {
    room: Room;
    settings: RoomSettings;
    permissions: RoomPermissions;
};

export type RoomMember = Person & {
    membership: Membership;
    role: Role;

    /** The name followed by the user ID, in lower case and without accents. */
    searchKey: string;
};

/** `invite` also approves a request to join. `kick` also refuses one, and withdraws an invite. */
export type MemberAction = 'invite' | 'kick' | 'ban' | 'unban';

/** What the account's power level lets it do to one person. */
export type MemberPermissions = {
    allowedActions: Record<MemberAction, boolean>;

    /** Empty if the account cannot change the member's role. */
    assignableRoles: Role[];
};

export type MemberSummary = {

    /** A few joined members, those with a role first. */
    previewMembers: RoomMember[];
    requestCount: number;
    bannedCount: number;

    /** True if the account is an admin, and no other joined member is known to be one. */
    isLastAdmin: boolean;
};

export type DirectoryRoom = {
    roomId: string;
    name?: string;
    topic?: string;
    avatarUrl?: string;
    joinRule: JoinRule;
    memberCount: number;
};
