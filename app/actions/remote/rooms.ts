import {runAction} from '@actions/run_action';
import {MEGOLM_ALGORITHM} from '@chancery/protocol/events';
import {createRoomBodySchema} from '@chancery/protocol/room_api';
import {JOIN_TIMEOUT_MS, postJoin, postKnock, postLeave, postMemberAction, postRoom, resolveAlias} from '@client/rest/rooms';
import {addDirectRooms} from '@database/writers/account_data';
import {rememberEncryption} from '@database/writers/encrypted_rooms';
import {findDirectRoom} from '@queries/direct_rooms';
import {readEncryptedRoomRow} from '@queries/encryption';
import {observeRoom, readRoomRow} from '@queries/rooms';
import {AppError, toAppError} from '@utils/errors';
import {logWarning} from '@utils/log';
import {parseRoomAddress} from '@utils/matrix_address';

import {waitForSync} from './wait_for_sync';

import type {Membership} from '@chancery/protocol/events';
import type {CreateRoomBody} from '@chancery/protocol/room_api';
import type {JoinTarget} from '@client/rest/rooms';
import type {CreatedRoom} from '@typings/rooms';
import type {SessionContext} from '@typings/session';
import type {ActionResult} from '@utils/errors';

/** The shortest time after which reverse proxies and phones commonly end a request that has no response yet. */
const IDLE_REQUEST_TIMEOUT_MS = 25_000;

function waitForMembership(session: SessionContext, roomId: string, membership: Membership, timeoutMs?: number): Promise<boolean> {
    return waitForSync(session, observeRoom(session, roomId), (room) => room?.membership === membership, timeoutMs);
}

/** Records that the account owes `userIds` the keys of the room's shared history. They are sent in the background. */
export async function grantHistory({database, encryption}: SessionContext, roomId: string, userIds: string[]): Promise<void> {
    if (userIds.length > 0 && await database.read((reader) => readEncryptedRoomRow(reader, roomId))) {
        await encryption.services.engine.call('grantHistory', {roomId, userIds});
    }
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

    // The room exists and has no history yet, so a failure of the crypto engine must not make the person create another.
    const invitedUserIds = body.invitees.filter((userId) => !failedInvites.some((invite) => invite.userId === userId));
    await grantHistory(session, roomId, invitedUserIds).catch((cause: unknown) => logWarning('Granting room history failed', cause));
    await waitForMembership(session, roomId, 'join');
    return {roomId, failedInvites};
}

async function joinRoom(session: SessionContext, target: JoinTarget): Promise<void> {
    const startTs = Date.now();
    try {
        await postJoin(session.client, target);
        await waitForMembership(session, target.roomId, 'join');
    } catch (error) {
        // The server continues a slow join whose request was cut off, and sync then delivers the room.
        const elapsedMs = Date.now() - startTs;
        const mayBeInProgress = toAppError(error).code === 'unreachable' && elapsedMs >= IDLE_REQUEST_TIMEOUT_MS;
        if (!mayBeInProgress || !await waitForMembership(session, target.roomId, 'join', JOIN_TIMEOUT_MS - elapsedMs)) {
            throw error;
        }
    }
}

async function requestLeave(session: SessionContext, roomId: string): Promise<void> {
    await postLeave(session.client, roomId);
    await waitForMembership(session, roomId, 'leave');
}

async function requestDirectRoom(session: SessionContext, userId: string): Promise<{roomId: string}> {
    const {roomId, failedInvites: [failedInvite]} = await requestRoom(session, {isDirect: true, invitees: [userId]});
    if (failedInvite) {
        await requestLeave(session, roomId);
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
            await joinRoom(session, {roomId: room.room_id});
        }
        return {roomId: room.room_id};
    });
}

/** `text` is an alias, a room ID or a link to either. */
export async function resolveRoomAddress({client}: SessionContext, text: string): Promise<JoinTarget> {
    const address = parseRoomAddress(text);
    if (!address) {
        throw new AppError('invalid_input', 'Expected text to be a room alias, a room ID or a link to either');
    }

    const {roomIdOrAlias, viaServerNames} = address;
    return roomIdOrAlias.startsWith('#') ? resolveAlias(client, roomIdOrAlias) : {roomId: roomIdOrAlias, viaServerNames};
}

export function joinRoomByAddress(session: SessionContext, text: string): Promise<ActionResult<{roomId: string}>> {
    return runAction(async () => {
        const target = await resolveRoomAddress(session, text);
        await joinRoom(session, target);
        return {roomId: target.roomId};
    });
}

/** Makes no request if the account has joined `successor` already. */
export function joinSuccessor(session: SessionContext, successor: JoinTarget): Promise<ActionResult> {
    return runAction(async () => {
        const room = await session.database.read((reader) => readRoomRow(reader, successor.roomId));
        if (room?.membership !== 'join') {
            await joinRoom(session, successor);
        }
    });
}

/** The grant comes first, so that a lost response cannot lose it. It lapses if no invite follows. */
export function inviteToRoom(session: SessionContext, roomId: string, userId: string): Promise<ActionResult> {
    return runAction(async () => {
        await grantHistory(session, roomId, [userId]);
        await postMemberAction(session.client, roomId, 'invite', userId);
    });
}

export function acceptInvite(session: SessionContext, roomId: string): Promise<ActionResult> {
    return runAction(() => joinRoom(session, {roomId}));
}

export function askToJoin(session: SessionContext, roomId: string): Promise<ActionResult> {
    return runAction(async () => {
        await postKnock(session.client, roomId);
        await waitForMembership(session, roomId, 'knock');
    });
}

/** Also declines an invite and withdraws a request to join. */
export function leaveRoom(session: SessionContext, roomId: string): Promise<ActionResult> {
    return runAction(() => requestLeave(session, roomId));
}
