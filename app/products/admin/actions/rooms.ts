import {buildAdminPath, fetchAdminPage, fetchAdminResource, sendAdminCommand} from '@admin/client';
import {adminMemberSchema, adminRoomDetailsSchema, adminRoomSchema} from '@chancery/protocol/admin_api';
import {ROLE_LEVELS} from '@utils/room_permissions';

import type {PageQuery} from '@admin/client';
import type {Role} from '@typings/room_details';
import type {SessionContext} from '@typings/session';

export function fetchRooms(session: SessionContext, query: PageQuery) {
    return fetchAdminPage(session, buildAdminPath('rooms'), adminRoomSchema, query);
}

export function fetchRoom(session: SessionContext, roomId: string) {
    return fetchAdminResource(session, buildAdminPath('rooms', roomId), adminRoomDetailsSchema);
}

export function fetchRoomMembers(session: SessionContext, roomId: string, query: PageQuery) {
    return fetchAdminPage(session, buildAdminPath('rooms', roomId, 'members'), adminMemberSchema, query);
}

export function assignRole(session: SessionContext, roomId: string, userId: string, role: Role) {
    const path = buildAdminPath('rooms', roomId, 'members', userId, 'power-level');
    return sendAdminCommand(session, 'PUT', path, {powerLevel: ROLE_LEVELS[role]});
}

export function removeMember(session: SessionContext, roomId: string, userId: string) {
    return sendAdminCommand(session, 'DELETE', buildAdminPath('rooms', roomId, 'members', userId));
}

export function shutDownRoom(session: SessionContext, roomId: string) {
    return sendAdminCommand(session, 'POST', buildAdminPath('rooms', roomId, 'shutdown'));
}
