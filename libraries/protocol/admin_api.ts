import {z} from 'zod';

import {ADMIN_LEVEL} from './power_levels.ts';

import type {JoinRule, Membership} from './events.ts';

export const ADMIN_PAGE_SIZE = 50;
export const MAX_ADMIN_SEARCH_LENGTH = 255;

/** These come with status 400, because a 403 from an admin route means that the caller is no administrator. */
export const AdminErrcode = {
    LastAdministrator: 'APP.CHANCERY_LAST_ADMINISTRATOR',
    LastRoomAdmin: 'APP.CHANCERY_LAST_ROOM_ADMIN',
    NoLocalPower: 'APP.CHANCERY_NO_LOCAL_POWER',
} as const;

export const adminFlagBodySchema = z.strictObject({admin: z.boolean()});
export const powerLevelBodySchema = z.strictObject({powerLevel: z.int().min(0).max(ADMIN_LEVEL)});

/** `next` is the `from` parameter of the following page. */
export type AdminPage<Item> = {items: Item[]; next?: number};
export type AdminPageQuery = {search?: string; from?: number};

export type AccountStatus = 'active' | 'deactivated' | 'locked';

export type AdminUser = {
    userId: string;
    displayName: string | null;
    avatarUrl: string | null;
    email: string | null;
    isAdmin: boolean;
    isGuest: boolean;
    status: AccountStatus;
};

export type AdminDevice = {
    deviceId: string;
    displayName: string | null;
    lastSeenTs: number;
    lastSeenIp: string;
};

export type AdminUserDetails = AdminUser & {
    createdTs: number;
    signInMethod: 'code' | 'password' | 'provider';
    hasRecoveryKey: boolean;
    devices: AdminDevice[];
};

export type AdminRoom = {
    roomId: string;
    name: string | null;

    /** For a room without a name: some of its present or former members. */
    memberNames: string[];
    joinRule: JoinRule;
    isEncrypted: boolean;
    joinedCount: number;

    /** The joined and invited users of other servers. */
    externalCount: number;
    isShutDown: boolean;
};

export type AdminRoomDetails = AdminRoom & {

    /** The local member in whose name administrative events are sent. Null if no local user is joined. */
    senderId: string | null;
    canChangePowerLevels: boolean;
};

export type AdminMember = {
    userId: string;
    displayName: string | null;
    avatarUrl: string | null;
    membership: Membership;

    /** `ADMIN_LEVEL` for a creator, who outranks every level. */
    powerLevel: number;
    isCreator: boolean;
    isGuest: boolean;
};
