import type {TestUser} from '../server/test_user.ts';

type Member = {userId: string};

export function buildAdminRoomPath(roomId: string, ...segments: string[]): string {
    return `/admin/rooms/${[roomId, ...segments].map(encodeURIComponent).join('/')}`;
}

export function requestPowerLevel(admin: TestUser, roomId: string, {userId}: Member, powerLevel: number) {
    return admin.request('PUT', buildAdminRoomPath(roomId, 'members', userId, 'power-level'), {body: {powerLevel}});
}

export function requestRemoval(admin: TestUser, roomId: string, {userId}: Member) {
    return admin.request('DELETE', buildAdminRoomPath(roomId, 'members', userId));
}

export function deactivateUser(admin: TestUser, {userId}: Member) {
    return admin.post(`/admin/users/${userId}/deactivate`);
}

/** Resolves to the power level of each joined, invited or knocking user, by user ID. */
export async function readMemberLevels(admin: TestUser, roomId: string): Promise<Record<string, number>> {
    const {items} = await admin.get(buildAdminRoomPath(roomId, 'members'));
    return Object.fromEntries(items.map(({userId, powerLevel}) => [userId, powerLevel]));
}
