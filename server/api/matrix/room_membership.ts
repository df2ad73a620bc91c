import {z} from 'zod';

import {roomParamsSchema, tokenParameterSchema} from '#api/query_schemas';
import {CLIENT_V3, defineRoute} from '#api/route';
import {MAX_ROOM_OPTIONS_BYTES, roomOptionsSchema} from '#rooms/creation/initial_state';
import {formatFailedInvites} from '#rooms/creation/room_creator';
import {forgetRoom} from '#rooms/membership/forgotten_rooms';
import {getRoomVersion} from '#rooms/protocol/room_versions';
import {MAX_INVITEES_PER_REQUEST, MAX_VIA_SERVERS} from '@chancery/protocol/limits';
import {identifierSchema, roomAliasSchema, roomIdSchema, userIdSchema} from '@chancery/protocol/room_api';

import type {Route} from '#api/route';
import type {Membership} from '@chancery/protocol/events';

const ROOM_PATH = `${CLIENT_V3}/rooms/:roomId`;

const membershipSchema = z.enum(['join', 'invite', 'knock', 'leave', 'ban']);
const reasonBodySchema = z.object({reason: z.string().optional()});

export const roomAddressParamsSchema = z.object({roomIdOrAlias: z.union([roomIdSchema, roomAliasSchema], 'Expected a room ID or alias')});
export const serverListSchema = z.union([z.string().transform((name) => [name]), z.array(z.string()).max(MAX_VIA_SERVERS)]).optional();

function defineEntryRoute(path: string, membership: 'join' | 'knock'): Route {
    return defineRoute({
        method: 'POST',
        path,
        auth: 'user',
        guests: membership === 'join' ? 'own_rooms' : undefined,
        rateLimit: 'write',
        params: roomAddressParamsSchema,
        query: z.object({via: serverListSchema, server_name: serverListSchema}),
        body: reasonBodySchema.prefault({}),
        async handler({services: {rooms}, session: {userId}, params: {roomIdOrAlias}, query, body}) {
            const {roomId, servers} = await rooms.aliases.resolveAddress(roomIdOrAlias, query.via ?? query.server_name);
            const request = {roomId, sender: userId, target: userId, serverNames: servers};
            await rooms.membership.changeMembership(request, membership, body.reason);
            return {room_id: roomId};
        },
    });
}

function defineModerationRoute(action: string, membership: Membership, requiredMemberships?: Membership[]): Route {
    return defineRoute({
        method: 'POST',
        path: `${ROOM_PATH}/${action}`,
        auth: 'user',
        guests: membership === 'invite' ? undefined : 'own_rooms',
        rateLimit: 'write',
        params: roomParamsSchema,
        body: reasonBodySchema.extend({user_id: userIdSchema}),
        async handler({services, session, params: {roomId}, body}) {
            const request = {roomId, sender: session.userId, target: body.user_id, requiredMemberships};
            await services.rooms.membership.changeMembership(request, membership, body.reason);
            return {};
        },
    });
}

export function readText(value: unknown): string | undefined {
    return typeof value === 'string' ? value : undefined;
}

export const ROOM_MEMBERSHIP_ROUTES = [
    defineRoute({
        method: 'POST',
        path: `${CLIENT_V3}/createRoom`,
        auth: 'user',
        rateLimit: 'createRoom',
        maxBodyBytes: MAX_ROOM_OPTIONS_BYTES,
        body: roomOptionsSchema,
        async handler({services, session, body}) {
            const {roomId, failedInvites} = await services.rooms.creator.createRoom(session.userId, body);

            // The room exists, so an error response would make a client that retries create a second one.
            return {room_id: roomId, 'app.chancery.failed_invites': formatFailedInvites(failedInvites)};
        },
    }),
    defineEntryRoute(`${CLIENT_V3}/rooms/:roomIdOrAlias/join`, 'join'),
    defineEntryRoute(`${CLIENT_V3}/join/:roomIdOrAlias`, 'join'),
    defineEntryRoute(`${CLIENT_V3}/knock/:roomIdOrAlias`, 'knock'),
    defineModerationRoute('invite', 'invite'),
    defineModerationRoute('kick', 'leave', ['join', 'invite', 'knock']),
    defineModerationRoute('ban', 'ban'),
    defineModerationRoute('unban', 'leave', ['ban']),
    defineRoute({
        method: 'POST',
        path: `${ROOM_PATH}/leave`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'write',
        params: roomParamsSchema,
        body: reasonBodySchema.prefault({}),
        async handler({services, session: {userId}, params: {roomId}, body}) {
            await services.rooms.membership.changeMembership({roomId, sender: userId, target: userId}, 'leave', body.reason);
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: `${ROOM_PATH}/forget`,
        auth: 'user',
        rateLimit: 'write',
        params: roomParamsSchema,
        async handler({services, session, params}) {
            await forgetRoom(services.database, session.userId, params.roomId);
            return {};
        },
    }),
    defineRoute({
        method: 'POST',
        path: `${ROOM_PATH}/upgrade`,
        auth: 'user',
        rateLimit: 'createRoom',
        params: roomParamsSchema,
        body: z.object({
            new_version: identifierSchema,
            additional_creators: z.array(userIdSchema).max(MAX_INVITEES_PER_REQUEST).default([]),
        }),
        async handler({services, session, params, body}) {
            const version = getRoomVersion(body.new_version);
            const upgrade = {sender: session.userId, version, additionalCreators: body.additional_creators};
            return {replacement_room: await services.rooms.upgrades.upgradeRoom(params.roomId, upgrade)};
        },
    }),
    defineRoute({
        method: 'GET',
        path: `${CLIENT_V3}/joined_rooms`,
        auth: 'user',
        guests: 'open',
        rateLimit: 'read',
        handler: async ({services, session}) => ({joined_rooms: await services.rooms.reader.listJoinedRoomIds(session.userId)}),
    }),
    defineRoute({
        method: 'GET',
        path: `${ROOM_PATH}/members`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'read',
        params: roomParamsSchema,
        query: z.object({at: tokenParameterSchema, membership: membershipSchema.optional(), not_membership: membershipSchema.optional()}),
        async handler({services, session, params, query: {at, membership, not_membership: notMembership}}) {
            return {chunk: await services.rooms.reader.listMembers(session, params.roomId, {at, membership, notMembership})};
        },
    }),
    defineRoute({
        method: 'GET',
        path: `${ROOM_PATH}/joined_members`,
        auth: 'user',
        guests: 'own_rooms',
        rateLimit: 'read',
        params: roomParamsSchema,
        async handler({services, session, params}) {
            const members = await services.rooms.reader.listJoinedMembers(session, params.roomId);
            return {
                joined: Object.fromEntries(members.map(({state_key: userId = '', content}) => (
                    [userId, {display_name: readText(content.displayname), avatar_url: readText(content.avatar_url)}]
                ))),
            };
        },
    }),
];
