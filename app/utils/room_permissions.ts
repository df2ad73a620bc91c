// Decides which controls to offer. The server applies Matrix's authorisation rules to every request regardless.

import {EventType} from '@chancery/protocol/events';
import {isGuestUser} from '@chancery/protocol/guest_api';
import {ADMIN_LEVEL, canSendState, getUserLevel, MODERATOR_LEVEL} from '@chancery/protocol/power_levels';

import type {PowerLevels} from '@chancery/protocol/power_levels';
import type {MemberPermissions, Role, RoomMember, RoomPermissions} from '@typings/room_details';

export const ROLE_LEVELS: Record<Role, number> = {admin: ADMIN_LEVEL, moderator: MODERATOR_LEVEL, member: 0};

const DESCENDING_ROLES: Role[] = ['admin', 'moderator', 'member'];

/** A level between two roles counts as the lower one. */
export function getLevelRole(level: number): Role {
    return DESCENDING_ROLES.find((role) => level >= ROLE_LEVELS[role]) ?? 'member';
}

function canInvite(levels: PowerLevels, userId: string): boolean {
    return getUserLevel(levels, userId) >= levels.invite && !isGuestUser(userId);
}

export function getRole(levels: PowerLevels, userId: string): Role {
    return getLevelRole(getUserLevel(levels, userId));
}

export function getRoomPermissions(levels: PowerLevels, userId: string): RoomPermissions {
    const level = getUserLevel(levels, userId);
    return {
        canChangeName: canSendState(levels, userId, EventType.Name),
        canChangeTopic: canSendState(levels, userId, EventType.Topic),
        canChangeAvatar: canSendState(levels, userId, EventType.Avatar),
        canChangeJoinRule: canSendState(levels, userId, EventType.JoinRules),
        canChangeHistoryVisibility: canSendState(levels, userId, EventType.HistoryVisibility),
        canEnableEncryption: canSendState(levels, userId, EventType.Encryption),
        canInvite: canInvite(levels, userId),
        canAnswerRequests: canInvite(levels, userId) || level >= levels.kick,
        canBan: level >= levels.ban,
    };
}

function listAssignableRoles(levels: PowerLevels, ownUserId: string, userId: string): Role[] {
    const ownLevel = getUserLevel(levels, ownUserId);
    const isChangeable = userId === ownUserId ? !levels.privilegedCreators.includes(userId) : getUserLevel(levels, userId) < ownLevel;
    const roles = DESCENDING_ROLES.filter((role) => ROLE_LEVELS[role] <= ownLevel);
    return isChangeable && roles.length > 1 && canSendState(levels, ownUserId, EventType.PowerLevels) ? roles : [];
}

export function getMemberPermissions(
    levels: PowerLevels,
    ownUserId: string,
    {userId, membership}: Pick<RoomMember, 'userId' | 'membership'>,
): MemberPermissions {
    const ownLevel = getUserLevel(levels, ownUserId);
    const isOutranked = getUserLevel(levels, userId) < ownLevel;
    const kick = isOutranked && ownLevel >= levels.kick;
    const ban = isOutranked && ownLevel >= levels.ban;

    // A role outlasts the membership, so it can be withdrawn from someone who has left.
    const hasRole = membership === 'join' || membership === 'invite' || getRole(levels, userId) !== 'member';
    return {
        allowedActions: {invite: canInvite(levels, ownUserId), kick, ban, unban: kick && ban},
        assignableRoles: hasRole ? listAssignableRoles(levels, ownUserId, userId) : [],
    };
}

/** True if the account could not reverse the change: it lowers its own level, or raises another member to it. */
export function isIrreversibleRoleChange(levels: PowerLevels, ownUserId: string, userId: string, role: Role): boolean {
    return userId === ownUserId || ROLE_LEVELS[role] >= getUserLevel(levels, ownUserId);
}
