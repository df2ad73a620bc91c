import {z} from 'zod';

const auditActionSchema = z.enum([
    'admin_granted',
    'admin_revoked',
    'alias_deleted',
    'backup_restored',
    'device_signed_out',
    'group_linked',
    'group_unlinked',
    'guest_access_disabled',
    'guest_access_enabled',
    'login_reset',
    'member_invited',
    'member_removed',
    'message_reported',
    'power_level_changed',
    'room_published',
    'room_reported',
    'room_shut_down',
    'room_unpublished',
    'servers_allowed',
    'servers_disallowed',
    'sign_in_subject_changed',
    'user_created',
    'user_deactivated',
    'user_locked',
    'user_reactivated',
    'user_reported',
    'user_unlocked',
]);

/** `invitation` is a member who invited a guest. `provider` is an identity provider whose groups were applied at a sign-in. */
const auditSourceSchema = z.enum(['command_line', 'console', 'invitation', 'ldap', 'provider', 'report', 'scim']);

export const auditEntrySchema = z.object({
    id: z.number(),
    ts: z.number(),
    source: auditSourceSchema,

    /** The signed-in user who acted. Null for the command line and for directories. */
    actorId: z.string().nullable(),
    action: auditActionSchema,
    userId: z.string().nullable(),
    roomId: z.string().nullable(),

    /** The name that the room had at the time. */
    roomName: z.string().nullable(),

    /** The action's argument, such as a device, a power level, a group or server names. */
    detail: z.string().nullable(),
});

export type AuditAction = z.output<typeof auditActionSchema>;
export type AuditSource = z.output<typeof auditSourceSchema>;
export type AuditEntry = z.output<typeof auditEntrySchema>;
