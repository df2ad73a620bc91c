import {runAction} from '@actions/run_action';
import {EventType, isJsonObject} from '@chancery/protocol/events';
import {parseLevel} from '@chancery/protocol/power_levels';
import {getStateContent} from '@client/rest/room_state';
import {postMemberAction} from '@client/rest/rooms';
import {readPowerLevels} from '@database/room_state';
import {readMembership} from '@queries/encryption';
import {observeMember} from '@queries/room_members';
import {readRoomSettings} from '@queries/room_settings';
import {AppError} from '@utils/errors';
import {isExternalUser} from '@utils/matrix_address';
import {ROLE_LEVELS} from '@utils/room_permissions';

import {setRoomState} from './room_state';
import {inviteToRoom} from './rooms';
import {waitForSync} from './wait_for_sync';

import type {Membership} from '@chancery/protocol/events';
import type {MemberAction, Role} from '@typings/room_details';
import type {CreatedRoom} from '@typings/rooms';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

const RESULTING_MEMBERSHIPS: Record<MemberAction, Membership> = {invite: 'invite', kick: 'leave', ban: 'ban', unban: 'leave'};

/** Matrix refuses all of these invites with `M_FORBIDDEN`, so the cause is derived from the room's state. */
async function classifyRefusedInvite({account, database}: SessionContext, roomId: string, userId: string, error: AppError) {
    const membership = await database.read((reader) => readMembership(reader, roomId, userId));
    if (membership === 'join' || membership === 'ban') {
        return new AppError(membership === 'join' ? 'invitee_joined' : 'invitee_banned', error.message, error);
    }

    const {isFederated} = await database.read((reader) => readRoomSettings(reader, roomId));
    return !isFederated && isExternalUser(userId, account.userId) ? new AppError('room_not_federated', error.message, error) : error;
}

async function sendInvite(session: SessionContext, roomId: string, userId: string): Promise<void> {
    const {error} = await inviteToRoom(session, roomId, userId);
    if (error) {
        throw error.code === 'forbidden' ? await classifyRefusedInvite(session, roomId, userId, error) : error;
    }
}

/** Resolves once sync has delivered the new membership, or a later one such as the join that follows an invite. */
export function moderateMember(session: SessionContext, roomId: string, userId: string, action: MemberAction): Promise<ActionResult> {
    return runAction(async () => {
        const previousMembership = await session.database.read((reader) => readMembership(reader, roomId, userId)) ?? 'leave';
        await (action === 'invite' ? sendInvite(session, roomId, userId) : postMemberAction(session.client, roomId, action, userId));
        await waitForSync(session, observeMember(session, roomId, userId), (member) => {
            const membership = member?.membership ?? previousMembership;
            return membership === RESULTING_MEMBERSHIPS[action] || membership !== previousMembership;
        });
    });
}

/** Resolves to the invites that failed. The others have been sent. */
export async function inviteMembers(session: SessionContext, roomId: string, userIds: string[]): Promise<CreatedRoom['failedInvites']> {
    const results = userIds.map(async (userId) => ({userId, ...await moderateMember(session, roomId, userId, 'invite')}));
    return (await Promise.all(results)).flatMap(({userId, error}) => (error ? {userId, error} : []));
}

export function changeRole(session: SessionContext, roomId: string, userId: string, role: Role): Promise<ActionResult> {
    return runAction(async () => {
        // The event replaces every level, so it starts from the server's copy. A room without the event has implicit levels.
        const content = await getStateContent(session.client, roomId, EventType.PowerLevels) ??
            {users: (await session.database.read((reader) => readPowerLevels(reader, roomId))).users};

        const levelsByUserId = new Map(Object.entries(isJsonObject(content.users) ? content.users : {}));
        if (ROLE_LEVELS[role] === (parseLevel(content.users_default) ?? 0)) {
            levelsByUserId.delete(userId);
        } else {
            levelsByUserId.set(userId, ROLE_LEVELS[role]);
        }
        await setRoomState(session, roomId, EventType.PowerLevels, {...content, users: Object.fromEntries(levelsByUserId)});
    });
}
