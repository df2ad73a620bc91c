import * as z from 'zod';

import {ADMIN_LEVEL} from './power_levels.ts';
import {parseJoinRule} from './room_settings.ts';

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

/** `codeDelivery` is present if the account signs in with mailed codes. */
export const createUserResponseSchema = z.object({userId: z.string(), codeDelivery: z.enum(['sent', 'failed']).optional()});

/** The ways in which an account that is created on this server can sign in. */
export const signInMethodsSchema = z.object({code: z.boolean(), password: z.boolean()});

const personSchema = z.object({userId: z.string(), displayName: z.string().nullable(), avatarUrl: z.string().nullable()});

export const adminUserSchema = personSchema.extend({
    email: z.string().nullable(),
    isAdmin: z.boolean(),
    status: z.enum(['active', 'deactivated', 'locked']),
});

export const adminUserDetailsSchema = adminUserSchema.extend({
    createdTs: z.number(),
    signInMethod: z.enum(['code', 'password', 'provider']),
    hasRecoveryKey: z.boolean(),

    /** False if a reset needs a mailed code, and the account has no address or the server sends no mail. */
    canResetLogin: z.boolean(),
    devices: z.array(z.object({deviceId: z.string(), displayName: z.string().optional(), lastSeenTs: z.number(), lastSeenIp: z.string()})),
});

export const adminRoomSchema = z.object({
    roomId: z.string(),
    name: z.string().nullable(),

    /** For a room without a name: some of its present or former members. */
    memberNames: z.array(z.string()),
    joinRule: z.string().transform(parseJoinRule),
    isEncrypted: z.boolean(),
    joinedCount: z.number(),

    /** The joined and invited users of other servers. */
    externalCount: z.number(),
    isShutDown: z.boolean(),
});

export const adminRoomDetailsSchema = adminRoomSchema.extend({

    /** The local member in whose name administrative events are sent. Absent if no local user is joined. */
    senderId: z.string().optional(),
    canChangePowerLevels: z.boolean(),
});

export const adminMemberSchema = personSchema.extend({
    membership: z.enum(['join', 'invite', 'knock']),

    /** `ADMIN_LEVEL` for a creator, who outranks every level. */
    powerLevel: z.number(),
    isCreator: z.boolean(),
});

/** `next` is the `from` parameter of the following page. */
export type AdminPage<Item> = {items: Item[]; next?: number};
export type CreateUserResponse = z.output<typeof createUserResponseSchema>;
export type SignInMethods = z.output<typeof signInMethodsSchema>;
export type AdminPerson = z.output<typeof personSchema>;
export type AdminUser = z.output<typeof adminUserSchema>;
export type AdminUserDetails = z.output<typeof adminUserDetailsSchema>;
export type AdminRoom = z.output<typeof adminRoomSchema>;
export type AdminRoomDetails = z.output<typeof adminRoomDetailsSchema>;
export type AdminMember = z.output<typeof adminMemberSchema>;
