import {runAction} from '@actions/run_action';
import {MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {createRoomBodySchema} from '@chancery/protocol/room_api';
import {postMembership, postRoom} from '@client/rest/rooms';
import {addDirectRooms} from '@database/writers/account_data';
import {rememberEncryption} from '@database/writers/encrypted_rooms';
import {findDirectRoom} from '@queries/direct_rooms';
import {observeRoom} from '@queries/rooms';
import {AppError} from '@utils/errors';
import {waitForTimeout} from '@utils/timing';

import type {Membership} from '@chancery/protocol/events';
import type {CreateRoomBody} from '@chancery/protocol/room_api';
import type {CreatedRoom} from '@typings/rooms';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

const MEMBERSHIP_SYNC_TIMEOUT_MS = 10_000;

/** Also resolves on timeout: the request has succeeded, and reporting a failure would make the person create a second room. */
async function waitForMembership(session: SessionContext, roomId: string, membership: Membership): Promise<void> {
    const arrival = new AbortController();
    const query = observeRoom(session, roomId);
    const unsubscribe = query.subscribe(() => {
        if (query.getSnapshot().data?.membership === membership) {
            arrival.abort();
        }
    });
    await waitForTimeout(MEMBERSHIP_SYNC_TIMEOUT_MS, AbortSignal.any([arrival.signal, session.signal]));
    unsubscribe();
}

async function requestRoom(session: SessionContext, input: CreateRoomBody): Promise<CreatedRoom> {
    const {data: body, error} = createRoomBodySchema.safeParse(input);
    if (error) {
        throw new AppError('invalid_input', error.message, error);
    }

    const {roomId, failedInvites} = await postRoom(session.client, body);
    await session.database.write(async (transaction) => {
        if (body.encrypted) {
            await rememberEncryption(transaction, [{room_id: roomId, content: JSON.stringify({algorithm: MEGOLM_ALGORITHM})}]);
        }
        if (body.isDirect && failedInvites.length === 0) {
            await addDirectRooms(transaction, body.invitees.map((userId) => ({room_id: roomId, user_id: userId})));
        }
    });
    await waitForMembership(session, roomId, 'join');
    return {roomId, failedInvites};
}

async function changeMembership(session: SessionContext, roomId: string, membership: 'join' | 'leave'): Promise<void> {
    await postMembership(session.client, roomId, membership);
    await waitForMembership(session, roomId, membership);
}

async function requestDirectRoom(session: SessionContext, userId: string): Promise<{roomId: string}> {
    const {roomId, failedInvites: [failedInvite]} = await requestRoom(session, {isDirect: true, invitees: [userId]});
    if (failedInvite) {
        await changeMembership(session, roomId, 'leave');
        throw failedInvite.error;
    }
    return {roomId};
}

/** Resolves once sync has delivered the room. */
export function createRoom(session: SessionContext, body: CreateRoomBody): Promise<ActionResult<CreatedRoom>> {
    return runAction(() => requestRoom(session, body));
}

/** Reuses the direct room with `userId` or accepts their invite to one. Otherwise creates a room. */
export function startDirectChat(session: SessionContext, userId: string): Promise<ActionResult<{roomId: string}>> {
    return runAction(async () => {
        if (userId === session.account.userId) {
            throw new AppError('invalid_input', "Expected userId to differ from the account's own");
        }

        const room = await session.database.read((reader) => findDirectRoom(reader, userId));
        if (!room) {
            return requestDirectRoom(session, userId);
        }
        if (room.membership === 'invite') {
            await changeMembership(session, room.room_id, 'join');
        }
        return {roomId: room.room_id};
    });
}

export function acceptInvite(session: SessionContext, roomId: string): Promise<ActionResult> {
    return runAction(() => changeMembership(session, roomId, 'join'));
}

export function declineInvite(session: SessionContext, roomId: string): Promise<ActionResult> {
    return runAction(() => changeMembership(session, roomId, 'leave'));
}
