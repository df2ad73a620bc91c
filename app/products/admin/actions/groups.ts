import {buildAdminPath, fetchAdminResource, sendAdminCommand} from '@admin/client';
import {groupListSchema, roomGroupsSchema} from '@chancery/protocol/group_api';

import type {SessionContext} from '@typings/session';

export function searchGroups(session: SessionContext, search: string) {
    return fetchAdminResource(session, `${buildAdminPath('groups')}?search=${encodeURIComponent(search)}`, groupListSchema);
}

export function fetchRoomGroups(session: SessionContext, roomId: string) {
    return fetchAdminResource(session, buildAdminPath('rooms', roomId, 'groups'), roomGroupsSchema);
}

export function linkGroup(session: SessionContext, roomId: string, groupId: string) {
    return sendAdminCommand(session, 'PUT', buildAdminPath('rooms', roomId, 'groups', groupId));
}

export function unlinkGroup(session: SessionContext, roomId: string, groupId: string) {
    return sendAdminCommand(session, 'DELETE', buildAdminPath('rooms', roomId, 'groups', groupId));
}
