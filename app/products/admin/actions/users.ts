import {runAction} from '@actions/run_action';
import {buildAdminPath, fetchAdminPage, fetchAdminResource, requestAsAdmin, sendAdminCommand} from '@admin/client';
import {
    adminRoomSchema,
    adminUserDetailsSchema,
    adminUserSchema,
    createUserResponseSchema,
    signInMethodsSchema,
} from '@chancery/protocol/admin_api';
import {resetLoginResponseSchema} from '@chancery/protocol/sign_in_api';
import {parseResponse} from '@client/http';

import type {PageQuery} from '@admin/client';
import type {CreateUserBody} from '@chancery/protocol/account_api';
import type {SessionContext} from '@typings/session';

export function fetchUsers(session: SessionContext, query: PageQuery) {
    return fetchAdminPage(session, buildAdminPath('users'), adminUserSchema, query);
}

export function fetchUser(session: SessionContext, userId: string) {
    return fetchAdminResource(session, buildAdminPath('users', userId), adminUserDetailsSchema);
}

export function fetchUserRooms(session: SessionContext, userId: string, query: PageQuery) {
    return fetchAdminPage(session, buildAdminPath('users', userId, 'rooms'), adminRoomSchema, query);
}

export function fetchSignInMethods(session: SessionContext) {
    return fetchAdminResource(session, buildAdminPath('sign-in-methods'), signInMethodsSchema);
}

export function createUser(session: SessionContext, account: CreateUserBody) {
    const path = buildAdminPath('users');
    return runAction(async () => parseResponse(createUserResponseSchema, await requestAsAdmin(session, 'POST', path, account)));
}

export function resetLogin(session: SessionContext, userId: string) {
    const path = buildAdminPath('users', userId, 'reset-login');
    return runAction(async () => parseResponse(resetLoginResponseSchema, await requestAsAdmin(session, 'POST', path)));
}

export function deactivateUser(session: SessionContext, userId: string) {
    return sendAdminCommand(session, 'POST', buildAdminPath('users', userId, 'deactivate'));
}

export function reactivateUser(session: SessionContext, userId: string) {
    return sendAdminCommand(session, 'POST', buildAdminPath('users', userId, 'reactivate'));
}

export function setAdminFlag(session: SessionContext, userId: string, isAdmin: boolean) {
    return sendAdminCommand(session, 'PUT', buildAdminPath('users', userId, 'admin'), {admin: isAdmin});
}

export function signOutUserDevice(session: SessionContext, userId: string, deviceId: string) {
    return sendAdminCommand(session, 'DELETE', buildAdminPath('users', userId, 'devices', deviceId));
}
